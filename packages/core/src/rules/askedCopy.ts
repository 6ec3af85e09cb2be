import { termsOf, type AskTerms } from '../domains/asks';
import type { FoundCard } from '../domains/catalog';
import { askedGrading, splitAskedGrade } from './askedGrade';
import { foldText } from './cardText';
import { CONDITIONS, type Condition } from './conditions';
import { choicesFor } from './copyChoices';

/** The terms that describe one copy. */
export type AskedCopy = Pick<AskTerms, 'variant' | 'grade' | 'condition'>;

/** Editions and finishes that can be asked for though the catalogue does not list them. */
const COMMON_VARIANTS = {
  '1st Edition': /\b(?:1st|first) ed(?:ition)?\b/i,
  Shadowless: /\bshadowless\b/i,
  Unlimited: /\bunlimited\b/i,
  'Reverse Holo': /\brev(?:erse)? (?:holo|foil)\b/i,
  'Non-foil': /\bnon[- ]?(?:holo|foil)\b/i,
  Etched: /\betched(?: foil)?\b/i,
  Holo: /\bholo(?:foil)?\b/i,
  Foil: /\bfoil\b/i,
};

const SPELLINGS: [RegExp, string][] = [
  [/\bfirst\b/g, '1st'],
  [/\b(?:alt|aa)\b/g, 'alternate'],
  [/\b(?:rev|rh)\b/g, 'reverse'],
  [/\bnon ?(?:holo|foil)\b/g, 'normal'],
  [/\bholo(?:foil)?\b/g, 'foil'],
  [/\b(poke|master) ball\b/g, '$1ball'],
  [/\bautograph(?:s|ed)?\b/g, 'auto'],
  [/\bstamped\b/g, 'stamp'],
  [/\b(?:(?:red|white) sox|blue jays|red wings|green bay|reds|edition|ed|art|rookie|rc|card|the|and|of|on|in)\b/g, ''],
  [/(?<=[a-z]{3})s\b/g, ''],
];

const variantWords = (text: string): string[] =>
  SPELLINGS.reduce((all, [pattern, word]) => all.replace(pattern, word), foldText(text))
    .split(' ')
    .filter(Boolean);

/** The search without the words that name the card: "base" is Base Set, and "loose" is Jinx, Loose Cannon. */
function wordsBeyond(card: FoundCard, search: string): string {
  const { name, nameEn, set, number, setSize, year } = card;
  const own = foldText([name, nameEn, set, number, setSize, year].join(' ')).split(' ');
  const isOwn = (word: string): boolean => own.includes(word) && own.splice(own.indexOf(word), 1).length > 0;
  return foldText(search)
    .split(' ')
    .filter((word) => !isOwn(word))
    .join(' ');
}

function commonVariantIn(text: string): string | null {
  let rest = text;
  const found = Object.entries(COMMON_VARIANTS).filter(([, pattern]) => rest !== (rest = rest.replace(pattern, '')));
  return found.map(([variant]) => variant).join(' ') || null;
}

/** The plainest of the card's variants that has all the words said, unless they fit every one. */
function variantIn(text: string, { variants }: FoundCard): string | null {
  const all = variants.map((variant) => ({ variant, words: variantWords(variant) }));
  const said = variantWords(text).filter((word) => all.some(({ words }) => words.includes(word)));
  if (said.every((word) => /^\d+$/.test(word))) return commonVariantIn(text);
  const fitting = all.filter(({ words }) => said.every((word) => words.includes(word)));
  if (fitting.length === all.length) return null;
  const [plainest, next] = fitting.sort((a, b) => a.words.length - b.words.length);
  return plainest && plainest.words.length !== next?.words.length ? plainest.variant : commonVariantIn(text);
}

/** What a search asks of the card that was picked from it: "charizard base 4/102 shadowless nm". */
export function askedCopy(search: string, card: FoundCard): AskedCopy {
  const { grade, rest } = splitAskedGrade(search);
  const text = wordsBeyond(card, rest);
  const condition = choicesFor(card.category).conditions.find((choice) => CONDITIONS[choice].typed.test(text));
  return {
    variant: variantIn(condition ? text.replace(CONDITIONS[condition].typed, '') : text, card),
    grade,
    condition: condition && !grade ? condition : null,
  };
}

/** The same for a ping or a want, which can also ask for "psa 9 or better". */
export const askedTerms = (search: string, card: FoundCard, anyPrinting = false): AskTerms =>
  termsOf({ ...askedCopy(search, card), ...askedGrading(search), anyPrinting });

const NUMBER = /(?:^|\s)(?:#(\w[\w/-]*)|(\w+\d\/\w*\d|\d\/\d+))(?=\s|$)/;
const NEVER_A_NAME: Condition[] = ['Near Mint', 'Lightly Played', 'Moderately Played', 'Heavily Played'];

/** The part of a search that says which card it is. A grade or a finish in its name would match nobody's stock. */
export function cardWordsIn(search: string): { name: string; number: string } {
  const { rest } = splitAskedGrade(search);
  const [, hashed, printed] = NUMBER.exec(rest) ?? [];
  const ofCopy = [
    NUMBER,
    ...Object.values(COMMON_VARIANTS),
    ...NEVER_A_NAME.map((condition) => CONDITIONS[condition].typed),
  ];
  const name = ofCopy.reduce((text, pattern) => text.replace(pattern, ' '), rest);
  return { name: name.replace(/\s+/g, ' ').trim(), number: hashed ?? printed ?? '' };
}
