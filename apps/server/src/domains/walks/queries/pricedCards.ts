import type { IsoTime } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { pricedCards, type PricedCardsRow } from '../schema';

const { collectorId, showId } = pricedCards;

const selectPriced = oncePer((db: Db) =>
  db
    .select()
    .from(pricedCards)
    .where(and(isAnyOf(collectorId, sql.placeholder('collectorIds')), eq(showId, sql.placeholder('showId'))))
    .prepare('priced_cards'),
);

export const findPricedCards = (db: Db, at: { showId: string; collectorIds: string[] }): Promise<PricedCardsRow[]> =>
  selectPriced(db).execute(at);

export async function writePricedCards(tx: Db, rows: PricedCardsRow[]): Promise<void> {
  await tx
    .insert(pricedCards)
    .values(rows)
    .onConflictDoUpdate({ target: [collectorId, showId], set: { cards: sql`excluded.cards` } });
}

export async function forgetPricedCardsOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(pricedCards).where(eq(collectorId, userId));
}

export async function deletePricedCardsAtShowsOverBy(db: Db, time: IsoTime): Promise<void> {
  await db.delete(pricedCards).where(sql`${showId} in (select id from shows where ends_at <= ${time})`);
}
