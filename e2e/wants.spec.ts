import { wantRoutes } from '@card-show/core';

import { giveStock } from '../apps/server/src/testing/stock';
import { workbookOf } from '../apps/server/src/testing/workbook';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const choose = (app: AppPage, name: string) => app.getByRole('radio', { name, exact: true }).click();

test('a list is pasted at home, corrected, edited, ticked off offline and copied out', async ({ server, openApp }) => {
  const sam = await server.person();
  const stored = async () => (await sam.call(wantRoutes.list)).wants;
  const app = await openApp(sam);
  await button(app, /^Want list/).click();
  await button(app, 'Paste a list').click();
  await app
    .getByLabel('Your list')
    .fill(
      'Deck\n4 Sol Ring\ncharizard base 4/102 psa 8+\n2xOP01-120\n1989 Upper Deck: 1\n2 blastois base\n3 umbreo\nqwzx',
    );
  await button(app, 'Read the list').click();
  await expect(app.getByRole('heading', { name: '5 of 7 found' })).toBeVisible();
  await expectAccessible(app);

  await button(app, /3 umbreo/).click();
  await button(app, 'Any printing: Umbreon VMAX, Pokémon').click();
  await app.getByLabel(/^Highest price/).fill('40');
  await button(app, 'Save').click();
  await button(app, 'Add 13 cards').click();
  await expect(app.getByRole('heading', { name: '1 line was not added' })).toBeVisible();
  await expect(app.getByTestId('unread-line')).toContainText('qwzx');
  await button(app, 'Done').click();

  await expect(app.getByTestId('want').first()).toContainText(/3 × Umbreon VMAX.*Any printing.*Up to \$40 each/);
  await button(app, 'List options').click();
  await choose(app, 'Lightly Played');
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(app, /^Copy as text/).click();
  await expect.poll(() => app.evaluate(() => navigator.clipboard.readText())).toContain('4 Sol Ring · Lightly Played');

  app.network.cut();
  await app.getByRole('checkbox', { name: 'Got Sol Ring' }).click();
  await app.restart();
  await expect(app.getByRole('heading', { name: '9 cards to find' })).toBeVisible();
  app.network.restore();
  await expect.poll(async () => (await stored())[1]).toMatchObject({ got: 4, condition: 'Lightly Played' });
  await expectAccessible(app);

  await button(app, 'Paste a list').click();
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Choose a text, CSV or XLSX file').click();
  const buffer = workbookOf({ Owned: [['Sol Ring']], Wanted: [[2, 'Black Lotus']] });
  await (await chooser).setFiles({ name: 'cards.xlsx', mimeType: 'application/octet-stream', buffer });
  await choose(app, 'Wanted');
  await button(app, 'Add 2 cards').click();
  await expect(app.getByRole('heading', { name: '11 cards to find' })).toBeVisible();
});

test('a ping asks for three of any printing, and can be kept on the list', async ({ server, openApp }) => {
  const show = await server.show();
  const [sam, mint] = [await server.collector(show), await server.vendor(show, { table: 'B12' })];
  await giveStock(server.ctx, mint, await server.card(sam, show), { qty: 2, price: 40 });
  const app = await openApp(sam, { path: 'search' });
  const vendor = await openApp(mint, { path: 'vendor' });

  await app.getByLabel('Search cards').fill('charizard');
  await button(app, 'Any printing: Charizard, Pokémon').click();
  await button(app, 'Copies: one more').click({ clickCount: 2 });
  await choose(app, 'Either');
  await button(app, 'Send ping').click();
  await expect(app.getByText('Answers appear here')).toBeVisible();
  await button(app, 'Add to want list').click();
  await expect(button(app, /^On your want list/)).toBeVisible();
  expect((await sam.call(wantRoutes.list)).wants).toMatchObject([{ anyPrinting: true, qty: 3, rawOrGraded: true }]);

  await expect(vendor.getByTestId('incoming-ping')).toContainText(/Any printing/);
  await expect(vendor.getByTestId('incoming-ping')).toContainText(/3 copies.*Base Set/);
  await button(vendor, /^Have/).click();
  await expect(app.getByTestId('answer')).toContainText(/\$40 each.*Base Set.*2 of the 3 wanted · \$80 in all/);
});
