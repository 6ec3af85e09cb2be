import { binderRoutes, buylistRoutes, rosterRoutes, tableLinkRoutes, tableRoutes } from '@card-show/core';
import sharp from 'sharp';

import { expect, expectAccessible, test, type AppPage, type TestShow } from './support';
import { hallOf, placeTables, planOf, uploadPlan } from './support/floor';

const button = (app: AppPage, name: string) => app.getByRole('button', { name, exact: true });
const layoutOf = ({ id, organizer }: TestShow) => organizer.call(tableRoutes.layout, { params: { id } });

/** Taps the picture at a point from 0 to 1 across and down. */
async function tapPlan(app: AppPage, x: number, y: number) {
  const picture = planOf(app).locator('img');
  let box = await picture.boundingBox();
  // The plan is fitted again when the toolbar above it changes height.
  await expect.poll(async () => JSON.stringify(box) === JSON.stringify((box = await picture.boundingBox()))).toBe(true);
  await app.mouse.click(box!.x + x * box!.width, box!.y + y * box!.height);
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  test(`an organizer lays 300 tables in 20 taps at ${viewport.width} px`, async ({ server, openApp }) => {
    const show = await server.show();
    await uploadPlan(show);
    await server.vendor(show, { table: 'A1' });
    const app = await openApp(show.organizer, { path: `organizer/${show.id}?tab=tables`, viewport });
    await button(app, 'Add row').click();
    await app.getByLabel('Tables in the row').fill('300');
    await expect(app.getByText('Enter 2 to 100')).toBeVisible();
    await app.getByLabel('Tables in the row').fill('30');

    for (const [row, letter] of [...'ABCDEFGHIJ'].entries()) {
      await expect(app.getByText(`Tap the plan where ${letter}1 goes.`)).toBeVisible();
      await tapPlan(app, 0.1, 0.1 + row * 0.08);
      await expect(app.getByText(`Now tap where ${letter}30 goes.`)).toBeVisible();
      await tapPlan(app, 0.9, 0.11 + row * 0.08);
    }
    await button(app, 'Done').click();
    await expect(app.getByText('300 tables', { exact: true })).toBeVisible();
    await expectAccessible(app);

    const { tables, vendors } = await layoutOf(show);
    expect(tables.at(-1)).toMatchObject({ label: 'J30', x: expect.closeTo(0.9, 1), y: expect.closeTo(0.82, 1) });
    expect(new Set(tables.map(({ y }) => y)).size).toBe(10);
    expect(vendors[0]!.tables).toEqual(['A1']);
  });
}

test('a table is placed, undone, assigned, renamed, moved and deleted, and its vendor follows', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  await uploadPlan(show);
  const vendor = await openApp(await server.vendor(show), { path: 'vendor?tab=table' });
  await expect(vendor.getByRole('heading', { name: 'No table yet' })).toBeVisible();
  const app = await openApp(show.organizer, { path: `organizer/${show.id}?tab=tables` });
  const places = async () => (await layoutOf(show)).tables.map(({ label, x }) => [label, Number(x?.toFixed(1))]);

  await button(app, 'Add table').click();
  await tapPlan(app, 0.2, 0.5);
  await expect(button(app, 'Undo')).toBeVisible();
  await tapPlan(app, 0.4, 0.5);
  await expect(planOf(app).getByText('A2')).toBeAttached();
  await button(app, 'Undo').click();
  await expect(app.getByLabel('Table label')).toHaveValue('A2');
  await app.getByLabel('Table label').fill('a1');
  await tapPlan(app, 0.3, 0.5);
  await button(app, 'Move here').click();
  await expect.poll(places).toEqual([['A1', 0.3]]);
  await button(app, 'Done').click();

  await tapPlan(app, 0.3, 0.5);
  await button(app, 'Assign Mint Corner').click();
  await expect(vendor.getByRole('img', { name: 'Table A1, your table' })).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Rename').click();
  await app.getByLabel('Table label').fill('Stage 1');
  await button(app, 'Save').click();
  await expect(vendor.getByRole('heading', { name: 'Table Stage 1', exact: true })).toBeVisible();
  await expectAccessible(vendor);

  await button(app, 'Move').click();
  await tapPlan(app, 0.7, 0.5);
  await expect.poll(places).toEqual([['Stage 1', 0.7]]);

  await button(app, 'List').click();
  await app.getByRole('button', { name: /^Stage 1/ }).click();
  await button(app, 'Unassign Mint Corner').click();
  await expect(vendor.getByRole('heading', { name: 'No table yet' })).toBeVisible();
  await button(app, 'Delete').click();
  await button(app, 'Delete table').click();
  await expect(app.getByText('No tables yet')).toBeVisible();
});

