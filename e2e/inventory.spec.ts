import { readFileSync } from 'node:fs';

import { INVENTORY_TEMPLATE, inventoryRoutes } from '@card-show/core';
import type { Page } from '@playwright/test';

import { current, editList, exportOf, importFile, itemsOf } from '../apps/server/src/domains/inventory/__tests__/calls';
import { template } from '../apps/server/src/domains/inventory/__tests__/files';
import { expect, expectAccessible, test } from './support';

async function chooseFile(app: Page, button: string, text: string, name = 'stock.csv') {
  const [chooser] = await Promise.all([
    app.waitForEvent('filechooser'),
    app.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('acceptance 5: of three rows, two are imported and the one without a name is listed', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.vendor(await server.show()), { path: 'vendor' });
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await expect(app.getByText('Import a CSV to auto-match searches')).toBeVisible();
  await expectAccessible(app);

  await chooseFile(
    app,
    'Choose a file',
    template('Charizard,Base Set,4/102,Unlimited Holo,PSA,10,1,9000', ',Jungle,60,,,,1,', 'Pikachu,Jungle,60,,,,3,4.5'),
  );
  await expect(app.getByTestId('preview-inStock')).toHaveText('2In stock');
  await expect(app.getByTestId('preview-errors')).toHaveText('1Error');
  await app.getByRole('heading', { name: '1 row will be skipped' }).scrollIntoViewIfNeeded();
  await expect(app.getByTestId('import-error')).toHaveText('Line 3The name is missing');
  await expectAccessible(app);

  await app.getByRole('tab', { name: 'Incoming' }).click();
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await app.getByRole('button', { name: 'Import 2 items' }).click();
  await expect(app.getByText('2 items · 4 copies')).toBeVisible();
  await expect(app.getByTestId('stock-row')).toContainText(['Charizard', 'Pikachu']);
  await expectAccessible(app);
});

test('acceptance 4: a PSA 10 in stock gives the badge to a ping for the PSA 10, not the PSA 9', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  const app = await openApp(vendor, { path: 'vendor' });
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await chooseFile(app, 'Choose a file', template('Charizard,Base Set,4/102,,PSA,10,1,9000'));
  await app.getByRole('button', { name: 'Import 1 item' }).click();
  await expect(app.getByText('1 item · 1 copy')).toBeVisible();
  await app.getByRole('tab', { name: 'Incoming' }).click();

  const card = await server.card(collector, show);
  const list = app.getByRole('main');
  await collector.ping(show.id, card.id, { grade: { company: 'PSA', value: 9 } });
  await expect(list).toContainText('PSA 9');
  await expect(list).not.toContainText('In your inventory');

  await collector.ping(show.id, card.id, { grade: { company: 'PSA', value: 10 } });
  await expect(list.getByText('In your inventory (qty 1)')).toHaveCount(1);
});

test("an export's lists come back in place of a vendor's only one", async ({ server, openApp }) => {
  const vendor = await server.vendor(await server.show());
  for (const list of ['Cases', 'Home']) await importFile(vendor, template('Pikachu,Jungle,60,,,,1,4'), { list });
  await editList(vendor, 'Home', { atShow: false });
  const exported = (await exportOf(vendor)).toString();
  await importFile(vendor, template('Pikachu,Jungle,60,,,,1,4'));

  const app = await openApp(vendor, { path: 'vendor' });
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await chooseFile(app, 'Import a new file', exported);
  await app.getByRole('button', { name: 'Import 2 items' }).click();
  await app.getByRole('button', { name: 'Replace inventory' }).click();
  await expect
    .poll(async () => (await current(vendor)).lists)
    .toMatchObject([
      { name: 'Cases', atShow: true },
      { name: 'Home', atShow: false },
    ]);
});

test('a refused file changes nothing, and a replacement says what it replaces', async ({ server, openApp }) => {
  const vendor = await server.person();
  const params = await vendor.call(inventoryRoutes.upload, {
    file: template('Mew,Promo,8,,,,1,', 'Eevee,Jungle,51,,,,1,'),
  });
  await vendor.call(inventoryRoutes.confirm, { params });
  const app = await openApp(vendor, { path: 'inventory' });

  await chooseFile(app, 'Import a new file', 'PK\x03\x04', 'stock.xlsx');
  await expect(app.getByRole('alert')).toContainText('This is a damaged workbook');
  await expectAccessible(app);
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    app.getByRole('button', { name: 'Download the template' }).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toBe(INVENTORY_TEMPLATE);

  await chooseFile(app, 'Choose another file', template('Lugia,Aquapolis,149,,,,1,'));
  await app.getByRole('button', { name: 'Import 1 item' }).click();
  await expect(app.getByRole('dialog')).toContainText('Main (2 items) will be replaced by 1 item from stock.csv');
  expect(await itemsOf(vendor)).toHaveLength(2);
  await app.getByRole('button', { name: 'Replace inventory' }).click();
  await expect(app.getByText('1 item · 1 copy')).toBeVisible();
  await expect(app.getByTestId('stock-row')).toContainText(['Lugia']);
});

