// The snapshot test's story, on phones that lose each step's events and then reconnect.
import { expect, test } from 'vitest';

import { WATCHERS } from '../snapshot/kept';
import { differences, setUpWatchers } from '../snapshot/watchers';

const { phones, kept, fresh, take, testEachStep } = setUpWatchers(WATCHERS.filter((who) => who !== 'signedOut'));

test('a phone that has missed nothing fetches nothing when it reconnects', async () => {
  const traders = phones.filter(({ who }) => who === 'collector' || who === 'vendor');
  const before = traders.map(({ calls }) => calls.length);
  await Promise.all(traders.map((phone) => phone.reconnect()));
  const fetched = traders.flatMap(({ calls }, at) => calls.slice(before[at]).map(({ route }) => route.path));
  // The vendor's own coming and going changes who is online.
  expect(fetched.filter((path) => !path.endsWith('/presence'))).toEqual([]);
});

testEachStep(async (step) => {
  const signedIn = phones.filter(({ copies }) => copies.length > 0);
  signedIn.forEach((phone) => phone.cutOff());
  await take(step);
  await Promise.all(signedIn.map((phone) => phone.reconnect()));
  const after = await fresh();
  expect(differences(kept(), after)).toEqual({});
});

test('nearly all of those handshakes said what had changed', () => {
  const handshakes = phones.flatMap(({ wasTold }) => wasTold.slice(1));
  expect(handshakes.filter(Boolean).length).toBeGreaterThan(0.9 * handshakes.length);
});
