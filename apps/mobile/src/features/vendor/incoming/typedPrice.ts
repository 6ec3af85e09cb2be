import { amountReadings, priceField } from '@card-show/core';

import { i18n } from '../../../lib/i18n';

export type TypedPrice = { price: number | null; error?: undefined } | { price?: undefined; error: string };

/** Reads "12.50" and "12,50" alike. Nobody types three decimals, so "1,250" and "1.250" are both 1250. */
export function readTypedPrice(text: string): TypedPrice {
  if (!text.trim()) return { price: null };
  const { dot = -1, comma = -1 } = amountReadings(text);
  const amount = Math.max(dot, comma);
  if (amount < 0) return { error: i18n.t('vendor:row.badPrice') };
  const { data: price, error } = priceField.safeParse(amount);
  return price === undefined ? { error: error?.issues[0]?.message ?? '' } : { price };
}

/** A price as it starts out in the field. */
export const priceText = (price: number | null): string => price?.toFixed(Number.isInteger(price) ? 0 : 2) ?? '';
