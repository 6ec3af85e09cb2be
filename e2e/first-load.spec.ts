import { FIRST_LOAD_BUDGET_KB, webSizeKb } from '../scripts/web-size';
import { expect, expectAccessible, test } from './support';

test('the first load stays within its budget', () => {
  expect(webSizeKb().firstLoad).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_KB);
});

test('signing in works before the rest has arrived, which is fetched again until it does', async ({ openApp }) => {
  const app = await openApp(null, { prepare: (page) => page.route(/wholeApp/, (route) => route.abort()) });
  await app.getByLabel('Email').fill('robin@example.com');
  await app.getByRole('button', { name: 'Send code' }).click();
  await app.getByLabel('One-time code').fill('000000');
  await app.getByRole('button', { name: 'Sign in' }).click();
  await expect(app.getByText('when the signal is back')).toBeVisible();
  await expectAccessible(app);

  await app.unrouteAll();
  await expect(app.getByLabel('Display name')).toBeVisible();
});

test('screens that were never opened still open offline', async ({ server, openApp }) => {
  const app = await openApp(await server.collector(await server.show()));
  await app.getByRole('navigation').getByRole('button', { name: 'Leave' }).waitFor();
  app.network.appInstalled = false;
  app.network.cut();
  await app.menu('Search');
  await expect(app.getByLabel('Search cards')).toBeVisible();
});
