import { PGlite } from '@electric-sql/pglite';
import { and, eq, sql } from 'drizzle-orm';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { drizzle } from 'drizzle-orm/pglite';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { isAnyOf } from '../columns';
import { jsonRows } from '../jsonRows';
import { askedKeys, batchedLookup } from '../lookup';

const boxes = pgTable('boxes', {
  id: uuid().primaryKey().defaultRandom(),
  roomName: text().notNull(),
  label: text().notNull(),
  size: integer().notNull().default(7),
  tags: text().array().notNull().default(['new']),
  extra: jsonb(),
});
const logQuery = vi.fn();
const db: any = drizzle({ client: new PGlite(), casing: 'snake_case', logger: { logQuery } });

beforeAll(async () => {
  await db.execute('create table boxes (extra jsonb, tags text[], size int, label text, room_name text, id uuid)');
  const rows = [
    { label: 'c', roomName: 'ab' },
    { roomName: 'a', label: 'bc', size: 0, tags: [], extra: { note: "it's" } },
  ];
  const insert = db.insert(boxes).select(jsonRows(boxes, sql.placeholder('rows')));
  await insert.prepare('insert_boxes').execute({ rows: JSON.stringify(rows) });
});
afterAll(() => db.$client.close());

test('rows from JSON reach their columns by name, and take defaults', async () => {
  expect(await db.select().from(boxes).orderBy(boxes.size)).toEqual([
    { id: expect.any(String), roomName: 'a', label: 'bc', size: 0, tags: [], extra: { note: "it's" } },
    { id: expect.any(String), roomName: 'ab', label: 'c', size: 7, tags: ['new'], extra: null },
  ]);
});

test('callers share one query, by a string or by an object, and each gets their own rows once', async () => {
  const { table, key } = askedKeys({ roomName: 'text', label: 'text' });
  const byPlace = batchedLookup(
    (db) =>
      db
        .select({ key, size: boxes.size })
        .from(boxes)
        .innerJoin(table, and(eq(boxes.roomName, key.roomName), eq(boxes.label, key.label)))
        .prepare('by_place'),
    (row) => row.key,
  );
  const byLabel = batchedLookup(
    (db) =>
      db
        .select()
        .from(boxes)
        .where(isAnyOf(boxes.label, sql.placeholder('keys')))
        .prepare('by_label'),
    (row) => row.label,
  );
  logQuery.mockClear();
  const found = await Promise.all([
    byPlace(db, { roomName: 'ab', label: 'c' }),
    byPlace(db, { label: 'c', roomName: 'ab' }),
    byPlace(db, { roomName: 'a', label: 'bc' }),
    byPlace(db, { roomName: 'a', label: 'c' }),
    ...['c', 'c', 'none'].map((label) => byLabel(db, label)),
  ]);
  expect(found.map((rows) => rows.map(({ size }) => size))).toEqual([[7], [7], [0], [], [7], [7], []]);
  expect(logQuery).toHaveBeenCalledTimes(2);
});
