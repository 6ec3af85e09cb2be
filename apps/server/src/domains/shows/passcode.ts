import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import { MINUTE } from '@card-show/core';
import { LRUCache } from 'lru-cache';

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

export async function isPasscode(passcode: string, hash: string): Promise<boolean> {
  const [salt = '', key = ''] = hash.split('.');
  const derived = await recentKeys.memo(`${salt}.${passcode}`, { context: { passcode, salt } });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
