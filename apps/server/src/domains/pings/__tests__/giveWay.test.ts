import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { giveWayToPings, withRightOfWay } from '../giveWay';

test('other work goes on once a ping is stored and written', async () => {
  const done = [];
  const ctx = { broadcastWritten: () => nextTurn().then(() => done.push('written')) };
  void withRightOfWay(
    ctx,
    nextTurn().then(() => done.push('stored')),
  );
  await giveWayToPings(ctx);
  expect(done).toEqual(['stored', 'written']);
});

test('a ping that fails or hangs does not stop other work', async () => {
  const ctx = { broadcastWritten: async () => {} };
  void withRightOfWay(ctx, new Promise(() => {}));
  const failed = withRightOfWay(ctx, Promise.reject(new Error('refused')));
  const waited = giveWayToPings(ctx);
  await expect(failed).rejects.toThrow('refused');
  await expect(waited).resolves.toBeUndefined();
});