test('20,000 rows can be searched offline, after a restart', async ({ server, openApp }) => {
  const vendor = await server.person();
  const rows = Array.from(
    { length: 20_000 },
    (_, at) => `Card ${at},A set with a fairly long name,${at},Reverse Holo,,,1,2.50`,
  );
  const params = await vendor.call(inventoryRoutes.upload, { file: template(rows.join('\n')) });
  await vendor.call(inventoryRoutes.confirm, { params });
  const app = await openApp(vendor, { path: 'inventory' });
  await expect(app.getByText('20,000 items')).toBeVisible();

  // The copy is written in the background, so a restart that comes too soon is tried again with the link back.
  await expect(async () => {
    app.network.restore();
    await expect(app.getByText('20,000 items')).toBeVisible();
    app.network.cut();
    await app.restart();
    await expect(app.getByText('20,000 items')).toBeVisible();
  }).toPass();
  await app.getByRole('textbox', { name: 'Search your inventory' }).fill('card 19999');
  await expect(app.getByTestId('stock-row').filter({ visible: true })).toContainText(['Card 19999']);
  await expect(app.getByRole('button', { name: 'Import a new file' })).toBeDisabled();
});

const SINGLES = [
  'name,set,number,condition,qty,price,location,cost',
  'Charizard,Base Set,4/102,Near Mint,1,412.37,Case 1,200',
  'Pikachu,Jungle,60,Lightly Played,3,4.5,Binder 3,1',
  'Eevee,Jungle,51,Near Mint,12,0.35,,0',
].join('\n');

const press = (app: Page, name: string | RegExp) => app.getByRole('button', { name, exact: true }).click();
const field = (app: Page, name: string) => app.getByRole('textbox', { name });
const rowOf = (app: Page, name: string) =>
  app.getByRole('main').getByTestId('stock-row').filter({ hasText: name, visible: true });

test('a walk-up sale made offline is sent once, reaches a second device, and survives a new import', async ({
  server,
  openApp,
}) => {
  const vendor = await server.vendor(await server.show());
  await importFile(vendor, SINGLES);
  const [app, second] = [await openApp(vendor, { path: 'vendor' }), await openApp(vendor, { path: 'inventory' })];
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await expect(rowOf(app, 'Eevee')).toBeVisible();

  app.network.cut();
  await field(app, 'Search your inventory').fill('zard');
  await press(app, 'Sold: Charizard');
  await press(app, 'Record sale');
  await expect(rowOf(app, 'Charizard')).toContainText('Sold out');
  await expect(app.getByText('Will be sent when you reconnect')).toBeVisible();
  await expectAccessible(app);
  app.network.restore();
  await expect(second.getByText('2 items · 15 copies')).toBeVisible();
  expect((await current(vendor)).recentSales).toMatchObject([{ price: 412.37 }]);

  await chooseFile(app, 'Import a new file', SINGLES);
  await expect(app.getByText('Columns that are not used: cost.')).toBeVisible();
  await expect(app.getByText('The file still has 1 copy that you have sold: Charizard.')).toBeVisible();
  await press(app, 'Import 3 items');
  await press(app, 'Replace inventory');
  await expect(app.getByText('2 items · 15 copies')).toBeVisible();

  await press(app, 'Sales');
  await press(app, 'Undo the sale of Charizard');
  await expect(rowOf(second, 'Charizard')).toContainText('Qty 1 · Case 1');
});

test('at home, a vendor adds a card and a list, edits an item, sets a price rule and exports', async ({
  server,
  openApp,
}) => {
  const vendor = await server.person();
  const app = await openApp(vendor, { path: 'inventory' });
  await press(app, 'Add a card');
  await field(app, 'Search cards').fill('charizard base set 4/102 psa 9');
  await app
    .getByRole('button', { name: /^Charizard/ })
    .first()
    .click();
  await field(app, 'Price').fill('1250');
  await expectAccessible(app);
  await press(app, 'Add to stock');
  await expect(rowOf(app, 'PSA 9')).toContainText('1250.00');

  await chooseFile(app, 'Import a new file', SINGLES, 'Singles.csv');
  await app.getByRole('radio', { name: 'Add as another list' }).click();
  await press(app, 'Import 3 items');
  await expect(app.getByText('Covers 17 of your 17 copies')).toBeVisible();
  await rowOf(app, 'Pikachu').click();
  await field(app, 'Quantity').fill('1.5');
  await field(app, 'Price').fill('6');
  await press(app, 'Save');
  await expect(app.getByText('Enter a whole number')).toBeVisible();
  await field(app, 'Quantity').fill('2');
  await press(app, 'Save');

  await press(app, 'Lists');
  await press(app, 'Price rule: Singles');
  await field(app, 'Percent').fill('90');
  await field(app, 'Round up to').fill('1');
  await expect(app.getByTestId('rule-examples')).toContainText('412.37 → 372.00');
  await press(app, 'Save rule');
  const [download] = await Promise.all([app.waitForEvent('download'), press(app, 'Export all lists')]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/^\uFEFFname,.*Pikachu,Jungle,60,,,,2,6,/s);
  await expectAccessible(app);
  await press(app, 'Close');
  await expect(rowOf(app, 'Case 1')).toContainText('372.00');
});
