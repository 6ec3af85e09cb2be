import { expect, test } from 'vitest';

import { BroadcastQueue } from '../broadcastQueue';

function hall(size: number) {
  const crowd = Array.from({ length: size }, (): string[][] => []);
  return { crowd, courier: new BroadcastQueue<string[][], string>((writes, items) => writes.push(items)) };
}

test('a small crowd is written to at once', () => {
  const { crowd, courier } = hall(3);
  courier.broadcast(crowd, 'closed', { unhurried: true });
  expect(crowd).toEqual([[['closed']], [['closed']], [['closed']]]);
});

test('a large crowd gets everything in order, and those still waiting get it in one write', async () => {
  const { crowd, courier } = hall(1000);
  courier.broadcast(crowd, 'first');
  expect([crowd[0], crowd[999]]).toEqual([[['first']], []]);
  courier.broadcast(crowd, 'second');
  await courier.flush();
  expect([crowd[0], crowd[999]]).toEqual([[['first'], ['second']], [['first', 'second']]]);
  expect(new Set(crowd.map((writes) => writes.flat().join()))).toEqual(new Set(['first,second']));
});

test('an unhurried event travels with the next, or else by itself', async () => {
  const { crowd, courier } = hall(1000);
  courier.broadcast(crowd, 'closed', { unhurried: true });
  courier.broadcast(crowd, 'new');
  await courier.flush();
  courier.broadcast(crowd, 'expired', { unhurried: true });
  await expect.poll(() => crowd[999], { timeout: 10_000 }).toEqual([['closed', 'new'], ['expired']]);
});
