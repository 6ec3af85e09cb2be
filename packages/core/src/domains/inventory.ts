import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { gradeSchema } from './cards';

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
});
export type MatchedRow = z.infer<typeof matchedRowSchema>;

/** `qty` counts all matching stock; `rows` holds the first few, and the first one's price fills in an answer. */
export const matchSchema = z.object({ qty: z.number(), rows: z.array(matchedRowSchema) });
export type Match = z.infer<typeof matchSchema>;

export const inventoryRefusals = {} as const satisfies RefusalTable;
