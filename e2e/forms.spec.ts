import { accountRoutes, adminRoutes, binderRoutes, contentRoutes, showRoutes } from '@card-show/core';
import sharp from 'sharp';

import { expect, storedOn, test, type AppPage } from './support';
import { hallOf, placeTables } from './support/floor';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name, exact: true });
const field = (app: AppPage, label: string) => app.getByLabel(label, { exact: true }).filter({ visible: true });

test('settings opened earlier keep a later save, and a corrected time zone keeps the hours', async ({
  server,
  openApp,
}) => {
  const times = { startsAt: '2099-01-10T15:00:00Z', endsAt: '2099-01-11T00:00:00Z' };
  const { id, organizer } = await server.show({ ...times, passwordlessFrom: null, passwordlessTo: null });
  const stored = () => organizer.call(showRoutes.read, { params: { id } });
  const saveOnPhone = (changes: object) => organizer.call(showRoutes.update, { params: { id }, body: changes });
  const app = await openApp(organizer, { path: `show-settings?showId=${id}` });
  await expect(field(app, 'Ends')).toHaveValue('2099-01-10T18:00');
  await saveOnPhone({ endsAt: '2099-01-11T02:00:00Z', venue: 'Pier Hall' });

  await field(app, 'Venue').fill('Armory Hall');
  await app.getByLabel('Time zone').fill('America/Los_Angeles');
  await expect(field(app, 'Starts')).toHaveValue('2099-01-10T09:00');
  await button(app, 'Save settings').click();
  await expect(app.getByText('This was changed elsewhere')).toHaveCount(1);
  expect(await stored()).toMatchObject({ venue: 'Pier Hall' });

  await app.route(`**/shows/${id}`, async (route) => {
    if (route.request().method() === 'PUT') await saveOnPhone({ name: 'Saved on the way' });
    await route.fallback();
  });
  await button(app, 'Save settings').click();
  await expect(app.getByTestId('toast')).toContainText('Settings saved');
  const hours = { startsAt: '2099-01-10T17:00:00.000Z', endsAt: '2099-01-11T04:00:00.000Z' };
  expect(await stored()).toMatchObject({ ...hours, venue: 'Armory Hall', name: 'Saved on the way' });

  await app.goto('');
  await button(app, /Submit your show/).click();
  await field(app, 'Show name').fill('Lakeside');
  await field(app, 'Venue').fill('Armory Hall');
  await field(app, 'Starts').fill('2099-01-10T09:00');
  await field(app, 'Ends').fill('2099-01-10T20:00');
  await app.getByLabel('Time zone').fill('America/Los_Angeles');
  await button(app, 'Submit show').click();
  await expect(app.getByText('In review')).toBeVisible();
  expect((await organizer.call(contentRoutes.mySubmissions)).submissions).toMatchObject([hours]);
});

test('half-typed settings and a sponsor outlive a discarded tab, and the passcode does not', async ({
  server,
  openApp,
}) => {
  const app = await openApp((await server.show()).organizer, { path: 'show-settings' });
  await app.getByLabel(/passcode/i).fill('open sesame');
  await field(app, 'Starts').fill('2099-01-10T09:00');
  await field(app, 'Venue').fill('Armory Ha');
  await expect.poll(() => storedOn(app)).toContain('Armory Ha');
  expect(await storedOn(app)).not.toContain('sesame');
  await app.restart();
  await expect(field(app, 'Venue')).toHaveValue('Armory Ha');
  await expect(field(app, 'Starts')).toHaveValue('2099-01-10T09:00');
  await button(app, 'Back').click();
  await button(app, 'Discard').click();
  await expect.poll(() => storedOn(app)).not.toContain('Armory Ha');

  const admin = await openApp(await server.admin(), { path: 'admin' });
  async function sponsorTitle() {
    await admin.getByRole('tab', { name: 'Sponsors' }).click();
    await button(admin, 'Add sponsor').click();
    return field(admin, 'Title');
  }
  await (await sponsorTitle()).fill('Sleeve De');
  await admin.restart();
  await expect(await sponsorTitle()).toHaveValue('Sleeve De');
});

test('a sponsor waits for its picture, and is made once although a reply was lost', async ({ server, openApp }) => {
  const admin = await server.admin();
  const app = await openApp(admin, { path: 'admin' });
  await app.getByRole('tab', { name: 'Sponsors' }).click();
  await button(app, 'Add sponsor').click();
  await app.getByRole('radio', { name: 'Spotlight' }).click();
  await field(app, 'Title').fill('Sleve Depot');

  const upload = new Promise<() => Promise<void>>((held) =>
    app.route('**/images', (route) => held(() => route.continue())),
  );
  const chooser = app.waitForEvent('filechooser');
  await button(app, 'Choose picture').click();
  const picture = sharp({ create: { width: 50, height: 20, channels: 3, background: 'teal' } }).png();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await picture.toBuffer() });
  await expect(button(app, 'Uploading the picture…')).toBeDisabled();
  await (
    await upload
  )();

  await app.route('**/admin/sponsors', async (route) => {
    if (!route.request().postData()?.includes('Sleve')) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await button(app, 'Save').click();
  await expect(app.getByText("Can't reach the server")).toBeVisible();
  await field(app, 'Title').fill('Sleeve Depot');
  await button(app, 'Save').click();
  await expect(app.getByTestId('toast')).toContainText('Sponsor saved');
  expect((await admin.call(adminRoutes.sponsors)).sponsors).toMatchObject([
    { title: 'Sleeve Depot', image: { width: 50 } },
  ]);
});

test('a sheet asks before it drops typing, and its form undoes no later save', async ({ server, openApp }) => {
  const show = await server.show();
  const { organizer } = show;
  const params = { id: show.id };
  await placeTables(show, hallOf(2, 2));
  const binder = { title: 'Starters', region: 'Kanto', table: 'A1' };
  const { id: binderId } = await organizer.call(binderRoutes.add, { params, body: binder });
  const app = await openApp(organizer, { path: `organizer/${show.id}?tab=vendors` });
  const clickOutside = () => app.mouse.click(195, 70);

  await button(app, 'Add vendor').click();
  await field(app, 'Business name').fill('Mint Cor');
  await clickOutside();
  await button(app, 'Keep editing').click();
  await expect(field(app, 'Business name')).toHaveValue('Mint Cor');
  await app.keyboard.press('Escape');
  await button(app, 'Discard').click();

  await app.getByRole('tab', { name: 'Binders' }).click();
  await button(app, /Starters/).click();
  await field(app, 'Title').fill('Holos');
  await organizer.call(binderRoutes.change, { params: { ...params, binderId }, body: { ...binder, table: 'B2' } });
  await button(app, 'Save').click();
  await expect(button(app, /Holos.*Table B2/)).toBeVisible();

  await app.goto('settings');
  await button(app, /^Change.*name/).click();
  await organizer.call(accountRoutes.updateProfile, { body: { displayName: 'Olga B' } });
  await button(app, 'Save').click();
  await expect(app.getByRole('dialog')).toBeHidden();
  expect(await organizer.call(accountRoutes.me)).toMatchObject({ displayName: 'Olga B' });
});
