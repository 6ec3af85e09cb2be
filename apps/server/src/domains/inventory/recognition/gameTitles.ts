import { foldText, nameKey } from '@card-show/core';

import { readCardWords, type CardWord } from '../../catalog';
import type { Reading } from '../rules/identity';
import { languageIn } from '../rules/languages';
import { memo } from '../rules/memo';
import { setsOf } from '../rules/sets';
import { isLot, spansOf, type Span } from '../rules/titleWords';
import type { ShelfIndex } from './shelfIndex';

const MAX_WORDS = { title: 24, name: 7 };
const PLAINLY_A_NUMBER: CardWord['shape'][] = ['marked', 'outOf', 'coded'];

const KINDS = {
  edition: /^(?:1st|first|edition|ed|unlimited|limited|shadowless)$/,
  variant:
    /^(?:(?:non ?)?(?:holo|foil|holofoil)|reverse|rev|etched|alt|alternate|full|art|fa|manga|parallel|showcase|borderless|extended|stamp|stamped|staff|rare|common|uncommon|mythic|ultra|super|secret|ultimate|special|illustration|sir|sar|enchanted)$/,
  talk: /^(?:the|cards?|tcg|pokemon|mtg|yu ?gi ?oh|lorcana|wotc|vintage|nm|lp|mp|near|mint|gem|nm m|lightly|moderately|heavily|played|raw)$/,
  year: /^(?:19|20)\d\d$/,
};
type Kind = keyof typeof KINDS | 'language' | 'other';

const kindOf = memo((word): Kind => {
  const folded = foldText(word);
  const [kind] = Object.entries(KINDS).find(([, pattern]) => pattern.test(folded)) ?? [];
  return (kind as Kind | undefined) ?? (languageIn(word) ? 'language' : 'other');
});
const keyOf = memo(nameKey);

function wordsOf(words: { text: string; kind: Kind }[], ...kinds: Kind[]): string | undefined {
  const fitting: string[] = [];
  for (const { text, kind } of words) if (kinds.includes(kind)) fitting.push(text);
  return fitting.join(' ') || undefined;
}

/** The ways to part the words around a name into a number, a variant and a set that the game has. */
function* around(name: string, words: CardWord[], shelves: ShelfIndex[]): Generator<Reading> {
  const plain = words.filter(({ shape }) => PLAINLY_A_NUMBER.includes(shape));
  const numbers = plain.length > 0 ? plain : [...words.filter(({ number }) => number), undefined];
  const isSet = (set: string | undefined): boolean =>
    shelves.some(({ category, sets }) => setsOf({ name, set }, category, sets));
  for (const number of numbers) {
    const rest = words.filter((word) => word !== number).map(({ text }) => ({ text, kind: kindOf(text) }));
    const written = number?.text.replace('#', '');
    const language = languageIn(wordsOf(rest, 'language') ?? '');
    const variant = wordsOf(rest, 'edition', 'variant');
    // A set's name may hold words that are otherwise idle: "Magic 2010", "Unlimited Edition", "Ultra Prism".
    const sets = [
      wordsOf(rest, 'other', 'talk', 'year', 'language'),
      wordsOf(rest, 'other', 'year'),
      wordsOf(rest, 'other'),
      wordsOf(rest, 'other', 'edition'),
      wordsOf(rest, 'other', 'variant'),
    ];
    for (const set of new Set(sets)) if (set && isSet(set)) yield { name, set, number: written, variant, language };
    if (number && !wordsOf(rest, 'other')) yield { name, number: written, variant, language };
  }
}

/**
 * The ways to read "Charizard Base Set 4/102 Holo", longest name first.
 * Each accounts for every word, so a title with a word that could mean anything gives none.
 */
export function* readGameTitle(
  text: string,
  shelves: ShelfIndex[],
): Generator<{ title: Reading; holding: ShelfIndex[] }> {
  const words = readCardWords(text.replace(/\b(?:magic:? the gathering|one piece(?! card the))\b/i, ' '));
  if (words.length > MAX_WORDS.title || isLot(text)) return;
  const texts = words.map(({ text }) => text);
  let allKeys = '';
  const offsets = [0, ...texts.map((word) => (allKeys += keyOf(word)).length)];
  const names: Span[] = [];
  for (const { start, end } of spansOf(words, MAX_WORDS.name)) {
    // "Ultimate Spider-Man" is never a variant of Spider-Man.
    if (names.some((longer) => longer.start <= start && end <= longer.end)) continue;
    const stem = allKeys.slice(offsets[start], offsets[end]);
    if (!shelves[0]?.mayBeName(stem)) continue;
    const holding = shelves.filter((shelf) => shelf.hasName(stem));
    if (holding.length === 0) continue;
    names.push({ start, end });
    const rest = [...words.slice(0, start), ...words.slice(end)];
    for (const title of around(texts.slice(start, end).join(' '), rest, holding)) yield { title, holding };
  }
}
