import { commands, type CommandName } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient, startTestServer, type Person, type TestServer } from '../../apps/server/src/testing';
import { routesByName as routes } from '../routes';
import { buildWorld, PRICE, type World } from '../world';
import type { Outcomes, Rule, Who } from './rules';
import { TABLE } from './table';

let server: TestServer;
let intact: World | undefined;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const nameOf = (line: string) => line.split('?')[0]!;

async function attempt(name: string, input: any, caller: ApiClient = new ApiClient(server.url)) {
  const route = routes.get(name);
  try {
    if (!route && !caller.socket) await caller.connect();
    const reply = await (route ? caller.call(route, input) : caller.send(name as CommandName, input));
    return { outcome: 'ok', text: Buffer.isBuffer(reply) ? reply.toString() : JSON.stringify(reply) };
  } catch (error: any) {
    return { outcome: error.code ?? error.data?.code ?? error, text: `${error.message} ${JSON.stringify(error)}` };
  }
}

const expected = (outcomes: Outcomes, who: Who) =>
  outcomes[who] ?? (who === 'signedOut' ? 'UNAUTHENTICATED' : outcomes.rest);

/** What this text tells `who` that is not theirs to know. */
function leaks({ people }: World, who: Who, text: string, name?: string): string[] {
  // The admin decides on applicants, and writes back to them.
  const mayKnow = (owner: string) =>
    owner === who || (who === 'organizer' && /vendor/i.test(owner)) || (who === 'admin' && name === 'GET /admin/queue');
  const found = Object.entries(people).flatMap(([owner, { email }]) =>
    text.includes(email) && !mayKnow(owner) ? `${who} saw the email of ${owner}` : [],
  );
  const seesAnswer = text.includes(String(PRICE)) || text.includes('"answer":"have"');
  return seesAnswer && who !== 'collector' && who !== 'vendor' ? [...found, `${who} saw the answer`] : found;
}

async function tryAsEveryone(world: World, name: string, { outcomes, input }: Rule) {
  const callers = Object.entries({ signedOut: undefined, ...world.people }) as [Who, Person | undefined][];
  // Those who are refused go first, while there is still something to take.
  const turn = (who: Who) => Number(expected(outcomes, who) === 'ok');
  for (const [who, caller] of callers.sort(([a], [b]) => turn(a) - turn(b))) {
    const { outcome, text } = await attempt(name, await input(world), caller);
    expect.soft(outcome, who).toBe(expected(outcomes, who));
    expect.soft(leaks(world, who, text, name)).toEqual([]);
  }
}

test('the table has every route and command, and nothing else', () => {
  expect(new Set(Object.keys(TABLE).map(nameOf))).toEqual(new Set([...routes.keys(), ...Object.keys(commands)]));
});

test('the search for leaks finds what the organizer and the collector are rightly told', async () => {
  const world = (intact ??= await buildWorld(server));
  const roster = await attempt('GET /shows/:id/roster', { params: { id: world.showId } }, world.people.organizer);
  expect(leaks(world, 'stranger', roster.text)).toContain('stranger saw the email of vendor');
  const events = JSON.stringify(await world.people.collector.allEvents());
  expect(leaks(world, 'stranger', events)).toEqual(['stranger saw the answer']);
});

test.each(Object.entries(TABLE))('%s', async (line, rule) => {
  const world = intact ?? (await buildWorld(server));
  intact = rule.spoils ? undefined : world;
  await tryAsEveryone(world, nameOf(line), rule);
  for (const [who, person] of Object.entries(world.people)) {
    // A session that has just ended has no connection left to answer on.
    const events = await person.allEvents().catch(() => person.allEvents());
    expect(leaks(world, who as Who, JSON.stringify(events))).toEqual([]);
  }
  if (rule.spoils) server.disconnectAll();
});
