import { isOpenNow, type IsoTime, type Opening, type Show } from '@card-show/core';

import { formatClock, formatCount, formatDay, formatDayAndTime } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';

export const openingLine = ({ opensAt, closesAt }: Opening, timeZone: string): string =>
  `${formatDay(opensAt, timeZone)}, ${formatClock(opensAt, timeZone)} – ${formatClock(closesAt, timeZone)}`;

/** "Sat, Jan 9, 9:00 AM – 5:00 PM" or "Sat, Jan 9 – Sun, Jan 10", by the venue's clock. */
export function showDates({ startsAt, endsAt, timeZone }: Pick<Show, 'startsAt' | 'endsAt' | 'timeZone'>): string {
  const [first, last] = [formatDay(startsAt, timeZone), formatDay(endsAt, timeZone)];
  if (first !== last) return `${first} – ${last}`;
  return openingLine({ opensAt: startsAt, closesAt: endsAt }, timeZone);
}

/** Outside a show's opening hours, says so, and when they next begin. */
export function closedLine(show: Show, now: IsoTime): string | undefined {
  if (!show.hours?.length || isOpenNow(show, now)) return undefined;
  const next = show.hours
    .map(({ opensAt }) => opensAt)
    .sort()
    .find((opensAt) => opensAt > now);
  return next
    ? i18n.t('shows:lobby.closedUntil', { time: formatDayAndTime(next, show.timeZone) })
    : i18n.t('shows:lobby.closed');
}

const METRES = { km: 1000, miles: 1609.344 };
const deviceLocale = new Intl.NumberFormat().resolvedOptions().locale;

export function distanceAway(metres: number, locale = deviceLocale): string {
  const unit = /-(US|GB)\b/.test(locale) ? 'miles' : 'km';
  const exact = metres / METRES[unit];
  const rounded = exact < 10 ? Math.max(0.1, Math.round(exact * 10) / 10) : Math.round(exact);
  return i18n.t(`shows:list.${unit}`, { distance: formatCount(rounded) });
}
