import { accountRoutes, showRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { version } from '../../../../../package.json';
import { ApiClient, CARD_SHOW, freshStorage, LISTENING, Program, type Storage } from '../../testing';
import { startMailServer, type MailServer } from '../../testing/mailServer';

let smtp: MailServer;
let storage: Storage;
let settings: Record<string, string | undefined>;

beforeAll(async () => {
  smtp = await startMailServer();
  storage = await freshStorage();
  settings = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: storage.dataDir,
    DATABASE_URL: storage.databaseUrl,
    SMTP_URL: `smtp://${smtp.address}`,
    MAIL_FROM: 'Card Show <codes@example.com>',
    ADMIN_EMAIL: 'Boss@Example.com',
    PUBLIC_URL: 'https://cards.example.com/',
  };
});
afterAll(async () => {
  smtp.close();
  await storage.remove();
});

async function finished(args: string[], env = {}) {
  const program = new Program([...CARD_SHOW, ...args], env);
  return { code: await program.exited, output: program.output };
}

test('--version and --help', async () => {
  expect(await finished(['--version'])).toEqual({ code: 0, output: `${version}\n` });
  expect((await finished(['--help'])).output).toMatch(/serve.*demo.*backup.*restore.*SMTP_URL/s);
});

test('serve names each setting that is missing or wrong', async () => {
  const { code, output } = await finished(['serve'], { PORT: 'eighty', ADMIN_EMAIL: 'boss', MAIL_FROM: '' });
  expect(code).toBe(1);
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => line.split(':')[0]),
  ).toEqual([
    'PORT is not valid',
    'SMTP_URL is missing',
    'MAIL_FROM is missing',
    'ADMIN_EMAIL is not valid',
    'PUBLIC_URL is missing',
  ]);
});

test('serve signs the admin in by email, logs no secrets, and leaves a database that local mode refuses', async () => {
  const server = new Program([...CARD_SHOW, 'serve'], settings);
  const stranger = new ApiClient(await server.printed(LISTENING));
  const email = 'boss@example.com';
  await stranger.call(accountRoutes.requestCode, { body: { email } });
  expect(smtp.emails).toEqual([expect.stringMatching(/From: Card Show <codes@example.com>.*To: boss@example.com/s)]);
  const code = /code is (\d{6})/.exec(smtp.emails[0]!)![1]!;

  for (const address of [email, 'organizer@example.com']) {
    await expect(
      stranger.call(accountRoutes.verifyCode, { body: { email: address, code: '000000' } }),
    ).rejects.toMatchObject({ code: 'WRONG_CODE' });
  }
  const { token } = await stranger.call(accountRoutes.verifyCode, { body: { email, code } });
  const admin = new ApiClient(stranger.url, token);
  expect((await admin.call(accountRoutes.me)).roles).toContain('admin');
  expect(await admin.call(showRoutes.list)).toEqual({ shows: [] });
  await expect(
    stranger.call(accountRoutes.requestCode, { body: { email: 'nobody@example.com' } }),
  ).rejects.toMatchObject({ code: 'MAIL_FAILED' });

  const api: any = await (
    await fetch(`${stranger.url}/openapi.json`, { headers: { 'x-forwarded-for': '203.0.113.9' } })
  ).json();
  expect(api.paths['/auth/verify'].post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'code',
  ]);

  expect(await server.stop()).toBe(0);
  const lines = server.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/openapi.json', status: 200, ip: '203.0.113.9' }));
  for (const secret of [token, `"${code}`, '@example.com']) expect(server.output).not.toContain(secret);
  expect(await finished(['local'], settings)).toMatchObject({
    code: 1,
    output: expect.stringContaining('made in real mode'),
  });
});
