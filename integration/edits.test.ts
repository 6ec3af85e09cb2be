// A form sends only the fields that were changed, so two saves at once both stand.
import { binderRoutes, contentRoutes, adminRoutes, DAY, rosterRoutes, showRoutes, toIso } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../apps/server/src/testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const inDays = (days: number) => toIso(server.now() + days * DAY);

/** Saves each field in a request of its own, all at once, with one that changes nothing. */
async function expectAllToStand(who: Person, route: any, params: object, changes: object, read: () => Promise<any>) {
  const before = await read();
  const bodies = [{}, ...Object.entries(changes).map((field) => Object.fromEntries([field]))];
  await Promise.all(bodies.map((body) => who.call(route, { params, body } as never)));
  expect(await read()).toEqual({ ...before, ...changes });
}

test("a show's settings, whose times must still agree", async () => {
  const { id, organizer } = await server.show({ venue: 'Pier Hall', currency: 'EUR' });
  const params = { id };
  const read = () => organizer.call(showRoutes.read, { params });
  await expectAllToStand(
    organizer,
    showRoutes.update,
    params,
    { name: 'Winter', radiusM: 300, endsAt: inDays(2) },
    read,
  );
  for (const [body, field] of [
    [{ startsAt: inDays(3) }, 'endsAt'],
    [{ passwordlessTo: null }, 'passwordlessTo'],
  ] as const)
    await expect(organizer.call(showRoutes.update, { params, body })).rejects.toThrow(`(${field})`);
});

test("a vendor's details, and a binder", async () => {
  const show = await server.show();
  const { id, organizer } = show;
  await server.vendor(show, { table: 'B12' });
  const entry = async () => (await organizer.call(rosterRoutes.read, { params: { id } })).vendors[0]!;
  const details = { businessName: 'Attic Finds', phone: '555 0100', notes: 'Needs power' };
  await expectAllToStand(organizer, rosterRoutes.edit, { id, entryId: (await entry()).id }, details, entry);

  const body = { title: 'Starters', region: 'Kanto', table: 'B12' };
  const { id: binderId } = await organizer.call(binderRoutes.add, { params: { id }, body });
  const binder = async () => (await organizer.call(binderRoutes.list, { params: { id } })).binders[0];
  await expectAllToStand(organizer, binderRoutes.change, { id, binderId }, { title: 'Dogs', region: 'Johto' }, binder);
});

test('a sponsor, which must still be whole', async () => {
  const admin = await server.admin();
  const body = {
    kind: 'adbox',
    title: 'Sleeves',
    text: 'Half price',
    activeFrom: inDays(-1),
    activeTo: inDays(1),
  } as const;
  const params = await admin.call(adminRoutes.addSponsor, { body });
  const read = async () => (await admin.call(contentRoutes.sponsors)).sponsors[0];
  await expectAllToStand(admin, adminRoutes.updateSponsor, params, { title: 'Boxes', activeTo: inDays(2) }, read);
  await expect(admin.call(adminRoutes.updateSponsor, { params, body: { kind: 'carousel' } })).rejects.toThrow(
    'picture',
  );
});
