import type { ShowRole } from '../domains/attendance';
import { endsByItselfAt } from './showPhase';
import { addMs, DAY, type IsoTime } from './time';

export const RATING_RULES = {
  stars: [1, 2, 3, 4, 5],
  /** From when the rating was first given. */
  editMs: DAY,
  afterShowMs: DAY,
  /** Deals that wait for a rating are counted up to this many. */
  maxCounted: 100,
  /** How many of a person's commonest reasons are shown. */
  reasonsShown: 3,
} as const;

/** The first moment at which it is too late: to change a rating given at `ratedAt`, or else to give one. */
export function ratingDeadline(show: { endsAt: IsoTime; endedAt: IsoTime | null }, ratedAt: IsoTime | null): IsoTime {
  if (ratedAt) return addMs(ratedAt, RATING_RULES.editMs);
  return addMs(show.endedAt ?? endsByItselfAt(show), RATING_RULES.afterShowMs);
}

/** What each side can say of the other after the stars. */
const REASONS = {
  collector: { good: ['asDescribed', 'fairPrice', 'friendly'], bad: ['notAsDescribed', 'priceChanged', 'cardGone'] },
  vendor: { good: ['cameQuickly', 'paidAsAgreed', 'friendly'], bad: ['keptWaiting', 'backedOut'] },
} as const;
export type RatingReason = (typeof REASONS)[ShowRole]['good' | 'bad'][number];

export const RATING_REASONS = [...new Set(Object.values(REASONS).flatMap(({ good, bad }) => [...good, ...bad]))];

export const isPraise = (reason: RatingReason): boolean =>
  Object.values(REASONS).some(({ good }) => good.some((praise) => praise === reason));

const MIXED_STARS = 3;

/** The reasons that go with these stars: praise above three, complaints below, and both with three. */
export function reasonsFor(rater: ShowRole, stars: number): RatingReason[] {
  const { good, bad } = REASONS[rater];
  return [...(stars >= MIXED_STARS ? good : []), ...(stars <= MIXED_STARS ? bad : [])];
}
