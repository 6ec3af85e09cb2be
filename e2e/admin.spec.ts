import { adminRoutes, DAY, imageRoutes, toIso } from '@card-show/core';
import sharp from 'sharp';

import { expect, expectAccessible, test } from './support';

const picture = (background: string) =>
  sharp({ create: { width: 500, height: 200, channels: 3, background } })
    .png()
    .toBuffer();

test('a submitted show is approved, and becomes a draft of its submitter', async ({ server, openApp }) => {
  const admin = await openApp(await server.admin(), { path: 'settings' });
  await admin.getByRole('button', { name: 'Platform admin' }).click();
  await expect(admin.getByText('No shows to review')).toBeVisible();

  const app = await openApp(await server.person());
  await app.getByRole('button', { name: 'Submit your show' }).click();
  await app.getByRole('textbox', { name: 'Show name' }).fill('Lakeside Card Fair');
  await app.getByRole('button', { name: 'Back' }).click();
  await app.getByRole('button', { name: 'Keep editing' }).click();
  await app.getByRole('button', { name: 'Submit show' }).click();
  await expect(app.getByRole('alert')).toHaveText([
    'Enter the venue',
    'Enter a date and time',
    'Enter a date and time',
  ]);
  await expectAccessible(app);
  await app.getByRole('textbox', { name: 'Venue', exact: true }).fill('Armory Hall');
  await app.getByLabel('Starts').fill('2099-05-02T09:00');
  await app.getByLabel('Ends').fill('2099-05-02T17:00');
  await app.getByRole('button', { name: 'Submit show' }).click();
  await expect(app.getByText('In review')).toBeVisible();

  await expect(admin.getByTestId('application')).toContainText('Armory Hall');
  await expectAccessible(admin);
  await admin.getByRole('button', { name: 'Approve Lakeside Card Fair' }).click();
  await app.getByRole('button', { name: /Lakeside Card Fair.*Approved/ }).click();
  await expect(app.getByRole('heading', { name: 'Lakeside Card Fair' })).toBeVisible();
});

test('organizer access is asked for in Settings, and granted by the admin', async ({ server, openApp }) => {
  const admin = await openApp(await server.admin());
  await expect(admin.getByRole('button', { name: 'Submit your show' })).toBeVisible();
  const app = await openApp(await server.person({ name: 'Noor' }), { path: 'settings' });
  await app.getByRole('button', { name: 'Request organizer access' }).click();
  await app.getByRole('textbox', { name: 'Which shows do you run?' }).fill('A monthly show in Tulsa');
  await app.getByRole('button', { name: 'Send request' }).click();
  await expect(app.getByText('Your request is in review')).toBeVisible();

  await admin.getByRole('button', { name: 'Inbox, 1 new' }).click();
  await admin.getByTestId('message').click();
  await expect(admin.getByTestId('application')).toContainText('A monthly show in Tulsa');
  await admin.getByRole('button', { name: 'Grant access Noor' }).click();
  await expect(app.getByRole('button', { name: 'Organizer Portal', exact: true })).toBeVisible();
});

test('the admin adds, changes and deletes a sponsor', async ({ server, openApp }) => {
  const admin = await openApp(await server.admin(), { path: 'admin' });
  await admin.getByRole('tab', { name: 'Sponsors' }).click();
  await admin.getByRole('button', { name: 'Add sponsor' }).click();
  await admin.getByRole('textbox', { name: 'Title' }).fill('Sleeve Depot');
  await admin.getByRole('textbox', { name: 'Link' }).fill('javascript:alert(1)');
  await admin.getByRole('button', { name: 'Close' }).click();
  await admin.getByRole('button', { name: 'Keep editing' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByRole('alert')).toHaveText([/Choose a picture/, /starts with https:/]);
  await expectAccessible(admin);

  await admin.getByRole('textbox', { name: 'Link' }).fill('https://example.com/sleeves');
  const chooser = admin.waitForEvent('filechooser');
  await admin.getByRole('button', { name: 'Choose picture' }).click();
  await (await chooser).setFiles({ name: 'banner.png', mimeType: 'image/png', buffer: await picture('teal') });
  await expect(admin.getByRole('button', { name: 'Remove picture' })).toBeVisible();
  await admin.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByTestId('sponsor')).toContainText(/Carousel.*Showing.*Sleeve Depot/);

  await admin.getByRole('button', { name: 'Edit Sleeve Depot' }).click();
  await admin.getByRole('radio', { name: 'Spotlight' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(admin.getByTestId('sponsor')).toContainText('Spotlight');
  await admin.getByRole('button', { name: 'Delete Sleeve Depot' }).click();
  await admin.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(admin.getByText('No sponsors yet')).toBeVisible();
});

test('For You shows the sponsors that are between their dates', async ({ server, openApp }) => {
  const admin = await server.admin();
  const add = async (kind: 'carousel' | 'adbox' | 'spotlight', title: string, colour: string, startsIn = -DAY) => {
    const { id: imageId } = await admin.call(imageRoutes.upload, { file: await picture(colour) });
    const dates = { activeFrom: toIso(server.now() + startsIn), activeTo: toIso(server.now() + 2 * DAY) };
    const words = { title, text: 'At table 12 all weekend', link: 'https://example.com' };
    await admin.call(adminRoutes.addSponsor, { body: { kind, imageId, ...words, ...dates } });
  };
  await add('carousel', 'Binder Barn', 'teal', -2 * DAY);
  await add('carousel', 'Sleeve Depot', 'navy');
  await add('carousel', 'Tomorrow Only', 'red', DAY);
  await add('adbox', 'Quick Grading', 'orange');
  await add('spotlight', 'Library card club', 'purple');

  const app = await openApp(await server.person(), { viewport: { width: 390, height: 1500 } });
  await expect(app.getByRole('link')).toHaveText([/Sleeve Depot/, /Binder Barn/, /Quick Grading/, /Library card club/]);
  await expect(app.getByRole('heading', { name: 'Community Spotlight' })).toBeVisible();
  await app.getByRole('button', { name: 'Next sponsor' }).click();
  await expect(app.getByText('2 of 2')).toBeVisible();
  await expect(app.getByText('Binder Barn')).toBeInViewport();
  await expectAccessible(app);
});

test('the admin screen is closed to others', async ({ server, openApp }) => {
  const app = await openApp(await server.organizer(), { path: 'admin' });
  await expect(app.getByText('This is for platform admins')).toBeVisible();
});
