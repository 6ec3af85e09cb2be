import type { Floor, Layout, Placement, Table } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { describeShow, findShowWithPlan, requireOwnShow } from '../shows';
import { changeFloor, checkTableCount, tablesChanged } from './changes';
import { findAssignableVendors } from './queries/booths';
import {
  deleteTables,
  findTableByLabel,
  findTables,
  findTablesById,
  setTableLabel,
  upsertPlacements,
  type PlacedTable,
} from './queries/tables';

/** The plan and every table. */
export async function readFloor(db: Db, showId: string): Promise<Floor> {
  const show = await findShowWithPlan(db, showId);
  return { floorPlan: show ? describeShow(show).floorPlan : null, tables: await findTables(db, showId) };
}

export async function readLayout({ db }: Context, actor: Actor, showId: string): Promise<Layout> {
  await requireOwnShow(db, actor, showId);
  const vendors = await findAssignableVendors(db, showId);
  return { ...(await readFloor(db, showId)), vendors };
}

export async function requireTable(db: Db, showId: string, tableId: string): Promise<Table> {
  const [table] = await findTablesById(db, showId, [tableId]);
  if (!table) throw new Refusal('NO_SUCH_TABLE');
  return table;
}

const idsOf = (tables: Table[]): string[] => tables.map(({ id }) => id);

export function placeTables(
  ctx: Context,
  actor: Actor,
  showId: string,
  placements: Placement[],
): Promise<PlacedTable[]> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    const placed = await upsertPlacements(transaction.tx, showId, placements);
    await checkTableCount(transaction.tx, showId);
    await tablesChanged(transaction, idsOf(placed));
    return placed;
  });
}

export function renameTable(ctx: Context, actor: Actor, showId: string, tableId: string, label: string): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    await requireTable(transaction.tx, showId, tableId);
    const namesake = await findTableByLabel(transaction.tx, showId, label);
    if (namesake && namesake.id !== tableId) throw Refusal.field('label', `There is already a table ${namesake.label}`);
    await setTableLabel(transaction.tx, tableId, label);
    await tablesChanged(transaction, [tableId]);
  });
}

export function removeTables(ctx: Context, actor: Actor, showId: string, tableIds: string[]): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    const ownIds = idsOf(await findTablesById(transaction.tx, showId, tableIds));
    await tablesChanged(transaction, ownIds);
    await deleteTables(transaction.tx, ownIds);
  });
}
