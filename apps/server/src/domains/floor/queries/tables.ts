import type { Placement, Table } from '@card-show/core';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { vendorEntries } from '../../roster/schema';
import { showTables, tableHolders } from '../schema';

/** The order of tables everywhere: by row, then by number, so that A9 comes before A10, and both before B1. */
export const tableOrder = sql`lower(rtrim(${showTables.label}, '0123456789')), length(${showTables.label}), ${showTables.label}`;

const selectTables = (db: Db, showId: string, where?: SQL) =>
  db
    .select({ id: showTables.id, label: showTables.label, x: showTables.x, y: showTables.y })
    .from(showTables)
    .where(and(eq(showTables.showId, showId), where));

export const findTables = (db: Db, showId: string): Promise<Table[]> => selectTables(db, showId).orderBy(tableOrder);

export const findTablesById = (db: Db, showId: string, tableIds: string[]): Promise<Table[]> =>
  selectTables(db, showId, isAnyOf(showTables.id, tableIds));

export const findTableByLabel = async (db: Db, showId: string, label: string): Promise<Table | undefined> =>
  (await selectTables(db, showId, sql`lower(${showTables.label}) = lower(${label})`))[0];

export const countTables = async (db: Db, showId: string): Promise<number> =>
  db.$count(showTables, eq(showTables.showId, showId));

export async function insertMissingTables(tx: Db, showId: string, labels: string[]): Promise<void> {
  await tx.execute(sql`
    insert into ${showTables} (show_id, label) select ${showId}, unnest(${listOf('text', labels)}) on conflict do nothing`);
}

export async function copyTables(tx: Db, fromShowId: string, toShowId: string): Promise<void> {
  await tx.execute(sql`
    insert into ${showTables} (show_id, label, x, y)
    select ${toShowId}, label, x, y from ${showTables} where ${showTables.showId} = ${fromShowId}`);
}

export type PlacedTable = Table & { created: boolean };

/** A table that exists keeps its spelling and its vendors. Of two placements with one label, the later wins. */
export async function upsertPlacements(tx: Db, showId: string, placements: Placement[]): Promise<PlacedTable[]> {
  const wanted = JSON.stringify(placements.map(({ label, at }, turn) => ({ label, turn, ...at })));
  // `xmax` is zero in a row that was inserted rather than updated.
  const { rows } = await tx.execute<PlacedTable>(sql`
    insert into ${showTables} (show_id, label, x, y)
    select distinct on (lower(label)) ${showId}::uuid, label, x, y
    from jsonb_to_recordset(${wanted}::jsonb) as wanted(label text, turn int, x float8, y float8)
    order by lower(label), turn desc
    on conflict (show_id, lower(label)) do update set x = excluded.x, y = excluded.y
    returning id, label, x, y, xmax = 0 as created`);
  return rows;
}

export async function setTableLabel(tx: Db, tableId: string, label: string): Promise<void> {
  await tx.update(showTables).set({ label }).where(eq(showTables.id, tableId));
}

export async function deleteTables(tx: Db, tableIds: string[]): Promise<void> {
  await tx.delete(showTables).where(isAnyOf(showTables.id, tableIds));
}

/** A vendor's entry, and the label of a table for them. */
export interface Assignment {
  entryId: string;
  label: string;
}

/** Returns the tables that gained a holder. */
export async function insertHolders(tx: Db, showId: string, assignments: Assignment[]): Promise<string[]> {
  const { rows } = await tx.execute<{ table_id: string }>(sql`
    insert into ${tableHolders} (entry_id, table_id)
    select given."entryId", ${showTables.id}
    from jsonb_to_recordset(${JSON.stringify(assignments)}::jsonb) as given("entryId" uuid, label text)
    join ${showTables} on ${showTables.showId} = ${showId} and lower(${showTables.label}) = lower(given.label)
    on conflict do nothing
    returning table_id`);
  return rows.map((row) => row.table_id);
}

export async function deleteHolder(tx: Db, tableId: string, entryId: string): Promise<void> {
  await tx.delete(tableHolders).where(and(eq(tableHolders.tableId, tableId), eq(tableHolders.entryId, entryId)));
}

/** Gives one entry the tables of another as well. */
export async function shareTablesOf(tx: Db, fromEntryId: string, toEntryId: string): Promise<void> {
  await tx.execute(sql`
    insert into ${tableHolders} (entry_id, table_id)
    select ${toEntryId}, table_id from ${tableHolders} where ${tableHolders.entryId} = ${fromEntryId}
    on conflict do nothing`);
}

export async function freeTablesOf(tx: Db, entryIds: string[]): Promise<void> {
  await tx.delete(tableHolders).where(isAnyOf(tableHolders.entryId, entryIds));
}

export async function findHolderEmails(db: Db, tableIds: string[]): Promise<string[]> {
  const holders = await db
    .selectDistinct({ email: vendorEntries.email })
    .from(tableHolders)
    .innerJoin(vendorEntries, eq(vendorEntries.id, tableHolders.entryId))
    .where(isAnyOf(tableHolders.tableId, tableIds));
  return holders.flatMap(({ email }) => email ?? []);
}

/** The most tables that any one of these vendors holds. */
export async function countMostHeld(db: Db, entryIds: string[]): Promise<number> {
  const [most] = await db
    .select({ held: count() })
    .from(tableHolders)
    .where(isAnyOf(tableHolders.entryId, entryIds))
    .groupBy(tableHolders.entryId)
    .orderBy(desc(count()))
    .limit(1);
  return most?.held ?? 0;
}
