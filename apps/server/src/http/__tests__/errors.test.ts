import { afterAll, beforeAll, expect, test } from 'vitest';

import { LIMITS } from '../../lib/limits';
import { startTestServer, type TestServer } from '../../testing';

let t: TestServer;
let authorization: string;
beforeAll(async () => {
  t = await startTestServer();
  authorization = `Bearer ${(await t.organizer()).token}`;
});
afterAll(() => t.close());

const send = (method: any, url: string, payload?: string, headers = {}) =>
  t.server.http.inject({
    method,
    url,
    payload,
    headers: { authorization, 'content-type': 'application/json', ...headers },
  });

test.each([
  ['broken JSON', 'PATCH', '/me', '{"displayName":', 400, 'INVALID_INPUT'],
  ['no body', 'PATCH', '/me', undefined, 400, 'INVALID_INPUT'],
  ['deep nesting', 'PATCH', '/me', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'INVALID_INPUT'],
  ['a body past the limit', 'PATCH', '/me', `"${'x'.repeat(LIMITS.jsonBodyBytes)}"`, 413, 'TOO_LARGE'],
  ['an id that is none', 'POST', '/shows/1%20or%201=1/end', undefined, 400, 'INVALID_INPUT'],
  ['a broken address', 'GET', '/images/%E0%A4%A', undefined, 400, 'INVALID_INPUT'],
  ['an unknown route', 'GET', '/nothing', undefined, 404, 'NOT_FOUND'],
])('%s gets a code and a message', async (_name, method, url, payload, status, code) => {
  const response = await send(method, url, payload);
  expect([response.statusCode, response.json()]).toMatchObject([
    status,
    { code, message: expect.stringMatching(/\w/) },
  ]);
});

test('a fault in a form is listed under its field', async () => {
  expect((await send('PATCH', '/me', '{"displayName":"  "}')).json().fields).toEqual({ displayName: 'Enter a name' });
});

test('/health needs no login, and replies carry security headers', async () => {
  const { statusCode, headers } = await send('GET', '/health', undefined, { authorization: '' });
  expect(statusCode).toBe(200);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
});

test('the rate limit holds one account back and not its neighbour', async () => {
  const [busy, calm] = await Promise.all([t.person(), t.person()]);
  const replies = await Promise.all(
    Array.from({ length: LIMITS.perAccountPerMinute }, () => busy.socket!.emitWithAck('nothing', {})),
  );
  expect([replies[0].code, replies.at(-1).code]).toEqual(['UNKNOWN_COMMAND', 'RATE_LIMITED']);
  const status = async ({ token }: { token: string }) =>
    (await send('GET', '/me', undefined, { authorization: `Bearer ${token}` })).statusCode;
  expect([await status(busy), await status(calm)]).toEqual([429, 200]);
});
