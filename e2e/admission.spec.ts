import { accountRoutes, raffleRoutes, showRoutes, taggedName } from '@card-show/core';

import { expect, expectAccessible, test, VENUE, type AppPage } from './support';

const button = (app: AppPage, name: string) => app.getByRole('button', { name });
const confirm = (app: AppPage, name: string) => app.getByRole('dialog').getByRole('button', { name }).click();

test('a waiting vendor corrects the business name, then cancels the request', async ({ server, openApp }) => {
  await server.show();
  const app = await openApp(await server.person(), { path: 'vendor', position: VENUE });
  await app.getByLabel('Business name').fill('Slab Shakc');
  await button(app, 'Request approval').click();
  await button(app, 'Change business name').click();
  await app.getByRole('textbox', { name: 'Business name' }).fill('Slab Shack');
  await confirm(app, 'Save name');
  await expect(app.getByTestId('join-as-vendor')).toContainText('Slab Shack');
  await expectAccessible(app);
  await button(app, 'Cancel request').click();
  await confirm(app, 'Cancel request');
  await expect(button(app, 'Request approval')).toBeVisible();
});

test('the organizer tells namesakes apart, cancels a raffle, and is offered nothing new once the show ends', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const alexes = [await server.collector(show, { name: 'Alex' }), await server.collector(show, { name: 'Alex' })];
  const leaver = await server.collector(show);
  const raffle = await show.organizer.call(raffleRoutes.create, { params: show, body: { prize: 'A booster box' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  await leaver.send('raffle:enter', { raffleId: raffle.id });
  await leaver.send('show:leave', { showId: show.id });

  const app = await openApp(show.organizer, { path: `organizer/${show.id}` });
  const tab = (name: string) => app.getByRole('tab', { name }).click();
  async function expectBothAlexes() {
    for (const { id } of alexes) await expect(button(app, taggedName('Alex', id))).toBeVisible();
    await expectAccessible(app);
  }
  await tab('Attendees');
  await expectBothAlexes();
  await tab('Messages');
  await app.getByText('One person').click();
  await expectBothAlexes();

  await tab('Raffles');
  await expect(app.getByTestId('raffle')).toContainText(/No entries yet.*1 person who has left/);
  await expectAccessible(app);
  await button(app, 'Cancel raffle').click();
  await confirm(app, 'Cancel raffle');
  await expect(app.getByText('No raffles yet')).toBeVisible();

  await show.organizer.call(showRoutes.end, { params: show });
  await expect(button(app, 'Create raffle')).toHaveCount(0);
  await tab('Messages');
  await expect(app.getByText('it takes no more messages')).toBeVisible();
  await expect(button(app, 'Send message')).toHaveCount(0);
});

test('a sign-out made offline ends the session once the server can be reached', async ({ server, openApp }) => {
  const person = await server.person();
  const app = await openApp(person, { path: 'settings' });
  await button(app, 'Sign out everywhere').scrollIntoViewIfNeeded();
  await expectAccessible(app);
  app.network.cut();
  await app.getByRole('button', { name: 'Sign out', exact: true }).click();
  await confirm(app, 'Sign out');
  await expect(app.getByLabel('Email')).toBeVisible();
  app.network.restore();
  await app.restart();
  await expect.poll(() => person.call(accountRoutes.me).catch(({ code }) => code)).toBe('UNAUTHENTICATED');
});

test("the admin removes an organizer's access, after a warning about their show", async ({ server, openApp }) => {
  const { organizer } = await server.show();
  const app = await openApp(await server.admin(), { path: 'admin' });
  await app.getByRole('tab', { name: 'Organizers' }).click();
  await button(app, 'Remove Olga').click();
  await expect(app.getByRole('dialog')).toContainText('Their show ends now');
  await expectAccessible(app);
  await confirm(app, 'Remove access');
  await expect(button(app, 'Remove Olga')).toHaveCount(0);
  expect((await organizer.call(accountRoutes.me)).roles).toEqual(['collector']);
});
