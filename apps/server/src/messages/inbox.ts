import { MESSAGE_LIMITS, type InboxPage } from '@card-show/core';
import { and, between, desc, eq, lt, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { asPage, pageStart } from '../db/paging';
import { oncePer, type Actor, type Context } from '../lib/context';
import { isInInboxOf } from './audience';
import { messageColumns } from './post';
import { messageReads, messages } from './schema';

// One prepared statement, because a whole hall asks at once when its Wi-Fi comes back.
const findPage = oncePer((db: Db) => {
  const userId = sql.placeholder('userId');
  return db
    .select({
      ...messageColumns,
      read: sql<boolean>`${messageReads.userId} is not null`,
      unread: sql`count(*) filter (where ${messageReads.userId} is null) over ()`.mapWith(Number),
    })
    .from(messages)
    .leftJoin(messageReads, and(eq(messageReads.messageId, messages.id), eq(messageReads.userId, userId)))
    .where(and(isInInboxOf(userId, sql.placeholder('email')), lt(messages.seq, sql.placeholder('before'))))
    .orderBy(desc(messages.seq))
    .limit(MESSAGE_LIMITS.page + 1)
    .prepare('inbox_page');
});

export async function readInbox({ db }: Context, actor: Actor, before?: number): Promise<InboxPage> {
  const rows = await findPage(db).execute({ userId: actor.id, email: actor.email, before: pageStart(before) });
  const { items, next } = asPage(rows, ({ seq }) => seq, MESSAGE_LIMITS.page);
  return { messages: items, unread: rows[0]?.unread ?? 0, next };
}

export async function markRead(
  { db }: Context,
  actor: Actor,
  { from, through, showId }: { from: number; through: number; showId?: string },
): Promise<void> {
  const userId = sql`${actor.id}::uuid`;
  const marks = db
    .select({ messageId: messages.id, userId: userId.as('user_id') })
    .from(messages)
    .where(
      and(
        isInInboxOf(userId, sql.param(actor.email)),
        between(messages.seq, from, through),
        showId ? eq(messages.showId, showId) : undefined,
      ),
    )
    .orderBy(messages.seq);
  await db.insert(messageReads).select(marks).onConflictDoNothing();
}
