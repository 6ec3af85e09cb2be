import { IMPORT_RULES, listNameField, MAIN_LIST, SPLIT_THE_FILE } from '@card-show/core';

import { locateColumns } from '../../../lib/sheets/header';
import { SheetProblem, type LineError } from '../../../lib/sheets/problem';
import { readRows, type SheetRow } from '../../../lib/sheets/rows';
import type { FileRow } from '../listing';
import { readPriceRule } from '../rules/priceRuleText';
import { decimalMarkOf, plainDigits, quoted, readPrice, RowFault, type DecimalMark } from './amounts';
import type { Field, Format } from './formats';
import { isYes, readListing, type Cells } from './readListing';
import { stockOf } from './stockCount';
import type { StockTable } from './stockTable';

export interface StockSheet {
  format: Format;
  separator: string;
  rows: SheetRow<Field>[];
  errors: LineError[];
  unusedColumns: string[];
}

export interface StockFile {
  format: string;
  items: FileRow[];
  outOfStock: number;
  errors: LineError[];
  unusedColumns: string[];
}

const LISTED_COLUMNS = 60;
const ONE_LIST_AT_A_TIME = 'Export one list at a time, or split this file by its list column, and add each as a list';
const NO_VALUE = /^(?:[-–—]|#?n\/a|null|nan)$/i;

/** The cells of every row. */
export function readStockSheet({ text, header, format, columns, layout }: StockTable): StockSheet {
  // This refuses two columns with one heading, between which only the vendor can choose.
  if (!layout.chosen) locateColumns(header, format.columns);
  if (!columns.has('name')) {
    throw new SheetProblem(
      'This file has no name column. Choose its columns, give it a header row with "name", or start from the template',
    );
  }
  const { rows, errors } = readRows(text, header, columns, IMPORT_RULES.maxRows);
  if (rows.length + errors.length === 0)
    throw new SheetProblem('This file is empty below its header. Add a row for each card');
  const editionIsSet = !columns.has('set') && !columns.has('brand') && !columns.has('setCode');
  for (const { cells } of rows) {
    for (const field of columns.keys()) if (NO_VALUE.test(cells[field] ?? '')) cells[field] = '';
    // Magic players call a set an edition.
    if (editionIsSet && cells.edition && !/^(?:1st|first|unl|limited)/i.test(cells.edition)) {
      [cells.set, cells.edition] = [cells.edition, ''];
    }
  }
  const unused = layout.columns.filter(({ heading, use }) => layout.hasHeader && heading && use === 'unused');
  const unusedColumns = unused.slice(0, LISTED_COLUMNS).map(({ heading }) => heading);
  return { format, separator: header.separator, rows: format.tidy?.(rows) ?? rows, errors, unusedColumns };
}

/** The app's own export says what other files leave to be guessed, and there a price of 0 is a price. */
function readExported(row: FileRow, cells: Cells, mark: DecimalMark): FileRow | RowFault {
  const filePrice = readPrice(cells.filePrice ?? '', mark);
  if (filePrice instanceof RowFault) return filePrice;
  const { data: list, error } = listNameField.safeParse(cells.list || MAIN_LIST);
  if (error) return new RowFault(`List ${quoted(cells.list ?? '')} is not a valid name. ${error.issues[0]?.message}`);
  const priceRule = cells.priceRule === '' ? null : readPriceRule(cells.priceRule ?? '');
  if (cells.priceRule && !priceRule)
    return new RowFault(
      `${quoted(cells.priceRule)} is not a price rule. Write one like 90% step 1 min 0.5, or leave it empty`,
    );
  return {
    ...row,
    condition: row.condition ?? (cells.condition || undefined),
    category: cells.game === 'other' ? 'other' : row.category,
    plain: isYes(cells.plain) || undefined,
    price: row.price ?? (cells.price ? 0 : undefined),
    exported: {
      list,
      atShow: !cells.atShow || isYes(cells.atShow),
      priceRule,
      filePrice,
      priceTyped: isYes(cells.priceTyped) || undefined,
    },
  };
}

function worthOf({ estimate, cost }: Cells, { figuresInCents }: Format, mark: DecimalMark = 'dot'): number | undefined {
  const figure = readPrice(estimate ?? '', mark) ?? readPrice(cost ?? '', mark);
  return typeof figure === 'number' ? figure / (figuresInCents ? 100 : 1) : undefined;
}

/** A vendor's file as stock. Throws `SheetProblem` where the whole file must be refused. */
export function readStockFile(table: StockTable): StockFile {
  const { format, separator, rows, errors, unusedColumns } = readStockSheet(table);
  const counted = rows.some(({ cells }) => cells.qty || cells.addedQty);
  const stocks = rows.map(({ cells }) => stockOf(cells, counted));
  const inStock = stocks.filter((qty, at) => typeof qty === 'number' && qty > 0 && rows[at]?.cells.name).length;
  if (inStock > IMPORT_RULES.maxStockRows) {
    const [found, limit] = [inStock, IMPORT_RULES.maxStockRows].map((count) => count.toLocaleString('en-US'));
    const hasLists = rows.some(({ cells }) => cells.list !== rows[0]?.cells.list);
    throw new SheetProblem(
      `This file has ${found} rows in stock, and the limit is ${limit}. ${hasLists ? ONE_LIST_AT_A_TIME : SPLIT_THE_FILE}`,
    );
  }

  const mark = decimalMarkOf(
    rows.map(({ cells }) => cells.price ?? ''),
    separator,
  );
  const readItem = (cells: Cells, qty: number | RowFault): FileRow | RowFault => {
    const listing = readListing(cells, format);
    if (listing instanceof RowFault) return listing;
    if (qty instanceof RowFault) return qty;
    const price = readPrice(cells.price ?? '', mark);
    if (price instanceof RowFault) return price;
    const [cert, location, sku] = [plainDigits(cells.cert), cells.location, cells.sku].map((cell) => cell || undefined);
    const row = Object.assign(listing, {
      price,
      worth: price ? undefined : worthOf(cells, format, mark),
      qty,
      cert,
      location,
      sku,
    });
    return cells.list === undefined ? row : readExported(row, cells, mark);
  };

  const file: StockFile = { format: format.name, items: [], outOfStock: 0, errors, unusedColumns };
  rows.forEach(({ line, cells }, at) => {
    const qty = stocks[at] ?? 0;
    const item = qty === 0 ? undefined : readItem(cells, qty);
    if (!item) file.outOfStock += 1;
    else if (item instanceof RowFault) errors.push({ line, message: item.message });
    else file.items.push(item);
  });
  errors.sort((a, b) => a.line - b.line);
  return file;
}
