import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Peer } from '../peer';

const numbers = [1, 2, 3, 4, 5, 6, 7, 8];

test('messages come out in order and once, however they arrive', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([...numbers, ...numbers], { minLength: 16 }), (arrivals) => {
      const peer = new Peer<number>(1);
      expect(arrivals.flatMap((n) => peer.receive(n, n, 0))).toEqual(numbers);
      expect(peer.skipGap(60_000)).toBeNull();
    }),
    { seed: 3 },
  );
});

test('a gap is waited for, then given up on', () => {
  const peer = new Peer<number>(1);
  expect([1, 3, 4].flatMap((n) => peer.receive(n, n, 100))).toEqual([1]);
  expect(peer.skipGap(1000)).toBeNull();
  expect(peer.skipGap(2100)).toEqual([3, 4]);
  expect([2, 5].flatMap((n) => peer.receive(n, n, 2200))).toEqual([5]);
  expect([peer.isSilent(7000), peer.isSilent(7300)]).toEqual([false, true]);
});
