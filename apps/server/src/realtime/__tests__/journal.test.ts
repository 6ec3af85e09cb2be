import { expect, test } from 'vitest';

import { Journal } from '../journal';

const ROOMS = ['user:sam', 'show:a'];

test("a mark gives each change that its rooms were told after it, once, and no other room's", () => {
  const journal = new Journal();
  journal.recordChange(['user:sam'], { kind: 'deals' });
  const mark = journal.markFor(ROOMS)!;
  expect(journal.changesSince(mark, ROOMS)).toEqual([]);

  for (const id of ['a', 'a', 'b']) journal.recordChange([`show:${id}`], { kind: 'map', id });
  journal.recordEvent(['user:sam', 'user:robin'], 'message:new');
  expect(journal.changesSince(mark, ROOMS)).toEqual([{ kind: 'inbox' }, { kind: 'map', id: 'a' }]);
});

test.each<[string, (journal: Journal, mark: string) => unknown]>([
  ['there is none', (journal) => journal.changesSince('', ROOMS)],
  ['its position was altered', (journal, mark) => journal.changesSince(`9${mark}`, ROOMS)],
  ['another process made it, or this one before a restart', (_, mark) => new Journal().changesSince(mark, ROOMS)],
  ['it was made for other rooms', (journal, mark) => journal.changesSince(mark, ['user:sam'])],
  [
    'its person has been at another show meanwhile',
    (journal, mark) => (journal.recordMove(['user:sam']), journal.changesSince(mark, ROOMS)),
  ],
  [
    'something later has been forgotten',
    (journal, mark) => {
      for (const name of ['sam', 'robin', 'kim', 'ash']) journal.recordEvent([`user:${name}`], 'message:new');
      return journal.changesSince(mark, ROOMS);
    },
  ],
])('a mark says nothing if %s', (_name, ask) => {
  const journal = new Journal(3);
  expect(ask(journal, journal.markFor(ROOMS)!)).toBeNull();
});

test('once events were lost, no mark holds until everyone has been told to refetch', async () => {
  const journal = new Journal();
  const before = journal.markFor(ROOMS)!;
  await journal.startOver(async () => expect(journal.markFor(ROOMS)).toBeNull());
  expect(journal.changesSince(before, ROOMS)).toBeNull();
  expect(journal.changesSince(journal.markFor(ROOMS)!, ROOMS)).toEqual([]);
});
