import type { Deal } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useDealsOfPingQuery } from '../../../store/endpoints/deals';

/** The reader's latest deal on a ping: a vendor's own, or a collector's with that vendor. */
export function useDealOn(pingId: string | false, vendorId?: string): Deal | undefined {
  const { currentData } = useDealsOfPingQuery(pingId ? { params: { id: pingId } } : skipToken);
  return currentData?.deals.find((deal) => !vendorId || deal.vendorId === vendorId);
}
