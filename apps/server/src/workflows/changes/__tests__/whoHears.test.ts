// Who must not hear. That everyone else does is tested in integration/snapshot.
import { accountRoutes, cachedKinds, dealRoutes, rosterRoutes, showRoutes, tableLinkRoutes } from '@card-show/core';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { Pair, startTestServer, type TestServer } from '../../../testing';
import { WHO_HEARS } from '../whoHears';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function followTableLink(tableLink: unknown) {
  const socket = io(server.url, {
    auth: { tableLink },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.close());
  const heard: unknown[] = [];
  socket.onAny((...event) => heard.push(event));
  return new Promise<{ socket: typeof socket; heard: unknown[] }>((resolve, reject) =>
    socket.on('connect', () => resolve({ socket, heard })).on('connect_error', reject),
  );
}

test('exactly the kinds that clients keep have hearers', () => {
  const heard = Object.entries(WHO_HEARS).flatMap(([kind, { heardBy }]) => (heardBy ? kind : []));
  expect(new Set(heard)).toEqual(new Set(cachedKinds));
});

test('a rename makes nobody else in the hall fetch anything, and vendors are sent the new name', async () => {
  const show = await server.show();
  const [renamed, bystander, vendor] = [
    await server.collector(show),
    await server.collector(show),
    await server.vendor(show),
  ];
  await renamed.ping(show.id, (await server.card(renamed, show)).id);
  for (const person of [bystander, vendor]) await person.newChanges();

  await renamed.call(accountRoutes.updateProfile, { body: { displayName: 'Robin' } });
  expect([await bystander.newChanges(), await vendor.newChanges()]).toEqual([[], []]);
  expect((await vendor.events('ping:collector')).slice(-1)).toMatchObject([{ id: renamed.id, displayName: 'Robin' }]);
  expect(await bystander.events('ping:collector')).toEqual([]);
});

test("the hall hears of a vendor's rating only as a change to the map and to offers", async () => {
  const pair = await Pair.meet(server);
  const id = await pair.accept(await pair.answered(40));
  const bystander = await server.collector(pair.show);
  await bystander.newChanges();
  await pair.collector.call(dealRoutes.rate, { params: { id, vendorId: pair.vendor.id }, body: { stars: 5 } });
  expect(await bystander.newChanges()).toEqual(['map', 'wantOffers']);
});

test("a draft's changes reach nobody but its organizer", async () => {
  const { id, organizer } = await server.show({ status: 'draft' });
  const listed = await server.person();
  const params = { id };
  await organizer.call(rosterRoutes.add, {
    params,
    body: { vendors: [{ email: listed.email, businessName: 'Early' }] },
  });
  for (const person of [listed, organizer]) await person.newChanges();

  await organizer.call(showRoutes.update, {
    params,
    body: { ...(await organizer.call(showRoutes.read, { params })), name: 'Secret' },
  });
  expect([await listed.newChanges(), await organizer.newChanges()]).toEqual([[], ['showSettings']]);
});

test("the hall hears when a vendor's phone goes offline", async () => {
  const show = await server.show();
  const [collector, vendor] = [await server.collector(show), await server.vendor(show)];
  await collector.newChanges();
  vendor.socket!.close();
  await expect.poll(() => collector.newChanges(), { timeout: 10_000 }).toEqual(['presence']);
});

test("a table link's connection hears that its tables changed, not even at which show, and takes no command", async () => {
  const show = await server.show();
  const { token } = await show.organizer.call(tableLinkRoutes.read, { params: show });
  const { socket, heard } = await followTableLink(token);
  const [collector] = [await server.collector(show), await server.vendor(show)];
  await collector.ping(show.id, (await server.card(collector, show)).id);

  await expect(socket.timeout(300).emitWithAck('show:join', { code: show.code, role: 'collector' })).rejects.toThrow();
  await expect.poll(() => heard.length).toBeGreaterThan(0);
  for (const event of heard) expect(event).toEqual(['data:changed', { changes: [{ kind: 'sharedTables' }] }]);
});

test.each(['unknown', '', null, 7, {}, 'a\0b'])('the table link %j is refused a connection', async (token) => {
  await expect(followTableLink(token)).rejects.toMatchObject({ data: { code: 'DEAD_TABLE_LINK' } });
});
