import { inventoryRoutes, pingRoutes, staffRoutes, type SentPing } from '@card-show/core';

import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const tab = (app: AppPage, name: string) => app.getByRole('tab', { name });
const row = (app: AppPage, card: string) => app.getByTestId('incoming-ping').filter({ hasText: card });

/** All that the browser has stored for the app. */
const stored = async (app: AppPage) => JSON.stringify(await app.context().storageState({ indexedDB: true }));

test('a vendor and one of their staff work one table through a burst of pings', async ({ server, openApp }) => {
  const show = await server.show();
  const vendor = await server.vendor(show, { table: 'B12' });
  const sam = await server.collector(show, { name: 'Sam' });
  const names = ['Charizard', 'Blastoise', 'Venusaur', 'Mewtwo', 'Gyarados'];
  const cards = await Promise.all(names.map((name) => server.card(sam, show, `${name} base set`)));
  await giveStock(server.ctx, vendor, cards[0]!, { qty: 2, price: 200, location: 'Red binder' });
  const partner = await server.person({ name: 'Tess' });
  await giveStock(server.ctx, partner, cards[1]!, { price: 90, location: 'Shoebox' });

  const vic = await openApp(vendor, { path: 'vendor?tab=table' });
  await button(vic, 'Invite staff').click();
  await expect(vic.getByRole('img', { name: 'QR code of the invitation' })).toBeVisible();
  await expectAccessible(vic);
  const path = (await vic.getByText('/app/staff/').textContent())!.split('/app/')[1];
  const tess = await openApp(null, { path });
  await expect(tess.getByRole('heading')).toHaveText(["You're invited to work a table"]);
  await tess.getByLabel('Email').fill(partner.email);
  await button(tess, 'Send code').click();
  await tess.getByLabel('One-time code').fill('000000');
  await button(tess, 'Sign in').click();
  await expect(tess.getByRole('heading', { name: /B12/ })).toBeVisible();
  await expect(tab(tess, 'Today')).toBeHidden();
  await expect(vic.getByText('Tess has joined your table')).toBeVisible();
  await button(vic, 'Done').click();
  await tab(vic, 'Incoming').click();

  const [charizard] = await Promise.all(cards.map(({ id }) => sam.ping(show.id, id)));
  await button(tess, /^Have.*Charizard/).click();
  await button(vic, /^Have: Blastoise/).click();
  await button(tess, "Don't have: Venusaur").click();
  await expect(row(vic, 'Charizard')).toContainText('Tess offered it');
  await expect(row(tess, 'Blastoise')).toContainText('Vic offered it');
  const haves = await Promise.all([vic, tess].map((app) => button(app, /^Have: Mewtwo/).elementHandle()));
  await Promise.all(haves.map((have) => have!.evaluate((element: HTMLElement) => element.click())));
  for (const app of [vic, tess]) await expect(app.getByText(/^1 (ping )?to answer/)).toBeVisible();
  const { pings } = await sam.call(pingRoutes.list, { params: { id: show.id }, query: { role: 'collector' } });
  const offers = (pings as SentPing[]).flatMap(({ responses }) => responses);
  expect(offers.map(({ businessName }) => businessName)).toEqual(Array(3).fill('Mint Corner'));

  await sam.send('ping:accept', { pingId: charizard!.id, vendorId: vendor.id });
  await button(tess, 'Mark sold').click();
  await expect(row(vic, 'Charizard')).toContainText('Sold by Tess');
  expect((await vendor.call(inventoryRoutes.items, { query: {} })).items).toMatchObject([{ qty: 1 }]);
  await tab(tess, 'Inventory').click();
  await expect(tess.getByRole('button', { name: /Red binder/ }).first()).toBeVisible();
  await expect(button(tess, /Import|Lists/)).toHaveCount(0);
  await expect.poll(() => stored(tess)).toContain('Red binder');
  await tab(tess, 'My table').click();
  await expect(button(tess, 'Step down')).toBeVisible();
  await expectAccessible(tess);

  const desk = await openApp(show.organizer, { path: `organizer/${show.id}?tab=vendors` });
  await expect(desk.getByTestId('staff-member')).toContainText('Tess');
  await tab(vic, 'My table').click();
  await button(vic, 'Remove Tess').click();
  await vic.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(tab(tess, 'Incoming')).toBeHidden();
  await expect(desk.getByTestId('staff-member')).toBeHidden();
  await expect.poll(() => stored(tess)).toContain('Shoebox');
  expect(await stored(tess)).not.toMatch(/Red binder|Charizard/);

  await tess.goto(path!);
  await expect(tess.getByText('This invitation has been used or has expired')).toBeVisible();
});

test('an invitation asks before it takes someone out of another show, and staff come back without one', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const vendor = await server.vendor(show, { table: 'B12' });
  const { token } = await vendor.call(staffRoutes.invite, { params: { id: show.id } });
  const partner = await server.collector(await server.show({ name: 'Comic Annex' }));
  const app = await openApp(partner, { path: `staff/${token}` });
  await expect(app.getByText('Joining takes you out of Comic Annex.')).toBeVisible();
  await button(app, 'Go to the table').click();
  await expect(tab(app, 'Incoming')).toBeVisible();

  await app.menu('Leave');
  await app.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
  await expect(tab(app, 'Incoming')).toBeHidden();
  await app.menu('Vendor');
  await expect(app.getByText("You're on this table's staff")).toBeVisible();
  await app.getByTestId('join-as-vendor').getByRole('button', { name: 'Enter' }).click();
  await expect(app.getByRole('heading', { name: /B12/ })).toBeVisible();
});
