import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** Each column's heading, and how to get its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/**
 * Text that a spreadsheet would run as a formula, or turn into a date or another number (4-12, 007, 1E5).
 * It is written after an apostrophe, which `readRows` takes off again.
 */
const NOT_KEPT_AS_TEXT = /^(?![1-9]\d{0,10}$)'*(?:[=+\-@\t\r]|\d\S*$)/;

const asLines = (rows: CsvCell[][]): string =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: NOT_KEPT_AS_TEXT, quotes: (cell) => typeof cell === 'string' && /[;\t|]/.test(cell) })}\r\n`;

/** The first line. Without the byte order mark, Excel does not read UTF-8. */
export const csvHeader = (columns: CsvColumns<never>): string => `\uFEFF${asLines([Object.keys(columns)])}`;

/** Lines to follow a `csvHeader`, so that a long file can be written in parts. */
export function csvLines<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  const cells = Object.values(columns);
  return asLines(rows.map((row) => cells.map((cellOf) => cellOf(row))));
}
