import { foldText, type Category } from '@card-show/core';

import type { Listing } from '../listing';
import { withoutLanguages } from './languages';
import { memo } from './memo';
import { readName, tagsIn } from './names';
import { RARITY_PHRASE } from './rarities';
import type { Target } from './target';

/** What some words say about a copy. `marks` are the words beyond finish and edition: a stamp, a parallel, a chase. */
interface Treatment {
  finish: string | undefined;
  edition: string | undefined;
  marks: string[];
}

/** Where words name several, the first here is meant: "Reverse Holo" is not holo, nor "Normal (Galaxy Foil)" foil. */
const FINISHES = {
  reverse: /\b(?:reverse|rev|rh)\b/g,
  etched: /\betched\b/g,
  normal: /\b(?:non? ?(?:foil|holo\w*)|normal|regular|standard|base(?! set))\b/g,
  foil: /\b(?:holo(?:foil|graphic)?|foil)\b/g,
};
const EDITIONS = {
  first: /\b(?:1st|first|1e)\b/g,
  shadowless: /\bshadowless\b/g,
  unlimited: /\b(?:unlimited|unl)\b/g,
  limited: /\blimited\b/g,
};

const SYNONYMS: [RegExp, string][] = [
  [/\b(?:alt(?:ernate|ernative)? art|parallel|aa)\b/g, 'altart'],
  [/\b(poke|master|love|dusk|quick|friend) ?ball\b/g, '$1ball reverse'],
  [/\bpre release\b/g, 'prerelease'],
  [/\bspr\b/g, 'special'],
  [/\bautograph(?:ed)?\b/g, 'auto'],
];
const FILLERS = new Set(
  'edition ed pattern exclusive version variant cover cold card rc rookie the and cib loose complete sealed'.split(' '),
);

/** In these games another art has another number, so only what is done to a copy sets it apart. */
const ART_HAS_OWN_NUMBER: Category[] = ['pokemon', 'mtg', 'lorcana', 'yugioh', 'riftbound'];
const DONE_TO_A_COPY = /^(?:stamp|staff|prerelease|\w+ball|cosmos|cracked|jumbo|winner|center|misprint|error)$/;

function takeFirst(patterns: Record<string, RegExp>, words: string): [found: string | undefined, rest: string] {
  let found: string | undefined;
  let rest = words;
  for (const [meaning, pattern] of Object.entries(patterns)) {
    const without = rest.replace(pattern, '');
    if (without !== rest) found ??= meaning;
    rest = without;
  }
  return [found, rest];
}

const readTreatment = memo((text): Treatment => {
  const folded = withoutLanguages(foldText(text.replace(/#?\d*\/\d+/g, ''))).replace(RARITY_PHRASE, '');
  const words = SYNONYMS.reduce((all, [pattern, word]) => all.replace(pattern, word), folded);
  const [finish, unfinished] = takeFirst(FINISHES, words.replace('stamped', 'stamp'));
  const [edition, rest] = takeFirst(EDITIONS, unfinished);
  return { finish, edition, marks: [...new Set(rest.split(' '))].filter((word) => word && !FILLERS.has(word)) };
});

export const marksIn = (text: string): string[] => readTreatment(text).marks;

/** Sets carry editions too: "Base Set (Shadowless)". Collectr's "(1st Edition & Shadowless)" promises only the lesser. */
const setEdition = memo((set) => {
  const asides = foldText([...tagsIn(set), /(?<=base set ).*/i.exec(set)?.[0] ?? ''].join(' '));
  return /shadowless/.exec(asides)?.[0] ?? /1st edition|unlimited/.exec(asides)?.[0] ?? '';
});

export function treatmentOf({ name, variant = '', set = '' }: Listing): Treatment {
  const tags = readName(name).tags.filter((tag) => !/^\d{4}$/.test(tag));
  return readTreatment([variant, ...tags, setEdition(set)].join(' '));
}

/** What a name's tags say beyond its number: "Shanks (Parallel)" and "Pikachu (Staff)" do, "Sol Ring (Showcase)" not. */
export function marksOfCopy(tags: string[], category: Category): string[] {
  const isTelling = (word: string): boolean =>
    ART_HAS_OWN_NUMBER.includes(category) ? DONE_TO_A_COPY.test(word) : !/^\d+$/.test(word);
  return marksIn(tags.join(' ')).filter(isTelling);
}

function finishOf(
  listing: Listing,
  stated: string | undefined,
  want: Treatment,
  { card, variants }: Target,
): string | undefined {
  // Every rare of these games is foil, and the catalogue's "Normal" means the regular art.
  const alwaysFoil = ['one-piece', 'dragon-ball'].includes(card.category) && !/common/i.test(card.rarity ?? 'common');
  if (stated === 'foil' && alwaysFoil && want.finish !== 'foil') return 'normal';
  if (stated || !listing.plain) return stated;
  const onlyFoil =
    variants.length > 0 && variants.every((text) => (readTreatment(text).finish ?? 'normal') !== 'normal');
  return onlyFoil ? undefined : 'normal';
}

/** Which marks can tell this printing's copies apart. One that all its variants have cannot. */
function tellingMarks(
  { card, variants, listed }: Target,
  want: Treatment,
  numbered: boolean,
): (word: string) => boolean {
  const known = variants.map(marksIn);
  const inName = marksIn(readName(card.name).tags.join(' '));
  return (word) => {
    if (inName.includes(word) || (known.length > 0 && known.every((marks) => marks.includes(word)))) return false;
    if (!ART_HAS_OWN_NUMBER.includes(card.category) || DONE_TO_A_COPY.test(word)) return true;
    return known.some((marks) => marks.includes(word)) || (!(listed && numbered) && want.marks.includes(word));
  };
}

/** Whether a row can be the variant that the collector named. What either side leaves out is no obstacle. */
export function variantFits(listing: Listing, target: Target, variant: string): boolean {
  const want = readTreatment(variant);
  const row = treatmentOf(listing);
  const finish = finishOf(listing, row.finish, want, target);
  const { category } = target.card;
  // Marketplaces name every first-edition and shadowless Pokémon card, and call the others just "Holofoil".
  const edition = row.edition ?? (listing.plain && category === 'pokemon' ? 'unlimited' : undefined);
  if (edition && want.edition && edition !== want.edition) return false;

  const tells = tellingMarks(target, want, !!listing.number);
  const marksOf = (of: Treatment): string[] => {
    // Elsewhere these name special versions: a game's "Limited Edition" is not "Standard", nor "Holo Gold" "Gold".
    const extras = [
      !ART_HAS_OWN_NUMBER.includes(category) && of.edition,
      category === 'sports' && of.finish === 'foil' && 'foil',
    ];
    const telling = [...of.marks, ...extras.filter((word) => typeof word === 'string')].filter(tells);
    return telling.length > 1 ? telling.filter((word) => word !== 'stamp') : telling;
  };
  const [has, wanted] = [marksOf(row), marksOf(want)];
  const finishesAgree = !finish || !want.finish || finish === want.finish;
  if (has.length === 0 && wanted.length === 0) return finishesAgree;
  // One side has a mark. That is no obstacle only if the other side says nothing of the kind.
  if (has.length === 0) return !finish && !row.marks.some((word) => want.marks.includes(word));
  if (wanted.length === 0) return !want.finish && (want.marks.length === 0 || target.variants.length <= 1);
  return finishesAgree && has.length === wanted.length && has.every((word) => wanted.includes(word));
}
