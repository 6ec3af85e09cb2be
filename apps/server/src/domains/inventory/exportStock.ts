import type { Db } from '../../db/database';
import { csvHeader, csvLines, type CsvColumns } from '../../lib/sheets/writeCsv';
import { priceOf, type ItemInList } from './items';
import { requireList } from './lists';
import { findLists } from './queries/lists';
import { readList } from './read';
import { writePriceRule } from './rules/priceRuleText';

const yesOrNo = (isSo?: boolean): string => (isSo ? 'yes' : 'no');

/** The template's columns, then all else that an import needs to make the same stock. */
const COLUMNS: CsvColumns<ItemInList> = {
  name: ({ item }) => item.listing.name,
  set: ({ item }) => item.listing.set,
  // As in the template, # keeps a spreadsheet from reading 4/102 as a date.
  number: ({ item }) => item.listing.number?.replace(/^(?![1-9]\d*$)/, '#'),
  variant: ({ item }) => item.listing.variant,
  grade_company: ({ item }) => item.listing.grade?.company,
  grade: ({ item }) => item.listing.grade?.value,
  qty: ({ item }) => item.qty,
  price: ({ item, list }) => priceOf(item, list.priceRule),
  condition: ({ item }) => item.listing.condition,
  cert: ({ item }) => item.cert,
  location: ({ item }) => item.location,
  sku: ({ item }) => item.sku,
  list: ({ list }) => list.name,
  at_show: ({ list }) => yesOrNo(list.atShow),
  price_rule: ({ list }) => list.priceRule && writePriceRule(list.priceRule),
  file_price: ({ item }) => item.filePrice,
  price_typed: ({ item }) => yesOrNo(item.typedPrice !== null),
  game: ({ item }) => item.listing.sport ?? item.listing.category,
  language: ({ item }) => item.listing.language,
  rarity: ({ item }) => item.listing.rarity,
  set_code: ({ item }) => item.listing.setCode,
  year: ({ item }) => item.listing.year,
  variant_complete: ({ item }) => yesOrNo(item.listing.plain),
};

/** What a vendor has in stock, in all lists or in one, as CSV. */
export async function exportStock(db: Db, vendorId: string, listName?: string): Promise<string> {
  const lists = listName
    ? [await requireList(db, vendorId, ({ name }) => name === listName)]
    : await findLists(db, vendorId);
  let csv = csvHeader(COLUMNS);
  for (const list of lists) {
    for await (const page of readList(db, list))
      csv += csvLines(
        COLUMNS,
        page.filter(({ item }) => item.qty > 0),
      );
  }
  return csv;
}
