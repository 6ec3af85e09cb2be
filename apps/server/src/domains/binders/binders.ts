import { MAX_BINDERS, type Binder, type BinderDraft } from '@card-show/core';
import { and, eq, ne, sql } from 'drizzle-orm';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { changeFloor } from '../floor/changes';
import { showTables } from '../floor/schema';
import { findTableByLabel } from '../floor/tables';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { requireOwnShow } from '../shows/shows';
import { binders } from './schema';

export function readBinders(db: Db, showId: string): Promise<Binder[]> {
  return db
    .select({ id: binders.id, title: binders.title, region: binders.region, table: showTables.label })
    .from(binders)
    .leftJoin(showTables, eq(showTables.id, binders.tableId))
    .where(eq(binders.showId, showId))
    .orderBy(sql`lower(${binders.region})`, sql`lower(${binders.title})`, binders.id);
}

export async function listBinders({ db }: Context, actor: Actor, showId: string): Promise<Binder[]> {
  await requireOwnShow(db, actor, showId);
  return readBinders(db, showId);
}

/** A region takes the spelling that the show's other binders have, so that "kanto" and "Kanto" browse as one. */
async function rowFor(
  tx: Db,
  showId: string,
  draft: BinderDraft,
  ownId?: string,
): Promise<typeof binders.$inferInsert> {
  const table = await findTableByLabel(tx, showId, draft.table);
  if (!table) throw Refusal.field('table', `This show has no table ${draft.table}`);
  const [known] = await tx
    .select({ region: binders.region })
    .from(binders)
    .where(
      and(
        eq(binders.showId, showId),
        sql`lower(${binders.region}) = lower(${draft.region})`,
        ownId ? ne(binders.id, ownId) : undefined,
      ),
    )
    .limit(1);
  return { showId, title: draft.title, region: known?.region ?? draft.region, tableId: table.id };
}

export function addBinder(ctx: Context, actor: Actor, showId: string, draft: BinderDraft): Promise<{ id: string }> {
  return changeFloor(ctx, actor, showId, async ({ tx }) => {
    if ((await tx.$count(binders, eq(binders.showId, showId))) >= MAX_BINDERS) throw new Refusal('TOO_MANY_BINDERS');
    const row = await rowFor(tx, showId, draft);
    return only(await tx.insert(binders).values(row).returning({ id: binders.id }));
  });
}

interface BinderRef {
  id: string;
  binderId: string;
}

const isBinder = ({ id: showId, binderId }: BinderRef) => and(eq(binders.showId, showId), eq(binders.id, binderId));

export function changeBinder(ctx: Context, actor: Actor, ref: BinderRef, draft: BinderDraft): Promise<void> {
  return changeFloor(ctx, actor, ref.id, async ({ tx }) => {
    const row = await rowFor(tx, ref.id, draft, ref.binderId);
    const changed = await tx.update(binders).set(row).where(isBinder(ref)).returning({ id: binders.id });
    if (changed.length === 0) throw new Refusal('NOT_FOUND', 'That binder no longer exists');
  });
}

export async function removeBinder(ctx: Context, actor: Actor, ref: BinderRef): Promise<void> {
  await changeFloor(ctx, actor, ref.id, ({ tx }) => tx.delete(binders).where(isBinder(ref)));
}
