import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import type { Db } from '../../../db/database';
import { deals, ratings } from '../../deals/schema';
import { pings } from '../../pings/schema';
import { attendances, shows as showRows } from '../../shows/schema';

type Given = { raterId: string; stars: number | null; reasons: string[] };

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function recount(given: Given[]) {
  const voices = [...new Set(given.map(({ raterId }) => raterId))].map((id) =>
    given.filter(({ raterId }) => raterId === id),
  );
  const means = voices.map((voice) => mean(voice.map(({ stars }) => stars!)));
  const saying = (reason: string) => voices.filter((voice) => voice.some(({ reasons }) => reasons.includes(reason)));
  return {
    reputation: {
      count: given.length,
      people: voices.length,
      average: given.length > 0 ? expect.closeTo(mean(means), 8) : null,
    },
    spread: [1, 2, 3, 4, 5].map((stars) => means.filter((own) => own >= stars - 0.5 && own < stars + 0.5).length),
    reasons: [...new Set(given.flatMap(({ reasons }) => reasons))]
      .map((reason) => [reason, saying(reason).length])
      .sort(),
  };
}

/**
 * What the written rules give one person, from the stored causes alone. It shares no constant or date code with the
 * server, and never reads the ledger. All of the person's shows must be in `timeZone`.
 */
export async function workOut(db: Db, userId: string, timeZone: string, now: number) {
  const visits = await db.select().from(attendances).where(eq(attendances.userId, userId));
  const shows = new Set(visits.filter(({ role }) => role === 'collector').map(({ showId }) => showId));

  const answeredOn = new Map<string, number>();
  for (const { firstHaveAt } of await db.select().from(pings).where(eq(pings.collectorId, userId))) {
    const day = firstHaveAt && new Date(firstHaveAt).toLocaleDateString('en-US', { timeZone });
    if (day) answeredOn.set(day, (answeredOn.get(day) ?? 0) + 1);
  }
  const fromPings = [...answeredOn.values()].reduce((sum, answered) => sum + Math.min(50, 5 * answered), 0);

  async function ratingsOnDeals(side: 'vendorId' | 'collectorId') {
    const rows = await db
      .select({ rating: ratings, show: showRows })
      .from(deals)
      .innerJoin(ratings, eq(ratings.dealId, deals.id))
      .innerJoin(showRows, eq(showRows.id, deals.showId))
      .where(eq(deals[side], userId));
    const given = rows.filter(({ rating }) => rating.stars);
    return given.map(({ rating: { dealId, raterId, stars, reasons }, show: { endsAt, endedAt } }) => {
      const isUnanswered = !given.some(({ rating }) => rating.dealId === dealId && rating.raterId === userId);
      const overAt = endedAt ? Date.parse(endedAt) : Date.parse(endsAt) + 3_600_000;
      return { raterId, stars, reasons, isUnanswered, isHidden: isUnanswered && now < overAt + 86_400_000 };
    });
  }
  const [sold, bought] = [await ratingsOnDeals('vendorId'), await ratingsOnDeals('collectorId')];
  const xpFor = (rows: typeof sold) => 20 * rows.filter(({ stars }) => stars === 4 || stars === 5).length;
  const received = (counts: (rating: (typeof sold)[number]) => boolean) => ({
    vendor: recount(sold.filter((rating) => rating.raterId !== userId && counts(rating))),
    collector: recount(bought.filter((rating) => rating.raterId !== userId && counts(rating))),
  });

  return {
    xp: 10 * shows.size + fromPings + xpFor(sold),
    /** The parts of that from ratings that they have not answered, and from those that they still can. */
    unanswered: xpFor(sold.filter(({ isUnanswered }) => isUnanswered)),
    hidden: xpFor(sold.filter(({ isHidden }) => isHidden)),
    toOthers: received(() => true),
    toThemselves: received(({ isHidden }) => !isHidden),
    hitCap: [...answeredOn.values()].some((answered) => answered > 10),
  };
}
