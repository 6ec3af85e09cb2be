import type { Attendance, ShowRole } from '@card-show/core';
import { and, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import { readBooth } from '../floor/booths';
import { images } from '../images/schema';
import type { RoomMembership } from '../../context/outbox';
import { Refusal } from '../../lib/refusal';
import { isAttending } from './queries/attendances';
import { attendances, shows } from './schema';
import { describeShow, hasFloorPlan, showColumns } from './shows';

export { isAttending };

const findOpen = sharedLookup(
  (db) =>
    db
      .select({ userId: attendances.userId, showId: attendances.showId, role: attendances.role })
      .from(attendances)
      .where(and(isAnyOf(attendances.userId, sql.placeholder('keys')), isAttending))
      .orderBy(attendances.role)
      .prepare('open_attendances'),
  (row) => row.userId,
);

/** The show that a person is at, and in which roles. */
export async function currentAttendance(db: Db, userId: string): Promise<{ showId: string; roles: ShowRole[] } | null> {
  const rows = await findOpen(db, userId);
  return rows[0] ? { showId: rows[0].showId, roles: rows.map(({ role }) => role) } : null;
}

export async function readRoomMembership(db: Db, userId: string): Promise<RoomMembership> {
  const at = await currentAttendance(db, userId);
  return at && { showId: at.showId, vendor: at.roles.includes('vendor') };
}

/** Refuses unless the person is at the show, in `role` if one is given. */
export async function requireAttendance(db: Db, userId: string, showId: string, role?: ShowRole): Promise<void> {
  const at = await currentAttendance(db, userId);
  if (at?.showId !== showId) throw new Refusal('NOT_ATTENDING');
  if (role && !at.roles.includes(role)) throw new Refusal('NOT_ATTENDING', `Join the show as a ${role} first`);
}

const findShow = sharedLookup(
  (db) =>
    db
      .select(showColumns)
      .from(shows)
      .leftJoin(images, hasFloorPlan)
      .where(isAnyOf(shows.id, sql.placeholder('keys')))
      .prepare('attended_show'),
  (row) => row.show.id,
);

export async function readAttendance(db: Db, userId: string): Promise<Attendance | null> {
  const at = await currentAttendance(db, userId);
  const [row] = at ? await findShow(db, at.showId) : [];
  if (!at || !row) return null;
  const booth = at.roles.includes('vendor') ? await readBooth(db, at.showId, userId) : null;
  return { show: describeShow(row), roles: at.roles, booth };
}
