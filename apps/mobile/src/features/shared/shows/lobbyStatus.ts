import type { Attendance, ListedShow } from '@card-show/core';

import { i18n } from '../../../lib/i18n';
import type { LocateResult } from '../../../store/device';
import type { Tone } from '../../../theme';
import type { NearbyShow } from './nearbyShows';

export interface LobbyStatus {
  headline: string;
  subline: string;
  tone: Tone;
  /** The shows to offer a join banner for. */
  banners: ListedShow[];
  /** Detection has failed, so the field for the show ID opens by itself. */
  needsCode: boolean;
  /** The banners come from an approximate location. */
  isGuess?: boolean;
}

const MOST_GUESSES = 3;

interface Situation {
  attendance: Attendance | null;
  shows: readonly NearbyShow[];
  location: LocateResult['status'] | 'locating' | null;
}

/** What For You says and offers. */
export function lobbyStatus({ attendance, shows, location }: Situation): LobbyStatus {
  const t = i18n.getFixedT(null, 'shows', 'lobby');
  const here = shows.filter(({ live, inside }) => live && inside).map(({ show }) => show);

  if (attendance) {
    const { show, roles } = attendance;
    const joinedAs = !roles.includes('vendor') ? 'asCollector' : roles.includes('collector') ? 'asBoth' : 'asVendor';
    // Someone who chose one of two overlapping shows is not asked again. Someone who has moved on to another is.
    const banners = here.some(({ id }) => id === show.id) ? [] : here;
    return { headline: t('at', { show: show.name }), subline: t(joinedAs), tone: 'good', banners, needsCode: false };
  }
  if (here.length > 0) {
    const count = here.length;
    return {
      headline: t('found', { count }),
      subline: t('foundHint', { count }),
      tone: 'good',
      banners: here,
      needsCode: false,
    };
  }
  const guesses = shows.filter(({ live, maybeInside }) => live && maybeInside).map(({ show }) => show);
  if (guesses.length > 0) {
    const banners = guesses.slice(0, MOST_GUESSES);
    return { headline: t('maybe'), subline: t('maybeHint'), tone: 'caution', banners, needsCode: false, isGuess: true };
  }
  const failed = location === 'denied' || location === 'unavailable';
  return {
    headline: t('find'),
    subline: t(location === 'found' ? 'outside' : (location ?? 'locating')),
    tone: failed ? 'caution' : 'neutral',
    banners: [],
    // A fix indoors can be far out, so being outside every live show's fence counts as a miss too.
    needsCode: failed || (location === 'found' && shows.some(({ live }) => live)),
  };
}
