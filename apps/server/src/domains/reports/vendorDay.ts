import { toIso, type IsoTime, type VendorDay } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { findHiddenDealIds } from '../deals';
import { countAnswers, findSaleTimes, sumSales, sumXp, type Span, type VendorAtShow } from './queries/vendor';
import { requireSoldAt, type Selling } from './soldAt';

/** The venue's days on which the vendor was at the show, or sold something there, in order. */
function daysOf({ show, stays }: Selling, saleTimes: IsoTime[], now: IsoTime): (Span & { date: string })[] {
  const atVenue = { in: tz(show.timeZone) };
  const lastMoment = Date.parse(show.endsAt) - 1;
  const attended = stays.flatMap(({ joinedAt: start, leftAt }) =>
    eachDayOfInterval({ start, end: max([start, min([leftAt ?? now, lastMoment])]) }, atVenue),
  );
  const starts = new Set([...attended, ...saleTimes].map((time) => startOfDay(time, atVenue).getTime()));
  return [...starts]
    .sort((a, b) => a - b)
    .map((start) => ({
      date: formatISO(start, { representation: 'date', ...atVenue }),
      from: toIso(start),
      to: toIso(startOfDay(addDays(start, 1, atVenue)).getTime()),
    }));
}

/** One day's results: by default, those of the vendor's latest day at the show. */
export async function readVendorDay(ctx: Context, at: VendorAtShow, date?: string): Promise<VendorDay> {
  const { db } = ctx;
  const selling = await requireSoldAt(db, at);
  const days = daysOf(selling, await findSaleTimes(db, at), ctx.now());
  const day = date ? days.find((some) => some.date === date) : days.at(-1);
  if (!day) throw Refusal.field('date', 'You were not at the show on that day');

  const { takings, cardsSold } = await sumSales(db, at, day);
  // Ratings go on after the show, and their XP counts for its last day.
  const earning = day === days.at(-1) ? { from: day.from } : day;
  return {
    date: day.date,
    dates: days.map((some) => some.date),
    takings: { ...takings, currency: selling.show.currency },
    cardsSold,
    ...(await countAnswers(db, at, day)),
    xp: await sumXp(db, at, earning, await findHiddenDealIds(ctx, at.vendorId)),
  };
}
