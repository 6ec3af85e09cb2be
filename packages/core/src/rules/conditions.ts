/**
 * The conditions that a collector can ask for, with how each is typed. All hobbies share one scale, since vendors borrow
 * each other's words. A Pokémon's 120 HP is no condition.
 */
export const CONDITIONS = {
  'Mint box': { rank: 9, typed: /\b(?:mint (?:in )?box|[mn]ib)\b/i },
  'Worn box': { rank: 5, typed: /\b(?:worn|damaged) box\b/i },
  'Near Mint': { rank: 9, typed: /\b(?:nm(?:[-/]mt?)?|(?:near )?mint)\b/i },
  'Lightly Played': { rank: 7, typed: /\b(?:lp|s?light(?:ly)? play(?:ed)?)\b/i },
  'Moderately Played': { rank: 5, typed: /\b(?:mp|moderate(?:ly)? play(?:ed)?)\b/i },
  'Heavily Played': { rank: 3, typed: /\b(?:(?<!\b\d+0 )hp(?! \d)|heav(?:il)?y play(?:ed)?)\b/i },
  Excellent: { rank: 7, typed: /\b(?:ex|excellent)\b/i },
  'Very Fine': { rank: 7, typed: /\b(?:vf|very fine)\b/i },
  Fine: { rank: 6, typed: /\b(?:fn|fine)\b/i },
  'Very Good': { rank: 5, typed: /\b(?:vg|very good)\b/i },
  Sealed: { rank: 10, typed: /\bsealed\b/i },
  'Complete in box': { rank: 7, typed: /\b(?:cib|complete(?: in box)?)\b/i },
  Loose: { rank: 3, typed: /\b(?:loose|oob|cart only)\b/i },
} as const;
export type Condition = keyof typeof CONDITIONS;

/** Longer wordings come first, and take their words with them. The last are only what vendors' files say. */
const WORDINGS = [
  { rank: 7, typed: /\bgood lightly played\b|\bex(?:cellent)? ?(?:mt|mint)\b/ },
  ...Object.values(CONDITIONS),
  { rank: 10, typed: /^(?:brand )?new\b/ },
  { rank: 9, typed: /^(?:m|mt)$/ },
  { rank: 7, typed: /\bsp\b/ },
  { rank: 5, typed: /\b(?:good|gd|played|pl|vgex)\b/ },
  { rank: 1, typed: /\b(?:damaged?|dmg|poor|fair)\b|^(?:d|dm|po|pr|fr)$/ },
];

/** The lowest of the conditions that a text names, so "NM/LP" is Lightly Played. Undefined where it names none. */
export function conditionRank(text: string | null | undefined): number | undefined {
  if (!text) return undefined;
  let rest = text
    .replace(/(?<=[a-z])(?=[A-Z])|[^A-Za-z]+/g, ' ')
    .toLowerCase()
    .trim();
  const named = WORDINGS.filter(({ typed }) => rest !== (rest = rest.replace(typed, '')));
  return named.length > 0 ? Math.min(...named.map(({ rank }) => rank)) : undefined;
}
