import type { IncomingPing, MatchedRow } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectAttendance } from '../session/slice';
import type { RootState } from '../types';
import { isDue, selectTimePassed } from './clock';
import { newestFirst } from './order';
import { isMuted, isOfInterest, selectPingPreferences, type PingPreferences } from './preferences';

/** The show that the person attends as a vendor. */
export function selectVendorShowId(state: RootState): string | undefined {
  const attendance = selectAttendance(state);
  return attendance?.roles.includes('vendor') ? attendance.show.id : undefined;
}

export const isUnanswered = ({ myAnswer }: IncomingPing): boolean => !myAnswer || myAnswer.answer === 'withdrawn';

export const isOnTheWay = (ping: IncomingPing | undefined): boolean =>
  ping?.myAnswer?.answer === 'have' && ping.myAnswer.accepted;

/** The copy that Have offers: the one that the vendor picked, or else the one on offer already, or else the first. */
export function chosenRow({ myAnswer, match }: IncomingPing, pickedId?: string): MatchedRow | undefined {
  const rows = match?.rows ?? [];
  const offeredId = myAnswer?.answer === 'have' && myAnswer.itemId;
  return rows.find(({ id }) => id === pickedId) ?? (offeredId ? rows.find(({ id }) => id === offeredId) : rows[0]);
}

/** The vendor has picked a copy that is not the one on offer. */
export const hasPickedAnother = (ping: IncomingPing, pickedId?: string): boolean =>
  !!pickedId && chosenRow(ping, pickedId)?.id === pickedId && pickedId !== ping.myAnswer?.itemId;

/** The price that Have sends when the vendor types none: the one they gave for that copy, or else the one in their stock. */
export function usualPrice(ping: IncomingPing, pickedId?: string): number | null {
  if (ping.myAnswer?.answer === 'have' && !hasPickedAnother(ping, pickedId)) return ping.myAnswer.price;
  const row = chosenRow(ping, pickedId);
  return row && !row.uncertain ? row.price : null;
}

function rank(ping: IncomingPing, preferences: PingPreferences): number {
  if (isOnTheWay(ping)) return 0;
  if (isMuted(ping, preferences)) return 5;
  if (ping.myAnswer?.answer === 'not') return 4;
  if (ping.match && isUnanswered(ping)) return 1;
  return isOfInterest(ping, preferences) || !isUnanswered(ping) ? 2 : 3;
}

/**
 * Every live ping: collectors on their way, unanswered matches, other pings of interest, the rest,
 * those turned down, and muted collectors. Newest first within each.
 */
export const selectIncomingPings = createSelector(
  [(state: RootState) => state.incoming.pings, selectVendorShowId, selectTimePassed, selectPingPreferences],
  (pings, showId, passed, preferences) =>
    Object.values(pings)
      .filter((ping) => ping.showId === showId && !isDue(ping, passed))
      .map((ping) => ({ ping, rank: rank(ping, preferences) }))
      .sort((a, b) => a.rank - b.rank || newestFirst(a.ping, b.ping))
      .map(({ ping }) => ping),
);

/** The pings that the vendor wants to hear of and has not answered, in the list's order. */
export const selectWaitingPings = createSelector([selectIncomingPings, selectPingPreferences], (pings, preferences) =>
  pings.filter((ping) => isUnanswered(ping) && isOfInterest(ping, preferences)),
);

/** How many of them came since the vendor last had the list open. */
export function selectUnseenCount(state: RootState): number {
  const { watched, seenThrough } = state.incoming;
  return watched ? 0 : selectWaitingPings(state).filter(({ createdAt }) => createdAt > (seenThrough ?? '')).length;
}
