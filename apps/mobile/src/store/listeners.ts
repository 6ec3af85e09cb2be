import { listenForChanges } from './changes';
import { listenForQueuedCommands } from './commandQueue';
import { listenForSavedDeals } from './deals';
import { listenForPermissions } from './device';
import { listenForMessages } from './inbox/sync';
import { sellToWalkUp, undoWalkUpSale } from './inventory/sales';
import { listenForInventory } from './inventory/sync';
import { acceptOffer } from './pings/acceptances';
import { listenForAnswers } from './pings/collectorAlerts';
import { listenForPingSync } from './pings/sync';
import { listenForVendorAlerts } from './pings/vendorAlerts';
import { listenForSession } from './session/listeners';
import type { Listen } from './types';
import { changeWants } from './wants/commands';

/** What the store does in answer to actions, whichever screen is open. */
export const listeners: ((listen: Listen) => void)[] = [
  listenForChanges,
  listenForInventory,
  listenForMessages,
  listenForAnswers,
  listenForPingSync,
  listenForQueuedCommands([sellToWalkUp, undoWalkUpSale, acceptOffer, changeWants]),
  listenForVendorAlerts,
  listenForSavedDeals,
  listenForPermissions,
  listenForSession,
];
