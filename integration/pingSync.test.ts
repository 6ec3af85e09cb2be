import { randomUUID } from 'node:crypto';

import { accountRoutes, dealRoutes, MINUTE, pingRoutes, type FoundCard, type SentPing } from '@card-show/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { foregrounded } from '../apps/mobile/src/store/actions';
import { isOnTheWay, selectIncomingPings } from '../apps/mobile/src/store/pings/incomingSelectors';
import { acceptOffer } from '../apps/mobile/src/store/pings/acceptances';
import { ANY_COPY } from '../apps/mobile/src/store/pings/unconfirmed';
import { selectOpenPings, selectSentPings } from '../apps/mobile/src/store/pings/sentSelectors';
import { answerPing, closePing, sendPing } from '../apps/mobile/src/store/pings/thunks';
import { giveStock } from '../apps/server/src/testing/stock';
import { startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../apps/server/src/testing';

import { FlakyPhone } from './flakyPhone';

const SEED = Number(process.env.SEED ?? 20270106);
const RUNS = Number(process.env.RUNS ?? 12);
const PATIENCE = { timeout: 30_000, interval: 20 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-01-09T15:00:00.000Z' });
});
afterAll(() => server.close());

interface Hall {
  show: TestShow;
  card: FoundCard;
  phones: FlakyPhone[];
  collectors: FlakyPhone[];
  vendors: FlakyPhone[];
  /** Every ping that was tried, and whether the app said outright that it was not sent. */
  sends: { id: string; phone: FlakyPhone; refused: boolean }[];
}

/** A collector and a vendor with two phones each, another vendor, and a vendor who also collects. */
async function openHall(): Promise<Hall> {
  const show = await server.show();
  const collector = await server.collector(show);
  const [vendor, rival, both] = [
    await server.vendor(show, { table: 'A1' }),
    await server.vendor(show),
    await server.vendor(show, { table: 'C3' }),
  ];
  const people = [collector, collector, both, vendor, vendor, rival];
  const phones = await Promise.all(people.map((person) => new FlakyPhone(person).start()));
  await vi.waitUntil(() => phones.every((phone) => phone.online && stateOf(phone).sent.showId), PATIENCE);
  const card = await server.card(collector, show);
  return { show, card, phones, collectors: phones.slice(0, 3), vendors: phones.slice(2), sends: [] };
}

const stateOf = (phone: FlakyPhone) => phone.app.store.getState();
const pick = <T>(items: T[], n: number): T | undefined => items[n % items.length];

/** Refusals, time-outs and being offline are all part of a run. Anything else is a fault. */
function tolerate(thrown: any) {
  if (!['offline', 'timeout', 'refused'].includes(thrown?.kind) || thrown.code === 'SERVER_ERROR') throw thrown;
}

type Move = (hall: Hall, phone: FlakyPhone, n: number) => unknown;

const send: Move = ({ show, card, sends }, phone) => {
  const attempt = { id: randomUUID(), phone, refused: false };
  sends.push(attempt);
  return phone.app.store
    .dispatch(sendPing(attempt.id, show.id, { ...ANY_COPY, card, note: attempt.id }))
    .catch((thrown) => {
      attempt.refused = true;
      throw thrown;
    });
};

const answer: Move = (_hall, phone, n) => {
  const ping = pick(selectIncomingPings(stateOf(phone)), n);
  const given = pick(['have', 'have', 'have', 'not', 'withdrawn'] as const, n >> 2)!;
  return ping && phone.app.store.dispatch(answerPing({ pingId: ping.id, answer: given, price: n % 7 || null }));
};

const navigate: Move = (_hall, phone, n) => {
  const offers = selectSentPings(stateOf(phone)).flatMap(({ responses }) => responses);
  const offer = pick(offers, n);
  if (!offer) return;
  const { pingId, vendorId, price, accepted } = offer;
  return phone.app.store.dispatch(
    acceptOffer.queue({ pingId, vendorId, ...(accepted ? { takeBack: true } : { price }) }),
  );
};

const sell: Move = (_hall, phone, n) => {
  const ping = pick(selectIncomingPings(stateOf(phone)).filter(isOnTheWay), n);
  const sale = ping && { params: { id: ping.id }, body: { sold: !ping.myAnswer?.sold } };
  return sale && phone.person.call(dealRoutes.setSold, sale).catch(({ code }) => tolerate({ kind: 'refused', code }));
};

const close: Move = (_hall, phone, n) => {
  const ping = pick(selectOpenPings(stateOf(phone)), n);
  return ping && phone.app.store.dispatch(closePing(ping.id));
};

const stepOut: Move = async (hall, { person }) => {
  await person.send('show:leave', { showId: hall.show.id });
  await Promise.resolve(send(hall, hall.collectors[0]!, 0)).catch(tolerate);
  await person.send('show:join', { code: hall.show.code, role: 'vendor', position: VENUE });
};

/** The refetch is answered now and arrives later, behind whatever happens next. */
const slowRefetch: Move = async (hall, phone) => {
  phone.hold('replies');
  phone.app.store.dispatch(foregrounded());
  await list(phone.person, hall.show, 'collector');
};

/** Events that were held back are lost, and only the handshake can tell of them. */
const flicker: Move = async (_hall, phone) => {
  phone.disconnect();
  phone.reconnect();
  await vi.waitUntil(() => phone.online, PATIENCE);
};

