import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from '../../apps/server/src/testing';
import { HERE, inHours, Outsider } from './outsider';

export type Show = { id: string; code: string };

const people: Outsider[] = [];
export let server: TestServer;
export let organizer: Outsider;

export function serveForThisFile() {
  beforeAll(async () => {
    server = await startTestServer();
    organizer = await person('organizer@example.com');
  });
  afterAll(async () => {
    for (const { socket } of people) socket.close();
    await server.close();
  });
}

export async function person(email?: string) {
  const signedIn = await new Outsider(server.url, email).signIn();
  people.push(signedIn);
  return signedIn;
}

export const settings = (more: object = {}) => ({
  ...HERE,
  name: 'Docklands Card Show',
  startsAt: inHours(-1),
  endsAt: inHours(8),
  timeZone: 'Europe/London',
  radiusM: 200,
  status: 'live',
  passwordlessFrom: inHours(-2),
  passwordlessTo: inHours(2),
  ...more,
});

export const newShow = (more?: object): Promise<Show> => organizer.ok('POST /shows', settings(more));

export async function listed({ id }: Show, table?: string, who?: Outsider) {
  const vendor = who ?? (await person());
  const vendors = [{ email: vendor.email.toUpperCase(), businessName: 'Mint Corner', table }];
  await organizer.ok(`POST /shows/${id}/roster`, { vendors });
  return vendor;
}

export async function vendorAt(show: Show, table?: string, who?: Outsider) {
  const vendor = await listed(show, table, who);
  await vendor.does('show:join', { code: show.code, role: 'vendor', position: HERE });
  return vendor;
}

export async function collectorAt({ code }: Show) {
  const collector = await person();
  await collector.does('show:join', { code, role: 'collector' });
  return collector;
}

/** A show with a collector, a vendor at B12, and a card to ping. */
export async function trading() {
  const show = await newShow();
  const [collector, vendor] = [await collectorAt(show), await vendorAt(show, 'B12')];
  const [card] = (await collector.ok(`GET /cards?showId=${show.id}&category=pokemon&q=charizard+base+4/102`)).cards;
  const draft = (more: object = {}) => ({ id: randomUUID(), showId: show.id, cardId: card.id, ...more });
  const ping = async (more?: object): Promise<string> => {
    const payload = draft(more);
    await collector.does('ping:send', payload);
    return payload.id;
  };
  const pingsOf = async (who: Outsider, role: string) =>
    (await who.ok(`GET /shows/${show.id}/pings?role=${role}`)).pings;
  return { show, collector, vendor, card, draft, ping, pingsOf };
}
