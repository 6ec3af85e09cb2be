import type { SentPing } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from '../actions';
import { isPingSent, sentFetched } from './actions';

/** What a collector asks for. */
export type Wish = Pick<SentPing, 'card' | 'variant' | 'grade' | 'condition' | 'note'>;

export const ANY_COPY: Omit<Wish, 'card'> = { variant: null, grade: null, condition: null, note: null };

/** A ping that the server has not confirmed. `checking` is an unknown outcome, and `unsent` a known failure. */
export interface Unconfirmed extends Wish {
  id: string;
  showId: string;
  status: 'sending' | 'checking' | 'unsent';
}

export interface Acceptance {
  pingId: string;
  vendorId: string;
}

/** What this device has begun and the server has yet to confirm. It survives a restart. */
interface Outbox {
  /** Newest first. */
  pings: Unconfirmed[];
  acceptances: Acceptance[];
}

const MAX_UNCONFIRMED = 20;

const isSameAcceptance = (a: Acceptance, b: Acceptance): boolean => a.pingId === b.pingId && a.vendorId === b.vendorId;

function drop(state: Outbox, pingId: string): void {
  const at = state.pings.findIndex(({ id }) => id === pingId);
  if (at >= 0) state.pings.splice(at, 1);
}

const becomes =
  (status: Unconfirmed['status']) =>
  (state: Outbox, { payload: pingId }: PayloadAction<string>): void => {
    const ping = state.pings.find(({ id }) => id === pingId);
    if (ping) ping.status = status;
  };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { pings: [], acceptances: [] } as Outbox,
  reducers: {
    sendStarted(state, { payload }: PayloadAction<Omit<Unconfirmed, 'status'>>) {
      state.pings = [{ ...payload, status: 'sending' as const }, ...state.pings].slice(0, MAX_UNCONFIRMED);
    },
    sendInDoubt: becomes('checking'),
    sendRuledOut: becomes('unsent'),
    sendDropped: (state, { payload }: PayloadAction<string>) => drop(state, payload),
    /** Navigate. The vendor is told now, or as soon as the link is back. */
    answerAccepted(state, { payload }: PayloadAction<Acceptance>) {
      if (!state.acceptances.some((other) => isSameAcceptance(other, payload))) state.acceptances.push(payload);
    },
    acceptanceSettled(state, { payload }: PayloadAction<Acceptance>) {
      state.acceptances = state.acceptances.filter((other) => !isSameAcceptance(other, payload));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => {
        // The app was closed while these were on their way.
        for (const ping of state.pings) if (ping.status === 'sending') ping.status = 'checking';
      })
      .addCase(sentFetched, (state, { payload }) => payload.pings.forEach(({ id }) => drop(state, id)))
      .addMatcher(isPingSent, (state, { payload }) => drop(state, payload.id)),
});

export const { sendStarted, sendInDoubt, sendRuledOut, sendDropped, answerAccepted, acceptanceSettled } =
  outboxSlice.actions;
