// A snapshot plus the events since equals a fresh snapshot: for every command, cached query and role.
// A new route or command needs a step in story.ts, and a new cached query or synced slice a row in kept.ts.
import { commands } from '@card-show/core';
import { expect, test } from 'vitest';

import { api } from '../../apps/mobile/src/store/api';
import { nameOfRoute, routesByName } from '../routes';
import { NOT_KEPT, QUERIES, WATCHERS } from './kept';
import { STORY } from './story';
import { differences, setUpWatchers } from './watchers';

const { phones, kept, fresh, take, testEachStep } = setUpWatchers(WATCHERS);

test('some phone keeps each cached query', () => {
  const queries = Object.entries<object>(api.endpoints).filter(([, endpoint]) => !('useMutation' in endpoint));
  expect(new Set(Object.keys(QUERIES))).toEqual(new Set(queries.map(([name]) => name)));
});

test('each route and command is kept by a phone, is a step of the story, or is known not to be kept', () => {
  const kept = phones.flatMap(({ calls }) => calls.map(({ route }) => nameOfRoute(route)));
  const covered = [...kept, ...STORY.map(({ name }) => name), ...Object.keys(NOT_KEPT)];
  expect(new Set(covered)).toEqual(new Set([...routesByName.keys(), ...Object.keys(commands), 'wait']));
});

testEachStep(async (step) => {
  const before = kept();
  await take(step);
  const after = await fresh();

  // A table link's connection cannot be asked whether all has arrived.
  await expect.poll(() => differences(kept(), after), { timeout: 3000 }).toEqual({});
  expect(Object.keys(differences(before, after)).length > 0, 'whether a copy changed').toBe(!step.isUnseen);
});
