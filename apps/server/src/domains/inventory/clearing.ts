import { addMs, IMPORT_RULES } from '@card-show/core';
import { and, eq, lte, sql } from 'drizzle-orm';

import type { Job } from '../../context/context';
import { inventoryImports, inventoryRows } from './schema';
import { retireImports } from './stock';

const ROWS_AT_ONCE = 500;
/** Keeps one run short, since starting and stopping the server wait for it. */
const IMPORTS_AT_ONCE = 50;

export const clearOldImports: Job = {
  name: 'clear replaced and abandoned imports',
  everyMs: 15_000,
  async run({ db, now }) {
    const { key, status, createdAt } = inventoryImports;
    await retireImports(db, and(eq(status, 'previewed'), lte(createdAt, addMs(now(), -IMPORT_RULES.previewMs))));
    const retired = await db.select({ key }).from(inventoryImports).where(eq(status, 'retired')).limit(IMPORTS_AT_ONCE);

    for (const old of retired) {
      // Walking the key, so that no batch has to step over the rows that earlier ones deleted.
      for (let from: number | null = -(2 ** 31); from !== null;) {
        const { rows }: { rows: { last: number | null }[] } = await db.execute(sql`
          with batch as (
            select ctid, name_hash, set_config('synchronous_commit', 'off', true) from ${inventoryRows}
            where import_key = ${old.key} and name_hash >= ${from} order by name_hash limit ${ROWS_AT_ONCE}
          ), gone as (delete from ${inventoryRows} where ctid = any(array(select ctid from batch)))
          select max(name_hash) as last from batch`);
        from = rows[0]?.last ?? null;
      }
      await db.delete(inventoryImports).where(eq(key, old.key));
    }
  },
};
