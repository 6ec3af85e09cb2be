import { gameOf, foldText, type Grade } from '@card-show/core';

import type { Listing } from '../listing';
import { companyOf, gradeIn, gradeInNotes, labelNoteIn, mentionsSlab, readGrade, withoutGrade } from '../rules/grades';
import { imitationWords } from '../rules/imitations';
import { hasAsianScript, languageIn, languageOf } from '../rules/languages';
import { memo } from '../rules/memo';
import { tagsIn } from '../rules/names';
import { BRAND_WORDS, sportIn, tellingWords } from '../rules/sports/words';
import { readCardNumber, plainDigits, quoted, RowFault } from './amounts';
import type { Field, Format } from './formats';

export type Cells = Partial<Record<Field, string>>;
type Conventions = Pick<Format, 'game' | 'languages' | 'explicit'>;

const MAX_LENGTH = { name: 300, number: 30, other: 200 };
const MONTH =
  '(?:jan|feb|m[aä]r|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?';
const DATE = new RegExp(
  `^(?:\\d{1,2}[-./ ]+${MONTH}(?:[-./ ]+\\d{2,4})?|${MONTH}[-./ ]+(?:\\d{1,2}|\\d{4})(?:,? \\d{4})?|\\d{1,4}([-./])\\d{1,2}\\1\\d{1,4}(?:[ T].*)?|\\d{1,2}月\\d{1,2}日)$`,
  'i',
);
const WEAR =
  /^(?:near[ _]?mint|(?:lightly|moderately|heavily)[ _]?played|damaged|unopened|mint|played|nm|lp|mp|hp|dmg)\b/i;
const PRINTING = /foil|holo|edition|\b(?:1st|unlimited|limited|normal|shadowless)\b/i;

export const isYes = (cell = ''): boolean => /^(?:true|yes|y|x|1|✓)$/i.test(cell);
export const isNo = (cell: string): boolean => /^(?:false|no|n|0)$/i.test(cell);

/** TCGplayer writes wear, edition, finish and language in one cell: "Near Mint 1st Edition Holofoil - Japanese". */
const splitCondition = memo((cell) => {
  const [, head = cell, tail = ''] = /^(.*) - (.*)$/.exec(cell) ?? [];
  const language = languageIn(tail || cell);
  const text = language ? head : cell;
  const wear = WEAR.exec(text)?.[0] ?? '';
  const printing = wear && PRINTING.test(text) ? text.slice(wear.length).trim() : '';
  const words = (printing ? wear : text).replaceAll('_', ' ').replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' ');
  return { wear: words.charAt(0).toUpperCase() + words.slice(1), printing, language, slab: gradeIn(cell)?.grade };
});

const readGame = memo((cell) => ({ category: gameOf(cell), language: languageIn(cell), sport: sportIn(cell) }));
const readSetLanguage = memo((set) => ({ code: languageIn(set.replace(/\bjapan\b/i, '')) }));

/** A yes-or-no column's meaning, or the words that it holds instead. */
function flag(cell: string | undefined, yes: string, no = ''): string {
  if (!cell) return '';
  return isYes(cell) ? yes : isNo(cell) ? no : cell.charAt(0).toUpperCase() + cell.slice(1);
}

const PRINTING_NOTE = /^(?:(?:1st|first|edition|ed|unlimited|shadowless|reverse|non|holo|foil|holofoil)\b\W*)+$/i;
const partsOf = (notes = ''): string[] => notes.split(/[;,]/).map((part) => part.trim());

/** Notes are private, so only what plainly says which card it is gets out of them. */
const variantInNotes = (notes = ''): string[] =>
  notes ? [...partsOf(notes).filter((part) => PRINTING_NOTE.test(part)), ...imitationWords(notes)] : [];

