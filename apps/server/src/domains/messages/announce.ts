import { MESSAGE_LIMITS, type Announcement, type Recipient, type SentMessage } from '@card-show/core';
import { and, desc, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { users } from '../auth/schema';
import { ensureUser } from '../auth/users';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { isAttending } from '../shows/attendance';
import { attendances } from '../shows/schema';
import { requireOwnShow } from '../shows/shows';
import { messageColumns, postMessage, type Recipients } from './post';
import { messages } from './schema';

const sentBy = (actor: Actor, showId: string): SQL | undefined =>
  and(eq(messages.fromId, actor.id), eq(messages.showId, showId), eq(messages.kind, 'organizer'));

/** The account behind a roster entry or an attendee. A listed vendor who never signed in finds the message when they do. */
async function accountOf(transaction: Transaction, showId: string, toId: string): Promise<string> {
  const [entry] = await transaction.tx
    .select({ email: vendorEntries.email })
    .from(vendorEntries)
    .where(and(eq(vendorEntries.showId, showId), sql`${toId} in (${vendorEntries.id}, ${vendorEntries.userId})`));
  if (entry) return ensureUser(transaction, entry.email);
  const isHere = and(eq(attendances.showId, showId), eq(attendances.userId, toId), isAttending);
  if ((await transaction.tx.$count(attendances, isHere)) > 0) return toId;
  throw Refusal.field('toId', 'That person is not at this show');
}

export function announce(ctx: Context, actor: Actor, showId: string, draft: Announcement): Promise<{ id: string }> {
  const { id, audience, toId, body } = draft;
  return ctx.transact(async (transaction) => {
    const show = await requireOwnShow(transaction.tx, actor, showId, 'lock');
    const [earlier] = id ? await transaction.tx.select().from(messages).where(eq(messages.id, id)) : [];
    if (earlier?.fromId === actor.id && earlier.showId === showId) return earlier;
    if (earlier) throw Refusal.field('id', 'That id is in use');
    if (show.status === 'ended') throw new Refusal('SHOW_ENDED');
    if ((await transaction.tx.$count(messages, sentBy(actor, showId))) >= MESSAGE_LIMITS.perShow)
      throw new Refusal('TOO_MANY_MESSAGES');

    const broadcast: Recipients = audience === 'vendors' ? { vendors: showId } : { show: showId };
    const to = toId ? { user: await accountOf(transaction, showId, toId) } : broadcast;
    const title = `${show.name}${{ everyone: '', vendors: ', to vendors', user: ', to you' }[audience]}`;
    return postMessage(transaction, to, { id, showId, kind: 'organizer', title, body, fromId: actor.id });
  });
}

export async function listSent({ db }: Context, actor: Actor, showId: string): Promise<SentMessage[]> {
  await requireOwnShow(db, actor, showId);
  return db
    .select({
      ...messageColumns,
      audience: messages.audience,
      toName: sql<string | null>`coalesce(${vendorEntries.businessName}, ${users.displayName})`,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.toId))
    .leftJoin(vendorEntries, and(eq(vendorEntries.showId, showId), eq(vendorEntries.email, users.email)))
    .where(sentBy(actor, showId))
    .orderBy(desc(messages.seq));
}

/** Vendors first, by business name or email; then collectors at the show, by display name. */
export async function findRecipients({ db }: Context, actor: Actor, showId: string, q: string): Promise<Recipient[]> {
  await requireOwnShow(db, actor, showId);
  const fits = (text: SQLWrapper): SQL => sql`strpos(lower(${text}), lower(${q})) > 0`;
  const vendors = await db
    .select({ id: vendorEntries.id, name: vendorEntries.businessName, email: vendorEntries.email })
    .from(vendorEntries)
    .where(
      and(
        eq(vendorEntries.showId, showId),
        ne(vendorEntries.status, 'denied'),
        fits(sql`${vendorEntries.businessName} || ' ' || ${vendorEntries.email}`),
      ),
    )
    .orderBy(vendorEntries.businessName)
    .limit(MESSAGE_LIMITS.recipientsFound);
  const collectors = await db
    .select({ id: users.id, name: users.displayName, email: sql<null>`null` })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(eq(attendances.showId, showId), eq(attendances.role, 'collector'), isAttending, fits(users.displayName)))
    .orderBy(users.displayName)
    .limit(MESSAGE_LIMITS.recipientsFound);
  return [...vendors, ...collectors].slice(0, MESSAGE_LIMITS.recipientsFound);
}
