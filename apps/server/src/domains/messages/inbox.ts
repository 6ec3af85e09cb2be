import type { InboxPage } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { pageStart } from '../../db/paging';
import { findInboxPage, insertReads, type MessageRange } from './queries/inbox';

export const readInbox = ({ db }: Context, actor: Actor, before?: number): Promise<InboxPage> =>
  findInboxPage(db, { userId: actor.id, before: pageStart(before) });

export async function markRead({ db }: Context, actor: Actor, range: MessageRange): Promise<void> {
  await insertReads(db, { ...range, userId: actor.id });
}
