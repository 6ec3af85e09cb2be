import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { TOKEN_KEY } from './keys';
import type { TextStorage } from './types';

// Readable while the phone is locked, so that a notification's button or the watch can answer a ping.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const RETRY_AFTER_MS = [100, 400];

/**
 * An iPhone's keychain outlives the app, so a reinstall would come up signed in. This looks as the bundle loads,
 * before the store has written anything.
 */
const leftoverCleared = AsyncStorage.getAllKeys()
  .then((keys) => (keys.length === 0 ? SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS) : undefined))
  .catch(() => undefined);

/** A missing entry is null. An error means that the keychain could not answer just now. */
async function read(key: string): Promise<string | null> {
  await leftoverCleared;
  for (const waitMs of RETRY_AFTER_MS) {
    try {
      return await SecureStore.getItemAsync(key, OPTIONS);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, waitMs));
    }
  }
  return SecureStore.getItemAsync(key, OPTIONS);
}

export const secretStorage: TextStorage = {
  getItem: read,
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
