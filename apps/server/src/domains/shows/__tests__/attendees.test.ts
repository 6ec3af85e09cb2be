import {
  accountRoutes,
  attendeeRoutes,
  ATTENDEES_PER_PAGE,
  messageRoutes,
  rosterRoutes,
  taggedName,
} from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../../testing';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

const list = ({ id, organizer }: TestShow, query = {}) =>
  organizer.call(attendeeRoutes.list, { params: { id }, query });
const names = async (show: TestShow, query: object) =>
  (await list(show, query)).attendees.map(({ displayName }) => displayName);
const remove = ({ id, organizer }: TestShow, person: Person) =>
  organizer.call(attendeeRoutes.remove, { params: { id, userId: person.id } });

test('attendees are listed once each, by name, with no email, and can be searched and filtered', async () => {
  const show = await hall.show();
  const vendor = await hall.collector(show, { person: await hall.vendor(show, { businessName: 'Mint Corner' }) });
  const collector = await hall.collector(show, { name: 'ana 100%' });
  await (await hall.collector(show, { name: 'Gone' })).send('show:leave', { showId: show.id });
  await hall.collector(await hall.show(), { name: 'Elsewhere' });
  await collector.call(rosterRoutes.request, { params: show, body: { businessName: 'Hopeful Cards' } });

  expect(await list(show)).toEqual({
    total: 2,
    attendees: [
      { userId: collector.id, displayName: 'ana 100%', roles: ['collector'], businessName: null },
      { userId: vendor.id, displayName: 'Vic', roles: ['collector', 'vendor'], businessName: 'Mint Corner' },
    ],
  });
  expect(await names(show, { group: 'vendor' })).toEqual(['Vic']);
  expect(await names(show, { q: 'MINT' })).toEqual(['Vic']);
  expect(await names(show, { q: '%' })).toEqual(['ana 100%']);
  expect(await names(show, { q: collector.email })).toEqual([]);
  expect(await show.organizer.call(attendeeRoutes.count, { params: show })).toEqual({
    vendors: 1,
    collectors: 2,
    waiting: 1,
  });
  await expect(vendor.call(attendeeRoutes.list, { params: show, query: {} })).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test('pages hold everyone exactly once', async () => {
  const show = await hall.show();
  const people = await Promise.all(Array.from({ length: ATTENDEES_PER_PAGE + 3 }, () => hall.collector(show)));
  const pages = [await list(show), await list(show, { page: 2 })];
  expect(pages.map(({ total, attendees }) => [total, attendees.length])).toEqual([
    [people.length, ATTENDEES_PER_PAGE],
    [people.length, 3],
  ]);
  expect(new Set(pages.flatMap(({ attendees }) => attendees.map(({ userId }) => userId))).size).toBe(people.length);
});

test('a removed vendor hears no more pings, and cannot walk back in by either door', async () => {
  const show = await hall.show({ vendorPasscode: 'holo' });
  const person = await hall.collector(show, { person: await hall.vendor(show, { table: 'B12' }) });
  const asVendor = () =>
    person.send('show:join', { code: show.code, role: 'vendor', position: VENUE, passcode: 'holo' });
  await remove(show, person);
  await remove(show, person);

  const collector = await hall.collector(show);
  await collector.ping(show.id, (await hall.card(collector, show)).id);
  expect(await person.events('ping:new')).toEqual([]);
  expect(await person.events('message:new')).toMatchObject([{ body: expect.stringContaining('removed') }]);
  expect((await person.call(accountRoutes.me)).attendance).toBeNull();
  await expect(asVendor()).rejects.toMatchObject({ code: 'ENTRY_DENIED' });
  await expect(hall.collector(show, { person })).rejects.toMatchObject({ code: 'REMOVED_FROM_SHOW' });
  expect(await names(show, { group: 'removed' })).toEqual(['Vic']);
  expect((await show.organizer.call(rosterRoutes.read, { params: show })).vendors).toMatchObject([
    { status: 'denied', tables: [] },
  ]);

  await show.organizer.call(attendeeRoutes.readmit, { params: { id: show.id, userId: person.id } });
  await hall.collector(show, { person });
  await expect(asVendor()).rejects.toMatchObject({ code: 'ENTRY_DENIED' });
});

test('removal reaches only this show, and only people who have been at it', async () => {
  const [show, other] = [await hall.show(), await hall.show()];
  const person = await hall.collector(show);
  await expect(remove(other, person)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await hall.collector(other, { person });
  await remove(show, person);
  expect((await person.call(accountRoutes.me)).attendance?.show.id).toBe(other.id);
});

test('a listed vendor who was removed while only browsing cannot come back as a vendor', async () => {
  const show = await hall.show();
  const person = await hall.collector(show);
  const vendors = [{ email: person.email, businessName: 'Mint Corner' }];
  await show.organizer.call(rosterRoutes.add, { params: { id: show.id }, body: { vendors } });
  await remove(show, person);
  await expect(person.send('show:join', { code: show.code, role: 'vendor', position: VENUE })).rejects.toMatchObject({
    code: 'ENTRY_DENIED',
  });
});

test('namesakes are found by their tags, in the list and in the message picker', async () => {
  const show = await hall.show();
  const [alex] = [await hall.collector(show, { name: 'Alex' }), await hall.collector(show, { name: 'Alex' })];
  const query = { q: taggedName('Alex', alex.id) };
  expect((await list(show, query)).attendees).toMatchObject([{ userId: alex.id }]);
  expect(await show.organizer.call(messageRoutes.recipients, { params: show, query })).toMatchObject({
    recipients: [{ id: alex.id }],
  });
});
