import { randomUUID } from 'node:crypto';

import { MINUTE } from '@card-show/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';
import { emailedCodes } from '../emailedCodes';
import { signInCodes } from '../schema';

let t: TestServer;
let email: string;
let lastCode = '';
const codes = emailedCodes(async ({ text }) => (lastCode = /\d{6}/.exec(text)![0]));
const ask = () => codes.issue(t.ctx, email).then(() => lastCode);
const redeem = (code: string, as = email) => codes.redeem(t.ctx, as, code);

beforeAll(async () => void (t = await startTestServer({ frozenAt: '2027-03-06T16:00:00Z' })));
afterAll(() => t.close());
beforeEach(() => void (email = `${randomUUID()}@example.com`));

test('a code is stored hashed, and works once, for its own address', async () => {
  const code = await ask();
  expect((await t.ctx.db.select().from(signInCodes)).flatMap(Object.values)).not.toContain(code);
  expect(await redeem(code, 'other@example.com')).toBe(false);
  expect((await Promise.all([redeem(code), redeem(code), redeem(code)])).sort()).toEqual([false, false, true]);
});

test('a code lasts ten minutes, even when another is asked for', async () => {
  const first = await ask();
  await t.advance(10 * MINUTE - 1);
  await ask();
  expect(await redeem(first)).toBe(true);
  const late = await ask();
  await t.advance(10 * MINUTE);
  expect(await redeem(late)).toBe(false);
});

test('five wrong tries spend a code', async () => {
  const code = await ask();
  await Promise.all([1, 2, 3, 4, 5].map(() => redeem('000000')));
  expect(await redeem(code)).toBe(false);
  expect(await redeem(await ask())).toBe(true);
});

test('an address gets five codes in ten minutes and twenty in a day', async () => {
  for (let round = 0; round < 4; round += 1) {
    for (let n = 0; n < 5; n += 1) await ask();
    await expect(ask()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    await t.advance(10 * MINUTE);
  }
  await expect(ask()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});
