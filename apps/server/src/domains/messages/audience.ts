import { and, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { users } from '../auth/schema';
import type { Db } from '../../db/database';
import { isExpected } from '../floor/booths';
import { vendorEntries } from '../roster/schema';
import { attendances } from '../shows/schema';
import { messages } from './schema';

/** A vendor on the list who has yet to enter. Announcements reach them, since load-in notes go out before the doors open. */
const hasYetToEnter = (userId: SQLWrapper): SQL => sql`
  ${isExpected} and not exists (
    select from ${attendances}
    where ${attendances.userId} = ${userId} and ${attendances.showId} = ${vendorEntries.showId}
      and ${attendances.role} = 'vendor')`;

export async function expectedVendorIds(db: Db, showId: string): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(vendorEntries)
    .innerJoin(users, eq(users.email, vendorEntries.email))
    .where(and(eq(vendorEntries.showId, showId), hasYetToEnter(users.id)));
  return rows.map(({ id }) => id);
}

/**
 * Whether a message is in a person's inbox. A broadcast is there if they were at the show when it went out.
 * The organizer's announcements also reach those who join later, and vendors who are expected.
 */
export function isInInboxOf(userId: SQLWrapper, email: SQLWrapper): SQL {
  const query = new QueryBuilder({ casing: 'snake_case' });
  const isAnnouncement = sql`${messages.kind} = 'organizer'`;
  const direct = query.select({ id: messages.id }).from(messages).where(eq(messages.toId, userId));
  const heard = query
    .select({ id: messages.id })
    .from(attendances)
    .innerJoin(messages, and(eq(messages.showId, attendances.showId), isNull(messages.toId)))
    .where(
      sql`${attendances.userId} = ${userId}
        and (${messages.audience} = 'everyone' or ${attendances.role} = 'vendor')
        and (${isAnnouncement} or ${attendances.joinedAt} <= ${messages.sentAt})
        and (${attendances.leftAt} is null or ${attendances.leftAt} >= ${messages.sentAt})`,
    );
  const ahead = query
    .select({ id: messages.id })
    .from(vendorEntries)
    .innerJoin(messages, and(eq(messages.showId, vendorEntries.showId), isNull(messages.toId)))
    .where(and(eq(vendorEntries.email, email), isAnnouncement, hasYetToEnter(userId)));
  // As an array, the ids are found first and by index, whatever the planner guesses about their number.
  return sql`${messages.id} = any(array(${direct.unionAll(heard).unionAll(ahead)}))`;
}
