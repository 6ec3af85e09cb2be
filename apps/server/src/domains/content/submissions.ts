import { CONTENT_LIMITS, type Decision, type NewSubmission, type Submission, type WithClientId } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { grantRole, lockPeople, requireRole } from '../auth';
import { insertShow } from '../shows';
import {
  findEarlierSubmission,
  findPendingSubmissionsOf,
  findSubmissionsOf,
  insertSubmission,
  lockSubmission,
  setAccessStatus,
  updateSubmission,
} from './queries/applications';
import { askAdmins, countApplication, decidable, tellApplicant } from './review';
import type { SubmissionRow } from './schema';

/** What a submission does not say. Its organizer sets these before publishing. */
const DRAFT_DEFAULTS = { status: 'draft', currency: 'USD', lat: 0, lng: 0, radiusM: 200 } as const;

export async function submitShow(
  ctx: Context,
  actor: Actor,
  { id, ...show }: WithClientId<NewSubmission>,
): Promise<{ id: string }> {
  if (show.endsAt <= ctx.now()) throw Refusal.field('endsAt', 'That date has passed');
  await countApplication(ctx, actor);
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    await lockPeople(tx, actor.id);
    const earlier = await findEarlierSubmission(tx, actor.id, id);
    if (earlier) return earlier;
    transaction.events.changed('applications', actor.id);
    const pending = await findPendingSubmissionsOf(tx, actor.id);
    // Sent again to mend the details, it replaces the one that is waiting.
    const same = pending.find(({ name, startsAt }) => name === show.name && startsAt === show.startsAt);
    if (same) return updateSubmission(tx, same.id, show);
    if (pending.length >= CONTENT_LIMITS.pendingSubmissions) throw new Refusal('TOO_MANY_SUBMISSIONS');

    await askAdmins(transaction, actor, { title: 'A show was submitted', body: `${show.name}, at ${show.venue}` });
    return insertSubmission(tx, { ...show, id, userId: actor.id, createdAt: now });
  });
}

export const listMySubmissions = async ({ db }: Context, actor: Actor): Promise<Submission[]> =>
  (await findSubmissionsOf(db, actor.id)).slice(0, CONTENT_LIMITS.listed);

async function createDraft(transaction: Transaction, submission: SubmissionRow): Promise<string> {
  const { userId, name, venue, startsAt, endsAt, timeZone } = submission;
  await grantRole(transaction, userId, 'organizer');
  await setAccessStatus(transaction.tx, userId, 'approved');
  const settings = { ...DRAFT_DEFAULTS, name, venue, startsAt, endsAt, timeZone };
  const { id } = await insertShow(transaction.tx, { ...settings, organizerId: userId });
  transaction.events.changed('showSettings', id);
  return id;
}

export function decideSubmission(
  ctx: Context,
  actor: Actor,
  id: string,
  decision: Decision,
): Promise<{ showId: string | null }> {
  requireRole(actor, 'admin');
  return ctx.transact(async (transaction) => {
    const submission = decidable(await lockSubmission(transaction.tx, id), decision);
    const { status } = decision;
    if (submission.status === status) return submission;

    const showId = status === 'approved' ? await createDraft(transaction, submission) : null;
    await updateSubmission(transaction.tx, id, { status, showId });
    const words = showId
      ? { title: `${submission.name} is approved`, body: 'Set its location in the Organizer Portal, then publish it.' }
      : { title: `${submission.name} was not approved`, body: 'You can submit it again with more detail.' };
    await tellApplicant(transaction, submission.userId, { ...words, showId });
    return { showId };
  });
}
