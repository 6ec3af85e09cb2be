import { expect, it } from 'vitest';

import { tablePrice, totalPrice } from '../tablePrice';

it.each([
  [12.34, { percent: 90, step: 1, minimum: 0 }, 12],
  [10, { percent: 110, step: 1, minimum: 0 }, 11],
  [1.1, { percent: 100, step: 0.1, minimum: 0 }, 1.1],
  [0.12, { percent: 100, step: 0.25, minimum: 0.6 }, 0.6],
  [19.99, { percent: 85, step: 0, minimum: 0 }, 16.99],
  [0.01, { percent: 10, step: 0, minimum: 0 }, 0.01],
])('%d under %j is %d at the table', (price, rule, expected) => {
  expect(tablePrice(price, rule)).toBe(expected);
});

it('adds copies up in whole cents', () => {
  expect([totalPrice(0.1, 3), totalPrice(null, 3)]).toEqual([0.3, null]);
});
