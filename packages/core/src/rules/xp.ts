/** Every XP amount, the daily cap and the titles. */
export const XP_RULES = {
  awards: { attendance: 10, answeredPing: 5, goodRating: 20 },
  /** The most XP from answered pings in one day, in the show's time zone. */
  dailyPingCap: 50,
  goodRatingStars: 4,
  titles: [
    { name: 'Rookie', from: 0 },
    { name: 'Regular', from: 100 },
    { name: 'Grinder', from: 300 },
    { name: 'Veteran', from: 700 },
    { name: 'Legend', from: 1500 },
  ],
} as const;

export type XpReason = keyof typeof XP_RULES.awards;
export type Title = (typeof XP_RULES.titles)[number]['name'];

export interface Rank {
  /** From 1, for Rookie. */
  level: number;
  title: Title;
  /** Null at the last title. */
  next: { title: Title; from: number; missing: number } | null;
  /** The share of the way from this title to the next, from 0 to 1. */
  progress: number;
}

export function rankFor(xp: number): Rank {
  const reached = XP_RULES.titles.filter(({ from }) => from <= Math.max(0, xp));
  const level = reached.length;
  const held = reached.pop() ?? XP_RULES.titles[0];
  const next = XP_RULES.titles[level];
  return {
    level,
    title: held.name,
    next: next ? { title: next.name, from: next.from, missing: next.from - xp } : null,
    progress: next ? (xp - held.from) / (next.from - held.from) : 1,
  };
}

export const titleFor = (xp: number): Title => rankFor(xp).title;

export const levelOf = (title: Title): number => XP_RULES.titles.findIndex(({ name }) => name === title) + 1;

/** The XP at which the title for this total begins. */
export const titleStart = (xp: number): number => XP_RULES.titles[rankFor(xp).level - 1]?.from ?? 0;

/** What a rating on their deal is worth to the vendor. */
export const xpForRating = (stars: number | null): number =>
  stars !== null && stars >= XP_RULES.goodRatingStars ? XP_RULES.awards.goodRating : 0;
