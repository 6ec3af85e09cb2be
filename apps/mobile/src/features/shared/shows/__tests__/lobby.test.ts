import type { Attendance, ListedShow } from '@card-show/core';

import { deviceTimeZone } from '../../../../lib/format';
import { lobbyStatus } from '../lobbyStatus';
import { nearbyShows } from '../nearbyShows';
import { closedLine, distanceAway, showDates } from '../showWords';
import { HERE, listed, NOW } from './listed';

const lobby = (
  shows: ListedShow[],
  location: Parameters<typeof lobbyStatus>[0]['location'],
  attendance: Attendance | null = null,
) => lobbyStatus({ attendance, location, shows: nearbyShows(shows, location === 'found' ? HERE : null, NOW) });
const bannerIds = (...situation: Parameters<typeof lobby>) => lobby(...situation).banners.map(({ id }) => id);

test('shows are sorted by day, then by distance, and those that are over are left out', () => {
  const shows = [
    listed('over', { hours: -9 }),
    listed('live far', { hours: -2, km: 90 }),
    listed('live near', { km: 3 }),
    listed('tomorrow far', { hours: 23, km: 50 }),
    listed('tomorrow near', { hours: 25, km: 5 }),
    listed('next week', { hours: 168 }),
  ];
  const order = (position: typeof HERE | null) => nearbyShows(shows, position, NOW).map(({ show }) => show.id);
  expect(order(HERE)).toEqual(['live near', 'live far', 'tomorrow near', 'tomorrow far', 'next week']);
  expect(order(null)).toEqual(['live far', 'live near', 'tomorrow far', 'tomorrow near', 'next week']);
});

test("a live show on another continent comes after Saturday's next door, also with location off", () => {
  const shows = [
    listed('overseas', { km: 5000, timeZone: 'Arctic/Longyearbyen' }),
    listed('next door', { hours: 72, km: 2, timeZone: deviceTimeZone() }),
  ];
  for (const position of [HERE, null]) expect(nearbyShows(shows, position, NOW)[0]?.show.id).toBe('next door');
});

test('outside its opening hours, a show says when it next opens', () => {
  const at = (day: number, hour: number) => `2099-01-${day}T${hour}:00:00.000Z`;
  const hours = [10, 11].map((day) => ({ opensAt: at(day, 10), closesAt: at(day, 17) }));
  const show = { ...listed('weekend', {}), startsAt: at(10, 10), endsAt: at(11, 20), timeZone: 'UTC', hours };
  expect([at(10, 12), at(10, 18), at(11, 18)].map((now) => closedLine(show, now))).toEqual([
    undefined,
    expect.stringMatching(/^The hall is closed until Sun, Jan 11.*10:00/),
    'The hall is closed',
  ]);
  expect(closedLine({ ...show, hours: [] }, at(10, 18))).toBeUndefined();
});

test('a date names its year unless it is this one', () => {
  const year = new Date().getFullYear();
  const inMayOf = (of: number) =>
    showDates({ startsAt: `${of}-05-04T15:00:00Z`, endsAt: `${of}-05-04T20:00:00Z`, timeZone: 'UTC' });
  expect([year - 1, year, year + 1].map((of) => inMayOf(of).includes(String(of)))).toEqual([true, false, true]);
});

test('every live show whose fence the person is in gets a banner', () => {
  const shows = [
    listed('annex', { km: 0.19 }),
    listed('hall'),
    listed('next door', { km: 0.21 }),
    listed('later', { hours: 1 }),
  ];
  expect(bannerIds(shows, 'found')).toEqual(['hall', 'annex']);
  expect(lobby(shows, 'found')).toMatchObject({ headline: 'There are 2 shows here', needsCode: false });
});

test('someone at a show is offered another only once they have moved on to it', () => {
  const [hall, far] = [listed('hall'), listed('far', { km: 9 })];
  const at = (show: ListedShow): Attendance => ({ show, roles: ['collector'], booth: null });
  expect(bannerIds([hall, listed('annex')], 'found', at(hall))).toEqual([]);
  expect(bannerIds([hall, far], 'found', at(far))).toEqual(['hall']);
  expect(lobby([hall], 'denied', at(hall))).toMatchObject({ headline: "You're at hall", needsCode: false });
});

test.each([
  ['denied', true],
  ['unavailable', true],
  ['found', true],
  ['locating', false],
  ['unasked', false],
  [null, false],
] as const)('with no banner and location %s, the show ID field opens: %s', (location, opens) => {
  expect(lobby([listed('far', { km: 9 })], location).needsCode).toBe(opens);
});

test('distances are in the unit of the road signs', () => {
  expect([distanceAway(3300, 'de-DE'), distanceAway(40_000, 'en-US'), distanceAway(60, 'en-GB')]).toEqual([
    '3.3 km away',
    '25 mi away',
    '0.1 mi away',
  ]);
});
