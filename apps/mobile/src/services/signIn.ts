import { CODE_LIFETIME_MS, signInRoutes, type RouteInput, type RouteReply } from '@card-show/core/basics';

import type { Transport } from './network/transport';
import { AWAITED_CODE_KEY, TOKEN_KEY } from './storage/keys';
import type { TextStorage } from './storage/types';

type Verify = typeof signInRoutes.verifyCode;

/** Signing in needs no store, so that a browser can offer it before the rest of the app has arrived. */
export interface SignIn {
  requestCode(email: string): Promise<void>;
  /** The email whose code is still good. A phone may close the app while its owner reads their mail. */
  awaitedEmail(): Promise<string | null>;
  stopAwaiting(): Promise<void>;
  verifyCode(body: RouteInput<Verify>['body']): Promise<void>;
}

interface Device {
  transport: Transport;
  storage: { secret: TextStorage; small: TextStorage };
}

export function createSignIn({ transport, storage }: Device, onSignedIn: (token: string) => void): SignIn {
  const stopAwaiting = (): Promise<void> => storage.small.removeItem(AWAITED_CODE_KEY);
  return {
    stopAwaiting,

    async requestCode(email) {
      await transport.request({ route: signInRoutes.requestCode, body: { email } });
      await storage.small.setItem(AWAITED_CODE_KEY, JSON.stringify({ email, askedAt: Date.now() }));
    },

    async awaitedEmail() {
      const stored = await storage.small.getItem(AWAITED_CODE_KEY).catch(() => null);
      if (!stored) return null;
      const { email, askedAt } = JSON.parse(stored) as { email: string; askedAt: number };
      return Date.now() - askedAt < CODE_LIFETIME_MS ? email : null;
    },

    async verifyCode(body) {
      const { token } = (await transport.request({ route: signInRoutes.verifyCode, body })) as RouteReply<Verify>;
      await storage.secret.setItem(TOKEN_KEY, token);
      await stopAwaiting();
      onSignedIn(token);
    },
  };
}
