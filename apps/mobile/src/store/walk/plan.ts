import {
  cardsToFind,
  copiesStillWanted,
  planWalk,
  type Floor,
  type Stop,
  type Want,
  type WantOffer,
} from '@card-show/core';

import type { CurrentStop, Walk, WalkLine } from './slice';

/** What the device knows of the show. It may be old. */
export interface Hall {
  wants: Want[];
  offers: WantOffer[];
  floor: Floor | undefined;
}

export interface CurrentLine extends WalkLine {
  /** Why it is not to be had at this stop after all. */
  dropped?: 'gone' | 'swapped';
}

/** The current stop's lines, as its deal has them now. The price stays the one that the collector accepted. */
export function currentLines({ lines, offers, swapped }: CurrentStop): CurrentLine[] {
  return lines.map((line) => {
    const offer = offers ? offers[line.wantId] : line;
    if (!offer || (offer.ended && !offer.sold)) return { ...line, dropped: 'gone' };
    return { ...line, ...offer, price: line.price, dropped: swapped.includes(line.wantId) ? 'swapped' : undefined };
  });
}

export const linesToGet = (stop: CurrentStop): CurrentLine[] => currentLines(stop).filter(({ dropped }) => !dropped);

/** By want, its copies once these lines are got. Both sides may report a purchase, so it is a total and not a step. */
export const totalsAfter = (lines: WalkLine[]): Record<string, number> =>
  Object.fromEntries(lines.map(({ want, qty }) => [want.id, want.got + qty]));

export const withTotals = (wants: Want[], totals: Record<string, number>): Want[] =>
  wants.map((want) => {
    const got = totals[want.id] ?? 0;
    return got > want.got ? { ...want, got } : want;
  });

/**
 * A skipped table is not offered again, nor a card where it was missed, unless the collector picks that offer. They go
 * back to a table only for a card of which the others have too few.
 */
function usableOffers({ past, current, swaps }: Walk, needs: Map<string, number>, offers: WantOffer[]): WantOffer[] {
  const pair = (vendorId: string, wantId: string): string => `${vendorId} ${wantId}`;
  const atCurrent = new Set(current?.lines.map(({ vendorId, wantId }) => pair(vendorId, wantId)));
  const tried = new Set(past.flatMap(({ vendorId, wantIds }) => wantIds.map((wantId) => pair(vendorId, wantId))));
  const skipped = new Set(past.flatMap(({ vendorId, got }) => (got ? [] : vendorId)));
  const visited = new Set([current?.vendorId, ...past.map(({ vendorId }) => vendorId)]);
  const isPicked = ({ wantId, vendorId }: WantOffer): boolean => swaps[wantId] === vendorId;

  const elsewhere = new Map<string, number>();
  for (const { wantId, vendorId, qty } of offers)
    if (!visited.has(vendorId)) elsewhere.set(wantId, (elsewhere.get(wantId) ?? 0) + qty);

  return offers.filter((offer) => {
    const { vendorId, wantId } = offer;
    if (!visited.has(vendorId)) return true;
    if (atCurrent.has(pair(vendorId, wantId))) return false;
    const isNeeded = (elsewhere.get(wantId) ?? 0) < (needs.get(wantId) ?? 0);
    return isPicked(offer) || (isNeeded && !skipped.has(vendorId) && !tried.has(pair(vendorId, wantId)));
  });
}

/** The stops after the current one, on the assumption that it goes well. */
export function stopsAhead(walk: Walk, { wants, offers, floor }: Hall, goal = walk.goal): Stop<WalkLine>[] {
  const { current, past, swaps, planned } = walk;
  const expected = withTotals(wants, totalsAfter(current ? linesToGet(current) : []));
  const byId = new Map(expected.map((want) => [want.id, want]));
  const needs = new Map(expected.map((want) => [want.id, copiesStillWanted(want)]));
  const from = (current ?? past.filter(({ got }) => got).at(-1))?.table;
  const withWant = (line: WantOffer): WalkLine => ({ ...line, want: byId.get(line.wantId) as Want });
  return planWalk({ goal, needs, offers: usableOffers(walk, needs, offers), swaps, before: planned, floor, from }).map(
    ({ lines: [first, ...others], ...stop }) => ({ ...stop, lines: [withWant(first), ...others.map(withWant)] }),
  );
}

interface Sorted {
  /** How many of the cards still to find are on offer, and how many are not. */
  here: number;
  notHere: number;
  /** The wants that the hall cannot meet in full, each for the copies that it lacks. */
  missing: Want[];
}

export function sortByOffers({ wants, offers }: Pick<Hall, 'wants' | 'offers'>): Sorted {
  const offered = new Map<string, number>();
  for (const { wantId, qty } of offers) offered.set(wantId, (offered.get(wantId) ?? 0) + qty);
  const missing = wants
    .map((want) => ({ ...want, qty: want.qty - (offered.get(want.id) ?? 0) }))
    .filter(copiesStillWanted);
  const notHere = cardsToFind(missing);
  return { here: cardsToFind(wants) - notHere, notHere, missing };
}
