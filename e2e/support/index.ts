import { expect, test as base, type BrowserContextOptions, type CDPSession, type Page } from '@playwright/test';

import '../../apps/server/src/testing/compileOnce';
import { startTestServer, type TestServer } from '../../apps/server/src/testing';
import { WEB_DIR } from '../../scripts/web-build';
import { Wire } from '../../apps/server/src/testing/wire';
import { aimBeforeClicks, applySafeAreas } from './phone';

export { VENUE, type Person, type TestServer, type TestShow } from '../../apps/server/src/testing';
export { expectAccessible } from './accessibility';
export { expect };

/** Where the web app keeps its session. */
const TOKEN_KEY = 'session-token';

interface OpenOptions {
  /** Within the app, such as "vendor" or "join/ABC234". */
  path?: string;
  /** Where the device is. Location is denied when this is left out. */
  position?: { lat: number; lng: number; accuracyM?: number } | 'unasked';
  viewport?: BrowserContextOptions['viewport'];
  /** A touch screen, for the helpers in `phone.ts`. */
  touch?: boolean;
  /** Lets the service worker keep the app. Otherwise there is none, and the app's files pass a broken network. */
  installs?: boolean;
  /** Runs before the page loads. */
  prepare?(app: AppPage): Promise<unknown>;
}

/** One person's browser, with a network of its own. */
export type AppPage = Page & {
  network: Wire;
  /** Loads the app again from what the device has stored. It works with the network cut, as a phone app would. */
  restart(): Promise<void>;
  /** Taps an item of the floating menu. */
  menu(item: 'For You' | 'Search' | 'Vendor' | 'Settings' | 'Leave'): Promise<void>;
};

interface WorkerFixtures {
  /** The web app that the server serves. */
  webDir: string;
  workerServer: { server: TestServer; empty(): Promise<void> };
}

interface Fixtures {
  /** One for each worker. Every test finds its database empty and its clock right. */
  server: TestServer;
  /** Opens the app in a fresh browser context: as this person, or signed out for null. */
  openApp(person: { token: string } | null, options?: OpenOptions): Promise<AppPage>;
}

/** Chromium's own notes on refused requests and broken connections, which tests cause on purpose. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

function watchForFaults(page: Page, origins: string[], faults: string[]): void {
  page.on('pageerror', (error) => faults.push(`Uncaught: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    const loud = message.type() === 'error' || message.type() === 'warning';
    if (loud && !NETWORK_NOISE.test(message.text())) faults.push(`Console: ${message.text()}`);
  });
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) faults.push(`Request to another host: ${origin}`);
  });
}

async function setPermission(session: CDPSession, origin: string, name: string, setting: 'granted' | 'denied') {
  const { browserContextId } = (await session.send('Target.getTargetInfo')).targetInfo;
  await session.send('Browser.setPermission', { permission: { name }, setting, origin, browserContextId });
}

export const untilInstalled = (app: AppPage) => app.waitForFunction(() => !!navigator.serviceWorker.controller);

/** Everything that the app has written to the device so far. */
export const storedOn = (app: AppPage) =>
  app
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state));

export const test = base.extend<Fixtures, WorkerFixtures>({
  webDir: [WEB_DIR, { scope: 'worker' }],

  workerServer: [
    async ({ webDir }, use) => {
      const server = await startTestServer({ webDir });
      await use({ server, empty: await server.saveState() });
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    await use(workerServer.server);
    await workerServer.empty();
  },

  openApp: async ({ browser, server }, use) => {
    const opened: AppPage[] = [];
    const faults: string[] = [];

    await use(async (person, { path = '', position, viewport, touch, installs = false, prepare } = {}) => {
      const network = await new Wire(server.url).open();
      network.appInstalled = !installs;
      const localStorage = person ? [{ name: TOKEN_KEY, value: person.token }] : [];
      const context = await browser.newContext({
        baseURL: `${network.url}/app/`,
        reducedMotion: 'reduce',
        hasTouch: touch,
        storageState: { cookies: [], origins: [{ origin: network.url, localStorage }] },
        ...(viewport && { viewport }),
        ...(typeof position === 'object' && {
          geolocation: { latitude: position.lat, longitude: position.lng, accuracy: position.accuracyM },
          permissions: ['geolocation'],
        }),
      });
      if (!installs) await context.addInitScript('delete Navigator.prototype.serviceWorker');
      const page = await context.newPage();
      // One session for both: a second one would clear the safe areas at each navigation.
      const session = await context.newCDPSession(page);
      await Promise.all([applySafeAreas(page, session), aimBeforeClicks(page)]);
      watchForFaults(page, [network.url, server.url], faults);
      if (!position) await setPermission(session, network.url, 'geolocation', 'denied');
      await setPermission(session, network.url, 'screen-wake-lock', 'granted');

      const app: AppPage = Object.assign(page, {
        network,
        restart: async () => void (await page.reload()),
        menu: (item: string) => page.getByRole('navigation').getByRole('button', { name: item }).click(),
      });
      opened.push(app);
      await prepare?.(app);
      await page.goto(path);
      return app;
    });

    for (const app of opened) {
      await app.context().close();
      await app.network.close();
    }
    expect(faults).toEqual([]);
  },
});
