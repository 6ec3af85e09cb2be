import { rosterRoutes, showRoutes } from '@card-show/core';
import sharp from 'sharp';

import { expect, expectAccessible, test, VENUE, type AppPage } from './support';

const LAPTOP = { width: 1280, height: 800 };

async function choose(app: AppPage, button: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const chooser = app.waitForEvent('filechooser');
  await app.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(file);
}

test('an organizer creates, corrects, publishes and edits a show on a laptop', async ({ server, openApp }) => {
  const organizer = await server.organizer();
  const app = await openApp(organizer, { path: 'organizer', position: VENUE, viewport: LAPTOP });
  await app.getByRole('button', { name: 'Create a show' }).click();
  await app.getByLabel('Show name').fill('Lakeside Card Fair');
  await app.getByLabel('Time zone').fill('Europe/Berlin');
  await app.getByLabel('Starts').fill('2099-07-04T09:00');
  await app.getByLabel('Ends').fill('2099-07-04T17:00');
  await app.getByLabel('Radius in metres').fill('20');
  await app.getByRole('button', { name: 'Create draft' }).click();
  await expect(app.getByText('Enter 50 to 2000 metres')).toBeVisible();
  await expect(app.getByText('Enter latitude and longitude')).toBeVisible();
  await expectAccessible(app);

  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Keep editing' }).click();
  await app.getByLabel('Radius in metres').fill('300');
  await app.getByRole('button', { name: 'Use my location' }).click();
  await expect(app.getByLabel('Centre')).toHaveValue('41.8512, -87.617');
  await app.getByLabel('Vendor passcode').fill('holo-2027');
  const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background: '#dde' } })
    .png()
    .toBuffer();
  await choose(app, 'Upload floor plan', { name: 'hall.png', mimeType: 'image/png', buffer });
  await expect(app.getByRole('button', { name: 'Replace floor plan' })).toBeVisible();
  await app.getByRole('button', { name: 'Create draft' }).click();

  await app.getByRole('button', { name: 'Publish show' }).click();
  await expect(app.getByRole('img', { name: 'QR code for the join link' })).toBeVisible();
  await expectAccessible(app);
  const saved = async () => (await organizer.call(showRoutes.list)).shows[0]!;
  expect(await saved()).toMatchObject({
    ...VENUE,
    startsAt: '2099-07-04T07:00:00.000Z',
    radiusM: 300,
    hasPasscode: true,
  });
  await expect(app.getByText('300 m around 41.8512, -87.617')).toBeVisible();
  await expect(app.getByTestId('show-code')).toHaveText((await saved()).code);

  const opened = app.context().waitForEvent('page');
  await app.getByRole('button', { name: 'Open poster to print' }).click();
  const poster = await opened;
  await expect(poster.getByRole('heading')).toHaveText('Lakeside Card Fair');
  await expectAccessible(poster);
  await poster.close();

  await app.getByRole('button', { name: 'Edit settings' }).click();
  await app.getByRole('textbox', { name: 'Venue' }).fill('Pier 9');
  await app.getByRole('button', { name: 'Save settings' }).click();
  await expect(app.getByRole('button', { name: 'Edit settings' })).toBeVisible();
  expect(await saved()).toMatchObject({ venue: 'Pier 9', hasPasscode: true, floorPlan: { width: 400 } });
});

