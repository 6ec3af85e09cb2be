import { accountRoutes } from '@card-show/core';
import type { UnknownAction } from '@reduxjs/toolkit';

import { createSignIn, type SignIn } from '../../services/signIn';
import { TOKEN_KEY } from '../../services/storage/keys';
import { serverEvent, signedIn, signedOut, synced } from '../actions';
import { api } from '../api';
import { accountsApi } from '../endpoints/accounts';
import { connectionChanged } from '../connection';
import { callRoute, sendCommand } from '../server';
import type { AppThunk } from '../types';
import { rememberSignOut } from './signOuts';
import { selectSessionStatus, sessionSlice } from './slice';

/** Forgets the account on this device, without telling the server. */
export const forgetSession =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { transport, connection, storage }) => {
    connection.close();
    transport.authorize(null);
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    return storage.secret.removeItem(TOKEN_KEY);
  };

const markReceived = serverEvent('sync:mark');

const startSession =
  (token: string): AppThunk =>
  (dispatch, _getState, { transport, connection }) => {
    const onRejected = (): void => void dispatch(forgetSession());
    transport.authorize({ token, onRejected });
    dispatch(signedIn());
    // This subscription lasts as long as the session, and keeps `me` fresh.
    void dispatch(accountsApi.endpoints.me.initiate());
    let mark = '';
    connection.open(token, {
      lastMark: () => mark,
      onRejected,
      onEvent(name, payload) {
        const event: UnknownAction = serverEvent(name)(payload);
        if (markReceived.match(event)) ({ mark } = event.payload);
        else dispatch(event);
      },
      onDown: () => dispatch(connectionChanged('reconnecting')),
      onUp(missed) {
        dispatch(connectionChanged('online'));
        dispatch(synced(missed));
      },
    });
  };

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage }) => {
    const token = await storage.secret.getItem(TOKEN_KEY).catch(() => undefined);
    // Another try has worked meanwhile, or the person has signed out.
    if (['signedIn', 'signedOut'].includes(selectSessionStatus(getState()))) return;
    if (token === undefined) dispatch(sessionSlice.actions.tokenUnreadable());
    else dispatch(token ? startSession(token) : signedOut());
  };

export const beginSignIn = (): AppThunk<SignIn> => (dispatch, _getState, device) =>
  createSignIn(device, (token) => dispatch(startSession(token)));

/** Works offline too: the device forgets at once, and `SignOutSender` tells the server when it can. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage }) => {
    const token = await storage.secret.getItem(TOKEN_KEY);
    if (token) await rememberSignOut(storage.secret, token);
    await dispatch(forgetSession());
  };

export const signOutEverywhere = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(callRoute(accountRoutes.signOutEverywhere, {}));
  await dispatch(forgetSession());
};

export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(callRoute(accountRoutes.deleteAccount, {}));
  await dispatch(forgetSession());
};

/** Resolves once `me` holds what the server says now, or the fetch has failed. */
export const refreshMe = (): AppThunk<Promise<void>> => async (dispatch) => {
  // A request that is already in flight may predate the change that the caller just made.
  await dispatch(api.util.getRunningQueryThunk('me' as never, undefined as never));
  await dispatch(accountsApi.endpoints.me.initiate(undefined, { subscribe: false, forceRefetch: true }));
};

export const leaveShow =
  (showId: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(sendCommand('show:leave', { showId }));
    dispatch(sessionSlice.actions.leaveAcknowledged({ showId }));
  };
