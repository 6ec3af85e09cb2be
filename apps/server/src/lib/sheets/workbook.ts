import { SECOND } from '@card-show/core';

import { runCapped } from '../cappedProcess';
import { SmallestFirst, type Turn } from '../smallestFirst';
import type { RefusedSheet } from './problem';
import type { SheetFile } from './sheetFile';
import type { WorkbookReading } from './workbook.worker';

const CAPS = { heapMb: 384, ms: 30 * SECOND };

const PROBLEMS = {
  tooLarge:
    'This workbook unpacks to far more than can be imported. Copy the rows that you need into a new workbook, or save their sheet as CSV',
  unreadable: 'This is a damaged workbook, or not an XLSX file. Open it and choose Save As, then XLSX or CSV',
  older:
    'This workbook has a password, or is in the older XLS format. Open it and choose Save As, then XLSX or CSV, with no password',
};

/** One at a time, so that the cap on memory holds for the whole server process. */
const workbooks = new SmallestFirst();

/** Tells a workbook from a CSV by its content, and unpacks its sheets. */
export async function openSheetFile(
  bytes: Buffer,
  onPlace?: Turn['onPlace'],
): Promise<{ file: SheetFile } | RefusedSheet> {
  const signature = bytes.toString('latin1', 0, 4);
  if (signature === '\xD0\xCF\x11\xE0') return { problem: PROBLEMS.older };
  if (signature !== 'PK\x03\x04') return { file: bytes };
  const read = await workbooks.run({ bytes: bytes.length, onPlace }, () =>
    runCapped<WorkbookReading>('workbook', import.meta.url, bytes, CAPS),
  );
  return Array.isArray(read) ? { file: read } : { problem: PROBLEMS[read ?? 'tooLarge'] };
}
