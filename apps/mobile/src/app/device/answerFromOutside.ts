import { SECOND } from '@card-show/core';

import { toProblem } from '../../lib/problem';
import type { StartedStore } from '../../store/createStore';
import { selectOnline } from '../../store/connection';
import { answerPing } from '../../store/pings/thunks';
import type { AppThunk } from '../../store/types';

/** About as long as the system lets an app run after a button or the watch has woken it. */
const WAKE_UP_MS = 8 * SECOND;

const hurry =
  (): AppThunk =>
  (_dispatch, _getState, { connection }) =>
    connection.hurry();

/** Resolves once the connection is up, or has had its chance. */
export async function wakeUp({ store, restored }: StartedStore): Promise<void> {
  await restored;
  if (selectOnline(store.getState())) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, WAKE_UP_MS);
    const unsubscribe = store.subscribe(() => selectOnline(store.getState()) && finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    store.dispatch(hurry());
  });
}

/**
 * Answers from a notification's button or the watch, by the same thunk as the list.
 * Resolves with why it failed, or with nothing.
 */
export async function answerFromOutside(
  app: StartedStore,
  pingId: string,
  answer: 'have' | 'not',
): Promise<string | undefined> {
  const attempt = async (): Promise<void> => {
    await wakeUp(app);
    await app.store.dispatch(answerPing({ pingId, answer }));
  };
  try {
    // A phone that has slept learns that its connection is dead only by using it. Giving an answer twice does no harm.
    await attempt().catch((thrown) => (toProblem(thrown).kind === 'timeout' ? attempt() : Promise.reject(thrown)));
    return undefined;
  } catch (thrown) {
    return toProblem(thrown).message;
  }
}
