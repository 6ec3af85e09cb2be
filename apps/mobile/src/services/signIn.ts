import {
  CODE_LIFETIME_MS,
  signInRoutes,
  type CodeRequest,
  type CodeRequestStatus,
  type RouteInput,
  type RouteReply,
} from '@card-show/core/basics';

import { toProblem } from '../lib/problem/basics';
import type { Transport } from './network/transport';
import { AWAITED_CODE_KEY, TOKEN_KEY } from './storage/keys';
import type { TextStorage } from './storage/types';

type Verify = typeof signInRoutes.verifyCode;

export interface AwaitedCode extends CodeRequest {
  email: string;
  askedAt: number;
  /** The address has had all the emails that it may for now. */
  sentEarlier?: true;
}

/** Signing in needs no store, so that a browser can offer it before the rest of the app has arrived. */
export interface SignIn {
  requestCode(email: string): Promise<AwaitedCode>;
  readEmailStatus(waitingId: string): Promise<CodeRequestStatus>;
  /** The request whose code is still good. A phone may close the app while its owner reads their mail. */
  awaitedCode(): Promise<AwaitedCode | null>;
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
      const reply = await transport
        .request({ route: signInRoutes.requestCode, body: { email } })
        .catch((error: unknown) => {
          const { details = {} } = toProblem(error);
          if ('sentEarlier' in details) return details;
          throw error;
        });
      const awaited = { ...(reply as CodeRequest), email, askedAt: Date.now() };
      await storage.small.setItem(AWAITED_CODE_KEY, JSON.stringify(awaited));
      return awaited;
    },

    readEmailStatus: (id) =>
      transport.request({ route: signInRoutes.codeRequest, params: { id } }) as Promise<CodeRequestStatus>,

    async awaitedCode() {
      const stored = await storage.small.getItem(AWAITED_CODE_KEY).catch(() => null);
      if (!stored) return null;
      const awaited = JSON.parse(stored) as AwaitedCode;
      return Date.now() - awaited.askedAt < CODE_LIFETIME_MS ? awaited : null;
    },

    async verifyCode(body) {
      const { token } = (await transport.request({ route: signInRoutes.verifyCode, body })) as RouteReply<Verify>;
      await storage.secret.setItem(TOKEN_KEY, token);
      await stopAwaiting();
      onSignedIn(token);
    },
  };
}
