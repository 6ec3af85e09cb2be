import {
  CONTENT_LIMITS,
  type IsoTime,
  type NewSubmission,
  type ReviewQueue,
  type ReviewStatus,
  type WithClientId,
} from '@card-show/core';
import { and, arrayContains, desc, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import { isAnyOf, only } from '../../../db/columns';
import { createdEarlier } from '../../../db/createdEarlier';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { users } from '../../auth/schema';
import { shows } from '../../shows/schema';
import { accessRequests, submissions, type AccessRequestRow, type SubmissionRow } from '../schema';

export async function findAdminIds(db: Db): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(arrayContains(users.roles, ['admin']));
  return admins.map(({ id }) => id);
}

export async function findReviewQueue(db: Db): Promise<ReviewQueue> {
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
    organizers: await db
      .select({
        id: users.id,
        ...from,
        shows: db.$count(shows, and(eq(shows.organizerId, users.id), ne(shows.status, 'ended'))),
      })
      .from(users)
      .where(arrayContains(users.roles, ['organizer']))
      .orderBy(sql`lower(${users.displayName})`, users.email),
  };
}

const findAccessRequest = batchedLookup(
  (db) =>
    db
      .select({ userId: accessRequests.userId, status: accessRequests.status })
      .from(accessRequests)
      .where(isAnyOf(accessRequests.userId, sql.placeholder('keys')))
      .prepare('access_requests'),
  (row) => row.userId,
);

export async function accessStatus(db: Db, userId: string): Promise<ReviewStatus | null> {
  const [request] = await findAccessRequest(db, userId);
  return request?.status ?? null;
}

export async function putAccessRequest(tx: Db, userId: string, note: string, createdAt: IsoTime): Promise<void> {
  const request = { note, status: 'pending' as const, createdAt };
  await tx
    .insert(accessRequests)
    .values({ ...request, userId })
    .onConflictDoUpdate({ target: accessRequests.userId, set: request });
}

export async function lockAccessRequest(tx: Db, id: string): Promise<AccessRequestRow | undefined> {
  const [request] = await tx.select().from(accessRequests).where(eq(accessRequests.id, id)).for('update');
  return request;
}

export async function setAccessStatus(tx: Db, userId: string, status: ReviewStatus): Promise<void> {
  await tx.update(accessRequests).set({ status }).where(eq(accessRequests.userId, userId));
}

export async function deleteAccessRequest(tx: Db, userId: string): Promise<void> {
  await tx.delete(accessRequests).where(eq(accessRequests.userId, userId));
}

/** Newest first. */
export const findSubmissionsOf = batchedLookup(
  (db) =>
    db
      .select()
      .from(submissions)
      .where(isAnyOf(submissions.userId, sql.placeholder('keys')))
      .orderBy(desc(submissions.createdAt))
      .prepare('own_submissions'),
  (row) => row.userId,
);

export const findPendingSubmissionsOf = (db: Db, userId: string): Promise<SubmissionRow[]> =>
  db
    .select()
    .from(submissions)
    .where(and(eq(submissions.userId, userId), eq(submissions.status, 'pending')));

export const findEarlierSubmission = (tx: Db, userId: string, id?: string): Promise<SubmissionRow | undefined> =>
  createdEarlier(tx, submissions, id, { userId });

export const insertSubmission = async (
  tx: Db,
  submission: WithClientId<NewSubmission> & Pick<SubmissionRow, 'userId' | 'createdAt'>,
): Promise<SubmissionRow> =>
  only(
    await tx
      .insert(submissions)
      .values({ ...submission, status: 'pending' })
      .returning(),
  );

export async function lockSubmission(tx: Db, id: string): Promise<SubmissionRow | undefined> {
  const [submission] = await tx.select().from(submissions).where(eq(submissions.id, id)).for('update');
  return submission;
}

export const updateSubmission = async (tx: Db, id: string, change: Partial<SubmissionRow>): Promise<SubmissionRow> =>
  only(await tx.update(submissions).set(change).where(eq(submissions.id, id)).returning());

/** Submitted shows, and the request for organizer access. */
export async function forgetApplicationsOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(submissions).where(eq(submissions.userId, userId));
  await deleteAccessRequest(tx, userId);
}
