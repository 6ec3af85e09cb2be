import { foldText, GRADE_WORDS, GRADER_NAMES, gradeSchema, gradesIn, type Ask, type Grade } from '@card-show/core';

import type { Listing } from '../listing';

const FULL_NAMES: Record<string, string> = {
  beckett: 'BGS',
  'beckett grading services': 'BGS',
  'professional sports authenticator': 'PSA',
  'certified guaranty company': 'CGC',
  'sportscard guaranty corporation': 'SGC',
};
const NUMBER = /\d+(?:[.,]\d+)?(?![\d/]|st|nd|rd|th)/;

const HOPED_FOR = /\b(?:candidate|potential|ready|worthy|contender|possible|quality|likely)\b|\d\s*\?/i;
const NOT_GRADED = /^(?:ungraded|not graded|raw|none|no|n a|na|false|0)?$/;
const LABELS = new RegExp(`\\b(?:${GRADE_WORDS})\\b`, 'g');

export function companyOf(text: string): string {
  const words = foldText(/\((\w+)\)/.exec(text)?.[1] ?? text).replace(/ (?:grading|cards|comics)$/, '');
  return FULL_NAMES[words] ?? words.toUpperCase();
}

export function meetsGrade({ grade: slab, gradeUnknown }: Listing, { grade, minGrade, rawOrGraded }: Ask): boolean {
  if (rawOrGraded) return true;
  if (!slab) return !grade && !minGrade && !gradeUnknown;
  if (minGrade) return slab.value >= minGrade;
  return !!grade && slab.value === grade.value && slab.company === companyOf(grade.company);
}

/** A slab named in running text, such as a title, with the words that name it. */
export function gradeIn(text: string): { grade: Grade; words: string } | undefined {
  for (const { company, value, words } of /\d/.test(text) ? gradesIn(text, { isTyped: false }) : []) {
    if (company && !HOPED_FOR.test(text)) return { grade: { company, value }, words };
  }
  return undefined;
}

const QUALIFIERS = new Map(
  Object.entries({
    OC: 'off-center',
    MC: 'miscut',
    MK: 'marked',
    ST: 'stained',
    PD: 'print defect',
    OF: 'out of focus',
  }),
);
// ST and OF are words too, so they count only in brackets or at the end.
const QUALIFIER =
  /(?<=(?<![\d#/])\d{1,2}(?:\.\d)?(?:[\s+-]+(?:gem|mint|mt|nm|ex|vg|good))*\s*\(?)(?:(?:OC|MC|MK|PD)\b|(?:ST|OF)(?=\)|$))/i;
const SPECIAL_LABEL = /black label|pristine|qualified|restored/i;

/** What a slab's label adds to its grade, such as "OC (off-center)". It stands as the copy's condition. */
export function labelNoteIn(text: string): string | undefined {
  const code = QUALIFIER.exec(text)?.[0].toUpperCase();
  return code ? `${code} (${QUALIFIERS.get(code)})` : SPECIAL_LABEL.exec(text)?.[0];
}

const AFTER_GRADE = new RegExp(
  `^(?:[\\s(+-]*\\b(?:gem|mint|mt|nm|pristine|black label|${[...QUALIFIERS.keys()].join('|')})\\b)*\\)?`,
  'i',
);

/** A title without the `words` that `gradeIn` found, and what belongs to them. */
export function withoutGrade(title: string, words: string): string {
  const at = title.indexOf(words);
  const before = title.slice(0, at).replace(/[\s([,-]+$/, '');
  const after = title
    .slice(at + words.length)
    .replace(AFTER_GRADE, '')
    .replace(/^[\s)\],-]+/, '');
  return (foldText(after).replace(LABELS, '').trim() ? `${before} ${after}` : before).trim();
}

const ANOTHER_COPY =
  /\b(?:could|would|should|might|maybe|if|looks?|comps?|sells?|sold|worth|goes|was|cracked|send|submit)\b/i;

/** Notes also speak of what a card might get, or of what a slab of it fetches. */
export const gradeInNotes = (notes: string): Grade | undefined =>
  notes
    .split(/[;,]\s/)
    .map((part) => (ANOTHER_COPY.test(part) ? undefined : gradeIn(part)?.grade))
    .find(Boolean);

const SLAB_WORD = new RegExp(`\\b(?:${GRADER_NAMES}|graded|slab)\\b`, 'i');
const GRADER = new RegExp(`^(?:${GRADER_NAMES})$`, 'i');

/** Whether a title speaks of a slab, readable or not. */
export const mentionsSlab = (text: string): boolean => SLAB_WORD.test(text) && !HOPED_FOR.test(text);

/** Reads a grade cell with its company cell. A string says what is wrong with them; undefined is a raw card. */
export function readGrade(companyCell: string, gradeCell: string): Grade | string | undefined {
  if (!companyCell && !gradeCell) return undefined;
  const stated = NOT_GRADED.test(foldText(companyCell)) ? '' : companyCell;
  const written = NUMBER.exec(gradeCell);
  if (!written || NOT_GRADED.test(foldText(gradeCell))) {
    const both = gradeIn(stated)?.grade;
    if (both || !(stated || mentionsSlab(gradeCell.replace(/not graded/i, '')))) return both;
    return `"${`${stated} ${gradeCell}`.trim()}" has no grade number. Add one, such as 9.5, or clear it for a raw card`;
  }

  const before = foldText(gradeCell.slice(0, written.index)).replace(LABELS, '').trim();
  const after = /^\s*([a-z]+)$/i.exec(gradeCell.slice(written.index + written[0].length))?.[1] ?? '';
  const named = before || (GRADER.test(after) ? after : '');
  const company = companyOf(stated || named);
  if (!company) return `Grade "${gradeCell}" has no grading company. Add one, such as PSA, or clear it for a raw card`;
  if (named && companyOf(named) !== company) return `Grade "${gradeCell}" does not agree with company "${stated}"`;

  const value = Number(written[0].replace(',', '.')) * (gradeCell.startsWith('-') ? -1 : 1);
  const { data, error } = gradeSchema.safeParse({ company, value });
  return data ?? `Grade "${gradeCell}" is not valid. ${error.issues[0]?.message}`;
}
