import { askedGrading, conditionRank, gameOf, WANT_RULES } from '@card-show/core';

import { findHeader, locateColumns } from '../../../lib/sheets/header';
import { missingColumn } from '../../../lib/sheets/readSheet';
import { readRows, type SheetRow } from '../../../lib/sheets/rows';
import {
  decimalMarkOf,
  languageOf,
  readCardNumber,
  readPrice,
  readQty,
  RowFault,
  type DecimalMark,
} from '../../inventory';
import type { Entry, ListEntries } from './entry';

const COLUMNS = {
  name: ['card name', 'product name', 'name', 'player', 'player name', 'card', 'title'],
  set: ['set name', 'set', 'edition', 'expansion', 'set code', 'edition code', 'product', 'brand'],
  number: ['number', 'card number', 'collector number', 'no'],
  year: ['year'],
  qty: ['qty', 'quantity', 'count', 'amount', 'copies', 'need', 'needed', 'want', 'wanted'],
  variant: ['variant', 'finish', 'printing', 'parallel', 'foil'],
  rarity: ['rarity'],
  condition: ['lowest condition', 'min condition', 'condition'],
  company: ['grade company', 'grading company', 'grader'],
  grade: ['grade'],
  minGrade: ['min grade', 'minimum grade', 'lowest grade'],
  maxPrice: ['max price', 'highest price', 'maximum price', 'max', 'budget'],
  language: ['language', 'lang'],
  game: ['game', 'category', 'product line'],
} as const;
type Cells = SheetRow<keyof typeof COLUMNS>['cells'];

/** Rows that want no copies do not count toward the list's limit. */
const MAX_ROWS = 10 * WANT_RULES.maxCards;
const RULED_LINE = /^[-=_*`]{3}[^\p{L}\p{N}]*$/u;
const YES = /^(?:true|yes|y|1|x)$/i;
const NOTHING = /^(?:false|no|n|0|normal|regular|non-?foil|any|raw|ungraded|none|n\/a|-)?$/i;
const stated = (cell = ''): string => (NOTHING.test(cell) ? '' : cell);

/** Undefined where a grade is stated that cannot be read. A grade with no company is the lowest that will do. */
function gradingOf(cells: Cells): Entry['terms'] {
  const [company = '', grade = '', least] = [cells.company, cells.grade, cells.minGrade].map((cell) =>
    stated(cell).replace(',', '.'),
  );
  if (!grade && !least) return {};
  const grading = askedGrading(
    least || !/[a-z]/i.test(company + grade) ? `grade ${least || grade}+` : `${company} ${grade}`,
  );
  return grading.grade || grading.minGrade ? grading : undefined;
}

function entryOf(cells: Cells, text: string, mark: DecimalMark): Entry {
  if (/^(?:grand )?totals?:?$/i.test(cells.name ?? '') || RULED_LINE.test(text)) return { text, qty: 0 };
  const qty = cells.qty ? readQty(cells.qty) : 1;
  const maxPrice = readPrice(stated(cells.maxPrice), mark);
  const grading = gradingOf(cells);
  const condition = stated(cells.condition);
  if (qty instanceof RowFault) return { text, words: cells.name, problem: qty.message };
  const faulty = (problem: string): Entry => ({ text, qty, words: cells.name, problem });
  if (maxPrice instanceof RowFault) return faulty(maxPrice.message);
  if (!grading) return faulty('Its grade is not clear. Write one like PSA 9');
  if (condition && !conditionRank(condition)) return faulty('Its condition is not clear. Write one like Near Mint');

  const game = gameOf(cells.game ?? '');
  const language = languageOf(stated(cells.language));
  const hasCodedNumber = /^\w+-[a-z]{2}\d/i.test(cells.number ?? '');
  const words = [cells.name, language !== 'en' && language, hasCodedNumber && cells.rarity].filter(Boolean).join(' ');
  const needsYear = cells.year && cells.set && !/\d{4}/.test(cells.set) && (game ?? 'sports') === 'sports';
  const set = (needsYear ? `${cells.year} ${cells.set}` : cells.set) || undefined;
  const number = readCardNumber(cells.number) || undefined;
  return {
    text,
    qty,
    words: cells.name && words,
    set,
    number,
    asSearch: [words, set, number && `#${number}`].filter(Boolean).join(' '),
    category: game === 'other' ? undefined : game,
    finish: YES.test(cells.variant ?? '') ? 'foil' : stated(cells.variant),
    terms: { ...grading, condition: condition.slice(0, 40) },
    maxPrice,
  };
}

/** A CSV or a spreadsheet's cells, under a header. Undefined for a text that has none. */
export function readTable(text: string): ListEntries | undefined {
  const header = findHeader(text, Object.values(COLUMNS).flat());
  const columns = locateColumns(header, COLUMNS);
  if (columns.size < 2 && !(columns.has('name') && header.keys.filter(Boolean).length > 1 && header.line === 1))
    return undefined;
  if (!columns.has('name') && !columns.has('number')) throw missingColumn(['name']);

  const { rows, errors } = readRows(text, header, columns, MAX_ROWS);
  const lines = text.split('\n');
  const prices = rows.map(({ cells }) => cells.maxPrice ?? '');
  const mark = decimalMarkOf(prices, header.separator);
  const entries = [...rows, ...errors]
    .sort((a, b) => a.line - b.line)
    .map((row) => {
      const written = lines[row.line - 1] ?? '';
      return 'cells' in row ? entryOf(row.cells, written, mark) : { text: written, problem: row.message };
    });
  return {
    entries: entries.filter(({ qty }) => qty !== 0),
    skipped: entries.filter(({ qty }) => qty === 0).map((entry) => entry.text),
  };
}
