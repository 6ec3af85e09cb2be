import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { cardIdField } from './cards';
import { uploadQuery } from './fileLayout';
import { IMPORT_RULES, importChoiceSchema, importPreviewSchema, SPLIT_THE_FILE } from './imports';
import {
  changedItemSchema,
  inventorySchema,
  itemEditSchema,
  listNameField,
  listSettingsSchema,
  newItemSchema,
  STOCK_RULES,
  stockChangeSchema,
  stockItemSchema,
  walkUpSaleSchema,
  type StockChange,
} from './stock';

export const ITEMS_PER_PAGE = 100;

const listParams = z.object({ name: listNameField });
const countFrom = (least: number): z.ZodCoercedNumber<number> =>
  z.coerce
    .number<number>()
    .int()
    .min(least)
    .max(2 ** 31 - 1);

export const inventoryRoutes = {
  upload: route({
    method: 'POST',
    path: '/inventory/imports',
    summary: 'Read a CSV or XLSX file and preview it. Nothing is replaced yet',
    query: uploadQuery.default({}),
    upload: { maxBytes: IMPORT_RULES.maxBytes, ifLarger: SPLIT_THE_FILE },
    reply: importPreviewSchema,
  }),
  pickCard: route({
    method: 'PUT',
    path: '/inventory/picks/:id',
    summary:
      "Say which catalogue card one of a preview's unrecognised rows is, for every import from now on. Null undoes it",
    params: z.object({ id: z.hex().length(32) }),
    body: z.object({ cardId: cardIdField.nullable() }),
    reply: emptyReply,
  }),
  confirm: route({
    method: 'POST',
    path: '/inventory/imports/:id/confirm',
    summary: "Replace the caller's inventory with a previewed import, or add or replace one list",
    params: idParams,
    body: importChoiceSchema.nullish(),
    reply: inventorySchema,
  }),
  current: route({
    method: 'GET',
    path: '/inventory',
    summary: "The caller's lists and latest walk-up sales",
    reply: inventorySchema,
  }),
  changes: route({
    method: 'GET',
    path: '/inventory/changes',
    summary:
      'The items of the list with this key that changed after its rev was `since`, or else all of them. ' +
      "Pass `next` as `after` for the next page, and keep the first page's `rev`",
    query: z.object({ list: countFrom(1), since: countFrom(0).optional(), after: idField.optional() }),
    reply: z.object({ rev: z.number(), items: z.array(stockItemSchema), next: idField.optional() }),
  }),
  items: route({
    method: 'GET',
    path: '/inventory/items',
    summary: 'A page of the items in stock that have every word of `q`',
    query: z.object({ q: textField(300).default(''), page: countFrom(1).default(1) }),
    reply: z.object({ items: z.array(stockItemSchema.extend({ list: z.string() })), nextPage: z.number().nullable() }),
  }),
  addItem: route({
    method: 'POST',
    path: '/inventory/items',
    summary: 'Add a card by hand. A repeated id changes nothing',
    body: newItemSchema,
    reply: changedItemSchema,
  }),
  editItem: route({
    method: 'PATCH',
    path: '/inventory/items/:id',
    summary: "Change an item's quantity or price. A quantity of 0 removes it",
    params: idParams,
    body: itemEditSchema,
    reply: changedItemSchema,
  }),
  sell: route({
    method: 'POST',
    path: '/inventory/items/:id/sales',
    summary: 'Record a walk-up sale. A repeated id changes nothing',
    params: idParams,
    body: walkUpSaleSchema,
    reply: stockChangeSchema,
  }),
  undoSale: route({
    method: 'DELETE',
    path: '/inventory/sales/:id',
    summary: 'Undo a walk-up sale',
    params: idParams,
    reply: stockChangeSchema,
  }),
  editList: route({
    method: 'PATCH',
    path: '/inventory/lists/:name',
    summary: 'Bring a list to shows or leave it at home, or set its price rule',
    params: listParams,
    body: listSettingsSchema.partial(),
    reply: inventorySchema,
  }),
  removeList: route({
    method: 'DELETE',
    path: '/inventory/lists/:name',
    summary: 'Remove a list with all its items',
    params: listParams,
    reply: inventorySchema,
  }),
  export: route({
    method: 'GET',
    path: '/inventory/export',
    summary: 'The stock, or one list, as CSV that imports again',
    query: z.object({ list: listNameField.optional() }),
  }),
};

export interface InventoryEvents {
  /** To the vendor's own devices. Only a card whose `nameKey` has `nameStem` in it can match the item. */
  'stock:changed': StockChange & { nameStem?: string };
  /** To a vendor whose file waits for others to be read. None is `ahead` once its turn has come. */
  'import:waiting': { uploadId?: string; ahead: number };
}

export const inventoryRefusals = {
  UNREADABLE_FILE: [422, "We couldn't read that file"],
  IMPORTS_BUSY: [429, 'Your earlier files are still being processed. Try again in a minute'],
  NO_SUCH_IMPORT: [404, 'That import has expired or been replaced. Choose the file again'],
  NOTHING_TO_IMPORT: [409, 'That file has no valid rows in stock, so your inventory was not replaced'],
  STOCK_CHANGED: [409, 'Your stock kept changing during the import, so nothing was replaced. Try again'],
  TOO_MANY_ITEMS: [409, 'An account holds up to 100,000 items, and a list 20,000. Remove or replace a list first'],
  TOO_MANY_LISTS: [409, `An account holds up to ${STOCK_RULES.maxLists} lists. Remove or replace one first`],
  TOO_MANY_PICKS: [409, 'An account remembers up to 10,000 picked cards. Correct this row in your file instead'],
  NO_SUCH_LIST: [404, 'That list has been removed or replaced'],
  NO_SUCH_ITEM: [404, 'That item is no longer in your stock'],
  NO_SUCH_SALE: [404, "We couldn't find that sale"],
  OUT_OF_STOCK: [409, 'That copy has sold out'],
} as const satisfies RefusalTable;
