import { messageRoutes, raffleRoutes as routes, SECOND, showRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function raffleAt({ id: showId, organizer }: TestShow, status: 'draft' | 'open' = 'open') {
  const { id } = await organizer.call(routes.create, { params: { id: showId }, body: { prize: 'A booster box' } });
  const params = { id };
  const raffle = {
    id,
    open: () => organizer.call(routes.open, { params }),
    draw: () => organizer.call(routes.draw, { params }),
    remove: () => organizer.call(routes.remove, { params }),
    enter: (person: Person) => person.send('raffle:enter', { raffleId: id }),
    managed: async () =>
      (await organizer.call(routes.manage, { params: { id: showId } })).raffles.find((one) => one.id === id),
  };
  if (status === 'open') await raffle.open();
  return raffle;
}

const raffleNews = async (person: Person) =>
  (await person.call(messageRoutes.inbox, { query: {} })).messages
    .filter(({ kind }) => kind === 'raffle')
    .map(({ title }) => title);

test('a second entry is refused, and the draw tells everyone at the show', async () => {
  const show = await server.show();
  const [entrant, vendor] = [await server.collector(show, { name: 'Kai' }), await server.vendor(show)];
  const outsider = await server.collector(await server.show());
  const raffle = await raffleAt(show);
  await raffle.open();

  await raffle.enter(entrant);
  await expect(raffle.enter(entrant)).rejects.toMatchObject({ code: 'ALREADY_ENTERED' });
  await expect(raffle.enter(outsider)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  expect(await raffle.draw()).toEqual({ winnerId: entrant.id });

  for (const person of [entrant, vendor, show.organizer])
    expect(await person.events('raffle:drawn')).toEqual([{ raffleId: raffle.id, winnerId: entrant.id }]);
  expect(await outsider.events('raffle:drawn')).toEqual([]);
  expect(await raffleNews(vendor)).toEqual(['Kai won the raffle', 'A raffle is open']);
  expect((await raffleNews(entrant))[0]).toMatch(/^You won/);
  expect((await vendor.call(routes.list, { params: { id: show.id } })).raffles).toMatchObject([
    { status: 'drawn', winnerName: 'Kai', entered: false },
  ]);
  await expect(raffle.enter(vendor)).rejects.toMatchObject({ code: 'RAFFLE_NOT_OPEN' });
  await expect(raffle.open()).rejects.toMatchObject({ code: 'RAFFLE_STARTED' });

  await server.advance(SECOND);
  expect(await raffleNews(await server.collector(show))).toEqual([]);
});

test('a draft is hidden and cannot be entered, and can be deleted', async () => {
  const show = await server.show();
  const collector = await server.collector(show);
  const draft = await raffleAt(show, 'draft');
  expect((await collector.call(routes.list, { params: { id: show.id } })).raffles).toEqual([]);
  await expect(draft.enter(collector)).rejects.toMatchObject({ code: 'RAFFLE_NOT_OPEN' });
  await draft.remove();
  expect(await draft.managed()).toBeUndefined();
});

test('an open raffle can be cancelled, which the show is told, and a drawn one cannot', async () => {
  const show = await server.show();
  const collector = await server.collector(show);
  const [cancelled, drawn] = [await raffleAt(show), await raffleAt(show)];
  for (const raffle of [cancelled, drawn]) await raffle.enter(collector);
  await drawn.draw();
  await cancelled.remove();
  await expect(drawn.remove()).rejects.toMatchObject({ code: 'RAFFLE_STARTED' });
  expect((await collector.events('message:new')).at(-1)).toMatchObject({ title: 'A raffle was cancelled' });
  expect((await collector.call(routes.list, { params: { id: show.id } })).raffles).toMatchObject([{ id: drawn.id }]);
});

test("an open raffle's entries are those that can win", async () => {
  const show = await server.show();
  const person = await server.collector(show);
  const raffle = await raffleAt(show);
  await raffle.enter(person);
  await person.send('show:leave', { showId: show.id });
  expect(await raffle.managed()).toMatchObject({ entries: 0, absent: 1 });
  await server.collector(show, { person });
  expect(await raffle.managed()).toMatchObject({ entries: 1, absent: 0 });
});

test('only entrants who are still at the show can win', async () => {
  const show = await server.show();
  const [leaver, stayer] = [await server.collector(show), await server.collector(show)];
  const raffle = await raffleAt(show);
  await expect(raffle.draw()).rejects.toMatchObject({ code: 'NO_ENTRIES', message: 'No entries yet' });
  await raffle.enter(leaver);
  await server.collector(await server.show(), { person: leaver });
  await expect(raffle.draw()).rejects.toMatchObject({ code: 'NO_ENTRIES' });
  await raffle.enter(stayer);
  expect(await raffle.draw()).toEqual({ winnerId: stayer.id });
});

test('every entrant can win', async () => {
  const show = await server.show();
  const people = [await server.collector(show), await server.collector(show), await server.vendor(show)];
  const winners = new Set<string>();
  // A fair draw leaves someone out of 90 with a chance under 1 in 10^15.
  for (let round = 0; round < 90 && winners.size < people.length; round += 1) {
    const raffle = await raffleAt(show);
    await Promise.all(people.map(raffle.enter));
    winners.add((await raffle.draw()).winnerId);
  }
  expect(winners).toEqual(new Set(people.map(({ id }) => id)));
});

test('racing entries and draws give one entry each and one winner', async () => {
  const show = await server.show();
  const people = await Promise.all(Array.from({ length: 8 }, () => server.collector(show)));
  const raffle = await raffleAt(show);
  const taps = await Promise.allSettled([1, 2, 3, 4].map(() => raffle.enter(people[0]!)));
  expect(taps.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);

  const [entries, draws] = await Promise.all([
    Promise.allSettled(people.slice(1).map(raffle.enter)),
    Promise.all([1, 2, 3, 4].map(raffle.draw)),
  ]);
  const entrants = people.filter((_, at) => at === 0 || entries[at - 1]!.status === 'fulfilled');
  expect(new Set(draws.map(({ winnerId }) => winnerId)).size).toBe(1);
  expect(entrants.map(({ id }) => id)).toContain(draws[0]!.winnerId);
  expect(await raffle.managed()).toMatchObject({ entries: entrants.length, winnerId: draws[0]!.winnerId });
  expect(await people[0]!.events('raffle:drawn')).toHaveLength(1);
});

test("only the show's organizer runs its raffles, and only until it ends", async () => {
  const show = await server.show();
  const draft = await raffleAt(show, 'draft');
  const admin = await server.admin();
  for (const route of [routes.open, routes.draw, routes.remove])
    await expect(admin.call(route, { params: { id: draft.id } })).rejects.toMatchObject({ code: 'FORBIDDEN' });

  await show.organizer.call(showRoutes.end, { params: { id: show.id } });
  await expect(draft.open()).rejects.toMatchObject({ code: 'SHOW_ENDED' });
  await expect(raffleAt(show)).rejects.toMatchObject({ code: 'SHOW_ENDED' });
});
