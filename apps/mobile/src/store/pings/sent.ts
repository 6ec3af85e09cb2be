import { isLiveStatus, PING_RULES, type PingStatus, type SentPing, type ServerEvents } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../lib/problem';
import { serverEvent } from '../actions';
import { endAcknowledged, isPingEnded, isPingSent, sentFetched } from './actions';
import { newestFirst } from './order';

/** All that has been heard of one ping. The parts may arrive in any order, and any number of times. */
export interface SentEntry {
  /** The newest whole account of it. */
  ping?: SentPing;
  /** Each vendor's latest answer that is newer than that account. */
  later: ServerEvents['ping:response'][];
  /** Closed or expired, which nothing undoes. */
  ended?: PingStatus;
}

interface Sent {
  /** The show whose pings were last fetched. They stay readable after leaving it. */
  showId: string | null;
  currency: string;
  entries: Record<string, SentEntry>;
  /** The latest endings of unknown pings, since one can overtake its ping. */
  overtaken: { pingId: string; status: PingStatus }[];
  failure: Problem | null;
}

const initialState: Sent = { showId: null, currency: 'USD', entries: {}, overtaken: [], failure: null };

/** A vendor hears the end of everybody's pings, so not all can be kept. */
const MAX_OVERTAKEN = 200;

const entryFor = (state: Sent, pingId: string): SentEntry => (state.entries[pingId] ??= { later: [] });

function learn(state: Sent, ping: SentPing): void {
  const entry = entryFor(state, ping.id);
  if (!isLiveStatus(ping.status)) entry.ended = ping.status;
  else entry.ended ??= state.overtaken.find(({ pingId }) => pingId === ping.id)?.status;
  if (entry.ping && entry.ping.rev > ping.rev) return;
  entry.ping = ping;
  entry.later = entry.later.filter(({ rev }) => rev > ping.rev);
}

function forgetOld({ entries }: Sent): void {
  const known = Object.values(entries).flatMap(({ ping }) => ping ?? []);
  for (const { id } of known.sort(newestFirst).slice(PING_RULES.historyLength)) Reflect.deleteProperty(entries, id);
}

export const sentSlice = createSlice({
  name: 'sent',
  initialState,
  reducers: {
    sentFetchFailed(state, { payload }: PayloadAction<Problem>) {
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sentFetched, (state, { payload: { showId, currency, pings } }) => {
        state.showId = showId;
        state.currency = currency;
        state.failure = null;
        for (const ping of pings) learn(state, ping);
        forgetOld(state);
      })
      .addCase(serverEvent('ping:response'), (state, { payload }) => {
        const entry = entryFor(state, payload.pingId);
        const before = entry.later.find(({ vendorId }) => vendorId === payload.vendorId) ?? entry.ping;
        if (before && before.rev >= payload.rev) return;
        entry.later = [...entry.later.filter((other) => other !== before), payload].sort((a, b) => a.rev - b.rev);
      })
      .addMatcher(isPingSent, (state, { payload }) => learn(state, payload))
      .addMatcher(isPingEnded, (state, action) => {
        const { pingId } = action.payload;
        const expired = endAcknowledged.match(action)
          ? action.payload.expired
          : serverEvent('ping:expired').match(action);
        const status = expired ? 'expired' : 'closed';
        const entry = state.entries[pingId];
        if (entry) entry.ended = status;
        else if (state.overtaken.push({ pingId, status }) > MAX_OVERTAKEN) state.overtaken.shift();
      }),
});

export const { sentFetchFailed } = sentSlice.actions;
