import { isLiveStatus, type PingResponse, type SentPing } from '@card-show/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { selectAttendance, selectShowId } from '../session/slice';
import type { RootState } from '../types';
import { acceptOffer } from './acceptances';
import { isDue, selectTimePassed } from './clock';
import { byVendor, cheapestFirst, newestFirst } from './order';
import type { Unconfirmed } from './unconfirmed';
import type { SentEntry } from './sent';

/** The whole account with what was heard after it. Memoized, so that an unchanged ping keeps its identity. */
const combine = weakMapMemoize(({ later, ended }: SentEntry, ping: SentPing, due: boolean): SentPing => {
  const { status, notCount, rev } = later.at(-1) ?? ping;
  const isUnchanged = (old: { vendorId: string }): boolean => !later.some(({ vendorId }) => vendorId === old.vendorId);
  const endings = later.flatMap(({ vendorId, businessName, ended }) =>
    ended ? { vendorId, businessName, ended } : [],
  );
  const haves = later.filter(({ answer }) => answer === 'have').map(({ status, notCount, ...response }) => response);
  return {
    ...ping,
    notCount,
    rev,
    status: ended ?? (due ? 'expired' : status),
    responses: [...ping.responses.filter(isUnchanged), ...haves].sort(cheapestFirst),
    endedOffers: [...ping.endedOffers.filter(isUnchanged), ...endings].sort(byVendor),
  };
});

const viewOf = (entry: SentEntry | undefined, passed: string | null): SentPing | undefined =>
  entry?.ping && combine(entry, entry.ping, isDue(entry.ping, passed));

export const selectSentPing = (state: RootState, pingId: string | undefined): SentPing | undefined =>
  viewOf(pingId ? state.sent.entries[pingId] : undefined, selectTimePassed(state));

const NO_ANSWERS: PingResponse[] = [];

/** A ping's "have" answers, cheapest first. */
const selectHaveAnswers = (state: RootState, pingId: string | undefined): PingResponse[] =>
  selectSentPing(state, pingId)?.responses ?? NO_ANSWERS;

/** The show that the person is at, or else the last one. */
export const selectPingShowId = (state: RootState): string | null => selectShowId(state) ?? state.sent.showId;

export const selectCurrency = (state: RootState): string =>
  selectAttendance(state)?.show.currency ?? state.sent.currency;

/** The collector's pings at that show, newest first. */
export const selectSentPings = createSelector(
  [(state: RootState) => state.sent.entries, selectTimePassed, selectPingShowId],
  (entries, passed, showId) =>
    Object.values(entries)
      .flatMap((entry) => (entry.ping?.showId === showId && viewOf(entry, passed)) || [])
      .sort(newestFirst),
);

export const selectOpenPings = createSelector([selectSentPings], (pings) =>
  pings.filter(({ status }) => isLiveStatus(status)),
);

export type MyPing = SentPing | Unconfirmed;

export const isConfirmed = (ping: MyPing): ping is SentPing => 'rev' in ping;

export const selectMyPing = (state: RootState, pingId: string): MyPing | undefined =>
  selectSentPing(state, pingId) ?? state.unconfirmed.pings.find(({ id }) => id === pingId);

/** What needs attention first: unconfirmed pings, then open ones, then the rest. */
export const selectMyPings = createSelector(
  [(state: RootState) => state.unconfirmed.pings, selectOpenPings, selectSentPings, selectPingShowId],
  (unconfirmed, open, sent, showId): MyPing[] => [
    ...unconfirmed.filter((ping) => ping.showId === showId),
    ...open,
    ...sent.filter(({ status }) => !isLiveStatus(status)),
  ],
);

/** The collector's pings for a card that are live, or that may turn out to be. */
export const selectPingsUnderWay = (state: RootState, cardId: string): MyPing[] =>
  selectMyPings(state).filter(
    (ping) => ping.card.id === cardId && (isConfirmed(ping) ? isLiveStatus(ping.status) : ping.status !== 'unsent'),
  );

/** By vendor, whether the collector is coming, where the server has yet to hear what they last chose. */
export const selectUntold = createSelector(
  [acceptOffer.selectWaiting, (_state: RootState, pingId: string) => pingId],
  (waiting, id) =>
    new Map(waiting.filter(({ pingId }) => pingId === id).map(({ vendorId, takeBack }) => [vendorId, !takeBack])),
);

/** The collector is going for one of this ping's offers. */
export function selectHasSetOut(state: RootState, pingId: string): boolean {
  const untold = selectUntold(state, pingId);
  return selectHaveAnswers(state, pingId).some(({ vendorId, accepted }) => untold.get(vendorId) ?? accepted);
}
