import * as z from 'zod';

import { idField, priceField, requiredText, textField, timeField, timeValue } from '../protocol/fields';
import { cardIdField, categorySchema, gradeSchema, variantField } from './cards';
import { staffIdValue } from './staff';

export const STOCK_RULES = {
  maxItems: 100_000,
  maxListItems: 20_000,
  maxLists: 50,
  listNameLength: 40,
  maxQty: 99_999,
  /** How many walk-up sales are listed for undoing, newest first. */
  recentSales: 50,
  /** An account keeps its latest undone sales, so that a late repeat of one sells nothing. */
  undoneSales: 1_000,
  /** Hand-added items with no copies left. At `max`, all go but the latest `kept`. */
  emptyItems: { max: 10_000, kept: 2_000 },
} as const;

/** Where an import goes unless the vendor names a list. */
export const MAIN_LIST = 'Main';
export const HAND_LIST = 'Added by hand';

/** It stands in an address, where a name of dots alone would mean a folder. */
export const listNameField = requiredText(STOCK_RULES.listNameLength, 'Name the list').regex(/[^.]/, 'Name the list');

const QTY_MESSAGE = 'Enter a whole number up to 99,999';
const qtyFrom = (least: number): z.ZodNumber =>
  z.number(QTY_MESSAGE).int(QTY_MESSAGE).min(least, `Enter ${least} or more`).max(STOCK_RULES.maxQty, QTY_MESSAGE);

/** What a copy is, in its vendor's words. */
const copyWords = z.object({
  /** The catalogue's printing, where the words fit exactly one. */
  cardId: z.string().optional(),
  category: categorySchema.optional(),
  name: z.string(),
  set: z.string().nullable(),
  number: z.string().nullable(),
  variant: z.string().nullable(),
  condition: z.string().nullable(),
  grade: gradeSchema.nullable(),
  cert: z.string().optional(),
});
export type CopyWords = z.infer<typeof copyWords>;

const itemBase = copyWords.extend({
  /** It lasts through a new import. Another vendor's item may have the same id. */
  id: z.string(),
  qty: z.number(),
  /** The price at the table, never a cost or a market figure. */
  price: z.number().nullable(),
});

export const stockItemSchema = itemBase.extend({
  /** Present where `price` comes from it, by the list's price rule. */
  filePrice: z.number().optional(),
  location: z.string().optional(),
  sku: z.string().optional(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/** A vendor's own item, as shown under the badge. */
export const matchedRowSchema = itemBase.extend({
  /** Its location or SKU, or else its list's name. Only the vendor's table sees it. */
  location: z.string().optional(),
  /** It may be another variant or printing. It fills in no price, and is never offered automatically. */
  uncertain: z.literal(true).optional(),
});
export type MatchedRow = z.infer<typeof matchedRowSchema>;

/** `qty` counts all matching stock; `rows` holds the first few, and the first one's price fills in an answer. */
export const matchSchema = z.object({ qty: z.number(), rows: z.array(matchedRowSchema) });
export type Match = z.infer<typeof matchSchema>;

const PERCENT_MESSAGE = 'Enter a percentage from 1 to 1,000';

export const priceRuleSchema = z.object({
  /** Of the file's price: 90 takes a tenth off. */
  percent: z.number(PERCENT_MESSAGE).min(1, PERCENT_MESSAGE).max(1000, PERCENT_MESSAGE),
  step: priceField,
  minimum: priceField,
});
export type PriceRule = z.infer<typeof priceRuleSchema>;

export const listSettingsSchema = z.object({ atShow: z.boolean(), priceRule: priceRuleSchema.nullable() });
export type ListSettings = z.infer<typeof listSettingsSchema>;

export const stockListSchema = listSettingsSchema.extend({
  /** Each import of the list has a new one. */
  key: z.number(),
  name: z.string(),
  importedAt: timeValue.nullable(),
  /** Every change to one of its items takes the next. */
  rev: z.number(),
});
export type StockList = z.infer<typeof stockListSchema>;

export const changedItemSchema = stockItemSchema.extend({ listKey: z.number(), rev: z.number() });
export type ChangedItem = z.infer<typeof changedItemSchema>;

export const newItemSchema = z.object({
  id: idField,
  cardId: cardIdField,
  qty: qtyFrom(1),
  price: priceField.nullish(),
  variant: variantField.nullish(),
  condition: textField(40).nullish(),
  grade: gradeSchema.nullish(),
  cert: textField(40).nullish(),
  location: textField(80).nullish(),
});
export type NewItem = z.infer<typeof newItemSchema>;

/** A quantity of 0 removes the item. */
export const itemEditSchema = z.object({ qty: qtyFrom(0).optional(), price: priceField.nullish() });
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const walkUpSaleSchema = z.object({
  id: idField,
  qty: qtyFrom(1).default(1),
  /** Paid for all `qty` copies. Left out, it is their table price. */
  price: priceField.nullish(),
  /** A sale that was made offline says where and when. Left out, it is here and now. */
  showId: idField.nullish(),
  soldAt: timeField.optional(),
});
export type WalkUpSale = z.infer<typeof walkUpSaleSchema>;

export const stockSaleSchema = z.object({
  id: idField,
  itemId: z.string().nullable(),
  copy: copyWords,
  qty: z.number(),
  /** Paid for all `qty` copies. */
  price: z.number().nullable(),
  soldAt: timeValue,
  undone: z.boolean(),
  staffId: staffIdValue,
});
export type StockSale = z.infer<typeof stockSaleSchema>;

export const inventorySchema = z.object({ lists: z.array(stockListSchema), recentSales: z.array(stockSaleSchema) });
export type Inventory = z.infer<typeof inventorySchema>;

/** What one edit, sale or undo did. `sale` comes with a walk-up sale, and `item` unless it is in no list any more. */
export const stockChangeSchema = z.object({ item: changedItemSchema.optional(), sale: stockSaleSchema.optional() });
export type StockChange = z.infer<typeof stockChangeSchema>;
