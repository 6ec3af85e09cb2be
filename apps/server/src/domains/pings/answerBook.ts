import type { AnswerState } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { isAnyOf, listOf } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { vendorEntries } from '../roster/schema';
import { awardAnsweredPing } from '../xp/awards';
import { pingResponses, pings, type PingRow } from './schema';
import { answerColumns, asResponse, statusAt, vendorColumns, type Vendor } from './views';

const { placeholder } = sql;

const lockPings = oncePer((db: Db) =>
  db
    .select({ ping: pings })
    .from(users)
    .innerJoin(pings, eq(pings.collectorId, users.id))
    .where(isAnyOf(pings.id, placeholder('pingIds')))
    .orderBy(users.id, pings.id)
    .for('no key update')
    .prepare('lock_pings'),
);

const findAnswers = oncePer((db: Db) => {
  const lists = ['pingIds', 'vendorIds'].map((name) => listOf('uuid', placeholder(name)));
  return db
    .select({
      ...vendorColumns,
      pingId: sql<string>`asked.ping_id`,
      state: answerColumns,
      isAttending: sql<true | null>`(
        select true from attendances
        where user_id = asked.vendor_id and show_id = asked.show_id and role = 'vendor' and left_at is null)`,
    })
    .from(users)
    .innerJoin(
      sql`(
        select *, (select show_id from pings where id = ping_id)
        from unnest(${sql.join(lists, sql`, `)}) as pair(ping_id, vendor_id) offset 0
      ) as asked`,
      eq(users.id, sql`asked.vendor_id`),
    )
    .leftJoin(vendorEntries, and(eq(vendorEntries.userId, users.id), eq(vendorEntries.showId, sql`asked.show_id`)))
    .leftJoin(pingResponses, and(eq(pingResponses.vendorId, users.id), eq(pingResponses.pingId, sql`asked.ping_id`)))
    .prepare('find_answers');
});

const writeAnswers = oncePer((db: Db) => {
  const counted = db.$with('counted', {}).as(sql`
    update pings set status = next.status, not_count = next."notCount", first_have_at = next."firstHaveAt", rev = next.rev
    from json_to_recordset(${placeholder('pings')}::json) as next(id uuid, status text, "notCount" int, "firstHaveAt" timestamptz, rev int)
    where pings.id = next.id and ${isAnyOf(pings.id, placeholder('pingIds'))}`);
  return db
    .with(counted)
    .insert(pingResponses)
    .select(
      sql`select *, ${placeholder('now')}::timestamptz from json_to_recordset(${placeholder('answers')}::json)
        as next("pingId" uuid, "vendorId" uuid, answer text, price numeric, accepted boolean, rev int)`,
    )
    .onConflictDoUpdate({
      target: [pingResponses.pingId, pingResponses.vendorId],
      set: {
        answer: sql`excluded.answer`,
        price: sql`excluded.price`,
        accepted: sql`excluded.accepted`,
        rev: sql`excluded.rev`,
      },
    })
    .prepare('write_answers');
});

export interface AnswerKey {
  pingId: string;
  vendorId: string;
}

/** A ping and one vendor's answer to it so far. */
export interface HeldAnswer {
  ping: PingRow;
  vendor: Vendor;
  isAttending: boolean;
  state: AnswerState | null;
}

/** Some answers, with their pings and collectors locked until the transaction ends. Revise any of them, then save. */
export class AnswerBook {
  private readonly pings = new Map<string, PingRow>();
  private readonly held = new Map<string, HeldAnswer>();
  private readonly revised = new Set<HeldAnswer>();
  private readonly newlyAnswered: PingRow[] = [];

  private constructor(private readonly transaction: Transaction) {}

  static async open(transaction: Transaction, keys: AnswerKey[]): Promise<AnswerBook> {
    const book = new AnswerBook(transaction);
    const pingIds = keys.map(({ pingId }) => pingId);
    const [locked, answers] = await Promise.all([
      lockPings(transaction.tx).execute({ pingIds }),
      findAnswers(transaction.tx).execute({ pingIds, vendorIds: keys.map(({ vendorId }) => vendorId) }),
    ]);
    for (const { ping } of locked) book.pings.set(ping.id, ping);
    for (const { pingId, state, isAttending, ...vendor } of answers) {
      const ping = book.pings.get(pingId);
      if (ping) book.held.set(pingId + vendor.vendorId, { ping, vendor, state, isAttending: isAttending ?? false });
    }
    return book;
  }

  get({ pingId, vendorId }: AnswerKey): HeldAnswer {
    const held = this.held.get(pingId + vendorId);
    if (held) return held;
    throw this.pings.has(pingId)
      ? new Refusal('NOT_FOUND', "We couldn't find that vendor")
      : new Refusal('NO_SUCH_PING');
  }

  /** Gives an answer its next state under the ping's next `rev`, and tells both sides. A repeat changes nothing. */
  revise(held: HeldAnswer, next: Omit<AnswerState, 'rev'>): AnswerState {
    const { ping, vendor, state: before } = held;
    if (before?.answer === next.answer && before.price === next.price && before.accepted === next.accepted)
      return before;

    const { now, events } = this.transaction;
    ping.rev += 1;
    ping.notCount += Number(next.answer === 'not') - Number(before?.answer === 'not');
    if (next.answer === 'have' && ping.firstHaveAt === null) {
      this.newlyAnswered.push(Object.assign(ping, { status: 'answered', firstHaveAt: now }));
    }
    const state = (held.state = { ...next, rev: ping.rev });
    this.revised.add(held);

    const totals = { status: statusAt(ping, now), notCount: ping.notCount };
    events.emit({ user: ping.collectorId }, 'ping:response', { ...asResponse(ping.id, state, vendor), ...totals });
    events.emit({ user: vendor.vendorId }, 'ping:answered', { pingId: ping.id, myAnswer: state });
    if (state.accepted) events.stale({ users: [ping.collectorId, vendor.vendorId] }, 'deals');
    return state;
  }

  async save(): Promise<void> {
    if (this.revised.size === 0) return;
    const revised = [...this.revised];
    const changed = [...new Set(revised.map(({ ping }) => ping))];
    await writeAnswers(this.transaction.tx).execute({
      now: this.transaction.now,
      pingIds: changed.map(({ id }) => id),
      pings: JSON.stringify(changed, ['id', 'status', 'notCount', 'firstHaveAt', 'rev']),
      answers: JSON.stringify(
        revised.map(({ ping, vendor, state }) => ({ pingId: ping.id, vendorId: vendor.vendorId, ...state })),
      ),
    });
    for (const ping of this.newlyAnswered) await awardAnsweredPing(this.transaction, ping);
  }
}
