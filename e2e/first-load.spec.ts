import { FIRST_LOAD_BUDGET_KB, webSizeKb } from '../scripts/web-size';
import { expect, expectAccessible, test } from './support';

test('the first load stays within its budget', () => {
  expect(webSizeKb().firstLoad).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_KB);
});

test('a screen that could not be fetched opens once the network is back', async ({ server, openApp }) => {
  const app = await openApp(await server.person());
  await app.getByRole('navigation').waitFor();
  app.network.appInstalled = false;
  app.network.cut();
  await app.menu('Settings');
  await expect(app.getByRole('main').getByText("You're offline")).toBeVisible();
  await expectAccessible(app);

  app.network.restore();
  await expect(app.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('at a show, screens that were never opened still open offline', async ({ server, openApp }) => {
  const app = await openApp(await server.collector(await server.show()));
  await app.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /innerScreens/.test(name)),
  );
  app.network.appInstalled = false;
  app.network.cut();
  await app.menu('Search');
  await expect(app.getByLabel('Search cards')).toBeVisible();
});
