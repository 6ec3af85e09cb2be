import { endsByItselfAt, isOver, SECOND, showPhase, type IsoTime } from '@card-show/core';

import type { Actor, Context, Job, Transaction } from '../context/context';
import { lockPeople } from '../domains/auth';
import { postMessage } from '../domains/messages';
import { correctOffers } from '../domains/pings';
import {
  clearRequestsAt,
  entriesChanged,
  findPendingVendorIds,
  forgetDeletedAccountsEntries,
  renewRequestsAt,
} from '../domains/roster';
import {
  findOverdueShows,
  findVendorsWhoEntered,
  forgetDeletedAccountsRemovals,
  lockOwnShow,
  lockShow,
  lockUnendedShowsOf,
  organizersOf,
  requireActiveOwner,
  updateShowRow,
} from '../domains/shows';
import type { ShowRow } from '../domains/shows/schema';
import { Refusal } from '../lib/refusal';
import { closeAllAttendances } from './leave';

/** The caller holds the show's lock. */
async function finishShow(transaction: Transaction, show: ShowRow, endedAt: IsoTime): Promise<void> {
  const { tx, events } = transaction;
  const showId = show.id;
  if (show.status === 'ended') return;
  await updateShowRow(tx, showId, { status: 'ended', endedAt, statusBeforeEnd: show.status });
  const everyone = [{ show: showId }, { users: organizersOf(show) }];
  events.emit(everyone, 'show:ended', { showId });
  await clearRequestsAt(tx, showId);
  events.changed('show', showId);
  events.changed('vendorEntries', showId);
  if (showPhase(show, endedAt) === 'upcoming') {
    const news = { title: `${show.name} is cancelled`, body: 'The organizer has cancelled this show.' };
    await postMessage(transaction, { vendors: showId }, { ...news, showId, kind: 'organizer' });
    for (const user of await findPendingVendorIds(tx, showId))
      await postMessage(transaction, { user }, { ...news, showId, kind: 'organizer' });
  }
  await closeAllAttendances(transaction, showId);
  await forgetDeletedAccountsEntries(tx, showId);
  await forgetDeletedAccountsRemovals(tx, showId);
}

export function endShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    await finishShow(transaction, await lockOwnShow(transaction.tx, actor, showId), transaction.now);
  });
}

/** The end took every vendor out, and nothing has kept their offers true since. */
async function endEarlierOffers(transaction: Transaction, showId: string): Promise<void> {
  const vendorIds = await findVendorsWhoEntered(transaction.tx, showId);
  await lockPeople(transaction.tx, ...vendorIds);
  await correctOffers(transaction, vendorIds);
}

/** Undoes an end, but puts nobody back: people join again. A cancelled draft becomes a draft again. */
export function reopenShow(ctx: Context, actor: Actor, showId: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    const show = await lockOwnShow(tx, actor, showId);
    if (!isOver(show, now)) return;
    if (now >= show.endsAt) throw new Refusal('SHOW_ENDED', "This show's end time has passed, so it can't be reopened");
    await requireActiveOwner(tx, show);
    const status = show.statusBeforeEnd ?? 'draft';
    await updateShowRow(tx, showId, { status, endedAt: null, statusBeforeEnd: null });
    await endEarlierOffers(transaction, showId);
    entriesChanged(transaction, showId, await renewRequestsAt(tx, showId, now));
    events.changed('show', showId);
    if (status === 'draft') return;
    const news = {
      title: `${show.name} is on again`,
      body: 'The organizer has reopened this show. Enter it again to get pings.',
    };
    await postMessage(transaction, { vendors: showId }, { ...news, showId, kind: 'organizer' });
  });
}

/** A show that nobody can run would strand the people at it, so it ends when its organizer goes. */
export async function endShowsOf(transaction: Transaction, organizerId: string): Promise<void> {
  for (const show of await lockUnendedShowsOf(transaction.tx, organizerId))
    await finishShow(transaction, show, transaction.now);
}

export const endOverdueShows: Job = {
  name: 'end overdue shows',
  everyMs: SECOND,
  async run(ctx) {
    for (const { id } of await findOverdueShows(ctx.db, ctx.now())) {
      await ctx.transact(async (transaction) => {
        const show = await lockShow(transaction.tx, id);
        // The organizer may have just moved the end.
        if (show && isOver(show, transaction.now)) await finishShow(transaction, show, endsByItselfAt(show));
      });
    }
  },
};
