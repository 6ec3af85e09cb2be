import type { CopyWords } from '@card-show/core';

import { useAttendance } from '../../../hooks/session';
import { gradeLabel, joinFacts, numberLabel } from '../../../lib/cardLabel';
import { formatCount, formatMoney } from '../../../lib/format';

/** The options for a plural string, which shows its number as `shown`, with thousands marks. */
export const counted = (count: number): { count: number; shown: string } => ({ count, shown: formatCount(count) });

export const copyFacts = (copy: CopyWords): string =>
  joinFacts(copy.set, numberLabel(copy), copy.variant, copy.grade && gradeLabel(copy.grade), copy.condition);

/** A file names no currency: prices are in that of whichever show the vendor attends, and at home in none. */
export function usePriceLabel(): (price: number) => string {
  const currency = useAttendance()?.show.currency;
  return (price) => (currency ? formatMoney(price, currency) : price.toFixed(2));
}
