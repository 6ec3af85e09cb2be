import { setTimeout as sleep } from 'node:timers/promises';

import { dealRoutes, PING_RULES } from '@card-show/core';

import { tcgplayerFile, tcgplayerRow } from '../apps/server/src/domains/inventory/__tests__/files';
import { expect, test, VENUE, type AppPage, type TestServer, type TestShow } from './support';
import { touchWhenStill } from './support/phone';

const tap = (app: AppPage, name: string | RegExp, role: 'button' | 'tab' = 'button') =>
  touchWhenStill(app.getByRole(role, { name }));

const EXPORT = tcgplayerFile(
  tcgplayerRow('Pokemon|Base Set|Charizard|004/102|Holo Rare|Near Mint Holofoil', { qty: '2', price: '350.0000' }),
  tcgplayerRow('Pokemon|Base Set|Blastoise|002/102|Holo Rare|Lightly Played Holofoil', { qty: '0' }),
);
const MOST_COLLECTORS = 100;

/** Other collectors send three pings a second. Returns what stops them, and counts their pings. */
function pingSteadily(server: TestServer, show: TestShow, cardId: string): () => Promise<number> {
  let stopped = false;
  const sending = (async () => {
    const start = Date.now();
    let sent = 0;
    for (let joined = 0; joined < MOST_COLLECTORS && !stopped; joined++) {
      const collector = await server.collector(show, { name: `Collector ${joined}` });
      for (let own = 0; own < PING_RULES.maxOpen && !stopped; own++) {
        await collector.ping(show.id, cardId);
        await sleep(Math.max(0, start + (++sent * 1000) / 3 - Date.now()));
      }
    }
    return sent;
  })();
  return () => ((stopped = true), sending);
}

test('the whole loop by touch, with safe areas, while three pings a second arrive', async ({ server, openApp }) => {
  const show = await server.show();
  const seller = await server.vendor(show, { table: 'B12' });
  const vendor = await openApp(seller, { touch: true });
  const collector = await openApp(await server.person(), { touch: true, position: VENUE });
  const stopPinging = pingSteadily(server, show, (await server.card(seller, show, 'pikachu')).id);
  try {
    await tap(vendor, /^Vendor(,|$)/);
    await tap(vendor, 'Inventory', 'tab');
    const [chooser] = await Promise.all([vendor.waitForEvent('filechooser'), tap(vendor, /^Choose a.* file/)]);
    await chooser.setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(EXPORT) });
    await tap(vendor, /^Import \d+ item/);
    await expect(vendor.getByTestId('stock-row').first()).toBeVisible();
    await tap(vendor, 'Incoming', 'tab');

    await tap(collector, 'Join Harbor City');
    await tap(collector, /^Search$/);
    await touchWhenStill(collector.getByLabel('Search cards'));
    await collector.keyboard.insertText('charizard base 4/102');
    await tap(collector, /^Charizard.*Base Set · 4\/102/);
    await tap(collector, 'Send ping');

    await tap(vendor, 'Have · $350: Charizard');
    await tap(collector, 'Navigate to Mint Corner');
    await expect(collector.getByRole('heading', { level: 1 })).toHaveText('Table B12');
    await tap(vendor, 'Mark sold');
    await tap(vendor, 'Rate Sam');
    await tap(vendor, /^5 stars/);
    await tap(vendor, 'Done');
    await tap(collector, 'I got it');
    await tap(collector, /^Rate Mint Corner/);
    await tap(collector, /^4 stars/);

    const deals = async () => (await seller.call(dealRoutes.list, { query: { role: 'vendor', list: 'all' } })).items;
    await expect.poll(deals).toMatchObject([{ price: 350, given: { stars: 5 }, receivedStars: 4 }]);
  } finally {
    await stopPinging();
  }
  // No tap went to another collector's ping.
  await expect(vendor.getByText(`${await stopPinging()} to answer`)).toBeVisible();
});
