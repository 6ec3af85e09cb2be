import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  DAY,
  dealRoutes,
  HOUR,
  MINUTE,
  reasonsFor,
  showRoutes,
  toIso,
  xpRoutes,
  type FoundCard,
  type XpEntry,
} from '@card-show/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Refusal } from '../../../lib/refusal';
import { Refused, startTestServer, VENUE, xpOf, type Person, type TestServer, type TestShow } from '../../../testing';
import { lockPeople } from '../../auth';
import { users } from '../../auth/schema';
import { openDeal } from '../../deals';
import { acceptOffer, makeOffer } from '../../pings';
import { holdShow } from '../../shows';
import { reputationOf } from '../reputation';
import { workOut } from './oracle';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-01-01T00:00:00.000Z' });
});
afterAll(() => server.close());

const action = fc.record({
  kind: fc.oneof(
    { weight: 8, arbitrary: fc.constant('rate' as const) },
    { weight: 4, arbitrary: fc.constant('trade' as const) },
    { weight: 3, arbitrary: fc.constantFrom('have', 'not', 'withdraw', 'accept', 'close', 'take back') },
    { weight: 3, arbitrary: fc.constantFrom('outcome', 'outcome', 'several cards') },
    { weight: 1, arbitrary: fc.constantFrom('rejoin', 'spree') },
  ),
  who: fc.nat(2),
  /** How far back among the pings so far. */
  back: fc.nat(3),
  stars: fc.integer({ min: 1, max: 5 }),
  /** Which of the reasons that fit, if any. */
  reason: fc.nat(3),
  outcome: fc.constantFrom('sold', 'passed', 'notThere', 'neverCame'),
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
      thenMove: fc.constantFrom(...Array<'stay'>(8).fill('stay'), 'next show', 'end show', 'delete account'),
    }),
    { minLength: 4, maxLength: 12 },
  ),
});

/** Three people who all both buy and sell, so that their locks cross. */
class Hall {
  show!: TestShow;
  card!: FoundCard;
  readonly deals: { id: string; pingId?: string; collector: Person; vendor: Person }[] = [];
  readonly deleted: Person[] = [];
  /** The refusals and the rarer turns that came up. */
  readonly seen = new Set<string>();

  constructor(
    readonly people: Person[],
    readonly timeZone: string,
  ) {}

  async moveOn() {
    const endsAt = toIso(server.now() + 3 * DAY);
    this.show = await server.show({ timeZone: this.timeZone, endsAt, passwordlessTo: endsAt });
    for (const person of this.people)
      await server.collector(this.show, { person: await server.vendor(this.show, { person }) });
    this.card = await server.card(this.people[0]!, this.show);
  }

  /** The same email starts a new account. */
  async deleteOne() {
    const person = this.people.shift()!;
    await person.call(accountRoutes.deleteAccount);
    this.deleted.push(person);
    this.people.push(await server.person({ email: person.email }));
  }

  /** The rules may refuse anything here, but the server may not fail. */
  async attempt(work: Promise<unknown>) {
    await work.catch((error: unknown) => {
      if (!(error instanceof Refused || error instanceof Refusal) || error.code === 'SERVER_ERROR') throw error;
      this.seen.add(error.code);
    });
  }

  async trade(collector: Person, vendor: Person, pingId: string) {
    await collector.ping(this.show.id, this.card.id, { id: pingId });
    await vendor.send('ping:answer', { pingId, answer: 'have' });
    await collector.send('ping:accept', { pingId, vendorId: vendor.id });
    const [deal] = (await vendor.call(dealRoutes.ofPing, { params: { id: pingId } })).deals;
    if (!this.deals.some(({ id }) => id === deal!.id)) this.deals.push({ id: deal!.id, pingId, collector, vendor });
  }

  async tradeSeveral(collector: Person, vendor: Person) {
    const id = await server.ctx.transact(async (transaction) => {
      const [show] = await holdShow(transaction.tx, this.show.id);
      await lockPeople(transaction.tx, collector.id, vendor.id);
      const parties = { showId: show!.id, vendorId: vendor.id, collectorId: collector.id, pingId: null };
      const line = (price: number) => ({
        asked: { card: this.card },
        offer: acceptOffer(makeOffer(parties, { price, qty: 1, offeredById: vendor.id }, transaction.now)),
      });
      return openDeal(transaction, show!, [line(10), line(20), line(30)]);
    });
    this.deals.push({ id, collector, vendor });
  }

