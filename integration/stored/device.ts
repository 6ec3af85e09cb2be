import { expect } from 'vitest';

import { problemOfKind } from '../../apps/mobile/src/lib/problem/basics';
import { createSocketConnection } from '../../apps/mobile/src/services/network/socketConnection';
import { createTransport } from '../../apps/mobile/src/services/network/transport';
import { startStore } from '../../apps/mobile/src/store/createStore';
import { persistedSlices } from '../../apps/mobile/src/store/persistence';
import type { RootState } from '../../apps/mobile/src/store/types';
import { bareDevice, memoryStorage } from '../../apps/mobile/src/testing/testStore';

/** Stored values that a migration may replace or drop, by their path with `*` for an index, each with the reason. */
const REPLACED: Record<string, string> = {
  'stockRows.rows.*.id': 'Items have the ids that the server gives them',
  'stockRows.importId': 'A list is known by its key',
  'inventory.current.id': 'A list is known by its key',
  'inventory.current.format': 'Only a preview shows it',
  'inventory.current.recognised': 'Only a preview shows it',
  'inventory.current.rowCount': 'Counted from the items',
  'inventory.current.totalQty': 'Counted from the items',
};

/** The state of today's app, started offline on that storage. */
export async function openOffline(disk: Record<string, string>): Promise<RootState> {
  const { store, persistor, restored } = startStore({
    ...bareDevice(memoryStorage(new Map(Object.entries(disk)))),
    connection: { ...createSocketConnection(''), open: () => {} },
    transport: { ...createTransport(''), request: () => Promise.reject(problemOfKind('offline')) },
  });
  await restored;
  persistor.pause();
  return store.getState();
}

const valuesIn = (value: unknown, path: string): [path: string, value: unknown][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => valuesIn(inner, `${path}.${Array.isArray(value) ? '*' : key}`))
    : [[path, value]];

/** The paths of the stored values that the slice no longer holds. Each must be there as often as before, anywhere. */
export function lostValues(key: string, stored: object, slice: object): string[] {
  const held = valuesIn(slice, key).map(([, value]) => value);
  return valuesIn(stored, key).flatMap(([path, value]) => {
    if (value === null || path in REPLACED) return [];
    const at = held.indexOf(value);
    if (at < 0) return path;
    held.splice(at, 1);
    return [];
  });
}

/** A slice of the same version is as it was stored. One that was migrated may have any shape, but loses no value. */
export function expectNothingLost(disk: Record<string, string>, state: RootState) {
  for (const [storedKey, text] of Object.entries(disk).filter(([name]) => name.startsWith('persist:'))) {
    const key = storedKey.replace('persist:', '');
    const fields = Object.entries<string>(JSON.parse(text)).map(([field, json]) => [field, JSON.parse(json)]);
    const { _persist: then, ...stored } = Object.fromEntries(fields);
    const [name] = Object.entries(persistedSlices).find(([slice, kept]) => (kept.key ?? slice) === key) ?? [];
    expect(name, `the slice that opens ${key}`).toBeDefined();
    const { _persist: now, ...slice } = (state as any)[name!];
    if (now.version === then.version) expect(slice, key).toMatchObject(stored);
    else expect(lostValues(key, stored, slice)).toEqual([]);
  }
}
