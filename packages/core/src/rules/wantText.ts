import type { AskTerms } from '../domains/asks';
import { copiesStillWanted, type Want } from '../domains/wants';
import { askedGrading } from './askedGrade';
import { CONDITIONS } from './conditions';

export const TERM_SEPARATOR = ' · ';
const RAW_OR_GRADED = 'raw or graded';

function wantLine(want: Want): string {
  const { card, anyPrinting, variant, grade, minGrade, rawOrGraded, condition } = want;
  const language = card.language !== 'en' && card.language;
  // Only in Yu-Gi-Oh do printings of one set and number differ by rarity.
  const rarity = card.category === 'yugioh' && card.rarity && `(${card.rarity})`;
  const number = card.number && `#${card.number}`;
  const printing = anyPrinting ? [card.category === 'comics' && number] : [rarity, card.set && `[${card.set}]`, number];
  const copies = copiesStillWanted(want);
  // More than a deck holds could be read as a card's number.
  const count = copies > 4 ? `${copies}x` : copies;
  return [
    [count, card.name, language, ...printing].filter(Boolean).join(' '),
    variant,
    grade && `${grade.company} ${grade.value}`,
    minGrade && `grade ${minGrade} or better`,
    rawOrGraded && RAW_OR_GRADED,
    condition,
  ]
    .filter(Boolean)
    .join(TERM_SEPARATOR);
}

/** What is still wanted, as text that can be pasted in again. It leaves out the highest prices, since people send it to vendors. */
export const wantListText = (wants: Want[]): string => wants.filter(copiesStillWanted).map(wantLine).join('\n');

/** One of the terms that follow a card in that text. */
export function readWrittenTerm(text: string): Partial<AskTerms> {
  if (text === RAW_OR_GRADED) return { rawOrGraded: true };
  if (Object.hasOwn(CONDITIONS, text)) return { condition: text };
  const grading = askedGrading(text);
  return grading.grade || grading.minGrade ? grading : { variant: text };
}
