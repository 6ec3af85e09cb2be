import { RATING_REASONS, RATING_RULES, titleFor, type Reputation, type TrackRecord } from '@card-show/core';

import type { StarTally } from '../auth/schema';
import { PARTS_OF_A_STAR } from './tally';

/** From a person's XP and their stars in one role. */
export function reputationOf(xp: number, { count, spread, parts }: StarTally): Reputation {
  const people = spread.reduce((sum, raters) => sum + raters, 0);
  return { title: titleFor(xp), count, people, average: people === 0 ? null : parts / (people * PARTS_OF_A_STAR) };
}

/** A person in one role. */
export interface RatedPerson {
  xp: number;
  stars: StarTally;
  shows: number;
}

export function trackRecordOf({ xp, stars, shows }: RatedPerson): TrackRecord {
  const reasons = RATING_REASONS.map((reason) => ({ reason, people: stars.reasons[reason] ?? 0 }))
    .filter(({ people }) => people > 0)
    .sort((a, b) => b.people - a.people)
    .slice(0, RATING_RULES.reasonsShown);
  return { reputation: reputationOf(xp, stars), spread: stars.spread, reasons, shows };
}
