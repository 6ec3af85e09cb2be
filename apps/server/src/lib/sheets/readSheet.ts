import { decodeSheet } from './decode';
import { findHeader, locateColumns, type Columns } from './header';
import { SheetProblem } from './problem';
import { readRows, type SheetRows } from './rows';

export interface SheetLayout<F extends string> {
  columns: Columns<F>;
  /** The file is refused without these columns. */
  required: readonly NoInfer<F>[];
  maxRows: number;
  /** Columns in which people write several lines. */
  paragraphs?: readonly NoInfer<F>[];
}

export function missingColumn(headings: readonly string[]): SheetProblem {
  return new SheetProblem(
    `This file has no "${headings[0]}" column. Put a header row above the data, with that heading`,
  );
}

/** Reads a CSV as people save it. This blocks for as long as the file is large, so a server calls it in a thread. */
export function readSheet<F extends string>(bytes: Uint8Array, layout: SheetLayout<F>): SheetRows<F> {
  const text = decodeSheet(bytes);
  const header = findHeader(text, Object.values<readonly string[]>(layout.columns).flat());
  const columns = locateColumns<F>(header, layout.columns);
  const missing = layout.required.find((field) => !columns.has(field));
  if (missing) throw missingColumn(layout.columns[missing]);
  return readRows(text, header, columns, layout.maxRows, layout.paragraphs);
}
