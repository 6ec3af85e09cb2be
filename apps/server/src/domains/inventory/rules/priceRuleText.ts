import { priceRuleSchema, type PriceRule } from '@card-show/core';

/** One cell of words, which a spreadsheet leaves alone in any locale. */
export const writePriceRule = ({ percent, step, minimum }: PriceRule): string =>
  `${percent}% step ${step} min ${minimum}`;

export function readPriceRule(cell: string): PriceRule | undefined {
  const [, percent, step, minimum] = /^([\d.]+)% step ([\d.]+) min ([\d.]+)$/i.exec(cell)?.map(Number) ?? [];
  return priceRuleSchema.safeParse({ percent, step, minimum }).data;
}
