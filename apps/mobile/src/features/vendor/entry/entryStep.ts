import {
  isOpenTo,
  judgeVendorEntry,
  type Fix,
  type IsoTime,
  type ListedShow,
  type OwnEntry,
  type PasscodeReason,
} from '@card-show/core';

import type { LocateResult } from '../../../store/device';
import type { NearbyShow } from '../../shared/shows/nearbyShows';

export type EntryStep =
  | { step: 'unlisted' | 'waiting' | 'denied' | 'early' | 'approved' | 'free' }
  /** Listed, but the passcode or an approval is needed. */
  | { step: 'locked'; why: PasscodeReason };

interface Situation {
  show: ListedShow;
  entry: OwnEntry | undefined;
  position: Fix | null;
  location: LocateResult['status'] | 'locating' | null;
  now: IsoTime;
}

/** What to offer a vendor who wants to enter. The server has the last word. */
export function entryStep({ show, entry, position, location, now }: Situation): EntryStep {
  const verdict = judgeVendorEntry({ status: entry?.status, show, position, now });
  if (verdict.outcome === 'refused') return { step: 'denied' };
  if (verdict.outcome === 'needsApproval') return { step: entry ? 'waiting' : 'unlisted' };
  if (!isOpenTo('vendor', show, now)) return { step: 'early' };
  if (verdict.outcome !== 'needsPasscode') return { step: entry?.status === 'approved' ? 'approved' : 'free' };
  const mayYetLocate = verdict.why === 'noPosition' && location !== 'denied' && location !== 'unavailable';
  return mayYetLocate ? { step: 'free' } : { step: 'locked', why: verdict.why };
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
