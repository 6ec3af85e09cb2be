import type { Listing } from '../listing';
import { hasAsianScript, languagesAgree } from '../rules/languages';
import { readName } from '../rules/names';
import { numberOf } from '../rules/numbers';
import { raritiesAgree, rarityKey, rarityOf } from '../rules/rarities';
import { marksIn, readTreatment, saysTags, treatmentOf } from '../rules/treatments';
import type { Printing } from './shelfIndex';

/** Those that pass, unless none does. */
export function prefer<T>(all: T[], passes: (one: T) => boolean): T[] {
  const some = all.length > 1 ? all.filter(passes) : all;
  return some.length > 0 ? some : all;
}

/** Those with the lowest count. */
export function fewest<T>(all: T[], count: (one: T) => number): T[] {
  if (all.length < 2) return all;
  const least = Math.min(...all.map(count));
  return all.filter((one) => count(one) === least);
}

/** Where the row's own language is unstated or missing, an English name means the English printing, then the Japanese. */
export function inLikeliestLanguage(row: Listing, cards: Printing[]): Printing[] {
  const agreeing = prefer(cards, ({ language }) => languagesAgree(row.language, language));
  if (hasAsianScript(row.name)) return agreeing;
  return ['en', 'jp'].reduce((rest, code) => prefer(rest, ({ language }) => language === code), agreeing);
}

/** Sources word rarities differently, so one counts only between printings that share a set and a number. */
function ofRarity(row: Listing, cards: Printing[]): Printing[] {
  const keyOf = ({ rarity }: Printing): string => rarityKey(rarity ?? '');
  return cards.filter((card) => {
    const [stated, own] = [rarityOf(row, card.category), keyOf(card)];
    if (!stated || !own || stated === own) return true;
    const others = cards.filter((other) => other.number === card.number && keyOf(other) !== own).map(keyOf);
    return others.length === 0 || (!others.includes(stated) && raritiesAgree(stated, own));
  });
}

/** Of "Shanks" and "Shanks (Manga)", the one whose tags the row has in full. */
function ofTags(row: Listing, cards: Printing[]): Printing[] {
  const said = prefer(cards, ({ name }) => saysTags(row, readName(name).tags));
  return fewest(said, ({ name }) =>
    saysTags(row, readName(name).tags) ? -marksIn(readName(name).tags.join(' ')).length : 0,
  );
}

const SPECIAL_ART = /^(?:altart|full|fa|secret|rainbow|illustration|sir)$/;

/** A Pokémon set numbers the holo apart from the plain card, and its special arts after the regular one. */
function ofFinishAndArt(row: Listing, cards: Printing[]): Printing[] {
  const { finish, marks } = treatmentOf(row);
  const finished = cards.filter(
    ({ variants }) =>
      !finish || variants.length === 0 || variants.some((text) => (readTreatment(text).finish ?? 'normal') === finish),
  );
  if (!marks.some((word) => SPECIAL_ART.test(word))) return finished;
  const regular = Math.min(...cards.map(({ numberKey }) => Number(numberKey)));
  return prefer(finished, ({ numberKey }) => Number(numberKey) !== regular);
}

/** Which of one set's printings of a name the rest of the row allows. */
export function narrowWithinSet(row: Listing, cards: Printing[]): Printing[] {
  const rest = ofTags(row, ofRarity(row, cards));
  return rest[0]?.category === 'pokemon' && !numberOf(row) ? ofFinishAndArt(row, rest) : rest;
}
