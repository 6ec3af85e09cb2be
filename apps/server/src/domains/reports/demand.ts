import { addMs, HOUR, statedTerms, toIso, type Ask, type ShowReport } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { startOfHour } from 'date-fns/startOfHour';

import type { Db } from '../../db/database';
import { batchedRead } from '../../lib/batched';
import { findShow, noSuchShow } from '../shows';
import { findAsks, readPingFacts } from './queries/show';

/** Who has asked for one thing. `pingId` is one of their pings. */
export interface Askers {
  pingId: string;
  people: Set<string>;
}

interface Demand {
  byHour: ShowReport['pingsByHour'];
  /** By `sameAsk`. */
  byAsk: Map<string, Askers>;
}

/** All that has been pinged at a show. Everyone who is waiting shares one reading, so nobody may change it. */
export const readDemand = batchedRead(async (db: Db, showId): Promise<Demand> => {
  const show = await findShow(db, showId);
  if (!show) throw noSuchShow();
  const firstHour = toIso(startOfHour(show.startsAt, { in: tz(show.timeZone) }).getTime());
  const hours = new Map<number, Demand['byHour'][number]>();
  const byAsk: Demand['byAsk'] = new Map();
  for await (const [ids, asks, collectorIds, sentIn, wasAnswered] of readPingFacts(db, showId, firstHour)) {
    for (const [at, pingId] of ids.entries()) {
      const [ask = '', collectorId = '', hour = 0] = [asks[at], collectorIds[at], sentIn[at]];
      const counts = hours.get(hour) ?? { hour: addMs(firstHour, hour * HOUR), pings: 0, answered: 0 };
      counts.pings += 1;
      counts.answered += Number(wasAnswered[at]);
      hours.set(hour, counts);
      if (!byAsk.get(ask)?.people.add(collectorId)) byAsk.set(ask, { pingId, people: new Set([collectorId]) });
    }
  }
  return { byAsk, byHour: [...hours.values()].sort((a, b) => a.hour.localeCompare(b.hour)) };
});

/** Joins those with the same key, and returns the `limit` that most people asked for. */
export function mostAsked<Some extends Askers>(all: Some[], keyOf: (askers: Some) => string, limit: number): Some[] {
  const joined = new Map<string, Some>();
  for (const askers of all) {
    const same = joined.get(keyOf(askers));
    joined.set(keyOf(askers), same ? { ...same, people: new Set([...same.people, ...askers.people]) } : askers);
  }
  return [...joined.values()].sort((a, b) => b.people.size - a.people.size).slice(0, limit);
}

export async function withAsks<Some extends Askers>(db: Db, all: Some[]): Promise<(Some & { ask: Ask })[]> {
  const asks = await findAsks(
    db,
    all.map(({ pingId }) => pingId),
  );
  return all.flatMap((askers) => {
    const ask = asks.get(askers.pingId);
    return ask ? { ...askers, ask: { card: ask.card, ...statedTerms(ask) } } : [];
  });
}
