import { useDealStandingQuery } from '../../../store/endpoints/deals';

/** How many deals wait for this person's rating, in either role. */
export function useDealsToRate(): number {
  const { data } = useDealStandingQuery();
  return data ? data.collector.due + data.vendor.due : 0;
}
