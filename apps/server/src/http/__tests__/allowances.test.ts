import { randomUUID } from 'node:crypto';

import { accountRoutes, DAY, HOUR, pingRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { countAnonymousRequest, LIMITS } from '../../lib/limits';
import { ApiClient, startTestServer, type TestServer } from '../../testing';

let t: TestServer;
beforeAll(async () => void (t = await startTestServer()));
afterAll(() => t.close());

async function signIn(email: string) {
  const { token } = await new ApiClient(t.url).call(accountRoutes.verifyCode, { body: { email, code: '000000' } });
  return new ApiClient(t.url, token);
}

test("a device that spends its venue's allowance is refused alone, and sign-in goes on", async () => {
  const flood = () => countAnonymousRequest(t.ctx, '127.0.0.1', 1);
  for (let n = 0; n < LIMITS.perAddressPerMinute + LIMITS.perConnectionPerMinute; n += 1) await flood();
  await expect(flood()).rejects.toMatchObject({ code: 'RATE_LIMITED' });

  expect((await fetch(`${t.url}/health`)).status).toBe(200);
  for (let n = 0; n <= LIMITS.perConnectionPerMinute; n += 1)
    await new ApiClient(t.url).call(accountRoutes.requestCode, { body: { email: `guest${n}@example.com` } });
  expect(await (await signIn('guest0@example.com')).call(accountRoutes.me)).toMatchObject({
    email: 'guest0@example.com',
  });
});

test('one sign-in too many ends the session that has gone unused for longest', async () => {
  const [unused, used] = [await signIn('many@example.com'), await signIn('many@example.com')];
  await t.advance(2 * HOUR);
  await used.call(accountRoutes.me);
  await Promise.all(Array.from({ length: LIMITS.sessionsPerAccount - 2 }, () => signIn('many@example.com')));
  const latest = await signIn('many@example.com');
  await expect(unused.call(accountRoutes.me)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  for (const device of [used, latest]) expect((await device.call(accountRoutes.me)).email).toBe('many@example.com');
});

test('an account can settle only so many unknown ids in a day', async () => {
  const collector = await signIn('settler@example.com');
  const settle = (id: string) => collector.call(pingRoutes.settle, { params: { id } });
  const ids = Array.from({ length: LIMITS.abandonedPingsPerAccount }, () => randomUUID());
  for (const id of [...ids, ids[0]!]) await settle(id);
  await expect(settle(randomUUID())).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  await t.advance(DAY + HOUR);
  expect(await settle(randomUUID())).toEqual({ ping: null });
});
