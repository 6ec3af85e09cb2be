import type { Want } from '@card-show/core';
import { useMemo } from 'react';

import { useWantsQuery } from '../store/endpoints/wants';
import { changeWants, withChange } from '../store/wants/commands';
import { useAppSelector } from './store';

/** The want list as a query, with the changes that the server has yet to hear of. */
export function useWants(): { currentData?: Want[]; error?: unknown; isFetching: boolean; refetch(): unknown } {
  const { currentData, error, isFetching, refetch } = useWantsQuery();
  const waiting = useAppSelector(changeWants.selectWaiting);
  const wants = useMemo(() => currentData && waiting.reduce(withChange, currentData.wants), [currentData, waiting]);
  return { currentData: wants, error, isFetching, refetch };
}
