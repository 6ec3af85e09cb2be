import { accountRoutes, adminRoutes, contentRoutes, rosterRoutes, showRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../testing';
import { appointAdmin } from '../changeRoles';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const rolesOf = async (person: Person) => (await person.call(accountRoutes.me)).roles;
const forbidden = (call: Promise<unknown>) => expect(call).rejects.toMatchObject({ code: 'FORBIDDEN' });

test("taking back organizer access ends the person's shows and their rights over them", async () => {
  const admin = await server.admin();
  const show = await server.show();
  const { organizer } = show;
  const collector = await server.collector(show);
  expect((await admin.call(adminRoutes.queue)).organizers).toMatchObject([{ id: organizer.id, shows: 1 }]);

  await admin.call(adminRoutes.revokeOrganizer, { params: { id: organizer.id } });
  await admin.call(adminRoutes.revokeOrganizer, { params: { id: organizer.id } });
  expect(await collector.events('show:ended')).toEqual([{ showId: show.id }]);
  expect(await organizer.events('message:new')).toMatchObject([{ title: 'Your organizer access was taken back' }]);
  await forbidden(server.show({}, organizer));
  await forbidden(organizer.call(rosterRoutes.read, { params: show }));
  expect(await organizer.call(showRoutes.mine)).toEqual({ shows: [] });

  await organizer.call(contentRoutes.requestAccess, { body: { note: 'One more chance' } });
  expect(await admin.call(adminRoutes.queue)).toMatchObject({
    organizers: [],
    accessRequests: [{ note: 'One more chance' }],
  });
});

test('a new admin replaces the old one, who stays an organizer only to run a show', async () => {
  const [first, second, third] = [await server.person(), await server.person(), await server.person()];
  await appointAdmin(server.ctx, first.email);
  await appointAdmin(server.ctx, second.email);
  const show = await server.show({}, second);
  await appointAdmin(server.ctx, third.email);

  expect(await Promise.all([first, second, third].map(rolesOf))).toEqual([
    ['collector'],
    ['collector', 'organizer'],
    ['collector', 'admin', 'organizer'],
  ]);
  await forbidden(second.call(adminRoutes.queue));
  expect(await second.call(showRoutes.read, { params: show })).toMatchObject({ status: 'live' });
});
