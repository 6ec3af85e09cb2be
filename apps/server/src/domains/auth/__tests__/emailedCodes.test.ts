import { randomUUID } from 'node:crypto';

import { MINUTE, verifyCodeSchema } from '@card-show/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';
import { readCodeRequest } from '../codeRequests';
import { emailedCodes } from '../emailedCodes';
import { signInCodes } from '../schema';
import type { Mail } from '../signInEmail';

let t: TestServer;
let ctx: TestServer['ctx'];
let email: string;
let mailbox: Mail[];
/** What the mail server does before it takes an email. */
let receive: (mail: Mail) => unknown;
let codes: ReturnType<typeof emailedCodes>;

const lastText = () => mailbox.findLast(({ to }) => to === email)!.text;
const lastCode = () => /code is (\d{6})/.exec(lastText())?.[1] as string;
const lastLink = () => verifyCodeSchema.parse({ email, code: /^http.*/m.exec(lastText())![0] }).code;
const request = (to = email, device = 'phone') => codes.issue(ctx, to, ['venue', device]);
const ask = () => request().then(lastCode);
const redeem = (code: string, as = email) => codes.redeem(ctx, as, code);
const guessFiveTimes = () => Promise.all([1, 2, 3, 4, 5].map(() => redeem('000000')));
const reply = (responseCode: number, command = 'DATA') =>
  Promise.reject(Object.assign(new Error('No'), { responseCode, command }));
const someone = () => `${randomUUID()}@example.com`;

function holdMail() {
  let release!: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  receive = () => held;
  return release;
}

beforeAll(async () => {
  t = await startTestServer({ frozenAt: '2027-03-06T16:00:00Z' });
  ctx = { ...t.ctx, log: t.ctx.log.child({}, { level: 'silent' }) };
});
afterAll(() => t.close());
beforeEach(() => {
  email = someone();
  mailbox = [];
  receive = () => {};
  const sendMail = async (mail: Mail) => (await receive(mail), mailbox.push(mail));
  codes = emailedCodes(sendMail, { connections: 1, maxWaiting: 10, retryStepMs: 1, retries: 3 });
});

test('a code is stored hashed, and works once, for its own address', async () => {
  const code = await ask();
  const stored = (await ctx.db.select().from(signInCodes)).flatMap(Object.values);
  for (const secret of [code, lastLink()]) {
    expect(stored).not.toContain(secret);
    expect(await redeem(secret, 'other@example.com')).toBe(false);
  }
  expect((await Promise.all([redeem(code), redeem(code), redeem(lastLink())])).sort()).toEqual([false, false, true]);
});

test('a code lasts ten minutes, even when another is asked for, and a link thirty', async () => {
  const first = await ask();
  await t.advance(10 * MINUTE - 1);
  await ask();
  expect(await redeem(first)).toBe(true);
  const late = await ask();
  await t.advance(10 * MINUTE);
  expect(await redeem(late)).toBe(false);
  await t.advance(20 * MINUTE);
  expect(await redeem(lastLink())).toBe(false);
});

test('five wrong tries spend a code, but not its link', async () => {
  const code = await ask();
  await guessFiveTimes();
  expect(await redeem(code)).toBe(false);
  expect(await redeem('A'.repeat(28))).toBe(false);
  expect(await redeem(lastLink())).toBe(true);
  expect(await redeem(await ask())).toBe(true);
});

test('a stranger who asks and guesses without end gets twenty codes to try, and locks nobody out', async () => {
  for (let round = 0; round < 7; round += 1) {
    await t.advance(10 * MINUTE);
    for (let n = 0; n < (round < 4 ? 5 : 1); n += 1) await request().then(guessFiveTimes);
    await expect(request()).rejects.toMatchObject({ code: 'RATE_LIMITED', details: { sentEarlier: true } });
  }
  expect(mailbox.filter(({ text }) => /code is \d{6}/.test(text))).toHaveLength(20);
  expect(await redeem(lastLink())).toBe(true);
  await request();
  expect(await redeem(lastLink()), 'on a second device').toBe(true);
});

test('a failed send uses no allowance, and blames the address only if the mail server did', async () => {
  receive = () => reply(554);
  for (let n = 0; n < 21; n += 1) await expect(request()).rejects.toThrow("Our mail isn't going out");
  receive = () => reply(550, 'RCPT TO');
  await expect(request()).rejects.toThrow('refused that address');
  receive = () => {};
  expect(await redeem(await ask())).toBe(true);
});

test('failing mail gives no more codes to guess at', async () => {
  const texts: string[] = [];
  receive = async ({ text }) => (texts.push(text), await redeem('000000'), reply(554));
  for (let n = 0; n < 22; n += 1) await expect(request()).rejects.toMatchObject({ code: 'MAIL_FAILED' });
  expect(texts.filter((text) => /code is \d{6}/.test(text))).toHaveLength(20);
});

test('"not now" is retried, but not for ever', async () => {
  let refusals = 3;
  receive = () => refusals-- > 0 && reply(451);
  expect(await redeem(await ask())).toBe(true);
  refusals = 4;
  await expect(request()).rejects.toMatchObject({ code: 'MAIL_FAILED' });
});

test('requests that have to wait say so, share one email, and later tell the outcome', async () => {
  const release = holdMail();
  const unlucky = someone();
  const first = request();
  await expect.poll(() => ctx.db.select().from(signInCodes)).toContainEqual(expect.objectContaining({ email }));
  const waiting = await Promise.all([first, request(), request(unlucky)]);
  const statuses = () =>
    Promise.all(waiting.map(async ({ waitingId }) => (await readCodeRequest(ctx, waitingId!)).status));
  expect(await statuses()).toEqual(['waiting', 'waiting', 'waiting']);
  receive = () => reply(554);
  release();
  await expect.poll(statuses).toEqual(['sent', 'sent', 'failed']);
  expect(mailbox).toHaveLength(1);
});

test('a flood is capped, and delays neither another device nor someone with an account', async () => {
  const release = holdMail();
  const refused: string[] = [];
  const flood = Array.from({ length: 15 }, () => request(someone(), 'flood').catch(({ code }) => refused.push(code)));
  await expect.poll(() => refused).toEqual(Array(4).fill('MAIL_BUSY'));
  const newcomer = request();
  await expect.poll(() => refused).toHaveLength(5);
  await expect(request('admin@example.com', 'flood')).rejects.toMatchObject({ code: 'MAIL_BUSY' });
  release();
  await Promise.all([newcomer, ...flood]);
  expect(mailbox.slice(0, 4).map(({ to }) => to)).toEqual(expect.arrayContaining([email, 'admin@example.com']));
});
