import type { IsoTime } from '@card-show/core';

import { useNow } from '../lib/useNow';
import { selectClockAhead } from '../store/pings/clock';
import { useAppSelector } from './store';

/** Milliseconds until a time on the server's clock. It renders at every tick, so use it in the smallest part. */
export function useTimeLeft(until: IsoTime, everyMs?: number): number {
  return Date.parse(until) - useAppSelector(selectClockAhead) - useNow(everyMs);
}
