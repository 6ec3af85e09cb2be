import { useDealStandingQuery } from '../../../store/endpoints/deals';

/** How many deals wait for this person's rating, in either role. */
export function useDealsToRate(): number {
  const { data } = useDealStandingQuery();
  return data ? data.collector.toRate + data.vendor.toRate : 0;
}
