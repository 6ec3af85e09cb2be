import type { Grade } from '../domains/cards';

/** A number that goes on, as in 9/102 or 1-120, is the card's own. */
const SLAB = /\b(psa|bgs|cgc|sgc|cbcs|wata) ?(10(?:\.0)?|[1-9](?:\.\d)?|0\.5)\b(?![/-]|\.\d)/gi;

/** Parts a search into the slab that it asks for, such as "psa 10", and the words that name the card. */
export function splitAskedGrade(search: string): { grade: Grade | null; rest: string } {
  const text = search.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  const [, company, value] = [...text.matchAll(SLAB)][0] ?? [];
  return {
    grade: company ? { company: company.toUpperCase(), value: Number(value) } : null,
    rest: text.replace(SLAB, ' '),
  };
}
