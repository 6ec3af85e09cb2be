import { accountRoutes, DAY } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient, startTestServer, type TestServer } from '../../../testing';
import { sessions } from '../schema';

let t: TestServer;
beforeAll(async () => void (t = await startTestServer()));
afterAll(() => t.close());

test('a wrong code is refused', async () => {
  const verify = new ApiClient(t.url).call(accountRoutes.verifyCode, {
    body: { email: 'a@example.com', code: '123456' },
  });
  await expect(verify).rejects.toMatchObject({ status: 401, code: 'WRONG_CODE' });
});

test('an email is one account in any letter case, and its name is not made from it', async () => {
  const people = await Promise.all(
    [' Jo.Smith@Example.com', 'jo.smith@example.com'].map((email) => t.person({ email, name: null })),
  );
  expect(people[0]!.id).toBe(people[1]!.id);
  const me = await people[0]!.call(accountRoutes.me);
  expect(me).toMatchObject({ needsName: true, roles: ['collector'], xp: 0, title: 'Rookie', attendance: null });
  expect(me.displayName).toMatch(/^Collector \d{4}$/);
});

test('tokens are stored hashed', async () => {
  const { token } = await t.person();
  const stored = JSON.stringify(await t.ctx.db.select().from(sessions));
  expect(stored).not.toContain(token);
  await expect(new ApiClient(t.url, JSON.parse(stored)[0].id).call(accountRoutes.me)).rejects.toMatchObject({
    status: 401,
  });
});

test('signing out ends that session and its connection, and no other', async () => {
  const phone = await t.person();
  const laptop = await t.person({ email: phone.email });
  const dropped = new Promise((resolve) => phone.socket!.once('disconnect', resolve));
  await phone.call(accountRoutes.signOut);

  expect(await dropped).toBe('io server disconnect');
  await expect(phone.call(accountRoutes.me)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  await expect(phone.connect()).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  expect((await laptop.call(accountRoutes.me)).id).toBe(phone.id);
  expect(laptop.socket!.connected).toBe(true);
});

const isSignedIn = (person: ApiClient) =>
  person.call(accountRoutes.me).then(
    () => true,
    () => false,
  );

test("signing out everywhere ends all of a person's sessions, and nobody else's", async () => {
  const [phone, other] = [await t.person(), await t.person()];
  const lost = await t.person({ email: phone.email });
  const dropped = new Promise((resolve) => lost.socket!.once('disconnect', resolve));
  await phone.call(accountRoutes.signOutEverywhere);
  expect(await dropped).toBe('io server disconnect');
  expect(await Promise.all([phone, lost, other].map(isSignedIn))).toEqual([false, false, true]);
});

test("a session ends after 180 days unused, and an admin's after 30", async () => {
  const [regular, absent] = [await t.person(), await t.person()];
  const [busyAdmin, absentAdmin] = [await t.admin(), await t.admin()];
  const dropped = new Promise((resolve) => absentAdmin.socket!.once('disconnect', resolve));
  await t.advance(29 * DAY);
  expect(await isSignedIn(busyAdmin)).toBe(true);
  await t.advance(DAY);
  expect(await dropped).toBe('io server disconnect');
  expect(await Promise.all([busyAdmin, absentAdmin].map(isSignedIn))).toEqual([true, false]);

  await t.advance(149 * DAY);
  expect(await isSignedIn(regular)).toBe(true);
  await t.advance(DAY);
  expect(await Promise.all([regular, absent].map(isSignedIn))).toEqual([true, false]);
});
