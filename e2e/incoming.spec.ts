import { autoAnswerRoutes, catalogRoutes } from '@card-show/core';

import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const rows = (app: AppPage) => app.getByTestId('incoming-ping');

/** The words of the rows that are whole above the menu, from the top. */
async function rowsInSight(app: AppPage) {
  const menu = (await app.getByRole('navigation').boundingBox())!;
  const all = await rows(app).evaluateAll((found) =>
    found.map((row) => ({ text: row.textContent!, bottom: row.getBoundingClientRect().bottom })),
  );
  return all
    .filter(({ bottom }) => bottom <= menu.y)
    .sort((a, b) => a.bottom - b.bottom)
    .map(({ text }) => text);
}

test('six pings fit a phone, an alert word leads them, Have is one tap, and no toast covers the filters', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const vendor = await server.vendor(show, { table: 'B12' });
  const sam = await server.collector(show, { name: 'Sam' });
  const { id: pingId } = await sam.ping(show.id, (await server.card(sam, show)).id);
  const { cards } = await sam.call(catalogRoutes.search, { query: { category: 'pokemon', q: 'pikachu' } });
  for (let value = 3; value <= 10; value++) {
    const wish = { grade: { company: 'PSA', value }, note: 'Well centered, no whitening on the back, cash in hand' };
    await (await server.collector(show)).ping(show.id, cards[value % cards.length]!.id, wish);
  }
  await giveStock(server.ctx, vendor, await server.card(sam, show, 'blastoise base set 2'), { price: 90 });
  await vendor.call(autoAnswerRoutes.set, { body: { on: true } });
  const app = await openApp(vendor, { path: 'vendor', viewport: { width: 390, height: 844 } });
  await expect(app.getByText('Your lists at this show')).toBeVisible();
  await expect.poll(async () => (await rowsInSight(app)).length).toBeGreaterThanOrEqual(6);

  await app.getByRole('button', { name: 'Ping alerts' }).click();
  await app.getByLabel('Alert words').fill('charizard, Mahomes');
  await app.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(app.getByRole('button', { name: 'Remove Mahomes' })).toBeVisible();
  await app.restart();
  await expect.poll(async () => (await rowsInSight(app))[0]).toContain('Alert: charizard');
  await expect(app.getByText('In your inventory')).toBeHidden();
  await expectAccessible(app);

  await app.getByRole('button', { name: 'Have: Charizard', exact: true }).click();
  await expect(rows(app).filter({ hasText: 'Charizard' })).toContainText('You have it');
  await sam.send('ping:accept', { pingId, vendorId: vendor.id });
  const sold = (await app.getByRole('button', { name: 'Mark sold' }).boundingBox())!;
  await sam.send('ping:take-back', { pingId, vendorId: vendor.id });
  const toast = (await app.getByTestId('toast').filter({ hasText: 'not coming' }).boundingBox())!;
  expect(toast.y).toBeGreaterThan(sold.y + sold.height);
});
