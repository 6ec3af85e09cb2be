import type { CommandInput, CommandName, CommandReply, Route, RouteInput, RouteReply } from '@card-show/core';

import type { AppThunk } from './types';

/** Sends a socket command. Resolves with its reply, or rejects with a Problem. */
export const sendCommand =
  <N extends CommandName>(name: N, payload: CommandInput<N>): AppThunk<Promise<CommandReply<N>>> =>
  (_dispatch, _getState, { connection }) =>
    connection.send(name, payload);

/** Calls a route past the query cache, for a slice that keeps the reply itself. Rejects with a Problem. */
export const callRoute =
  <R extends Route>(route: R, input: RouteInput<R>, signal?: AbortSignal): AppThunk<Promise<RouteReply<R>>> =>
  (_dispatch, _getState, { transport }) =>
    transport.request({ ...(input as object), route }, signal) as Promise<RouteReply<R>>;

/** A route's CSV, ready to save. Reading a reply as text takes off the byte order mark, which Excel needs. */
export const fetchCsv =
  <R extends Route>(route: R, input: RouteInput<R>): AppThunk<Promise<string>> =>
  async (dispatch) =>
    String(await dispatch(callRoute(route, input))).replace(/^\uFEFF?/, '\uFEFF');
