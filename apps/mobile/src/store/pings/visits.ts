import { dealRoutes, type DealSale } from '@card-show/core';

import { notify } from '../alerts';
import { offlineCommand } from '../commandQueue';
import { offersApi } from '../endpoints/offers';
import { callRoute } from '../server';

/** The vendor's word on a visit. It is sent now, or as soon as the connection is back. */
export const sayWhetherSold = offlineCommand<DealSale & { dealId: string; about: string }>({
  kind: 'sayWhetherSold',
  subjectOf: ({ dealId }) => dealId,
  send:
    ({ dealId, about: _about, ...body }) =>
    async (dispatch) => {
      const { show } = await dispatch(callRoute(dealRoutes.setSoldById, { params: { id: dealId }, body }));
      dispatch(
        offersApi.util.updateQueryData('visits', { params: { id: show.id } }, ({ deals }) => ({
          deals: deals.filter(({ id }) => id !== dealId),
        })),
      );
    },
  refused: ({ dealId, about }, { message }) =>
    notify({
      id: `sale:${dealId}`,
      kind: 'deals',
      title: message,
      body: about,
      destination: { screen: 'Vendor', params: { tab: 'ratings' } },
    }),
});
