import { SheetProblem, type LineError } from '../../../../lib/sheets/problem';
import type { SheetFile } from '../../../../lib/sheets/sheetFile';
import { RowFault } from '../../reading/amounts';
import { readListing } from '../../reading/readListing';
import { readStockSheet } from '../../reading/readStockFile';
import { openStockTable } from '../../reading/stockTable';
import { SEALED } from '../../recognition/shelfIndex';
import { SKIPPED, type Intake } from '../entry';

/** A seller's export from a marketplace, out-of-stock rows included. */
export function readStockExport(file: SheetFile, intake: Intake): LineError[] {
  const table = openStockTable(file);
  if (!table.columns.has('name'))
    throw new SheetProblem("Its header is not TCGCSV's, a checklist's or a TCGplayer export's");
  const { rows, errors, format } = readStockSheet(table);
  let isUsable = false;
  for (const { line, cells } of rows) {
    const listing = readListing(cells, format);
    if (listing instanceof RowFault) {
      errors.push({ line, message: listing.message });
      continue;
    }
    const { name, category, set, language = 'en', variant = 'Normal', condition } = listing;
    const rarity = condition === 'Unopened' ? SEALED : listing.rarity;
    if (!category || category === 'other') intake.skip(SKIPPED.otherGame, name);
    else if (!set) intake.skip(SKIPPED.noSet, name);
    else {
      isUsable = true;
      intake.add('export', { ...listing, category, set, language, rarity, variants: [variant] });
    }
  }
  if (!isUsable) throw new SheetProblem('It has no row that names a supported game, a set and a card');
  return errors;
}
