import { SECOND, type PingStatus } from '@card-show/core';
import { and, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';

import type { Actor, Context, Job, Transaction } from '../../context/context';
import { isAnyOf } from '../../db/columns';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { hasLiveStatus, pings } from './schema';

/** Ends the live pings that fit `where`, and returns them. One whose time is up counts as expired, whoever gets to it first. */
async function finish(
  { tx, now, events }: Transaction,
  where: SQL | undefined,
  announce = true,
): Promise<{ status: PingStatus }[]> {
  const ended = await tx
    .update(pings)
    .set({
      status: sql`case when ${lte(pings.expiresAt, now)} then 'expired' else 'closed' end`,
      rev: sql`${pings.rev} + 1`,
    })
    .where(and(hasLiveStatus, where))
    .returning({ id: pings.id, showId: pings.showId, collectorId: pings.collectorId, status: pings.status });
  for (const { id, showId, collectorId, status } of announce ? ended : []) {
    const name = status === 'expired' ? 'ping:expired' : 'ping:closed';
    events.emit([{ vendors: showId }, { user: collectorId }], name, { pingId: id });
  }
  return ended;
}

/** Closes one collector's pings at a show, or, silently, everyone's when the show ends. */
export const closePingsAt = (transaction: Transaction, showId: string, collectorId?: string): Promise<unknown> =>
  collectorId
    ? finish(transaction, and(eq(pings.showId, showId), eq(pings.collectorId, collectorId)))
    : finish(transaction, eq(pings.showId, showId), false);

/** Closes a ping for its collector. Closing it again changes nothing. */
export async function closeOwnPing(
  transaction: Transaction,
  collectorId: string,
  pingId: string,
): Promise<{ status: PingStatus }> {
  const [ended] = await finish(transaction, and(eq(pings.id, pingId), eq(pings.collectorId, collectorId)));
  if (ended) return { status: ended.status };
  const [ping] = await transaction.tx.select().from(pings).where(eq(pings.id, pingId));
  if (!ping) throw new Refusal('NO_SUCH_PING');
  if (ping.collectorId !== collectorId) throw new Refusal('NOT_YOUR_PING');
  return { status: ping.status };
}

export const closePing = (ctx: Context, actor: Actor, pingId: string): Promise<{ status: PingStatus }> =>
  ctx.transact((transaction) => closeOwnPing(transaction, actor.id, pingId));

export const expirePings: Job = {
  name: 'expire pings',
  everyMs: SECOND,
  run: (ctx) =>
    ctx.transact((transaction) => {
      const due = transaction.tx
        .select({ id: pings.id })
        .from(pings)
        .where(and(hasLiveStatus, lte(pings.expiresAt, transaction.now)))
        .for('no key update', { skipLocked: true });
      return finish(transaction, inArray(pings.id, due));
    }),
};

/** For people who leave a show. */
export async function closePingsOf(transaction: Transaction, showId: string, collectorIds: string[]): Promise<void> {
  await finish(transaction, and(eq(pings.showId, showId), isAnyOf(pings.collectorId, collectorIds)));
}

/** For an account that is being deleted. The pings stay, without their notes, since other people's deals rest on them. */
export async function forgetPingsOf(tx: Db, userId: string): Promise<void> {
  await tx
    .update(pings)
    .set({ note: null })
    .where(and(eq(pings.collectorId, userId), isNotNull(pings.note)));
}
