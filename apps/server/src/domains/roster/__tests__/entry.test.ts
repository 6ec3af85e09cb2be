import { accountRoutes, HOUR, rosterRoutes, showRoutes, toIso, type EntryStatus } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../../testing';
import { WRONG_PASSCODES } from '../../shows/passcode';
import { ask, decide, entryParams, knock, list, roster } from './door';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer({ frozenAt: '2030-05-04T15:00:00Z' })));
afterAll(() => hall.close());

const passcode = 'holo-2027';
const JUST_INSIDE = { ...VENUE, lat: VENUE.lat + 0.00175 };
const JUST_OUTSIDE = { ...VENUE, lat: VENUE.lat + 0.00185 };
const inHours = (hours: number) => toIso(hall.now() + hours * HOUR);
const attendance = async (person: Person) => (await person.call(accountRoutes.me)).attendance;

async function someone(show: TestShow, status: EntryStatus | 'not listed'): Promise<Person> {
  const person = await hall.person();
  if (status === 'listed') await list(show, [{ email: person.email.toUpperCase(), businessName: 'Mint Corner' }]);
  else if (status !== 'not listed') await ask(show, person);
  if (status === 'approved' || status === 'denied') await decide(show, person, status);
  return person;
}

test.each([
  ['listed', 'enters', 'PASSCODE_REQUIRED', 'enters'],
  ['approved', 'enters', 'enters', 'enters'],
  ['not listed', 'APPROVAL_PENDING', 'APPROVAL_PENDING', 'APPROVAL_PENDING'],
  ['pending', 'APPROVAL_PENDING', 'APPROVAL_PENDING', 'APPROVAL_PENDING'],
  ['denied', 'ENTRY_DENIED', 'ENTRY_DENIED', 'ENTRY_DENIED'],
] as const)(
  '%s: %s inside window and fence, otherwise %s, and %s with the passcode',
  async (status, inside, otherwise, withPasscode) => {
    const open = await hall.show({ vendorPasscode: passcode });
    const past = await hall.show({
      vendorPasscode: passcode,
      passwordlessFrom: inHours(-3),
      passwordlessTo: inHours(-2),
    });
    const future = await hall.show({ passwordlessFrom: inHours(2), passwordlessTo: inHours(3) });
    const none = await hall.show({ passwordlessFrom: null, passwordlessTo: null });
    const cases = [
      [open, { position: JUST_INSIDE }, inside],
      [open, { position: JUST_INSIDE, passcode: 'wrong' }, inside],
      [open, { position: JUST_OUTSIDE }, otherwise],
      [open, { position: { ...JUST_OUTSIDE, accuracyM: 40 } }, inside],
      [open, { position: { ...JUST_INSIDE, accuracyM: 2000 } }, otherwise],
      [open, {}, otherwise],
      [open, { passcode: '' }, otherwise],
      [open, { passcode: 'wrong' }, otherwise],
      [past, { position: VENUE }, otherwise],
      [future, { position: VENUE }, otherwise],
      [none, { position: VENUE, passcode }, otherwise],
      [past, { passcode }, withPasscode],
    ] as const;
    for (const [show, offered, expected] of cases) {
      const person = await someone(show, status);
      expect([offered, await knock(show, person, offered)]).toEqual([offered, expected]);
      expect((await attendance(person))?.roles).toEqual(expected === 'enters' ? ['vendor'] : undefined);
    }
  },
);

test('vendors enter from the start of the window, before collectors can, and can ask for approval earlier still', async () => {
  const show = await hall.show({ startsAt: inHours(3), passwordlessFrom: inHours(1) });
  const [listed, approved] = [await someone(show, 'listed'), await someone(show, 'approved')];
  expect(await knock(show, listed, { position: VENUE })).toBe('NO_LIVE_SHOW');
  await hall.advance(HOUR);
  expect([await knock(show, listed, { position: VENUE }), await knock(show, approved)]).toEqual(['enters', 'enters']);
  await expect(hall.collector(show)).rejects.toMatchObject({ code: 'NO_LIVE_SHOW' });
});

