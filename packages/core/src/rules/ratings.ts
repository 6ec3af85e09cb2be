import { endsByItselfAt } from './showPhase';
import { addMs, DAY, type IsoTime } from './time';

export const RATING_RULES = {
  stars: [1, 2, 3, 4, 5],
  /** From when the rating was first given. */
  editMs: DAY,
  afterShowMs: DAY,
  /** Deals that wait for a rating are counted up to this many. */
  maxCounted: 100,
} as const;

/** The first moment at which it is too late: to change a rating given at `ratedAt`, or else to give one. */
export function ratingDeadline(show: { endsAt: IsoTime; endedAt: IsoTime | null }, ratedAt: IsoTime | null): IsoTime {
  if (ratedAt) return addMs(ratedAt, RATING_RULES.editMs);
  return addMs(show.endedAt ?? endsByItselfAt(show), RATING_RULES.afterShowMs);
}
