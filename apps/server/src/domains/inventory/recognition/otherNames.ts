import { foldText } from '@card-show/core';

import type { Listing } from '../listing';
import { hasAsianScript, languageIn } from '../rules/languages';
import { bareName, readName } from '../rules/names';
import { hasCodedNumber } from '../rules/numbers';
import type { Printing } from './shelfIndex';

const MECHANIC = /(?: (?:ex|gx|v|vmax|vstar|star|prime|legend|break|lv x|δ))+$/;

/** "orgn" for "origin": the first letter, and some of the others in order. */
const abbreviates = (short: string, word: string): boolean =>
  short === word || (short.length > 2 && !word.startsWith(short) && new RegExp(`^${[...short].join('.*')}`).test(word));

/** Labels are short of room: "ORGN.FRM.DIALGA VSTAR". Sellers leave out what the number implies: "Charizard" 199. */
function shortens(written: string, full: string): boolean {
  const [short, whole] = [foldText(bareName(written)), foldText(bareName(full))];
  if ([whole.replace(MECHANIC, ''), whole.replace(' with ', ' ')].includes(short)) return true;
  const [parts, words] = [short.split(' '), whole.split(' ')];
  return (
    written.includes('.') &&
    parts.length === words.length &&
    parts.every((part, at) => abbreviates(part, words[at] ?? ''))
  );
}

/** Sources differ by a vowel in some long names: "Imposter Professor Oak" and "Impostor Professor Oak". */
function differsByVowel(one: string, other: string): boolean {
  if (one.length < 12 || one.length !== other.length) return false;
  const differing = [...one].flatMap((letter, at) => (letter === other[at] ? [] : letter + other[at]));
  return /^[aeiou]{2}$/.test(differing.join(''));
}

/**
 * Whether a row can mean the card at its set and number, though their names differ.
 * `namesakes` are the printings that do have the row's name, anywhere in the game.
 */
export function isOtherNameFor(row: Listing, card: Printing, namesakes: Printing[]): boolean {
  const name = card.nameEn ?? card.name;
  if (hasAsianScript(name) && !hasAsianScript(row.name)) {
    // The catalogue has no English names for Japanese trainers. A marketplace's or a grader's number can be trusted.
    const trusted = row.plain || !!languageIn(row.set ?? '');
    return (
      card.category === 'pokemon' &&
      trusted &&
      row.language === card.language &&
      !namesakes.some(({ nameEn }) => nameEn)
    );
  }
  // Konami renames cards, and marketplaces keep the name that was printed.
  if (card.category === 'yugioh' && row.plain && hasCodedNumber(row) && namesakes.length === 0) return true;
  if (differsByVowel(readName(row.name).key, readName(name).key) && namesakes.every(({ set }) => set !== card.set))
    return true;
  // Either face of a Magic card may be named first, and so may the name that a crossover gives it.
  const faces = card.category === 'mtg' ? row.name.split(/\/+| - /) : [];
  return faces.some((face) => readName(face.trim()).key === readName(name).key) || shortens(row.name, name);
}
