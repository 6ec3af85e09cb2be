import type { Deal } from '@card-show/core';

import { serverEvent } from './actions';
import { dealsApi } from './endpoints/deals';
import type { AppThunk, Listen, RootState } from './types';

const { endpoints, util } = dealsApi;

const selectStanding = endpoints.dealStanding.select();

/** Zero unless something on screen subscribes to the standing. */
export const selectDealsToRateAsVendor = (state: RootState): number => selectStanding(state).data?.vendor.due ?? 0;

const showSavedDeal =
  (saved: Deal): AppThunk =>
  (dispatch, getState) => {
    const update = (deals: Deal[]): void => {
      for (const deal of deals) if (deal.id === saved.id) Object.assign(deal, saved);
    };
    for (const args of util.selectCachedArgsForQuery(getState(), 'dealList'))
      dispatch(util.updateQueryData('dealList', args, ({ pages }) => update(pages.flatMap(({ items }) => items))));
    if (saved.pingId)
      dispatch(util.updateQueryData('dealsOfPing', { params: { id: saved.pingId } }, ({ deals }) => update(deals)));
  };

/** A save shows at once, from its reply. On a weak signal the refetch that follows can take seconds. */
export function listenForSavedDeals(listen: Listen): void {
  for (const { matchFulfilled } of [
    endpoints.rateDeal,
    endpoints.setOutcome,
    endpoints.setSold,
    endpoints.setSoldOnPing,
  ])
    listen({ matcher: matchFulfilled, effect: ({ payload }, { dispatch }) => dispatch(showSavedDeal(payload)) });
}

/** The vendor's day counts their answers, which travel in their own event. */
export function listenForDaysAnswers(listen: Listen): void {
  listen({
    actionCreator: serverEvent('ping:answered'),
    effect(_action, { dispatch, getState }) {
      if (util.selectInvalidatedBy(getState(), ['vendorDay']).length > 0) dispatch(util.invalidateTags(['vendorDay']));
    },
  });
}