test('an organizer types, imports, edits and removes vendors', async ({ server, openApp }) => {
  const show = await server.show();
  const app = await openApp(show.organizer, { path: `organizer/${show.id}` });
  await app.getByRole('tab', { name: 'Vendors' }).click();
  await app.getByRole('button', { name: 'Add vendor' }).click();
  await app.getByLabel('Email').fill('ana@example.com');
  await app.getByLabel('Business name').fill("Ana's Slabs");
  await app.getByRole('button', { name: 'Add to the list' }).click();
  await expect(app.getByTestId('roster-vendor')).toContainText("Ana's Slabs");

  const csv =
    'Email;Business;Table\nbo@example.com;Bo Breaks;B1, B2\nnot-an-email;Typo Cards;B3\ncy@example.com;Cy Comics;\n';
  const file = { name: 'vendors.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) };
  await app.route(`**${rosterRoutes.preview.path.replace(':id', show.id)}*`, () => undefined, { times: 1 });
  await choose(app, 'Import CSV', file);
  await expect(app.getByRole('progressbar', { name: /your file/ })).toBeVisible();
  await app.getByRole('button', { name: 'Cancel' }).click();
  await choose(app, 'Import CSV', file);
  await expect(app.getByRole('dialog')).toContainText('Line 3: Email: Enter a valid email address');
  await expectAccessible(app);
  await app.getByRole('button', { name: 'List 2 vendors' }).click();

  await app.getByRole('button', { name: /^Bo Breaks/ }).click();
  await app.getByRole('textbox', { name: 'Tables' }).fill('C7');
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('button', { name: /^Cy Comics/ }).click();
  await app.getByRole('button', { name: 'Remove vendor' }).click();
  await app.getByRole('dialog', { name: 'Remove Cy Comics?' }).getByRole('button', { name: 'Remove vendor' }).click();
  await expect(app.getByTestId('roster-vendor')).toHaveCount(2);
  expect((await show.organizer.call(rosterRoutes.read, { params: { id: show.id } })).vendors).toMatchObject([
    { email: 'ana@example.com', tables: [] },
    { email: 'bo@example.com', tables: [{ label: 'C7' }] },
  ]);

  await app.getByLabel('Search vendors').pressSequentially('breaks');
  await expect(app.getByTestId('roster-vendor').filter({ visible: true })).toHaveText([/Bo Breaks/]);
});

test('a removed attendee is sent to For You, and stays out until allowed back', async ({ server, openApp }) => {
  const show = await server.show();
  await server.vendor(show);
  const collector = await openApp(await server.collector(show, { name: 'Rowdy Rob' }), {
    path: 'search',
    position: VENUE,
  });
  const app = await openApp(show.organizer, { path: `organizer/${show.id}?tab=attendees` });
  await expect(app.getByTestId('attendee')).toContainText(['Rowdy Rob', 'Mint Corner']);
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Remove Rowdy Rob' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await collector.getByTestId('join-banner').click();
  await expect(collector.getByText('The organizer has removed you from this show', { exact: true })).toBeVisible();
  await app.getByRole('radio', { name: 'Removed' }).click();
  await app.getByRole('button', { name: 'Allow back Rowdy Rob' }).click();
  await expect(app.getByText('Nobody has been removed')).toBeVisible();
  await collector.getByTestId('join-banner').click();
  await expect(collector.getByRole('heading', { name: "You're at Harbor City Card Show" })).toBeVisible();
});

test('an organizer finds the portal on For You, and is warned of a show that no vendor can walk into', async ({
  server,
  openApp,
}) => {
  const show = await server.show({
    name: 'Lakeside Card Fair',
    passwordlessFrom: null,
    passwordlessTo: null,
  });
  const app = await openApp(show.organizer);
  await app.getByRole('button', { name: 'Organizer Portal' }).click();
  await app.getByRole('button', { name: /Lakeside Card Fair/ }).click();
  const warning = app.getByText('you have to approve every vendor');
  await expect(warning).toBeVisible();
  await app.getByRole('button', { name: 'Set up vendor entry' }).click();
  await app.getByRole('textbox', { name: 'Vendor passcode' }).fill('dock-door');
  await app.getByRole('button', { name: 'Save settings' }).click();
  await expect(app.getByTestId('show-code')).toBeVisible();
  await expect(warning).toBeHidden();
});

test("a phone's approximate location places no fence, and its photo is shrunk before it is sent", async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.organizer(), { path: 'organizer', position: { ...VENUE, accuracyM: 2000 } });
  await app.getByRole('button', { name: 'Create a show' }).click();
  await app.getByRole('button', { name: /^Use (my|precise) location/ }).click();
  await expect(app.getByText('Turn on precise location')).toBeVisible();
  await expect(app.getByLabel('Centre')).toHaveValue('');

  await choose(app, 'Upload floor plan', {
    name: 'hall.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('ftypheic'),
  });
  await expect(app.getByText('Save it as a JPEG or PNG')).toBeVisible();

  const buffer = await sharp({ create: { width: 8160, height: 6144, channels: 3, background: '#dde' } })
    .withMetadata({ orientation: 6, exif: { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 51/1 4/1' } } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const upload = app.waitForRequest('**/images');
  await choose(app, 'Upload floor plan', { name: 'hall.jpg', mimeType: 'image/jpeg', buffer });
  const { format, width, height, exif } = await sharp((await upload).postDataBuffer()!).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 2259, 3000, undefined]);
  await expect(app.getByRole('button', { name: 'Replace floor plan' })).toBeVisible();
});
