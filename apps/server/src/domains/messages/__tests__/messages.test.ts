import { randomUUID } from 'node:crypto';

import { MESSAGE_LIMITS, messageRoutes as routes, rosterRoutes, SECOND, showRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const send = (show: TestShow, audience: 'everyone' | 'vendors' | 'user', body: string, more = {}) =>
  show.organizer.call(routes.send, { params: { id: show.id }, body: { audience, body, ...more } });
const inbox = (person: Person, before?: number) => person.call(routes.inbox, { query: { before } });
const recipients = async (show: TestShow, q: string) =>
  (await show.organizer.call(routes.recipients, { params: { id: show.id }, query: { q } })).recipients;

/** What a person was told live, and what their inbox holds, both oldest first. */
async function seenBy(person: Person) {
  const live = (await person.events('message:new')).filter(({ kind }) => kind === 'organizer');
  const stored = (await inbox(person)).messages.filter(({ kind }) => kind === 'organizer');
  return { live: live.map(({ body }) => body), stored: stored.map(({ body }) => body).reverse() };
}
const both = (...bodies: string[]) => ({ live: bodies, stored: bodies });

async function list(show: TestShow, email: string, businessName = 'Slab Shack') {
  await show.organizer.call(rosterRoutes.add, {
    params: { id: show.id },
    body: { vendors: [{ email, businessName }] },
  });
}

test('a message reaches its audience once, live and in the inbox, and nobody else', async () => {
  const show = await server.show();
  const [collector, vendor, dual] = [
    await server.collector(show),
    await server.vendor(show),
    await server.vendor(show),
  ];
  await server.collector(show, { person: dual });
  const elsewhere = await server.vendor(await server.show());

  await send(show, 'everyone', 'Doors close at six');
  await send(show, 'vendors', 'Load out by the dock');
  await send(show, 'user', 'Your van is in the way', { toId: vendor.id });

  expect(await seenBy(collector)).toEqual(both('Doors close at six'));
  expect(await seenBy(dual)).toEqual(both('Doors close at six', 'Load out by the dock'));
  expect(await seenBy(vendor)).toEqual(both('Doors close at six', 'Load out by the dock', 'Your van is in the way'));
  expect(await seenBy(elsewhere)).toEqual(both());
  expect((await show.organizer.call(routes.sent, { params: { id: show.id } })).messages).toMatchObject([
    { audience: 'user', toName: 'Mint Corner' },
    { audience: 'vendors', toName: null },
    { audience: 'everyone', toName: null },
  ]);
});

test('a late joiner finds earlier announcements, and a collector who left gets no later ones', async () => {
  const show = await server.show();
  const leaver = await server.collector(show);
  await send(show, 'everyone', 'First');
  await leaver.send('show:leave', { showId: show.id });
  await server.advance(SECOND);
  await send(show, 'everyone', 'Second');

  expect(await seenBy(leaver)).toEqual(both('First'));
  expect(await seenBy(await server.collector(show))).toEqual({ live: [], stored: ['First', 'Second'] });
});

test('a listed vendor hears from the organizer before entering, and one who only asked does not', async () => {
  const show = await server.show();
  const [listed, asking] = [await server.person(), await server.person()];
  const newcomer = `${randomUUID()}@example.com`;
  await list(show, listed.email);
  await list(show, newcomer, 'Binder Barn');
  await expect(asking.send('show:join', { code: show.code, role: 'vendor' })).rejects.toThrow();

  await send(show, 'vendors', 'Load in at seven');
  await send(show, 'user', 'You have the corner', { toId: (await recipients(show, 'binder'))[0]!.id });

  expect(await seenBy(listed)).toEqual(both('Load in at seven'));
  expect(await seenBy(asking)).toEqual(both());
  const { stored } = await seenBy(await server.person({ email: newcomer }));
  expect(stored).toEqual(['Load in at seven', 'You have the corner']);
});

test('the inbox is paged, and each person has their own read marks', async () => {
  const [show, other] = [await server.show(), await server.show()];
  const [reader, neighbour] = [await server.collector(show), await server.collector(show)];
  const total = MESSAGE_LIMITS.page + 2;
  for (let n = 1; n <= total; n += 1) await send(show, 'everyone', `Note ${n}`);

  const first = await inbox(reader);
  expect(first).toMatchObject({ unread: total, messages: { length: MESSAGE_LIMITS.page } });
  expect(await inbox(reader, first.next!)).toMatchObject({
    next: null,
    messages: [{ body: 'Note 2' }, { body: 'Note 1' }],
  });

  const [newest, second] = first.messages.map(({ seq }) => seq) as [number, number];
  const unreadAfter = async (body: { from?: number; through: number; showId?: string }) => {
    await reader.call(routes.markRead, { body });
    return (await inbox(reader)).unread;
  };
  expect(await unreadAfter({ through: newest, showId: other.id })).toBe(total);
  expect(await unreadAfter({ from: second, through: second })).toBe(total - 1);
  expect(await unreadAfter({ through: second })).toBe(1);
  expect((await inbox(reader)).messages.slice(0, 2)).toMatchObject([{ read: false }, { read: true }]);
  expect((await inbox(neighbour)).unread).toBe(total);
});

test('repeats of one message, even at the same moment, send it once', async () => {
  const show = await server.show();
  const collector = await server.collector(show);
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3, 4].map(() => send(show, 'everyone', 'Once', { id })));
  expect(replies).toEqual([{ id }, { id }, { id }, { id }]);
  expect(await seenBy(collector)).toEqual(both('Once'));
});

test("recipients are found by name, without collectors' emails", async () => {
  const show = await server.show();
  const vendor = await server.vendor(show, { businessName: '100% Mint' });
  const collector = await server.collector(show, { name: 'Minty' });
  expect(await recipients(show, 'MINT')).toMatchObject([
    { name: '100% Mint', email: vendor.email },
    { id: collector.id, name: 'Minty', email: null },
  ]);
  expect(await recipients(show, '%')).toHaveLength(1);
  expect(await recipients(show, collector.email)).toEqual([]);
});

test('a bad message is refused at its field, and an ended show takes none', async () => {
  const show = await server.show();
  const stranger = await server.person();
  const faultIn = (field: string) => ({ fields: { [field]: expect.any(String) } });
  await expect(send(show, 'everyone', '  ')).rejects.toMatchObject(faultIn('body'));
  await expect(send(show, 'everyone', 'x'.repeat(501))).rejects.toMatchObject(faultIn('body'));
  await expect(send(show, 'user', 'Hi')).rejects.toMatchObject(faultIn('toId'));
  await expect(send(show, 'user', 'Hi', { toId: stranger.id })).rejects.toMatchObject(faultIn('toId'));
  await expect(send(show, 'everyone', 'Private', { toId: stranger.id })).rejects.toMatchObject(faultIn('toId'));
  await expect(send({ ...show, organizer: stranger }, 'everyone', 'Hi')).rejects.toMatchObject({ code: 'FORBIDDEN' });

  await show.organizer.call(showRoutes.end, { params: { id: show.id } });
  await expect(send(show, 'everyone', 'Hi')).rejects.toMatchObject({ code: 'SHOW_ENDED' });
});
