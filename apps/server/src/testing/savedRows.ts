import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';

/** Remembers the rows of every table, and returns what puts exactly those back. Sequences keep counting. */
export async function saveRows({ db }: Database): Promise<(database: Database) => Promise<void>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const saved = await Promise.all(
    tables.rows.map(async ({ name }) => {
      const table = sql.identifier(name);
      const { rows } = await db.execute<{ json: string | null }>(sql`select json_agg(t)::text as json from ${table} t`);
      return { table, json: rows[0]!.json };
    }),
  );

  return (database) =>
    database.transaction(async (tx) => {
      // Foreign keys are not checked, so the tables can go in any order.
      await tx.execute(sql`set local session_replication_role = replica`);
      for (const { table, json } of saved) {
        await tx.execute(sql`delete from ${table}`);
        if (!json) continue;
        await tx.execute(
          sql`insert into ${table} overriding system value select * from json_populate_recordset(null::${table}, ${json})`,
        );
      }
    });
}
