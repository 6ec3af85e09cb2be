import type { Binder } from '@card-show/core';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import { only } from '../../db/columns';
import { createdEarlier } from '../../db/createdEarlier';
import type { Db } from '../../db/database';
import { showTables } from '../floor/schema';
import { binders } from './schema';

type NewBinder = typeof binders.$inferInsert;

/** One binder of the show `id`, as routes name it. */
export interface BinderRef {
  id: string;
  binderId: string;
}

const isBinder = ({ id: showId, binderId }: BinderRef): SQL | undefined =>
  and(eq(binders.showId, showId), eq(binders.id, binderId));

export const findBinders = (db: Db, showId: string): Promise<Binder[]> =>
  db
    .select({ id: binders.id, title: binders.title, region: binders.region, table: showTables.label })
    .from(binders)
    .leftJoin(showTables, eq(showTables.id, binders.tableId))
    .where(eq(binders.showId, showId))
    .orderBy(sql`lower(${binders.region})`, sql`lower(${binders.title})`, binders.id);

/** How the show's binders, other than `exceptId`, spell this region. */
export async function findRegionSpelling(
  db: Db,
  showId: string,
  region: string,
  exceptId?: string,
): Promise<string | undefined> {
  const isOther = exceptId ? ne(binders.id, exceptId) : undefined;
  const [known] = await db
    .select({ region: binders.region })
    .from(binders)
    .where(and(eq(binders.showId, showId), sql`lower(${binders.region}) = lower(${region})`, isOther))
    .limit(1);
  return known?.region;
}

export const countBinders = async (db: Db, showId: string): Promise<number> =>
  db.$count(binders, eq(binders.showId, showId));

export const findEarlierBinder = (tx: Db, showId: string, id?: string): Promise<{ id: string } | undefined> =>
  createdEarlier(tx, binders, id, { showId });

export const insertBinder = async (tx: Db, binder: NewBinder): Promise<{ id: string }> =>
  only(await tx.insert(binders).values(binder).returning({ id: binders.id }));

/** Returns whether there is such a binder. */
export const updateBinder = async (tx: Db, ref: BinderRef, binder: Partial<NewBinder>): Promise<boolean> =>
  (await tx.update(binders).set(binder).where(isBinder(ref)).returning({ id: binders.id })).length > 0;

export async function deleteBinder(tx: Db, ref: BinderRef): Promise<void> {
  await tx.delete(binders).where(isBinder(ref));
}

/** Each goes to the other show's table with the same label. */
export async function copyBinders(tx: Db, fromShowId: string, toShowId: string): Promise<void> {
  await tx.execute(sql`
    insert into ${binders} (show_id, title, region, table_id)
    select ${toShowId}, title, region, twin.id from ${binders}
    left join ${showTables} on ${showTables.id} = ${binders.tableId}
    left join ${showTables} twin on twin.show_id = ${toShowId} and lower(twin.label) = lower(${showTables.label})
    where ${binders.showId} = ${fromShowId}`);
}
