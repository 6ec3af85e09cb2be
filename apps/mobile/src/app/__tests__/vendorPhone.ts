import { MINUTE, pingRoutes, toIso, type IncomingPing } from '@card-show/core';

import { notifier } from '../../services/push/notifier';
import { MemoryServer } from '../../testing/memoryServer';
import { asVendor, sampleMe, sampleShow } from '../../testing/samples';
import { startTestStore, type TestStoreOptions } from '../../testing/testStore';
import { launch } from '../launch';

const row = { id: 'row', name: 'Charizard', set: 'Base Set', number: '4', variant: null, condition: null, grade: null };
export const IN_STOCK = { qty: 2, rows: [{ ...row, qty: 2, price: 350 }] };

export const pingFor = (name: string, more: Partial<IncomingPing> = {}): IncomingPing => ({
  id: `ping-${name}`,
  showId: sampleShow.id,
  card: {
    id: name,
    category: 'pokemon',
    name,
    nameEn: null,
    set: 'Base Set',
    setCode: null,
    number: '4',
    setSize: 102,
    rarity: null,
    language: null,
    year: null,
  },
  variant: null,
  grade: null,
  condition: null,
  note: null,
  createdAt: toIso(Date.now()),
  expiresAt: toIso(Date.now() + 15 * MINUTE),
  collector: { id: 'robin', displayName: 'Robin', reputation: { title: 'Rookie', average: null, count: 0, people: 0 } },
  match: null,
  ...more,
});

/** Launches the app on a vendor's phone, with these pings already live. */
export function launchVendorPhone(live: IncomingPing[] = [], options: TestStoreOptions = {}) {
  const server = new MemoryServer()
    .onRoute(pingRoutes.list, ({ query }) => ({ now: toIso(Date.now()), pings: query.role === 'vendor' ? live : [] }))
    .onCommand('ping:answer', ({ answer, price }) => ({
      myAnswer: { answer, price: price ?? null, accepted: false, rev: 1 },
    }));
  const me = sampleMe({ attendance: asVendor });
  return startTestStore({ me, server, services: { notifier }, start: launch, ...options });
}
