import type { IncomingPing } from '@card-show/core';

export interface Row {
  ping: IncomingPing;
  /** It has closed or expired, and only keeps its place. */
  over: boolean;
}

/**
 * - `free`: the rows follow the live list.
 * - `reading`: scrolled down and left alone. Rows that are over go, and new ones wait.
 * - `held`: a finger or the keyboard is at work. Nothing comes, goes or moves.
 */
export type Grip = 'free' | 'reading' | 'held';

/** The rows to show next. `listed` is what belongs in this view, out of all the `live` pings. */
export function arrange(shown: Row[], listed: IncomingPing[], live: IncomingPing[], grip: Grip): Row[] {
  const following = (): Row[] => listed.map((ping) => ({ ping, over: false }));
  if (grip === 'free') return following();
  const latest = new Map(live.map((ping) => [ping.id, ping]));
  const kept = shown
    .map(({ ping }) => ({ ping: latest.get(ping.id) ?? ping, over: !latest.has(ping.id) }))
    .filter(({ over }) => grip === 'held' || !over);
  return kept.length > 0 ? kept : following();
}

/** The pings that wait behind the pill. */
export function leftOut(shown: Row[], listed: IncomingPing[]): IncomingPing[] {
  const ids = new Set(shown.map(({ ping }) => ping.id));
  return listed.filter(({ id }) => !ids.has(id));
}
