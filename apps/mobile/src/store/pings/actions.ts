import type { AnswerState, IncomingPing, IsoTime, SentPing } from '@card-show/core';
import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { serverEvent } from '../actions';

export interface Snapshot<Ping> {
  showId: string;
  pings: Ping[];
  /** The server's time in the reply, and this device's when the reply came. */
  now: IsoTime;
  receivedAt: number;
}

export const sentFetched = createAction<Snapshot<SentPing> & { currency: string }>('pings/sentFetched');
export const incomingFetched = createAction<Snapshot<IncomingPing>>('pings/incomingFetched');

/** Someone tapped "Try again", or the lists are known to be out of date. */
export const refetchAsked = createAction('pings/refetchAsked');

/** An acknowledgement says the same as the event that comes with it, and either may be lost. */
export const sendAcknowledged = createAction<SentPing>('pings/sendAcknowledged');
export const answerAcknowledged = createAction<{ pingId: string; myAnswer: AnswerState }>('pings/answerAcknowledged');
export const endAcknowledged = createAction<{ pingId: string; expired: boolean }>('pings/endAcknowledged');

export const isPingSent = isAnyOf(sendAcknowledged, serverEvent('ping:sent'));
export const isPingAnswered = isAnyOf(answerAcknowledged, serverEvent('ping:answered'));
export const isPingEnded = isAnyOf(endAcknowledged, serverEvent('ping:closed'), serverEvent('ping:expired'));
