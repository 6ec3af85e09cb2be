import { createHash } from 'node:crypto';

import {
  foldText,
  MAX_CHOSEN_COLUMNS,
  STOCK_COLUMNS,
  type ColumnUse,
  type FileLayout,
  type UploadChoices,
} from '@card-show/core';

import { findHeader, guessHeader, locateColumns, topRecords, type Header } from '../../../lib/sheets/header';
import { problemAsValue } from '../../../lib/sheets/problem';
import { chooseSheet, type SheetFile } from '../../../lib/sheets/sheetFile';
import { formatOf, KNOWN_HEADINGS, type Field } from './formats';

export interface TableChoices extends UploadChoices {
  /** The columns that this vendor chose earlier, by `headerId`. */
  remembered?: Map<string, ColumnUse[]>;
}

/** A file's sheet, with what each of its columns holds. */
export interface StockTable {
  text: string;
  header: Header;
  headerId: string;
  format: ReturnType<typeof formatOf>;
  columns: Map<Field, number>;
  layout: FileLayout;
}

const SAMPLES = { rows: 3, characters: 80 };
const FIGURES = [
  ['cost', /\b(?:cost|paid|investment|price bought|(?:purchase|acquired|buy) price)\b/],
  ['estimate', /\b(?:market|estimated?|value|comps?|mid|low|trend|fmv|price in pennies)\b/],
] as const;

const figureOf = (heading: string): 'cost' | 'estimate' | undefined =>
  FIGURES.find(([, pattern]) => pattern.test(foldText(heading)))?.[0];

/** A date in a heading, as in Collectr's "Market Price (As of 2026-07-01)", does not make it another header. */
const idOf = ({ keys }: Header): string =>
  createHash('sha256')
    .update(keys.join().replace(/\d{6,}|,+$/g, ''))
    .digest('hex');

/** Of two columns with one heading, this takes the first. */
function guessColumns(header: Header): Map<Field, number> {
  const keys = header.keys.slice(0, MAX_CHOSEN_COLUMNS).map((key, at, all) => (all.indexOf(key) === at ? key : ''));
  const columns = locateColumns({ ...header, keys }, formatOf(header).columns);
  const label = columns.get('label');
  if (!columns.has('name') && label !== undefined) columns.set('name', label).delete('label');
  if (columns.get('set') === columns.get('name')) columns.delete('set');
  return columns;
}

/** A heading or two may be known by chance, and so may the cells of a row: "Holo", "No". */
function headerOf(text: string): Header {
  const known = findHeader(text, KNOWN_HEADINGS);
  const columns = guessColumns(known);
  return columns.has('name') || columns.size > 3 ? known : guessHeader(text);
}

function holdsStock(text: string): boolean {
  const columns = problemAsValue(() => guessColumns(findHeader(text, KNOWN_HEADINGS)));
  return columns instanceof Map && columns.has('name') && columns.size > 1;
}

const isChoosable = (field: string): field is ColumnUse => (STOCK_COLUMNS as readonly string[]).includes(field);

function chosenColumns(uses: ColumnUse[], guessed: Map<Field, number>): Map<Field, number> {
  const columns = new Map([...guessed].filter(([field, at]) => uses[at] === 'builtIn' && !isChoosable(field)));
  uses.forEach((use, at) => use !== 'builtIn' && use !== 'unused' && columns.set(use, at));
  return columns;
}

/** `top` is the header, or the first card where the file has none. */
function describeColumns(text: string, top: Header, columns: Map<Field, number>): FileLayout['columns'] {
  const rows = topRecords(text, top.separator).filter(({ line }) => line > top.line);
  const fields = new Map(Array.from(columns, ([field, at]) => [at, field]));
  const clipped = (cell = ''): string =>
    Array.from(cell.trim().slice(0, 2 * SAMPLES.characters))
      .slice(0, SAMPLES.characters)
      .join('');
  return top.headings.slice(0, MAX_CHOSEN_COLUMNS).map((heading, at) => {
    const field = fields.get(at);
    return {
      heading: clipped(heading),
      use: !field ? 'unused' : isChoosable(field) ? field : 'builtIn',
      samples: rows
        .map(({ cells }) => clipped(cells[at]))
        .filter(Boolean)
        .slice(0, SAMPLES.rows),
      figure: figureOf(clipped(heading)),
    };
  });
}

/** What the vendor chooses now comes first, then what they chose for this header before, and then a guess. */
export function openStockTable(file: SheetFile, choices: TableChoices = {}): StockTable {
  const { text, ...sheets } = chooseSheet(file, choices.sheet, holdsStock);
  const hasHeader = !(choices.columns && choices.header === 'none');
  const top = headerOf(text);
  const header = hasHeader ? top : { ...top, line: top.line - 1, keys: top.keys.map(() => '') };
  const headerId = idOf(header);
  const chosen = (choices.columns ?? choices.remembered?.get(headerId))?.slice(0, header.keys.length);
  const guessed = guessColumns(header);
  const columns = chosen ? chosenColumns(chosen, guessed) : guessed;
  const layout = { ...sheets, hasHeader, chosen: !!chosen, columns: describeColumns(text, top, columns) };
  for (const [figure] of FIGURES) {
    const at = layout.columns.findIndex((column) => column.figure === figure);
    if (at >= 0) columns.set(figure, at);
  }
  return { text, header, headerId, format: formatOf(header), columns, layout };
}
