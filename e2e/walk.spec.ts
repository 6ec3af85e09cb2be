import { autoAnswerRoutes, dealRoutes, inventoryRoutes, walkRoutes, wantRoutes } from '@card-show/core';

import { expect, expectAccessible, test, untilInstalled, VENUE, type AppPage, type TestServer } from './support';
import { hallOf, placeTables, uploadPlan } from './support/floor';

const LIST = 'Base Set: 2 4 10 15\n2 Pikachu Base Set 58\nAlakazam Base Set 1\nRaichu Base Set 14';
/** name, number, qty, price, location */
const BOOTHS = {
  A2: ['Mint Corner', 'Charizard,4,1,300,Binder 10', 'Pikachu,58,3,4,Binder 2', 'Squirtle,63,1,2,Box 1'],
  B5: ['Slab City', 'Blastoise,2,1,80,Case', 'Venusaur,15,1,60,Case'],
  D9: ['Wax & Foil', 'Mewtwo,10,1,25,', 'Venusaur,15,1,70,', 'Blastoise,2,1,95,'],
};

async function furnish(server: TestServer) {
  const show = await server.show();
  await uploadPlan(show);
  await placeTables(show, hallOf(4, 10));
  const vendors = [];
  for (const [table, [businessName, ...rows]] of Object.entries(BOOTHS)) {
    const vendor = await server.vendor(show, { table, businessName });
    const file = [
      'name,number,qty,price,location,set,condition',
      ...rows.map((row) => `${row},Base Set,Near Mint`),
    ].join('\n');
    await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });
    await vendor.call(autoAnswerRoutes.set, { body: { on: true } });
    vendors.push(vendor);
  }
  const sam = await server.person();
  const { lines } = await sam.call(wantRoutes.preview, { body: { text: LIST, category: 'pokemon' } });
  await sam.call(wantRoutes.add, { body: { wants: lines.map(({ card, qty }) => ({ cardId: card.id, qty })) } });
  const params = { id: show.id };
  const visits = () =>
    Promise.all(vendors.map(async (vendor) => (await vendor.call(dealRoutes.visits, { params })).deals.length));
  return { show, params, vendors, sam, visits };
}

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name, exact: true });
const heading = (app: AppPage, name: string) => app.getByRole('heading', { name });

test('three taps lead from the join banner to a route of three stops, one of them offline', async ({
  server,
  openApp,
}) => {
  const { sam, visits } = await furnish(server);
  const app = await openApp(sam, { position: VENUE, installs: true });
  await app.evaluate('window.taps = 0; addEventListener("pointerdown", () => (window.taps += 1), true)');

  await app.getByTestId('join-banner').click();
  await expect(heading(app, '6 of your 8 cards are here')).toBeVisible();
  await button(app, 'Plan my route').click();
  await expect(app.getByRole('radio')).toContainText([
    /Cheapest\$473(\.00)?3 stops/,
    /Fewest tables\$498(\.00)?2 stops/,
  ]);
  await expect(app.getByRole('img', { name: 'Stop 3, table D9' })).toBeVisible();
  await expectAccessible(app);
  expect(await visits()).toEqual([0, 0, 0]);
  await button(app, 'Start at table A2').click();
  await expect(heading(app, 'Next: table A2, 3 cards')).toBeVisible();
  expect(await app.evaluate('window.taps')).toBe(3);
  await expect(app.getByText('The vendor knows you are coming')).toBeVisible();
  expect(await visits()).toEqual([1, 0, 0]);
  await expectAccessible(app);

  await untilInstalled(app);
  app.network.cut();
  await button(app, 'Got them').click();
  await expect(heading(app, 'Next: table B5, 2 cards')).toBeVisible();
  await expect(app.getByText('The vendor will be told')).toBeVisible();
  await expectAccessible(app);
  await app.restart();
  await expect(app.getByRole('img', { name: 'Stop 2, table B5' })).toBeVisible();
  await button(app, 'Some').click();
  await app.getByRole('checkbox', { name: 'Blastoise' }).click();
  await button(app, 'Got 1 card').click();
  await expect(heading(app, 'Next: table D9, 2 cards')).toBeVisible();
  await expect(app.getByTestId('stop-line')).toContainText(['Mewtwo', 'Venusaur']);
  expect(await visits()).toEqual([1, 0, 0]);

  app.network.restore();
  await expect(app.getByText('The vendor knows you are coming')).toBeVisible();
  expect(await visits()).toEqual([1, 1, 1]);
  await button(app, 'Got them').click();
  await expect(heading(app, 'You got 6 cards')).toBeVisible();
  await expect
    .poll(async () => (await sam.call(wantRoutes.list)).wants.map(({ got }) => got))
    .toEqual([1, 1, 1, 1, 2, 0, 0]);
  await button(app, 'Done').click();
  await expect(heading(app, 'No offers for the rest yet')).toBeVisible();
});

