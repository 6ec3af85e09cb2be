import { addMs, DAY, type IsoTime } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';

import type { RecentPingAwards } from './queries';

/** Longer ago than any day is long, whatever the clocks do. The cap itself keeps the awards since then few. */
export const lookBackFrom = (now: IsoTime): IsoTime => addMs(now, -2 * DAY);

const dateIn = (timeZone: string, time: string): string =>
  formatISO(time, { representation: 'date', in: tz(timeZone) });

/** The XP that pings, at any show, have earned a person on the date that it is `now` at this show. */
export function pingXpToday(recent: RecentPingAwards, now: IsoTime): number {
  if (!recent?.awards) return 0;
  const today = dateIn(recent.timeZone, now);
  return recent.awards
    .filter(({ createdAt }) => dateIn(recent.timeZone, createdAt) === today)
    .reduce((sum, { amount }) => sum + amount, 0);
}
