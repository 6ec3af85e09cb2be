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
} from './queries';

export async function listBinders({ db }: Context, actor: Actor, showId: string): Promise<Binder[]> {
  await requireOwnShow(db, actor, showId);
  return findBinders(db, showId);
}

async function requireTableId(tx: Db, showId: string, label: string): Promise<string> {
  const table = await findTableByLabel(tx, showId, label);
  if (!table) throw Refusal.field('table', `This show has no table ${label}`);
  return table.id;
}

/** A region takes the spelling that the show's other binders have, so that "kanto" and "Kanto" browse as one. */
const spellRegion = async (tx: Db, showId: string, region: string, ownId?: string): Promise<string> =>
  (await findRegionSpelling(tx, showId, region, ownId)) ?? region;

export function addBinder(
  ctx: Context,
  actor: Actor,
  showId: string,
  { id, title, region, table }: WithClientId<BinderDraft>,
): Promise<{ id: string }> {
  return changeFloor(ctx, actor, showId, async ({ tx }) => {
    const earlier = await findEarlierBinder(tx, showId, id);
    if (earlier) return earlier;
    if ((await countBinders(tx, showId)) >= MAX_BINDERS) throw new Refusal('TOO_MANY_BINDERS');
    const tableId = await requireTableId(tx, showId, table);
    return insertBinder(tx, { id, showId, title, tableId, region: await spellRegion(tx, showId, region) });
  });
}

export function changeBinder(ctx: Context, actor: Actor, ref: BinderRef, changes: Partial<BinderDraft>): Promise<void> {
  return changeFloor(ctx, actor, ref.id, async ({ tx }) => {
    if (Object.keys(changes).length === 0) return;
    const { title, region, table } = changes;
    const row = {
      title,
      tableId: table && (await requireTableId(tx, ref.id, table)),
      region: region && (await spellRegion(tx, ref.id, region, ref.binderId)),
    };
    if (!(await updateBinder(tx, ref, row))) throw new Refusal('NOT_FOUND', 'That binder no longer exists');
  });
}

export const removeBinder = (ctx: Context, actor: Actor, ref: BinderRef): Promise<void> =>
  changeFloor(ctx, actor, ref.id, ({ tx }) => deleteBinder(tx, ref));