const MOVES = {
  send: [8, 'collectors', send],
  answer: [12, 'vendors', answer],
  navigate: [5, 'collectors', navigate],
  sell: [3, 'vendors', sell],
  close: [3, 'collectors', close],
  wait: [2, 'phones', (_hall, _phone, n) => server.advance((n % 10) * MINUTE)],
  restock: [1, 'vendors', ({ card }, { person }, n) => giveStock(server.ctx, person, card, { qty: n + 1 })],
  stepOut: [1, 'vendors', stepOut],
  disconnect: [2, 'phones', (_hall, phone) => phone.disconnect()],
  reconnect: [4, 'phones', (_hall, phone) => phone.reconnect()],
  flicker: [4, 'phones', flicker],
  heartbeat: [5, 'phones', () => server.server.flushBroadcasts()],
  restart: [1, 'phones', (_hall, phone) => phone.stop().then(() => phone.start())],
  slowRefetch: [4, 'phones', slowRefetch],
  releaseReplies: [2, 'phones', (_hall, phone) => phone.release('replies')],
  holdEvents: [3, 'phones', (_hall, phone) => phone.hold('events')],
  releaseEvents: [2, 'phones', (_hall, phone) => phone.release('events')],
  lateCommands: [2, 'phones', (_hall, phone) => phone.deliverLateCommands()],
} satisfies Record<string, [weight: number, by: 'phones' | 'collectors' | 'vendors', Move]>;

const stepArbitrary = fc.record({
  move: fc.constantFrom(...Object.entries(MOVES).flatMap(([name, [weight]]) => Array<string>(weight).fill(name))),
  who: fc.nat(11),
  n: fc.nat(99),
  fault: fc.constantFrom('none', 'none', 'none', 'none', 'ackLost', 'late', 'twice'),
});

async function list(person: Person, show: TestShow, role: 'collector' | 'vendor') {
  return (await person.call(pingRoutes.list, { params: { id: show.id }, query: { role } })).pings;
}

// An ending says nothing of its `rev`, and a reputation is as it stood when the message was sent.
const comparable = (pings: { id: string }[]) =>
  JSON.parse(
    JSON.stringify(
      pings.toSorted((a, b) => a.id.localeCompare(b.id)).map((ping) => ({ ...ping, rev: undefined })),
      (key, value) => (key === 'reputation' ? undefined : value),
    ),
  );

async function expectInSync({ show, sends }: Hall, phone: FlakyPhone) {
  const { person } = phone;
  const isVendor = (await person.call(accountRoutes.me)).attendance?.roles.includes('vendor');
  const sent = (await list(person, show, 'collector')) as SentPing[];
  const incoming = isVendor ? await list(person, show, 'vendor') : [];
  const state = stateOf(phone);
  expect(comparable(selectSentPings(state))).toEqual(comparable(sent));
  expect(comparable(selectIncomingPings(state))).toEqual(comparable(incoming));
  expect(state.unconfirmed.commands).toEqual([]);
  expect(state.unconfirmed.pings.filter(({ status }) => status !== 'unsent')).toEqual([]);

  // A ping is on the server exactly when the collector was not told otherwise.
  for (const { id, refused } of sends.filter((attempt) => attempt.phone === phone)) {
    const toldUnsent = refused || state.unconfirmed.pings.some((ping) => ping.id === id);
    expect(sent.some((ping) => ping.id === id)).toBe(!toldUnsent);
  }
}

test('a vendor who leaves and returns on another phone sees the pings sent in between', async () => {
  const hall = await openHall();
  const phone = hall.vendors[1]!;
  // The phone hears of both moves together, so to it the vendor never left.
  phone.hold('events');
  await stepOut(hall, phone, 0);
  phone.release('events');
  await vi.waitUntil(() => selectIncomingPings(stateOf(phone)).length === 1, PATIENCE);
  await expectInSync(hall, phone);
  await Promise.all(hall.phones.map((each) => each.stop()));
});

test('whatever happens on the way, every phone ends up equal to a fresh snapshot', { timeout: 900_000 }, async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 50, maxLength: 80 }), async (steps) => {
    const hall = await openHall();
    try {
      for (const { move, who, n, fault } of steps) {
        const [, by, make] = MOVES[move as keyof typeof MOVES];
        const phone = pick(hall[by], who)!;
        phone.nextCommand = fault;
        await Promise.resolve(make(hall, phone, n)).catch(tolerate);
        phone.nextCommand = 'none';
      }
      // Only the phones that are offline get to refetch. The others have to be right as they are.
      for (const phone of hall.phones) {
        phone.release('replies');
        phone.release('events');
        phone.reconnect();
      }
      const everyoneInSync = () => Promise.all(hall.phones.map((phone) => expectInSync(hall, phone)));
      await vi.waitFor(everyoneInSync, { ...PATIENCE, interval: 200 });
      for (const phone of hall.phones) await phone.deliverLateCommands();
      await vi.waitFor(everyoneInSync, { ...PATIENCE, interval: 200 });
      expect(hall.phones.flatMap(({ regressions }) => regressions)).toEqual([]);
    } finally {
      await Promise.all(hall.phones.map((phone) => phone.stop()));
      server.disconnectAll();
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true });
});
