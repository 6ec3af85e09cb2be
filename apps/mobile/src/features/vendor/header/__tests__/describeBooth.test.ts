import { describeBooth } from '../describeBooth';

const tables = (...labels: string[]) => labels.map((label) => ({ id: label, label }));
const booth = { online: true, fetched: true, tables: tables('B12'), toAnswer: 0, inStock: 0, paused: false };

test.each([
  [{}, "You're live at table B12", 'No pings to answer'],
  [{ toAnswer: 12, inStock: 3 }, "You're live at table B12", '12 to answer · 3 in stock'],
  [{ toAnswer: 1, paused: true, tables: [] }, "You're live", '1 to answer · Alerts paused'],
  [{ tables: tables('A1', 'A2', 'A3', 'A4') }, "You're live at tables A1, A2 +2", 'No pings to answer'],
  [{ fetched: false }, "You're live at table B12", 'Fetching open pings…'],
  [{ online: false, toAnswer: 4 }, 'Reconnecting…', 'Pings catch up when you are back'],
])('%j', (changes, headline, subline) =>
  expect(describeBooth({ ...booth, ...changes })).toMatchObject({ headline, subline }),
);
