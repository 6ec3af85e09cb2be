import { createHmac, randomInt, randomUUID } from 'node:crypto';

import { addMs, CODE_LIFETIME_MS, MINUTE } from '@card-show/core';

import type { Context, Job } from '../../context/context';
import { renewAllowance } from './codeAllowance';
import { deleteExpiredRequests } from './queries/codeRequests';
import { countTry, deleteCodesOf, deleteExpiredCodes, findLinkCodes, upsertCodes } from './queries/codes';

const CODE_RULES = {
  lifetimeMs: CODE_LIFETIME_MS,
  tries: 5,
  /** Longer than the wait for another email, so that a mailbox is never without a way in. */
  linkLifetimeMs: 30 * MINUTE,
  /** 131 bits, so tries at it need no counting. */
  linkLetters: 28,
} as const;

/** A short code is typed. A long one travels in the email's link. */
export interface Code {
  id: string;
  text: string;
  isLink: boolean;
}

const hashOf = (id: string, text: string): string => createHmac('sha256', id).update(text).digest('base64url');

/** From 1, since 000000 is local mode's code. */
export const makeShortCode = (): Code => ({
  id: randomUUID(),
  text: String(randomInt(1, 1_000_000)).padStart(6, '0'),
  isLink: false,
});

export const makeLinkCode = (): Code => ({
  id: randomUUID(),
  text: Array.from({ length: CODE_RULES.linkLetters }, () => randomInt(10, 36).toString(36).toUpperCase()).join(''),
  isLink: true,
});

/** Their lives start now. Codes that are stored already keep their count of tries. */
export function storeCodes(ctx: Context, email: string, codes: Code[]): Promise<void> {
  const rows = codes.map(({ id, text, isLink }) => {
    const expiresAt = addMs(ctx.now(), isLink ? CODE_RULES.linkLifetimeMs : CODE_RULES.lifetimeMs);
    return { id, email, isLink, hash: hashOf(id, text), expiresAt };
  });
  return upsertCodes(ctx.db, rows);
}

/** Mail can be slow, so an earlier code still works after another is asked for. A try counts against all short ones. */
export async function redeemCode(ctx: Context, email: string, text: string): Promise<boolean> {
  const live = await (text.length === CODE_RULES.linkLetters
    ? findLinkCodes(ctx.db, email, ctx.now())
    : countTry(ctx.db, { email, now: ctx.now(), maxTries: CODE_RULES.tries }));
  const right = live.find(({ id, hash }) => hash === hashOf(id, text));
  if (!right) return false;
  const [used] = await Promise.all([deleteCodesOf(ctx.db, email), renewAllowance(ctx, email)]);
  return used.some(({ id }) => id === right.id);
}

export const forgetOldCodes: Job = {
  name: 'forget old sign-in codes',
  everyMs: MINUTE,
  run: (ctx) => Promise.all([deleteExpiredCodes(ctx.db, ctx.now()), deleteExpiredRequests(ctx.db, ctx.now())]),
};
