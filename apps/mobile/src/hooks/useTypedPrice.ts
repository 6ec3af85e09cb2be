import { useMemo } from 'react';
import * as z from 'zod';

import { readTypedPrice } from '../lib/typedPrice';
import { selectCurrency } from '../store/pings/sentSelectors';
import { useAppSelector } from './store';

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
