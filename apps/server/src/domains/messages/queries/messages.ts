import { MESSAGE_LIMITS, type Message, type Recipient, type SentMessage } from '@card-show/core';
import { and, desc, eq, isNotNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { only } from '../../../db/columns';
import { createdEarlier } from '../../../db/createdEarlier';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { searchedName } from '../../auth';
import { users } from '../../auth/schema';
import { vendorEntries } from '../../roster/schema';
import { isAttending } from '../../shows';
import { attendances } from '../../shows/schema';
import { messageReads, messages } from '../schema';

type MessageRow = typeof messages.$inferSelect;

const { placeholder } = sql;

export const messageColumns = {
  id: messages.id,
  seq: messages.seq,
  showId: messages.showId,
  kind: messages.kind,
  title: messages.title,
  body: messages.body,
  sentAt: messages.sentAt,
};

const addMessage = oncePer((db: Db) =>
  db
    .insert(messages)
    .values({
      id: placeholder('id'),
      showId: placeholder('showId'),
      fromId: placeholder('fromId'),
      audience: placeholder('audience'),
      toId: placeholder('toId'),
      kind: placeholder('kind'),
      title: placeholder('title'),
      body: placeholder('body'),
      sentAt: placeholder('sentAt'),
    })
    .returning(messageColumns)
    .prepare('add_message'),
);

export const insertMessage = async (tx: Db, message: Omit<MessageRow, 'seq'>): Promise<Message> =>
  only(await addMessage(tx).execute(message));

export const findEarlierMessage = (
  tx: Db,
  sender: Pick<MessageRow, 'fromId' | 'showId'>,
  id?: string,
): Promise<MessageRow | undefined> => createdEarlier(tx, messages, id, sender);

/** Written by one of its organizers, who may since have gone. */
const isAnnouncementAt = (showId: string): SQL | undefined =>
  and(eq(messages.showId, showId), eq(messages.kind, 'organizer'), isNotNull(messages.fromId));

export const countAnnouncements = async (db: Db, showId: string): Promise<number> =>
  db.$count(messages, isAnnouncementAt(showId));

/** Newest first. */
export const findAnnouncements = (db: Db, showId: string): Promise<SentMessage[]> =>
  db
    .select({
      ...messageColumns,
      audience: messages.audience,
      toName: sql<string | null>`coalesce(${vendorEntries.businessName}, ${users.displayName})`,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.toId))
    .leftJoin(vendorEntries, and(eq(vendorEntries.showId, showId), eq(vendorEntries.email, users.email)))
    .where(isAnnouncementAt(showId))
    .orderBy(desc(messages.seq));

/** Vendors first, by business name or email; then collectors at the show, by display name. */
export async function findRecipients(db: Db, showId: string, q: string): Promise<Recipient[]> {
  const fits = (text: SQLWrapper): SQL => sql`strpos(lower(${text}), lower(${q})) > 0`;
  const vendors = await db
    .select({ id: vendorEntries.id, name: vendorEntries.businessName, email: vendorEntries.email })
    .from(vendorEntries)
    .where(
      and(
        eq(vendorEntries.showId, showId),
        ne(vendorEntries.status, 'denied'),
        isNotNull(vendorEntries.email),
        fits(sql`${vendorEntries.businessName} || ' ' || ${vendorEntries.email}`),
      ),
    )
    .orderBy(vendorEntries.businessName)
    .limit(MESSAGE_LIMITS.recipientsFound);
  const collectors = await db
    .select({ id: users.id, name: users.displayName, email: sql<null>`null` })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(eq(attendances.showId, showId), eq(attendances.role, 'collector'), isAttending, fits(searchedName(q))))
    .orderBy(users.displayName, users.id)
    .limit(MESSAGE_LIMITS.recipientsFound);
  return [...vendors, ...collectors].slice(0, MESSAGE_LIMITS.recipientsFound);
}

/** For an account that is being deleted. An organizer's announcements stay, since they carry the show's name and not a person's. */
export async function deleteMessagesOf(
  tx: Db,
  userId: string,
): Promise<{ toId: string | null; showId: string | null }[]> {
  const namesThem = and(eq(messages.fromId, userId), ne(messages.kind, 'organizer'));
  await tx.delete(messageReads).where(eq(messageReads.userId, userId));
  return tx
    .delete(messages)
    .where(or(eq(messages.toId, userId), namesThem))
    .returning({ toId: messages.toId, showId: messages.showId });
}

/** The messages that ask a show's organizer to decide on this person. Returns whether there were any. */
export async function deleteReviewRequests(tx: Db, showId: string, userId: string): Promise<boolean> {
  const isTheirs = and(eq(messages.fromId, userId), eq(messages.showId, showId), eq(messages.kind, 'review'));
  return (await tx.delete(messages).where(isTheirs).returning({ id: messages.id })).length > 0;
}
