import { useMemo } from 'react';
import * as z from 'zod';

import { useAppSelector } from '../../../hooks/store';
import { MAX_PRICE_LENGTH, readTypedPrice } from '../../../lib/typedPrice';
import { selectCurrency } from '../../../store/pings/sentSelectors';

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

/** A price as it is typed. An empty field is no price. */
export function useTypedPrice(): z.ZodType<number | null, string> {
  const currency = useAppSelector(selectCurrency);
  return useMemo(
    () =>
      z.string().transform((text, context) => {
        const { price = null, error } = readTypedPrice(text, currency);
        if (error) context.addIssue(error);
        return price;
      }),
    [currency],
  );
}
