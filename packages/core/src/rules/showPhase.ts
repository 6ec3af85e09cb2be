import type { Show } from '../domains/shows';
import { addMs, HOUR, type IsoTime } from './time';

/** A show ends by itself this long after `endsAt`. */
export const SHOW_GRACE_MS = HOUR;

export type ShowPhase = 'draft' | 'upcoming' | 'live' | 'ended';

/** The stored status `live` means published; this says what that amounts to at `now`. */
export function showPhase(show: Pick<Show, 'status' | 'startsAt' | 'endsAt'>, now: IsoTime): ShowPhase {
  if (show.status !== 'live') return show.status;
  if (now >= addMs(show.endsAt, SHOW_GRACE_MS)) return 'ended';
  return now < show.startsAt ? 'upcoming' : 'live';
}
