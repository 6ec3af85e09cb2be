import { askKey, REPORT_RULES, type Lacked } from '@card-show/core';

import type { Context } from '../../context/context';
import { groupBy, inBatches } from '../../lib/lists';
import { matchVendor } from '../inventory';
import { mostAsked, readDemand, withAsks } from './demand';
import { findAnswers, type VendorAtShow } from './queries/vendor';
import { requireSoldAt } from './soldAt';

/** How many of a show's most common asks are held against the vendor's stock, and how many at once. */
const ASKS = { checked: 500, atOnce: 100 };

/**
 * What people pinged at a show that a vendor lacked, most asked first. Where the vendor answered, their word counts.
 * Where they did not, it goes by their stock as it is now.
 */
export async function readLacked(ctx: Context, at: VendorAtShow): Promise<Lacked> {
  const { db } = ctx;
  const asOf = ctx.now();
  const { firstJoinedAt } = await requireSoldAt(db, at);
  const { byAsk } = await readDemand(db, at.showId);
  const answers = groupBy(await findAnswers(db, at, firstJoinedAt), ({ ask }) => ask);
  const common = [...byAsk].sort(([, a], [, b]) => b.people.size - a.people.size).slice(0, ASKS.checked);

  const lacked = [];
  for (const batch of inBatches(common, ASKS.atOnce)) {
    const asked = await withAsks(
      db,
      batch.map(([key, askers]) => ({ ...askers, answered: answers.get(key) ?? [] })),
    );
    const matches = await matchVendor(
      ctx,
      at.vendorId,
      asked.map(({ ask }) => ask),
    );
    for (const [place, { answered, ...askers }] of asked.entries()) {
      const people = new Set(matches[place] ? answered.map(({ collectorId }) => collectorId) : askers.people);
      for (const { collectorId, madeOffer } of answered) if (madeOffer) people.delete(collectorId);
      people.delete(at.vendorId);
      if (people.size > 0) lacked.push({ ...askers, people });
    }
  }
  const cards = mostAsked(lacked, ({ ask }) => askKey(ask), REPORT_RULES.cardsListed);
  return { cards: cards.map(({ ask, people }) => ({ ...ask, people: people.size })), asOf };
}
