import { sql } from 'drizzle-orm';

import type { Work } from '../lib/context';
import { showTables, tableHolders } from './schema';

/** Gives vendors tables by label, creating those that the show lacks. Labels compare without case. */
export async function assignTablesByLabel(
  { tx, events }: Work,
  showId: string,
  places: { entryId: string; label: string }[],
): Promise<void> {
  if (places.length === 0) return;
  await tx
    .insert(showTables)
    .values(places.map(({ label }) => ({ showId, label })))
    .onConflictDoNothing();
  await tx.execute(sql`
    insert into ${tableHolders} (entry_id, table_id)
    select place."entryId", ${showTables.id}
    from jsonb_to_recordset(${JSON.stringify(places)}::jsonb) as place("entryId" uuid, label text)
    join ${showTables} on ${showTables.showId} = ${showId} and lower(${showTables.label}) = lower(place.label)
    on conflict do nothing`);
  events.stale({ vendors: showId }, 'me');
}
