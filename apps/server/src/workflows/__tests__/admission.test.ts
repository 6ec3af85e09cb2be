import {
  accountRoutes,
  attendeeRoutes,
  DAY,
  messageRoutes,
  rosterRoutes,
  SECOND,
  showRoutes,
  tableLinkRoutes,
  toIso,
} from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ask, decide, knock, list, roster } from '../../domains/roster/__tests__/door';
import { removals } from '../../domains/shows/schema';
import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
const about = (show: TestShow, person: Person) => ({ params: { id: show.id, userId: person.id } });
const inbox = async (person: Person, show: TestShow) =>
  (await person.call(messageRoutes.inbox, { query: {} })).messages.flatMap(({ showId, body }) =>
    showId === show.id ? body : [],
  );
const tellVendors = (show: TestShow, body: string) =>
  show.organizer.call(messageRoutes.send, { params: show, body: { audience: 'vendors', body } });

async function listed(show: TestShow) {
  const person = await server.person();
  await list(show, [{ email: person.email, businessName: 'Mint Corner' }]);
  return person;
}

async function madeAgain(person: Person) {
  await person.call(accountRoutes.deleteAccount);
  return server.person({ email: person.email, name: 'New Name' });
}

describe('a removal or a denial', () => {
  test('outlasts the account, and the email is forgotten when the show ends', async () => {
    const show = await server.show();
    const [collector, vendor] = [await server.collector(show), await server.vendor(show)];
    await show.organizer.call(attendeeRoutes.remove, about(show, collector));
    await decide(show, vendor, 'denied');

    await refused(server.collector(show, { person: await madeAgain(await madeAgain(collector)) }), 'REMOVED_FROM_SHOW');
    const vendorAgain = await madeAgain(vendor);
    expect(await knock(show, vendorAgain, { position: VENUE })).toBe('ENTRY_DENIED');
    await refused(ask(show, vendorAgain), 'ENTRY_DENIED');

    await vendorAgain.call(accountRoutes.deleteAccount);
    await show.organizer.call(showRoutes.end, { params: show });
    expect(await roster(show)).toEqual([]);
    expect(JSON.stringify(await server.ctx.db.select().from(removals))).not.toContain(collector.email);
  });

  test('can be lifted for the new account', async () => {
    const show = await server.show();
    const first = await server.collector(show);
    await show.organizer.call(attendeeRoutes.remove, about(show, first));
    const person = await madeAgain(first);
    const { attendees } = await show.organizer.call(attendeeRoutes.list, { params: show, query: { group: 'removed' } });
    expect(attendees).toMatchObject([{ userId: person.id, displayName: 'New Name' }]);
    await show.organizer.call(attendeeRoutes.readmit, about(show, person));
    await expect(server.collector(show, { person })).resolves.toBe(person);
  });

  test('keeps a removed collector from coming back as a vendor, until they are allowed back', async () => {
    const show = await server.show();
    const person = await server.collector(show);
    await show.organizer.call(attendeeRoutes.remove, about(show, person));
    await refused(ask(show, person), 'REMOVED_FROM_SHOW');
    expect(await knock(show, person)).toBe('REMOVED_FROM_SHOW');
    expect(await roster(show)).toEqual([]);

    await list(show, [{ email: person.email, businessName: 'Mint Corner' }]);
    expect(await roster(show)).toMatchObject([{ removed: true }]);
    expect(await knock(show, person, { position: VENUE })).toBe('REMOVED_FROM_SHOW');
    await refused(decide(show, person, 'approved'), 'REMOVED_FROM_SHOW');

    await show.organizer.call(attendeeRoutes.readmit, about(show, person));
    expect(await knock(show, person, { position: VENUE })).toBe('enters');
  });
});

describe('a waiting vendor', () => {
  test("corrects the business name, then cancels, and the organizer's inbox follows", async () => {
    const show = await server.show();
    const person = await server.person();
    await ask(show, person, 'Slab Shakc');
    await ask(show, person, 'Slab Shack');
    expect(await roster(show)).toMatchObject([{ businessName: 'Slab Shack', waiting: true }]);
    expect(await inbox(show.organizer, show)).toEqual([expect.stringContaining('Slab Shack asks')]);

    await person.call(rosterRoutes.cancelRequest, { params: show });
    await person.call(rosterRoutes.cancelRequest, { params: show });
    expect([await roster(show), await inbox(show.organizer, show)]).toEqual([[], []]);
  });

  test("keeps the organizer's listing, and cannot cancel a denial", async () => {
    const show = await server.show();
    const person = await listed(show);
    await ask(show, person, 'Another Name');
    await person.call(rosterRoutes.cancelRequest, { params: show });
    expect(await roster(show)).toMatchObject([{ businessName: 'Mint Corner', status: 'listed', waiting: false }]);
    await decide(show, person, 'denied');
    await person.call(rosterRoutes.cancelRequest, { params: show });
    expect(await roster(show)).toMatchObject([{ status: 'denied' }]);
  });
});

test('a draft reaches nobody, by message, by table link or by being cancelled', async () => {
  const show = await server.show({ status: 'draft' });
  const vendor = await listed(show);
  await refused(tellVendors(show, 'Load in at seven'), 'SHOW_NOT_READY');
  const link = await show.organizer.call(tableLinkRoutes.read, { params: show });
  await refused(vendor.call(tableLinkRoutes.open, { params: link }), 'DEAD_TABLE_LINK');
  await show.organizer.call(showRoutes.end, { params: show });
  expect(await inbox(vendor, show)).toEqual([]);
});

test('a listed vendor who has left still gets announcements', async () => {
  const show = await server.show();
  const vendor = await server.vendor(show);
  await vendor.send('show:leave', { showId: show.id });
  await server.advance(SECOND);
  await tellVendors(show, 'Doors open at eight tomorrow');
  expect(await vendor.events('message:new')).toMatchObject([{ body: 'Doors open at eight tomorrow' }]);
  expect(await inbox(vendor, show)).toEqual(['Doors open at eight tomorrow']);
});

test('ending an upcoming show tells its listed, entered and waiting vendors once', async () => {
  const show = await server.show({ startsAt: toIso(server.now() + DAY / 2) });
  const vendors = [await listed(show), await server.vendor(show), await server.person()];
  await ask(show, vendors[2]!);
  await show.organizer.call(showRoutes.end, { params: show });
  await show.organizer.call(showRoutes.end, { params: show });
  for (const vendor of vendors) {
    expect(await vendor.events('message:new')).toMatchObject([{ title: expect.stringContaining('is cancelled') }]);
    expect(await inbox(vendor, show)).toEqual(['The organizer has cancelled this show.']);
  }
});

test("a passwordless window after the show's end is refused", async () => {
  const [passwordlessFrom, passwordlessTo] = [2, 3].map((days) => toIso(server.now() + days * DAY));
  await expect(server.show({ passwordlessFrom, passwordlessTo })).rejects.toMatchObject({
    fields: { passwordlessFrom: 'The window must open before the show ends' },
  });
});
