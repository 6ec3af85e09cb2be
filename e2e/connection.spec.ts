import { accountRoutes } from '@card-show/core';

import { expect, expectAccessible, test } from './support';

test('a silent link is noticed, and what was missed is learned on reconnecting', async ({ server, openApp }) => {
  const show = await server.show();
  const collector = await server.collector(show);
  const app = await openApp(collector, { path: 'settings' });
  await app.menu('Leave');
  await expect(app.getByRole('dialog')).toContainText('Leave Harbor City Card Show?');
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Cancel' }).click();

  app.network.stall();
  await expect(app.getByTestId('link-banner')).toContainText('Reconnecting…');
  await expectAccessible(app);
  await collector.send('show:leave', { showId: show.id });

  app.network.restore();
  await expect(app.getByTestId('link-banner')).toBeHidden();
  await expect(app.getByRole('button', { name: 'For You' })).toHaveAttribute('aria-current', 'page');
});

test('the app opens offline, at the same show, and refuses to leave until it is back', async ({ server, openApp }) => {
  const collector = await server.collector(await server.show());
  const app = await openApp(collector);
  await app.waitForFunction(() => localStorage.getItem('persist:session')?.includes('Harbor City'));

  app.network.cut();
  await app.restart();
  await expect(app.getByTestId('link-banner')).toBeVisible();
  await app.menu('Leave');
  await app.getByRole('button', { name: 'Leave show' }).click();
  await expect(app.getByRole('dialog')).toContainText("Can't reach the server");

  app.network.restore();
  await expect(app.getByTestId('link-banner')).toBeHidden();
  expect((await collector.call(accountRoutes.me)).attendance).not.toBeNull();
  await app.getByRole('button', { name: 'Leave show' }).click();
  await expect(app.getByRole('dialog')).toBeHidden();
  expect((await collector.call(accountRoutes.me)).attendance).toBeNull();
});

test('the app comes back by itself after the server restarts', async ({ server, openApp }) => {
  const app = await openApp(await server.person());
  await app.getByRole('navigation').waitFor();
  await server.server.close();
  await expect(app.getByTestId('link-banner')).toBeVisible();
  await server.start();
  await expect(app.getByTestId('link-banner')).toBeHidden();
});

test('a session that the server has ended leaves nothing of the account stored', async ({ server, openApp }) => {
  const collector = await server.collector(await server.show());
  const app = await openApp(collector);
  const stored = () => app.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(collector.email);

  await collector.call(accountRoutes.signOut);
  await expect(app.getByLabel('Email')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`${collector.email}|${collector.token}|Harbor`));
});

test('a sheet closes when dragged down, and by its button', async ({ server, openApp }) => {
  const app = await openApp(await server.collector(await server.show()));
  const sheet = app.getByRole('dialog');
  await app.menu('Leave');
  await sheet.getByRole('heading').hover();
  await app.mouse.down();
  await app.mouse.move(195, 830, { steps: 5 });
  await app.mouse.up();
  await expect(sheet).toBeHidden();

  await app.menu('Leave');
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(sheet).toBeHidden();
});
