import { commands, PING_RULES, tableKinds, type CommandName } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { ApiClient, startTestServer, type Person, type TestServer } from '../../apps/server/src/testing';
import { routesByName as routes } from '../routes';
import { buildWorld, PRICE, PRIVATE_NOTES, type World } from '../world';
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
  outcomes[who] ?? (who === 'signedOut' ? 'UNAUTHENTICATED' : (who === 'staff' && outcomes.vendor) || outcomes.rest);

/** What this text tells `who` that is not theirs to know. */
function leaks({ people }: World, who: Who, text: string, name?: string): string[] {
  const organizes = who === 'organizer' || who === 'coOrganizer';
  // The admin decides on applicants, and writes back to them.
  const mayKnow = (owner: string) =>
    owner === who ||
    (organizes && /vendor|coOrganizer/i.test(owner)) ||
    (who === 'admin' && name === 'GET /admin/queue');
  const found = Object.entries(people).flatMap(([owner, { email }]) =>
    text.includes(email) && !mayKnow(owner) ? `${who} saw the email of ${owner}` : [],
  );
  if (!organizes && Object.values(PRIVATE_NOTES).some((note) => text.includes(note)))
    found.push(`${who} saw the organizer's notes`);
  const seesAnswer = text.includes(String(PRICE)) || text.includes('"answer":"have"');
  return seesAnswer && !['collector', 'vendor', 'staff'].includes(who) ? [...found, `${who} saw the answer`] : found;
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
  expect(leaks(world, 'vendor', roster.text)).toContain("vendor saw the organizer's notes");
  const events = JSON.stringify(await world.people.collector.allEvents());
  expect(leaks(world, 'stranger', events)).toEqual(['stranger saw the answer']);
});

test.each([
  ['a co-organizer gets every event that the organizer does', true],
  ['a former co-organizer gets no event, and is refused on every route of the organizer', false],
])('%s', async (_title, isNamed) => {
  const world = await buildWorld(server);
  const { organizer, coOrganizer, stranger } = world.people;
  const run = async (name: string, who: Person) => (await attempt(name, await TABLE[name]!.input(world), who)).outcome;
  if (!isNamed)
    await attempt('PUT /shows/:id/organizers', { params: { id: world.showId }, body: { emails: [] } }, organizer);
  for (const [name, { outcomes }] of isNamed ? [] : Object.entries(TABLE))
    if (outcomes.coOrganizer) expect.soft(await run(name, coOrganizer), name).toBe(outcomes.rest);

  const heard = async (who: Person) => ({
    changes: new Set(await who.newChanges()),
    requests: (await who.events('message:new')).filter(({ kind }) => kind === 'review').length,
    draws: (await who.events('raffle:drawn')).length,
    ends: (await who.events('show:ended')).length,
  });
  await Promise.all([organizer, coOrganizer].map(heard));
  await run('POST /shows/:id/approval-requests', stranger);
  for (const name of ['POST /shows/:id/messages', 'POST /raffles/:id/draw', 'POST /shows/:id/end'])
    await run(name, organizer);
  const owners = await heard(organizer);
  expect(owners).toMatchObject({ requests: 1, draws: 1, ends: 1 });
  expect(await heard(coOrganizer)).toEqual(
    isNamed ? owners : { changes: new Set(['showList']), requests: 0, draws: 0, ends: 0 },
  );
});

test("staff get every event of their table and none that is the vendor's own, and former staff get neither", async () => {
  const world = await buildWorld(server);
  const { vendor, staff, formerStaff, collector, otherCollector, organizer } = world.people;
  const run = async (name: string, who: Person) =>
    expect((await attempt(name, await TABLE[name]!.input(world), who)).outcome, name).toBe('ok');
  const people = [vendor, staff, formerStaff];
  const starts = await Promise.all(people.map(async (who) => (await who.newChanges(), (await who.allEvents()).length)));

  for (const name of ['ping:send', 'POST /shows/:id/card-views', 'PATCH /me']) await run(name, otherCollector);
  await server.server.flushBroadcasts();
  for (const name of ['ping:take-back', 'ping:accept', 'PUT /deals/:id/rating', 'ping:close'])
    await run(name, collector);
  for (const name of ['POST /inventory/items/:id/sales', 'PUT /me/auto-answer']) await run(name, vendor);
  await server.advance(PING_RULES.lifetimeMs);
  for (const name of ['POST /shows/:id/messages', 'POST /raffles/:id/draw', 'POST /shows/:id/end'])
    await run(name, organizer);

  const [vendors, staffs, formers] = await Promise.all(
    people.map(async (who, at) =>
      (await who.allEvents()).slice(starts[at]).filter(([name]) => name !== 'data:changed'),
    ),
  );
  const isVendorsOwn = ([name, payload]: [string, any]) => name === 'xp:changed' || payload.kind === 'rating';
  expect(vendors!.filter(isVendorsOwn)).toHaveLength(2);
  expect(new Set(staffs)).toEqual(new Set(vendors!.filter((event) => !isVendorsOwn(event))));
  expect([...new Set(staffs!.map(([name]) => name))].sort().join(' ')).toBe(
    'deal:new deal:taken-back message:new ping:answered ping:closed ping:collector ping:expired ping:new raffle:drawn search:notice show:ended stock:changed',
  );
  expect(await staff.newChanges()).not.toContain('vendorDay');
  expect(formers).toEqual([]);
  expect((await formerStaff.newChanges()).filter((kind) => tableKinds.includes(kind))).toEqual([]);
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
