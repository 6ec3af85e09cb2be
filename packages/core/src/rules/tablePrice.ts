import type { PriceRule } from '../domains/stock';
import { MAX_PRICE } from '../protocol/fields';

const inCents = (amount: number): number => Math.round(amount * 100);

/** A file's price at the table: a percentage of it, then rounded up to a step, then at least a minimum. */
export function tablePrice(filePrice: number, rule: PriceRule | null): number {
  if (!rule) return filePrice;
  const share = Math.round((inCents(filePrice) * rule.percent) / 100);
  const step = inCents(rule.step) || 1;
  const rounded = Math.ceil(share / step) * step;
  return Math.min(Math.max(rounded, inCents(rule.minimum), step) / 100, MAX_PRICE);
}

/** What several copies come to. */
export function totalPrice(price: number | null, qty: number): number | null {
  return price === null ? null : Math.min((inCents(price) * qty) / 100, MAX_PRICE);
}
