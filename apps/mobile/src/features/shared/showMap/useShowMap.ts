import type { ShowMap } from '@card-show/core';

import { useInView } from '../../../hooks/inView';
import { useShowMapQuery } from '../../../store/endpoints/floor';

interface MapQuery {
  error?: unknown;
  currentData?: ShowMap;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export function useShowMap(id: string): MapQuery {
  useInView('map');
  return useShowMapQuery({ params: { id } });
}
