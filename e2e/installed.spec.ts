import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dealRoutes } from '@card-show/core';

import { stock } from '../apps/server/src/domains/inventory/__tests__/calls';
import { WEB_DIR } from '../scripts/web-build';
import { finishRelease } from '../scripts/web-release';
import { expect, expectAccessible, storedOn, test, untilInstalled, type AppPage, type TestServer } from './support';
import { hallOf, placeTables, planOf, uploadPlan } from './support/floor';

const SERVED = join(tmpdir(), `card-show-release-${process.pid}`);
const SCRIPTS = join(SERVED, '_expo/static/js/web');

test.use({ webDir: SERVED });
test.beforeEach(() => cpSync(WEB_DIR, SERVED, { recursive: true }));
test.afterEach(() => rmSync(SERVED, { recursive: true }));

/** Gives every script another name, as a release would. The old ones are gone from the server. */
function publishNextRelease() {
  const renamed = (text: string) => text.replace(/(-[0-9a-f]{32})\.js/g, '$1-next.js');
  for (const file of [join(SERVED, 'index.html'), ...readdirSync(SCRIPTS).map((name) => join(SCRIPTS, name))]) {
    const text = readFileSync(file, 'utf8');
    rmSync(file);
    if (/\.(js|html)$/.test(file)) writeFileSync(renamed(file), renamed(text));
  }
  finishRelease(SERVED);
}

/** Has the browser look for a release, and tells how installing it ended. */
const lookForRelease = (app: AppPage) =>
  app.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    return new Promise(
      (end) => (worker.onstatechange = () => /activated|redundant/.test(worker.state) && end(worker.state)),
    );
  });

const cachedPaths = (app: AppPage) =>
  app.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return all.flat().map(({ url }) => new URL(url).pathname);
  });

async function offeredCard(server: TestServer) {
  const show = await server.show();
  await uploadPlan(show);
  await placeTables(show, hallOf(2, 12));
  const [vendor, collector] = [await server.vendor(show, { table: 'B12' }), await server.collector(show)];
  await stock(vendor, 'Charizard,Base Set,4/102,,,,1,350');
  const { id: pingId } = await collector.ping(show.id, (await server.card(collector, show)).id);
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 350 });
  return { vendor, collector, path: `pings/${pingId}` };
}

const navigateButton = (app: AppPage) => app.getByRole('button', { name: 'Navigate to Mint Corner' });