describe('asking for approval', () => {
  test('makes one request however often it is sent, and the answer reaches the vendor', async () => {
    const show = await hall.show();
    const person = await hall.person();
    await Promise.all(Array.from({ length: 5 }, () => knock(show, person, { businessName: 'Walk-Up Slabs' })));
    expect(await roster(show)).toMatchObject([
      { email: person.email, businessName: 'Walk-Up Slabs', status: 'pending', waiting: true },
    ]);
    expect(await show.organizer.events('message:new')).toMatchObject([
      { body: expect.stringContaining('Walk-Up Slabs') },
    ]);

    await person.newChanges();
    await decide(show, person, 'approved');
    await decide(show, person, 'approved');
    expect(await person.newChanges()).toContain('booth');
    expect(await person.events('message:new')).toMatchObject([
      { kind: 'entry', body: expect.stringContaining('approved') },
    ]);
    expect((await person.call(rosterRoutes.mine)).entries).toMatchObject([
      { showId: show.id, status: 'approved', waiting: false },
    ]);
  });

  test('does not take the person out of the show that they are at', async () => {
    const [here, there] = [await hall.show(), await hall.show()];
    const person = await hall.collector(here);
    await knock(there, person);
    await decide(there, person, 'approved');
    expect((await attendance(person))?.show.id).toBe(here.id);
  });

  test('keeps a listed vendor listed under the listed name, and lapses when they walk in', async () => {
    const show = await hall.show();
    const person = await someone(show, 'listed');
    await ask(show, person, 'Another Name');
    expect(await roster(show)).toMatchObject([{ businessName: 'Mint Corner', status: 'listed', waiting: true }]);
    expect(await knock(show, person, { position: VENUE })).toBe('enters');
    expect(await roster(show)).toMatchObject([{ status: 'listed', waiting: false, present: true }]);
  });

  test('cannot undo a denial', async () => {
    const show = await hall.show();
    await expect(ask(show, await someone(show, 'denied'))).rejects.toMatchObject({ code: 'ENTRY_DENIED' });
    expect(await roster(show)).toMatchObject([{ status: 'denied', waiting: false }]);
  });

  test('lapses when the show ends', async () => {
    const show = await hall.show();
    const person = await someone(show, 'pending');
    await show.organizer.call(showRoutes.end, { params: show });
    expect(await person.newChanges()).toContain('show');
    expect(await roster(show)).toMatchObject([{ waiting: false }]);
  });
});

describe('the passcode', () => {
  test('when wrong gets a message of its own', async () => {
    const show = await hall.show({ vendorPasscode: passcode });
    const person = await someone(show, 'listed');
    await expect(person.send('show:join', { code: show.code, role: 'vendor', passcode: 'nope' })).rejects.toMatchObject(
      {
        code: 'PASSCODE_REQUIRED',
        message: expect.stringContaining("isn't right"),
      },
    );
  });

  test('allows a burst only its share of guesses, and closes no other way in', async () => {
    const show = await hall.show({ vendorPasscode: passcode });
    const [guesser, neighbour] = [await someone(show, 'listed'), await someone(show, 'listed')];
    const burst = Array.from({ length: 3 * WRONG_PASSCODES.limit }, (_, at) =>
      knock(show, guesser, { passcode: `guess ${at}` }),
    );
    expect((await Promise.all(burst)).filter((code) => code !== 'RATE_LIMITED')).toEqual(
      Array(WRONG_PASSCODES.limit).fill('PASSCODE_REQUIRED'),
    );
    expect(await knock(show, guesser, { passcode })).toBe('RATE_LIMITED');
    expect(await knock(show, neighbour, { passcode })).toBe('enters');
    expect(await knock(show, guesser, { position: VENUE })).toBe('enters');

    await guesser.send('show:leave', { showId: show.id });
    await hall.advance(WRONG_PASSCODES.windowMs);
    expect(await knock(show, guesser, { passcode })).toBe('enters');
  });

  test('when right never counts as a guess', async () => {
    const show = await hall.show({ vendorPasscode: passcode });
    const person = await someone(show, 'listed');
    for (let visit = 0; visit < WRONG_PASSCODES.limit + 2; visit++) {
      expect(await knock(show, person, { passcode })).toBe('enters');
      await person.send('show:leave', { showId: show.id });
    }
  });
});

describe('denial', () => {
  test('takes a vendor out, and leaves them their place as a collector', async () => {
    const show = await hall.show();
    const person = await hall.collector(show, { person: await hall.vendor(show, { table: 'B12' }) });
    await decide(show, person, 'denied');
    const collector = await hall.collector(show);
    await collector.ping(show.id, (await hall.card(collector, show)).id);
    expect(await person.events('ping:new')).toEqual([]);
    expect(await attendance(person)).toMatchObject({ roles: ['collector'], booth: null });
  });

  test.each([{ position: VENUE }, { passcode }])(
    'racing an entry with %j never leaves the vendor inside',
    async (offered) => {
      const show = await hall.show({ vendorPasscode: passcode });
      for (let round = 0; round < 8; round++) {
        const person = await someone(show, 'listed');
        const params = await entryParams(show, person);
        await Promise.all([
          knock(show, person, offered),
          show.organizer.call(rosterRoutes.decide, { params, body: { status: 'denied' } }),
        ]);
        expect(await attendance(person)).toBeNull();
      }
    },
  );
});
