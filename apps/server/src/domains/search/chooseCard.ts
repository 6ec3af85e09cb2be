import { nameKey, type Category, type FoundCard } from '@card-show/core';

import { cardAt, cell, type CardTable } from '../catalog';

export interface IdentifiedCard {
  card: FoundCard;
  /** The words say nothing of which printing it is. */
  byNameAlone: boolean;
  /** They say too little to tell which. */
  anyPrinting: boolean;
}

/** A printing that accounts for every word of a line. */
export interface Candidate {
  table: CardTable;
  row: number;
  fit: number;
  /** A bonus for a name or number that is written just as the line has it. */
  likeness: number;
  score: number;
  hasWholeName: boolean;
  byNameAlone: boolean;
  /** The line has its number within a set. */
  isPlaced: boolean;
  /** The line has a number that includes its set, such as OP01-016. */
  isCoded: boolean;
}

/** Elsewhere, "any Pikachu" would take in cards that the line rules out. */
const NAME_IS_ONE_CARD: Category[] = ['mtg', 'yugioh', 'lorcana', 'riftbound'];
/** A "Jr." or a "Series 2" that was left out does not tell two players of one surname apart. */
const WORDS_LEFT_OUT = 0.05;

function fitsAnotherCard(best: Candidate, card: FoundCard, others: Candidate[], hasSlip: boolean): boolean {
  const leastFit = best.fit - (best.hasWholeName || best.isPlaced ? 0 : WORDS_LEFT_OUT);
  return others.some(({ table, row, fit }) => {
    if (fit < leastFit) return false;
    // A line means English unless it says otherwise.
    if (cell(table, 'language', row) !== card.language) return table === best.table && (card.language ?? 'en') !== 'en';
    const name = cell(table, 'name', row);
    return name !== card.name && (!best.hasWholeName || (hasSlip && nameKey(name) !== nameKey(card.name)));
  });
}

const printingsAsGood = (best: Candidate, card: FoundCard, others: Candidate[]): Candidate[] =>
  others.filter(
    ({ table, row, fit, likeness }) =>
      table === best.table &&
      fit + likeness >= best.fit + best.likeness &&
      cell(table, 'language', row) === card.language &&
      nameKey(cell(table, 'name', row)) === nameKey(card.name),
  );

/** The best candidate, unless the line could as well mean another. */
export function chooseCard(candidates: Candidate[], hasSlip: boolean): IdentifiedCard | null {
  const [best, ...others] = candidates.sort((a, b) => b.score - a.score);
  if (!best) return null;
  const { table, byNameAlone } = best;
  const card = cardAt(table, best.row);
  if (fitsAnotherCard(best, card, others, hasSlip)) return null;

  const asGood = byNameAlone ? [] : printingsAsGood(best, card, others);
  if (asGood.length === 0) return { card, byNameAlone, anyPrinting: byNameAlone };
  if (NAME_IS_ONE_CARD.includes(card.category)) return { card, byNameAlone, anyPrinting: true };

  // Reprints and parallels keep a card's number, and a deck's bare OP01-016 means the ordinary one.
  const sharesNumber = ({ row }: Candidate): boolean =>
    cell(table, 'number', row) === card.number && (best.isCoded || cell(table, 'set', row) === card.set);
  return asGood.every(sharesNumber) ? { card, byNameAlone, anyPrinting: false } : null;
}
