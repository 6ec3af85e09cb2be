import { STAFF_RULES, type StaffMember, type Team } from '@card-show/core';

import type { Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { findProfile } from '../auth';
import type { StaffPlace } from '../shows/schema';
import { findAllStaffOf, writePlace, type VendorAtShow } from './queries';

export async function findStaffOf(db: Db, { showId, vendorId }: VendorAtShow): Promise<StaffMember[]> {
  return (await findAllStaffOf(db, { showId, vendorId })).flatMap(({ member, removed }) => (removed ? [] : member));
}

/** A table that never had staff has no team. */
export async function readTeam(db: Db, at: VendorAtShow): Promise<Team | undefined> {
  const all = await findAllStaffOf(db, at);
  if (all.length === 0) return undefined;
  const { id, displayName } = await findProfile(db, at.vendorId);
  return {
    vendor: { id, displayName },
    staff: all.flatMap(({ member, removed }) => (removed ? [] : member)),
    formerStaff: all.flatMap(({ member, removed }) => (removed ? member : [])),
  };
}

export async function requireRoomForStaff(db: Db, at: VendorAtShow): Promise<void> {
  if ((await findStaffOf(db, at)).length >= STAFF_RULES.maxAtTable) throw new Refusal('STAFF_FULL');
}

/** Someone was put on these vendors' staff or taken off, or came to their table or left it. */
export function teamsChanged({ events }: Transaction, showId: string, vendorIds: string[]): void {
  if (vendorIds.length === 0) return;
  events.changed('team', vendorIds);
  events.changed('roster', showId);
}

/** The caller has locked both people. */
export async function setOnStaff(transaction: Transaction, place: StaffPlace, isOn: boolean): Promise<void> {
  await writePlace(transaction.tx, place, !isOn);
  teamsChanged(transaction, place.showId, [place.vendorId]);
  transaction.events.changed('booth', place.userId);
  // A table offers nothing to its own staff.
  transaction.events.changed('wantOffers', place.showId);
}
