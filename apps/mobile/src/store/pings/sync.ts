import { pingRoutes, type IncomingPing, type SentPing, type ShowRole } from '@card-show/core';
import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { makesStale, signedOut, synced } from '../actions';
import { selectOnline } from '../link';
import { callRoute, sendCommand } from '../server';
import { selectShowId } from '../session/slice';
import type { AppThunk, Listen, RootState } from '../types';
import { incomingFetched, refetchAsked, sendAcknowledged, sentFetched, type Snapshot } from './actions';
import { alertAcceptanceRefused, alertUnsent } from './collectorAlerts';
import { incomingFetchFailed, incomingFetchStarted, vendorLeft } from './incoming';
import { selectVendorShowId } from './incomingSelectors';
import {
  acceptanceSettled,
  answerAccepted,
  sendInDoubt,
  sendRuledOut,
  type Acceptance,
  type Unconfirmed,
} from './outbox';
import { isFinal, keepTrying, type Effect } from './retry';
import { sentFetchFailed } from './sent';
import { selectCurrency, selectPingShowId } from './sentSelectors';

const fetchPings =
  <Ping>(showId: string, role: ShowRole): AppThunk<Promise<Snapshot<Ping>>> =>
  async (dispatch) => {
    const { now, pings } = await dispatch(callRoute(pingRoutes.list, { params: { id: showId }, query: { role } }));
    return { showId, now, pings: pings as Ping[], receivedAt: Date.now() };
  };

const callsForRefetch = (action: UnknownAction): boolean =>
  makesStale(action, 'pings') || isAnyOf(synced, refetchAsked, signedOut)(action);

/** Runs `refetch` whenever events may have been missed. A newer run cancels the one before, whose reply is older. */
function keepFresh(
  listen: Listen,
  selectSeat: (state: RootState) => unknown,
  refetch: (effect: Effect) => unknown,
): void {
  listen({
    predicate: (action, now, before) =>
      callsForRefetch(action) || (before.session.status === 'signedIn' && selectSeat(now) !== selectSeat(before)),
    async effect(_action, effect) {
      effect.cancelActiveListeners();
      await refetch(effect);
    },
  });
}

async function refetchSent(effect: Effect): Promise<void> {
  const { dispatch, getState } = effect;
  const showId = selectPingShowId(getState());
  if (!showId) return;
  await keepTrying(effect, () => dispatch(fetchPings<SentPing>(showId, 'collector')), {
    reply: (snapshot) => dispatch(sentFetched({ ...snapshot, currency: selectCurrency(getState()) })),
    problem: (problem) => dispatch(sentFetchFailed(problem)),
  });
}

async function refetchIncoming(effect: Effect): Promise<void> {
  const { dispatch, getState } = effect;
  const showId = selectVendorShowId(getState());
  if (!showId) return void dispatch(vendorLeft());
  const request = (): Promise<Snapshot<IncomingPing>> => {
    dispatch(incomingFetchStarted());
    return dispatch(fetchPings(showId, 'vendor'));
  };
  await keepTrying(effect, request, {
    reply: (snapshot) => dispatch(incomingFetched(snapshot)),
    problem: (problem) => dispatch(incomingFetchFailed(problem)),
  });
}

/** Asks what became of a send. It is never sent again from here, so a stale ping cannot go out minutes later. */
function settleSend(effect: Effect, unconfirmed: Unconfirmed): Promise<void> {
  const { dispatch } = effect;
  return keepTrying(effect, () => dispatch(callRoute(pingRoutes.settle, { params: { id: unconfirmed.id } })), {
    reply({ ping }) {
      dispatch(ping ? sendAcknowledged(ping) : sendRuledOut(unconfirmed.id));
      if (!ping) dispatch(alertUnsent(unconfirmed));
    },
  });
}

function tellVendor(effect: Effect, acceptance: Acceptance): Promise<void> {
  const { dispatch } = effect;
  return keepTrying(effect, () => dispatch(sendCommand('ping:accept', acceptance)), {
    reply: () => dispatch(acceptanceSettled(acceptance)),
    problem(problem) {
      if (!isFinal(problem)) return;
      dispatch(acceptanceSettled(acceptance));
      dispatch(alertAcceptanceRefused(acceptance, problem));
    },
  });
}

export function listenForPingSync(listen: Listen): void {
  keepFresh(listen, selectShowId, refetchSent);
  keepFresh(listen, selectVendorShowId, refetchIncoming);

  listen({
    matcher: isAnyOf(synced, sendInDoubt, answerAccepted, signedOut),
    async effect(_action, effect) {
      effect.cancelActiveListeners();
      const state = effect.getState();
      if (!selectOnline(state)) return;
      const { pings, acceptances } = state.outbox;
      await Promise.all([
        ...pings.filter(({ status }) => status === 'checking').map((ping) => settleSend(effect, ping)),
        ...acceptances.map((acceptance) => tellVendor(effect, acceptance)),
      ]);
    },
  });
}
