import { ANY_COPY } from '../../../../store/pings/unconfirmed';
import { charizard, haveAnswer, sentPing } from '../../../../testing/pings';
import { describeStatus } from '../describeStatus';

const haves = (count: number) => Array.from({ length: count }, (_, at) => haveAnswer('p', `vendor ${at}`, at + 2));

test.each([
  [{}, 'Waiting for answers', 'Sent to 12 vendors'],
  [{ reached: 0 }, 'No vendors have joined', 'Vendors who join while it is open will see it'],
  [{ reached: 1, notCount: 1 }, 'Nobody has it yet', 'Sent to 1 vendor'],
  [{ reached: 0, status: 'answered', responses: haves(1) }, '1 vendor has it', 'Sent to 1 vendor'],
  [{ status: 'answered', responses: haves(3) }, '3 vendors have it', 'Sent to 12 vendors'],
  [{ status: 'answered' }, 'Waiting for answers', 'Sent to 12 vendors'],
  [{ status: 'expired' }, 'Ping expired', 'Sent to 12 vendors'],
  [{ status: 'closed', reached: 0, responses: haves(2) }, '2 vendors had it', 'Ping closed · Sent to 2 vendors'],
] as const)('case %#', (changes, headline, subline) =>
  expect(describeStatus(sentPing('p', changes as object))).toMatchObject({ headline, subline }),
);

test('vendors who joined later count, and so do those online', () =>
  expect(describeStatus(sentPing('p'), { vendors: 14, online: 9 }).subline).toBe('Sent to 14 vendors · 9 online now'));

test.each([
  ['checking', 'Checking…'],
  ['unsent', 'Not sent'],
] as const)('a ping that is %s reads "%s"', (status, headline) =>
  expect(describeStatus({ ...ANY_COPY, card: charizard, id: 'p', showId: 's', status }).headline).toBe(headline),
);
