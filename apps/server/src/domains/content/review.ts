import { DAY, type Decision, type ReviewQueue, type ReviewStatus } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { spendAttempt } from '../../db/throttle';
import { Refusal } from '../../lib/refusal';
import { requireRole } from '../auth';
import { postMessage } from '../messages';
import { findAdminIds, findReviewQueue } from './queries/applications';

const APPLICATIONS = { limit: 20, windowMs: DAY };

/** Each application notifies every admin, so a person may make only so many a day. */
export async function countApplication(ctx: Context, actor: Actor): Promise<void> {
  if (!(await spendAttempt(ctx, `apply:${actor.id}`, APPLICATIONS)))
    throw new Refusal('RATE_LIMITED', `You can send at most ${APPLICATIONS.limit} requests a day`);
}

export async function askAdmins(
  transaction: Transaction,
  actor: Actor,
  words: { title: string; body: string },
): Promise<void> {
  const ids = await findAdminIds(transaction.tx);
  for (const user of ids)
    await postMessage(transaction, { user }, { ...words, showId: null, kind: 'review', fromId: actor.id });
}

export async function tellApplicant(
  transaction: Transaction,
  userId: string,
  words: { title: string; body: string; showId: string | null },
): Promise<void> {
  await postMessage(transaction, { user: userId }, { ...words, kind: 'platform' });
  transaction.events.changed('applications', userId);
}

/** The application, unless it is missing, was decided the other way, or is no longer what the admin saw. */
export function decidable<Row extends { status: ReviewStatus }>(
  row: Row | undefined,
  { status, seen = {} }: Decision,
): Row {
  if (!row) throw new Refusal('NOT_FOUND');
  if (row.status !== 'pending' && row.status !== status) throw new Refusal('ALREADY_DECIDED');
  if (Object.entries(seen).some(([field, value]) => row[field as keyof Row] !== value))
    throw new Refusal('APPLICATION_CHANGED');
  return row;
}

export async function readReviewQueue({ db }: Context, actor: Actor): Promise<ReviewQueue> {
  requireRole(actor, 'admin');
  return findReviewQueue(db);
}