test('swaps, sales and answers change the route, and the vendor sells a stop from its pull list', async ({
  server,
  openApp,
}) => {
  const { show, params, vendors, sam } = await furnish(server);
  const [mint, slab, wax] = vendors;
  await server.collector(show, { person: sam });
  const [app, table] = [await openApp(sam, { path: 'route' }), await openApp(mint, { path: 'vendor?tab=wanted' })];

  await app.getByRole('tab', { name: 'No offer (2)' }).click();
  await app.getByRole('switch', { name: 'Show these to vendors' }).click();
  await expect(table.getByTestId('wanted')).toContainText(['Alakazam', 'Raichu']);
  await button(app, 'Ping Raichu').click();
  await expect.poll(() => wax.events('ping:new')).toHaveLength(1);
  await button(table, 'Have Alakazam').click();
  await table.getByRole('textbox', { name: 'Price for one' }).fill('30');
  await button(table, 'Send offer').click();
  await expect(table.getByText(/You offered it at \$30/)).toBeVisible();
  const [[{ id: pingId }]] = await wax.events('ping:new');
  await wax.send('ping:answer', { pingId, answer: 'have', price: 20 });
  await expect(heading(app, '8 of your 8 cards are here')).toBeVisible();
  await expect(table.getByTestId('wanted')).toHaveCount(1);

  await app.getByRole('tab', { name: 'Stops' }).click();
  await app.getByTestId('stop-line').filter({ hasText: 'Blastoise' }).click();
  await button(app, 'Choose Wax & Foil').click();
  await button(app, 'Start at table A2').click();
  await expect(heading(app, 'Next: table A2, 4 cards')).toBeVisible();

  await table.getByRole('tab', { name: 'Incoming' }).click();
  const [opener, menu] = [button(table, 'Open pull list'), table.getByRole('navigation')];
  expect((await opener.boundingBox())!.y).toBeLessThan((await menu.boundingBox())!.y - 150);
  await opener.click();
  await expect(table.getByTestId('pulled')).toContainText(['Binder 2', 'Binder 10', 'Alakazam']);
  await table.getByRole('checkbox', { name: 'Charizard' }).click();
  await button(table, 'Add other stock').click();
  await button(table, 'Add Squirtle').click();
  const price = table.getByRole('textbox', { name: 'Price paid for all' });
  await expect(price).toHaveValue('40');
  await price.fill('35');
  await expectAccessible(table);
  await button(table, /^Sold for \$35/).click();
  await expect(app.getByText('Sold to you')).toHaveCount(2);
  expect((await mint.call(inventoryRoutes.items, { query: {} })).items).toMatchObject([
    { name: 'Charizard' },
    { qty: 1 },
  ]);

  await button(app, 'Some').click();
  await button(app, 'Got 3 cards').click();
  await expect(heading(app, 'Next: table B5, 1 card')).toBeVisible();
  const [venusaur] = (await slab.call(inventoryRoutes.items, { query: { q: 'Venusaur' } })).items;
  await slab.call(inventoryRoutes.editItem, { params: venusaur, body: { qty: 0 } });
  await expect(app.getByText('No longer here · now at table D9')).toBeVisible();
  await button(app, 'Move on').click();
  await expect(heading(app, 'Next: table D9, 4 cards')).toBeVisible();
  await expect(app.getByText('The vendor knows you are coming')).toBeVisible();
  await button(app, 'Skip').click();
  await expect(heading(app, 'You got 3 cards')).toBeVisible();
  await expect.poll(() => wax.events('deal:taken-back')).toHaveLength(1);
  expect((await sam.call(walkRoutes.offers, { params })).offers).toHaveLength(6);
});
