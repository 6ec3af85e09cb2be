import { messageRoutes, type InboxMessage, type InboxPage, type Message } from '@card-show/core';
import { waitFor } from '@testing-library/react-native';

import { MemoryServer } from '../../../testing/memoryServer';
import { asCollector, sampleMe, sampleShow } from '../../../testing/samples';
import { startTestStore } from '../../../testing/testStore';
import { alertsRead, notify, selectAlerts } from '../../alerts';
import { selectBadgeCount } from '../../badges';
import { destinationOf } from '../destination';
import { inboxWanted, messagesSeen, selectInbox } from '../slice';

const message = (seq: number, more: Partial<InboxMessage> = {}): InboxMessage => ({
  id: `message-${seq}`,
  seq,
  showId: sampleShow.id,
  kind: 'organizer',
  title: sampleShow.name,
  body: `Note ${seq}`,
  sentAt: sampleShow.startsAt,
  read: false,
  ...more,
});

const pageOf = (...messages: InboxMessage[]): InboxPage => ({
  messages,
  unread: messages.filter(({ read }) => !read).length,
  next: null,
});

async function start(page: InboxPage) {
  const server = new MemoryServer()
    .onRoute(messageRoutes.inbox, () => page)
    .onRoute(messageRoutes.markRead, () => ({}));
  const app = await startTestStore({ server });
  await waitFor(() => expect(selectInbox(app.store.getState()).loaded).toBe(true));
  return {
    ...app,
    badge: () => selectBadgeCount(app.store.getState()),
    held: () => selectInbox(app.store.getState()).messages.map(({ seq }) => seq),
    marks: () => server.calls.filter(({ route }) => route === messageRoutes.markRead).map(({ body }) => body),
  };
}

test('the badge counts unfetched pages and local alerts, and a message once', async () => {
  const { store, server, badge } = await start({
    messages: [message(9), message(8, { read: true })],
    unread: 5,
    next: 8,
  });
  expect(badge()).toBe(5);
  server.emit('message:new', message(10));
  server.emit('message:new', message(10));
  store.dispatch(notify({ id: 'answer', kind: 'answers', title: 'Mint Corner has it' }));
  expect(badge()).toBe(7);
  expect(selectAlerts(store.getState())).toHaveLength(1);

  store.dispatch(messagesSeen({ from: 0, through: 9 }));
  expect(badge()).toBe(2);
});

test('a page that was on its way loses neither a newer message nor a read mark', async () => {
  const { store, server, held, badge } = await start(pageOf(message(2), message(1)));
  let reply: ((page: InboxPage) => void) | undefined;
  server.onRoute(messageRoutes.inbox, () => new Promise((resolve) => (reply = resolve)));
  store.dispatch(inboxWanted());
  await waitFor(() => expect(reply).toBeDefined());

  store.dispatch(messagesSeen({ from: 0, through: 2 }));
  server.emit('message:new', message(3));
  // The server has since deleted the first message.
  reply!(pageOf(message(2)));
  await waitFor(() => expect(held()).toEqual([3, 2]));
  expect(badge()).toBe(1);
});

test('a tap on a notification marks only its message, even if the app restarts before the server hears', async () => {
  const { store, server, persistor, disk, marks, badge } = await start(pageOf(message(2), message(1)));
  server.setOnline(false);
  store.dispatch(alertsRead({ id: 'message-2' }));
  expect(badge()).toBe(1);
  await persistor.flush();

  const restarted = await startTestStore({ server, disk });
  expect(selectBadgeCount(restarted.store.getState())).toBe(1);
  expect(marks()).toEqual([]);
  server.setOnline(true);
  await waitFor(() => expect(marks()).toEqual([{ from: 2, through: 2 }]));
});

test.each<[Partial<Message>, Parameters<typeof sampleMe>[0], string | undefined]>([
  [{ kind: 'raffle' }, { attendance: asCollector }, 'ForYou'],
  [{ kind: 'raffle' }, {}, undefined],
  [{ kind: 'entry' }, {}, 'Vendor'],
  [{ kind: 'review' }, {}, 'OrganizerShow'],
  [{ kind: 'review', showId: null }, {}, 'Admin'],
  [{ kind: 'platform' }, { roles: ['organizer'] }, 'Organizer'],
  [{ kind: 'platform' }, {}, undefined],
])('message %#, %j, leads where the person can act on it', (content, person, screen) => {
  expect(destinationOf(message(1, content), sampleMe(person))?.screen).toBe(screen);
});
