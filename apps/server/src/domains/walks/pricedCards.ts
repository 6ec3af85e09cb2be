import { randomUUID } from 'node:crypto';

import { anyPrintingKey, WALK_RULES, type Ask } from '@card-show/core';

import type { Context } from '../../context/context';
import type { Db } from '../../db/database';
import { lockPeople } from '../auth';
import { findPricedCards, writePricedCards } from './queries/pricedCards';
import type { PricedCardsRow } from './schema';

export const pricedAs = ({ card, anyPrinting }: Ask): string => (anyPrinting ? anyPrintingKey(card) : card.id);

/**
 * Counts these lists' cards toward their collectors' limits, so that a list cannot be used to read the hall's prices.
 * Returns each collector's row. A card that is not in it is past the limit.
 */
export async function countPricedCards(
  ctx: Context,
  showId: string,
  lists: { collectorId: string; wants: Ask[] }[],
): Promise<PricedCardsRow[]> {
  const collectorIds = lists.map(({ collectorId }) => collectorId);

  async function count(db: Db): Promise<{ rows: PricedCardsRow[]; grown: PricedCardsRow[] }> {
    const stored = await findPricedCards(db, { showId, collectorIds });
    const grown: PricedCardsRow[] = [];
    const rows = lists.map(({ collectorId, wants }) => {
      const { cards = [], secret = randomUUID() } = stored.find((row) => row.collectorId === collectorId) ?? {};
      const all = [...new Set([...cards, ...wants.map(pricedAs)])].slice(0, WALK_RULES.maxCardsPriced);
      const row = { collectorId, showId, secret, cards: all };
      if (all.length > cards.length) grown.push(row);
      return row;
    });
    return { rows, grown };
  }

  const unlocked = await count(ctx.db);
  if (unlocked.grown.length === 0) return unlocked.rows;
  return ctx.transact(async ({ tx }) => {
    await lockPeople(tx, ...collectorIds);
    const { rows, grown } = await count(tx);
    if (grown.length > 0) await writePricedCards(tx, grown);
    return rows;
  });
}
