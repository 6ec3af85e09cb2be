import type { Change } from '@card-show/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { ChangeNotice } from '../../context/events';
import { ChangeNotices } from '../changeNotices';

const HALL = Array.from({ length: 6000 }, (_, n) => `person ${n}`);
const mapOf = (id: string): ChangeNotice => ({ to: [{ show: id }], change: { kind: 'map', id }, paced: true });

function start() {
  const sent: [hearers: number, changes: Change[]][] = [];
  const notices = new ChangeNotices<string>(
    (to) => new Set(to.flatMap((audience) => ('users' in audience ? audience.users : HALL))),
    (hearers, changes) => sent.push([hearers.length, changes]),
  );
  return { notices, sent };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('each hearer gets one event, with only their own changes', () => {
  const { notices, sent } = start();
  notices.tell([
    { to: [{ users: ['a', 'b', 'c'] }], change: { kind: 'deals' } },
    { to: [{ users: ['a'] }], change: { kind: 'xp' } },
  ]);
  expect(sent).toEqual([
    [1, [{ kind: 'deals' }, { kind: 'xp' }]],
    [2, [{ kind: 'deals' }]],
  ]);
});

test('a full hall hears of the first change at once, and of the next hundred once, half a minute later', () => {
  const { notices, sent } = start();
  for (let n = 0; n <= 100; n += 1) notices.tell([mapOf('show')]);
  vi.advanceTimersByTime(29_000);
  expect(sent).toEqual([[6000, [{ kind: 'map', id: 'show', spreadMs: 30_000 }]]]);
  vi.advanceTimersByTime(120_000);
  expect(sent).toHaveLength(2);
});

test("one show's pause holds back no other's", () => {
  const { notices, sent } = start();
  notices.tell([mapOf('first')]);
  notices.tell([mapOf('second')]);
  expect(sent).toHaveLength(2);
});
