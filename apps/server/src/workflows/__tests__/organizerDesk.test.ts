import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  adminRoutes,
  binderRoutes,
  DAY,
  imageRoutes,
  messageRoutes,
  rosterRoutes,
  showRoutes,
  tableLinkRoutes,
  tableRoutes,
} from '@card-show/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { PLAYED, Table } from '../../domains/pings/__tests__/table';
import { grantRole } from '../../domains/auth';
import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2030-01-05T16:00:00.000Z' })));
afterAll(() => server.close());

const at = ({ id }: { id: string }) => ({ params: { id } });
const name = (show: TestShow, ...emails: string[]) =>
  show.organizer.call(showRoutes.nameCoOrganizers, { ...at(show), body: { emails } });
const SUMMER = { name: 'Summer', startsAt: '2030-07-06T14:00:00.000Z', endsAt: '2030-07-06T22:00:00.000Z' };

async function uploadPlan(person: Person) {
  const file = await sharp({ create: { width: 4, height: 3, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  return (await person.call(imageRoutes.upload, { file })).id;
}

describe('a co-organizer', () => {
  test('finds the show on first signing in, shares its plan and messages, and goes with their account', async () => {
    const show = await server.show({ floorPlanId: await uploadPlan(await server.organizer()) });
    await name(show, 'Cora@Example.com', 'cora@example.com', show.organizer.email);
    const cora = await server.person({ email: 'cora@example.com' });
    expect(await cora.call(accountRoutes.me)).toMatchObject({ roles: ['collector'], coOrganizes: true });
    expect((await cora.call(showRoutes.mine)).shows).toMatchObject([{ id: show.id }]);
    const saved = await cora.call(showRoutes.read, at(show));
    expect(saved).toMatchObject({ coOrganizers: ['cora@example.com'], isOwner: false });
    for (const floorPlanId of [saved.floorPlan!.id, await uploadPlan(cora)])
      await cora.call(showRoutes.update, { ...at(show), body: { ...saved, floorPlanId } });
    await cora.call(messageRoutes.send, { ...at(show), body: { audience: 'vendors', body: 'Load in' } });

    await cora.call(accountRoutes.deleteAccount);
    expect((await show.organizer.call(messageRoutes.sent, at(show))).messages).toMatchObject([{ body: 'Load in' }]);
    const again = await server.person({ email: cora.email });
    await expect(again.call(showRoutes.read, at(show))).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('cannot reopen or copy the show of an owner who has lost organizer access', async () => {
    const [owner, helper, admin] = [await server.person(), await server.person(), await server.admin()];
    await server.ctx.transact((work) => grantRole(work, owner.id, 'organizer'));
    const show = await server.show({}, owner);
    await name(show, helper.email);
    await admin.call(adminRoutes.revokeOrganizer, at(owner));
    await expect(helper.call(showRoutes.reopen, at(show))).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await expect(helper.call(showRoutes.copy, { ...at(show), body: SUMMER })).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
  });
});

test("a copy is a draft with the same hall, its own code and link, and hours on the venue's clock", async () => {
  const [startsAt, endsAt] = ['2030-01-05T15:00:00.000Z', '2030-01-05T23:00:00.000Z'];
  const floorPlanId = await uploadPlan(await server.organizer());
  const show = await server.show({
    venue: 'Pier 9',
    startsAt,
    endsAt,
    hours: [{ opensAt: startsAt, closesAt: endsAt }],
    floorPlanId,
    vendorPasscode: 'winter',
  });
  const { organizer } = show;
  await name(show, 'helper@example.com');
  const vendor = await server.vendor(show, { table: 'A1' });
  await (await server.person()).call(rosterRoutes.request, { ...at(show), body: { businessName: 'Pending' } });
  await organizer.call(rosterRoutes.add, { ...at(show), body: { vendors: [{ businessName: 'Attic', phone: '555' }] } });
  await organizer.call(tableRoutes.place, {
    ...at(show),
    body: { tables: [{ label: 'B2', at: { x: 0.5, y: 0.25 } }] },
  });
  await organizer.call(binderRoutes.add, { ...at(show), body: { title: 'Holos', region: 'Kanto', table: 'B2' } });

  const request = { ...at(show), body: { ...SUMMER, id: randomUUID() } };
  const copy = await organizer.call(showRoutes.copy, request);
  expect(await organizer.call(showRoutes.copy, request)).toEqual(copy);
  expect(copy.code).not.toBe(show.code);
  expect(await organizer.call(showRoutes.read, at(copy))).toMatchObject({
    ...SUMMER,
    status: 'draft',
    venue: 'Pier 9',
    floorPlan: { id: floorPlanId },
    hours: [{ opensAt: SUMMER.startsAt, closesAt: SUMMER.endsAt }],
    passwordlessFrom: SUMMER.startsAt,
    hasPasscode: false,
    coOrganizers: [],
  });
  expect((await organizer.call(rosterRoutes.read, at(copy))).vendors).toMatchObject([
    { email: null, phone: '555' },
    { email: vendor.email, userId: null, arrived: false, tables: [{ label: 'A1' }] },
  ]);
  expect((await organizer.call(tableRoutes.layout, at(copy))).tables).toMatchObject([
    { label: 'A1' },
    { label: 'B2', x: 0.5, y: 0.25 },
  ]);
  expect((await organizer.call(binderRoutes.list, at(copy))).binders).toMatchObject([{ title: 'Holos', table: 'B2' }]);
  const [oldLink, newLink] = await Promise.all(
    [show, copy].map((one) => organizer.call(tableLinkRoutes.read, at(one))),
  );
  expect(newLink!.token).not.toBe(oldLink!.token);
});

describe('reopening', () => {
  test('brings back no offer or hold, since their vendors are out', async () => {
    const table = await Table.open(server, [PLAYED]);
    const [first, second] = [await table.ask(), await table.ask()];
    await table.setAuto();
    await table.hold(first);
    for (const route of [showRoutes.end, showRoutes.reopen]) await table.show.organizer.call(route, at(table.show));

    await server.collector(table.show, { person: first.person });
    expect(await first.ping()).toMatchObject({ responses: [], endedOffers: [{ ended: 'vendorLeft' }] });
    await expect(first.accept()).rejects.toMatchObject({ code: 'NO_HAVE_ANSWER' });

    const again = await table.ask({}, second.person);
    await server.vendor(table.show, { person: table.vendor });
    expect(await again.offer()).toMatchObject({ price: PLAYED.price });
  });

  test('does not publish a cancelled draft', async () => {
    const show = await server.show({ status: 'draft' });
    for (const route of [showRoutes.end, showRoutes.reopen]) await show.organizer.call(route, at(show));
    expect((await show.organizer.call(showRoutes.read, at(show))).status).toBe('draft');
  });

  test.each(['a mistake', "a jump of the server's clock"])('after %s lets people join again', async (cause) => {
    const show = await server.show();
    const { organizer, code } = show;
    const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
    await collector.call(rosterRoutes.request, { ...at(show), body: { businessName: 'Pending' } });
    if (cause === 'a mistake') await organizer.call(showRoutes.end, at(show));
    else {
      await server.advance(3 * DAY);
      await expect(organizer.call(showRoutes.reopen, at(show))).rejects.toMatchObject({ code: 'SHOW_ENDED' });
      await server.advance(-3 * DAY);
    }
    await expect(collector.send('show:join', { code, role: 'collector' })).rejects.toMatchObject({
      code: 'NO_LIVE_SHOW',
    });

    await Promise.all([1, 2].map(() => organizer.call(showRoutes.reopen, at(show))));
    expect(await vendor.events('message:new')).toMatchObject([{ title: expect.stringContaining('is on again') }]);
    expect((await organizer.call(rosterRoutes.read, at(show))).vendors).toMatchObject([
      { waiting: true },
      { present: false },
    ]);
    await vendor.send('show:join', { code, role: 'vendor', position: VENUE });
    await collector.send('show:join', { code, role: 'collector' });
    await collector.ping(show.id, (await server.card(collector, show)).id);
    expect((await vendor.events('ping:new')).flat()).toHaveLength(1);
    expect((await collector.call(accountRoutes.me)).xp).toBe(10);
  });
});
