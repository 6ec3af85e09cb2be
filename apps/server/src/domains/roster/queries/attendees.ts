import { ATTENDEES_PER_PAGE, type Attendee, type AttendeeGroup } from '@card-show/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { searchedName } from '../../auth';
import { users } from '../../auth/schema';
import { isAttending, isSellerAttendance } from '../../shows';
import { attendances, removals } from '../../shows/schema';
import { vendorEntries } from '../schema';

export interface AttendeeSearch {
  group: AttendeeGroup;
  q: string;
  page: number;
}

const byName = sql`lower(${users.displayName}), ${users.id}`;

const isHere = (showId: string): SQL | undefined => and(eq(attendances.showId, showId), isAttending);

/** Staff go by their vendor's. */
function isOwnBooth(showId: string): SQL | undefined {
  const vendorId = sql`(
    select coalesce(staff_of, user_id) from ${attendances}
    where ${and(isHere(showId), isSellerAttendance, eq(attendances.userId, users.id))})`;
  return and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, vendorId));
}

function membersOf(showId: string, group: AttendeeGroup): SQL {
  // Someone who was removed may have made a new account since.
  const accountNow = sql`coalesce((select id from ${users} where email = ${removals.email}), ${removals.userId})`;
  if (group === 'removed') return sql`select ${accountNow} from ${removals} where ${eq(removals.showId, showId)}`;
  const inRole = { everyone: undefined, vendor: isSellerAttendance, collector: eq(attendances.role, 'collector') }[
    group
  ];
  return sql`select user_id from ${attendances} where ${and(isHere(showId), inRole)}`;
}

/** How many people fit the search, and who is on the page. */
async function findPage(
  db: Db,
  showId: string,
  { group, q, page }: AttendeeSearch,
): Promise<{ ids: string[]; total: number }> {
  const names = sql`lower(concat_ws(' ', ${searchedName(q)}, ${vendorEntries.businessName}))`;
  const { rows } = await db.execute<{ ids: string[]; total: number }>(sql`
    with found as materialized (
      select ${users.id}, ${users.displayName} from ${users} left join ${vendorEntries} on ${isOwnBooth(showId)}
      where ${users.id} = any(array(${membersOf(showId, group)})) ${q ? sql`and strpos(${names}, lower(${q})) > 0` : undefined})
    select (select count(*)::int from found) as total,
      to_json(array(
        select id from found users order by ${byName}
        limit ${ATTENDEES_PER_PAGE} offset ${(page - 1) * ATTENDEES_PER_PAGE})) as ids`);
  return only(rows);
}

export async function findAttendees(
  db: Db,
  showId: string,
  search: AttendeeSearch,
): Promise<{ attendees: Attendee[]; total: number }> {
  const { ids, total } = await findPage(db, showId, search);
  const attendees = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      businessName: vendorEntries.businessName,
      roles: sql<Attendee['roles']>`(
        select coalesce(json_agg(${attendances.role} order by ${attendances.role}), '[]')
        from ${attendances} where ${and(isHere(showId), eq(attendances.userId, users.id))})`,
    })
    .from(users)
    .leftJoin(vendorEntries, isOwnBooth(showId))
    .where(isAnyOf(users.id, ids))
    .orderBy(byName);
  return { attendees, total };
}