test('it has what a browser needs to install it', async ({ server, request }) => {
  expect(await (await request.get(`${server.url}/app/`)).text()).toMatch(/viewport-fit=cover.*manifest\.json/s);
  const manifest = await (await request.get(`${server.url}/app/manifest.json`)).json();
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/' });
  for (const { src, sizes } of manifest.icons) {
    const png = await (await request.get(`${server.url}/app/${src}`)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('with no signal it starts, and shows the answers and the plan', async ({ server, openApp }) => {
  const { collector, path } = await offeredCard(server);
  const app = await openApp(collector, { installs: true });
  await untilInstalled(app);
  await expect.poll(() => storedOn(app)).toMatch(/^(?=.*data:image\/webp)(?=.*A12)(?=.*notCount)/s);

  app.network.cut();
  await (await app.context().newCDPSession(app)).send('Network.clearBrowserCache');
  await app.goto(path);
  await expect(app.getByTestId('link-banner')).toContainText('Reconnecting…');
  await navigateButton(app).click();
  await expect(planOf(app).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  expect(await app.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(Array(3).fill('loaded'));
});

test('on dead Wi-Fi it shows the stock, and signing out leaves nothing of it', async ({ server, openApp }) => {
  const { vendor } = await offeredCard(server);
  const app = await openApp(vendor, { installs: true, path: 'inventory' });
  await untilInstalled(app);
  await app.getByTestId('stock-row').waitFor();
  await expect.poll(() => storedOn(app)).toMatch(/persist:stockRows","value":"(\\.|[^"\\])*Charizard/);
  app.network.stall();
  await app.restart();
  await expect(app.getByTestId('stock-row')).toContainText('Charizard');

  app.network.restore();
  const asked = new Set<string>();
  app.on('request', (request) => request.headers().authorization && asked.add(request.url()));
  await app.goto('settings');
  const inBrowserCache = () =>
    app.evaluate(
      async (urls) => {
        const replies = await Promise.allSettled(
          urls.map((url) => fetch(url, { cache: 'only-if-cached', mode: 'same-origin' })),
        );
        return urls.filter((_url, at) => replies[at]!.status === 'fulfilled');
      },
      [...asked],
    );
  await expect.poll(inBrowserCache).not.toEqual([]);

  await app.getByRole('button', { name: 'Sign out', exact: true }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect.poll(inBrowserCache).toEqual([]);
  await expect
    .poll(() => storedOn(app))
    .not.toMatch(new RegExp(`Charizard|Mint Corner|${vendor.email}|${vendor.token}`));
  expect((await cachedPaths(app)).filter((path) => !/^\/app\/.*\.\w+$/.test(path))).toEqual([]);
});

test('a release takes over whole or not at all, and what was unsent is sent', async ({ server, openApp }) => {
  const { vendor, collector, path } = await offeredCard(server);
  const app = await openApp(collector, { installs: true, path });
  const areNext = (paths: string[]) =>
    paths.filter((file) => file.endsWith('.js')).map((file) => file.includes('-next'));
  const running = async () => {
    await app.getByText('Mint Corner').first().waitFor();
    return areNext(await app.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)));
  };
  await untilInstalled(app);

  publishNextRelease();
  const parts = readdirSync(SCRIPTS)
    .filter((name) => name.startsWith('wholeApp'))
    .map((name) => join(SCRIPTS, name));
  for (const part of parts) renameSync(part, `${part}.away`);
  expect(await lookForRelease(app)).toBe('redundant');
  app.network.cut();
  await app.restart();
  expect(await running()).toEqual([false, false]);
  await expect(app.getByTestId('link-banner')).toBeVisible();

  for (const part of parts) renameSync(`${part}.away`, part);
  app.network.restore();
  await app.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getByText('A new version is ready')).toBeVisible();
  await expectAccessible(app);

  app.network.cut();
  await expect(app.getByTestId('link-banner')).toBeVisible();
  await navigateButton(app).click();
  await Promise.all([app.waitForEvent('load'), app.getByRole('button', { name: 'Update' }).click()]);
  expect(await running()).toEqual([true, true]);
  expect(areNext(await cachedPaths(app))).toEqual([true, true]);
  app.network.restore();
  const deals = async () => (await vendor.call(dealRoutes.list, { query: { role: 'vendor', list: 'all' } })).items;
  await expect.poll(deals).toHaveLength(1);
});

test('a hidden page notifies through the worker, and a tap leads to the answer', async ({ server, openApp }) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  const { id: pingId } = await collector.ping(show.id, (await server.card(collector, show)).id);
  const app = await openApp(collector, {
    installs: true,
    path: 'pings',
    // A headless browser has no tray. As on Android, a page cannot make a notification itself.
    prepare: (page) =>
      page.addInitScript(`
        window.Notification = { permission: 'granted' };
        ServiceWorkerRegistration.prototype.showNotification = async (title, options) => void (window.shown = options);`),
  });
  await untilInstalled(app);
  await app.getByText('Charizard').filter({ visible: true }).first().waitFor();
  await app.evaluate(`Object.defineProperty(document, 'hidden', { value: true }), 0`);
  await vendor.send('ping:answer', { pingId, answer: 'have', price: 350 });
  const data = await (await app.waitForFunction(() => (window as any).shown?.data)).jsonValue();

  await app
    .context()
    .serviceWorkers()[0]!
    .evaluate((data) => {
      // Without a real tap, the worker may not focus the page.
      const tap = { notification: { data, close() {} }, waitUntil: (work: Promise<void>) => work.catch(() => {}) };
      dispatchEvent(Object.assign(new Event('notificationclick'), tap));
    }, data);
  await expect(app).toHaveURL(new RegExp(`pings/${pingId}`));
});
