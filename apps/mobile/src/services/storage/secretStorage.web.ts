import AsyncStorage from '@react-native-async-storage/async-storage';

import { TOKEN_KEY } from './keys';
import type { TextStorage } from './types';

// Tabs share one storage. When another signs in or out, this one must not go on writing the old account's data.
window.addEventListener('storage', ({ key }) => {
  if (key === TOKEN_KEY) window.location.reload();
});

/** A browser has no keychain, so the token lives in the origin's local storage. */
export const secretStorage: TextStorage = AsyncStorage;
