import { expect, test } from 'vitest';

import { labelAfter, layRow, nextRowLabel } from '../tableRows';

test.each([
  ['B9', 'B10'],
  ['008', '009'],
  ['Hall 2-99', 'Hall 2-100'],
  ['Stage', undefined],
])('the label after %s is %s', (label, next) => expect(labelAfter(label)).toBe(next));

test('a row runs evenly from one point to the other', () => {
  expect(layRow('A9', 3, { x: 1, y: 0 }, { x: 0, y: 0.5 })).toEqual([
    { label: 'A9', at: { x: 1, y: 0 } },
    { label: 'A10', at: { x: 0.5, y: 0.25 } },
    { label: 'A11', at: { x: 0, y: 0.5 } },
  ]);
});

test.each([
  ['A1', 'B1'],
  ['c-01', 'd-01'],
  ['Z1', 'Z21'],
  ['101', '121'],
  ['Table 1', 'Table 21'],
])('after a row of 20 from %s comes %s', (first, next) => expect(nextRowLabel(first, 20)).toBe(next));
