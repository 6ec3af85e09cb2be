import { SheetProblem, type LineError } from '../../../../lib/sheets/problem';
import { chooseSheet, type SheetFile } from '../../../../lib/sheets/sheetFile';
import { openSheetFile } from '../../../../lib/sheets/workbook';
import { SKIPPED, type Intake } from '../entry';
import { holdsChecklist, readChecklist } from './checklist';
import { contentOf, startOf } from './files';
import { readScryfall } from './scryfall';
import { readStockExport } from './stockExport';
import { holdsGroups, holdsProducts, readGroups, readProducts, type Group } from './tcgcsv';

const MAX_SHEET_MB = 100;

/** Enough to tell a file's kind by. Without its zero bytes, UTF-16 is as telling as UTF-8. */
const openingOf = async (path: string): Promise<string> =>
  (await startOf(path, 1000)).toString('utf8', 0, 1000).replaceAll('\0', '');

async function openSheet(path: string): Promise<{ file: SheetFile; text: string }> {
  const bytes = await startOf(path, MAX_SHEET_MB * 2 ** 20);
  if (bytes.length > MAX_SHEET_MB * 2 ** 20)
    throw new SheetProblem(`This file is over ${MAX_SHEET_MB} MB, and is not Scryfall's JSON. Split it`);
  const opened = await openSheetFile(bytes);
  if ('problem' in opened) throw new SheetProblem(opened.problem);
  return { ...opened, text: chooseSheet(opened.file, undefined, holdsChecklist).text };
}

/** The sets that any of these files lists for TCGCSV, by their id. A file that cannot be read lists none. */
export async function findGroups(paths: Iterable<string>): Promise<Map<string, Group>> {
  const groups = new Map<string, Group>();
  for (const path of paths) {
    try {
      if (!/abbreviation/i.test(await openingOf(path))) continue;
      for (const group of readGroups((await openSheet(path)).text)) groups.set(group.id, group);
    } catch (error) {
      if (!(error instanceof SheetProblem)) throw error;
    }
  }
  return groups;
}

async function readTable(path: string, groups: Map<string, Group>, intake: Intake): Promise<LineError[]> {
  const { file, text } = await openSheet(path);
  if (holdsGroups(text)) return [];
  if (holdsProducts(text)) return readProducts(text, groups, intake);
  if (holdsChecklist(text)) return readChecklist(text, intake);
  return readStockExport(file, intake);
}

/** Tells a source by its content, and reads it. Throws a `SheetProblem` if the file as a whole is of no use. */
export async function readSource(
  path: string,
  groups: Map<string, Group>,
  intake: Intake,
  onRead: (bytes: number) => void,
): Promise<void> {
  const opening = await openingOf(path);
  // TCGCSV's file for a set with no products yet.
  if (/^\r?\n$/.test(opening)) return intake.skip(SKIPPED.emptySet, 'it has no rows');
  if (/^\s*[[{]/.test(opening)) return readScryfall(contentOf(path, onRead), intake);
  for (const { line, message } of await readTable(path, groups, intake))
    intake.skip(SKIPPED.unreadable, `line ${line}: ${message}`);
}
