import type { MatchedRow } from '@card-show/core';

import { judgeCondition } from '../inventory';
import type { WantRow } from './schema';

/** Whether a copy that matches a want is within its limits too. A condition or price that is not stated is no obstacle. */
export function isWithinLimits(
  { condition, maxPrice }: Pick<WantRow, 'condition' | 'maxPrice'>,
  copy: Pick<MatchedRow, 'condition' | 'grade' | 'price'>,
): boolean {
  return !!judgeCondition(copy, condition) && (copy.price ?? 0) <= (maxPrice ?? Infinity);
}
