import { expect, test, vi } from 'vitest';

import { batched } from '../batched';

const owner = {};
const echo = () => vi.fn(async (_owner: object, items: any[]) => items);
const batchesOf = (run: ReturnType<typeof echo>) => run.mock.calls.map(([, items]) => items);

test('a crowd is served in order, in batches that never overlap', async () => {
  const steps: string[] = [];
  const double = batched({ maxSize: 2 }, async (_owner, items: number[]) => {
    steps.push(`begin ${items}`);
    await new Promise((resolve) => setTimeout(resolve, 2));
    steps.push('end');
    return items.map((item) => item * 2);
  });
  expect(await Promise.all([1, 2, 3, 4, 5].map((item) => double(owner, item)))).toEqual([2, 4, 6, 8, 10]);
  expect(steps).toEqual(['begin 1,2', 'end', 'begin 3,4', 'end', 'begin 5', 'end']);
});

test('those who ask while a batch runs share the next, and never get its older result', async () => {
  let version = 1;
  let finish = () => {};
  const run = vi.fn(async (_owner: object, callers: null[]) => {
    const seen = version;
    if (seen === 1) await new Promise<void>((resolve) => (finish = resolve));
    return callers.map(() => seen);
  });
  const read = batched({ maxSize: Infinity }, run);
  const reads = [read(owner, null)];
  await vi.waitFor(() => expect(run).toHaveBeenCalled());
  version = 2;
  reads.push(read(owner, null));
  await new Promise((resolve) => setTimeout(resolve, 2));
  reads.push(read(owner, null));
  finish();
  expect(await Promise.all(reads)).toEqual([1, 2, 2]);
  expect(run).toHaveBeenCalledTimes(2);
});

test('owners and groups do not share a batch', async () => {
  const run = echo();
  const ask = batched({ maxSize: 9, groupBy: (item: string) => item[0]! }, run);
  await Promise.all([ask(owner, 'a1'), ask(owner, 'b1'), ask({}, 'a2'), ask(owner, 'a3')]);
  expect(batchesOf(run)).toEqual([['a1', 'a3'], ['b1'], ['a2']]);
});

test('a returned error fails its own item, a thrown one its batch, and neither the next', async () => {
  const run = echo().mockImplementationOnce(() => {
    throw new Error('down');
  });
  const ask = batched({ maxSize: 2 }, run);
  const outcomes = [1, 2, new Error('refused'), 4].map((item) => ask(owner, item).catch(({ message }) => message));
  expect(await Promise.all(outcomes)).toEqual(['down', 'down', 'refused', 4]);
});

test('it rests after a crowd, and not after a lone caller', async () => {
  const restMs = vi.fn(() => 1);
  const ask = batched({ maxSize: 9, restMs }, echo());
  for (const item of [1, 2, 3]) await ask(owner, item);
  expect(restMs).not.toHaveBeenCalled();
  await Promise.all([ask(owner, 4), ask(owner, 5)]);
  expect(await ask(owner, 6)).toBe(6);
  expect(restMs).toHaveBeenCalledTimes(1);
});
