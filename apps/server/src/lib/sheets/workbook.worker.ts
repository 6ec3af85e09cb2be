import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { Parse, type Entry } from 'unzipper-esm';

import { serveOnce } from '../cappedProcess';
import type { NamedSheet } from './sheetFile';

/** 20,000 rows of the widest format unpack to about 40 MB. */
const MAX_UNPACKED_BYTES = 100_000_000;
/** A workbook stores a repeated text once, so its cells can hold far more than it does. */
const MAX_CHARACTERS = 30_000_000;

export type WorkbookReading = NamedSheet[] | 'tooLarge' | 'unreadable';

/** Counts what really comes out, since a zip file may understate its sizes. */
function unpacksWithinLimit(file: Buffer): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let size = 0;
    const count = ({ length }: Buffer): void => {
      if ((size += length) > MAX_UNPACKED_BYTES) resolve(false);
    };
    Parse()
      .on('entry', (entry: Entry) => entry.on('data', count).on('error', reject))
      .on('finish', () => resolve(true))
      .on('error', reject)
      .end(file);
  });
}

/** A cell as a spreadsheet would save it, on one line, so that an error's line is its row. */
function asText(cell: unknown): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return cell.replace(/[\r\n]+/g, ' ');
  if (typeof cell === 'number') return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(15)));
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell);
}

async function readSheets(file: Buffer): Promise<WorkbookReading> {
  if (!(await unpacksWithinLimit(file))) return 'tooLarge';
  let characters = 0;
  const sheets: NamedSheet[] = [];
  // A sheet that is only a chart has no data.
  for (const { sheet: name, data = [] } of await readWorkbook(file)) {
    const rows: string[][] = [];
    for (const cells of data) {
      const row = cells.map(asText);
      characters += row.reduce((sum, { length }) => sum + length + 1, 0);
      if (characters > MAX_CHARACTERS) return 'tooLarge';
      rows.push(row);
    }
    if (rows.length > 0) sheets.push({ name, text: Papa.unparse(rows, { newline: '\n' }) });
  }
  return sheets;
}

serveOnce((file: Buffer) => readSheets(file).catch((): WorkbookReading => 'unreadable'));
