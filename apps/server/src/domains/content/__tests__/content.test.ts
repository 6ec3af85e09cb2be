import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  adminRoutes,
  CONTENT_LIMITS,
  contentRoutes as routes,
  DAY,
  HOUR,
  imageRoutes,
  showRoutes,
  toIso,
  type Decision,
} from '@card-show/core';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { shows } from '../../shows/schema';
import { startTestServer, type Person, type TestServer } from '../../../testing';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2030-03-01T12:00:00.000Z' });
  admin = await server.admin();
});
afterAll(() => server.close());

const fromNow = (ms: number) => toIso(server.now() + ms);
const rolesOf = async (person: Person) => (await person.call(accountRoutes.me)).roles;
const faultIn = (field: string) => ({ fields: { [field]: expect.any(String) } });

describe('submitted shows', () => {
  const submit = (person: Person, more = {}) =>
    person.call(routes.submitShow, {
      body: {
        name: 'Lakeside Card Fair',
        venue: 'Armory Hall',
        startsAt: fromNow(DAY),
        endsAt: fromNow(2 * DAY),
        timeZone: 'America/Denver',
        contact: '555 0100',
        ...more,
      },
    });
  const decide = (id: string, status: Decision['status']) =>
    admin.call(adminRoutes.decideSubmission, { params: { id }, body: { status } });

  test('approval makes one draft show, and an organizer of its submitter, who is told', async () => {
    const person = await server.person();
    const { id } = await submit(person);
    expect(await submit(person, { contact: '555 0199' })).toEqual({ id });
    expect((await admin.call(adminRoutes.queue)).submissions).toMatchObject([
      { id, contact: '555 0199', from: { email: person.email } },
    ]);
    expect(await admin.events('message:new')).toMatchObject([{ kind: 'review' }]);

    const [{ showId }] = await Promise.all([decide(id, 'approved'), decide(id, 'approved'), decide(id, 'approved')]);
    expect(await server.ctx.db.select().from(shows).where(eq(shows.organizerId, person.id))).toMatchObject([
      { id: showId, status: 'draft', name: 'Lakeside Card Fair', venue: 'Armory Hall', timeZone: 'America/Denver' },
    ]);
    expect(await rolesOf(person)).toContain('organizer');
    expect(await person.events('message:new')).toMatchObject([{ showId, title: 'Lakeside Card Fair is approved' }]);
    expect((await person.call(showRoutes.list)).shows).toEqual([]);
    expect((await admin.call(adminRoutes.queue)).submissions).toEqual([]);
    await expect(decide(id, 'rejected')).rejects.toMatchObject({ code: 'ALREADY_DECIDED' });
  });

  test('are not approved with details that the admin never saw', async () => {
    const person = await server.person();
    const params = await submit(person);
    const inQueue = async () => (await admin.call(adminRoutes.queue)).submissions.find(({ id }) => id === params.id);
    const approve = (seen?: object) =>
      admin.call(adminRoutes.decideSubmission, { params, body: { status: 'approved', seen } });
    const first = await inQueue();
    await submit(person, { venue: 'A car park' });
    await expect(approve(first)).rejects.toMatchObject({ code: 'APPLICATION_CHANGED' });
    expect(await approve(await inQueue())).toEqual({ showId: expect.any(String) });
  });

  test('rejection grants nothing', async () => {
    const person = await server.person();
    expect(await decide((await submit(person)).id, 'rejected')).toEqual({ showId: null });
    expect(await rolesOf(person)).toEqual(['collector']);
    expect((await person.call(routes.mySubmissions)).submissions).toMatchObject([{ status: 'rejected' }]);
  });

  test('bad dates are refused, and the limit holds under concurrent requests', async () => {
    const person = await server.person();
    await expect(submit(person, { endsAt: fromNow(HOUR) })).rejects.toMatchObject(faultIn('endsAt'));
    const past = { startsAt: fromNow(-DAY), endsAt: fromNow(-HOUR) };
    await expect(submit(person, past)).rejects.toMatchObject(faultIn('endsAt'));
    await Promise.allSettled(Array.from({ length: 9 }, (_, n) => submit(person, { name: `Show ${n}` })));
    expect((await person.call(routes.mySubmissions)).submissions).toHaveLength(CONTENT_LIMITS.pendingSubmissions);
  });
});

test('organizer access is refused, asked for again, and granted', async () => {
  const person = await server.person();
  const askAndHear = async (status: Decision['status']) => {
    await person.call(routes.requestAccess, { body: { note: 'I run a monthly show' } });
    expect(await person.call(routes.myAccessRequest)).toEqual({ status: 'pending' });
    const [request] = (await admin.call(adminRoutes.queue)).accessRequests;
    const decision = { params: { id: request!.id }, body: { status } };
    await expect(person.call(adminRoutes.decideAccess, decision)).rejects.toMatchObject({ code: 'FORBIDDEN' });
    await admin.call(adminRoutes.decideAccess, decision);
    return rolesOf(person);
  };
  expect(await person.call(routes.myAccessRequest)).toEqual({ status: null });
  expect(await askAndHear('rejected')).toEqual(['collector']);
  expect(await askAndHear('approved')).toEqual(['collector', 'organizer']);
  expect(await person.events('message:new')).toHaveLength(2);
  await expect(askAndHear('approved')).rejects.toMatchObject({ code: 'ALREADY_ORGANIZER' });
});

describe('sponsors', () => {
  const settings = (more = {}) => ({
    kind: 'adbox' as const,
    title: 'Sleeve Depot',
    activeFrom: fromNow(0),
    activeTo: fromNow(DAY),
    ...more,
  });
  const add = (more = {}) => admin.call(adminRoutes.addSponsor, { body: settings(more) });
  const shown = async () => (await admin.call(routes.sponsors)).sponsors;

  test('appear only between their dates, and can be changed and deleted', async () => {
    const picture = sharp({ create: { width: 60, height: 20, channels: 3, background: 'teal' } });
    const image = await admin.call(imageRoutes.upload, { file: await picture.png().toBuffer() });
    const { id } = await add({ kind: 'carousel', imageId: image.id, activeFrom: fromNow(HOUR) });
    expect(await shown()).toEqual([]);
    await server.advance(HOUR);
    expect(await shown()).toMatchObject([{ id, image }]);
    await server.advance(DAY - HOUR);
    expect(await shown()).toEqual([]);
    expect((await admin.call(adminRoutes.sponsors)).sponsors).toHaveLength(1);

    await admin.call(adminRoutes.updateSponsor, {
      params: { id },
      body: settings({ imageId: null, link: 'https://example.com/a' }),
    });
    expect(await shown()).toMatchObject([{ kind: 'adbox', image: null, link: 'https://example.com/a' }]);
    await admin.call(adminRoutes.removeSponsor, { params: { id } });
    expect(await shown()).toEqual([]);
  });

  test.each(['javascript:alert(1)', 'data:text/html,hi', 'ftp://example.com', '//example.com', 'https://', 'a.com'])(
    'refuse the link %s',
    (link) => expect(add({ link })).rejects.toMatchObject(faultIn('link')),
  );

  test('refuse a banner without a stored picture, and dates out of order', async () => {
    await expect(add({ kind: 'carousel' })).rejects.toMatchObject(faultIn('imageId'));
    await expect(add({ imageId: randomUUID() })).rejects.toMatchObject(faultIn('imageId'));
    await expect(add({ activeTo: fromNow(-HOUR) })).rejects.toMatchObject(faultIn('activeTo'));
  });
});
