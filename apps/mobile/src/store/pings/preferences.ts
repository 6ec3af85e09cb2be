import { OFFER_RULES, type Category, type IncomingPing } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { tableChanged } from '../actions';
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
  /** The ids that the server had when it was last asked. */
  mutedOnServer?: string[];
  /** Whether an Android phone keeps the app running for pings. */
  whileLocked: boolean;
}

/** The mutes and unmutes of which the server has yet to hear. */
export function untoldMutes({
  muted,
  mutedOnServer = [],
}: Pick<PingPreferences, 'muted' | 'mutedOnServer'>): { id: string; muted: boolean }[] {
  const here = muted.map(({ id }) => id).reverse();
  const differing = [...here, ...mutedOnServer].filter((id) => here.includes(id) !== mutedOnServer.includes(id));
  return differing.map((id) => ({ id, muted: here.includes(id) }));
}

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
      state.muted = [{ id, displayName }, ...state.muted.filter((other) => other.id !== id)].slice(
        0,
        OFFER_RULES.maxMuted,
      );
    },
    /** `told` is the list that the server had been told of. What has changed here since then stands. */
    mutesFetched(state, { payload }: PayloadAction<{ muted: Collector[]; told: string[] }>) {
      const since = untoldMutes({ muted: state.muted, mutedOnServer: payload.told });
      const hasChanged = ({ id }: Collector): boolean => since.some((change) => change.id === id);
      state.muted = [...state.muted.filter(hasChanged), ...payload.muted.filter((other) => !hasChanged(other))];
      state.mutedOnServer = payload.muted.map(({ id }) => id);
    },
    collectorUnmuted(state, { payload }: PayloadAction<string>) {
      state.muted = state.muted.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(tableChanged, (state) => ({ ...state, muted: [], mutedOnServer: [] })),
  selectors: { selectPingPreferences: (preferences) => preferences },
});

export const { scopeChosen, categoryToggled, whileLockedChosen, collectorMuted, collectorUnmuted, mutesFetched } =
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
