import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { freshStorage, type Storage } from '../../testing';
import { openDatabase, sqlState, type Database } from '../database';
import { claimMode } from '../mode';
import { facts } from '../schema';
import { vacuumEmbedded } from '../upkeep';

const log = pino({ level: 'silent' });
let storage: Storage;
let database: Database;

beforeAll(async () => {
  storage = await freshStorage('');
  database = await openDatabase({ dataDir: storage.dataDir, log });
});
afterAll(async () => {
  await database.close();
  await storage.remove();
});

test('a second server on the same folder is refused', async () => {
  await expect(openDatabase({ dataDir: storage.dataDir, log })).rejects.toThrow(/Another server is using/);
});

test('every commit is synced to disk', async () => {
  const before = await database.embedded!.syncCount();
  for (let n = 0; n < 10; n += 1) await database.db.insert(facts).values({ name: `synced ${n}`, value: '' });
  expect((await database.embedded!.syncCount()) - before).toBeGreaterThanOrEqual(10);
});

test('a failed statement rolls back, and the queries behind it get their own results', async () => {
  const failing = database.transaction(async (tx) => {
    await tx.insert(facts).values({ name: 'twice', value: '' });
    await tx.insert(facts).values({ name: 'twice', value: '' });
  });
  const queries = [1, 0, 2, 0, 4].map((n) =>
    database.db.execute(sql`select 8 / ${n}::int as n`).then(({ rows }) => rows[0]!.n, sqlState),
  );
  expect(await failing.catch(sqlState)).toBe('23505');
  expect(await Promise.all(queries)).toEqual([8, '22012', 4, '22012', 2]);
  expect(await database.db.$count(facts, sql`name = 'twice'`)).toBe(0);
});

test('statements that are sent together stay inside their own transaction', async () => {
  const add = (tx, name) => tx.insert(facts).values({ name: `together ${name}`, value: '' });
  const outcomes = await Promise.allSettled([
    database.transaction((tx) => Promise.all([add(tx, 'a'), add(tx, 'b')])),
    add(database.db, 'c').execute(),
    database.transaction((tx) => Promise.all([add(tx, 'd'), add(tx, 'a'), add(tx, 'e')])),
    add(database.db, 'f').execute(),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
  const { rows } = await database.db.execute(
    sql`select right(name, 1) from facts where name like 'together%' order by 1`,
  );
  expect(rows.map(({ right }) => right).join('')).toBe('abcf');
});

test('a large value goes in and comes out whole', async () => {
  const value = '喷火龙'.repeat(1_000_000);
  const [row] = await database.db.insert(facts).values({ name: 'large', value }).returning();
  expect(row!.value === value).toBe(true);
});

test('replies are not kept in memory', async () => {
  const readMegabytes = async (count) => {
    for (let n = 0; n < count; n += 1) await database.db.execute(sql`select repeat('x', 1000000)`);
    return process.memoryUsage.rss() / 1e6;
  };
  const before = await readMegabytes(100);
  expect((await readMegabytes(600)) - before).toBeLessThan(300);
});

test('upkeep lets a table that is refilled again and again reuse its space', async () => {
  const sizes = [];
  for (let round = 0; round < 3; round += 1) {
    await database.db.execute(sql`insert into throttles select n::text, n, now() from generate_series(1, 5000) n`);
    sizes.push((await database.db.execute(sql`select pg_relation_size('throttles')::int as n`)).rows[0]!.n);
    await database.db.execute(sql`delete from throttles`);
    await database.db.execute(sql`select pg_stat_force_next_flush()`);
    await vacuumEmbedded.run(database as any);
  }
  expect(sizes[2]).toBe(sizes[0]);
});

test('a database stays with the mode that made it', async () => {
  await claimMode(database.db, 'local');
  await expect(claimMode(database.db, 'real')).rejects.toThrow(/made in local mode/);
  await expect(claimMode(database.db, 'local')).resolves.toBeUndefined();
});
