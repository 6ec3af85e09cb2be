import { toOneLine } from '@card-show/core';

import { headingKey, type Header } from './header';
import { SheetProblem, type LineError } from './problem';
import { eachRecord, type SheetRecord } from './records';

export interface SheetRow<F extends string> {
  line: number;
  /** Trimmed. A field whose column the file lacks is absent. */
  cells: Partial<Record<F, string>>;
}

export interface SheetRows<F extends string> {
  rows: SheetRow<F>[];
  errors: LineError[];
}

/** Undoes the two ways in which people and exports make a spreadsheet keep a value as text: ="004" and '004. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  if (text.startsWith('="') && text.endsWith('"')) return text.slice(2, -1).trim();
  return /^'+(?:[=+\-@]|\d\S*$)/.test(text) ? text.slice(1) : text;
}

/** Some programs end every row, but not the header, with a separator. A comma in a name leaves a space behind it. */
function allowedWidth(records: SheetRecord[], width: number): number {
  const padded = ({ cells }: SheetRecord): boolean =>
    cells.length === width + 1 && cells[width] === '' && !cells.some((cell) => cell.startsWith(' '));
  return records.filter(padded).length > records.length / 2 ? width + 1 : width;
}

function faultOf({ cells, broken }: SheetRecord, { keys, separator }: Header, width: number): string | null {
  if (broken)
    return 'A quote mark (") on this line is not closed. Close it, or double a quote that is part of the text';
  if (cells.length <= width && !cells[keys.length]?.trim()) return null;
  const mark = separator === ',' ? 'a comma' : 'the separator';
  return `This row has ${cells.length} cells and the header has ${keys.length}. Put quotes around a value that contains ${mark}`;
}

/** The rows under a header. One whose cells have shifted is an error, never read as other columns' values. */
export function readRows<F extends string>(
  text: string,
  header: Header,
  columns: Map<F, number>,
  maxRows: number,
  paragraphs: readonly F[] = [],
): SheetRows<F> {
  const repeatsHeader = (cells: string[]): boolean =>
    header.keys.every((key, at) => key === headingKey(cells[at] ?? ''));
  const firstHeading = header.keys[0]?.[0];
  const records: SheetRecord[] = [];
  eachRecord(text, header.separator, (record) => {
    if (record.line <= header.line) return;
    if (record.cells[0]?.trim()[0]?.toLowerCase() === firstHeading && repeatsHeader(record.cells)) return;
    if (records.push(record) > maxRows) {
      throw new SheetProblem(
        `This file has more than ${maxRows.toLocaleString('en-US')} rows. Remove some and try again`,
      );
    }
  });

  const width = allowedWidth(records, header.keys.length);
  const read: SheetRows<F> = { rows: [], errors: [] };
  for (const record of records) {
    const cells: SheetRow<F>['cells'] = {};
    let fault = faultOf(record, header, width);
    for (const [field, at] of columns) {
      const cell = cleanCell(record.cells[at] ?? '');
      if (cell.includes('\n') && cell.includes(header.separator) && !paragraphs.includes(field)) {
        fault ??= 'A quoted value runs on into the next lines. Check the quote marks (") on this line';
      }
      cells[field] = (/[^ -~]/.test(cell) ? toOneLine(cell) : cell).replace(/\s{2,}|[^\S ]/g, ' ');
    }
    if (fault) read.errors.push({ line: record.line, message: fault });
    else read.rows.push({ line: record.line, cells });
  }
  return read;
}
