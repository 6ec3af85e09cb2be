import { expect, test } from 'vitest';

import { splitTables } from '../tableLabels';

test.each(['', 'N/A', '#n/a', 'TBD', 't.b.a.', '(none)', '—', '?', 'Not assigned', 'wait list'])(
  '%j is no table',
  (text) => expect(splitTables(text)).toEqual([]),
);

test.each([
  ['B12, B13 & B14 and B15', ['B12', 'B13', 'B14', 'B15']],
  ['B12/B13; 4 / 5', ['B12', 'B13', '4', '5']],
  ['D7/8, A/1, C1-C3', ['D7/8', 'A/1', 'C1-C3']],
  ['NA1, TBD', ['NA1']],
])('%j is the tables %j', (text, labels) => expect(splitTables(text)).toEqual(labels));

test("a show's own labels stay whole", () => {
  const existing = ['D7/D8', 'Q&A', 'Hall 2, B1'];
  expect(splitTables('D7/D8, Q&A, Hall 2, B1, E1 & E2', existing)).toEqual([...existing, 'E1', 'E2']);
});
