import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, idParams, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';
import { gradeSchema } from './cards';

export const IMPORT_RULES = {
  maxBytes: 10 * 1024 * 1024,
  maxStockRows: 20_000,
  /** Out-of-stock and faulty rows included. */
  maxRows: 200_000,
  maxQty: 99_999,
  listedErrors: 1_000,
  sampleRows: 5,
  /** How long a preview can be confirmed. */
  previewMs: 60 * MINUTE,
} as const;

/** A spreadsheet reads 4/102 as a date and 025 as 25, but leaves a number that starts with # alone. */
export const INVENTORY_TEMPLATE = [
  'name,set,number,variant,grade_company,grade,qty,price',
  'Charizard,Base Set,#4/102,Unlimited Holo,PSA,9,1,1250.00',
  'Pikachu,Jungle,#60/64,,,,3,4.50',
  '',
].join('\r\n');

/** A vendor's own row, as shown under the badge. */
export const matchedRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  set: z.string().nullable(),
  number: z.string().nullable(),
  variant: z.string().nullable(),
  condition: z.string().nullable(),
  grade: gradeSchema.nullable(),
  qty: z.number(),
  /** The asking price, never a cost or a market figure. */
  price: z.number().nullable(),
  /** In a match: it may be another variant or printing. It fills in no price, and is never offered automatically. */
  uncertain: z.literal(true).optional(),
});
export type MatchedRow = z.infer<typeof matchedRowSchema>;

/** `qty` counts all matching stock; `rows` holds the first few, and the first one's price fills in an answer. */
export const matchSchema = z.object({ qty: z.number(), rows: z.array(matchedRowSchema) });
export type Match = z.infer<typeof matchSchema>;

const stockCounts = z.object({
  id: idField,
  format: z.string(),
  /** The file's valid in-stock rows, before equal ones are merged. */
  rowCount: z.number(),
  totalQty: z.number(),
  /** How many of those rows the catalogue holds. */
  recognised: z.number(),
});

export const importPreviewSchema = stockCounts.extend({
  outOfStock: z.number(),
  /** How many in-stock rows have an asking price. */
  priced: z.number(),
  errorCount: z.number(),
  errors: z.array(z.object({ line: z.number(), message: z.string() })),
  sample: z.array(matchedRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** The confirmed import. Its rows never change, so a phone fetches them once and subtracts `sold`, by row id. */
export const inventorySchema = stockCounts.extend({ confirmedAt: timeValue, sold: z.record(z.string(), z.number()) });
export type Inventory = z.infer<typeof inventorySchema>;

export const inventoryRoutes = {
  upload: route({
    method: 'POST',
    path: '/inventory/imports',
    summary: 'Read a CSV and preview it. Nothing is replaced yet',
    upload: { maxBytes: IMPORT_RULES.maxBytes },
    reply: importPreviewSchema,
  }),
  confirm: route({
    method: 'POST',
    path: '/inventory/imports/:id/confirm',
    summary: "Replace the caller's inventory with a previewed import",
    params: idParams,
    reply: inventorySchema,
  }),
  current: route({
    method: 'GET',
    path: '/inventory',
    summary: "The caller's inventory, without its rows",
    reply: z.object({ inventory: inventorySchema.nullable() }),
  }),
  rows: route({
    method: 'GET',
    path: '/inventory/imports/:id/rows',
    summary: "The rows of the caller's inventory as imported, in the file's order",
    params: idParams,
    reply: z.object({ rows: z.array(matchedRowSchema) }),
  }),
};

export const inventoryRefusals = {
  UNREADABLE_FILE: [422, "We couldn't read that file"],
  IMPORTS_BUSY: [429, 'Your earlier files are still being processed. Try again in a minute'],
  NO_SUCH_IMPORT: [404, 'That import has expired or been replaced. Choose the file again'],
  NOTHING_TO_IMPORT: [409, 'That file has no valid rows in stock, so your inventory was not replaced'],
} as const satisfies RefusalTable;
