import { accountRoutes, type Change } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient, freshStorage, startTestServer, type Person, type Storage, type TestServer } from '../../testing';

let storage: Storage;
let server: TestServer;
beforeAll(async () => {
  storage = await freshStorage();
  server = await startTestServer({ storage });
});
afterAll(async () => {
  await server.close();
  await storage.remove();
});

/** Connects, takes what the server has to say, and hangs up. */
async function visit({ token }: Person, since: unknown, at = server) {
  const heard: Record<string, any> = {};
  const socket = await new ApiClient(at.url, token).connect((opening) => {
    Object.assign(opening.auth, { since });
    opening.onAny((name, payload) => (heard[name] = payload));
  });
  await at.server.flushBroadcasts();
  await socket.emitWithAck('flush');
  socket.close();
  const missed = heard['sync:missed']?.changes;
  return { mark: heard['sync:mark']?.mark, missed: missed && missed.map(({ kind }: Change) => kind) };
}

const rename = (person: Person) => person.call(accountRoutes.updateProfile, { body: { displayName: 'Samira' } });

test.each([undefined, 7, {}])('a client whose `since` is %o hears nothing of marks', async (since) => {
  expect(await visit(await server.person(), since)).toEqual({});
});

test('a mark serves again if the reply to its handshake was lost', async () => {
  const person = await server.person();
  const { mark, missed } = await visit(person, '');
  expect(missed).toBeNull();
  await rename(person);
  await server.server.flushBroadcasts();
  await visit(person, mark);
  const again = await visit(person, mark);
  expect(again.missed).toEqual(['account']);
  expect(await visit(person, again.mark)).toEqual({ missed: [] });
});

test('after a commit whose outcome is unknown, anything may have changed', async () => {
  const person = await server.person();
  const { mark } = await visit(person, '');
  server.ctx.publish([{ kind: 'resync' }]);
  expect((await visit(person, mark)).missed).toBeNull();
});

test.runIf(process.env.TEST_DATABASE_URL)("a process knows another's changes, and not its marks", async () => {
  const other = await startTestServer({ storage });
  const person = await other.person();
  const { mark } = await visit(person, '');
  await rename(person);
  await expect.poll(async () => (await visit(person, mark)).missed, { timeout: 10_000 }).toContain('account');
  expect((await visit(person, mark, other)).missed).toBeNull();
  await other.close();
});

test('after a restart, anything may have changed', async () => {
  const person = await server.person();
  const { mark } = await visit(person, '');
  await server.close();
  server = await startTestServer({ storage });
  expect((await visit(person, mark)).missed).toBeNull();
});
