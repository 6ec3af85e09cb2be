import type { Grade } from '../domains/cards';

export const GRADER_NAMES = 'PSA|BGS|BVG|BCCG|CGC|CSG|SGC|CBCS|PGX|HGA|GMA|AGS|ARS|ISA|KSA|PCA|VGA|WATA|Beckett';
export const GRADE_WORDS =
  'gem|mint|mt|nm|near|ex|vg|vf|fn|good|fair|poor|very|fine|excellent|pristine|black|label|graded?';
/** A number that goes on, as in 9/102, 1-120 or 1st, is the card's own. */
const VALUE = '(10(?:[.,]0+)?|[1-9](?:\\.\\d0?|,\\d)?|0[.,]5)(?![\\d/]|[.-]\\d|(?!oc|mc|mk|pd|gem|mint|nm)[a-z])';
const OR_BETTER = '\\+| (?:or|and) (?:better|higher|above|up)\\b';
const SLAB = new RegExp(
  `\\b(?:(${GRADER_NAMES}|ACE|TAG)|graded?(?= [\\d.]+(?:${OR_BETTER})))(?:[\\s:+-]|${GRADE_WORDS}){0,12}` +
    `${VALUE}(?: (?:gem mint|gem mt|mint|pristine)\\b)?(${OR_BETTER})?`,
  'gi',
);

export interface WrittenGrade {
  /** Absent in "grade 9 or better". */
  company?: string;
  value: number;
  orBetter: boolean;
  words: string;
}

/** ACE and TAG are also words on cards. Ace is a pirate at the start of a search, or after the rest of his name. */
function namesGrader(word: string, before: string, isTyped: boolean): boolean {
  if (!/^(?:ace|tag)$/i.test(word)) return true;
  const isAce = word.toUpperCase() === 'ACE';
  if (isAce && /\b(?:d|portgas|fist|piece)[.\s]+$/i.test(before)) return false;
  return isTyped ? !isAce || before.trim() !== '' : word === word.toUpperCase();
}

/** The slabs that a search, a title or a cell names. People type in lower case, and a file has graders in capitals. */
export function gradesIn(text: string, { isTyped }: { isTyped: boolean }): WrittenGrade[] {
  const found: WrittenGrade[] = [];
  for (let match; (match = SLAB.exec(text));) {
    const [words, company, value = '', orBetter] = match;
    if (!namesGrader(company ?? '', text.slice(0, match.index), isTyped)) continue;
    found.push({
      company: company?.toUpperCase().replace('BECKETT', 'BGS'),
      value: Number(value.replace(',', '.')),
      orBetter: !!orBetter,
      words,
    });
  }
  return found;
}

const narrow = (search: string): string => search.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
const gradesAsked = (search: string): WrittenGrade[] => gradesIn(narrow(search), { isTyped: true });

/** Parts a search into the slab that it asks for, such as "psa 10", and the words that name the card. */
export function splitAskedGrade(search: string): { grade: Grade | null; rest: string } {
  const slabs = gradesAsked(search);
  const [first] = slabs;
  return {
    grade: first?.company ? { company: first.company, value: first.value } : null,
    rest: slabs.reduce((text, { words }) => text.replace(words, ' '), narrow(search)),
  };
}

/** "psa 9" asks for that slab, and "psa 9+" or "grade 9 or better" for a lowest grade. */
export function askedGrading(search: string): { grade: Grade | null; minGrade: number | null } {
  const [first] = gradesAsked(search);
  return first?.orBetter
    ? { grade: null, minGrade: first.value }
    : { grade: splitAskedGrade(search).grade, minGrade: null };
}
