import { accountRoutes, DAY, HOUR, showRoutes, toIso } from '@card-show/core';

import { expect, expectAccessible, test, VENUE, type AppPage } from './support';

const atTheShow = (app: AppPage) => app.getByRole('heading', { name: "You're at Harbor City Card Show" });
const forYou = (app: AppPage) => app.getByRole('navigation').getByRole('button', { name: 'For You' });

test('acceptance 1: inside the fence a banner names the show, and joining fills in the code', async ({
  server,
  openApp,
}) => {
  const show = await server.show({ radiusM: 200 });
  await server.show({ name: 'Across Town Expo', lat: VENUE.lat + 0.1, venue: 'North Hall' });
  await server.show({
    name: 'Spring Swap',
    startsAt: toIso(Date.now() + 9 * DAY),
    endsAt: toIso(Date.now() + 10 * DAY),
  });
  const person = await server.person();
  const position = { lat: VENUE.lat + 0.0015, lng: VENUE.lng };
  const app = await openApp(person, { position: 'unasked' });
  const sent: string[] = [];
  app.on('request', (request) => sent.push(request.url(), request.postData() ?? ''));
  app.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(String(payload))));
  await expect(app.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await app.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
  await app.context().grantPermissions(['geolocation']);
  await app.reload();

  const banner = app.getByTestId('join-banner');
  await expect(banner).toContainText('Join Harbor City Card Show', { timeout: 20_000 });
  await expect(app.getByTestId('show-card')).toContainText(['Harbor City', 'Across Town', 'Spring Swap']);
  await expectAccessible(app);
  await banner.click();

  await expect(atTheShow(app)).toBeVisible();
  await expect(app.getByText(`Joined as a collector · Show ID ${show.code}`)).toBeVisible();
  await expect(banner).toBeHidden();
  expect((await person.call(accountRoutes.me)).attendance).toMatchObject({
    show: { id: show.id },
    roles: ['collector'],
  });
  expect(sent.join()).toContain('show:join');
  expect(sent.join()).not.toContain(position.lat.toFixed(3).slice(0, -1));
});

test('acceptance 2: with location denied, a wrong code is refused and the right one joins', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const app = await openApp(await server.person());
  const field = app.getByRole('textbox', { name: 'Show ID' });

  await field.fill('ZZZZZZ');
  await app.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(app.getByRole('alert')).toHaveText('No live show with that code');
  await expect(field).toHaveValue('ZZZZZZ');
  await expectAccessible(app);

  await field.fill(` ${show.code.toLowerCase()} `);
  await field.press('Enter');
  await expect(atTheShow(app)).toBeVisible();
});

test('a position that never comes opens the show ID field after 20 seconds', async ({ server, openApp }) => {
  const app = await openApp(await server.person(), { position: VENUE });
  await app.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await app.clock.install();
  await app.reload();
  await expect(app.getByText('No shows nearby yet')).toBeVisible();
  await expect(app.getByText('Checking where you are…')).toBeVisible();
  await app.clock.runFor(20_000);
  await expect(app.getByRole('textbox', { name: 'Show ID' })).toBeVisible();
});

test('where fences overlap both shows are offered', async ({ server, openApp }) => {
  await server.show();
  await server.show({ name: 'Comic Annex', lat: VENUE.lat + 0.001 });
  const app = await openApp(await server.person(), { position: VENUE });
  await expect(app.getByTestId('join-banner')).toContainText(['Harbor City Card Show', 'Comic Annex']);
  await app.getByTestId('join-banner').last().click();
  await expect(app.getByRole('heading', { name: "You're at Comic Annex" })).toBeVisible();
  await expect(app.getByTestId('join-banner')).toHaveCount(0);
});

test("the poster's link joins its show, and warns of leaving another", async ({ server, openApp }) => {
  const show = await server.show({ venue: 'Pier 9 Expo Hall' });
  const person = await server.collector(await server.show({ name: 'Comic Annex' }));
  const app = await openApp(person, { path: `join/${show.code}` });
  await expect(app.getByText('Joining takes you out of Comic Annex.')).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Join show' }).click();
  await expect(atTheShow(app)).toBeVisible();

  await app.goto('join/ZZZZZZ');
  await expect(app.getByText('No live show with that code')).toBeVisible();
});

test('acceptance 10: End returns every client to For You, and pinging is disabled', async ({ server, openApp }) => {
  const show = await server.show();
  const [collector, vendor, away] = [
    await server.collector(show),
    await server.vendor(show),
    await server.collector(show),
  ];
  const card = await server.card(collector, show);
  const apps = [await openApp(collector), await openApp(vendor), await openApp(away)];
  for (const [at, app] of apps.entries()) {
    await expect(atTheShow(app)).toBeVisible();
    await app.menu(at === 1 ? 'Vendor' : 'Search');
  }
  const offline = apps[2]!;
  offline.network.cut();
  await expect(offline.getByTestId('link-banner')).toBeVisible();

  const portal = await openApp(show.organizer, { path: `organizer/${show.id}` });
  await portal.getByRole('button', { name: 'End show' }).click();
  await Promise.all([
    ...apps.slice(0, 2).map((app) => expect(app.getByText('Harbor City Card Show has ended')).toBeVisible()),
    portal.getByRole('dialog').getByRole('button', { name: 'End show' }).click(),
  ]);
  await expect(portal.getByText('This show has ended')).toBeVisible();
  offline.network.restore();

  for (const app of apps) {
    await expect(forYou(app)).toHaveAttribute('aria-current', 'page');
    await expect(app.getByText('No shows nearby yet').filter({ visible: true })).toBeVisible();
  }
  await apps[0]!.menu('Search');
  await expect(apps[0]!.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(apps[0]!.getByRole('textbox').or(apps[0]!.getByRole('searchbox'))).toHaveCount(0);
  await expect(collector.ping(show.id, card.id)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
});

test('attendees see a change of settings, and the show ending by itself', async ({ server, openApp }) => {
  const show = await server.show();
  const app = await openApp(await server.collector(show));
  await expect(atTheShow(app)).toBeVisible();
  const params = { id: show.id };
  const settings = await show.organizer.call(showRoutes.read, { params });
  await show.organizer.call(showRoutes.update, { params, body: { ...settings, name: 'Harbor Winter Show' } });
  await expect(app.getByRole('heading', { name: "You're at Harbor Winter Show" })).toBeVisible();

  await app.menu('Search');
  await server.advance(DAY + HOUR);
  await expect(forYou(app)).toHaveAttribute('aria-current', 'page');
});

test('acceptance 11: Leave closes both the collector and the vendor attendance', async ({ server, openApp }) => {
  const show = await server.show();
  const person = await server.vendor(show);
  const app = await openApp(person);
  await app.getByRole('button', { name: 'Join as a collector too' }).click();
  await expect(app.getByText('Joined as a vendor and a collector')).toBeVisible();
  expect((await person.call(accountRoutes.me)).attendance?.roles).toEqual(['collector', 'vendor']);

  await app.menu('Vendor');
  await app.menu('Leave');
  await app.getByRole('button', { name: 'Leave show' }).click();
  await expect(app.getByRole('heading', { name: 'Find your show' })).toBeVisible();
  expect((await person.call(accountRoutes.me)).attendance).toBeNull();
});
