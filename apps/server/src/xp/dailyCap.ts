import { addMs, DAY, type IsoTime } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { oncePer } from '../lib/context';
import { shows } from '../shows/schema';
import { isPingAward, xpAwards } from './schema';

const { placeholder } = sql;

/** Longer than any day, whatever the clocks do. The cap itself keeps the rows in it few. */
const LOOK_BACK_MS = 2 * DAY;

const findRecent = oncePer((db: Db) =>
  db
    .select({ timeZone: shows.timeZone, amount: xpAwards.amount, createdAt: xpAwards.createdAt })
    .from(xpAwards)
    .innerJoin(shows, eq(shows.id, placeholder('showId')))
    .where(and(eq(xpAwards.userId, placeholder('userId')), isPingAward, gt(xpAwards.createdAt, placeholder('since'))))
    .prepare('recent_ping_awards'),
);

const dateIn = (timeZone: string, time: IsoTime): string =>
  formatISO(time, { representation: 'date', in: tz(timeZone) });

/** The XP that pings, at any show, have earned a person on the date that it is `now` at this show. */
export async function pingXpToday(db: Db, userId: string, showId: string, now: IsoTime): Promise<number> {
  const recent = await findRecent(db).execute({ userId, showId, since: addMs(now, -LOOK_BACK_MS) });
  const today = recent[0] && dateIn(recent[0].timeZone, now);
  return recent
    .filter(({ timeZone, createdAt }) => dateIn(timeZone, createdAt) === today)
    .reduce((sum, { amount }) => sum + amount, 0);
}
