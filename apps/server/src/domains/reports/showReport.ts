import { REPORT_RULES, type ShowReport } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { batchedRead } from '../../lib/batched';
import { requireOwnShow } from '../shows';
import { mostAsked, readDemand, withAsks } from './demand';
import { countDeals, countEverJoined, countWalkUpSales } from './queries/show';

// One part after another, so that a ping never waits behind more than one statement.
const buildReport = batchedRead(async ({ db, now }: Context, showId): Promise<ShowReport> => {
  const asOf = now();
  const { byHour, byAsk } = await readDemand(db, showId);
  const asks = [...byAsk].map(([ask, askers]) => ({ ...askers, cardId: ask.slice(0, ask.indexOf(' ')) }));
  const cards = await withAsks(
    db,
    mostAsked(asks, ({ cardId }) => cardId, REPORT_RULES.cardsListed),
  );
  const { deals, sold } = await countDeals(db, showId);
  const walkUpSales = await countWalkUpSales(db, showId);
  return {
    collectors: await countEverJoined(db, showId, 'collector'),
    vendors: await countEverJoined(db, showId, 'vendor'),
    pings: byHour.reduce((sum, { pings }) => sum + pings, 0),
    answered: byHour.reduce((sum, { answered }) => sum + answered, 0),
    deals,
    sales: sold + walkUpSales,
    walkUpSales,
    pingsByHour: byHour,
    mostAsked: cards.map(({ ask, people }) => ({ card: ask.card, people: people.size })),
    asOf,
  };
});

/** Counts alone: it holds no name, price or takings. */
export async function readShowReport(ctx: Context, actor: Actor, showId: string): Promise<ShowReport> {
  await requireOwnShow(ctx.db, actor, showId);
  return buildReport(ctx, showId);
}
