import { hoursByDay } from '../hoursByDay';

test("fills a day's quiet hours, and leaves out the night, by the venue's clock", () => {
  const hours = ['01T22', '02T01', '02T15'].map((at) => ({ hour: `2027-05-${at}:00:00.000Z`, pings: 3, answered: 1 }));
  const days = hoursByDay(hours, 'America/Chicago').map(([, day]) => day.map(({ pings }) => pings));
  expect(days).toEqual([[3, 0, 0, 3], [3]]);
});
