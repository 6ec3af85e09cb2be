import { fromVenueReading, fromWallClock, toVenueReading, toWallClock } from '../wallClock';

test.each([
  ['America/Chicago', '2027-01-09T09:00', '2027-01-09T15:00:00.000Z'],
  ['America/Chicago', '2027-07-10T09:00', '2027-07-10T14:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-01T00:15', '2026-12-31T18:45:00.000Z'],
])('a clock in %s reads %s at %s', (zone, reading, time) => {
  expect(fromWallClock(reading, zone)).toBe(time);
  expect(toWallClock(time, zone)).toBe(reading);
});

test('what is half typed is no time', () => {
  expect([fromWallClock(''), fromWallClock('0020-01-09T09:00')]).toEqual([null, null]);
});

test("a venue's hours stay when its zone is corrected, and a time that is left alone comes back exactly", () => {
  const time = '2027-01-09T15:00:07.250Z';
  const reading = toVenueReading(time, 'America/Chicago');
  expect(fromVenueReading(reading, 'America/Chicago')).toBe(time);
  expect(fromVenueReading(reading, 'America/Los_Angeles')).toBe('2027-01-09T17:00:07.250Z');
});
