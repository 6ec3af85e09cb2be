import { listenForAutoAnswer } from './autoAnswer/sync';
import { listenForChanges } from './changes';
import { listenForQueuedCommands } from './commandQueue';
import { listenForDaysAnswers, listenForSavedDeals } from './deals';
import { listenForPermissions } from './device';
import { listenForMessages } from './inbox/sync';
import { sellToWalkUp, undoWalkUpSale } from './inventory/sales';
import { listenForInventory } from './inventory/sync';
import { acceptOffer } from './pings/acceptances';
import { listenForAnswers } from './pings/collectorAlerts';
import { listenForMutes } from './pings/mutes';
import { listenForPingSync } from './pings/sync';
import { listenForVendorAlerts } from './pings/vendorAlerts';
import { sayWhetherSold } from './pings/visits';
import { listenForSession } from './session/listeners';
import type { Listen } from './types';
import { finishStop, listenForWalk, startStop } from './walk/commands';
import { changeWants } from './wants/commands';

/** What the store does in answer to actions, whichever screen is open. */
export const listeners: ((listen: Listen) => void)[] = [
  listenForAutoAnswer,
  listenForChanges,
  listenForInventory,
  listenForMessages,
  listenForAnswers,
  listenForMutes,
  listenForPingSync,
  listenForQueuedCommands([
    sellToWalkUp,
    undoWalkUpSale,
    acceptOffer,
    sayWhetherSold,
    changeWants,
    startStop,
    finishStop,
  ]),
  listenForVendorAlerts,
  listenForSavedDeals,
  listenForWalk,
  listenForDaysAnswers,
  listenForPermissions,
  listenForSession,
];
