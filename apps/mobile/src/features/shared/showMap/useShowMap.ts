import { MINUTE, type ShowMap } from '@card-show/core';
import { useIsFocused } from '@react-navigation/native';

import { useShowMapQuery } from '../../../store/endpoints/floor';

interface MapQuery {
  error?: unknown;
  currentData?: ShowMap;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** The server does not tell a hall of each change, so the map is fetched when it opens and while it is in sight. */
export function useShowMap(id: string): MapQuery {
  const pollingInterval = useIsFocused() ? MINUTE : 0;
  return useShowMapQuery({ params: { id } }, { refetchOnMountOrArgChange: true, pollingInterval });
}
