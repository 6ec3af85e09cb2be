import { inventoryRoutes } from '@card-show/core';

import { expect, expectAccessible, test } from './support';

test('Search asks for a show first', async ({ server, openApp }) => {
  const app = await openApp(await server.person(), { path: 'search' });
  await expect(app.getByText('Join a show to search')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Find your show' }).click();
  await expect(app.getByRole('button', { name: 'For You' })).toHaveAttribute('aria-current', 'page');
});

test('a collector finds a card, and it stays in the history offline and after a restart', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.collector(await server.show()), { path: 'search' });
  const query = app.getByLabel('Search cards');
  const charizard = app.getByRole('button', { name: /^Charizard.*Base Set · 4\/102/ });
  await query.fill('charzard');
  await expect(app.getByRole('button', { name: /^Charizard · Base Set 2 · 4\/130 · Rare · English/ })).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('radio', { name: 'Funko' }).click();
  await expect(app.getByRole('button', { name: /Pop! Games/ })).toBeVisible();
  await expect(charizard).toBeHidden();
  await app.getByRole('radio', { name: 'Pokémon' }).click();
  await charizard.click();
  await expect(app.getByRole('button', { name: 'Send ping' })).toBeEnabled();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.waitForFunction(() => localStorage.getItem('persist:searchHistory')?.includes('Base Set'));

  app.network.cut();
  await app.restart();
  await charizard.click();
  await expect(app.getByRole('button', { name: 'Send ping' })).toBeDisabled();
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'charzard' }).click();
  await expect(app.getByText('Search needs a connection')).toBeVisible();
  await expectAccessible(app);

  app.network.restore();
  await expect(app.getByRole('heading', { name: 'Dark Charizard' })).toBeAttached();
  await app.getByRole('button', { name: 'Clear search' }).click();
  await app.getByRole('button', { name: 'Clear history' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Clear history' }).click();
  await expect(app.getByText('Find your card')).toBeVisible();
});

test("a card that the catalogue lacks is found in a vendor's stock, or described", async ({ server, openApp }) => {
  const show = await server.show();
  const vendor = await server.vendor(show);
  const file = 'name,set,qty\nTrophy Kangaskhan,Family Event,1';
  await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
  const app = await openApp(await server.collector(show), { path: 'search' });
  await app.getByLabel('Search cards').fill('kangaskhan');
  await expect(app.getByRole('button', { name: 'Trophy Kangaskhan · Family Event' })).toBeVisible();

  await app.getByLabel('Search cards').fill('Snap Koffing');
  await expect(app.getByText('No exact match')).toBeVisible();
  await app.getByRole('button', { name: 'Describe the card' }).click();
  await app.getByLabel('Set (optional)').fill('CoroCoro');
  await app.getByRole('button', { name: 'Close' }).click();
  await app.getByRole('button', { name: 'Describe the card' }).click();
  await app.getByRole('button', { name: 'Use this card' }).click();
  await expect(app.getByRole('dialog').getByRole('alert')).toHaveText('Choose a category');
  await expectAccessible(app);
  await app.getByRole('dialog').getByRole('radio', { name: 'Pokémon' }).click();
  await app.getByRole('button', { name: 'Use this card' }).click();
  await app.getByRole('button', { name: 'Send ping' }).click();
  await expect
    .poll(async () => (await vendor.events('ping:new')).flat())
    .toMatchObject([{ card: { name: 'Snap Koffing', set: 'CoroCoro', category: 'pokemon' } }]);
});

test('what a search asks for reaches the composer, and does not stick to the next one', async ({ server, openApp }) => {
  const show = await server.show();
  const vendor = await server.vendor(show);
  const file = 'name,grade\nPikachu Van Gogh,PSA 10';
  await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
  const app = await openApp(await server.collector(show), { path: 'search' });
  const chosen = app.getByRole('radio', { checked: true });
  const searches = {
    'charizard base 4/102 1st edition tag 10': ['1st Edition Shadowless Holo', 'Graded', 'TAG', '10'],
    'charizard base shadowless nm': ['Shadowless Holo', 'Ungraded', 'Near Mint'],
  };
  for (const [search, choices] of Object.entries(searches)) {
    await app.getByLabel('Search cards').fill(search);
    await app.getByRole('button', { name: /^Charizard.*Base Set · 4\/102/ }).click();
    await expect(chosen).toHaveText(['This printing', ...choices]);
    await app.getByRole('button', { name: 'Back' }).click();
  }

  await app.getByLabel('Search cards').fill('pikachu van gogh museum psa 10');
  await app.getByRole('button', { name: 'Describe it instead' }).click();
  await expect(app.getByLabel('Card name')).toHaveValue('pikachu van gogh museum');
  await expect(app.getByRole('dialog').locator(chosen)).toHaveCount(0);
  await app.getByLabel('Card name').fill('pikachu van gogh');
  await app.getByRole('dialog').getByRole('radio', { name: 'Pokémon' }).click();
  await app.getByRole('button', { name: 'Use this card' }).click();
  await app.getByRole('button', { name: 'Send ping' }).click();
  await expect
    .poll(async () => (await vendor.events('ping:new')).flat())
    .toMatchObject([{ grade: { company: 'PSA', value: 10 }, match: { qty: 1 } }]);
});

test('a row that names no variant gets a badge that says to check it, and fills in no price', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  const file = 'name,set,number,grade,price\nCharizard,Base Set,4,PSA 9 (OC),900';
  await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
  const [table, app] = [await openApp(vendor, { path: 'vendor' }), await openApp(collector, { path: 'search' })];
  await app.getByLabel('Search cards').fill('charizard base 1st edition psa 9');
  await app.getByRole('button', { name: /^Charizard.*Base Set · 4\/102/ }).click();
  await app.getByRole('button', { name: 'Send ping' }).click();

  await expect(table.getByTestId('incoming-ping')).toContainText(/Check the variant.*PSA 9 · OC \(off-center\)/);
  await table.getByRole('button', { name: 'Have: Charizard', exact: true }).click();
  await expect(app.getByTestId('answer')).toContainText(/PSA.?9.*OC \(off-center\)/);
  expect(await collector.events('ping:response')).toMatchObject([{ answer: 'have', price: null }]);
});
