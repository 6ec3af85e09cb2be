import type { AnswerState, IncomingPing, IsoTime, MatchedRow } from '@card-show/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../lib/problem';
import { serverEvent } from '../actions';
import { incomingFetched, isPingAnswered, isPingEnded } from './actions';

interface Incoming {
  /** The show whose pings have been fetched at least once. */
  showId: string | null;
  pings: Record<string, IncomingPing>;
  /** Counts fetches. Only the reply to the latest one is used. */
  fetch: number;
  /** The fetch during which each ping arrived live. That fetch's reply may not have it yet. */
  arrivedIn: Record<string, number>;
  /** Answers from this vendor's other devices that overtook their ping. */
  earlyAnswers: Record<string, AnswerState>;
  /** Collectors who have changed since the latest fetch began. Its reply may be older. */
  changedCollectors: Record<string, IncomingPing['collector']>;
  /** The latest pings to close or expire, so that nothing older brings them back. */
  ended: string[];
  /** The list is in front of the vendor. */
  watched: boolean;
  /** The time of the newest ping when they last looked at it. */
  seenThrough: IsoTime | null;
  failure: Problem | null;
}

const initialState: Incoming = {
  showId: null,
  pings: {},
  fetch: 0,
  arrivedIn: {},
  earlyAnswers: {},
  changedCollectors: {},
  ended: [],
  watched: false,
  seenThrough: null,
  failure: null,
};

const MAX_ENDED = 1000;

const withNewer = (ping: IncomingPing, myAnswer: AnswerState | undefined): IncomingPing =>
  myAnswer && myAnswer.rev > (ping.myAnswer?.rev ?? 0) ? { ...ping, myAnswer } : ping;

/** Reading hundreds of items through a draft would wrap each of them. */
const before = (state: Incoming): Incoming => original(state) ?? state;

export const incomingSlice = createSlice({
  name: 'incoming',
  initialState,
  reducers: {
    incomingFetchStarted(state) {
      state.fetch += 1;
      state.changedCollectors = {};
    },
    incomingFetchFailed(state, { payload }: PayloadAction<Problem>) {
      state.failure = payload;
    },
    /** The vendor has picked a copy beyond the few that came with the ping. */
    copyListed(state, { payload: { pingId, row } }: PayloadAction<{ pingId: string; row: MatchedRow }>) {
      const rows = state.pings[pingId]?.match?.rows;
      if (!rows?.some(({ id }) => id === row.id)) rows?.push(row);
    },
    vendorLeft: (state) => (state.showId ? initialState : state),
    listWatched(state, { payload }: PayloadAction<boolean>) {
      const times = Object.values(before(state).pings).map(({ createdAt }) => createdAt);
      state.seenThrough = times.sort().at(-1) ?? state.seenThrough;
      state.watched = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverEvent('ping:new'), (state, { payload }) => {
        const { pings, ended, earlyAnswers, fetch } = before(state);
        for (const ping of payload) {
          if (pings[ping.id] || ended.includes(ping.id)) continue;
          state.pings[ping.id] = withNewer(ping, earlyAnswers[ping.id]);
          state.arrivedIn[ping.id] = fetch;
        }
      })
      .addCase(serverEvent('ping:collector'), (state, { payload: collector }) => {
        state.changedCollectors[collector.id] = collector;
        for (const ping of Object.values(before(state).pings))
          if (ping.collector.id === collector.id) state.pings[ping.id] = { ...ping, collector };
      })
      .addCase(incomingFetched, (state, { payload }) => {
        const known = before(state);
        const ended = new Set(known.ended);
        const racing = Object.values(known.pings).filter(({ id }) => known.arrivedIn[id] === known.fetch);
        const fetched = payload.pings
          .filter(({ id }) => !ended.has(id))
          .map((ping) => ({ ...ping, collector: known.changedCollectors[ping.collector.id] ?? ping.collector }))
          .map((ping) => withNewer(ping, known.pings[ping.id]?.myAnswer ?? known.earlyAnswers[ping.id]));
        const pings = Object.fromEntries([...racing, ...fetched].map((ping) => [ping.id, ping]));
        return { ...known, showId: payload.showId, pings, arrivedIn: {}, failure: null };
      })
      .addMatcher(isPingAnswered, (state, { payload: { pingId, myAnswer } }) => {
        const { pings, earlyAnswers, ended } = before(state);
        const ping = pings[pingId];
        if (ping) state.pings[pingId] = withNewer(ping, myAnswer);
        else if (!ended.includes(pingId) && myAnswer.rev > (earlyAnswers[pingId]?.rev ?? 0)) {
          state.earlyAnswers[pingId] = myAnswer;
        }
      })
      .addMatcher(isPingEnded, (state, { payload: { pingId } }) => {
        state.ended = [...before(state).ended.slice(1 - MAX_ENDED), pingId];
        for (const byPing of [state.pings, state.arrivedIn, state.earlyAnswers]) Reflect.deleteProperty(byPing, pingId);
      }),
});

export const { copyListed, incomingFetchStarted, incomingFetchFailed, vendorLeft, listWatched } = incomingSlice.actions;
