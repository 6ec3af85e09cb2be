import { RateLimiterMemory } from 'rate-limiter-flexible';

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
  /** In each server process. More people can open the link, and wait their turn to follow it. */
  socketsPerTableLink: 2000,
  /** A larger message closes the connection. Smaller ones are held to each command's own limits. */
  socketFrameBytes: 1_000_000,
  /** Requests and commands together, in each server process. */
  perAccountPerMinute: 3000,
  /** Without a login. A hall of 5,000 shares one Wi-Fi address, so past this only its busy connections are refused. */
  perAddressPerMinute: 60_000,
  perConnectionPerMinute: 120,
  /** A further sign-in ends the one that has gone unused for longest. */
  sessionsPerAccount: 50,
  /** Sends that were settled as not sent. Each id is kept for a day. */
  abandonedPingsPerAccount: 200,
} as const;

const limiters = oncePer(() => ({
  account: new RateLimiterMemory({ points: LIMITS.perAccountPerMinute, duration: 60 }),
  address: new RateLimiterMemory({ points: LIMITS.perAddressPerMinute, duration: 60 }),
  connection: new RateLimiterMemory({ points: LIMITS.perConnectionPerMinute, duration: 60 }),
}));

const isWithin = async (limiter: RateLimiterMemory, key: string): Promise<boolean> =>
  (await limiter.penalty(key)).consumedPoints <= limiter.points;

export async function countRequest(server: object, userId: string): Promise<void> {
  if (!(await isWithin(limiters(server).account, userId))) throw new Refusal('RATE_LIMITED');
}

export async function countAnonymousRequest(server: object, address: string, port: number | undefined): Promise<void> {
  if (await isWithin(limiters(server).address, address)) return;
  if (!(await isWithin(limiters(server).connection, `${address} ${port}`))) throw new Refusal('RATE_LIMITED');
}
