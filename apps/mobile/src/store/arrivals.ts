import { HOUR, isListed, metresBetween, showPhase, type IsoTime, type Position, type Show } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Someone in the queue this long before the doors open is told when they do. */
const EARLY_MS = 3 * HOUR;
/** Stepping out for lunch is no new arrival, but the next morning is. */
const QUIET_MS = 12 * HOUR;

interface Arrivals {
  /** The person has asked to be told when they reach a show. */
  wanted: boolean;
  /** Kept here because the system can start the app for a fence with no network and no screen. */
  watched: Show[];
  alertedAt: Record<string, IsoTime>;
}

export const arrivalsSlice = createSlice({
  name: 'arrivals',
  initialState: { wanted: false, watched: [], alertedAt: {} } as Arrivals,
  reducers: {
    arrivalsWanted(state, { payload }: PayloadAction<boolean>) {
      state.wanted = payload;
      if (!payload && state.watched.length > 0) state.watched = [];
    },
    fencesChosen(state, { payload }: PayloadAction<Show[]>) {
      // Registering fences again makes the system report each one again.
      if (JSON.stringify(state.watched) !== JSON.stringify(payload)) state.watched = payload;
    },
    arrivalAlerted(state, { payload }: PayloadAction<{ showId: string; at: IsoTime }>) {
      state.alertedAt[payload.showId] = payload.at;
    },
  },
  selectors: { selectArrivals: (arrivals) => arrivals },
});

export const { arrivalsWanted, fencesChosen, arrivalAlerted } = arrivalsSlice.actions;
export const { selectArrivals } = arrivalsSlice.selectors;

/** The nearest live and upcoming shows, or the soonest when the position is unknown. In id order, to compare. */
export function chooseFences(shows: readonly Show[], from: Position | null, now: IsoTime, limit: number): Show[] {
  const rank = (show: Show): number => (from ? metresBetween(from, show) : Date.parse(show.startsAt));
  return shows
    .filter((show) => isListed(show, now))
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, limit)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** When to tell someone who has just entered a show's fence: now, when it opens, or (null) not at all. */
export function alertTime(show: Show, alertedAt: IsoTime | undefined, now: IsoTime): IsoTime | null {
  const msUntil = (time: IsoTime): number => Date.parse(time) - Date.parse(now);
  const phase = showPhase(show, now);
  if (phase === 'upcoming') return msUntil(show.startsAt) <= EARLY_MS ? show.startsAt : null;
  return phase === 'live' && (!alertedAt || -msUntil(alertedAt) >= QUIET_MS) ? now : null;
}
