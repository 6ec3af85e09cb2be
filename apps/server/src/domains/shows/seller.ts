// The vendor whom a person acts for.
import type { Actor, Seller } from '../../context/context';
import type { Audience } from '../../context/events';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { currentAttendance } from './attendance';
import { findStaffPlaces } from './queries/staff';

export const asThemselves = (actor: Actor): Seller => ({ ...actor, vendorId: actor.id });

export async function asSeller(db: Db, actor: Actor): Promise<Seller> {
  const at = await currentAttendance(db, actor.id);
  return at?.staffOf ? { ...actor, vendorId: at.staffOf, staffAt: at.showId } : asThemselves(actor);
}

/** At any other show, staff act for nobody but themselves. */
export const vendorIdAt = ({ id, vendorId, staffAt }: Seller, showId: string | null): string =>
  staffAt === showId ? vendorId : id;

export function requireNotStaff({ staffAt }: Seller, message?: string): void {
  if (staffAt) throw new Refusal('VENDOR_ONLY', message);
}

/** What a table is told of who did something: nothing, where it was the vendor. */
export const staffIdOf = (personId: string | null, vendorId: string): { staffId?: string } =>
  personId && personId !== vendorId ? { staffId: personId } : {};

/** The vendor on whose staff a person is at a show, also while they walk it as a collector. */
export async function findVendorWorkedFor(db: Db, userId: string, showId: string): Promise<string | undefined> {
  return (await findStaffPlaces(db, [userId])).find((place) => place.showId === showId)?.vendorId;
}

/** Nobody buys from or rates the table that they run or work. */
export const isOwnTable = async (
  db: Db,
  userId: string,
  { vendorId, showId }: { vendorId: string; showId: string },
): Promise<boolean> => userId === vendorId || (await findVendorWorkedFor(db, userId, showId)) === vendorId;

/** Who hears of a vendor's business at a show. Staff hear only of the show that they work. */
export async function tableAudience(db: Db, vendorId: string, showId: string | null): Promise<Audience> {
  const at = await currentAttendance(db, vendorId);
  return at && at.showId !== showId ? { user: vendorId } : { table: vendorId };
}