  async perform({ kind, who, back, stars, reason, outcome, byVendor }: Action, newId: string) {
    const [person, neighbour] = [this.people[who]!, this.people[(who + 1 + Number(byVendor)) % 3]!];
    if (kind === 'trade') return this.trade(person, neighbour, newId);
    if (kind === 'several cards') return this.tradeSeveral(person, neighbour);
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

    const deal = this.deals.at(-1 - back) ?? this.deals[0];
    const role = byVendor ? 'vendor' : 'collector';
    if (!deal || this.deleted.includes(deal[role])) return;
    const { id, pingId, collector, vendor } = deal;
    if (kind === 'outcome')
      return this.seen.add(
        (await deal[role].call(dealRoutes.setOutcome, { params: { id }, body: { outcome } })).outcome!.kind,
      );
    if (kind === 'rate') {
      const reasons = reasonsFor(role, stars).slice(reason, reason + 1);
      const { lines } = await deal[role].call(dealRoutes.rateById, { params: { id }, body: { stars, reasons } });
      return this.seen.add(`rated ${lines.length} cards`);
    }

    if (!pingId || this.deleted.includes(collector) || this.deleted.includes(vendor)) return;
    if (kind === 'accept') return collector.send('ping:accept', { pingId, vendorId: person.id });
    if (kind === 'take back') return collector.send('ping:take-back', { pingId, vendorId: vendor.id });
    if (kind === 'close') return collector.send('ping:close', { pingId, gotIt: byVendor });
    if (kind === 'withdraw') return vendor.send('ping:withdraw', { pingId });
    return person.send('ping:answer', { pingId, answer: kind });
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

test('after any repeats, races and clock moves, XP and averages are what the rules give for the stored facts', async () => {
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
        if (thenMove === 'delete account') await hall.deleteOne();
        if (thenMove !== 'stay') await hall.moveOn();
      }

      for (const person of [...hall.people, ...hall.deleted]) {
        const { xp, unanswered, hidden, toOthers, toThemselves, hitCap } = await workOut(
          server.ctx.db,
          person.id,
          timeZone,
          server.now(),
        );
        const [stored] = await server.ctx.db.select().from(users).where(eq(users.id, person.id));
        expect(stored!.xp).toBe(xp);
        for (const role of ['vendor', 'collector'] as const) {
          const { reputation, spread, reasons } = toOthers[role];
          const tally = stored![`${role}Stars`];
          expect(reputationOf(xp, tally)).toMatchObject(reputation);
          expect([
            tally.spread,
            Object.entries(tally.reasons)
              .filter(([, people]) => people)
              .sort(),
          ]).toEqual([spread, reasons]);
          if (reputation.count > reputation.people) seen.add('one voice');
          if (reputation.count > 0 && hall.deleted.includes(person)) seen.add('rated, then deleted');
        }
        if (hall.deleted.includes(person)) continue;

        const ledger = await ledgerOf(person);
        const standing = await person.call(dealRoutes.standing);
        expect(await xpOf(person)).toBe(xp);
        expect(total(ledger)).toBe(xp - hidden);
        expect(total(await person.events('xp:changed'))).toBe(xp - unanswered);
        for (const [role, { reputation, spread }] of Object.entries(toThemselves))
          expect(standing[role]).toMatchObject({ reputation, spread });
        if (hitCap) seen.add('cap');
        if (hidden > 0) seen.add('hidden');
        if (ledger.some(({ amount }) => amount < 0)) seen.add('award taken back');
      }
      hall.seen.forEach((turn) => seen.add(turn));
      server.disconnectAll();
    }),
    { seed: 20_270_314, numRuns: 12, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'cap',
      'award taken back',
      'RATING_LOCKED',
      'one voice',
      'hidden',
      'rated, then deleted',
      'rated 3 cards',
      'sold',
      'passed',
      'notThere',
      'neverCame',
    ]),
  );
});
