import { autoAnswerRoutes, inventoryRoutes } from '@card-show/core';
import sharp from 'sharp';

import { tcgplayerFile, tcgplayerRow } from '../apps/server/src/domains/inventory/__tests__/files';
import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });

async function chooseFile(
  app: AppPage,
  opener: string | RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([app.waitForEvent('filechooser'), button(app, opener).click()]);
  await chooser.setFiles(file);
}

const EXPORT = tcgplayerFile(
  tcgplayerRow('Pokemon|Base Set|Charizard|004/102|Holo Rare|Near Mint Holofoil', { qty: '1', price: '350.0000' }),
  tcgplayerRow('Pokemon|Base Set|Blastoise|002/102|Holo Rare|Lightly Played Holofoil', { qty: '2', price: '90.0000' }),
);

test('stock answers while the page is closed, and the vendor comes back to sell that copy', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const [sam, mint] = [await server.collector(show), await server.vendor(show, { table: 'B12' })];
  const setUp = await openApp(mint, { path: 'vendor' });
  await setUp.getByRole('tab', { name: 'Inventory' }).click();
  await chooseFile(setUp, /^Choose a.* file/, {
    name: 'export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(EXPORT),
  });
  await button(setUp, /^Import [\d,]+ item/).click();
  await expect(setUp.getByText('Covers 3 of your 3 copies')).toBeVisible();
  await setUp.getByRole('switch', { name: 'Answer from my stock' }).click();
  await expect(button(setUp, 'Auto-answer on')).toBeVisible();
  await expectAccessible(setUp);
  await setUp.close();

  const collector = await openApp(sam, { path: 'search' });
  await collector.getByLabel('Search cards').fill('charizard base set 4');
  await button(collector, /Charizard.*Base Set · 4/)
    .first()
    .click();
  await button(collector, 'Send ping').click();
  await expect(collector.getByTestId('answer')).toContainText(/\$350.*Near Mint.*From their stock list.*Table B12/);
  await button(collector, 'Navigate to Mint Corner').click();

  const vendor = await openApp(mint, { path: 'vendor' });
  await expect(vendor.getByTestId('incoming-ping')).toContainText(/Sam is on the way.*Near Mint.*\$350/);
  await button(collector, 'I got it').click();
  await expect(vendor.getByTestId('visit')).toContainText('Sold to Sam?');
  await vendor.restart();
  await expect(vendor.getByTestId('visit')).toContainText('Sold to Sam?');
  await expectAccessible(vendor);
  await button(vendor, 'Sold for $350').click();
  await expect(collector.getByTestId('answer')).toContainText('Sold to you');
  await expect(vendor.getByTestId('visit')).toHaveCount(0);
  await expect(vendor.getByText('On: Main')).toBeVisible();
  await button(vendor, 'Looks right').click();
  expect((await mint.call(inventoryRoutes.items, { query: { q: 'charizard base set' } })).items).toEqual([]);
});

test('a vendor picks a later copy, adds a note and a photo, and holds it for one of two who are coming', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const [sam, robin] = [await server.collector(show), await server.collector(show, { name: 'Robin' })];
  const mint = await server.vendor(show, { table: 'B12' });
  const card = await server.card(sam, show);
  const copies = [1, 2, 3, 4, 5].map((n) => ({ price: 100 * n, condition: 'Lightly Played', location: `Box ${n}` }));
  await giveStock(server.ctx, mint, card, ...copies);
  const ping = await sam.ping(show.id, card.id, { condition: 'Near Mint' });
  const collector = await openApp(sam, { path: `pings/${ping.id}` });
  const vendor = await openApp(mint, { path: 'vendor' });

  await button(vendor, 'Choose from 2 more').click();
  await vendor.getByRole('radio', { name: /Box 5/ }).click();
  await button(vendor, 'More for Charizard').click();
  await button(vendor, 'Add a note or photo').click();
  await vendor.getByLabel('Note').fill('Small crease');
  const picture = sharp({ create: { width: 900, height: 1200, channels: 3, background: 'teal' } }).jpeg();
  await chooseFile(vendor, 'Choose a photo', {
    name: 'copy.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture.toBuffer(),
  });
  await expect(vendor.getByText('Photo added')).toBeVisible();
  await expectAccessible(vendor);
  await button(vendor, 'Send offer').click();
  await expect(collector.getByTestId('answer')).toContainText(/\$500.*Small crease.*Below Near Mint/);
  await expect(button(collector, 'See the photo').locator('img')).toHaveAttribute('src', /^data:image\/webp/);

  const { id: pingId } = await robin.ping(show.id, card.id);
  const { items } = await mint.call(inventoryRoutes.items, { query: {} });
  await mint.send('ping:answer', {
    pingId,
    answer: 'have',
    price: 500,
    itemId: items.find(({ price }) => price === 500)!.id,
  });
  await robin.send('ping:accept', { pingId, vendorId: mint.id });
  await sam.send('ping:accept', { pingId: ping.id, vendorId: mint.id });
  await button(vendor, 'Hold for Sam').click();
  await expect(vendor.getByTestId('incoming-ping').filter({ hasText: 'Robin' })).toContainText(
    'Set aside for someone else',
  );
  await expect(collector.getByTestId('answer')).toContainText(/Held for you until.*1 other person is on the way/);
  await expectAccessible(collector);

  await button(vendor, 'Auto-answer off').click();
  await button(vendor, 'Ceiling and other choices').click();
  await vendor.getByLabel('Highest price to show').fill('250');
  await expect(vendor.getByText('Covers 2 of your 5 copies')).toBeVisible();
  await vendor.getByRole('switch', { name: 'Answer from my stock' }).click();
  await expect(vendor.getByRole('switch', { name: 'Answer from my stock' })).toBeChecked();
  await button(vendor, 'Close').click();
  await vendor.getByRole('switch', { name: 'Away' }).click();
  await expect(button(vendor, 'Auto-answer paused')).toBeVisible();
  expect(await mint.call(autoAnswerRoutes.read)).toMatchObject({ on: true, maxPrice: 250, away: true });
});
