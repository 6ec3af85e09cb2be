import { MESSAGE_LIMITS, messageRoutes } from '@card-show/core';

import { expect, expectAccessible, test, type AppPage, type Person, type TestShow } from './support';
import { untilListening } from './support/inbox';

const announce = (show: TestShow, body: string) =>
  show.organizer.call(messageRoutes.send, { params: { id: show.id }, body: { audience: 'everyone', body } });
const unreadOf = async (person: Person) => (await person.call(messageRoutes.inbox, { query: {} })).unread;
const inboxButton = (app: AppPage) => app.getByRole('button', { name: /^Inbox/ });
const cards = (app: AppPage) => app.getByTestId('message').filter({ visible: true });

test("the organizer's broadcasts and direct messages notify, and stay in the inbox", async ({ server, openApp }) => {
  const show = await server.show();
  const vendor = await server.vendor(show, { businessName: 'Slab Shack' });
  const booth = await openApp(vendor, { path: 'vendor' });
  const collector = await openApp(await server.collector(show));
  const desk = await openApp(show.organizer, { path: `organizer/${show.id}?tab=messages` });
  const message = desk.getByRole('textbox', { name: 'Message' });
  const send = async (body: string) => {
    await message.fill(body);
    await desk.getByRole('button', { name: 'Send message' }).click();
  };
  await expect(desk.getByText('Nothing sent yet')).toBeVisible();
  await untilListening(booth, collector);

  await send('Doors close at <b>six</b>');
  await expect(collector.getByTestId('toast')).toContainText('Doors close at <b>six</b>');
  await expect(message).toHaveValue('');
  await desk.getByRole('radio', { name: 'Vendors' }).click();
  await send('Load out by the dock');
  await expect(message).toHaveValue('');

  await desk.getByRole('radio', { name: 'One person' }).click();
  await send('Your van is in the way');
  await expect(desk.getByText('Choose who gets it')).toBeVisible();
  await desk.getByRole('textbox', { name: 'Find a vendor or attendee' }).fill('slab');
  await desk.getByRole('button', { name: 'Slab Shack' }).click();
  await desk.getByRole('tab', { name: 'Raffles' }).click();
  await desk.getByRole('tab', { name: 'Messages' }).click();
  await expect(message).toHaveValue('Your van is in the way');
  await desk.getByRole('button', { name: 'Send message' }).click();
  await expect(desk.getByText('To Slab Shack')).toBeVisible();
  await expectAccessible(desk);

  await booth.getByRole('tab', { name: 'Messages, 3 new' }).click();
  await expect(cards(booth)).toHaveCount(3);
  await expect(booth.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await expect.poll(() => unreadOf(vendor)).toBe(0);
  await expectAccessible(booth);

  await collector.getByRole('button', { name: 'Inbox, 1 new' }).click();
  await expect(cards(collector)).toHaveText([/Doors close at <b>six<\/b>.*New/]);
  await expectAccessible(collector);
});

test('what was sent while offline is announced on return, and can be read offline', async ({ server, openApp }) => {
  const show = await server.show();
  const person = await server.collector(show);
  await announce(show, 'Welcome');
  const app = await openApp(person);
  await expect(inboxButton(app)).toHaveAccessibleName('Inbox, 1 new');

  app.network.cut();
  await announce(show, 'Trade night starts at seven');
  app.network.restore();
  await expect(app.getByTestId('toast')).toContainText('Trade night starts at seven');
  await expect(inboxButton(app)).toHaveAccessibleName('Inbox, 2 new');

  app.network.cut();
  await inboxButton(app).click();
  await expect(cards(app)).toHaveCount(2);
  expect(await unreadOf(person)).toBe(2);
  app.network.restore();
  await expect.poll(() => unreadOf(person)).toBe(0);
});

test('a long inbox loads a page at a time', async ({ server, openApp }) => {
  const show = await server.show();
  const person = await server.collector(show);
  await announce(show, 'The very first');
  for (let n = 0; n < MESSAGE_LIMITS.page; n += 1) await announce(show, `Note ${n}`);
  const app = await openApp(person, { viewport: { width: 390, height: 5000 } });

  await app.getByRole('button', { name: `Inbox, ${MESSAGE_LIMITS.page + 1} new` }).click();
  await app.getByRole('button', { name: 'Show older messages' }).click();
  await expect(app.getByText('The very first')).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(inboxButton(app)).toHaveAccessibleName('Inbox');
});
