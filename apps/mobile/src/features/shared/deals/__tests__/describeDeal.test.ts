import { DAY, HOUR, MINUTE, type Deal } from '@card-show/core';

import { describeOffer, describeWindow } from '../describeDeal';
import { sampleDeal, sampleLine } from './sampleDeal';

const gone = (offer) => ({ offer: { available: false, price: null }, lines: [sampleLine(offer)] });

test.each<[Partial<Deal>, string | undefined]>([
  [{}, undefined],
  [{ offer: { available: true, price: 55 } }, 'You now ask $55. They set out before that.'],
  [{ role: 'collector', offer: { available: true, price: 0 } }, 'They now ask $0. That changed after you set out.'],
  [{ role: 'collector', offer: { available: true, price: null } }, 'They have removed the price.'],
  [{ role: 'collector', ...gone({ ended: 'withdrawn' }) }, 'They no longer have this card.'],
  [{ role: 'collector', ...gone({ ended: 'soldOut' }) }, 'They have sold out of this copy.'],
  [{ role: 'collector', ...gone({ ended: 'vendorLeft' }) }, 'They have left the show.'],
  [gone({ ended: 'vendorLeft' }), undefined],
  [{ takenBack: true }, 'They are not coming after all.'],
  [gone({ ended: 'withdrawn', sold: true }), undefined],
])('an offer of %j reads %s', (changes, words) => {
  expect(describeOffer(sampleDeal(changes))).toBe(words);
});

test.each([
  [null, true, 2 * DAY, { open: true }],
  [null, true, 5.9 * HOUR, { open: true, words: '5 h left to rate' }],
  [null, true, 0, { open: false, words: 'Not rated. The time to rate has passed' }],
  [4, true, 3 * DAY, { open: true, words: '24 h left to change your rating' }],
  [4, true, HOUR - 1, { open: true, words: '59 min left to change your rating' }],
  [4, true, 1, { open: true, words: '1 min left to change your rating' }],
  [4, true, 0, { open: false, words: 'Your rating is locked' }],
  [4, false, MINUTE, { open: false, words: 'Your rating is locked' }],
])('with stars %s, open %s and %i ms left, the window is %j', (stars, open, msLeft, window) => {
  expect(describeWindow({ stars, open, until: '' }, msLeft)).toEqual(window);
});
