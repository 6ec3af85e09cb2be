import type { Decision, ReviewStatus } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { grantRole, lockPeople, requireRole } from '../auth';
import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { askAdmins, countApplication, decidable, tellApplicant } from './review';
import { accessRequests } from './schema';

const VERDICTS = {
  approved: { title: 'You are an organizer', body: 'Open the Organizer Portal in Settings to set up your show.' },
  rejected: { title: 'Organizer access was not granted', body: 'You can ask again in Settings, with more detail.' },
} as const;

const findRequest = sharedLookup(
  (db) =>
    db
      .select({ userId: accessRequests.userId, status: accessRequests.status })
      .from(accessRequests)
      .where(isAnyOf(accessRequests.userId, sql.placeholder('keys')))
      .prepare('access_requests'),
  (row) => row.userId,
);

export async function accessStatus(db: Db, userId: string): Promise<ReviewStatus | null> {
  const [request] = await findRequest(db, userId);
  return request?.status ?? null;
}

/** A person has one request. Asking again changes its note, or reopens it. */
export async function requestAccess(ctx: Context, actor: Actor, note: string): Promise<void> {
  if (actor.roles.includes('organizer')) throw new Refusal('ALREADY_ORGANIZER');
  await countApplication(ctx, actor);
  await ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, actor.id);
    if ((await accessStatus(transaction.tx, actor.id)) !== 'pending')
      await askAdmins(transaction, actor, { title: 'Someone asks for organizer access', body: note });
    const request = { note, status: 'pending' as const, createdAt: transaction.now };
    await transaction.tx
      .insert(accessRequests)
      .values({ ...request, userId: actor.id })
      .onConflictDoUpdate({ target: accessRequests.userId, set: request });
  });
}

export function decideAccess(ctx: Context, actor: Actor, id: string, status: Decision): Promise<void> {
  requireRole(actor, 'admin');
  return ctx.transact(async (transaction) => {
    const [found] = await transaction.tx.select().from(accessRequests).where(eq(accessRequests.id, id)).for('update');
    const request = decidable(found, status);
    if (request.status === status) return;
    await transaction.tx.update(accessRequests).set({ status }).where(eq(accessRequests.id, id));
    if (status === 'approved') await grantRole(transaction, request.userId, 'organizer');
    await tellApplicant(transaction, request.userId, { ...VERDICTS[status], showId: null });
  });
}
