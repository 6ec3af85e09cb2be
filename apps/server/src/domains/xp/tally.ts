// One person is one voice: all that a rater has given someone counts once, at its mean.
import { RATING_REASONS, type RatingReason } from '@card-show/core';

import type { StarTally } from '../auth/schema';

/** Whole parts add up without drift. Every number up to 20 divides this, so the mean of so many ratings is exact. */
export const PARTS_OF_A_STAR = 232_792_560;

/** One rater's ratings of one person, in one role. */
export type Voice = readonly { stars: number; reasons: readonly RatingReason[] }[];

function addVoice(tally: StarTally, voice: Voice, times: 1 | -1): StarTally {
  if (voice.length === 0) return tally;
  const mean = voice.reduce((sum, { stars }) => sum + stars, 0) / voice.length;
  const given = RATING_REASONS.filter((reason) => voice.some(({ reasons }) => reasons.includes(reason)));
  return {
    count: tally.count + times * voice.length,
    spread: tally.spread.map((people, at) => (at + 1 === Math.round(mean) ? people + times : people)),
    parts: tally.parts + times * Math.round(mean * PARTS_OF_A_STAR),
    reasons: {
      ...tally.reasons,
      ...Object.fromEntries(given.map((reason) => [reason, (tally.reasons[reason] ?? 0) + times])),
    },
  };
}

export const replaceVoice = (tally: StarTally, before: Voice, after: Voice): StarTally =>
  addVoice(addVoice(tally, before, -1), after, 1);
