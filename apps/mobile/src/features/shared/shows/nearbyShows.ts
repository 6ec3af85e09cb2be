import {
  isInsideFence,
  isListed,
  metresBetween,
  showPhase,
  type IsoTime,
  type ListedShow,
  type Position,
} from '@card-show/core';

import { toWallClock } from '../../../components/ui/wallClock';

export interface NearbyShow {
  show: ListedShow;
  live: boolean;
  /** Null while the position is unknown. */
  metres: number | null;
  inside: boolean;
}

/** Reading a zone's clock is slow, and the list is sorted again every few seconds. */
const firstDays = new WeakMap<ListedShow, string>();

function firstDayOf(show: ListedShow): string {
  const day = firstDays.get(show) ?? toWallClock(show.startsAt, show.timeZone).slice(0, 10);
  firstDays.set(show, day);
  return day;
}

/** Live shows first, then day by day, and the nearest first within each. The position never leaves the device. */
export function nearbyShows(shows: readonly ListedShow[], position: Position | null, now: IsoTime): NearbyShow[] {
  return shows
    .filter((show) => isListed(show, now))
    .map((show) => {
      const live = showPhase(show, now) === 'live';
      const metres = position && metresBetween(position, show);
      const day = live ? '' : firstDayOf(show);
      return { day, nearby: { show, live, metres, inside: !!position && isInsideFence(position, show) } };
    })
    .sort((a, b) => a.day.localeCompare(b.day) || (a.nearby.metres ?? 0) - (b.nearby.metres ?? 0))
    .map(({ nearby }) => nearby);
}
