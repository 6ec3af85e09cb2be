import { isDeepStrictEqual } from 'node:util';

import type { AnswerState } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { awardAnsweredPings } from '../xp';
import {
  findAnswers,
  lockPings,
  writeAnswers,
  type AnswerKey,
  type AnswerSoFar,
  type StoredAnswer,
} from './queries/answers';
import { writeOffers } from './queries/offers';
import type { Vendor } from './queries/people';
import type { OfferRow, PingRow } from './schema';
import { asOwnAnswer, asResponse, isLive, statusAt } from './views';

/** A ping and one vendor's answer to it so far. */
export interface LockedAnswer extends AnswerSoFar {
  ping: PingRow;
  vendor: Vendor;
  isAttending: boolean;
  /** The ping is from that vendor, or from one of their staff. */
  isOwnPing: boolean;
}

/**
 * Some answers, with their pings locked until the transaction ends. Revise any of them, then save.
 * The caller has locked the vendors, and for a new "have" the collector too, who may earn XP by it.
 */
export class LockedAnswers {
  private readonly revised = new Set<LockedAnswer & StoredAnswer>();
  private readonly newlyAnswered: PingRow[] = [];

  private constructor(
    private readonly transaction: Transaction,
    readonly pings: PingRow[],
    private readonly answers: Map<string, LockedAnswer>,
  ) {}

  static async lock(transaction: Transaction, keys: AnswerKey[]): Promise<LockedAnswers> {
    const [pings, found] = await Promise.all([lockPings(transaction.tx, keys), findAnswers(transaction.tx, keys)]);
    const pingsById = new Map(pings.map((ping) => [ping.id, ping]));
    const answers = new Map<string, LockedAnswer>();
    for (const { pingId, answer, rev, offer, staffId, isAttending, senderStaffOf, ...vendor } of found) {
      const ping = pingsById.get(pingId);
      if (!ping) continue;
      const isOwnPing = [ping.collectorId, senderStaffOf].includes(vendor.vendorId);
      answers.set(pingId + vendor.vendorId, { ping, vendor, isAttending, isOwnPing, answer, rev, offer, staffId });
    }
    return new LockedAnswers(transaction, pings, answers);
  }

  get({ pingId, vendorId }: AnswerKey): LockedAnswer {
    const found = this.answers.get(pingId + vendorId);
    if (!found) throw new Refusal('NO_SUCH_PING');
    return found;
  }

  /** Gives an answer its next state under the ping's next `rev`, and tells both sides. A repeat changes nothing. */
  revise(
    locked: LockedAnswer,
    answer: AnswerState['answer'],
    offer: OfferRow | null,
    staffId = locked.staffId,
  ): AnswerState {
    const { ping, vendor, ...before } = locked;
    if (before.rev && before.answer === answer && isDeepStrictEqual(before.offer, offer))
      return asOwnAnswer({ answer, offer, rev: before.rev, staffId: before.staffId });

    const { now, events } = this.transaction;
    ping.rev += 1;
    ping.notCount += Number(answer === 'not') - Number(before.answer === 'not');
    if (answer === 'have' && ping.firstHaveAt === null) {
      this.newlyAnswered.push(Object.assign(ping, { status: 'answered', firstHaveAt: now }));
    }
    const revised = Object.assign(locked, { answer, offer, staffId, rev: ping.rev });
    this.revised.add(revised);

    const myAnswer = asOwnAnswer(revised);
    const totals = { status: statusAt(ping, now), notCount: ping.notCount };
    events.emit({ user: ping.collectorId }, 'ping:response', { ...asResponse(ping.id, revised, vendor), ...totals });
    events.emit({ table: vendor.vendorId }, 'ping:answered', { pingId: ping.id, myAnswer });
    if (before.offer) events.changed('offer', before.offer.id);
    if (!isLive(ping, now)) events.changed('earlierOffers', vendor.vendorId);
    return myAnswer;
  }

  async save(): Promise<void> {
    if (this.revised.size === 0) return;
    const { tx, now } = this.transaction;
    const revised = [...this.revised];
    const pings = [...new Set(revised.map(({ ping }) => ping))];
    const offers = revised.flatMap(({ offer }) => offer ?? []);
    const answers = revised.map(({ ping, vendor: { vendorId }, answer, rev, staffId }) => ({
      pingId: ping.id,
      vendorId,
      answer,
      rev,
      staffId,
      createdAt: now,
    }));
    await Promise.all([writeAnswers(tx, answers, pings), writeOffers(tx, offers)]);
    await awardAnsweredPings(this.transaction, this.newlyAnswered);
  }
}
