import { findHeader, headingKey, locateColumns, type Columns, type Header } from './header';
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

const headerOf = (text: string, { columns }: SheetLayout<string>): Header =>
  findHeader(text, Object.values(columns).flat());

/** Whether a text has the required columns and at least one more, as a sheet of notes would not. */
export function fitsLayout(text: string, layout: SheetLayout<string>): boolean {
  const { keys } = headerOf(text, layout);
  const found = Object.keys(layout.columns).filter((field) =>
    layout.columns[field]?.some((heading) => keys.includes(headingKey(heading))),
  );
  return found.length > layout.required.length && layout.required.every((field) => found.includes(field));
}

/** Reads a sheet as people save it. This blocks for as long as the file is large, so a server calls it in a thread. */
export function readSheet<F extends string>(text: string, layout: SheetLayout<F>): SheetRows<F> {
  const header = headerOf(text, layout);
  const columns = locateColumns<F>(header, layout.columns);
  const missing = layout.required.find((field) => !columns.has(field));
  if (missing) throw missingColumn(layout.columns[missing]);
  return readRows(text, header, columns, layout.maxRows, layout.paragraphs);
}
