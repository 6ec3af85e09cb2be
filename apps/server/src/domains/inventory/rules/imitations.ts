import { foldText, type FoundCard } from '@card-show/core';

import type { Listing } from '../listing';
import { memo } from './memo';
import { readName } from './names';

const IMITATION =
  /(?<!\b(?:not|no|non|never) (?:an? )?)\b(?:prox(?:y|ies)|custom|reprint|rp|repro(?:duction)?|replica|facsimile|counterfeit|fake|bootleg|orica|aceo|novelty|unofficial|fan ?(?:made|art))(?=s?\b)/g;

/** The words by which a text says that a card is not the real one. */
export const imitationWords = memo((text): string[] => foldText(text).match(IMITATION) ?? []);

/** The name proper does not count, since Proxy Dragon is a real card. Nor does a set of official reprints. */
export function imitationWordsOf({ name, set = '', variant = '', rarity = '', condition = '' }: Listing): string[] {
  const asides = [...readName(name).tags, /(?<=\s-\s).*/.exec(name)?.[0] ?? '', variant, rarity, condition];
  return [...asides.flatMap(imitationWords), ...imitationWords(set).filter((word) => word !== 'reprint')];
}

/** Whether the card goes by all these words itself, as One Piece's official "Reprint" does. */
export function goesBy(words: string[], card: Pick<FoundCard, 'name' | 'set'>, variants: readonly string[]): boolean {
  if (words.length === 0) return true;
  const own = [card.name, card.set ?? '', ...variants].flatMap(imitationWords);
  return words.every((word) => own.includes(word));
}
