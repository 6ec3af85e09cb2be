import { accountRoutes, HOUR, isOpenNow, showRoutes, toIso } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';

const START = '2030-05-04T14:00:00.000Z';
const hour = (n: number) => toIso(Date.parse(START) + n * HOUR);
const day = (from: number, to: number) => ({ opensAt: hour(from), closesAt: hour(to) });
const weekend = { startsAt: hour(0), endsAt: hour(32), hours: [day(0, 8), day(24, 32)] };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: START })));
afterAll(() => server.close());

test('a show is open while it is live and within its hours, if it has any', () => {
  const openAt = (more: object) =>
    [-1, 0, 7.9, 8, 23, 24, 32, 33].filter((n) => isOpenNow({ ...weekend, status: 'live', ...more }, hour(n)));
  expect(openAt({})).toEqual([0, 7.9, 24]);
  expect(openAt({ hours: [] })).toEqual([0, 7.9, 8, 23, 24, 32]);
  expect([...openAt({ status: 'draft' }), ...openAt({ status: 'ended' })]).toEqual([]);
});

test.each([
  ['hours.0.opensAt', [day(-1, 8)]],
  ['hours.0.closesAt', [day(8, 8)]],
  ['hours.1.opensAt', [day(0, 8), day(7, 9)]],
  ['hours.1.closesAt', [day(0, 8), day(24, 33)]],
])('hours that cannot be are refused at %s', async (field, hours) => {
  await expect(server.show({ ...weekend, hours })).rejects.toMatchObject({ fields: { [field]: expect.any(String) } });
});

test("hours, address and details reach the show's page, survive a save without them, and close no attendance", async () => {
  const page = { hours: weekend.hours, address: '1 Pier Road', details: 'Free parking.\n$5 at the door.' };
  const show = await server.show({ ...weekend, ...page });
  const params = { id: show.id };
  const collector = await server.collector(show);
  const saved = await show.organizer.call(showRoutes.read, { params });
  const body = { ...saved, hours: undefined, address: undefined, details: undefined };
  await show.organizer.call(showRoutes.update, { params, body });
  await expect(
    show.organizer.call(showRoutes.update, { params, body: { ...body, endsAt: hour(20) } }),
  ).rejects.toMatchObject({ fields: { hours: expect.any(String) } });
  expect(await collector.call(showRoutes.byCode, { params: { code: show.code } })).toMatchObject(page);

  await server.advance(12 * HOUR);
  const { attendance } = await collector.call(accountRoutes.me);
  expect(isOpenNow(attendance!.show, server.ctx.now())).toBe(false);
});
