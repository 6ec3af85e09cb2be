import { and, eq, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { Db } from '../../../db/database';
import { users } from '../../auth/schema';
import { isExpected } from '../../roster';
import { vendorEntries } from '../../roster/schema';
import { attendances, shows } from '../../shows/schema';
import { messages } from '../schema';

/** Announcements reach these vendors wherever they are, since load-in notes go out while the doors are shut. */
export async function findExpectedVendorIds(db: Db, showId: string): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(vendorEntries)
    .innerJoin(users, eq(users.email, vendorEntries.email))
    .where(and(eq(vendorEntries.showId, showId), isExpected));
  return rows.map(({ id }) => id);
}

/**
 * Whether a message is in a person's inbox. A broadcast is there if they were at the show when it went out.
 * The organizer's announcements also reach those who join later, and listed and approved vendors who are not there.
 */
export function isInInboxOf(userId: SQLWrapper): SQL {
  const query = new QueryBuilder({ casing: 'snake_case' });
  const email = query.select({ email: users.email }).from(users).where(eq(users.id, userId));
  const isAnnouncement = sql`${messages.kind} = 'organizer'`;
  const direct = query.select({ id: messages.id }).from(messages).where(eq(messages.toId, userId));
  const asAttendee = query
    .select({ id: messages.id })
    .from(attendances)
    .innerJoin(messages, and(eq(messages.showId, attendances.showId), isNull(messages.toId)))
    .where(
      sql`${attendances.userId} = ${userId}
        and (${messages.audience} = 'everyone' or ${attendances.role} <> 'collector')
        and (${isAnnouncement} or ${attendances.joinedAt} <= ${messages.sentAt})
        and (${attendances.leftAt} is null or ${attendances.leftAt} >= ${messages.sentAt})`,
    );
  const asExpectedVendor = query
    .select({ id: messages.id })
    .from(vendorEntries)
    .innerJoin(shows, eq(shows.id, vendorEntries.showId))
    .innerJoin(messages, and(eq(messages.showId, vendorEntries.showId), isNull(messages.toId)))
    .where(and(eq(vendorEntries.email, email), isAnnouncement, isExpected, ne(shows.status, 'draft')));
  // As an array, the ids are found first and by index, whatever the planner guesses about their number.
  return sql`${messages.id} = any(array(${direct.unionAll(asAttendee).unionAll(asExpectedVendor)}))`;
}
