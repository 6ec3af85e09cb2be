import * as z from 'zod';

/** Which of a workbook's sheets to read. Left out, it is the first that looks right. */
export const sheetQuery = z.object({ sheet: z.string().max(200).optional() });

/** A workbook's sheets, and the one that was read. A CSV has none. */
export const sheetChoiceSchema = z.object({ sheets: z.array(z.string()), sheet: z.string().nullable() });
export type SheetChoice = z.infer<typeof sheetChoiceSchema>;

/** What a vendor can say that a column holds, the usual ones first. */
export const STOCK_COLUMNS = [
  ...(['name', 'set', 'number', 'year', 'variant', 'qty', 'price', 'condition', 'gradeCompany', 'grade'] as const),
  ...(['brand', 'setCode', 'edition', 'foil', 'reverse', 'firstEdition', 'rarity', 'language', 'game'] as const),
  ...(['signed', 'slabbed', 'cert', 'location', 'sku', 'sold', 'status', 'notes'] as const),
] as const;

export const MAX_CHOSEN_COLUMNS = 200;

/** `builtIn` is a use that only a known format makes, such as TCGplayer's Add to Quantity. */
const columnUseSchema = z.enum([...STOCK_COLUMNS, 'builtIn', 'unused'], 'That is no column that stock has');
export type ColumnUse = z.infer<typeof columnUseSchema>;

/** How a stock file was read. A refusal has it as `details`, if another sheet or other columns could help. */
export const fileLayoutSchema = sheetChoiceSchema.extend({
  hasHeader: z.boolean(),
  /** The vendor chose these columns, now or for an earlier file with this header. */
  chosen: z.boolean(),
  columns: z.array(
    z.object({
      heading: z.string(),
      use: columnUseSchema,
      samples: z.array(z.string()),
      /** What its heading says, where that is an amount but no asking price. */
      figure: z.enum(['estimate', 'cost']).optional(),
    }),
  ),
});
export type FileLayout = z.infer<typeof fileLayoutSchema>;

export const uploadQuery = sheetQuery.extend({
  /** Each column's use from the left, with commas between: `name,unused,qty`. It is remembered for that header. */
  columns: z
    .string()
    .transform((uses) => uses.split(','))
    .pipe(z.array(columnUseSchema).max(MAX_CHOSEN_COLUMNS))
    .refine(
      (uses) => STOCK_COLUMNS.every((use) => uses.indexOf(use) === uses.lastIndexOf(use)),
      'Two columns cannot hold the same thing',
    )
    .optional(),
  /** With `columns`: the first row is a card already. */
  header: z.literal('none').optional(),
  /** The client's name for this upload, which `import:waiting` repeats. */
  uploadId: z.string().max(100).optional(),
});
export type UploadQuery = z.input<typeof uploadQuery>;
export type UploadChoices = z.output<typeof uploadQuery>;
