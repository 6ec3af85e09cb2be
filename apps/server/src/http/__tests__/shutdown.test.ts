import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { startTestServer } from '../../testing';
import { SlowRequest } from '../../testing/slowRequest';

test('closing finishes a running request, and does not wait for an unused connection or a stalled body', async () => {
  const t = await startTestServer();
  const [unused, busy] = [1, 2].map(() => connect(Number(new URL(t.url).port), '127.0.0.1'));
  const body = '{"email":"a@example.com","code":"000000"}';
  busy!.write(
    `POST /auth/verify HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  await once(t.server.http.server, 'request');
  const stalled = new SlowRequest(t, '/auth/verify', 100);
  await once(t.server.http.server, 'request');

  const closed = t.close();
  busy!.write(body);
  expect(await text(busy!)).toMatch(/^HTTP\/1.1 200.*"token"/s);
  // A connection that is left to time out is sent a 408 first.
  expect(await text(unused!)).toBe('');
  expect(await stalled.status).toBeNull();
  await closed;
});
