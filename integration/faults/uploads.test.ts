import { setTimeout as sleep } from 'node:timers/promises';

import { IMPORT_RULES, inventoryRoutes, SECOND } from '@card-show/core';
import { expect, test } from 'vitest';

import { Cast } from '../../apps/server/src/testing';
import { SlowRequest } from '../../apps/server/src/testing/slowRequest';
import { start, storageFor } from './servers';

const { path } = inventoryRoutes.upload;

test('stalled uploads are refused or dropped, a slow one gets through, and none holds up SIGTERM', async () => {
  const server = await start(await storageFor());
  const cast = new Cast(server.url);
  const show = await cast.show();
  const [stalling, slow] = await Promise.all([cast.vendor(show), cast.vendor(show)]);
  const stall = () => {
    const request = new SlowRequest(stalling, path, IMPORT_RULES.maxBytes);
    request.socket.write(Buffer.alloc(100_000));
    return request.status;
  };
  const stalled = Array.from({ length: 100 }, stall);

  // 25 seconds at 200 kbit/s.
  const file = `name,set,number,qty\n${'Charizard,Base Set (Unlimited),4,1\n'.repeat(17_800)}`;
  const upload = new SlowRequest(slow, path, file.length);
  for (let sent = 0; sent < file.length; await sleep(SECOND)) upload.socket.write(file.slice(sent, (sent += 25_000)));
  expect(await upload.status).toBe(200);
  expect((await Promise.all(stalled)).filter((status) => status !== 429)).toEqual([null, null, null]);

  expect(await Promise.race([1, 2, 3, 4].map(stall))).toBe(429);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.output).not.toContain('failure');
});
