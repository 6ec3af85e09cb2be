import type { IsoTime } from '@card-show/core';

import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { findShow } from '../shows';
import type { ShowRow } from '../shows/schema';
import { findStays, type VendorAtShow } from './queries/vendor';

export interface Selling {
  show: ShowRow;
  stays: { joinedAt: IsoTime; leftAt: IsoTime | null }[];
  firstJoinedAt: IsoTime;
}

/** A vendor's results are theirs from when they first enter a show, and stay so after they leave and after it ends. */
export async function requireSoldAt(db: Db, at: VendorAtShow): Promise<Selling> {
  const [show, stays] = await Promise.all([findShow(db, at.showId), findStays(db, at)]);
  const [firstJoinedAt] = stays.map(({ joinedAt }) => joinedAt).sort();
  if (!show || !firstJoinedAt) throw new Refusal('NOT_ATTENDING', 'You have not been a vendor at that show');
  return { show, stays, firstJoinedAt };
}
