import { MAX_BINDERS, type Binder, type BinderDraft, type WithClientId } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { changeFloor, findTableByLabel } from '../floor';
import { requireOwnShow } from '../shows';
import {
  countBinders,
  deleteBinder,
  findBinders,
  findEarlierBinder,
  findRegionSpelling,
  insertBinder,
  updateBinder,
  type BinderRef,
  type NewBinder,
} from './queries';

export async function listBinders({ db }: Context, actor: Actor, showId: string): Promise<Binder[]> {
  await requireOwnShow(db, actor, showId);
  return findBinders(db, showId);
}

/** A region takes the spelling that the show's other binders have, so that "kanto" and "Kanto" browse as one. */
async function rowFor(tx: Db, showId: string, draft: BinderDraft, ownId?: string): Promise<NewBinder> {
  const table = await findTableByLabel(tx, showId, draft.table);
  if (!table) throw Refusal.field('table', `This show has no table ${draft.table}`);
  const region = (await findRegionSpelling(tx, showId, draft.region, ownId)) ?? draft.region;
  return { showId, title: draft.title, region, tableId: table.id };
}

export function addBinder(
  ctx: Context,
  actor: Actor,
  showId: string,
  { id, ...draft }: WithClientId<BinderDraft>,
): Promise<{ id: string }> {
  return changeFloor(ctx, actor, showId, async ({ tx }) => {
    const earlier = await findEarlierBinder(tx, showId, id);
    if (earlier) return earlier;
    if ((await countBinders(tx, showId)) >= MAX_BINDERS) throw new Refusal('TOO_MANY_BINDERS');
    return insertBinder(tx, { ...(await rowFor(tx, showId, draft)), id });
  });
}

export function changeBinder(ctx: Context, actor: Actor, ref: BinderRef, draft: BinderDraft): Promise<void> {
  return changeFloor(ctx, actor, ref.id, async ({ tx }) => {
    const row = await rowFor(tx, ref.id, draft, ref.binderId);
    if (!(await updateBinder(tx, ref, row))) throw new Refusal('NOT_FOUND', 'That binder no longer exists');
  });
}

export const removeBinder = (ctx: Context, actor: Actor, ref: BinderRef): Promise<void> =>
  changeFloor(ctx, actor, ref.id, ({ tx }) => deleteBinder(tx, ref));
