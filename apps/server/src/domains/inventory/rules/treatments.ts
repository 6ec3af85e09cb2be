import { foldText, type Category } from '@card-show/core';

import type { Listing } from '../listing';
import { withoutLanguages } from './languages';
import { memo } from './memo';
import { readName, tagsIn } from './names';
import { RARITY_PHRASE } from './rarities';

/** What some words say about a copy. `marks` are the words beyond finish and edition: a stamp, a parallel, a chase. */
export interface Treatment {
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
  // The manga art is one of the alternate arts, whether or not the seller says so.
  [/\baltart (?=.*\bmanga\b)|(?<=\bmanga\b.*) (?:alt)?art\b/g, ''],
  [/\b(poke|master|love|dusk|quick|friend) ?ball\b/g, '$1ball reverse'],
  [/\bpre release\b/g, 'prerelease'],
  [/\bspr\b/g, 'special'],
  [/\bautograph(?:ed)?\b/g, 'auto'],
];
const FILLERS = new Set(
  'edition ed pattern exclusive version variant cover cold card rc rookie the and cib loose complete sealed'.split(' '),
);

/** In these games another art has another number, so only what is done to a copy sets it apart. */
export const ART_HAS_OWN_NUMBER: Category[] = ['pokemon', 'mtg', 'lorcana', 'yugioh', 'riftbound'];
export const DONE_TO_A_COPY = /^(?:stamp|staff|prerelease|\w+ball|cosmos|cracked|jumbo|winner|center|misprint|error)$/;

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

export const readTreatment = memo((text): Treatment => {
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

/** Whether a row says whatever a card's tags say, a year aside. */
export function saysTags(row: Listing, tags: string[]): boolean {
  return marksIn(tags.join(' ')).every((word) => /^\d{4}$/.test(word) || treatmentOf(row).marks.includes(word));
}
