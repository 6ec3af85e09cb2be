import { readFile } from 'node:fs/promises';

import { autoAnswerRoutes, dealRoutes, missingCopyRoutes, showRoutes } from '@card-show/core';

import { Pair, xpOf } from '../apps/server/src/testing';
import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });

test("a card that was not there: the collector says so and rates, it shows on the vendor's page, and the vendor confirms the copy", async ({
  server,
  openApp,
}) => {
  const { show, collector, vendor, cardId } = await Pair.meet(server);
  await giveStock(server.ctx, vendor, await server.card(collector, show), { price: 40, location: 'Binder 3' });
  await vendor.call(autoAnswerRoutes.set, { body: { on: true } });
  const app = await openApp(collector, { path: `pings/${(await collector.ping(show.id, cardId)).id}` });
  await button(app, 'Navigate to Mint Corner').click();
  await button(app, 'Back').click();
  await expect(button(app, "Didn't buy from Mint Corner?")).toBeVisible();
  await expect(app.getByText('How was')).toHaveCount(0);

  await button(app, "Didn't buy from Mint Corner?").click();
  await button(app, 'Card was not there').click();
  await button(app, '2 stars').click();
  await app.getByRole('checkbox', { name: 'Card was gone' }).click();
  await button(app, 'Done').click();
  await button(app, /^Mint Corner.*2\.0 stars from 1 person/).click();
  await expect(app.getByTestId('standing')).toContainText(/2\.0.*1 person.*Card was gone · 1/);
  await expectAccessible(app);

  const table = await openApp(vendor, { path: 'inbox' });
  await expect(button(table, /Sam rated you/)).toBeVisible();
  await button(table, /Sam did not find Charizard/).click();
  await button(table, "It's here: Charizard").click();
  await expect(table.getByTestId('missing-copies')).toHaveCount(0);
  expect(await vendor.call(missingCopyRoutes.list)).toEqual({ itemIds: [] });
});

test('after the show, a vendor saves the sales and rates the buyers a tap each, and the organizer has a report', async ({
  server,
  openApp,
}) => {
  const pair = await Pair.meet(server);
  const { show, vendor } = pair;
  for (const id of await pair.deals(3)) await vendor.call(dealRoutes.setSold, { params: { id }, body: { sold: true } });
  await pair.collector.ping(show.id, (await server.card(vendor, show, 'blastoise base set 2')).id);
  await show.organizer.call(showRoutes.end, { params: { id: show.id } });

  const app = await openApp(vendor, { path: 'settings' });
  await button(app, 'Sales and results').click();
  await expect(app.getByTestId('vendor-day')).toContainText(/\$120.*Through the app.*3 cards/);
  await expect(app.getByTestId('lacked')).toContainText(/Blastoise.*1 person/);
  const [download] = await Promise.all([app.waitForEvent('download'), button(app, /sales as CSV/).click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFsold_at(.*Charizard){3}/s);

  await button(app, 'Rate your buyers').click();
  const buyers = app.getByTestId('buyer');
  for (const place of [0, 1, 2]) await buyers.nth(place).getByRole('button', { name: '5 stars' }).click();
  await expect.poll(() => xpOf(vendor)).toBe(60);
  await expect(buyers).toHaveCount(3);

  const desk = await openApp(show.organizer, { path: `organizer/${show.id}?tab=report` });
  await expect(desk.getByTestId('report')).toContainText(/4Pings75%Pings answered3Deals3Sales/);
  await expectAccessible(desk);
});
