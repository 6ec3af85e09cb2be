import { sql } from 'drizzle-orm';

import { SetupError } from '../lib/refusal';
import { only } from './columns';
import type { Db } from './database';
import { facts } from './schema';

export type Mode = 'local' | 'real';

/** Local mode lets anyone sign in as anyone, so the two modes never share a database. */
export async function claimMode(db: Db, mode: Mode): Promise<void> {
  const { value } = only(
    await db
      .insert(facts)
      .values({ name: 'mode', value: mode })
      .onConflictDoUpdate({ target: facts.name, set: { value: sql`${facts.value}` } })
      .returning(),
  );
  if (value !== mode) {
    throw new SetupError(
      `This database was made in ${value} mode, so ${mode} mode will not open it. Set DATA_DIR or DATABASE_URL to another one.`,
    );
  }
}
