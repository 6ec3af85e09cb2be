import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { rosterRoutes, type FoundCard } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { createSocketConnection } from '../../apps/mobile/src/services/network/socketConnection';
import { createTransport } from '../../apps/mobile/src/services/network/transport';
import { TOKEN_KEY } from '../../apps/mobile/src/services/storage/keys';
import { startStore } from '../../apps/mobile/src/store/createStore';
import { scopeChosen } from '../../apps/mobile/src/store/pings/preferences';
import { selectSentPings } from '../../apps/mobile/src/store/pings/sentSelectors';
import { cardOpened, searchMade } from '../../apps/mobile/src/store/searchHistory';
import type { RootState } from '../../apps/mobile/src/store/types';
import { bareDevice, memoryStorage } from '../../apps/mobile/src/testing/testStore';
import { emailedCodes } from '../../apps/server/src/domains/auth/emailedCodes';
import { startTestServer, type Person, type TestServer } from '../../apps/server/src/testing';
import { buildWorld, type World } from '../world';
import { currentMigrations, readAs, RELEASES, type Release } from './release';

/** They hold messages between processes for a few seconds, and files on their way for an hour. */
const PASSING = ['socket_io_attachments', 'upload_parts'];

async function dump({ ctx: { db } }: TestServer): Promise<Pick<Release, 'tables' | 'sequences'>> {
  const select = async (query: string) => (await db.execute<any>(sql.raw(query))).rows;
  const tables: Release['tables'] = {};
  for (const { tablename } of await select(`select tablename from pg_tables where schemaname = 'public' order by 1`)) {
    if (PASSING.includes(tablename)) continue;
    const rows = await select(`select to_json(stored) as row from ${tablename} stored`);
    if (rows.length === 0) throw new Error(`The table ${tablename} is empty. Give it a row in integration/world.ts.`);
    tables[tablename] = rows.map(({ row }) => row);
  }
  const used = await select(`select * from pg_sequences where schemaname = 'public' and last_value is not null`);
  return { tables, sequences: Object.fromEntries(used.map((row) => [row.sequencename, Number(row.last_value)])) };
}

async function recordReplies({ people, showId, token: link }: World) {
  const atShow = (...paths: string[]) => paths.map((path) => `/shows/${showId}/${path}`);
  const paths = {
    collector: ['/me', '/me/xp/history', '/deals?role=collector&list=all', ...atShow('pings?role=collector', 'map')],
    vendor: ['/me', '/inbox', '/inventory', '/inventory/items', ...atShow('pings?role=vendor', 'buylist')],
    organizer: ['/me/shows', ...atShow('roster', 'raffles/all', 'attendees?group=removed')],
    stranger: ['/sponsors', `/table-links/${link}`],
    admin: ['/admin/queue'],
  };
  const replies: Release['replies'] = [];
  for (const who of Object.keys(paths) as (keyof typeof paths)[]) {
    const { url, token } = people[who];
    for (const path of paths[who]) replies.push({ who, token, path, reply: await readAs(url, token, path) });
  }
  return replies;
}

/** What the app's own store leaves on a device, once it holds what `isReady` looks for. */
async function recordDevice({ url, token }: Person, card: FoundCard, isReady: (state: RootState) => boolean) {
  const disk = memoryStorage(new Map([[TOKEN_KEY, token]]));
  const connection = createSocketConnection(url);
  const { store, persistor, restored } = startStore({
    ...bareDevice(disk),
    connection,
    transport: createTransport(url),
  });
  await restored;
  store.dispatch(searchMade({ text: 'charizard', category: 'pokemon' }));
  store.dispatch(cardOpened(card));
  store.dispatch(scopeChosen('matches'));
  for (let tries = 0; !isReady(store.getState()); tries += 1) {
    if (tries > 300) throw new Error('The app did not fetch its data.');
    await sleep(100);
  }
  await persistor.flush();
  connection.close();
  return Object.fromEntries(disk.items);
}

async function record(server: TestServer): Promise<Release> {
  const world = await buildWorld(server);
  const { collector, vendor, organizer } = world.people;
  const door = { email: 'late@example.com', code: world.code, passcode: 'tables-open' };
  const vendors = [{ email: door.email, businessName: 'Late Arrivals' }];
  await organizer.call(rosterRoutes.add, { params: { id: world.showId }, body: { vendors } });
  await emailedCodes(async () => {}).issue(server.ctx, door.email, []);
  const devices = {
    collector: await recordDevice(collector, world.card, (state) => selectSentPings(state).length > 0),
    vendor: await recordDevice(
      vendor,
      world.card,
      ({ stockRows, incoming }) => Object.keys(stockRows.lists).length > 0 && world.pingId in incoming.pings,
    ),
  };
  const about = { recordedAt: server.ctx.now(), migrations: currentMigrations(), door, planId: world.planId };
  return { ...about, replies: await recordReplies(world), devices, ...(await dump(server)) };
}

/** One line for each row, reply and stored entry. */
function format(value: unknown, depth = 3): string {
  if (depth === 0 || typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  const fields = Object.entries(value).map(([key, field]) => `${JSON.stringify(key)}: ${format(field, depth - 1)}`);
  return `{\n${fields.join(',\n')}\n}`;
}

const version = process.argv[2] ?? '';
if (!/^\d+\.\d+\.\d+$/.test(version)) {
  console.error('Name the release: npm run fixtures -- 0.1.0');
  process.exit(1);
}
const server = await startTestServer({ frozenAt: new Date().toISOString() });
const file = join(RELEASES, `${version}.json`);
writeFileSync(file, `${format(await record(server).finally(() => server.close()))}\n`);
console.log(`Wrote ${file}`);
// The app's store keeps timers running.
process.exit(0);
