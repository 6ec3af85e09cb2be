// Sign-in, an import and the ping loop in Safari's engine. It has none of iOS's rules: see `support/iosSafari.ts`.
import assert from 'node:assert/strict';

import { dealRoutes } from '@card-show/core';

import { template } from '../../apps/server/src/domains/inventory/__tests__/files';
import { startTestServer } from '../../apps/server/src/testing';
import { buildWeb, WEB_DIR } from '../../scripts/web-build';
import { withWebKit, type WebKitPage } from './driver';

const button = (start: string) => `//*[@role="button"][starts-with(@aria-label, "${start}")]`;
const tab = (name: string) => `//*[@role="tab"][contains(., "${name}")]`;

async function signIn(page: WebKitPage, url: string, email: string) {
  await page.open(url);
  await page.run(`window.faults = [];
    addEventListener('error', ({ message }) => faults.push(message));
    addEventListener('unhandledrejection', ({ reason }) => faults.push(String(reason)));`);
  await page.type('Email', email);
  await page.tap(button('Send code'));
  await page.type('One-time code', '000000');
  await page.tap(button('Sign in'));
}

/** WebKit's driver cancels the system's dialog, so the file goes straight to the input that would open it. */
const chooseNext = (page: WebKitPage, csv: string) =>
  page.run(
    `const chosen = new DataTransfer();
    chosen.items.add(new File([arguments[0]], 'stock.csv', { type: 'text/csv' }));
    addEventListener('click', ({ target }) => {
      if (target.type !== 'file') return;
      target.files = chosen.files;
      target.dispatchEvent(new Event('change'));
    }, true);`,
    csv,
  );

async function loop(vendor: WebKitPage, collector: WebKitPage) {
  const show = await server.show();
  const seller = await server.vendor(show, { table: 'B12', person: await server.person({ email: 'vic@example.com' }) });

  await signIn(vendor, `${server.url}/app/vendor`, seller.email);
  await vendor.tap(tab('Inventory'));
  await chooseNext(vendor, template('Charizard,Base Set,4/102,,,,2,350'));
  await vendor.tap(button('Choose a'));
  await vendor.tap(button('Import 1 item'));
  await vendor.see('1 item · 2 copies');
  await vendor.tap(tab('Incoming'));

  await signIn(collector, `${server.url}/app/join/${show.code}`, 'robin@example.com');
  await collector.type('Display name', 'Robin');
  await collector.tap(button('Continue'));
  await collector.tap(button('Join show'));
  await collector.see("You're at");
  await collector.tap(`//*[@role="navigation"]${button('Search')}`);
  await collector.type('Search cards', 'charizard base set 4');
  await collector.tap('//*[@role="button"][contains(., "4/102")]');
  await collector.tap(button('Send ping'));

  await vendor.tap(button('Have · $'));
  await collector.tap(button('Navigate to Mint Corner'));
  await collector.see('Table B12');
  await vendor.see('Mark sold');
  assert.equal((await seller.call(dealRoutes.list, { query: { role: 'vendor', list: 'all' } })).items.length, 1);

  for (const page of [vendor, collector]) {
    assert.deepEqual(await page.run('return faults'), []);
    assert.ok(await page.run('return !!navigator.serviceWorker.controller'), 'the service worker is installed');
  }
}

await buildWeb();
const server = await startTestServer({ webDir: WEB_DIR });
await withWebKit((vendor) => withWebKit((collector) => loop(vendor, collector))).finally(() => server.close());
console.log('WebKit: sign-in, an import and the ping loop passed.');
