import { titleFor, type Reputation } from '@card-show/core';

/** From a person's XP and their counts of 1 to 5 stars in one role. */
export function reputationOf(xp: number, starCounts: number[]): Reputation {
  const count = starCounts.reduce((sum, ratings) => sum + ratings, 0);
  const stars = starCounts.reduce((sum, ratings, index) => sum + ratings * (index + 1), 0);
  return { title: titleFor(xp), count, average: count === 0 ? null : stars / count };
}
