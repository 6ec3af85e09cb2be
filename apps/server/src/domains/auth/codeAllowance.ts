import { hash } from 'node:crypto';

import { DAY, MINUTE } from '@card-show/core';

import type { Context } from '../../context/context';
import { findSpentKeys, forgetAttempts, spendAttempt } from '../../db/throttle';
import { Refusal } from '../../lib/refusal';

/**
 * What one email address is sent. Codes are few, since each can be guessed at. Links go on past them, so that a
 * stranger who uses the codes up has only filled the mailbox with ways in.
 */
const ALLOWANCES = {
  emails: { limit: 5, windowMs: 10 * MINUTE },
  codes: { limit: 20, windowMs: DAY },
  linksAlone: { limit: 1, windowMs: 5 * MINUTE },
};
export type AllowanceName = keyof typeof ALLOWANCES;

const keyOf = (name: AllowanceName, email: string): string => `sign-in:${name}:${hash('sha256', email, 'base64url')}`;

const spend = (ctx: Context, name: AllowanceName, email: string, cost = 1): Promise<boolean> =>
  spendAttempt(ctx, keyOf(name, email), ALLOWANCES[name], cost);

const sentEnough = (): Refusal =>
  new Refusal('RATE_LIMITED', 'We emailed that address in the last ten minutes. Use the latest email', undefined, {
    sentEarlier: true,
  });

/** Counts nothing, so that a request is refused before it waits for its turn. */
export async function requireAllowance(ctx: Context, email: string): Promise<void> {
  const usedUp = await Promise.all(
    (['emails', 'linksAlone'] as const).map((name) =>
      findSpentKeys(ctx, [keyOf(name, email)], { ...ALLOWANCES[name], limit: ALLOWANCES[name].limit - 1 }),
    ),
  );
  if (usedUp.flat().length > 0) throw sentEnough();
}

export async function refundAllowance(ctx: Context, email: string, spent: AllowanceName[]): Promise<void> {
  for (const name of spent) await spend(ctx, name, email, -1);
}

/** Counts one email, and returns what it was counted against: it may have a code if that includes `codes`. */
export async function spendAllowance(ctx: Context, email: string): Promise<AllowanceName[]> {
  const take = async (name: AllowanceName): Promise<boolean> =>
    (await spend(ctx, name, email)) || refundAllowance(ctx, email, [name]).then(() => false);
  if (!(await take('emails'))) throw sentEnough();
  for (const name of ['codes', 'linksAlone'] as const) if (await take(name)) return ['emails', name];
  await refundAllowance(ctx, email, ['emails']);
  throw sentEnough();
}

/** Signing in spends every email that was sent, so a second device must be able to ask at once. */
export const renewAllowance = (ctx: Context, email: string): Promise<void> =>
  forgetAttempts(ctx.db, [keyOf('emails', email), keyOf('linksAlone', email)]);
