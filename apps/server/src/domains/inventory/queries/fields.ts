import { sql, type Column, type SQL } from 'drizzle-orm';

/** A select list that names each column as its field, so that the rows read the same as JSON. */
export function namedAsFields(columns: Record<string, Column>): SQL {
  const named = Object.entries(columns).map(([field, column]) => sql`${column} as ${sql.identifier(field)}`);
  return sql.join(named, sql`, `);
}
