import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import { oncePer } from './oncePer';
import { Refusal } from './refusal';

export const LIMITS = {
  jsonBodyBytes: 1_000_000,
  /** Routes without a login take an email and a code, at most. */
  publicBodyBytes: 4000,
  /** The bodies of requests that are still arriving or running, in each server process. */
  bodyBytesPerAccount: 35_000_000,
  bodyBytesPerServer: 350_000_000,
  /** A body that brings fewer bytes in this time has stalled. */
  bodyProgress: { bytes: 4000, seconds: 20 },
  /** In each server process. */
  socketsPerAccount: 20,
  /** A larger message closes the connection. Smaller ones are held to each command's own limits. */
  socketFrameBytes: 1_000_000,
  /** Requests and commands together, in each server process. */
  perAccountPerMinute: 3000,
  /** Routes without a login only. A hall of 5,000 signs in from one Wi-Fi address. */
  perAddressPerMinute: 60_000,
} as const;

const limiters = oncePer(() => ({
  account: new RateLimiterMemory({ points: LIMITS.perAccountPerMinute, duration: 60 }),
  address: new RateLimiterMemory({ points: LIMITS.perAddressPerMinute, duration: 60 }),
}));

export async function countRequest(server: object, by: 'account' | 'address', key: string): Promise<void> {
  const limiter = limiters(server)[by];
  await limiter.consume(key).catch((error: unknown) => {
    throw error instanceof RateLimiterRes ? new Refusal('RATE_LIMITED') : error;
  });
}
