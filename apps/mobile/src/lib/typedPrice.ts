import { amountReadings, priceField } from '@card-show/core';

import { i18n } from './i18n';

export type TypedPrice = { price: number | null; error?: undefined } | { price?: undefined; error: string };

export const MAX_PRICE_LENGTH = 14;

const WRITTEN_WITH_DECIMAL_COMMA = 'ARS BGN BRL CZK DKK EUR NOK PLN RON RSD RUB SEK TRY UAH UYU'.split(' ');
const WRITTEN_WITHOUT_DECIMALS = 'CLP COP HUF IDR ISK JPY KRW PYG TWD VND'.split(' ');

/** "12.50" and "12,50" each have one reading. "4.500" and "4,500" have two, and the currency's habit decides. */
function amountIn(text: string, currency: string): number | undefined {
  const { dot, comma } = amountReadings(text);
  if (dot === undefined || comma === undefined) return dot ?? comma;
  if (WRITTEN_WITHOUT_DECIMALS.includes(currency)) return Math.max(dot, comma);
  return WRITTEN_WITH_DECIMAL_COMMA.includes(currency) ? comma : dot;
}

export function readTypedPrice(text: string, currency: string): TypedPrice {
  if (!text.trim()) return { price: null };
  const unclear = { error: i18n.t('vendor:row.badPrice') };
  const amount = amountIn(text, currency);
  if (amount === undefined) return unclear;
  const { data: price, error } = priceField.safeParse(amount);
  if (price === undefined) return { error: error?.issues[0]?.message ?? '' };
  // A fraction of a cent is a slip of the finger, and rounding it would be a guess.
  return price === amount ? { price } : unclear;
}

/** A price as it starts out in the field. */
export const priceText = (price: number | null): string => price?.toFixed(Number.isInteger(price) ? 0 : 2) ?? '';
