import { eq } from 'drizzle-orm';

import type { Db } from '../../../db/database';
import { deals, ratings } from '../../deals/schema';
import { pings } from '../../pings/schema';
import { attendances } from '../../shows/schema';

/**
 * What the written rules give one person, from the stored causes alone. It shares no constant or date code with the
 * server, and never reads the ledger. All of the person's shows must be in `timeZone`.
 */
export async function workOut(db: Db, userId: string, timeZone: string) {
  const visits = await db.select().from(attendances).where(eq(attendances.userId, userId));
  const shows = new Set(visits.filter(({ role }) => role === 'collector').map(({ showId }) => showId));

  const answeredOn = new Map<string, number>();
  for (const { firstHaveAt } of await db.select().from(pings).where(eq(pings.collectorId, userId))) {
    const day = firstHaveAt && new Date(firstHaveAt).toLocaleDateString('en-US', { timeZone });
    if (day) answeredOn.set(day, (answeredOn.get(day) ?? 0) + 1);
  }
  const fromPings = [...answeredOn.values()].reduce((sum, answered) => sum + Math.min(50, 5 * answered), 0);

  const ratingsOnDeals = (side: 'vendorId' | 'collectorId') =>
    db
      .select({ by: ratings.role, stars: ratings.stars })
      .from(deals)
      .innerJoin(ratings, eq(ratings.dealId, deals.id))
      .where(eq(deals[side], userId));
  const [sold, bought] = [await ratingsOnDeals('vendorId'), await ratingsOnDeals('collectorId')];
  const spread = (rows: typeof sold, from: string) =>
    [1, 2, 3, 4, 5].map((value) => rows.filter(({ by, stars }) => by === from && stars === value).length);

  return {
    xp: 10 * shows.size + fromPings + 20 * sold.filter(({ stars }) => stars === 4 || stars === 5).length,
    spreads: { vendor: spread(sold, 'collector'), collector: spread(bought, 'vendor') },
    hitCap: [...answeredOn.values()].some((answered) => answered > 10),
  };
}
