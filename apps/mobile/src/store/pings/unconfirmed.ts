import type { Ask, SentPing } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from '../actions';
import { isPingSent, sentFetched } from './actions';

/** What a collector asks for. */
export type Wish = Ask & Pick<SentPing, 'note'>;

export const ANY_COPY: Omit<Wish, 'card'> = { variant: null, grade: null, condition: null, note: null };

/** A ping that the server has not confirmed. `checking` is an unknown outcome, and `unsent` a known failure. */
export interface Unconfirmed extends Wish {
  id: string;
  showId: string;
  status: 'sending' | 'checking' | 'unsent';
}

const MAX_UNCONFIRMED = 20;

function drop(pings: Unconfirmed[], pingId: string): void {
  const at = pings.findIndex(({ id }) => id === pingId);
  if (at >= 0) pings.splice(at, 1);
}

const becomes =
  (status: Unconfirmed['status']) =>
  (pings: Unconfirmed[], { payload: pingId }: PayloadAction<string>): void => {
    const ping = pings.find(({ id }) => id === pingId);
    if (ping) ping.status = status;
  };

/** Newest first. */
export const unconfirmedPingsSlice = createSlice({
  name: 'unconfirmedPings',
  initialState: [] as Unconfirmed[],
  reducers: {
    sendStarted(pings, { payload }: PayloadAction<Omit<Unconfirmed, 'status'>>) {
      if (pings.unshift({ ...payload, status: 'sending' }) > MAX_UNCONFIRMED) pings.pop();
    },
    sendInDoubt: becomes('checking'),
    sendRuledOut: becomes('unsent'),
    sendDropped: (pings, { payload }: PayloadAction<string>) => drop(pings, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (pings) => {
        // The app was closed while these were on their way.
        for (const ping of pings) if (ping.status === 'sending') ping.status = 'checking';
      })
      .addCase(sentFetched, (pings, { payload }) => payload.pings.forEach(({ id }) => drop(pings, id)))
      .addMatcher(isPingSent, (pings, { payload }) => drop(pings, payload.id)),
});

export const { sendStarted, sendInDoubt, sendRuledOut, sendDropped } = unconfirmedPingsSlice.actions;
