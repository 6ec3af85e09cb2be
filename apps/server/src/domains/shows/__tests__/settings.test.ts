import {
  accountRoutes,
  attendeeRoutes,
  DAY,
  HOUR,
  imageRoutes,
  rosterRoutes,
  showRoutes,
  toIso,
} from '@card-show/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ApiClient, startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { shows } from '../schema';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

const fromNow = (ms: number) => toIso(hall.now() + ms);
const read = ({ id, organizer }: TestShow) => organizer.call(showRoutes.read, { params: { id } });
const publish = ({ id, organizer }: TestShow) => organizer.call(showRoutes.publish, { params: { id } });
const change = async (show: TestShow, changes: object) =>
  show.organizer.call(showRoutes.update, { params: { id: show.id }, body: { ...(await read(show)), ...changes } });
const listedIds = async (person: Person) => (await person.call(showRoutes.list)).shows.map(({ id }) => id);

async function upload(person: Person) {
  const file = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  return person.call(imageRoutes.upload, { file });
}

describe('creating a show', () => {
  test('is for organizers', async () => {
    await expect(hall.show({}, await hall.person())).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('gives a code without look-alike characters', async () => {
    expect((await hall.show()).code).toMatch(/^[^0O1IL2Z5S8BUV]{6}$/);
  });

  test.each([
    ['radiusM', { radiusM: 49 }],
    ['radiusM', { radiusM: 2001 }],
    ['lat', { lat: 91 }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['currency', { currency: '$' }],
    ['endsAt', { endsAt: '2020-01-01T00:00:00Z' }],
    ['passwordlessTo', { passwordlessFrom: null, passwordlessTo: '2020-01-01T00:00:00Z' }],
    ['passwordlessTo', { passwordlessTo: '2020-01-01T00:00:00Z' }],
  ])('names the field %s for %j', async (field, settings) => {
    await expect(hall.show(settings)).rejects.toMatchObject({ status: 400, fields: { [field]: expect.any(String) } });
  });
});

describe('a draft', () => {
  test('is invisible to others until it is published', async () => {
    const show = await hall.show({ status: 'draft' });
    const params = { id: show.id };
    const other = await hall.person();
    await show.organizer.call(rosterRoutes.add, {
      params,
      body: { vendors: [{ email: other.email, businessName: 'Mint' }] },
    });

    expect(await listedIds(other)).not.toContain(show.id);
    expect((await other.call(showRoutes.mine)).shows).toEqual([]);
    expect((await other.call(rosterRoutes.mine)).entries).toEqual([]);
    await expect(other.call(showRoutes.read, { params })).rejects.toMatchObject({ status: 404 });
    await expect(other.call(showRoutes.poster, { params })).rejects.toMatchObject({ status: 404 });
    await expect(other.call(rosterRoutes.request, { params, body: { businessName: 'Mint' } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(other.call(showRoutes.byCode, { params: show })).rejects.toMatchObject({ code: 'NO_LIVE_SHOW' });
    await expect(hall.collector(show, { person: other })).rejects.toMatchObject({ code: 'NO_LIVE_SHOW' });
    expect((await show.organizer.call(showRoutes.mine)).shows.map(({ id }) => id)).toContain(show.id);

    await publish(show);
    expect(await listedIds(other)).toContain(show.id);
    await expect(other.call(showRoutes.read, { params })).rejects.toMatchObject({ status: 403 });
  });

  test.each([
    ['no place', { lat: 0, lng: 0 }],
    [
      'past dates',
      { startsAt: '2020-01-01T09:00:00Z', endsAt: '2020-01-01T17:00:00Z', passwordlessFrom: '2020-01-01T08:00:00Z' },
    ],
  ])('with %s cannot be published', async (_what, settings) => {
    await expect(publish(await hall.show({ status: 'draft', ...settings }))).rejects.toMatchObject({
      code: 'SHOW_NOT_READY',
    });
  });
});

describe('changing a show', () => {
  test('keeps, replaces or clears the passcode, which is never readable', async () => {
    const show = await hall.show({ vendorPasscode: 'first-secret' });
    const stored = async () =>
      (await hall.ctx.db.select().from(shows).where(eq(shows.id, show.id)))[0]!.vendorPasscodeHash;
    const first = await stored();
    expect(first).not.toContain('first-secret');
    expect(JSON.stringify([await read(show), await show.organizer.call(showRoutes.list)])).not.toContain(first);

    await change(show, { name: 'Renamed' });
    expect(await stored()).toBe(first);
    await change(show, { vendorPasscode: 'second-secret' });
    expect(await stored()).not.toBe(first);
    await change(show, { vendorPasscode: null });
    expect(await read(show)).toMatchObject({ name: 'Renamed', status: 'live', hasPasscode: false });
  });

  test("takes the organizer's own picture as the floor plan", async () => {
    const show = await hall.show();
    const floorPlanId = (await upload(await hall.admin())).id;
    await expect(change(show, { floorPlanId })).rejects.toMatchObject({ fields: { floorPlanId: expect.any(String) } });

    const plan = await upload(show.organizer);
    await change(show, { floorPlanId: plan.id });
    await change(show, { venue: 'Pier 9' });
    expect((await read(show)).floorPlan).toEqual(plan);
    await change(show, { floorPlanId: null });
    expect((await read(show)).floorPlan).toBeNull();
  });

  test('tells attendees only of what they can see', async () => {
    const show = await hall.show();
    const collector = await hall.collector(show);
    await collector.newChanges();
    await change(show, { vendorPasscode: 'quiet' });
    expect(await collector.newChanges()).not.toContain('show');

    await change(show, { currency: 'eur' });
    expect(await collector.newChanges()).toContain('show');
    expect((await collector.call(accountRoutes.me)).attendance?.show.currency).toBe('EUR');
  });

  test('cannot end it by a mistyped date', async () => {
    const show = await hall.show();
    const mistyped = change(show, {
      startsAt: fromNow(-2 * DAY),
      endsAt: fromNow(-2 * HOUR),
      passwordlessFrom: fromNow(-2 * DAY),
    });
    await expect(mistyped).rejects.toMatchObject({ fields: { endsAt: expect.stringContaining('End show') } });
    expect(await listedIds(show.organizer)).toContain(show.id);
  });

  test('is refused once it has ended, though it can still be read', async () => {
    const show = await hall.show();
    const { organizer } = show;
    const params = { id: show.id };
    const vendor = await hall.vendor(show);
    await organizer.call(showRoutes.end, { params });

    const attempts = [
      () => change(show, { endsAt: fromNow(9 * DAY) }),
      () => publish(show),
      () => organizer.call(rosterRoutes.add, { params, body: { vendors: [] } }),
      () => organizer.call(attendeeRoutes.remove, { params: { ...params, userId: vendor.id } }),
    ];
    for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ code: 'SHOW_ENDED' });
    expect((await read(show)).status).toBe('ended');
    expect((await organizer.call(rosterRoutes.read, { params })).vendors).toMatchObject([{ present: false }]);
  });
});

test("the poster needs no login, and keeps the show's name as text", async () => {
  const show = await hall.show({ name: 'Tom & <b>Jerry</b>' });
  const page = String(await new ApiClient(hall.url).call(showRoutes.poster, { params: { id: show.id } }));
  expect(page).toContain('Tom &#38; &#60;b&#62;Jerry');
  expect(page).not.toContain('<b>');
  expect(page).toContain(`${hall.url}/app/join/${show.code}`);
  expect(page).toContain((await read(show)).qrCode);
});
