import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { MINUTE } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { Context } from '../../context/context';
import { spendAttempt } from '../../db/throttle';
import { Refusal } from '../../lib/refusal';

export const WRONG_PASSCODES = { limit: 10, windowMs: 10 * MINUTE };

const derive = promisify<string, string, number, Buffer>(scrypt);
const KEY_BYTES = 32;

export async function hashPasscode(passcode: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return `${salt}.${(await derive(passcode, salt, KEY_BYTES)).toString('base64url')}`;
}

// The hash is slow on purpose, and every vendor at a show types the same passcode.
const recentKeys = new LRUCache<string, Promise<Buffer>, { passcode: string; salt: string }>({
  max: 1000,
  ttl: MINUTE,
  ttlAutopurge: true,
  memoMethod: (_key, _stale, { context }) => derive(context.passcode, context.salt, KEY_BYTES),
});

async function isPasscode(passcode: string, hash: string): Promise<boolean> {
  const [salt = '', key = ''] = hash.split('.');
  const derived = await recentKeys.memo(`${salt}.${passcode}`, { context: { passcode, salt } });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

/** Counts the guess before checking it, so that a burst gets no more tries than a slow series. A right one is given back. */
export async function provePasscode(
  ctx: Context,
  { showId, userId, passcode, hash }: { showId: string; userId: string; passcode: string; hash: string },
): Promise<void> {
  const key = `passcode:${showId}:${userId}`;
  if (!(await spendAttempt(ctx, key, WRONG_PASSCODES))) {
    throw new Refusal('RATE_LIMITED', 'Too many wrong passcodes. Try again in 10 minutes, or request approval');
  }
  if (!(await isPasscode(passcode, hash))) {
    const message = "That passcode isn't right. Check it with the organizer";
    throw new Refusal('PASSCODE_REQUIRED', message, { passcode: message });
  }
  await spendAttempt(ctx, key, WRONG_PASSCODES, -1);
}
