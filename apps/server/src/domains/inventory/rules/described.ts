import type { Listing } from '../listing';
import type { Identity } from './identity';
import { goesBy, imitationWordsOf } from './imitations';
import { hasAsianScript, languagesAgree } from './languages';
import { readName } from './names';
import { hasCodedNumber, numberOf } from './numbers';
import { raritiesAgree, rarityOf } from './rarities';
import { resolveSet, setKey, setsOf, setTextOf } from './sets';
import { judgeSportsCard } from './sports/sportsCard';
import type { Target } from './target';
import { marksOfCopy, saysTags, treatmentOf } from './treatments';
import { certainIf, weakest, type Verdict } from './verdict';

function judgeNameAndNumber(row: Listing, { card, written }: Target): Verdict {
  const [has, wanted] = [readName(row.name), readName(card.name)];
  const [number, wantedNumber] = [numberOf(row), numberOf(written)];
  if (number && wantedNumber) {
    const marked = marksOfCopy(wanted.tags, card.category).every((word) => treatmentOf(row).marks.includes(word));
    return number === wantedNumber && has.stem === wanted.stem && marked ? 'certain' : null;
  }
  if (card.category === 'video-games' && has.number !== wanted.number) return null;
  return has.key === wanted.key && saysTags(row, wanted.tags) ? certainIf(!wantedNumber) : null;
}

function judgeSet(row: Listing, { card, written, sets }: Target): Verdict {
  const numbered = !!numberOf(row) && !!numberOf(written);
  if (!card.set) return numbered || !numberOf(written) ? 'certain' : null;
  const texts = [setTextOf(row, card.category), row.set, row.setCode].filter((text) => text !== undefined);
  if (texts.length === 0) return numbered ? certainIf(hasCodedNumber(row)) : null;
  if (texts.map(setKey).includes(setKey(card.set))) return 'certain';
  const { named, implied } = resolveSet(card.category, sets(), card.set);
  const meant = named.length > 0 ? named : implied;
  return setsOf(row, card.category, sets)?.named.some((set) => meant.includes(set)) ? 'certain' : null;
}

/** A row that states no language, and that the catalogue holds, is the catalogue's printing and no foreign one. */
function judgeLanguage(row: Listing, { cardIds }: Identity, { card }: Target): Verdict {
  if (row.language) return languagesAgree(row.language, card.language) ? 'certain' : null;
  if ((card.language ?? 'en') === 'en' || hasAsianScript(row.name)) return 'certain';
  return cardIds.length > 0 ? null : 'uncertain';
}

/** Only in Yu-Gi-Oh do printings of one set and number differ by rarity. */
function judgeRarity(row: Listing, { card }: Target): Verdict {
  if (card.category !== 'yugioh' || !card.rarity) return 'certain';
  const stated = rarityOf(row, card.category);
  if (!stated) return 'uncertain';
  return raritiesAgree(stated, card.rarity) ? 'certain' : null;
}

/** Compares a row with a card that the catalogue lacks. It is certain where it says all that the card does. */
export function judgeByWords(row: Listing, identity: Identity, target: Target): Verdict {
  const { card, written } = target;
  if ((identity.category ?? card.category) !== card.category) return null;
  if (!goesBy(imitationWordsOf(row), card, card.category === 'one-piece' ? ['Reprint'] : [])) return null;
  if (card.category === 'sports') return judgeSportsCard(row, written);
  const named = judgeNameAndNumber(row, target);
  return named && weakest(named, judgeSet(row, target), judgeLanguage(row, identity, target), judgeRarity(row, target));
}
