import { isLiveStatus, type AnswerState } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import type { Db } from '../db/database';
import { oncePer, type Actor, type Context, type Work } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { requireAttendance } from '../shows/attendance';
import { awardAnsweredPing } from '../xp/awards';
import { pingResponses, pings, type PingRow } from './schema';
import { answerColumns, asResponse, statusAt, vendorColumns, type Vendor } from './views';

const { placeholder } = sql;

const lockPing = oncePer((db: Db) =>
  db
    .select({ ping: pings })
    .from(users)
    .innerJoin(pings, eq(pings.collectorId, users.id))
    .where(eq(pings.id, placeholder('pingId')))
    .for('no key update')
    .prepare('lock_ping'),
);

const findAnswer = oncePer((db: Db) =>
  db
    .select({ ...vendorColumns, state: answerColumns })
    .from(users)
    .leftJoin(vendorEntries, and(eq(vendorEntries.userId, users.id), eq(vendorEntries.showId, placeholder('showId'))))
    .leftJoin(pingResponses, and(eq(pingResponses.vendorId, users.id), eq(pingResponses.pingId, placeholder('pingId'))))
    .where(eq(users.id, placeholder('vendorId')))
    .prepare('find_answer'),
);

const writeAnswer = oncePer((db: Db) => {
  const value = (name: string) => sql`${placeholder(name)}`;
  const state = { answer: value('answer'), price: value('price'), accepted: value('accepted'), rev: value('rev') };
  const counted = db.$with('counted').as(
    db
      .update(pings)
      .set({
        status: value('status'),
        notCount: value('notCount'),
        firstHaveAt: value('firstHaveAt'),
        rev: value('rev'),
      })
      .where(eq(pings.id, placeholder('pingId'))),
  );
  return db
    .with(counted)
    .insert(pingResponses)
    .values({ ...state, pingId: value('pingId'), vendorId: value('vendorId'), createdAt: value('now') })
    .onConflictDoUpdate({ target: [pingResponses.pingId, pingResponses.vendorId], set: state })
    .prepare('write_answer');
});

/** A ping and one vendor's answer to it so far, held until the transaction ends. */
export interface HeldAnswer {
  ping: PingRow;
  vendor: Vendor;
  state: AnswerState | null;
}

/** Locks the collector and then the ping. */
export async function holdAnswer(tx: Db, pingId: string, vendorId: string): Promise<HeldAnswer> {
  const [{ ping } = {}] = await lockPing(tx).execute({ pingId });
  if (!ping) throw new Refusal('NO_SUCH_PING');
  const [found] = await findAnswer(tx).execute({ pingId, vendorId, showId: ping.showId });
  if (!found) throw new Refusal('NOT_FOUND', "We couldn't find that vendor");
  return { ping, vendor: found, state: found.state };
}

/** Stores an answer's next state under the ping's next `rev`, and tells both sides. A repeat changes nothing. */
export async function reviseAnswer(work: Work, held: HeldAnswer, next: Omit<AnswerState, 'rev'>): Promise<AnswerState> {
  const { ping, vendor, state: before } = held;
  if (before?.answer === next.answer && before.price === next.price && before.accepted === next.accepted) return before;

  const { now } = work;
  const { vendorId } = vendor;
  const state = { ...next, rev: ping.rev + 1 };
  const isFirstHave = next.answer === 'have' && ping.firstHaveAt === null;
  const status = isFirstHave ? 'answered' : ping.status;
  const notCount = ping.notCount + Number(next.answer === 'not') - Number(before?.answer === 'not');
  const firstHaveAt = isFirstHave ? now : ping.firstHaveAt;
  await writeAnswer(work.tx).execute({ ...state, pingId: ping.id, vendorId, now, status, notCount, firstHaveAt });

  work.events.emit({ user: ping.collectorId }, 'ping:response', {
    ...asResponse(ping.id, state, vendor),
    status: statusAt({ ...ping, status }, now),
    notCount,
  });
  work.events.emit({ user: vendorId }, 'ping:answered', { pingId: ping.id, myAnswer: state });
  if (state.accepted) work.events.stale({ users: [ping.collectorId, vendorId] }, 'deals');
  if (isFirstHave) await awardAnsweredPing(work, ping);
  return state;
}

/** Gives, changes or withdraws a vendor's answer while the ping lives. */
export function answerPing(
  ctx: Context,
  actor: Actor,
  { pingId, answer, price }: { pingId: string; answer: AnswerState['answer']; price?: number | null },
): Promise<AnswerState> {
  return ctx.transact(async (work) => {
    const held = await holdAnswer(work.tx, pingId, actor.id);
    if (held.ping.collectorId === actor.id) throw new Refusal('OWN_PING');
    await requireAttendance(work.tx, actor.id, held.ping.showId, 'vendor');
    if (!isLiveStatus(statusAt(held.ping, work.now))) throw new Refusal('PING_OVER');
    if (answer === 'withdrawn' && !held.state) throw new Refusal('NO_ANSWER');
    const accepted = held.state?.accepted ?? false;
    return reviseAnswer(work, held, { answer, price: answer === 'have' ? (price ?? null) : null, accepted });
  });
}
