import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { TAP_GUARD_MS } from '@card-show/core';

const PATIENCE_MS = 25_000;

async function eventually<T>(attempt: () => Promise<T>): Promise<T> {
  for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(200)) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function command(url: string, body?: object, method = body ? 'POST' : 'GET'): Promise<any> {
  const reply = await fetch(url, { method, body: JSON.stringify(body), signal: AbortSignal.timeout(PATIENCE_MS) });
  const { value } = (await reply.json()) as any;
  if (!reply.ok) throw new Error(`WebKit: ${value.error} ${value.message}, for ${JSON.stringify(body)}`);
  return value;
}

/** A window of WebKit. Elements are named by XPath, and waited for. */
export class WebKitPage {
  constructor(private readonly session: string) {}

  open(url: string) {
    return command(`${this.session}/url`, { url });
  }

  run(script: string, ...args: unknown[]) {
    return command(`${this.session}/execute/sync`, { script, args });
  }

  see(words: string) {
    return eventually(async () => {
      const text: string = await this.run('return document.body.innerText');
      if (!text.includes(words)) throw new Error(`WebKit does not show "${words}", but:\n${text}`);
    });
  }

  tap(xpath: string) {
    return eventually(async () => {
      const control = await this.find(xpath);
      const place = () => command(`${control}/rect`).then(JSON.stringify);
      const aimedAt = await place();
      await sleep(2 * TAP_GUARD_MS);
      if ((await place()) !== aimedAt) throw new Error(`${xpath} keeps moving`);
      await command(`${control}/click`, {});
    });
  }

  type(label: string, text: string) {
    return eventually(async () => command(`${await this.find(`//input[@aria-label="${label}"]`)}/value`, { text }));
  }

  private async find(xpath: string): Promise<string> {
    const found = await command(`${this.session}/element`, { using: 'xpath', value: xpath });
    return `${this.session}/element/${Object.values(found)[0]}`;
  }
}

/** Runs `use` on a WebKit of its own, from Debian's `webkit2gtk-driver`. It needs a display. */
export async function withWebKit(use: (page: WebKitPage) => Promise<void>): Promise<void> {
  const binary = readdirSync('/usr/lib')
    .map((machine) => `/usr/lib/${machine}/webkit2gtk-4.1/MiniBrowser`)
    .find(existsSync);
  if (!binary) throw new Error("No WebKit. Install Debian's webkit2gtk-driver.");
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    stdio: 'ignore',
    // There is no graphics card to composite with.
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  try {
    const url = `http://127.0.0.1:${port}`;
    await eventually(() => command(`${url}/status`));
    const alwaysMatch = { 'webkitgtk:browserOptions': { binary, args: ['--automation', '--geometry=500x950'] } };
    const { sessionId } = await command(`${url}/session`, { capabilities: { alwaysMatch } });
    const session = `${url}/session/${sessionId}`;
    const page = new WebKitPage(session);
    await use(page)
      .catch(async (error) => {
        console.error(`WebKit shows: ${JSON.stringify(await page.run('return document.body.innerText'))}`);
        throw error;
      })
      .finally(() => command(session, undefined, 'DELETE'));
  } finally {
    driver.kill();
  }
}
