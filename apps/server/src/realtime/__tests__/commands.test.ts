import { commands } from '@card-show/core';
import fc from 'fast-check';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { LIMITS } from '../../lib/limits';
import { ApiClient, startTestServer, type TestServer } from '../../testing';

let t: TestServer;
beforeAll(async () => void (t = await startTestServer()));
afterAll(() => t.close());

test('any malformed command gets a refusal, and the connection stays up', async () => {
  const { socket } = await t.person();
  const names = fc.constantFrom(...Object.keys(commands), 'constructor', '__proto__', 'ping:new');
  await fc.assert(
    fc.asyncProperty(names, fc.jsonValue(), async (name, payload) => {
      expect(await socket!.emitWithAck(name, payload)).toMatchObject({
        ok: false,
        code: expect.stringMatching(/^(INVALID_INPUT|UNKNOWN_COMMAND)$/),
        message: expect.any(String),
      });
    }),
    { seed: 7, numRuns: 200 },
  );
  socket!.emit('ping:send');
  expect(await socket!.emitWithAck('ping:send')).toMatchObject({ code: 'INVALID_INPUT' });
  expect(await socket!.emitWithAck('show:join', { code: 'x'.repeat(500_000), role: 'collector' })).toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test.each([{ transports: ['polling'] }, { transports: ['polling', 'websocket'] }])(
  'a client on $transports gets the same events',
  async ({ transports }) => {
    const show = await t.show();
    const [collector, vendor] = await Promise.all([t.collector(show), t.vendor(show)]);
    const polling = io(t.url, { auth: { token: vendor.token }, transports, forceNew: true });
    await new Promise<void>((resolve) => polling.once('connect', resolve));
    await expect.poll(() => polling.io.engine.transport.name, { timeout: 10_000 }).toBe(transports.at(-1));
    const arrived = new Promise((resolve) => polling.once('ping:new', resolve));

    await collector.ping(show.id, (await t.card(collector, show)).id, { note: '喷火龙' });
    expect([await arrived]).toEqual(await vendor.events('ping:new'));
    polling.close();
  },
);

test('an account has only so many connections, even if they all come at once', async () => {
  const person = await t.person();
  const devices = Array.from({ length: 2 * LIMITS.socketsPerAccount }, () => new ApiClient(t.url, person.token));
  const connect = (device) =>
    device.connect().then(
      () => 'connected',
      ({ data }) => data.code,
    );
  const outcomes = await Promise.all(devices.map(connect));
  expect(outcomes.filter((outcome) => outcome !== 'RATE_LIMITED')).toEqual(
    Array(LIMITS.socketsPerAccount - 1).fill('connected'),
  );
  expect((await t.person()).socket!.connected).toBe(true);

  person.socket!.close();
  await expect.poll(() => connect(devices[outcomes.indexOf('RATE_LIMITED')]), { timeout: 10_000 }).toBe('connected');
  for (const { socket } of devices) socket!.close();
});
