import type { Category, IncomingPing } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectSilencedKinds } from '../alerts';
import type { RootState } from '../types';

export const alertScopes = ['all', 'matches', 'categories'] as const;
export type AlertScope = (typeof alertScopes)[number];

type Collector = Pick<IncomingPing['collector'], 'id' | 'displayName'>;

/** Which pings interrupt a vendor. They change alerts and order, and never hide a ping. */
export interface PingPreferences {
  scope: AlertScope;
  categories: Category[];
  muted: Collector[];
  /** Whether an Android phone keeps the app running for pings. */
  whileLocked: boolean;
}

const MAX_MUTED = 200;

export const pingPreferencesSlice = createSlice({
  name: 'pingPreferences',
  initialState: { scope: 'all', categories: [], muted: [], whileLocked: true } as PingPreferences,
  reducers: {
    scopeChosen(state, { payload }: PayloadAction<AlertScope>) {
      state.scope = payload;
    },
    categoryToggled(state, { payload }: PayloadAction<Category>) {
      const others = state.categories.filter((category) => category !== payload);
      state.categories = others.length < state.categories.length ? others : [...others, payload];
    },
    whileLockedChosen(state, { payload }: PayloadAction<boolean>) {
      state.whileLocked = payload;
    },
    collectorMuted(state, { payload: { id, displayName } }: PayloadAction<Collector>) {
      state.muted = [{ id, displayName }, ...state.muted.filter((other) => other.id !== id)].slice(0, MAX_MUTED);
    },
    collectorUnmuted(state, { payload }: PayloadAction<string>) {
      state.muted = state.muted.filter(({ id }) => id !== payload);
    },
  },
  selectors: { selectPingPreferences: (preferences) => preferences },
});

export const { scopeChosen, categoryToggled, whileLockedChosen, collectorMuted, collectorUnmuted } =
  pingPreferencesSlice.actions;
export const { selectPingPreferences } = pingPreferencesSlice.selectors;

export const isMuted = ({ collector }: IncomingPing, { muted }: PingPreferences): boolean =>
  muted.some(({ id }) => id === collector.id);

/** A card in stock is of interest in every scope. */
export function isOfInterest(ping: IncomingPing, preferences: PingPreferences): boolean {
  const { scope, categories } = preferences;
  if (isMuted(ping, preferences)) return false;
  return !!ping.match || scope === 'all' || (scope === 'categories' && categories.includes(ping.card.category));
}

/** Pausing is the same switch as the one for pings in Settings. */
export const selectAlertsPaused = (state: RootState): boolean => selectSilencedKinds(state).includes('pings');
