import { isOver, MESSAGE_LIMITS, type Announcement, type Recipient, type SentMessage } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { ensureUser } from '../auth';
import { findEntry, findEntryByUser } from '../roster';
import { currentAttendance, lockOwnShow, requireOwnShow } from '../shows';
import { postMessage, type Recipients } from './post';
import { countAnnouncements, findAnnouncements, findEarlierMessage, findRecipients } from './queries/messages';

/** The account behind a roster entry or an attendee. A listed vendor who never signed in finds the message when they do. */
async function accountOf(transaction: Transaction, showId: string, toId: string): Promise<string> {
  const { tx } = transaction;
  const entry = (await findEntry(tx, showId, toId)) ?? (await findEntryByUser(tx, showId, toId));
  if (entry?.email) return ensureUser(transaction, entry.email);
  if ((await currentAttendance(tx, toId))?.showId === showId) return toId;
  throw Refusal.field('toId', 'That person is not at this show');
}

export function sendAnnouncement(
  ctx: Context,
  actor: Actor,
  showId: string,
  draft: Announcement,
): Promise<{ id: string }> {
  const { id, audience, toId, body } = draft;
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const show = await lockOwnShow(tx, actor, showId);
    const earlier = await findEarlierMessage(tx, { fromId: actor.id, showId }, id);
    if (earlier) return earlier;
    if (show.status === 'draft') throw new Refusal('SHOW_NOT_READY', 'Publish the show before you send messages');
    if (isOver(show, now)) throw new Refusal('SHOW_ENDED');
    if ((await countAnnouncements(tx, showId)) >= MESSAGE_LIMITS.perShow) throw new Refusal('TOO_MANY_MESSAGES');

    const broadcast: Recipients = audience === 'vendors' ? { vendors: showId } : { show: showId };
    const to = toId ? { user: await accountOf(transaction, showId, toId) } : broadcast;
    const title = `${show.name}${{ everyone: '', vendors: ', to vendors', user: ', to you' }[audience]}`;
    transaction.events.changed('announcements', showId);
    return postMessage(transaction, to, { id, showId, kind: 'organizer', title, body, fromId: actor.id });
  });
}

export async function listAnnouncements({ db }: Context, actor: Actor, showId: string): Promise<SentMessage[]> {
  await requireOwnShow(db, actor, showId);
  return findAnnouncements(db, showId);
}

export async function listRecipients({ db }: Context, actor: Actor, showId: string, q: string): Promise<Recipient[]> {
  await requireOwnShow(db, actor, showId);
  return findRecipients(db, showId, q);
}
