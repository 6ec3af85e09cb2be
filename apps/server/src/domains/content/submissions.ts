import { CONTENT_LIMITS, type Decision, type NewSubmission, type Submission } from '@card-show/core';
import { and, desc, eq, sql } from 'drizzle-orm';

import { grantRole, lockPeople, requireRole } from '../auth';
import { isAnyOf, only } from '../../db/columns';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { insertShow } from '../shows';
import { askAdmins, countApplication, decidable, tellApplicant } from './review';
import { accessRequests, submissions } from './schema';

/** What a submission does not say. Its organizer sets these before publishing. */
const DRAFT_DEFAULTS = { status: 'draft', currency: 'USD', lat: 0, lng: 0, radiusM: 200 } as const;

export async function submitShow(ctx: Context, actor: Actor, show: NewSubmission): Promise<{ id: string }> {
  if (show.endsAt <= ctx.now()) throw Refusal.field('endsAt', 'That date has passed');
  await countApplication(ctx, actor);
  return ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, actor.id);
    const pending = await transaction.tx
      .select()
      .from(submissions)
      .where(and(eq(submissions.userId, actor.id), eq(submissions.status, 'pending')));
    // Sent again, as after a time-out or to mend the details, it replaces the one that is waiting.
    const same = pending.find(({ name, startsAt }) => name === show.name && startsAt === show.startsAt);
    if (same)
      return only(await transaction.tx.update(submissions).set(show).where(eq(submissions.id, same.id)).returning());
    if (pending.length >= CONTENT_LIMITS.pendingSubmissions) throw new Refusal('TOO_MANY_SUBMISSIONS');

    await askAdmins(transaction, actor, { title: 'A show was submitted', body: `${show.name}, at ${show.venue}` });
    const submission = { ...show, userId: actor.id, status: 'pending' as const, createdAt: transaction.now };
    return only(await transaction.tx.insert(submissions).values(submission).returning());
  });
}

const findSubmissions = sharedLookup(
  (db) =>
    db
      .select()
      .from(submissions)
      .where(isAnyOf(submissions.userId, sql.placeholder('keys')))
      .orderBy(desc(submissions.createdAt))
      .prepare('own_submissions'),
  (row) => row.userId,
);

export const listMySubmissions = async ({ db }: Context, actor: Actor): Promise<Submission[]> =>
  (await findSubmissions(db, actor.id)).slice(0, CONTENT_LIMITS.listed);

async function createDraft(transaction: Transaction, submission: typeof submissions.$inferSelect): Promise<string> {
  const { userId, name, venue, startsAt, endsAt, timeZone } = submission;
  await grantRole(transaction, userId, 'organizer');
  await transaction.tx.update(accessRequests).set({ status: 'approved' }).where(eq(accessRequests.userId, userId));
  const settings = { ...DRAFT_DEFAULTS, name, venue, startsAt, endsAt, timeZone };
  return (await insertShow(transaction.tx, { ...settings, organizerId: userId })).id;
}

export function decideSubmission(
  ctx: Context,
  actor: Actor,
  id: string,
  status: Decision,
): Promise<{ showId: string | null }> {
  requireRole(actor, 'admin');
  return ctx.transact(async (transaction) => {
    const [found] = await transaction.tx.select().from(submissions).where(eq(submissions.id, id)).for('update');
    const submission = decidable(found, status);
    if (submission.status === status) return submission;

    const showId = status === 'approved' ? await createDraft(transaction, submission) : null;
    await transaction.tx.update(submissions).set({ status, showId }).where(eq(submissions.id, id));
    const words = showId
      ? { title: `${submission.name} is approved`, body: 'Set its location in the Organizer Portal, then publish it.' }
      : { title: `${submission.name} was not approved`, body: 'You can submit it again with more detail.' };
    await tellApplicant(transaction, submission.userId, { ...words, showId });
    return { showId };
  });
}
