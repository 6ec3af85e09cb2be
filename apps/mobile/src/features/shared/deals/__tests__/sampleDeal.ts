import { DAY, toIso, type Deal } from '@card-show/core';

import { sampleShow } from '../../../../testing/samples';

export const sampleDeal = (changes: Partial<Deal> = {}): Deal => ({
  pingId: 'ping',
  vendorId: 'vendor',
  role: 'vendor',
  partner: { name: 'Riley', reputation: { title: 'Regular', average: 4.75, count: 12 } },
  show: sampleShow,
  card: {
    id: 'card',
    category: 'pokemon',
    name: 'Charizard',
    nameEn: null,
    set: 'Base Set',
    setCode: null,
    number: '4',
    setSize: 102,
    rarity: null,
    language: 'en',
    year: 1999,
  },
  variant: null,
  grade: null,
  table: null,
  createdAt: toIso(Date.now()),
  price: 40,
  offer: { available: true, price: 40 },
  pingClosed: false,
  sale: null,
  given: { stars: null, until: toIso(Date.now() + 2 * DAY), open: true },
  receivedStars: null,
  ...changes,
});
