import {
  addMs,
  PING_RULES,
  pingRoutes,
  toIso,
  type FoundCard,
  type IncomingPing,
  type Match,
  type SentPing,
  type ServerEvents,
  type ShowRole,
} from '@card-show/core';

import { MemoryServer } from './memoryServer';
import { sampleShow } from './samples';

export const charizard: FoundCard = {
  id: 'base1-4',
  category: 'pokemon',
  name: 'Charizard',
  nameEn: null,
  set: 'Base Set',
  setCode: 'BS',
  number: '4',
  setSize: 102,
  rarity: 'Rare',
  language: 'en',
  year: 1999,
  variants: ['Unlimited Holo', 'Shadowless Holo'],
};

const reputation = { title: 'Rookie', average: null, count: 0, people: 0 } as const;

let made = 0;

/** Each is a millisecond newer than the last. */
function basics(id: string) {
  const createdAt = toIso(Date.now() + made++);
  const wish = { card: charizard, variant: null, grade: null, condition: null, note: null };
  return { id, showId: sampleShow.id, ...wish, createdAt, expiresAt: addMs(createdAt, PING_RULES.lifetimeMs) };
}

export const sentPing = (id: string, changes: Partial<SentPing> = {}): SentPing => ({
  ...basics(id),
  status: 'open',
  reached: 12,
  responses: [],
  endedOffers: [],
  notCount: 0,
  rev: 1,
  ...changes,
});

/** The card is named after the ping, so that tests can tell rows apart. */
export const incomingPing = (id: string, changes: Partial<IncomingPing> = {}): IncomingPing => ({
  ...basics(id),
  card: { ...charizard, id, name: id },
  collector: { id: 'ana', displayName: 'Ana', reputation },
  match: null,
  ...changes,
});

export function stocked(price: number | null): Match {
  const row = { id: 'row', name: 'Charizard', set: 'Base Set', number: '4', variant: null, grade: null };
  return { qty: 2, rows: [{ ...row, condition: 'Near Mint', qty: 2, price }] };
}

type ResponseEvent = ServerEvents['ping:response'];

export const haveAnswer = (
  pingId: string,
  vendorId: string,
  rev: number,
  changes: Partial<ResponseEvent> = {},
): ResponseEvent => ({
  pingId,
  vendorId,
  rev,
  businessName: vendorId,
  answer: 'have',
  price: 40,
  copy: null,
  auto: false,
  accepted: false,
  table: { id: 'table', label: 'B12' },
  reputation,
  status: 'answered',
  notCount: 0,
  ...changes,
});

/** The in-memory server with two ping lists, which a test edits to say what a fetch finds. */
export class PingServer extends MemoryServer {
  lists: Record<ShowRole, SentPing[] | IncomingPing[]> = { collector: [], vendor: [] };
  clockAheadMs = 0;
  private gate?: Promise<void>;

  constructor(lists: Partial<PingServer['lists']> = {}) {
    super();
    Object.assign(this.lists, lists);
    this.onRoute(pingRoutes.list, async ({ query }) => {
      const reply = { now: toIso(Date.now() + this.clockAheadMs), pings: this.lists[query.role] };
      await this.gate;
      return reply;
    });
    let rev = 1;
    this.onCommand('ping:answer', ({ answer, price = null, itemId }) => ({
      myAnswer: { answer, price, itemId, accepted: false, rev: ++rev },
    }));
    this.onCommand('ping:withdraw', () => ({
      myAnswer: { answer: 'withdrawn', price: null, accepted: false, rev: ++rev },
    }));
    this.onCommand('ping:send', ({ id }) => ({ id, ping: sentPing(id) }));
    this.onCommand('ping:close', () => ({ status: 'closed' }));
    this.onCommand('ping:accept', () => ({}));
  }

  /** Starts a refetch whose reply is read now, and arrives when the returned function is called. */
  refetchSlowly(): () => void {
    let open = (): void => undefined;
    this.gate = new Promise((resolve) => (open = resolve));
    this.emit('data:changed', { changes: [{ kind: 'sentPings' }, { kind: 'incomingPings' }] });
    this.gate = undefined;
    return open;
  }
}
