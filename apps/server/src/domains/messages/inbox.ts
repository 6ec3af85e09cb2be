import type { InboxPage } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { PendingEvents } from '../../context/events';
import { pageStart } from '../../db/paging';
import { findInboxPage, insertReads, type MessageRange } from './queries/inbox';
import { deleteMessagesOf } from './queries/messages';

export const readInbox = ({ db }: Context, actor: Actor, before?: number): Promise<InboxPage> =>
  findInboxPage(db, { userId: actor.id, before: pageStart(before) });

export async function markRead(ctx: Context, actor: Actor, range: MessageRange): Promise<void> {
  await insertReads(ctx.db, { ...range, userId: actor.id });
  const events = new PendingEvents();
  events.changed('inbox', actor.id);
  ctx.publish(events.deliveries);
}

/** For an account that is being deleted. */
export async function forgetMessagesOf({ tx, events }: Transaction, userId: string): Promise<void> {
  for (const { toId, showId } of await deleteMessagesOf(tx, userId)) {
    if (toId) events.changed('inbox', toId);
    else if (showId) events.changed('broadcasts', showId);
  }
}
