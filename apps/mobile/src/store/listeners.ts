import { listenForPermissions } from './device';
import { listenForMessages } from './inbox/sync';
import { listenForInventory } from './inventory/listeners';
import { listenForSession } from './session/listeners';
import type { Listen } from './types';

/** What the store does in answer to actions, whichever screen is open. */
export const listeners: ((listen: Listen) => void)[] = [
  listenForInventory,
  listenForMessages,
  listenForPermissions,
  listenForSession,
];