test('the share link shows a vendor their spot before and after signing in, until it is replaced', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const params = { id: show.id };
  await placeTables(show, hallOf(5, 12));
  const { email } = await server.person();
  const vendors = [
    { email, businessName: 'Mint Corner', table: 'B12' },
    { email, businessName: 'Mint Corner', table: 'B11' },
    { email: 'slab@example.com', businessName: 'Slab Café', table: 'C4' },
  ];
  await show.organizer.call(rosterRoutes.add, { params, body: { vendors } });
  const organizer = await openApp(show.organizer, { path: `organizer/${show.id}?tab=tables` });
  await button(organizer, 'Share link').click();
  const { token, url } = await show.organizer.call(tableLinkRoutes.read, { params });
  await expect(organizer.getByText(url)).toBeVisible();
  const [picture] = await Promise.all([
    organizer.waitForEvent('download'),
    button(organizer, 'Share as a QR code').click(),
  ]);
  expect(await sharp(await picture.path()).metadata()).toMatchObject({ format: 'png' });
  await expectAccessible(organizer);

  const app = await openApp(null, { path: `tables/${token}` });
  await app.getByLabel('Find your business').fill('slab');
  await app.getByRole('button', { name: /^Slab Café/ }).click();
  await expect(app.getByRole('img', { name: 'Table C4, selected' })).toBeVisible();
  await expectAccessible(app);

  const moved = [{ email: 'slab@example.com', businessName: 'Slab Café', table: 'D2' }];
  await show.organizer.call(rosterRoutes.add, { params, body: { vendors: moved, replaceTables: true } });
  await expect(app.getByRole('img', { name: 'Table D2, selected' })).toBeVisible();

  await button(app, 'Sign in to see your table').click();
  await app.getByLabel('Email').fill(email);
  await button(app, 'Send code').click();
  await app.getByLabel('One-time code').fill('000000');
  await button(app, 'Sign in').click();
  await expect(app.getByRole('heading', { name: 'Tables B11, B12' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'Table B11, your table' })).toBeVisible();

  await button(organizer, 'Replace link').click();
  await organizer.getByText('The old link stops working').waitFor();
  await button(organizer, 'Replace link').click();
  await expect(organizer.getByText(/\/app\/tables\//)).not.toHaveText(url);
  await expect(app.getByText('This link no longer works')).toBeVisible();
});

test('an organizer adds, changes and deletes a binder', async ({ server, openApp }) => {
  const show = await server.show();
  await placeTables(show, hallOf(2, 2));
  const app = await openApp(show.organizer, { path: `organizer/${show.id}?tab=binders` });
  await expect(app.getByText('No binders yet')).toBeVisible();
  await button(app, 'Add a binder').click();
  await app.getByLabel('Title').fill('Starters');
  await app.getByLabel('Region').fill('Kanto');
  await app.getByRole('textbox', { name: 'Table' }).fill('Z9');
  await button(app, 'Save').click();
  await expect(app.getByText('This show has no table Z9')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Close').click();
  await button(app, 'Keep editing').click();
  await app.getByRole('textbox', { name: 'Table' }).fill('a2');
  await button(app, 'Save').click();

  await app.getByRole('button', { name: /Starters.*Kanto · Table A2/ }).click();
  await app.getByLabel('Title').fill('Holos');
  await button(app, 'Save').click();
  await app.getByRole('button', { name: /Holos/ }).click();
  await button(app, 'Delete binder').click();
  await app.getByText('It leaves the map').waitFor();
  await button(app, 'Delete binder').click();
  await expect(app.getByText('No binders yet')).toBeVisible();
  expect(await show.organizer.call(binderRoutes.list, { params: { id: show.id } })).toEqual({ binders: [] });
});

test('a vendor fills a buylist slot, hears that the card is coming, and removes it', async ({ server, openApp }) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show, { name: 'Cleo' })];
  const params = { id: show.id };
  const app = await openApp(vendor, { path: 'vendor?tab=buylist' });
  const emptySlots = app.getByRole('button', { name: /^Choose a card/ });
  await expect(emptySlots).toHaveCount(3);
  await emptySlots.nth(1).click();
  await app.getByRole('dialog').getByRole('textbox').fill('charizard base set 4');
  await app
    .getByRole('dialog')
    .getByRole('button', { name: /Charizard/ })
    .first()
    .click();
  await expect(emptySlots).toHaveCount(2);

  const { slots } = await vendor.call(buylistRoutes.read, { params });
  await collector.call(buylistRoutes.bring, { params, body: { vendorId: vendor.id, cardId: slots[1]!.card!.id } });
  await expect(app.getByText('1 collector is bringing it')).toBeVisible();
  await expectAccessible(app);

  await button(app, 'Remove Charizard').click();
  await button(app, 'Remove').click();
  await expect(emptySlots).toHaveCount(3);
});
