import { describe, expect, test } from 'vitest';

import { ratingDeadline } from '../ratings';
import { levelOf, rankFor, titleFor, xpForRating } from '../xp';

describe('titles', () => {
  test.each([
    [0, 'Rookie', 1],
    [99, 'Rookie', 1],
    [100, 'Regular', 2],
    [299, 'Regular', 2],
    [300, 'Grinder', 3],
    [699, 'Grinder', 3],
    [700, 'Veteran', 4],
    [1499, 'Veteran', 4],
    [1500, 'Legend', 5],
    [1_000_000, 'Legend', 5],
  ] as const)('%i XP is %s, level %i', (xp, title, level) => {
    expect(titleFor(xp)).toBe(title);
    expect(rankFor(xp).level).toBe(level);
    expect(levelOf(title)).toBe(level);
  });

  test('progress runs from one title to the next', () => {
    expect(rankFor(95)).toMatchObject({ progress: 0.95, next: { title: 'Regular', missing: 5 } });
    expect(rankFor(100)).toMatchObject({ progress: 0, next: { title: 'Grinder', missing: 200 } });
    expect(rankFor(500)).toMatchObject({ progress: 0.5, next: { title: 'Veteran', missing: 200 } });
    expect(rankFor(1500)).toMatchObject({ progress: 1, next: null });
  });
});

test('only 4 and 5 stars earn XP', () => {
  expect([null, 1, 2, 3, 4, 5].map(xpForRating)).toEqual([0, 0, 0, 0, 20, 20]);
});

describe('the deadline of a rating', () => {
  const show = { endsAt: '2027-03-13T23:00:00.000Z', endedAt: null };

  test('is 24 hours after the show ends by itself, an hour past its planned end', () => {
    expect(ratingDeadline(show, null)).toBe('2027-03-15T00:00:00.000Z');
  });

  test('is 24 hours after the organizer ends the show', () => {
    expect(ratingDeadline({ ...show, endedAt: '2027-03-13T20:30:00.000Z' }, null)).toBe('2027-03-14T20:30:00.000Z');
  });

  test('is 24 hours after it was first given, wherever that falls in the show', () => {
    expect(ratingDeadline(show, '2027-03-12T15:00:00.000Z')).toBe('2027-03-13T15:00:00.000Z');
    expect(ratingDeadline(show, '2027-03-14T23:59:00.000Z')).toBe('2027-03-15T23:59:00.000Z');
  });
});
