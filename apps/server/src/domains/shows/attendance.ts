import type { ShowRole } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { RoomMembership } from '../../context/events';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { findOpenAttendances } from './queries/attendances';
import type { AttendanceRole } from './schema';

interface CurrentAttendance {
  showId: string;
  roles: ShowRole[];
  /** Staff attend as vendors, at this vendor's table. */
  staffOf?: string;
}

/** The show that a person is at, and in which roles. */
export async function currentAttendance(db: Db, userId: string): Promise<CurrentAttendance | null> {
  const rows = await findOpenAttendances(db, userId);
  if (!rows[0]) return null;
  const roles = rows.map(({ role }) => (role === 'staff' ? 'vendor' : role));
  return { showId: rows[0].showId, roles, staffOf: rows.find(({ staffOf }) => staffOf)?.staffOf ?? undefined };
}

export async function readRoomMembership(db: Db, userId: string): Promise<RoomMembership> {
  const at = await currentAttendance(db, userId);
  return at && { showId: at.showId, vendor: at.roles.includes('vendor'), staffOf: at.staffOf };
}

/** Refuses unless the person is at the show, in `role` if one is given. For staff, ask about their vendor. */
export async function requireAttendance(
  db: Db,
  userId: string,
  showId: string,
  role?: ShowRole,
): Promise<CurrentAttendance> {
  const at = await currentAttendance(db, userId);
  if (at?.showId !== showId) throw new Refusal('NOT_ATTENDING');
  if (role && !at.roles.includes(role)) throw new Refusal('NOT_ATTENDING', `Join the show as a ${role} first`);
  if (role === 'vendor' && at.staffOf) throw new Refusal('VENDOR_ONLY');
  return at;
}

export function attendanceChanged({ events }: Transaction, showId: string, roles: AttendanceRole[]): void {
  events.changed(roles.includes('vendor') ? 'attendingVendors' : 'attendees', showId);
  if (roles.includes('staff')) events.changed('presence', showId);
}
