// A snapshot plus the events since equals a fresh snapshot: for every command, cached query and role.
// So does a snapshot on a phone that lost those events, once it has reconnected.
// A new route or command needs a step in story.ts, and a new cached query or synced slice a row in kept.ts.
import { readdirSync } from 'node:fs';

import { commands, type CommandName } from '@card-show/core';
import { afterAll, beforeAll, expect, onTestFailed, test } from 'vitest';

import { api } from '../../apps/mobile/src/store/api';
import { ApiClient, startTestServer, type TestServer } from '../../apps/server/src/testing';
import type { Who } from '../access/rules';
import { nameOfRoute, routesByName } from '../routes';
import { buildWorld, type World } from '../world';
import { NOT_KEPT, QUERIES, WATCHERS } from './kept';
import { WatchingPhone } from './phone';
import { STORY, type Scene, type Step } from './story';

const ENDPOINTS = new URL('../../apps/mobile/src/store/endpoints/', import.meta.url).pathname;

let server: TestServer;
let world: World;
let phones: WatchingPhone[] = [];
/** Everyone's second phone, which is cut off during each step. They are among `phones`. */
let spares: WatchingPhone[] = [];
const replies: Scene['replies'] = {};

const clientOf = (who: Who) => (who === 'signedOut' ? new ApiClient(server.url) : world.people[who]);
const copiesOf = (some: WatchingPhone[]) => some.flatMap((phone) => phone.copies);
const listeners = () => phones.filter((phone) => !spares.includes(phone));
const keptSnapshot = (some = listeners()) => Object.fromEntries(copiesOf(some).map(({ name, kept }) => [name, kept()]));
const freshSnapshot = async () =>
  Object.fromEntries(await Promise.all(copiesOf(listeners()).map(async ({ name, fresh }) => [name, await fresh()])));

async function eventsHandled() {
  await server.server.flushBroadcasts();
  await Promise.all(phones.map((phone) => phone.caughtUp()));
}

async function take({ name, who, input }: Step) {
  // So that no two steps happen in the same instant.
  await server.advance(1);
  const given = await input({ ...world, replies, now: server.ctx.now() });
  const route = routesByName.get(name);
  if (name === 'wait') await server.advance(given);
  else
    replies[name] = await (route ? clientOf(who).call(route, given) : clientOf(who).send(name as CommandName, given));
}

beforeAll(async () => {
  for (const file of readdirSync(ENDPOINTS)) if (file.endsWith('.ts')) await import(ENDPOINTS + file);
  // In the future, so that no ping expires by the phones' own clock.
  server = await startTestServer({ frozenAt: '2100-06-05T15:00:00.000Z' });
  world = await buildWorld(server);
  const open = (who: Who) => new WatchingPhone(who, clientOf(who)).open(world);
  spares = await Promise.all(WATCHERS.filter((who) => who !== 'signedOut').map(open));
  phones = [...(await Promise.all(WATCHERS.map(open))), ...spares];
  await eventsHandled();
});

afterAll(async () => {
  await Promise.all(phones.map((phone) => phone.close()));
  await server.close();
});

test('some phone keeps each cached query', () => {
  const queries = Object.entries<object>(api.endpoints).filter(([, endpoint]) => !('useMutation' in endpoint));
  expect(new Set(Object.keys(QUERIES))).toEqual(new Set(queries.map(([name]) => name)));
});

test('each route and command is kept by a phone, is a step of the story, or is known not to be kept', () => {
  const kept = phones.flatMap(({ calls }) => calls.map(({ route }) => nameOfRoute(route)));
  const covered = [...kept, ...STORY.map(({ name }) => name), ...Object.keys(NOT_KEPT)];
  expect(new Set(covered)).toEqual(new Set([...routesByName.keys(), ...Object.keys(commands), 'wait']));
});

test('a phone that has missed nothing fetches nothing when it reconnects', async () => {
  const traders = spares.filter(({ who }) => who === 'collector' || who === 'vendor');
  const before = traders.map(({ calls }) => calls.length);
  await Promise.all(traders.map((phone) => phone.reconnect()));
  const fetched = traders.flatMap(({ calls }, at) => calls.slice(before[at]).map(({ route }) => route.path));
  // The vendor's own coming and going changes who is online.
  expect(fetched.filter((path) => !path.endsWith('/presence'))).toEqual([]);
});

test.each(STORY.map((step) => [step.who, step.name, step] as const))('%#: %s, %s', async (_who, _name, step) => {
  // So that only the step at fault fails.
  onTestFailed(async () => void (await Promise.all(phones.map((phone) => phone.fetchEverything()))));
  if (step.endsSession) await Promise.all(phones.filter(({ who }) => who === step.who).map((phone) => phone.close()));
  const away = spares.filter(({ copies }) => copies.length > 0);
  away.forEach((phone) => phone.cutOff());
  const before = keptSnapshot();
  await take(step);
  await eventsHandled();
  await Promise.all(away.map((phone) => phone.reconnect()));
  const fresh = await freshSnapshot();

  // A table link's connection cannot be asked whether all has arrived.
  await expect.poll(() => differences(keptSnapshot(), fresh), { timeout: 1500 }).toEqual({});
  expect(differences({ ...fresh, ...keptSnapshot(away) }, fresh), 'after reconnecting').toEqual({});
  expect(Object.keys(differences(before, fresh)).length > 0, 'whether a copy changed').toBe(!step.isUnseen);
});

test('nearly all of those handshakes said what had changed', () => {
  const handshakes = spares.flatMap(({ wasTold }) => wasTold.slice(1));
  expect(handshakes.filter(Boolean).length).toBeGreaterThan(0.9 * handshakes.length);
});

/** Each value that differs, by its path. */
function differences(kept: any, fresh: any, path = ''): object {
  if (!(kept instanceof Object && fresh instanceof Object)) return kept === fresh ? {} : { [path]: { kept, fresh } };
  const keys = Object.keys({ ...kept, ...fresh });
  return Object.assign({}, ...keys.map((key) => differences(kept[key], fresh[key], `${path}/${key}`)));
}
