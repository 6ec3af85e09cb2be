import { isListed, metresBetween, placeFix, showPhase, type Fix, type IsoTime, type ListedShow } from '@card-show/core';

import { toWallClock } from '../../../components/ui/wallClock';
import { deviceTimeZone } from '../../../lib/format';

export interface NearbyShow {
  show: ListedShow;
  live: boolean;
  /** Null while the position is unknown. */
  metres: number | null;
  inside: boolean;
  /** The position is too rough to tell. */
  maybeInside: boolean;
}

/** Reading a zone's clock is slow, and the list is sorted again every few seconds. */
const firstDays = new WeakMap<ListedShow, string>();

function firstDayOf(show: ListedShow): string {
  const day = firstDays.get(show) ?? toWallClock(show.startsAt, show.timeZone).slice(0, 10);
  firstDays.set(show, day);
  return day;
}

/** As far as someone might drive for a show. */
const IN_REACH_M = 300_000;

const continentOf = (timeZone: string): string | undefined => timeZone.split('/')[0];

/**
 * Shows in reach, and then the others. Each part has live shows first, then goes day by day, the nearest first.
 * With no position, the device's time zone tells the continent. The position never leaves the device.
 */
export function nearbyShows(shows: readonly ListedShow[], position: Fix | null, now: IsoTime): NearbyShow[] {
  const continent = continentOf(deviceTimeZone());
  return shows
    .filter((show) => isListed(show, now))
    .map((show) => {
      const live = showPhase(show, now) === 'live';
      const metres = position && metresBetween(position, show);
      const place = position && placeFix(position, show);
      const day = live ? '' : firstDayOf(show);
      const far = metres === null ? continentOf(show.timeZone) !== continent : metres > IN_REACH_M;
      return {
        far: Number(far),
        day,
        nearby: { show, live, metres, inside: place === 'inside', maybeInside: place === 'unsure' },
      };
    })
    .sort((a, b) => a.far - b.far || a.day.localeCompare(b.day) || (a.nearby.metres ?? 0) - (b.nearby.metres ?? 0))
    .map(({ nearby }) => nearby);
}
