import type { EntryStatus, OwnEntry } from '@card-show/core';

import { HERE, listed, NOW } from '../../../shared/shows/__tests__/listed';
import { nearbyShows } from '../../../shared/shows/nearbyShows';
import { entryStep, likelyShow } from '../entryStep';

const entry = (status: EntryStatus, showId = 'hall'): OwnEntry => ({
  showId,
  status,
  businessName: 'Mint',
  waiting: false,
  tables: [],
});
const atTheVenue = {
  show: listed('hall'),
  entry: entry('listed'),
  position: HERE,
  location: 'found',
  now: NOW,
} as const;

test.each([
  [{}, { step: 'free' }],
  [{ entry: undefined }, { step: 'unlisted' }],
  [{ entry: entry('pending') }, { step: 'waiting' }],
  [{ entry: entry('denied') }, { step: 'denied' }],
  [{ entry: entry('approved'), position: null }, { step: 'approved' }],
  [{ show: listed('hall', { hours: 2 }) }, { step: 'early' }],
  [{ show: listed('hall', { hours: 2, passwordlessFrom: NOW }) }, { step: 'free' }],
  [
    { show: listed('hall', { passwordlessFrom: null, passwordlessTo: null }) },
    { step: 'locked', why: 'outsideWindow' },
  ],
  [{ show: listed('hall', { km: 1 }) }, { step: 'locked', why: 'outsideFence' }],
  [
    { position: null, location: 'denied' as const },
    { step: 'locked', why: 'noPosition' },
  ],
  [{ position: null, location: 'unasked' as const }, { step: 'free' }],
])('step %#', (changes, expected) => {
  expect(entryStep({ ...atTheVenue, ...changes })).toEqual(expected);
});

test('the likely show is the one attended, then a listing here, then the only one here, then any listing', () => {
  const shows = [listed('hall'), listed('annex'), listed('far', { km: 30 })];
  const likely = (among: typeof shows, entries: OwnEntry[], attended?: string) =>
    likelyShow(nearbyShows(among, HERE, NOW), entries, attended)?.id;
  expect(likely(shows, [entry('listed')], 'far')).toBe('far');
  expect(likely(shows, [entry('listed', 'far'), entry('listed', 'annex')])).toBe('annex');
  expect(likely(shows.slice(1), [entry('listed', 'far')])).toBe('annex');
  expect(likely(shows, [entry('listed', 'far')])).toBe('far');
  expect(likely(shows, [entry('denied')])).toBeUndefined();
});
