import * as z from 'zod';

import { MAX_PRICE_LENGTH } from '../../../lib/typedPrice';

export const PRICE_INPUT = {
  inputMode: 'decimal',
  maxLength: MAX_PRICE_LENGTH,
  selectTextOnFocus: true,
  grow: true,
} as const;
export const QTY_INPUT = { inputMode: 'numeric', selectTextOnFocus: true, grow: true } as const;

/** A number as it is typed, held to the server's own rule. */
export function typedNumber(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (text.trim() ? Number(text.replace(/,(?=\d{1,2}$)/, '.')) : NaN))
    .pipe(rule);
}
