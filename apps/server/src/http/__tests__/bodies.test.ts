import { once } from 'node:events';
import { createServer } from 'node:http';

import { accountRoutes, IMPORT_RULES, inventoryRoutes, SECOND } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { LIMITS } from '../../lib/limits';
import { startTestServer, type TestServer } from '../../testing';
import { SlowRequest } from '../../testing/slowRequest';
import { dropStalledBodies } from '../bodies';

function begin(sender, path, length) {
  const request = new SlowRequest(sender, path, length);
  onTestFinished(() => void request.socket.destroy());
  return request;
}

describe('before a body is read', () => {
  let t: TestServer;
  beforeAll(async () => void (t = await startTestServer()));
  afterAll(() => t.close());

  const upload = (sender, length: any = IMPORT_RULES.maxBytes) => begin(sender, inventoryRoutes.upload.path, length);
  const firstReply = (requests) => Promise.race(requests.map(({ status }) => status));

  test.each([
    ['an upload without a login', inventoryRoutes.upload.path, 401],
    ['a large sign-in', accountRoutes.verifyCode.path, 413],
    ['a body for no route', '/nothing', 404],
  ])('%s is refused', async (_name, path, status) => {
    expect(await begin(t, path, 900_000).status).toBe(status);
  });

  test.each([IMPORT_RULES.maxBytes, 'chunked'])('a fourth file (%s) waits for the first three', async (length) => {
    const vendor = await t.vendor(await t.show());
    const uploads = [1, 2, 3, 4].map(() => upload(vendor, length));
    expect(await firstReply(uploads)).toBe(429);

    for (const { socket } of uploads) socket.destroy();
    const file = Buffer.alloc(6_000_000);
    const refusal = () => vendor.call(inventoryRoutes.upload, { file }).catch(({ code }) => code);
    await expect.poll(refusal, { timeout: 30 * SECOND }).not.toBe('RATE_LIMITED');
  });

  test('a server that is full of files still takes forms', async () => {
    const count = Math.floor(LIMITS.bodyBytesPerServer / IMPORT_RULES.maxBytes) + 1;
    const people = await Promise.all(Array.from({ length: count }, () => t.person()));
    expect(await firstReply(people.map((person) => upload(person)))).toBe(429);
    expect(await t.show()).toHaveProperty('code');
  });
});

describe('while a body arrives', () => {
  async function sendAt(bytesPerSecond: number) {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const server = createServer((request, reply) => request.resume().once('end', () => reply.end()));
    dropStalledBodies(server);
    onTestFinished(() => void (server.close(), vi.useRealTimers()));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const { socket, status } = begin({ url: `http://127.0.0.1:${(server.address() as any).port}` }, '/', 10_000_000);
    const [request] = await once(server, 'request');
    let seconds = 0;
    for (; seconds < 400 && !request.socket.destroyed; seconds += 1) {
      socket.write(Buffer.alloc(bytesPerSecond));
      if (bytesPerSecond > 0) await once(request, 'data');
      vi.advanceTimersByTime(SECOND);
    }
    return { seconds, status: await status };
  }

  test('10 MB get through at 200 kbit/s', async () => {
    expect(await sendAt(25_000)).toEqual({ seconds: 400, status: 200 });
  });

  test.each([0, 10])('one that brings %i bytes a second is dropped', async (rate) => {
    expect(await sendAt(rate)).toEqual({ seconds: LIMITS.bodyProgress.seconds, status: null });
  });
});
