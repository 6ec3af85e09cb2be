import { expect, test, vi } from 'vitest';

import { sharedReads } from '../sharedRead';

test('a crowd shares one read for each key', async () => {
  const read = vi.fn(async (key: string) => ({ key }));
  const shared = sharedReads(read);
  const replies = await Promise.all(Array.from({ length: 500 }, (_, n) => shared(n % 2 ? 'a' : 'b')));
  expect(read).toHaveBeenCalledTimes(2);
  expect(replies.slice(0, 2).map(({ json }) => JSON.parse(String(json)))).toEqual([{ key: 'b' }, { key: 'a' }]);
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
  const shared = sharedReads(vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'));
  await expect(shared('a')).rejects.toThrow('down');
  expect(String((await shared('a')).json)).toBe('"up"');
});
