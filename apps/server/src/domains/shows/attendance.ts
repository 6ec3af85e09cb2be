import type { ShowRole } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { RoomMembership } from '../../context/events';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { findOpenAttendances } from './queries/attendances';

/** The show that a person is at, and in which roles. */
export async function currentAttendance(db: Db, userId: string): Promise<{ showId: string; roles: ShowRole[] } | null> {
  const rows = await findOpenAttendances(db, userId);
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

export function attendanceChanged({ events }: Transaction, showId: string, roles: ShowRole[]): void {
  events.changed(roles.includes('vendor') ? 'attendingVendors' : 'attendees', showId);
}
