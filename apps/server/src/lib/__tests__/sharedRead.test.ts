import { expect, test, vi } from 'vitest';

import { sharedReads } from '../sharedRead';

const unchanged = async () => '1';

test('a crowd shares one read for each key, until its revision changes', async () => {
  const read = vi.fn(async (key: string) => ({ key }));
  const revisionOf = vi.fn(unchanged);
  const shared = sharedReads(read, revisionOf);
  const replies = await Promise.all(Array.from({ length: 500 }, (_, n) => shared(n % 2 ? 'a' : 'b')));
  expect(read).toHaveBeenCalledTimes(2);
  expect(replies.slice(0, 2).map(({ json }) => JSON.parse(String(json)))).toEqual([{ key: 'b' }, { key: 'a' }]);
  expect(revisionOf).toHaveBeenCalledTimes(2);

  await shared('a');
  expect(read).toHaveBeenCalledTimes(2);
  revisionOf.mockResolvedValue('2');
  await shared('a');
  expect(read).toHaveBeenCalledTimes(3);
});

test('nobody is given a read that began before they asked', async () => {
  let version = 1;
  let finish = () => {};
  const read = vi.fn(async () => {
    const seen = version;
    if (seen === 1) await new Promise<void>((resolve) => (finish = resolve));
    return seen;
  });
  const shared = sharedReads(read);
  const early = shared('a');
  await vi.waitFor(() => expect(read).toHaveBeenCalled());
  version = 2;
  const late = shared('a');
  finish();
  expect([String((await early).json), String((await late).json)]).toEqual(['1', '2']);
});

test('a failed read does not spoil the next', async () => {
  const shared = sharedReads(vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'), unchanged);
  await expect(shared('a')).rejects.toThrow('down');
  expect(String((await shared('a')).json)).toBe('"up"');
});
