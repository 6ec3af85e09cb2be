import { expect, test } from 'vitest';

import { sharePrice, sumOfPrices } from '../dealPrice';

test.each([
  [190, [200], [190]],
  [36, [10, 30], [9, 27]],
  [10, [1, 1, 1], [3.33, 3.34, 3.33]],
  [10, [null, 30], [5, 5]],
  [10, [20, 0], [10, 0]],
  [10, [0, 0], [5, 5]],
])('%d paid for %j is shared as %j', (paid, prices, shares) => {
  expect(sharePrice(paid, prices)).toEqual(shares);
  expect(sumOfPrices(shares)).toBe(paid);
});

test('a total needs every price', () => expect(sumOfPrices([10, null])).toBeNull());
