import type { IsoTime } from '@card-show/core';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { useNow } from '../lib/useNow';
import { selectClockAhead } from '../store/pings/clock';
import { useAppSelector } from './store';

/** Milliseconds until a time on the server's clock. It renders at every tick, so use it in the smallest part. */
export function useTimeLeft(until: IsoTime, everyMs?: number): number {
  return differenceInMilliseconds(until, useNow(everyMs) + useAppSelector(selectClockAhead));
}
