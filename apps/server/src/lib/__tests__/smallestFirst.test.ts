import { afterEach, expect, test, vi } from 'vitest';

import { SmallestFirst } from '../smallestFirst';

afterEach(() => void vi.useRealTimers());

function startLine() {
  const line = new SmallestFirst();
  const order: string[] = [];
  const places: Record<string, number[]> = {};
  const join = (name: string, bytes: number) =>
    line.run({ bytes, onPlace: (ahead) => (places[name] ??= []).push(ahead) }, async () => {
      order.push(name);
      if (name === 'refused') throw new Error(name);
    });
  return { order, places, join };
}

test('a small file passes those that wait, each hears its place, and a failure holds up nobody', async () => {
  const { order, places, join } = startLine();
  await Promise.allSettled([join('refused', 3e6), join('second', 3e6), join('third', 3e6), join('small', 200)]);
  expect(order).toEqual(['refused', 'small', 'second', 'third']);
  expect(places).toEqual({ small: [1, 0], second: [1, 2, 1, 0], third: [2, 3, 2, 1, 0] });
});

test('a large file is not passed for ever', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const { order, join } = startLine();
  const early = [join('first', 1), join('large', 1e6)];
  vi.advanceTimersByTime(61_000);
  await Promise.all([...early, join('small', 200)]);
  expect(order).toEqual(['first', 'large', 'small']);
});
