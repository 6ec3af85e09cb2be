import { isExpectedVendor, toRosterRows, type ShowCopy, type WithClientId } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { copyBinders } from '../domains/binders';
import { copyTables, findRoster } from '../domains/floor';
import {
  findEarlierShow,
  insertShow,
  isOwnerOf,
  requireActiveOwner,
  requireOwnShow,
  settingsForCopy,
} from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { listRows } from './listVendors';

/** The draft has the same owner. A co-organizer who makes it is its only co-organizer. */
export async function copyShow(
  ctx: Context,
  actor: Actor,
  showId: string,
  { id, ...copy }: WithClientId<ShowCopy>,
): Promise<ShowRow> {
  const show = await requireOwnShow(ctx.db, actor, showId);
  const vendors = (await findRoster(ctx.db, showId)).filter(isExpectedVendor);
  const rows = vendors.flatMap(({ email, businessName, sells, phone, notes, status, tables }) =>
    toRosterRows(
      { email, businessName, sells, phone, notes, approved: status === 'approved' },
      tables.map(({ label }) => label),
    ),
  );
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    const earlier = await findEarlierShow(tx, show.organizerId, id);
    if (earlier) return requireOwnShow(tx, actor, earlier.id);
    await requireActiveOwner(tx, show);
    const coOrganizerIds = isOwnerOf(show, actor) ? [] : [actor.id];
    const draft = await insertShow(tx, { ...settingsForCopy(show, copy), id, coOrganizerIds });
    await copyTables(tx, showId, draft.id);
    await copyBinders(tx, showId, draft.id);
    await listRows(transaction, draft.id, rows);
    events.changed('showSettings', draft.id);
    return draft;
  });
}
