import * as z from 'zod';

import { idField } from '../protocol/fields';
import { MINUTE } from '../rules/time';
import { cardSchema } from './cards';
import { fileLayoutSchema } from './fileLayout';
import { listNameField, STOCK_RULES, stockItemSchema } from './stock';

export * from './fileLayout';

export const IMPORT_RULES = {
  maxBytes: 10 * 1024 * 1024,
  maxStockRows: STOCK_RULES.maxListItems,
  /** Out-of-stock and faulty rows included. */
  maxRows: 200_000,
  maxQty: STOCK_RULES.maxQty,
  listedErrors: 1_000,
  listedSold: 20,
  listedUnrecognised: 200,
  maxPicks: 10_000,
  sampleRows: 5,
  /** How long a preview can be confirmed. */
  previewMs: 60 * MINUTE,
} as const;

/** What to do with a stock file that has too many rows or bytes. */
export const SPLIT_THE_FILE = 'Split it into smaller files that each have the header row, and add each as a list';

/** A spreadsheet reads 4/102 as a date and 025 as 25, but leaves a number that starts with # alone. */
export const INVENTORY_TEMPLATE = [
  'name,set,number,variant,grade_company,grade,qty,price',
  'Charizard,Base Set,#4/102,Unlimited Holo,PSA,9,1,1250.00',
  'Pikachu,Jungle,#60/64,,,,3,4.50',
  '',
].join('\r\n');

/** One of the vendor's lists, and what would be lost or come back if the file replaced it. */
const replacedListSchema = z.object({
  name: z.string(),
  itemCount: z.number(),
  /** Copies that were sold here since its last import, and that the file still has. */
  soldQty: z.number(),
  /** The first few of those, with `qty` counting the sold copies. */
  sold: z.array(stockItemSchema),
  /** Typed prices that would give way, because the file has a new price for those items. */
  repriced: z.number(),
});
export type ReplacedList = z.infer<typeof replacedListSchema>;

/** The rows that write one card in a way that the catalogue does not know. Its `id` stands for that wording. */
const unrecognisedSchema = stockItemSchema.extend({
  /** The file's estimate or cost, by which a row with no price takes its place in the list. */
  worth: z.number().optional(),
  rowCount: z.number(),
  /** False for a proxy, which never matches the real card. */
  canPick: z.boolean(),
  /** The card that the vendor has said it is. */
  picked: cardSchema.nullable(),
});
export type UnrecognisedRow = z.infer<typeof unrecognisedSchema>;

export const importPreviewSchema = z.object({
  id: idField,
  format: z.string(),
  /** The file's valid in-stock rows, before equal ones are merged. */
  rowCount: z.number(),
  totalQty: z.number(),
  /** How many of those rows the catalogue holds. */
  recognised: z.number(),
  outOfStock: z.number(),
  /** How many in-stock rows have an asking price. */
  priced: z.number(),
  errorCount: z.number(),
  errors: z.array(z.object({ line: z.number(), message: z.string() })),
  unusedColumns: z.array(z.string()),
  sample: z.array(stockItemSchema),
  layout: fileLayoutSchema,
  /** The dearest, in that order, and then those whose card was picked earlier. */
  unrecognised: z.array(unrecognisedSchema),
  /** The lists that the file itself names, as the app's own export does. */
  ownLists: z.array(z.string()).optional(),
  replaces: z.array(replacedListSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importChoiceSchema = z.object({
  /** Adds or replaces this list alone. Left out, the file replaces every list. */
  list: listNameField.optional(),
  /** Takes the preview's `sold` copies off the file's quantities. */
  keepSold: z.boolean().optional(),
});
export type ImportChoice = z.infer<typeof importChoiceSchema>;
