import type { Floor, Layout, Placement, Table } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { describeImage, imageColumns } from '../images/images';
import { images } from '../images/schema';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { readEntries } from '../roster/slices';
import { shows } from '../shows/schema';
import { hasFloorPlan, requireOwnShow } from '../shows/shows';
import { boothColumns, byBusinessName, isExpected } from './booths';
import { changeFloor, checkTableCount, tellHolders } from './changes';
import { showTables } from './schema';

const tableColumns = { id: showTables.id, label: showTables.label, x: showTables.x, y: showTables.y };

/** The plan and every table, with B9 before B10 and both before C1. */
export async function readFloor(db: Db, showId: string): Promise<Floor> {
  const [image] = await db.select(imageColumns).from(shows).innerJoin(images, hasFloorPlan).where(eq(shows.id, showId));
  const tables = await db
    .select(tableColumns)
    .from(showTables)
    .where(eq(showTables.showId, showId))
    .orderBy(sql`lower(rtrim(${showTables.label}, '0123456789'))`, sql`length(${showTables.label})`, showTables.label);
  return { floorPlan: image ? describeImage(image) : null, tables };
}

export async function readLayout({ db }: Context, actor: Actor, showId: string): Promise<Layout> {
  await requireOwnShow(db, actor, showId);
  const columns = { ...boothColumns, entryId: vendorEntries.id, email: vendorEntries.email };
  const vendors = await readEntries(db, columns, and(eq(vendorEntries.showId, showId), isExpected), byBusinessName);
  return { ...(await readFloor(db, showId)), vendors };
}

export async function requireTable(db: Db, showId: string, tableId: string): Promise<Table> {
  const [table] = await db
    .select(tableColumns)
    .from(showTables)
    .where(and(eq(showTables.id, tableId), eq(showTables.showId, showId)));
  if (!table) throw new Refusal('NO_SUCH_TABLE');
  return table;
}

export async function findTableByLabel(db: Db, showId: string, label: string): Promise<Table | undefined> {
  const [table] = await db
    .select(tableColumns)
    .from(showTables)
    .where(and(eq(showTables.showId, showId), sql`lower(${showTables.label}) = lower(${label})`));
  return table;
}

/** A table that exists keeps its spelling and its vendors. Of two placements with one label, the later wins. */
export function placeTables(
  ctx: Context,
  actor: Actor,
  showId: string,
  placements: Placement[],
): Promise<(Table & { created: boolean })[]> {
  const wanted = JSON.stringify(placements.map(({ label, at }, turn) => ({ label, turn, ...at })));
  return changeFloor(ctx, actor, showId, async (transaction) => {
    // `xmax` is zero in a row that was inserted rather than updated.
    const { rows } = await transaction.tx.execute<Table & { created: boolean }>(sql`
      insert into ${showTables} (show_id, label, x, y)
      select distinct on (lower(label)) ${showId}::uuid, label, x, y
      from jsonb_to_recordset(${wanted}::jsonb) as wanted(label text, turn int, x float8, y float8)
      order by lower(label), turn desc
      on conflict (show_id, lower(label)) do update set x = excluded.x, y = excluded.y
      returning id, label, x, y, xmax = 0 as created`);
    await checkTableCount(transaction.tx, showId);
    await tellHolders(
      transaction,
      rows.map(({ id }) => id),
    );
    return rows;
  });
}

export function renameTable(ctx: Context, actor: Actor, showId: string, tableId: string, label: string): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    await requireTable(transaction.tx, showId, tableId);
    const namesake = await findTableByLabel(transaction.tx, showId, label);
    if (namesake && namesake.id !== tableId) throw Refusal.field('label', `There is already a table ${namesake.label}`);
    await transaction.tx.update(showTables).set({ label }).where(eq(showTables.id, tableId));
    await tellHolders(transaction, [tableId]);
  });
}

export function removeTables(ctx: Context, actor: Actor, showId: string, tableIds: string[]): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    const chosen = and(eq(showTables.showId, showId), isAnyOf(showTables.id, tableIds));
    const own = await transaction.tx.select({ id: showTables.id }).from(showTables).where(chosen);
    await tellHolders(
      transaction,
      own.map(({ id }) => id),
    );
    await transaction.tx.delete(showTables).where(chosen);
  });
}
