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

export function titleFor(xp: number): Title {
  return (XP_RULES.titles.filter(({ from }) => xp >= from).pop() ?? XP_RULES.titles[0]).name;
}
