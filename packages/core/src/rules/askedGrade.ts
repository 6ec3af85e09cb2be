import type { Grade } from '../domains/cards';

/** Ace is a pirate too, so he is no grader at the start of a search, or after the rest of his name. */
const COMPANY = 'psa|bgs|beckett|cgc|sgc|cbcs|pgx|hga|wata|tag|(?<=\\S\\s+)(?<!\\b(?:d\\.?|portgas|fist|piece)\\s+)ace';
const LABEL = '(?: (?:gem mint|gem mt|mint|pristine))?';
/** A number that goes on, as in 9/102 or 1-120, is the card's own. */
const VALUE = '(10(?:\\.0)?|[1-9](?:\\.\\d)?|0\\.5)\\b(?![/-]|\\.\\d)';
const OR_BETTER = '\\+| (?:or|and) (?:better|higher|above|up)\\b';
const SLAB = new RegExp(
  `\\b(?:(${COMPANY})|graded?(?= [\\d.]+(?:${OR_BETTER})))${LABEL}[ -]?${VALUE}${LABEL}\\b(${OR_BETTER})?`,
  'gi',
);

const narrow = (search: string): string => search.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
const slabIn = (search: string): (string | undefined)[] => [...narrow(search).matchAll(SLAB)][0] ?? [];

/** Parts a search into the slab that it asks for, such as "psa 10", and the words that name the card. */
export function splitAskedGrade(search: string): { grade: Grade | null; rest: string } {
  const [, company, value] = slabIn(search);
  return {
    grade: company ? { company: company.toUpperCase().replace('BECKETT', 'BGS'), value: Number(value) } : null,
    rest: narrow(search).replace(SLAB, ' '),
  };
}

/** "psa 9" asks for that slab, and "psa 9+" or "grade 9 or better" for a lowest grade. */
export function askedGrading(search: string): { grade: Grade | null; minGrade: number | null } {
  const [, , value, orBetter] = slabIn(search);
  return orBetter ? { grade: null, minGrade: Number(value) } : { grade: splitAskedGrade(search).grade, minGrade: null };
}
