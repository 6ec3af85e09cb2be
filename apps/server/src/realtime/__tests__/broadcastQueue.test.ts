import { expect, test } from 'vitest';

import { BroadcastQueue } from '../broadcastQueue';

function queueFor(size: number) {
  const crowd = Array.from({ length: size }, (): string[][] => []);
  return { crowd, queue: new BroadcastQueue<string[][], string>((writes, items) => writes.push(items)) };
}

test('a small crowd is written to at once', () => {
  const { crowd, queue } = queueFor(3);
  queue.broadcast(crowd, 'closed', { unhurried: true });
  expect(crowd).toEqual([[['closed']], [['closed']], [['closed']]]);
});

test('a large crowd gets everything in order, and those still waiting get it in one write', async () => {
  const { crowd, queue } = queueFor(1000);
  queue.broadcast(crowd, 'first');
  expect([crowd[0], crowd[999]]).toEqual([[['first']], []]);
  queue.broadcast(crowd, 'second');
  await queue.flush();
  expect([crowd[0], crowd[999]]).toEqual([[['first'], ['second']], [['first', 'second']]]);
  expect(new Set(crowd.map((writes) => writes.flat().join()))).toEqual(new Set(['first,second']));
});

test('an unhurried event travels with the next, or else by itself', async () => {
  const { crowd, queue } = queueFor(1000);
  queue.broadcast(crowd, 'closed', { unhurried: true });
  queue.broadcast(crowd, 'new');
  await queue.flush();
  queue.broadcast(crowd, 'expired', { unhurried: true });
  await expect.poll(() => crowd[999], { timeout: 10_000 }).toEqual([['closed', 'new'], ['expired']]);
});
