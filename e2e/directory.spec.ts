import { readFile } from 'node:fs/promises';

import { rosterRoutes } from '@card-show/core';

import { expect, expectAccessible, test } from './support';
import { hallOf, placeTables } from './support/floor';

test('a collector whose ping has no offer finds a dealer who never signed in', async ({ server, openApp }) => {
  const show = await server.show();
  const params = { id: show.id };
  await placeTables(show, hallOf(5, 8));
  const file = 'Business,Table,Sells\nAttic Finds,B4,"Vintage Pokémon, dollar boxes"\nDugout,D2,Baseball\n';
  const { vendors } = await show.organizer.call(rosterRoutes.preview, { params, file });
  await show.organizer.call(rosterRoutes.add, { params, body: { vendors } });

  const table = await openApp(await server.vendor(show, { table: 'E7' }), { path: 'vendor?tab=table' });
  await table.getByRole('button', { name: /^What you sell/ }).click();
  await table.getByRole('checkbox', { name: 'Pokémon' }).click();
  await table.getByRole('button', { name: 'Save' }).click();
  await expect(table.getByRole('button', { name: /^What you sell.*Pokémon/ })).toBeVisible();

  const collector = await server.collector(show);
  const ping = await collector.ping(show.id, (await server.card(collector, show)).id);
  const app = await openApp(collector, { path: `pings/${ping.id}` });
  await expect(app.getByText('2 vendors sell Pokémon')).toBeVisible();
  await app.getByRole('button', { name: 'See their tables' }).click();
  await expect(app.getByRole('img', { name: /sells Pokémon/ })).toHaveCount(2);
  await app.getByRole('radio', { name: 'Vintage' }).click();
  await expect(app.getByRole('img', { name: /sells/ })).toHaveAccessibleName('Table B4, sells Vintage');
  await expectAccessible(app);
  await app.getByRole('button', { name: /see the list/ }).click();
  await app.getByRole('button', { name: /Attic Finds.*Not answering pings/ }).click();
  await app.getByRole('button', { name: 'Show on the map' }).click();
  await expect(app.getByRole('img', { name: 'Table B4, your destination' })).toBeInViewport();
});

test('a co-organizer works the desk, until the owner drops them', async ({ server, openApp }) => {
  const show = await server.show();
  const vendors = [
    { businessName: 'Attic Finds', table: 'B4', phone: '555 0101', notes: 'Needs power' },
    { businessName: 'Dugout' },
  ];
  await show.organizer.call(rosterRoutes.add, { params: { id: show.id }, body: { vendors } });
  const app = await openApp(await server.person({ email: 'cora@example.com' }));
  const owner = await openApp(show.organizer, { path: 'organizer' });
  const button = (name: string | RegExp) => app.getByRole('button', { name });
  const confirm = (name: string, page = app) => page.getByRole('dialog').getByRole('button', { name }).click();

  await owner.getByRole('button', { name: /Harbor City/ }).click();
  await owner.getByRole('button', { name: 'Add co-organizer' }).click();
  await owner.getByLabel("Co-organizer's email").fill('cora@example.com');
  await confirm('Add co-organizer', owner);
  await button(/^Organizer Portal/).click();
  await button(/Harbor City.*Show ID/).click();

  await button('Edit settings').click();
  await app.getByLabel('Address').fill('1 Pier Road');
  await button('Set hours for each day').click();
  await button('Save settings').click();
  await expect(app.getByText('1 Pier Road')).toBeVisible();
  await expect(app.getByText('Opening hours')).toBeVisible();

  await app.getByRole('tab', { name: 'Vendors' }).click();
  await button('Mark arrived: Dugout').click();
  await app.getByRole('checkbox', { name: 'Not arrived (1)' }).click();
  await expect(app.getByTestId('roster-vendor')).toHaveText([/Attic Finds.*555 0101.*Needs power/]);
  await expectAccessible(app);
  await button(/^Attic Finds/).click();
  await app.getByRole('textbox', { name: 'Email' }).fill('al@example.com');
  await confirm('Save');
  await expect(app.getByTestId('roster-vendor')).toContainText('al@example.com');
  const [download] = await Promise.all([app.waitForEvent('download'), button('Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Attic Finds,al@example.com,B4,,555 0101');

  await app.getByRole('tab', { name: 'Overview' }).click();
  await button(/^End show/).click();
  await confirm('End show');
  await button(/^Reopen show/).click();
  await confirm('Reopen show');
  await expect(app.getByTestId('show-code')).toHaveText(show.code);

  await owner.getByRole('button', { name: 'Remove cora@example.com' }).click();
  await confirm('Remove co-organizer', owner);
  await expect(app.getByText("Only this show's organizer can do that")).toBeVisible();

  await owner.getByRole('button', { name: /^Copy this show/ }).click();
  await owner.getByLabel('Starts').fill('2099-05-02T09:00');
  await owner.getByLabel('Ends').fill('2099-05-02T17:00');
  await confirm('Create draft', owner);
  await expect(owner.getByRole('button', { name: 'Publish show' })).toBeVisible();
});
