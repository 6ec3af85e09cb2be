import { categories, type Category, type IncomingPing, type MatchedRow } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';

import { selectAttendance } from '../session/slice';
import type { RootState } from '../types';
import { selectWordFinder } from './alertWords';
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

/** The ping's match, with the copy on offer even where that is not among the first few. */
export function matchWithOffer({ match, myAnswer }: IncomingPing): IncomingPing['match'] {
  const { answer, itemId: id, copy, qty = 1, location, sold } = myAnswer ?? {};
  if (!match || answer !== 'have' || sold || !id || !copy || match.rows.some((row) => row.id === id)) return match;
  return { ...match, rows: [...match.rows, { ...copy, id, qty, location, price: null }] };
}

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

/** The list's order. `unsold` is a category that the vendor does not sell, which the list folds away. */
const RANKS = ['coming', 'match', 'offered', 'word', 'chosen', 'other', 'passed', 'muted', 'unsold'] as const;

export interface RankedPing {
  ping: IncomingPing;
  rank: (typeof RANKS)[number];
  /** The vendor's alert word that it names, where no stock matches. */
  word?: string;
}

function rankOf(
  ping: IncomingPing,
  word: string | undefined,
  preferences: PingPreferences,
  sold: Category[],
): RankedPing['rank'] {
  const answer = isUnanswered(ping) ? undefined : ping.myAnswer?.answer;
  const isSold = sold.length === 0 || sold.includes(ping.card.category);
  if (isOnTheWay(ping)) return 'coming';
  if (!isSold && !ping.match && !word && answer !== 'have') return 'unsold';
  if (isMuted(ping, preferences)) return 'muted';
  if (answer === 'not') return 'passed';
  if (ping.match) return answer ? 'offered' : 'match';
  if (word) return 'word';
  return answer || isOfInterest(ping, preferences) ? 'chosen' : 'other';
}

/** What the table says it sells, and the categories chosen for alerts. None means that the vendor has not said. */
const selectSoldCategories = createSelector(
  [(state: RootState) => selectAttendance(state)?.booth?.sells, selectPingPreferences],
  (sells, { scope, categories: chosen }) =>
    categories.filter((category) => sells?.includes(category) || (scope === 'categories' && chosen.includes(category))),
);

/** Every live ping, by what needs the vendor most, and then newest first. */
export const selectRankedPings = createSelector(
  [
    (state: RootState) => state.incoming.pings,
    selectVendorShowId,
    selectTimePassed,
    selectPingPreferences,
    selectWordFinder,
    selectSoldCategories,
  ],
  (pings, showId, passed, preferences, findWord, sold): RankedPing[] =>
    Object.values(pings)
      .filter((ping) => ping.showId === showId && !isDue(ping, passed))
      .map((ping) => {
        const word = ping.match ? undefined : findWord(ping);
        return { ping, word, rank: rankOf(ping, word, preferences, sold) };
      })
      .sort((a, b) => RANKS.indexOf(a.rank) - RANKS.indexOf(b.rank) || newestFirst(a.ping, b.ping)),
);

export const selectIncomingPings = createSelector([selectRankedPings], (ranked) => ranked.map(({ ping }) => ping));

/** The pings that the vendor wants to hear of and has not answered, in the list's order. */
export const selectWaitingPings = createSelector([selectRankedPings, selectPingPreferences], (ranked, preferences) =>
  ranked
    .filter(({ ping, rank }) => isUnanswered(ping) && (rank === 'word' || isOfInterest(ping, preferences)))
    .map(({ ping }) => ping),
);

/** How many of them came since the vendor last had the list open. */
export function selectUnseenCount(state: RootState): number {
  const { watched, seenThrough } = state.incoming;
  return watched ? 0 : selectWaitingPings(state).filter(({ createdAt }) => createdAt > (seenThrough ?? '')).length;
}
