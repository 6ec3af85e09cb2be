import type { Ask } from '@card-show/core';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { oncePer } from '../../../lib/oncePer';
import { offers, pings, type OfferRow } from '../../pings/schema';
import { wantAnswers, type WantAnswerRow } from '../schema';

/** An offer, with the ping or the want that it answers. */
export interface StoredOffer {
  offer: OfferRow;
  ping: Ask | null;
  answer: WantAnswerRow | null;
}

const selectStored = oncePer((db: Db) =>
  db
    .select({ offer: offers, ping: pings, answer: wantAnswers })
    .from(offers)
    .leftJoin(pings, eq(pings.id, offers.pingId))
    .leftJoin(wantAnswers, eq(wantAnswers.offerId, offers.id))
    .where(
      and(
        isAnyOf(offers.collectorId, sql.placeholder('collectorIds')),
        eq(offers.showId, sql.placeholder('showId')),
        or(isNotNull(offers.offeredById), offers.accepted, isNotNull(offers.heldUntil), isNotNull(offers.photoId)),
      ),
    )
    .orderBy(offers.createdAt, offers.id)
    .prepare('offers_to_collectors'),
);

/** The offers to these collectors that say more than the stock lists do, oldest first. */
export const findStoredOffers = (db: Db, at: { showId: string; collectorIds: string[] }): Promise<StoredOffer[]> =>
  selectStored(db).execute(at);

export async function insertWantAnswers(tx: Db, rows: WantAnswerRow[]): Promise<void> {
  await tx
    .insert(wantAnswers)
    .select(jsonRows(wantAnswers, JSON.stringify(rows)))
    .onConflictDoNothing();
}