function variantOf(cells: Cells, printing: string): string {
  const special = flag(cells.reverse, 'Reverse Holo');
  const parts = [
    cells.edition,
    flag(cells.firstEdition, '1st Edition'),
    cells.variant,
    printing,
    special || flag(cells.foil?.replace('etchedFoil', 'etched foil'), 'Foil', cells.variant ? '' : 'Normal'),
    flag(cells.signed, 'Signed'),
    ...variantInNotes(cells.notes),
  ];
  return [...new Set(parts)].filter(Boolean).join(' ');
}

const namesBrand = (text: string): boolean => tellingWords(text).some((word) => BRAND_WORDS.has(word));

/** Sports sheets spread a product over columns: "Bowman", "Chrome", "Top 100". "Paper" is the plain one. */
function setOf({ set = '', brand = '', insert = '', variant = '' }: Cells): string {
  const line = brand && /^paper$/i.test(set) ? '' : set;
  const needsBrand = brand && (!line || (namesBrand(brand) && !namesBrand(line)));
  const product = needsBrand ? `${brand} ${line}`.trim() : line;
  const addsInsert = product && insert && !isNo(insert) && !`${product} ${variant}`.includes(insert);
  return addsInsert ? `${product} - ${flag(insert, 'Insert')}` : product;
}

const FORMULA_ERROR = /^#(?:DIV\/0!|REF!|VALUE!|NAME\?|NUM!|NULL!|SPILL!|ERROR!)$/;
/** They are not kept, so whatever they hold is no fault. */
const UNCHECKED: string[] = ['notes', 'label', 'estimate', 'cost'] satisfies Field[];

function cellFault(cells: Cells): RowFault | undefined {
  for (const field in cells) {
    const cell = cells[field as Field];
    if (!cell || UNCHECKED.includes(field)) continue;
    const max = field === 'name' || field === 'number' ? MAX_LENGTH[field] : MAX_LENGTH.other;
    if (cell.length > max) return new RowFault(`${quoted(cell)} is longer than ${max} characters`);
    if (FORMULA_ERROR.test(cell))
      return new RowFault(`${quoted(cell)} is a formula's error. Correct or clear that cell`);
  }
  return undefined;
}

function spreadsheetFault(label: string, cell: string | undefined): RowFault | undefined {
  const damage = cell && (DATE.test(cell) ? 'a date' : /^\d(?:[.,]\d+)?E\+\d+$/.test(cell) && 'scientific notation');
  if (!damage) return undefined;
  return new RowFault(
    `${label} ${quoted(cell)} was turned into ${damage} by a spreadsheet. Export the file again, or format the column as text and retype it`,
  );
}

/** It stands as the copy's condition, so both sides see it, and an export imports again as it was. */
const NO_GRADE_NOTE = 'slab, grade not stated';

/** Whether a row says outright that it is a slab, which it may without a grade. */
const saysSlab = ({ slabbed, grade = '', condition = '' }: Cells): boolean =>
  isYes(slabbed) || /\bauth(?:entic)?\b/i.test(grade) || condition.endsWith(NO_GRADE_NOTE);

function noGradeNote({ gradeCompany, condition = '' }: Cells): string {
  if (gradeCompany) return `${companyOf(gradeCompany).slice(0, 12)} ${NO_GRADE_NOTE}`;
  return condition.endsWith(NO_GRADE_NOTE) ? condition : `A ${NO_GRADE_NOTE}`;
}

/** A slab must never pass for a raw card, wherever its grade is written. */
function gradeOf(cells: Cells, inCondition: Grade | undefined): Grade | undefined | RowFault {
  const { gradeCompany = '', title = '', variant = '', notes = '' } = cells;
  const grade = cells.grade?.normalize('NFKC') ?? '';
  const read = readGrade(
    gradeCompany,
    grade || (gradeCompany && /^\d/.test(cells.condition ?? '') ? (cells.condition ?? '') : ''),
  );
  if (typeof read === 'string' && (/\d/.test(grade) || !saysSlab(cells))) return new RowFault(read);
  const inWords = [title, variant, cells.slabbed, cells.label]
    .map((text) => text && gradeIn(text)?.grade)
    .find(Boolean);
  const found = (typeof read === 'object' && read) || inCondition || inWords || gradeInNotes(notes);
  if (found || !title || !mentionsSlab(title.replace(cells.name ?? '', ''))) return found;
  return new RowFault(`Title ${quoted(title)} describes a graded card but not its grade. Write it like PSA 9`);
}

