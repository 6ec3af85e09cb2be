import { accountRoutes, DAY, HOUR, MINUTE, showRoutes, toIso } from '@card-show/core';
import { and, eq, isNull } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../../testing';
import { WRONG_CODES } from '../codes';
import { attendances } from '../schema';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer({ frozenAt: '2030-05-04T15:00:00Z' })));
afterAll(() => hall.close());

const join = (person: Person, code: string) => person.send('show:join', { code, role: 'collector' });
const leave = (person: Person, show: TestShow) => person.send('show:leave', { showId: show.id });
const end = ({ id, organizer }: TestShow) => organizer.call(showRoutes.end, { params: { id } });
const me = (person: Person) => person.call(accountRoutes.me);
const outcome = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'ok',
    ({ code }) => code as string,
  );
const stillIn = (show: TestShow) =>
  hall.ctx.db.$count(attendances, and(eq(attendances.showId, show.id), isNull(attendances.leftAt)));

describe('joining', () => {
  test('ignores case and spaces in the code, and needs no position', async () => {
    const show = await hall.show();
    expect(await join(await hall.person(), `  ${show.code.toLowerCase()}\n`)).toMatchObject({ showId: show.id });
  });

  test('refuses unknown, upcoming and ended shows alike', async () => {
    const upcoming = await hall.show({ startsAt: toIso(hall.now() + HOUR) });
    const ended = await hall.show();
    await end(ended);
    const person = await hall.person();
    for (const code of ['ZZZZZZ', upcoming.code, ended.code]) {
      await expect(join(person, code)).rejects.toMatchObject({
        code: 'NO_LIVE_SHOW',
        message: 'No live show with that code',
      });
    }
    await hall.advance(HOUR);
    expect(await outcome(join(person, upcoming.code))).toBe('ok');
  });

  test('again, or many times at once, earns XP once and is never throttled', async () => {
    const show = await hall.show();
    const person = await hall.person();
    await Promise.all(Array.from({ length: 2 * WRONG_CODES.limit }, () => join(person, show.code)));
    for (let visit = 0; visit < WRONG_CODES.limit + 2; visit++) {
      await leave(person, show);
      await join(person, show.code);
    }
    expect((await me(person)).xp).toBe(10);
    expect(await stillIn(show)).toBe(1);
  });

  test('another show, even in the same fence, closes both roles and the pings at the first', async () => {
    const [first, second] = [await hall.show(), await hall.show()];
    const person = await hall.collector(first, { person: await hall.vendor(first) });
    const watcher = await hall.vendor(first);
    const ping = await person.ping(first.id, (await hall.card(person, first)).id);

    await join(person, second.code);
    expect((await me(person)).attendance).toMatchObject({ show: { id: second.id }, roles: ['collector'], booth: null });
    expect(await watcher.events('ping:closed')).toMatchObject([{ pingId: ping.id }]);
    expect(await stillIn(first)).toBe(1);
  });

  test('two shows at once leaves the person at one', async () => {
    const [first, second] = [await hall.show(), await hall.show()];
    const person = await hall.vendor(first);
    await Promise.all([second, first, second, first].map(({ code }) => join(person, code)));
    expect([await stillIn(first), await stillIn(second)].filter(Boolean)).toHaveLength(1);
  });

  test('and leaving are told to the organizer, and not to the hall', async () => {
    const show = await hall.show();
    const collector = await hall.collector(show);
    await collector.newChanges();
    const vendor = await hall.vendor(show);
    await show.organizer.newChanges();
    await leave(vendor, show);
    expect(await collector.newChanges()).not.toContain('attendees');
    expect(await show.organizer.newChanges()).toEqual(expect.arrayContaining(['attendees', 'roster']));
  });
});

