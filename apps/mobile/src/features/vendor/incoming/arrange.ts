import { askKey, type IncomingPing } from '@card-show/core';
import { shallowEqual } from 'react-redux';

import { isUnanswered, type RankedPing } from '../../../store/pings/incomingSelectors';

/** One ping, or a group that one answer suits. `ping` is its oldest, so a typed price outlasts new arrivals. */
export interface Row extends RankedPing {
  /** The rest of its group. */
  others: IncomingPing[];
  large: boolean;
  /** It has closed or expired, and only keeps its place. */
  over: boolean;
}

/**
 * - `free`: the rows follow the live list.
 * - `reading`: scrolled down and left alone. Rows that are over go, and new ones wait.
 * - `held`: a finger or the keyboard is at work. Nothing comes, goes or moves.
 */
export type Grip = 'free' | 'reading' | 'held';

export interface Arrangement {
  /** What belongs in this view, out of all the `live` pings. */
  listed: RankedPing[];
  live: IncomingPing[];
  grip: Grip;
  /** The pings that the vendor has taken out of their groups. */
  apart: ReadonlySet<string>;
}

/** For `memo`. Each arrangement makes a row's `others` anew. */
export const isSameRow = ({ others: a, ...restOfA }: Row, { others: b, ...restOfB }: Row): boolean =>
  shallowEqual(restOfA, restOfB) && shallowEqual(a, b);

export const pingsOf = ({ ping, others }: Pick<Row, 'ping' | 'others'>): IncomingPing[] => [ping, ...others];

/** What all of a row's pings ask. */
export function sharedAsk({ ping, others }: Pick<Row, 'ping' | 'others'>): IncomingPing {
  const isShared = (term: 'condition' | 'qty' | 'note'): boolean => others.every((other) => other[term] === ping[term]);
  return {
    ...ping,
    condition: isShared('condition') ? ping.condition : null,
    qty: isShared('qty') ? ping.qty : undefined,
    note: isShared('note') ? ping.note : null,
  };
}

function gather(pings: RankedPing[], keyOf: (ranked: RankedPing) => string): RankedPing[][] {
  const groups = new Map<string, RankedPing[]>();
  for (const ranked of pings) {
    const key = keyOf(ranked);
    const group = groups.get(key) ?? [];
    group.push(ranked);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Equal where the same copies match, and the same answer has been given. */
function groupKey(ping: IncomingPing): string {
  const answer = isUnanswered(ping) ? undefined : ping.myAnswer;
  const copies = ping.match?.rows.map(({ id }) => id);
  return [askKey(ping), copies, answer?.answer, answer?.price, answer?.itemId, answer?.auto].join('|');
}

/** A card's rows stand together. What needs the vendor is large, and so is a row that has the screen to itself. */
function following({ listed, apart }: Arrangement): Row[] {
  const groups = gather(listed, ({ rank, ping }) => `${rank}|${ping.card.id}`).flatMap((ofCard) =>
    gather(ofCard, ({ rank, ping }) => (rank === 'coming' || apart.has(ping.id) ? ping.id : groupKey(ping))),
  );
  return groups.flatMap((newestFirst) => {
    const [oldest, ...rest] = newestFirst.reverse();
    if (!oldest) return [];
    const large = oldest.rank === 'coming' || oldest.rank === 'match' || groups.length === 1;
    return { ...oldest, others: rest.map(({ ping }) => ping), large, over: false };
  });
}

/** The rows to show after those that are `shown`. */
export function arrange(shown: Row[], arrangement: Arrangement): Row[] {
  const { live, grip, apart } = arrangement;
  if (grip === 'free') return following(arrangement);
  const latest = new Map(live.map((ping) => [ping.id, ping]));
  const current = (ping: IncomingPing): IncomingPing => latest.get(ping.id) ?? ping;
  const kept = shown
    .flatMap((row) => (apart.has(row.ping.id) ? pingsOf(row).map((ping) => ({ ...row, ping, others: [] })) : row))
    .flatMap((row) => {
      const [ping, ...others] = pingsOf(row)
        .filter(({ id }) => grip === 'held' || latest.has(id))
        .map(current);
      return ping ? { ...row, ping, others, over: !latest.has(ping.id) } : [];
    });
  return kept.length > 0 ? kept : following(arrangement);
}

/** The pings that wait behind the pill. */
export function leftOut(shown: Row[], listed: RankedPing[]): IncomingPing[] {
  const ids = new Set(shown.flatMap((row) => (row.over ? [] : pingsOf(row).map(({ id }) => id))));
  return listed.map(({ ping }) => ping).filter(({ id }) => !ids.has(id));
}
