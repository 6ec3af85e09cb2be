import { expect, test } from 'vitest';

import { reputationOf } from '../reputation';

test('an average of 4.545 is rounded once, by whoever shows it', () => {
  const { average } = reputationOf(0, [0, 0, 0, 5, 6]);
  expect(average!.toLocaleString('en', { maximumFractionDigits: 1 })).toBe('4.5');
});
