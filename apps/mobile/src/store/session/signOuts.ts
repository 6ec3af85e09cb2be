// A sign-out without a connection is remembered, so that the token stops working once the server can be told.
import { accountRoutes } from '@card-show/core';

import { toProblem } from '../../lib/problem';
import { SIGNED_OUT_TOKENS_KEY as KEY } from '../../services/storage/keys';
import type { TextStorage } from '../../services/storage/types';
import type { AppThunk } from '../types';

const readTokens = async (storage: TextStorage): Promise<string[]> =>
  (await storage.getItem(KEY).catch(() => null))?.split(' ') ?? [];

const writeTokens = (storage: TextStorage, tokens: string[]): Promise<void> =>
  tokens.length > 0 ? storage.setItem(KEY, tokens.join(' ')) : storage.removeItem(KEY);

export async function rememberSignOut(storage: TextStorage, token: string): Promise<void> {
  await writeTokens(storage, [...(await readTokens(storage)), token]);
}

/** Resolves with whether the server now knows of them all. */
export const sendSignOuts =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { transport, storage: { secret } }) => {
    for (const token of await readTokens(secret)) {
      const hasEnded = await transport.request({ route: accountRoutes.signOut, token }).then(
        () => true,
        (error: unknown) => toProblem(error).code === 'UNAUTHENTICATED',
      );
      if (!hasEnded) return false;
      const others = (await readTokens(secret)).filter((other) => other !== token);
      await writeTokens(secret, others);
    }
    return true;
  };
