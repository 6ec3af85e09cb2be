import { randomUUID } from 'node:crypto';

import { DAY, dealRoutes, HOUR, MINUTE, showRoutes, toIso, xpRoutes, type XpEntry } from '@card-show/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Refused, startTestServer, VENUE, xpOf, type Person, type TestServer, type TestShow } from '../../../testing';
import { workOut } from './oracle';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-01-01T00:00:00.000Z' });
});
afterAll(() => server.close());

const action = fc.record({
  kind: fc.oneof(
    { weight: 5, arbitrary: fc.constant('rate' as const) },
    { weight: 4, arbitrary: fc.constant('trade' as const) },
    { weight: 3, arbitrary: fc.constantFrom('have', 'not', 'withdraw', 'accept', 'close') },
    { weight: 1, arbitrary: fc.constantFrom('rejoin', 'spree') },
  ),
  who: fc.nat(2),
  /** How far back among the pings so far. */
  back: fc.nat(3),
  stars: fc.integer({ min: 1, max: 5 }),
  byVendor: fc.boolean(),
  repeats: fc.integer({ min: 1, max: 3 }),
});
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

const story = fc.record({
  timeZone: fc.constantFrom('America/Chicago', 'Europe/London', 'Australia/Lord_Howe'),
  steps: fc.array(
    fc.record({
      together: fc.array(action, { minLength: 2, maxLength: 5 }),
      thenWait: fc.constantFrom(0, 0, 0, MINUTE, 15 * MINUTE, 5 * HOUR, DAY - 1, DAY),
      thenMove: fc.constantFrom(...Array<'stay'>(8).fill('stay'), 'next show', 'end show'),
    }),
    { minLength: 4, maxLength: 12 },
  ),
});

/** Three people who all both buy and sell, so that their locks cross. */
class Hall {
  show!: TestShow;
  cardId = '';
  readonly pings: { pingId: string; collector: Person; vendor: Person }[] = [];
  readonly refusals = new Set<string>();

  constructor(
    readonly people: Person[],
    readonly timeZone: string,
  ) {}

  async moveOn() {
    const endsAt = toIso(server.now() + 3 * DAY);
    this.show = await server.show({ timeZone: this.timeZone, endsAt, passwordlessTo: endsAt });
    for (const person of this.people)
      await server.collector(this.show, { person: await server.vendor(this.show, { person }) });
    this.cardId = (await server.card(this.people[0]!, this.show)).id;
  }

  /** The rules may refuse anything here, but the server may not fail. */
  async attempt(work: Promise<unknown>) {
    await work.catch((error: unknown) => {
      if (!(error instanceof Refused) || error.code === 'SERVER_ERROR') throw error;
      this.refusals.add(error.code);
    });
  }

  async trade(collector: Person, vendor: Person, pingId: string) {
    await collector.ping(this.show.id, this.cardId, { id: pingId });
    await vendor.send('ping:answer', { pingId, answer: 'have' });
    await collector.send('ping:accept', { pingId, vendorId: vendor.id });
    if (!this.pings.some((known) => known.pingId === pingId)) this.pings.push({ pingId, collector, vendor });
  }

  async perform({ kind, who, back, stars, byVendor }: Action, newId: string) {
    const [person, neighbour] = [this.people[who]!, this.people[(who + 1 + Number(byVendor)) % 3]!];
    if (kind === 'trade') return this.trade(person, neighbour, newId);
    if (kind === 'spree') {
      for (const pingId of Array.from({ length: 6 }, () => randomUUID())) {
        await this.trade(person, neighbour, pingId);
        await person.send('ping:close', { pingId });
      }
      return;
    }
    if (kind === 'rejoin') {
      const { id: showId, code } = this.show;
      await person.send('show:leave', { showId });
      await person.send('show:join', { code, role: 'collector' });
      return person.send('show:join', { code, role: 'vendor', position: VENUE });
    }

    const ping = this.pings.at(-1 - back) ?? this.pings[0];
    if (!ping) return;
    const { pingId, collector, vendor } = ping;
    if (kind === 'accept') return collector.send('ping:accept', { pingId, vendorId: person.id });
    if (kind === 'close') return collector.send('ping:close', { pingId });
    if (kind === 'withdraw') return vendor.send('ping:withdraw', { pingId });
    if (kind !== 'rate') return person.send('ping:answer', { pingId, answer: kind });
    const params = { id: pingId, vendorId: vendor.id };
    return (byVendor ? vendor : collector).call(dealRoutes.rate, { params, body: { stars } });
  }
}

async function ledgerOf(person: Person, before?: number): Promise<XpEntry[]> {
  const { items, next } = await person.call(xpRoutes.history, { query: { before } });
  return next ? [...items, ...(await ledgerOf(person, next))] : items;
}

const total = (entries: { amount: number }[]) => entries.reduce((sum, { amount }) => sum + amount, 0);

/** A day or two before the zone's clocks next change. */
function beforeClockChange(timeZone: string): number {
  const offset = (at: number) => new Date(at).toLocaleString('en', { timeZone, timeZoneName: 'longOffset' }).slice(-6);
  let at = server.now() + 2 * DAY;
  while (offset(at) === offset(at + DAY)) at += DAY;
  return at - DAY;
}

test('after any repeats, races and clock moves, XP is what the rules give for the stored facts', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(story, async ({ timeZone, steps }) => {
      await server.advance(beforeClockChange(timeZone) - server.now());
      const hall = new Hall([await server.person(), await server.person(), await server.person()], timeZone);
      await hall.moveOn();

      for (const { together, thenWait, thenMove } of steps) {
        const tries = together.flatMap((chosen) => {
          const newId = randomUUID();
          return Array.from({ length: chosen.repeats }, () => hall.attempt(hall.perform(chosen, newId)));
        });
        await Promise.all(tries);
        await server.advance(thenWait);
        if (thenMove === 'end show') await hall.show.organizer.call(showRoutes.end, { params: { id: hall.show.id } });
        if (thenMove !== 'stay') await hall.moveOn();
      }

      for (const person of hall.people) {
        const { xp, spreads, hitCap } = await workOut(server.ctx.db, person.id, timeZone);
        const ledger = await ledgerOf(person);
        const { vendor, collector } = await person.call(dealRoutes.standing);
        expect(await xpOf(person)).toBe(xp);
        expect(total(ledger)).toBe(xp);
        expect(total(await person.events('xp:changed'))).toBe(xp);
        expect({ vendor: vendor.spread, collector: collector.spread }).toEqual(spreads);
        if (hitCap) seen.add('cap');
        if (ledger.some(({ amount }) => amount < 0)) seen.add('award taken back');
      }
      hall.refusals.forEach((code) => seen.add(code));
      server.disconnectAll();
    }),
    { seed: 20_270_314, numRuns: 12, endOnFailure: true },
  );
  expect([...seen]).toEqual(expect.arrayContaining(['cap', 'award taken back', 'RATING_LOCKED']));
});
