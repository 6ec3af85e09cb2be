import { SECOND } from '@card-show/core';
import type { ListenerEffectAPI } from '@reduxjs/toolkit';

import { toProblem, type Problem } from '../../lib/problem';
import { selectOnline } from '../link';
import type { AppDispatch, Extra, RootState } from '../types';

export type Effect = ListenerEffectAPI<RootState, AppDispatch, Extra>;

const RETRY_MS = 3 * SECOND;

/** The server has considered the request and said no, so nothing happened and trying again is pointless. */
export const isFinal = ({ kind, code }: Problem): boolean =>
  kind === 'refused' && code !== 'SERVER_ERROR' && code !== 'UNAVAILABLE';

/**
 * Repeats a harmless request until it succeeds, is refused, or the link goes down; reconnecting starts it afresh.
 * A listener that has been cancelled hears no more of it.
 */
export async function keepTrying<Reply>(
  { pause, delay, getState, signal }: Effect,
  request: () => Promise<Reply>,
  on: { reply(reply: Reply): void; problem?(problem: Problem): void },
): Promise<void> {
  for (;;) {
    try {
      return on.reply(await pause(request()));
    } catch (thrown) {
      if (signal.aborted) return;
      const problem = toProblem(thrown);
      on.problem?.(problem);
      if (isFinal(problem) || !selectOnline(getState())) return;
    }
    await delay(RETRY_MS * (1 + Math.random()));
    if (!selectOnline(getState())) return;
  }
}
