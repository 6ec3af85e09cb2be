import { DAY, toIso, type Deal, type DealLine, type Offer } from '@card-show/core';

import { charizard } from '../../../../testing/pings';
import { sampleShow } from '../../../../testing/samples';

export const sampleLine = (offer: Partial<Offer> = {}): DealLine => ({
  card: charizard,
  variant: null,
  grade: null,
  price: 40,
  offer: {
    offerId: 'offer',
    qty: 1,
    price: 40,
    copy: null,
    auto: false,
    accepted: true,
    acceptedPrice: 40,
    sold: false,
    ended: null,
    ...offer,
  },
});

export const sampleDeal = (changes: Partial<Deal> = {}): Deal => ({
  id: 'deal',
  pingId: 'ping',
  vendorId: 'vendor',
  role: 'vendor',
  partner: {
    name: 'Riley',
    reputation: { title: 'Regular', average: 4.75, count: 14, people: 12 },
    spread: [0, 0, 0, 3, 9],
    reasons: [{ reason: 'friendly', people: 4 }],
    shows: 3,
  },
  show: sampleShow,
  lines: [sampleLine()],
  card: charizard,
  variant: null,
  grade: null,
  table: null,
  createdAt: toIso(Date.now()),
  price: 40,
  offer: { available: true, price: 40 },
  takenBack: false,
  pingClosed: false,
  sale: null,
  given: { stars: null, until: toIso(Date.now() + 2 * DAY), open: true },
  outcome: null,
  over: false,
  givenReasons: [],
  receivedStars: null,
  receivedReasons: [],
  receivedHidden: false,
  ...changes,
});
