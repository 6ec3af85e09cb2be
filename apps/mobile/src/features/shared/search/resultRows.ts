import { anyPrintingKey, type FoundCard } from '@card-show/core';

import { i18n } from '../../../lib/i18n';

const VARIANTS_SHOWN = 3;

/** A printing, and whether it begins or ends the group of its card. */
export interface ResultRow {
  card: FoundCard;
  first: boolean;
  last: boolean;
  /** The first of its name in the results, so "Any printing" stands above it. */
  leadsName: boolean;
}

const isSameCard = (card: FoundCard, other: FoundCard | undefined): boolean =>
  card.category === other?.category && card.name === other.name;

/** Groups only neighbours, so that the best results stay on top and a new page never moves a row. */
export function resultRows(cards: FoundCard[]): ResultRow[] {
  // A vendor's arrival between two pages can push a card from one onto the next.
  const distinct = [...new Map(cards.map((card) => [card.id, card])).values()];
  const names = distinct.map(anyPrintingKey);
  return distinct.map((card, at) => ({
    card,
    first: !isSameCard(card, distinct[at - 1]),
    last: !isSameCard(card, distinct[at + 1]),
    leadsName: card.category !== 'comics' && names.indexOf(anyPrintingKey(card)) === at,
  }));
}

export function variantsLine({ variants }: FoundCard): string {
  const list = variants.slice(0, VARIANTS_SHOWN).join(', ');
  const count = variants.length - VARIANTS_SHOWN;
  return count > 0 ? i18n.t('search:moreVariants', { list, count }) : list;
}
