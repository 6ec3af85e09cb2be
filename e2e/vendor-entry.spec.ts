import { accountRoutes, HOUR, rosterRoutes, toIso } from '@card-show/core';

import { expect, expectAccessible, test, VENUE, type AppPage, type Person, type TestShow } from './support';

const list = (show: TestShow, { email }: Person) =>
  show.organizer.call(rosterRoutes.add, {
    params: { id: show.id },
    body: { vendors: [{ email, businessName: 'Mint Corner', table: 'B12' }] },
  });

const isInside = (app: AppPage) => expect(app.getByRole('tab', { name: 'Incoming' })).toBeVisible();

test('acceptance 7: a listed vendor needs no passcode, and an unlisted one waits for the organizer', async ({
  server,
  openApp,
}) => {
  const show = await server.show({ vendorPasscode: 'holo-2027' });
  const listed = await server.person();
  await list(show, listed);
  const vendor = await openApp(listed, { path: 'vendor', position: VENUE });
  await expect(vendor.getByTestId('join-as-vendor')).toContainText('Table B12');
  await expect(vendor.getByLabel('Vendor passcode')).toHaveCount(0);
  await expectAccessible(vendor);
  await vendor.getByRole('button', { name: 'Enter as vendor' }).click();
  await isInside(vendor);

  const portal = await openApp(show.organizer, { path: `organizer/${show.id}?tab=vendors` });
  await expect(portal.getByTestId('roster-vendor')).toContainText('In the hall');
  const walkUp = await openApp(await server.person({ email: 'walk.up@example.com' }), {
    path: 'vendor',
    position: VENUE,
  });
  await walkUp.getByLabel('Business name').fill('Walk-Up Slabs');
  await walkUp.getByRole('button', { name: 'Request approval' }).click();
  await expect(walkUp.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();

  await expect(portal.getByTestId('vendor-request')).toContainText('walk.up@example.com');
  await expectAccessible(portal);
  await portal.getByRole('button', { name: 'Approve Walk-Up Slabs' }).click();
  await isInside(walkUp);
});

test('away from the venue, a listed vendor can ask for approval and still use the passcode', async ({
  server,
  openApp,
}) => {
  const show = await server.show({ vendorPasscode: 'holo-2027' });
  const person = await server.person();
  await list(show, person);
  const app = await openApp(person, { path: 'vendor', position: { lat: VENUE.lat + 0.1, lng: VENUE.lng } });
  await app.getByLabel('Vendor passcode').fill('guess');
  await app.getByRole('button', { name: 'Enter as vendor' }).click();
  await expect(app.getByRole('alert')).toContainText("That passcode isn't right");
  await expectAccessible(app);

  await app.getByRole('button', { name: 'Request approval' }).click();
  await expect(app.getByText('The organizer has your request')).toBeVisible();
  await app.getByLabel('Vendor passcode').fill('holo-2027');
  await app.getByRole('button', { name: 'Enter as vendor' }).click();
  await isInside(app);
});

test('an approximate location offers the show, and the precise one lets a vendor in', async ({ server, openApp }) => {
  const person = await server.person();
  await list(await server.show(), person);
  const app = await openApp(person, { position: { ...VENUE, lat: VENUE.lat + 0.01, accuracyM: 2000 } });
  await expect(app.getByText('You may be at a show')).toBeVisible();
  await app.menu('Vendor');
  await expect(app.getByTestId('join-as-vendor')).toContainText('Your location is only approximate');

  await app.context().setGeolocation({ latitude: VENUE.lat + 0.002, longitude: VENUE.lng, accuracy: 60 });
  await app.getByRole('button', { name: 'Use precise location' }).click();
  await isInside(app);
});

test('a vendor sets up before the show starts, once the window is open', async ({ server, openApp }) => {
  const show = await server.show({ startsAt: toIso(Date.now() + 2 * HOUR) });
  const person = await server.person();
  await list(show, person);
  const app = await openApp(person, { position: VENUE });
  await app.getByTestId('show-card').click();
  await expect(app.getByText('You can join from')).toBeVisible();
  await app.getByRole('button', { name: "I'm a vendor" }).click();
  await app.getByRole('button', { name: 'Enter as vendor' }).click();
  await isInside(app);
  expect((await person.call(accountRoutes.me)).attendance?.roles).toEqual(['vendor']);
});

test('a vendor finds the show by its ID, and learns of a denial without a reload', async ({ server, openApp }) => {
  const show = await server.show();
  const app = await openApp(await server.person(), { path: 'vendor' });
  await app.getByRole('button', { name: 'Enter show ID' }).click();
  await app.getByRole('textbox', { name: 'Show ID' }).fill(show.code);
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByLabel('Business name').fill('Reprint Palace');
  await app.getByRole('button', { name: 'Request approval' }).click();

  const portal = await openApp(show.organizer, { path: `organizer/${show.id}?tab=vendors` });
  await portal.getByRole('button', { name: 'Deny Reprint Palace' }).click();
  await portal.getByRole('dialog').getByRole('button', { name: 'Deny' }).click();
  await expect(app.getByRole('heading', { name: 'Entry declined' })).toBeVisible();
});
