import { randomUUID } from 'node:crypto';

import {
  adminRoutes,
  binderRoutes,
  contentRoutes,
  messageRoutes,
  raffleRoutes,
  showRoutes,
  type Route,
} from '@card-show/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type TestServer, type TestShow } from '../apps/server/src/testing';

const [startsAt, endsAt] = ['2099-05-02T14:00:00Z', '2099-05-02T22:00:00Z'];
const SHOW = { name: 'Lakeside', venue: 'Armory Hall', timeZone: 'UTC', startsAt, endsAt };

const CREATES: [name: string, create: Route, list: Route, body: object][] = [
  ['a show', showRoutes.create, showRoutes.mine, { ...SHOW, ...VENUE, radiusM: 200 }],
  ['a submission', contentRoutes.submitShow, contentRoutes.mySubmissions, { ...SHOW, contact: '555 0100' }],
  ['a raffle', raffleRoutes.create, raffleRoutes.manage, { prize: 'A booster box' }],
  ['a binder', binderRoutes.add, binderRoutes.list, { title: 'Holos', region: 'Kanto', table: 'A1' }],
  ['a message', messageRoutes.send, messageRoutes.sent, { audience: 'everyone', body: 'Doors close at five' }],
  [
    'a sponsor',
    adminRoutes.addSponsor,
    adminRoutes.sponsors,
    { kind: 'adbox', title: 'Sleeves', activeFrom: startsAt, activeTo: endsAt },
  ],
];

let server: TestServer;
let admins: TestShow;
let anothers: TestShow;
beforeAll(async () => {
  server = await startTestServer();
  const admin = await server.admin();
  await admin.call(contentRoutes.requestAccess, { body: { note: 'A monthly show' } });
  const [request] = (await admin.call(adminRoutes.queue)).accessRequests;
  await admin.call(adminRoutes.decideAccess, { params: { id: request!.id }, body: { status: 'approved' } });
  [admins, anothers] = [await server.show({}, admin), await server.show()];
  for (const show of [admins, anothers]) await server.vendor(show, { table: 'A1' });
});
afterAll(() => server.close());

const call = ({ id, organizer }: TestShow, route: Route, body?: object): Promise<any> =>
  organizer.call(route, { params: { id }, body } as never);

describe.each(CREATES)('creating %s', (_name, create, list, body) => {
  const count = async () => Object.values<unknown[]>(await call(admins, list))[0]!.length;

  test("makes one for a client's id, however often and however soon it is sent", async () => {
    const [id, before] = [randomUUID(), await count()];
    const send = () => call(admins, create, { ...body, id });
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(replies[0].id).toBe(id);
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect(await count()).toBe(before + 1);

    const code = create === adminRoutes.addSponsor ? 'FORBIDDEN' : 'INVALID_INPUT';
    await expect(call(anothers, create, { ...body, id })).rejects.toMatchObject({ code });
  });
});
