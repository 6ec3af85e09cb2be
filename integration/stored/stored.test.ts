import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dealRoutes, imageRoutes, inventoryRoutes, rosterRoutes, type Me } from '@card-show/core';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { selectStock } from '../../apps/mobile/src/store/inventory/selectors';
import { acceptOffer } from '../../apps/mobile/src/store/pings/acceptances';
import { selectMe } from '../../apps/mobile/src/store/session/slice';
import { clusterFolder } from '../../apps/server/src/db/dataDir';
import { assetPath } from '../../apps/server/src/lib/assets';
import { ApiClient, Pair, startTestServer, xpOf, type Storage, type TestServer } from '../../apps/server/src/testing';
import { expectNothingLost, lostValues, openOffline } from './device';
import { currentMigrations, readAs, RELEASES, type Release } from './release';

/** An embedded database with only that release's migrations, and its rows. */
async function storageOf({ migrations, tables, sequences }: Release): Promise<Storage> {
  const dataDir = mkdtempSync(join(tmpdir(), 'card-show-release-'));
  const migrationsFolder = join(dataDir, 'migrations');
  cpSync(assetPath('migrations'), migrationsFolder, { recursive: true });
  writeFileSync(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify({ entries: migrations }));

  const database = await PGlite.create(clusterFolder(dataDir));
  await migrate(drizzle(database), { migrationsFolder });
  // Foreign keys go unchecked, so that tables load in any order.
  await database.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(tables)) {
    const stored = `select * from json_populate_recordset(null::${table}, $1::text::json)`;
    await database.query(`insert into ${table} overriding system value ${stored}`, [JSON.stringify(rows)]);
  }
  for (const counter of Object.entries(sequences)) await database.query('select setval($1, $2)', counter);
  await database.close();
  return { dataDir, remove: async () => rmSync(dataDir, { recursive: true }) };
}

/** What only 0.1.0's app read, and the ids that it gave to stock rows. The stock has a test of its own below. */
const isRetired = ({ path, reply }: Release['replies'][number]) => path.endsWith('/rows') || 'inventory' in reply;
const withAnyItemIds = (reply: object) =>
  JSON.parse(JSON.stringify(reply), (key, value) =>
    key === 'id' && /^\d+:-?\d+:\d+$/.test(value) ? expect.any(String) : value,
  );
/** 0.1.0 showed the other side's stars before the reader had rated. */
const withStarsHidden = (reply: object) =>
  JSON.parse(JSON.stringify(reply), (_key, value) =>
    value?.receivedStars && !value.given.stars ? { ...value, receivedStars: null, receivedHidden: true } : value,
  );
/** 0.1.0's map had only those who attend. */
const withoutAbsentVendors = (reply: any) => ({
  ...reply,
  ...(Array.isArray(reply.vendors) && { vendors: reply.vendors.filter(({ absent }: any) => !absent) }),
});

