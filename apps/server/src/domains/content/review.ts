import { CONTENT_LIMITS, DAY, type Decision, type ReviewQueue, type ReviewStatus } from '@card-show/core';
import { arrayContains, eq, getTableColumns } from 'drizzle-orm';

import { users } from '../auth/schema';
import { requireRole } from '../auth';
import { spendAttempt } from '../../db/throttle';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { postMessage } from '../messages';
import { accessRequests, submissions } from './schema';

const APPLICATIONS = { limit: 20, windowMs: DAY };

async function adminIds({ tx }: Transaction): Promise<string[]> {
  const admins = await tx
    .select({ id: users.id })
    .from(users)
    .where(arrayContains(users.roles, ['admin']));
  return admins.map(({ id }) => id);
}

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
  const ids = await adminIds(transaction);
  for (const user of ids)
    await postMessage(transaction, { user }, { ...words, showId: null, kind: 'review', fromId: actor.id });
  transaction.events.stale({ users: ids }, 'admin');
}

export async function tellApplicant(
  transaction: Transaction,
  userId: string,
  words: { title: string; body: string; showId: string | null },
): Promise<void> {
  await postMessage(transaction, { user: userId }, { ...words, kind: 'platform' });
  transaction.events.stale({ user: userId }, 'content', 'shows');
  transaction.events.stale({ users: await adminIds(transaction) }, 'admin');
}

/** The application, unless it is missing or was decided the other way. The same decision may be repeated. */
export function decidable<Row extends { status: ReviewStatus }>(row: Row | undefined, decision: Decision): Row {
  if (!row) throw new Refusal('NOT_FOUND');
  if (row.status !== 'pending' && row.status !== decision) throw new Refusal('ALREADY_DECIDED');
  return row;
}

export async function readReviewQueue({ db }: Context, actor: Actor): Promise<ReviewQueue> {
  requireRole(actor, 'admin');
  const from = { displayName: users.displayName, email: users.email };
  return {
    submissions: await db
      .select({ ...getTableColumns(submissions), from })
      .from(submissions)
      .innerJoin(users, eq(users.id, submissions.userId))
      .where(eq(submissions.status, 'pending'))
      .orderBy(submissions.createdAt)
      .limit(CONTENT_LIMITS.listed),
    accessRequests: await db
      .select({ id: accessRequests.id, note: accessRequests.note, from })
      .from(accessRequests)
      .innerJoin(users, eq(users.id, accessRequests.userId))
      .where(eq(accessRequests.status, 'pending'))
      .orderBy(accessRequests.createdAt)
      .limit(CONTENT_LIMITS.listed),
  };
}
