import type { Want } from '@card-show/core';
import { useMemo } from 'react';

import { useWantsQuery } from '../store/endpoints/wants';
import { finishStop } from '../store/walk/commands';
import { withTotals } from '../store/walk/plan';
import { changeWants, withChange } from '../store/wants/commands';
import { useAppSelector } from './store';

/** The want list as a query, with the changes that the server has yet to hear of. */
export function useWants(): { currentData?: Want[]; error?: unknown; isFetching: boolean; refetch(): unknown } {
  const { currentData, error, isFetching, refetch } = useWantsQuery();
  const waiting = useAppSelector(changeWants.selectWaiting);
  const stops = useAppSelector(finishStop.selectWaiting);
  const wants = useMemo(() => {
    const bought = currentData && stops.reduce((list, { totals }) => withTotals(list, totals), currentData.wants);
    return bought && waiting.reduce(withChange, bought);
  }, [currentData, stops, waiting]);
  return { currentData: wants, error, isFetching, refetch };
}
