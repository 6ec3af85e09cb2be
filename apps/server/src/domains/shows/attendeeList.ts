import { ATTENDEES_PER_PAGE, type Attendee, type AttendeeGroup, type ShowRole } from '@card-show/core';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Context } from '../../context/context';
import { attendsAsVendor } from '../roster/roster';
import { vendorEntries } from '../roster/schema';
import { isAttending } from './attendance';
import { attendances, removals } from './schema';
import { requireOwnShow } from './shows';

type IdRange = [from: string, to: string];

/** Ids are random, so each range holds about a quarter of a hall. Pings get their turn on the embedded database in between. */
const ID_RANGES = ['03', '47', '8b', 'cf'].map(([from = '', to = '']): IdRange => [
  from.padEnd(32, '0'),
  to.padEnd(32, 'f'),
]);

const byName = sql`lower(${users.displayName}), ${users.id}`;

const isHere = (showId: string): SQL | undefined => and(eq(attendances.showId, showId), isAttending);

const isOwnBooth = (showId: string): SQL | undefined =>
  and(eq(vendorEntries.showId, showId), eq(vendorEntries.userId, users.id), attendsAsVendor);

function membersOf(showId: string, group: AttendeeGroup, range: IdRange): SQL {
  if (group === 'removed')
    return sql`select user_id from ${removals} where ${and(eq(removals.showId, showId), between(removals.userId, ...range))}`;
  const roles: ShowRole[] = group === 'everyone' ? ['collector', 'vendor'] : [group];
  const where = and(isHere(showId), inArray(attendances.role, roles), between(attendances.userId, ...range));
  return sql`select user_id from ${attendances} where ${where}`;
}

/** How many of the members fit the search, and the first `limit` of them by name. */
async function findFirst(
  db: Db,
  showId: string,
  members: SQL,
  q: string,
  limit: number,
): Promise<{ ids: string[]; total: number }> {
  const names = sql`lower(concat_ws(' ', ${users.displayName}, ${vendorEntries.businessName}))`;
  const { rows } = await db.execute<{ ids: string[]; total: number }>(sql`
    with found as materialized (
      select ${users.id}, ${users.displayName} from ${users} left join ${vendorEntries} on ${isOwnBooth(showId)}
      where ${users.id} = any(array(${members})) ${q ? sql`and strpos(${names}, lower(${q})) > 0` : undefined})
    select (select count(*)::int from found) as total,
      to_json(array(select id from found users order by ${byName} limit ${limit})) as ids`);
  return only(rows);
}

export async function listAttendees(
  { db }: Context,
  actor: Actor,
  showId: string,
  { group, q, page }: { group: AttendeeGroup; q: string; page: number },
): Promise<{ attendees: Attendee[]; total: number }> {
  await requireOwnShow(db, actor, showId);
  const parts = [];
  for (const range of ID_RANGES)
    parts.push(await findFirst(db, showId, membersOf(showId, group, range), q, page * ATTENDEES_PER_PAGE));

  const attendees = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      businessName: vendorEntries.businessName,
      roles: sql<ShowRole[]>`(
        select coalesce(json_agg(${attendances.role} order by ${attendances.role}), '[]')
        from ${attendances} where ${and(isHere(showId), eq(attendances.userId, users.id))})`,
    })
    .from(users)
    .leftJoin(vendorEntries, isOwnBooth(showId))
    .where(
      isAnyOf(
        users.id,
        parts.flatMap(({ ids }) => ids),
      ),
    )
    .orderBy(byName)
    .limit(ATTENDEES_PER_PAGE)
    .offset((page - 1) * ATTENDEES_PER_PAGE);
  return { attendees, total: parts.reduce((sum, { total }) => sum + total, 0) };
}
