import type { Decision } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { grantRole, lockPeople, requireRole, revokeRole } from '../auth';
import {
  accessStatus,
  deleteAccessRequest,
  lockAccessRequest,
  putAccessRequest,
  setAccessStatus,
} from './queries/applications';
import { askAdmins, countApplication, decidable, tellApplicant } from './review';

const VERDICTS = {
  approved: { title: 'You are an organizer', body: 'Open the Organizer Portal in Settings to set up your show.' },
  rejected: { title: 'Organizer access was not granted', body: 'You can ask again in Settings, with more detail.' },
} as const;

/** A person has one request. Asking again changes its note, or reopens it. */
export async function requestAccess(ctx: Context, actor: Actor, note: string): Promise<void> {
  if (actor.roles.includes('organizer')) throw new Refusal('ALREADY_ORGANIZER');
  await countApplication(ctx, actor);
  await ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, actor.id);
    if ((await accessStatus(transaction.tx, actor.id)) !== 'pending')
      await askAdmins(transaction, actor, { title: 'Someone asks for organizer access', body: note });
    await putAccessRequest(transaction.tx, actor.id, note, transaction.now);
    transaction.events.changed('applications', actor.id);
  });
}

export function decideAccess(ctx: Context, actor: Actor, id: string, decision: Decision): Promise<void> {
  requireRole(actor, 'admin');
  return ctx.transact(async (transaction) => {
    const request = decidable(await lockAccessRequest(transaction.tx, id), decision);
    const { status } = decision;
    if (request.status === status) return;
    await setAccessStatus(transaction.tx, request.userId, status);
    if (status === 'approved') await grantRole(transaction, request.userId, 'organizer');
    await tellApplicant(transaction, request.userId, { ...VERDICTS[status], showId: null });
  });
}

/** The person is told, and may ask again. */
export async function revokeAccess(transaction: Transaction, userId: string): Promise<void> {
  if (!(await revokeRole(transaction, userId, 'organizer'))) return;
  await deleteAccessRequest(transaction.tx, userId);
  const news = { title: 'Your organizer access was taken back', body: 'You can ask for it again in Settings.' };
  await tellApplicant(transaction, userId, { ...news, showId: null });
}
