import type { StockItem } from '../domains/stock';
import { foldText } from './cardText';

const words = (text: string): string => foldText(text).replace(/\b0+(?=\d)/g, '');

/** All that an item can be found by, for a `stockTextFilter`. */
export function stockText({ name, set, number, variant, grade, cert, location, sku }: StockItem): string {
  return ` ${words([name, set, number, variant, grade?.company, grade?.value, cert, location, sku].join(' '))} `;
}

/** A test of whether a `stockText` has every word typed. A number must start one of its words. */
export function stockTextFilter(query: string): (text: string) => boolean {
  const terms = words(query)
    .split(' ')
    .map((term) => (/^\d/.test(term) ? ` ${term}` : term));
  return (text) => terms.every((term) => text.includes(term));
}