describe.each(readdirSync(RELEASES))('what %s recorded', (file) => {
  const release: Release = JSON.parse(readFileSync(join(RELEASES, file), 'utf8'));

  test('its migrations have not changed', () => {
    expect(currentMigrations().slice(0, release.migrations.length)).toEqual(release.migrations);
  });

  describe('its database', () => {
    let server: TestServer;
    beforeAll(async () => {
      server = await startTestServer({ storage: await storageOf(release), frozenAt: release.recordedAt });
    });
    afterAll(async () => {
      await server.close();
      await server.storage.remove();
    });

    test.each(release.replies.filter((read) => !isRetired(read)))(
      'tells the $who the same at $path',
      async ({ token, path, reply }) => {
        const today = await readAs(server.url, token, path);
        if (file !== '0.1.0.json') expect(today).toMatchObject(reply);
        else expect(withoutAbsentVendors(today)).toMatchObject(withAnyItemIds(withStarsHidden(reply)));
      },
    );

    test.runIf(file === '0.1.0.json')(
      'opens its stock as one list, with the ids that its app makes offline',
      async () => {
        const vendor = new ApiClient(server.url, release.replies.find(({ who }) => who === 'vendor')!.token);
        const { items } = await vendor.call(inventoryRoutes.items, { query: {} });
        expect(items).toMatchObject([
          { list: 'Main', name: 'Charizard', qty: 1, price: 4321.09, cardId: expect.any(String) },
          { list: 'Main', name: 'Home-made Token', set: 'Kitchen', number: '1', qty: 1, price: 2 },
        ]);
        const [onDevice] = selectStock(await openOffline(release.devices.vendor!))!;
        expect(items).toMatchObject(onDevice!.items);

        const again = await vendor.call(inventoryRoutes.upload, {
          file: 'name,set,number,qty\nCharizard,Base Set,4,2',
        });
        expect(again.replaces).toMatchObject([{ name: 'Main', itemCount: 2, soldQty: 1 }]);
      },
    );

    test('counts the vendors who had entered as arrived', async () => {
      const { token, path } = release.replies.find((read) => read.path.endsWith('/roster'))!;
      const { vendors } = await new ApiClient(server.url, token).call(rosterRoutes.read, {
        params: { id: path.split('/')[2]! },
      });
      expect(vendors.filter(({ arrived }) => arrived)).toEqual(vendors.filter(({ present }) => present));
      expect(new Set(vendors.map(({ arrived }) => arrived)).size).toBe(2);
    });

    test("can undo a deal's sale and make it again", async () => {
      const vendor = new ApiClient(server.url, release.replies.find(({ who }) => who === 'vendor')!.token);
      const deals = await vendor.call(dealRoutes.list, { query: { role: 'vendor', list: 'all' } });
      const deal = deals.items.find(({ pingId }) => pingId);
      const qtyAfter = async (sold: boolean) => {
        await vendor.call(dealRoutes.setSold, { params: { id: deal!.pingId! }, body: { sold } });
        const { items } = await vendor.call(inventoryRoutes.items, { query: { q: 'charizard' } });
        return items.find(({ grade }) => !grade)!.qty;
      };
      expect(deal).toMatchObject({ sale: { price: deal!.price }, given: { stars: 5 } });
      expect([await qtyAfter(false), await qtyAfter(true)]).toEqual([2, 1]);
    });

    test('keeps its pictures and passcode, and takes new deals', async () => {
      const plan = await new ApiClient(server.url).call(imageRoutes.read, { params: { id: release.planId } });
      expect(await sharp(plan as Buffer).metadata()).toMatchObject({ width: 8, height: 6 });

      const { email, code, passcode } = release.door;
      const vendor = await server.person({ email });
      const { showId } = await vendor.send('show:join', { code, role: 'vendor', passcode });
      const show = { id: showId, code, organizer: await server.organizer() };
      const collector = await server.collector(show);
      const pair = new Pair(show, collector, vendor, (await server.card(collector, show)).id);
      await pair.rate(collector, await pair.deal(), 5);
      expect([await xpOf(collector), await xpOf(vendor)]).toEqual([15, 20]);
    });
  });

  test.each(Object.entries(release.devices))("the %s's app starts offline with all that it kept", async (who, disk) => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(release.recordedAt) });
    onTestFinished(() => void vi.useRealTimers());
    const state = await openOffline(disk);

    const me = release.replies.find((read) => read.who === who && read.path === '/me')!.reply as Me;
    expect(selectMe(state)).toMatchObject(me);
    expectNothingLost(disk, state);
  });
});

test('what 0.1.0 had yet to send, and the arrivals that it told of, are carried over', async () => {
  const stored = (slice: object) =>
    JSON.stringify(
      Object.fromEntries(
        Object.entries({ ...slice, _persist: { version: 1 } }).map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
  const acceptances = [
    { pingId: 'ping', vendorId: 'first' },
    { pingId: 'ping', vendorId: 'second' },
  ];
  const announcedAt = { show: '2027-01-06T08:00:00.000Z' };
  const disk = {
    'session-token': 'token',
    'persist:outbox': stored({ pings: [{ id: 'other', status: 'unsent' }], acceptances }),
    'persist:arrivals': stored({ wanted: true, watched: [], announcedAt }),
  };
  const state = await openOffline(disk);
  expectNothingLost(disk, state);
  expect(acceptOffer.selectWaiting(state)).toEqual(acceptances);
  expect(state.arrivals.alertedAt).toEqual(announcedAt);
});

test('a migration that drops a value is noticed', () => {
  const stored = {
    rows: [
      { name: 'Mew', qty: 1 },
      { name: 'Mew', qty: 2 },
    ],
  };
  expect(lostValues('stock', stored, { items: [{ title: 'Mew', qty: 1 }, { qty: 2 }] })).toEqual(['stock.rows.*.name']);
});
