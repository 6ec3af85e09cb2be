import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest } from 'redux-persist';

import type { Services } from '../services/types';
import {
  addEndedOffers,
  addPeopleToReputations,
  inventoryAsOneList,
  queueAcceptances,
  renameArrivalTimes,
  rowsAsOneList,
} from './migrations';
import type { RootState } from './types';

interface Persistence {
  /** `large` for what can outgrow a megabyte. */
  in: 'small' | 'large';
  /** Fields that start afresh with each launch. */
  except?: string[];
  /** The slice's key in storage, where a release stored it under another name. */
  key?: string;
  /**
   * By the version that each leads to, from 2. The highest is the slice's version. A new field at the top of a slice
   * needs none, since it starts from its initial value.
   */
  migrations?: Record<number, (stored: never) => object>;
}

/** The slices that survive a restart. */
export const persistedSlices: { [Name in keyof RootState]?: Persistence } = {
  alerts: { in: 'small' },
  arrivals: { in: 'small', migrations: { 2: renameArrivalTimes } },
  autoAnswer: { in: 'small', except: ['offered'] },
  drafts: { in: 'small', except: ['prices', 'itemIds', 'answering'] },
  inbox: { in: 'large', except: ['problem'] },
  inventory: { in: 'small', except: ['wanted', 'problem', 'importing'], migrations: { 2: inventoryAsOneList } },
  incoming: {
    in: 'large',
    except: ['fetch', 'arrivedIn', 'earlyAnswers', 'changedCollectors', 'ended', 'watched', 'failure'],
    migrations: { 2: addPeopleToReputations },
  },
  keptPlan: { in: 'large' },
  messageDrafts: { in: 'small' },
  offlineCopies: { in: 'large', migrations: { 2: addPeopleToReputations } },
  pingPreferences: { in: 'small' },
  searchHistory: { in: 'small' },
  searchNotices: { in: 'small' },
  sent: { in: 'large', except: ['overtaken', 'failure'], migrations: { 2: addEndedOffers, 3: addPeopleToReputations } },
  serverClock: { in: 'small' },
  session: { in: 'small', except: ['status'] },
  stockRows: { in: 'large', migrations: { 2: rowsAsOneList } },
  unconfirmed: { in: 'small', key: 'outbox', migrations: { 2: queueAcceptances } },
  walk: { in: 'large' },
};

/** The reducer, stored on the device if the table above lists its slice. */
export function withPersistence(name: keyof RootState, reducer: Reducer, storage: Services['storage']): Reducer {
  const persistence = persistedSlices[name];
  if (!persistence) return reducer;
  const { key = name, except, migrations = {} } = persistence;
  const config = {
    key,
    storage: storage[persistence.in],
    blacklist: except,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
    migrate: createMigrate(migrations as MigrationManifest),
    timeout: 0,
  };
  return persistReducer(config, reducer);
}
