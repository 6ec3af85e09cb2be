import {
  isInsideFence,
  isOpenTo,
  isPasswordless,
  type IsoTime,
  type ListedShow,
  type OwnEntry,
  type Position,
} from '@card-show/core';

import type { LocateResult } from '../../../store/device';
import type { NearbyShow } from '../../shared/shows/nearbyShows';

export type EntryStep =
  | { step: 'unlisted' | 'waiting' | 'denied' | 'early' | 'approved' | 'free' }
  /** Listed, but the passcode or an approval is needed. */
  | { step: 'locked'; why: 'outsideWindow' | 'outsideFence' | 'noPosition' };

interface Situation {
  show: ListedShow;
  entry: OwnEntry | undefined;
  position: Position | null;
  location: LocateResult['status'] | 'locating' | null;
  now: IsoTime;
}

/** What to offer a vendor who wants to enter. The server has the last word. */
export function entryStep({ show, entry, position, location, now }: Situation): EntryStep {
  if (!entry) return { step: 'unlisted' };
  if (entry.status === 'denied') return { step: 'denied' };
  if (entry.status === 'pending') return { step: 'waiting' };
  if (!isOpenTo('vendor', show, now)) return { step: 'early' };
  if (entry.status === 'approved') return { step: 'approved' };
  if (!isPasswordless(show, now)) return { step: 'locked', why: 'outsideWindow' };
  if (position) return isInsideFence(position, show) ? { step: 'free' } : { step: 'locked', why: 'outsideFence' };
  return location === 'denied' || location === 'unavailable' ? { step: 'locked', why: 'noPosition' } : { step: 'free' };
}

/** The show that a vendor most likely came for, where anything points to one. */
export function likelyShow(
  shows: readonly NearbyShow[],
  entries: readonly OwnEntry[],
  attendedId?: string,
): ListedShow | undefined {
  const known = shows.filter(({ show }) =>
    entries.some(({ showId, status }) => showId === show.id && status !== 'denied'),
  );
  const here = shows.filter(({ inside, live }) => inside && live);
  const best =
    shows.find(({ show }) => show.id === attendedId) ??
    known.find(({ inside }) => inside) ??
    (here.length === 1 ? here[0] : known[0]);
  return best?.show;
}
