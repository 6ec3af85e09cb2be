import type { AskTerms } from '../domains/asks';
import type { OfferedCopy } from '../domains/offers';
import { conditionRank } from './conditions';

export type Shortfall = 'lowerCondition' | 'conditionUnknown' | 'variantUnknown';

/** The ways in which an offer misses what was asked for, or may miss it. A slab's grade stands for its condition. */
export function shortfallsOf(
  { copy }: { copy: OfferedCopy | null },
  asked: Partial<Pick<AskTerms, 'condition' | 'variant'>>,
): Shortfall[] {
  const found: Shortfall[] = [];
  if (asked.condition && copy && !copy.grade && copy.condition !== asked.condition) {
    const [has, least] = [conditionRank(copy.condition), conditionRank(asked.condition)];
    if (!has || !least) found.push('conditionUnknown');
    else if (has < least) found.push('lowerCondition');
  }
  if (asked.variant && copy && !copy.variant) found.push('variantUnknown');
  return found;
}
