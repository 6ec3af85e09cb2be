import { DAY, HOUR, toIso, type Attendance, type Me, type Show } from '@card-show/core';

export const sampleShow: Show = {
  id: '5b0e0000-0000-4000-8000-000000000001',
  code: 'HARB42',
  name: 'Harbor City Card Show',
  venue: 'Pier Hall',
  startsAt: toIso(Date.now() - HOUR),
  endsAt: toIso(Date.now() + DAY),
  timeZone: 'America/Chicago',
  currency: 'USD',
  lat: 41.8512,
  lng: -87.617,
  radiusM: 200,
  status: 'live',
  floorPlan: null,
};

export const asCollector: Attendance = { show: sampleShow, roles: ['collector'], booth: null };

export const asVendor: Attendance = {
  show: sampleShow,
  roles: ['vendor'],
  booth: { businessName: 'Mint Corner', tables: [{ id: '7ab1e000-0000-4000-8000-000000000001', label: 'B12' }] },
};

export const sampleMe = (changes: Partial<Me> = {}): Me => ({
  id: '3e000000-0000-4000-8000-000000000001',
  email: 'sam@example.com',
  displayName: 'Sam',
  needsName: false,
  alertWords: [],
  roles: ['collector'],
  xp: 0,
  title: 'Rookie',
  attendance: null,
  ...changes,
});
