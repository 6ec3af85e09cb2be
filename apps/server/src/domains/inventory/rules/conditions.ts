import { conditionRank, type CopyWords } from '@card-show/core';

import { memo } from './memo';
import type { Verdict } from './verdict';

const readCondition = memo((text) => ({ rank: conditionRank(text) }));

/** Whether a copy is in the lowest condition asked for, or a better one. A slab's grade stands for its condition. */
export function judgeCondition(
  copy: Pick<CopyWords, 'condition' | 'grade'>,
  lowest: string | null | undefined,
): Verdict {
  if (!lowest || copy.grade || copy.condition === lowest) return 'certain';
  const [has, least] = [readCondition(copy.condition ?? '').rank, readCondition(lowest).rank];
  if (!has || !least) return 'uncertain';
  return has >= least ? 'certain' : null;
}
