import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { startTestServer, type TestServer } from '../../apps/server/src/testing';
import { buildWorld, type World } from '../world';
import { fillTables, LATE_VENDOR } from './fillTables';
import { recordDevices } from './recordDevices';
import { currentMigrations, readAs, RELEASES, type Release } from './release';

/** They hold messages between processes for a few seconds, and files on their way for an hour. */
const PASSING = ['socket_io_attachments', 'upload_parts'];

async function dump({ ctx: { db } }: TestServer): Promise<Pick<Release, 'tables' | 'sequences'>> {
  const select = async (query: string) => (await db.execute<any>(sql.raw(query))).rows;
  const tables: Release['tables'] = {};
  for (const { tablename } of await select(`select tablename from pg_tables where schemaname = 'public' order by 1`)) {
    if (PASSING.includes(tablename)) continue;
    const rows = await select(`select to_json(stored) as row from ${tablename} stored`);
    tables[tablename] = rows.map(({ row }) => row);
  }
  const empty = Object.keys(tables).filter((name) => tables[name]!.length === 0);
  if (empty.length > 0) throw new Error(`Give these tables a row in fillTables.ts: ${empty.join(', ')}`);
  const used = await select(`select * from pg_sequences where schemaname = 'public' and last_value is not null`);
  return { tables, sequences: Object.fromEntries(used.map((row) => [row.sequencename, Number(row.last_value)])) };
}

async function recordReplies({ people, showId, token: link }: World) {
  const atShow = (...paths: string[]) => paths.map((path) => `/shows/${showId}/${path}`);
  const paths = {
    collector: [
      '/me',
      '/wants',
      '/me/wants-shown',
      '/me/xp/history',
      '/deals?role=collector&list=all',
      ...atShow('pings?role=collector', 'map'),
    ],
    vendor: [
      '/me',
      '/deals?role=vendor&list=all',
      '/inbox',
      '/inventory',
      '/inventory/items',
      ...atShow('pings?role=vendor', 'buylist'),
    ],
    staff: ['/me', '/inventory/items'],
    organizer: ['/me', '/me/shows', ...atShow('roster', 'raffles/all', 'attendees?group=removed')],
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

async function record(server: TestServer): Promise<Release> {
  const world = await buildWorld(server);
  await fillTables(server, world);
  const devices = await recordDevices(world);
  const door = { email: LATE_VENDOR.email, code: world.code, passcode: 'tables-open' };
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
  console.error('Name the release: npm run fixtures -- 0.2.0');
  process.exit(1);
}
const server = await startTestServer({ frozenAt: new Date().toISOString() });
const file = join(RELEASES, `${version}.json`);
writeFileSync(file, `${format(await record(server).finally(() => server.close()))}\n`);
console.log(`Wrote ${file}`);
// The app's store keeps timers running.
process.exit(0);