describe('guessing codes', () => {
  test('is throttled, also in a burst, for that account and for a while', async () => {
    const [known, unknown] = [await hall.show(), await hall.show()];
    const guesser = await hall.collector(known);
    await leave(guesser, known);

    const guesses = Array.from({ length: 3 * WRONG_CODES.limit }, (_, at) =>
      outcome(at % 2 ? join(guesser, `NOPE${at}`) : guesser.call(showRoutes.byCode, { params: { code: `NOPE${at}` } })),
    );
    expect((await Promise.all(guesses)).filter((code) => code !== 'RATE_LIMITED')).toEqual(
      Array(WRONG_CODES.limit).fill('NO_LIVE_SHOW'),
    );
    expect(await outcome(join(guesser, unknown.code))).toBe('RATE_LIMITED');
    expect(await outcome(join(guesser, known.code))).toBe('ok');
    expect(await outcome(join(await hall.person(), unknown.code))).toBe('ok');

    await hall.advance(WRONG_CODES.windowMs);
    expect(await outcome(join(guesser, unknown.code))).toBe('ok');
  });

  test('does not lock a listed vendor out', async () => {
    const show = await hall.show();
    const person = await hall.person();
    for (let at = 0; at <= WRONG_CODES.limit; at++) await outcome(join(person, 'NOPE'));
    await hall.vendor(show, { person });
    expect((await me(person)).attendance?.roles).toEqual(['vendor']);
  });
});

describe('leaving', () => {
  test('closes both roles, and does nothing for another show or a second time', async () => {
    const [show, other] = [await hall.show(), await hall.show()];
    const person = await hall.collector(show, { person: await hall.vendor(show) });
    await leave(person, other);
    expect(await stillIn(show)).toBe(2);
    await leave(person, show);
    await leave(person, show);
    expect(await stillIn(show)).toBe(0);
  });
});

describe('ending', () => {
  test('takes everyone out and tells them once, leaving other shows alone', async () => {
    const [show, other] = [await hall.show(), await hall.show()];
    const [collector, vendor, bystander] = [
      await hall.collector(show),
      await hall.vendor(show),
      await hall.collector(other),
    ];
    await expect(vendor.call(showRoutes.end, { params: show })).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await Promise.all([end(show), end(show)]);

    for (const person of [collector, vendor]) expect(await person.events('show:ended')).toEqual([{ showId: show.id }]);
    expect(await bystander.events('show:ended')).toEqual([]);
    expect([await stillIn(show), await stillIn(other)]).toEqual([0, 1]);
    expect(await outcome(vendor.send('show:join', { code: show.code, role: 'vendor', position: VENUE }))).toBe(
      'NO_LIVE_SHOW',
    );
  });

  test('while people join leaves nobody inside', async () => {
    const show = await hall.show();
    const people = await Promise.all(Array.from({ length: 12 }, () => hall.person()));
    const joins = people.map((person) => outcome(join(person, show.code)));
    await Promise.race(joins);
    await end(show);
    for (const result of await Promise.all(joins)) expect(['ok', 'NO_LIVE_SHOW']).toContain(result);
    expect(await stillIn(show)).toBe(0);
  });

  test('comes by itself an hour after the end', async () => {
    const show = await hall.show();
    const collector = await hall.collector(show);
    await hall.advance(DAY + 59 * MINUTE);
    expect(await stillIn(show)).toBe(1);
    await hall.advance(MINUTE);
    expect(await collector.events('show:ended')).toEqual([{ showId: show.id }]);
    expect(await stillIn(show)).toBe(0);
  });

  test('comes even if the server was down, while a longer show keeps its people overnight', async () => {
    const [short, long] = [await hall.show({ endsAt: toIso(hall.now() + HOUR) }), await hall.show()];
    const [sentHome, staying] = [await hall.collector(short), await hall.vendor(long)];
    await hall.restart(12 * HOUR);

    expect((await me(sentHome)).attendance).toBeNull();
    expect((await me(staying)).attendance?.show.id).toBe(long.id);
    await staying.connect();
    const collector = await hall.collector(long);
    await collector.ping(long.id, (await hall.card(collector, long)).id);
    await expect.poll(() => staying.events('ping:new'), { timeout: 20_000 }).toHaveLength(1);
  });
});
