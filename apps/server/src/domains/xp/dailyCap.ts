import { addMs, DAY, type IsoTime } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { oncePer } from '../../lib/oncePer';
import { isPingAward } from './schema';

const { placeholder } = sql;

/** Longer than any day, whatever the clocks do. The cap itself keeps the rows in it few. */
const LOOK_BACK_MS = 2 * DAY;

export const lookBackFrom = (now: IsoTime): IsoTime => addMs(now, -LOOK_BACK_MS);

type RecentAwards = { timeZone: string; awards: [amount: number, createdAt: string][] | null } | null;

/** A person's ping awards after the placeholder `since`, with a show's time zone. */
export const recentAwards = (userId: SQLWrapper, showId: SQLWrapper): SQL<RecentAwards> => sql`(
  select json_build_object('timeZone', time_zone, 'awards', (
    select json_agg(json_build_array(amount, xp_awards.created_at)) from xp_awards
    where user_id = ${userId} and ${isPingAward} and xp_awards.created_at > ${placeholder('since')}))
  from shows where shows.id = ${showId})`;

const findRecent = oncePer((db: Db) =>
  db
    .select({ recent: recentAwards(placeholder('userId'), placeholder('showId')) })
    .from(sql`(select) one`)
    .prepare('recent_ping_awards'),
);

const dateIn = (timeZone: string, time: string): string =>
  formatISO(time, { representation: 'date', in: tz(timeZone) });

export function earnedToday(recent: RecentAwards, now: IsoTime): number {
  if (!recent?.awards) return 0;
  const today = dateIn(recent.timeZone, now);
  return recent.awards
    .filter(([, createdAt]) => dateIn(recent.timeZone, createdAt) === today)
    .reduce((sum, [amount]) => sum + amount, 0);
}

/** The XP that pings, at any show, have earned a person on the date that it is `now` at this show. */
export async function pingXpToday(db: Db, userId: string, showId: string, now: IsoTime): Promise<number> {
  const { recent } = only(await findRecent(db).execute({ userId, showId, since: lookBackFrom(now) }));
  return earnedToday(recent, now);
}
