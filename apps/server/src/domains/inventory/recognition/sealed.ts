import { foldText, nameKey } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { goesBy, imitationWordsOf } from '../rules/imitations';
import { withoutLanguages } from '../rules/languages';
import { dropTags, readName } from '../rules/names';
import { setsOf } from '../rules/sets';
import { prefer } from './narrowing';
import { SEALED, type Printing, type ShelfIndex } from './shelfIndex';

const SHORT_FORMS = new Map([
  ['etb', 'elite trainer box'],
  ['upc', 'ultra premium collection'],
  ['bb', 'booster box'],
]);
const IDLE_WORDS =
  /\b(?:magic the gathering|one piece|yu ?gi ?oh|pokemon|lorcana|mtg|tcg|card game|factory|sealed|unopened|normal|exclusive|the|and)\b/g;
const PACKAGING = /\b(?:box|pack|bundle|tin|deck|case|collection|display|blister|etb|upc|bb)\b/i;
const OPENED = /\b(?:empty|open(?:ed)?|resealed)\b/i;
const MAX_SET_WORDS = 8;

/** A product's words in any order, whether its set's name stands in its own cell, in the name, or in both. */
function productKey(...texts: (string | null | undefined)[]): string {
  const words = withoutLanguages(foldText(texts.join(' ')))
    .replace(IDLE_WORDS, '')
    .split(' ')
    .flatMap((word) => (SHORT_FORMS.get(word) ?? word).split(' '));
  return [...new Set(words)].sort().join(' ').trim();
}

const productsOn = oncePer((shelf: ShelfIndex) => ({
  inFull: groupBy(shelf.sealed, ({ name, set }) => productKey(name, set)),
  untagged: groupBy(shelf.sealed, ({ name, set }) =>
    productKey(
      dropTags(name, () => true),
      set,
    ),
  ),
}));

/** A title may begin with any name for its set: "OP-05 Booster Box", "Pokemon Scarlet & Violet 151 ETB". */
function readingsOf(row: Listing): Listing[] {
  if (row.set ?? row.setCode) return [row];
  const words = row.name.split(' ');
  return words.slice(1, MAX_SET_WORDS + 1).map((_, at) => ({
    set: words.slice(0, at + 1).join(' '),
    name: words.slice(at + 1).join(' '),
  }));
}

/** The sealed products that a row can be. Every word must be accounted for: a box is not its case, nor an empty box. */
export function findSealed(row: Listing, shelf: ShelfIndex): Printing[] {
  if (shelf.sealed.length === 0 || OPENED.test(row.condition ?? '')) return [];
  const namesakes = shelf.named(readName(row.name).stem).filter(({ rarity }) => rarity === SEALED);
  if (namesakes.length === 0 && !PACKAGING.test(row.name)) return [];

  const keys = readingsOf(row).flatMap((reading) => {
    const { named = [], implied = [] } = setsOf(reading, shelf.category, shelf.sets) ?? {};
    return [...named, ...implied].map((set) => productKey(reading.name, row.variant, set.name));
  });
  if (!(row.set ?? row.setCode)) keys.push(...namesakes.map(({ set }) => productKey(row.name, row.variant, set)));

  const { inFull, untagged } = productsOn(shelf);
  const [exact = [], alike = []] = [inFull, untagged].map((index) =>
    [...new Set(keys)].flatMap((key) => index.get(key) ?? []),
  );
  // A row that leaves out "(Wave 1)" is one of several, but is never certain to be the only one listed.
  const found = exact.length > 0 || alike.length < 2 ? exact : alike;
  return prefer(found, ({ name }) => nameKey(name) === nameKey(row.name)).filter((product) =>
    goesBy(imitationWordsOf(row), product, []),
  );
}
