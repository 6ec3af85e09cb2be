import { addMs, PING_RULES, termsOf, type Card, type IsoTime, type PingDraft, type SentPing } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { countVendors } from './queries/people';
import { insertPings, type PingWithCollector } from './queries/pings';
import { findSendHistories, lockAttendingCollectors, type AttendingCollector, type SendHistory } from './queries/sends';
import { readSentPings } from './sent';
import { asSent } from './views';

export interface Send {
  collectorId: string;
  draft: PingDraft;
  /** A refusal here counts only if the ping is new: a repeat returns the first result. */
  card: Card | Refusal;
}

interface Circumstances extends SendHistory {
  collector: AttendingCollector | undefined;
  vendorsAtShow: number;
  now: IsoTime;
}

function judge({ collectorId, draft, card }: Send, known: Circumstances): PingWithCollector | 'repeat' | Refusal {
  const { collector, now } = known;
  if (known.idUsedBy === collectorId) return 'repeat';
  if (known.idUsedBy || known.isAbandoned) return new Refusal('PING_ID_USED');
  if (collector?.showId !== draft.showId) return new Refusal('NOT_ATTENDING', 'Join the show as a collector first');
  if (card instanceof Refusal) return card;
  if (known.openPings >= PING_RULES.maxOpen) return new Refusal('TOO_MANY_OPEN_PINGS');
  if (known.pingsInWindow >= PING_RULES.maxPerWindow) return new Refusal('PING_RATE_LIMITED');

  return {
    collector,
    staffOf: known.staffOf,
    ping: {
      id: draft.id,
      showId: draft.showId,
      collectorId,
      card,
      ...termsOf(draft),
      note: draft.note || null,
      dealer: known.isAlsoVendor,
      status: 'open',
      reached: known.vendorsAtShow - Number(known.isAlsoVendor),
      notCount: 0,
      rev: 1,
      createdAt: now,
      expiresAt: addMs(now, PING_RULES.lifetimeMs),
      firstHaveAt: null,
    },
  };
}

/** The history as it will be once the group's earlier pings are stored. */
function after(earlier: PingWithCollector[], history: SendHistory, { collectorId, draft }: Send): SendHistory {
  const own = earlier.filter(({ collector }) => collector.id === collectorId).length;
  return {
    ...history,
    idUsedBy: earlier.find(({ ping }) => ping.id === draft.id)?.collector.id ?? history.idUsedBy,
    openPings: history.openPings + own,
    pingsInWindow: history.pingsInWindow + own,
  };
}

/** Judges and stores a group of sends to one show as if they had come one after another. */
export async function storePings(
  { tx, now }: Transaction,
  showId: string,
  sends: Send[],
): Promise<{ outcomes: (SentPing | Refusal)[]; fresh: PingWithCollector[] }> {
  const collectorIds = sends.map(({ collectorId }) => collectorId);
  const [collectors, histories, vendorsAtShow] = await Promise.all([
    lockAttendingCollectors(tx, collectorIds),
    findSendHistories(tx, showId, sends, now),
    countVendors(tx, showId),
  ]);

  const admitted: PingWithCollector[] = [];
  const verdicts = sends.map((send, at) => {
    const collector = collectors.find(({ id }) => id === send.collectorId);
    const history = after(admitted, histories[at] as SendHistory, send);
    const verdict = judge(send, { ...history, collector, vendorsAtShow, now });
    if (verdict instanceof Refusal) return verdict;
    if (verdict !== 'repeat') admitted.push(verdict);
    return send.draft.id;
  });

  const sentBefore = sends.filter(({ collectorId }, at) => histories[at]?.idUsedBy === collectorId);
  const repeats = await readSentPings(
    tx,
    sentBefore.map(({ draft }) => draft.id),
    now,
  );
  const insertedIds = await insertPings(
    tx,
    admitted.map(({ ping }) => ping),
  );
  const fresh = admitted.filter(({ ping }) => insertedIds.includes(ping.id));
  const sent = [...repeats, ...fresh.map(({ ping }) => asSent(ping, [], now))];
  // Somebody else's send in another process may have taken an id meanwhile.
  const outcomeOf = (pingId: string): SentPing | Refusal =>
    sent.find(({ id }) => id === pingId) ?? new Refusal('PING_ID_USED');
  return { fresh, outcomes: verdicts.map((verdict) => (verdict instanceof Refusal ? verdict : outcomeOf(verdict))) };
}
