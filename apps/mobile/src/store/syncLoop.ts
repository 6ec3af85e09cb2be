import { SECOND, type Route, type RouteInput, type RouteReply } from '@card-show/core';
import type { ListenerEffectAPI, UnknownAction } from '@reduxjs/toolkit';

import { isWorthRetrying, toProblem, type Problem } from '../lib/problem';
import { signedOut, synced } from './actions';
import { selectOnline } from './connection';
import { callRoute } from './server';
import { hasChangedTable, selectSessionStatus } from './session/slice';
import type { AppDispatch, Extra, Listen, RootState } from './types';

type Effect = ListenerEffectAPI<RootState, AppDispatch, Extra>;

/** What one run of a loop works with. Once the run is abandoned, `call` and `pause` throw, so no old reply lands. */
export interface SyncRun extends Pick<Effect, 'dispatch' | 'getState' | 'pause'> {
  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteReply<R>>;
  /** The action that started the loop. */
  cause: UnknownAction;
}

interface SyncLoop {
  /** What calls for a run, besides a `synced` after which anything may have changed. */
  isDue(action: UnknownAction, state: RootState): boolean;
  /** What the data belongs to, such as the show. When that changes, the loop starts over. */
  selectScope?(state: RootState): unknown;
  /** Must be harmless to repeat. */
  run(run: SyncRun): Promise<unknown>;
  failed?(problem: Problem): UnknownAction;
}

const RETRY_MS = 3 * SECOND;

/**
 * Keeps a slice in step with the server, for as long as someone is signed in. One run goes at a time, and all that
 * calls for another meanwhile leads to one more. A failed run is repeated while the connection is up. A connect
 * starts over unless the loop is in step, since a request may be stuck on the network that was lost.
 */
export function startSyncLoop(listen: Listen, { isDue, selectScope, run, failed }: SyncLoop): void {
  let running: { again: boolean } | undefined;
  /** The latest run went through, and ended with the connection up. */
  let isInStep = false;

  const startsOver = (action: UnknownAction, now: RootState, before: RootState): boolean =>
    (synced.match(action) && (!action.payload || !isInStep || isDue(action, now))) ||
    signedOut.match(action) ||
    hasChangedTable(now, before) ||
    (selectSessionStatus(before) === 'signedIn' && selectScope?.(now) !== selectScope?.(before));

  async function runUntilDone(
    cause: UnknownAction,
    { dispatch, getState, pause, delay, signal }: Effect,
  ): Promise<void> {
    const call: SyncRun['call'] = (route, input) => pause(dispatch(callRoute(route, input, signal)));
    for (;;) {
      const turn = (running = { again: false });
      isInStep = false;
      const problem = await run({ dispatch, getState, pause, call, cause }).then(() => undefined, toProblem);
      if (signal.aborted) return;
      running = undefined;
      isInStep = !problem && selectOnline(getState());
      if (problem && failed) dispatch(failed(problem));
      if (turn.again) continue;
      if (!problem || !isWorthRetrying(problem) || !selectOnline(getState())) return;
      await delay(RETRY_MS * (1 + Math.random()));
      if (!selectOnline(getState())) return;
    }
  }

  listen({
    predicate: (action, now, before) => isDue(action, now) || startsOver(action, now, before),
    async effect(action, effect) {
      const status = (): string => selectSessionStatus(effect.getState());
      if (running && !startsOver(action, effect.getState(), effect.getOriginalState())) {
        running.again = true;
        return;
      }
      effect.cancelActiveListeners();
      running = undefined;
      if (status() === 'restoring') await effect.condition(() => status() !== 'restoring');
      if (status() === 'signedIn') await runUntilDone(action, effect);
    },
  });
}