function labelNoteOf(
  { grade, gradeCompany, condition, title, variant, notes, name }: Cells,
  inName: boolean,
): string | undefined {
  // The app's own export has the note under Condition.
  const texts = [
    grade,
    gradeCompany,
    `${grade ?? ''} ${condition ?? ''}`.replace(/ \([a-z -]{6,}\)$/, ''),
    title,
    variant,
    inName && name,
  ];
  return (
    [...texts, notes && gradeInNotes(notes) && notes].map((text) => text && labelNoteIn(text)).find(Boolean) ||
    undefined
  );
}

function languageFor(cells: Cells, format: Conventions, inCondition: string | undefined): string | undefined {
  const { language = '', title, name = '', set = '', game = '', variant } = cells;
  const ownWords = foldText(title ? name : '').split(' ');
  const asides = [
    ...tagsIn(name),
    variant ?? '',
    ...partsOf(cells.notes).filter((part) => !part.includes(' ')),
    ...foldText(title ?? '')
      .split(' ')
      .filter((word) => !ownWords.includes(word)),
  ];
  const aside = asides.join(' ').trim();
  return (
    (language ? (format.languages?.[language] ?? languageOf(language)) : undefined) ??
    inCondition ??
    (aside ? languageIn(aside) : undefined) ??
    readGame(game).language ??
    readSetLanguage(set).code ??
    (format.explicit && !hasAsianScript(name) ? 'en' : undefined)
  );
}

/** Everything in a row but its quantity and price. */
export function readListing(row: Cells, format: Conventions): Listing | RowFault {
  const cells = row.notes ? { ...row, notes: row.notes.slice(0, MAX_LENGTH.other) } : row;
  if (!cells.name) return new RowFault('The name is missing');
  if (/^(?:grand |sub ?)?totals?:?$/i.test(cells.name) && !cells.set && !cells.brand) {
    return new RowFault('This row is a total, not a card');
  }
  const damaged =
    cellFault(cells) ?? spreadsheetFault('Number', cells.number) ?? spreadsheetFault('Grade', cells.grade);
  if (damaged) return damaged;

  const condition = splitCondition(cells.condition ?? '');
  const grade = gradeOf(cells, condition.slab);
  if (grade instanceof RowFault) return grade;
  const inName = gradeIn(cells.name);
  const name = inName ? withoutGrade(cells.name, inName.words) : cells.name;
  if (!name) return new RowFault('The name is missing');

  const game = cells.game ?? format.game ?? '';
  const number = readCardNumber(cells.number);
  const slabbed = grade ?? inName?.grade;
  const gradeUnknown = !slabbed && saysSlab(cells);
  const wear = gradeUnknown ? noGradeNote(cells) : condition.wear;
  return {
    name,
    set: setOf(cells) || undefined,
    setCode: cells.setCode || undefined,
    // A script that saves an export again writes 0 in its empty cells.
    number: !number || (number === '0' && format.explicit) ? undefined : number,
    year: plainDigits(cells.year),
    variant: variantOf(cells, condition.printing) || undefined,
    rarity: cells.rarity || undefined,
    condition: (slabbed ? labelNoteOf(cells, !!inName) : wear) || undefined,
    language: languageFor(cells, format, condition.language),
    category: readGame(game).category ?? (game && format.explicit ? 'other' : undefined),
    sport: readGame(game).sport,
    grade: slabbed,
    gradeUnknown: gradeUnknown || undefined,
    plain: format.explicit || cells.foil === '' || undefined,
  };
}
