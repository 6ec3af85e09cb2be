import type { Grade } from '../domains/cards';

/** Ace is a pirate too, so he is no grader at the start of a search, or after the rest of his name. */
const COMPANY = 'psa|bgs|beckett|cgc|sgc|cbcs|pgx|hga|wata|tag|(?<=\\S\\s+)(?<!\\b(?:d\\.?|portgas|fist|piece)\\s+)ace';
const LABEL = '(?: (?:gem mint|gem mt|mint|pristine))?';
/** A number that goes on, as in 9/102 or 1-120, is the card's own. */
const VALUE = '(10(?:\\.0)?|[1-9](?:\\.\\d)?|0\\.5)\\b(?![/-]|\\.\\d)';
const SLAB = new RegExp(`\\b(${COMPANY})${LABEL}[ -]?${VALUE}${LABEL}\\b`, 'gi');

/** Parts a search into the slab that it asks for, such as "psa 10", and the words that name the card. */
export function splitAskedGrade(search: string): { grade: Grade | null; rest: string } {
  const text = search.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  const [, company, value] = [...text.matchAll(SLAB)][0] ?? [];
  return {
    grade: company ? { company: company.toUpperCase().replace('BECKETT', 'BGS'), value: Number(value) } : null,
    rest: text.replace(SLAB, ' '),
  };
}
