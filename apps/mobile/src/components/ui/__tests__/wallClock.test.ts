import { fromWallClock, knownZone, toWallClock } from '../wallClock';

test.each([
  ['America/Chicago', '2027-01-09T09:00', '2027-01-09T15:00:00.000Z'],
  ['America/Chicago', '2027-07-10T09:00', '2027-07-10T14:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-01T00:15', '2026-12-31T18:45:00.000Z'],
])('a clock in %s reads %s at %s', (zone, reading, time) => {
  expect(fromWallClock(reading, zone)).toBe(time);
  expect(toWallClock(time, zone)).toBe(reading);
});

test('what is half typed is no time and no zone', () => {
  expect([fromWallClock(''), fromWallClock('0020-01-09T09:00')]).toEqual([null, null]);
  expect(knownZone('America/Chi')).toBeUndefined();
});
