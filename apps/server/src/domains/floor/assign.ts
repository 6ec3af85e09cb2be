import { and, eq, sql } from 'drizzle-orm';

import { listOf } from '../../db/columns';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { isExpected } from './booths';
import { changeFloor, checkHeldCount, checkTableCount, tellHolders } from './changes';
import { showTables, tableHolders } from './schema';
import { requireTable } from './tables';

/** Gives vendors tables by label, creating those that the show lacks. Labels compare without case. */
export async function assignTablesByLabel(
  transaction: Transaction,
  showId: string,
  places: { entryId: string; label: string }[],
): Promise<void> {
  if (places.length === 0) return;
  const { tx } = transaction;
  const labels = places.map(({ label }) => label);
  await tx.execute(sql`
    insert into ${showTables} (show_id, label) select ${showId}, unnest(${listOf('text', labels)}) on conflict do nothing`);
  await checkTableCount(tx, showId);
  const { rows } = await tx.execute<{ table_id: string }>(sql`
    insert into ${tableHolders} (entry_id, table_id)
    select place."entryId", ${showTables.id}
    from jsonb_to_recordset(${JSON.stringify(places)}::jsonb) as place("entryId" uuid, label text)
    join ${showTables} on ${showTables.showId} = ${showId} and lower(${showTables.label}) = lower(place.label)
    on conflict do nothing
    returning table_id`);
  await checkHeldCount(
    tx,
    places.map(({ entryId }) => entryId),
  );
  await tellHolders(
    transaction,
    rows.map((row) => row.table_id),
  );
}

interface Holding {
  id: string;
  tableId: string;
  entryId: string;
}

export function assignTable(ctx: Context, actor: Actor, { id: showId, tableId, entryId }: Holding): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    const { label } = await requireTable(transaction.tx, showId, tableId);
    const [listed] = await transaction.tx
      .select({ id: vendorEntries.id })
      .from(vendorEntries)
      .where(and(eq(vendorEntries.id, entryId), eq(vendorEntries.showId, showId), isExpected))
      .for('key share');
    if (!listed) throw new Refusal('NOT_FOUND', "That vendor isn't on this show's list");
    await assignTablesByLabel(transaction, showId, [{ entryId, label }]);
  });
}

export function unassignTable(ctx: Context, actor: Actor, { id: showId, tableId, entryId }: Holding): Promise<void> {
  return changeFloor(ctx, actor, showId, async (transaction) => {
    await requireTable(transaction.tx, showId, tableId);
    await tellHolders(transaction, [tableId]);
    await transaction.tx
      .delete(tableHolders)
      .where(and(eq(tableHolders.tableId, tableId), eq(tableHolders.entryId, entryId)));
  });
}
