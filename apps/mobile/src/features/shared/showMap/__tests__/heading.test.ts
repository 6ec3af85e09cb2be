import type { MapVendor, PingResponse, ShowMap } from '@card-show/core';

import { headingFor } from '../heading';

const reputation = { title: 'Rookie', average: null, count: 0, people: 0 } as const;
const [b12, c4] = [
  { id: 'b12', label: 'B12', x: 0.5, y: 0.5 },
  { id: 'c4', label: 'C4', x: null, y: null },
];
const vendorAt = (...tables: string[]): MapVendor => ({
  id: 'v',
  businessName: 'Mint Corner',
  tables,
  reputation,
  wanted: [],
});
const mapWith = (...vendors: MapVendor[]): ShowMap => ({ floorPlan: null, tables: [b12, c4], vendors, binders: [] });
const offer: PingResponse = {
  pingId: 'p',
  vendorId: 'v',
  businessName: 'Mint Corner',
  table: b12,
  reputation,
  answer: 'have',
  price: 5,
  accepted: true,
  rev: 1,
};
const navigating = { vendorId: 'v', tableId: 'b12', offers: [offer] };

test.each([
  ['a vendor at their table', { map: mapWith(vendorAt('A1', 'B12')), fresh: true }, 'B12', undefined],
  ['an old copy that predates the vendor', { map: mapWith(), fresh: false }, 'B12', undefined],
  ['an old copy that predates a move', { map: mapWith(vendorAt('C4')), fresh: false }, 'B12', undefined],
  [
    'a move since the answer',
    { map: mapWith(vendorAt('C4')), fresh: true },
    'C4',
    "Table C4 isn't marked on the plan. Look for its sign.",
  ],
  ['no map at all', { fresh: false }, 'B12', 'Look for the sign on table B12.'],
  ['a vendor who has left', { map: mapWith(), fresh: true }, 'B12', 'This vendor has left the show.'],
  [
    'a withdrawn answer',
    { map: mapWith(vendorAt('B12')), fresh: true, offers: [] },
    'B12',
    'This vendor no longer has the card.',
  ],
  [
    'a vendor with no table',
    { map: mapWith(vendorAt()), fresh: true },
    undefined,
    expect.stringContaining('no table yet'),
  ],
])('%s', (_name, known, label, caution) => {
  expect(headingFor({ ...navigating, ...known })).toMatchObject({ businessName: 'Mint Corner', label, caution });
});

test('there is no heading without a vendor or a table', () => {
  expect(headingFor({ map: mapWith(), fresh: true })).toBeUndefined();
});
