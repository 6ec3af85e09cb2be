import { accountRoutes, attendeeRoutes, messageRoutes, raffleRoutes, rosterRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { authenticate, LOCAL_CODE, signIn } from '../../auth/sessions';
import { markRead } from '../../messages';
import { enterRaffle } from '../../raffles/enter';
import { startTestServer, VENUE, type Person, type TestServer } from '../../../testing';
import { WRONG_CODES } from '../codes';
import { readShowByCode } from '../../../workflows/findShowByCode';
import { joinShow } from '../../../workflows/join';
import { leaveShow } from '../../../workflows/leave';

// These call the domain's functions in one turn of the event loop, so that the calls are sure to share a group.
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const actorOf = ({ id, email }: Person) => ({ id, email, roles: [], sessionId: '' });
const people = (count: number) => Promise.all(Array.from({ length: count }, () => server.person()));
const me = (person: Person) => person.call(accountRoutes.me);
const outcomes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).map((call) => (call.status === 'fulfilled' ? 'ok' : call.reason.code));

test('people who sign in together each get their own account and session', async () => {
  const { ctx } = server;
  const known = await server.person();
  const emails = ['zoe@example.com', known.email, 'abe@example.com', 'zoe@example.com'];
  const sessions = await Promise.all(emails.map((email) => signIn(ctx, email, LOCAL_CODE)));
  const actors = await Promise.all(sessions.map(({ token }) => authenticate(ctx, token)));
  expect(actors.map(({ email }) => email)).toEqual(emails);
  expect([actors[1]!.id, actors[3]!.id]).toEqual([known.id, actors[0]!.id]);
  expect(new Set(actors.map(({ sessionId }) => sessionId)).size).toBe(4);
});

test('collectors who join together are each judged alone, and earn XP once', async () => {
  const [show, other] = [await server.show(), await server.show()];
  const [fresh, mover, removed] = [await server.person(), await server.collector(other), await server.collector(show)];
  const vendor = await server.vendor(show);
  await show.organizer.call(attendeeRoutes.remove, { params: { id: show.id, userId: removed.id } });

  const joins = [fresh, removed, mover, fresh, vendor].map((person) =>
    joinShow(server.ctx, actorOf(person), { code: show.code, role: 'collector' }),
  );
  expect(await outcomes(joins)).toEqual(['ok', 'REMOVED_FROM_SHOW', 'ok', 'ok', 'ok']);
  expect(await Promise.all([fresh, mover, vendor, removed].map(me))).toMatchObject([
    { xp: 10, attendance: { show: { id: show.id }, roles: ['collector'] } },
    { xp: 20, attendance: { show: { id: show.id }, roles: ['collector'] } },
    { xp: 10, attendance: { roles: ['collector', 'vendor'] } },
    { attendance: null },
  ]);
});

test("one vendor's passcode or place at the door lets in nobody else", async () => {
  const show = await server.show({ vendorPasscode: 'holo-2027' });
  const params = { id: show.id };
  const crowd = await people(5);
  const vendors = crowd.slice(0, 4).map(({ email }) => ({ email, businessName: 'Mint Corner' }));
  await show.organizer.call(rosterRoutes.add, { params, body: { vendors } });

  const offers = [{ position: VENUE }, { passcode: 'holo-2027' }, { passcode: 'holo' }, {}, { position: VENUE }];
  const joins = crowd.map((person, at) =>
    joinShow(server.ctx, actorOf(person), { code: show.code, role: 'vendor', ...offers[at] }),
  );
  expect(await outcomes(joins)).toEqual(['ok', 'ok', 'PASSCODE_REQUIRED', 'PASSCODE_REQUIRED', 'APPROVAL_PENDING']);
  const profiles = await Promise.all(crowd.map(me));
  expect(profiles.map(({ roles }) => roles.includes('vendor'))).toEqual([true, true, false, false, false]);
  expect(await show.organizer.call(attendeeRoutes.count, { params })).toMatchObject({ vendors: 2, waiting: 1 });
});

test('a right code at the end of a burst of guesses is refused, to the guesser alone', async () => {
  const show = await server.show();
  const [guesser, neighbour] = (await people(2)).map(actorOf);
  const guesses = Array.from({ length: WRONG_CODES.limit + 1 }, (_, at) =>
    readShowByCode(server.ctx, guesser!, `NO${at}`),
  );
  const rightOnes = [guesser!, neighbour!].map((actor) => readShowByCode(server.ctx, actor, show.code));
  expect((await outcomes([...guesses, ...rightOnes])).slice(-2)).toEqual(['RATE_LIMITED', 'ok']);
});

test("people who leave together have their own pings closed, and nobody else's", async () => {
  const show = await server.show();
  const vendor = await server.vendor(show);
  const [asker, browser, stayer] = [
    await server.collector(show),
    await server.collector(show),
    await server.collector(show),
  ];
  const card = await server.card(asker, show);
  const ping = await asker.ping(show.id, card.id);
  await stayer.ping(show.id, card.id);

  await Promise.all([browser, asker, asker].map((person) => leaveShow(server.ctx, actorOf(person), show.id)));
  await expect.poll(() => vendor.events('ping:closed'), { timeout: 30_000 }).toEqual([{ pingId: ping.id }]);
  expect((await Promise.all([asker, browser, stayer].map(me))).map(({ attendance }) => !!attendance)).toEqual([
    false,
    false,
    true,
  ]);
});

test('raffle entries and read marks that travel together stay with their owners', async () => {
  const show = await server.show();
  const params = { id: show.id };
  const [first, second, outsider] = [await server.collector(show), await server.collector(show), await server.person()];
  const raffle = await show.organizer.call(raffleRoutes.create, { params, body: { prize: 'A booster box' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  const entries = [first, outsider, first, second].map((person) => enterRaffle(server.ctx, actorOf(person), raffle.id));
  expect(await outcomes(entries)).toEqual(['ok', 'NOT_ATTENDING', 'ALREADY_ENTERED', 'ok']);

  await show.organizer.call(messageRoutes.send, { params, body: { audience: 'everyone', body: 'Doors close at six' } });
  const inbox = async (person: Person) => (await person.call(messageRoutes.inbox, { query: {} })).messages;
  const { seq } = (await inbox(first))[0]!;
  await Promise.all([
    markRead(server.ctx, actorOf(first), { from: seq, through: seq, showId: show.id }),
    markRead(server.ctx, actorOf(second), { from: 0, through: seq - 1 }),
    markRead(server.ctx, actorOf(second), { from: 0, through: seq, showId: raffle.id }),
  ]);
  expect([await inbox(first), await inbox(second)]).toMatchObject([
    [{ read: true }, { read: false }],
    [{ read: false }, { read: true }],
  ]);
});
