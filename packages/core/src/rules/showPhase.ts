import { isWithinInterval } from 'date-fns/isWithinInterval';

import type { ShowRole } from '../domains/attendance';
import type { ListedShow, Show } from '../domains/shows';
import { addMs, HOUR, type IsoTime } from './time';

/** A show ends by itself this long after `endsAt`. */
export const SHOW_GRACE_MS = HOUR;

type Dates = Pick<Show, 'status' | 'startsAt' | 'endsAt'>;

export const endsByItselfAt = ({ endsAt }: Pick<Show, 'endsAt'>): IsoTime => addMs(endsAt, SHOW_GRACE_MS);

export type ShowPhase = 'draft' | 'upcoming' | 'live' | 'ended';

/** The stored status `live` means published; this says what that amounts to at `now`. */
export function showPhase(show: Dates, now: IsoTime): ShowPhase {
  if (show.status !== 'live') return show.status;
  if (now >= endsByItselfAt(show)) return 'ended';
  return now < show.startsAt ? 'upcoming' : 'live';
}

/** Ended by its organizer, or by its time, even if the server has yet to store that. */
export const isOver = (show: Dates, now: IsoTime): boolean => showPhase(show, now) === 'ended';

/** The show is live and within its opening hours, if it has any. Joining and attendance do not go by this. */
export function isOpenNow(show: Dates & Pick<Show, 'hours'>, now: IsoTime): boolean {
  if (showPhase(show, now) !== 'live') return false;
  return !show.hours?.length || show.hours.some((day) => day.opensAt <= now && now < day.closesAt);
}

export type ShowHours = Dates & Pick<ListedShow, 'passwordlessFrom' | 'passwordlessTo'>;

/** Collectors come in from the start. Vendors may set up from the start of the passwordless window. */
export const opensAt = (role: ShowRole, { startsAt, passwordlessFrom: from }: ShowHours): IsoTime =>
  role === 'vendor' && from !== null && from < startsAt ? from : startsAt;

/** Published, and not over. */
export const isListed = (show: Dates, now: IsoTime): boolean => ['upcoming', 'live'].includes(showPhase(show, now));

export const isOpenTo = (role: ShowRole, show: ShowHours, now: IsoTime): boolean =>
  isListed(show, now) && now >= opensAt(role, show);

export const isPasswordless = ({ passwordlessFrom: from, passwordlessTo: to }: ShowHours, now: IsoTime): boolean =>
  from !== null && to !== null && isWithinInterval(now, { start: from, end: to });
