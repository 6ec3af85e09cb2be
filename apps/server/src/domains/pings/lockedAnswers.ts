import type { AnswerState } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { awardAnsweredPing } from '../xp';
import { findAnswers, lockPingsWithCollectors, writeAnswers, type AnswerKey } from './queries/answers';
import type { Vendor } from './queries/people';
import type { PingRow } from './schema';
import { asResponse, statusAt } from './views';

/** A ping and one vendor's answer to it so far. */
export interface LockedAnswer {
  ping: PingRow;
  vendor: Vendor;
  isAttending: boolean;
  state: AnswerState | null;
}

/** Some answers, with their pings and collectors locked until the transaction ends. Revise any of them, then save. */
export class LockedAnswers {
  private readonly revised = new Set<LockedAnswer>();
  private readonly newlyAnswered: PingRow[] = [];

  private constructor(
    private readonly transaction: Transaction,
    private readonly answers: LockedAnswer[],
  ) {}

  static async lock(transaction: Transaction, keys: AnswerKey[]): Promise<LockedAnswers> {
    const pingIds = keys.map(({ pingId }) => pingId);
    const [pings, found] = await Promise.all([
      lockPingsWithCollectors(transaction.tx, pingIds),
      findAnswers(transaction.tx, keys),
    ]);
    const answers = found.flatMap(({ pingId, state, isAttending, ...vendor }) => {
      const ping = pings.find(({ id }) => id === pingId);
      return ping ? { ping, vendor, state, isAttending } : [];
    });
    return new LockedAnswers(transaction, answers);
  }

  get({ pingId, vendorId }: AnswerKey): LockedAnswer {
    const found = this.answers.find(({ ping, vendor }) => ping.id === pingId && vendor.vendorId === vendorId);
    if (!found) throw new Refusal('NO_SUCH_PING');
    return found;
  }

  /** Gives an answer its next state under the ping's next `rev`, and tells both sides. A repeat changes nothing. */
  revise(locked: LockedAnswer, next: Omit<AnswerState, 'rev'>): AnswerState {
    const { ping, vendor, state: before } = locked;
    if (before?.answer === next.answer && before.price === next.price && before.accepted === next.accepted)
      return before;

    const { now, events } = this.transaction;
    ping.rev += 1;
    ping.notCount += Number(next.answer === 'not') - Number(before?.answer === 'not');
    if (next.answer === 'have' && ping.firstHaveAt === null) {
      this.newlyAnswered.push(Object.assign(ping, { status: 'answered', firstHaveAt: now }));
    }
    const state = (locked.state = { ...next, rev: ping.rev });
    this.revised.add(locked);

    const totals = { status: statusAt(ping, now), notCount: ping.notCount };
    events.emit({ user: ping.collectorId }, 'ping:response', { ...asResponse(ping.id, state, vendor), ...totals });
    events.emit({ user: vendor.vendorId }, 'ping:answered', { pingId: ping.id, myAnswer: state });
    if (state.accepted) events.changed('ping', ping.id);
    return state;
  }

  async save(): Promise<void> {
    if (this.revised.size === 0) return;
    const { tx, now } = this.transaction;
    const revised = [...this.revised];
    const answers = revised.flatMap(({ ping, vendor: { vendorId }, state }) =>
      state ? { ...state, pingId: ping.id, vendorId, createdAt: now } : [],
    );
    await writeAnswers(tx, answers, [...new Set(revised.map(({ ping }) => ping))]);
    for (const ping of this.newlyAnswered) await awardAnsweredPing(this.transaction, ping);
  }
}
