import { del, get, set } from 'idb-keyval';

import type { TextStorage } from './types';

/** IndexedDB: local storage holds too little for an inventory. */
export const largeStorage: TextStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
