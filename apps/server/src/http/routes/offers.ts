import { autoAnswerRoutes, offerRoutes as routes } from '@card-show/core';

import {
  findMuted,
  listCopiesFor,
  listEarlierOffers,
  readAutoAnswer,
  readPhoto,
  removeOfferPhoto,
  setAutoAnswer,
  setAway,
  setHeld,
  setMuted,
  setOfferPhoto,
} from '../../domains/pings';
import { pictureReply } from '../parts';
import { forTable, forVendorOnly } from '../forTable';

export const offerEndpoints = [
  forTable(autoAnswerRoutes.read, ({ ctx, seller }) => readAutoAnswer(ctx.db, seller.vendorId)),
  forVendorOnly(autoAnswerRoutes.set, ({ ctx, actor, body }) => setAutoAnswer(ctx, actor, body)),
  forTable(autoAnswerRoutes.setAway, ({ ctx, seller, params, body }) => setAway(ctx, seller, params.id, body.away)),
  forTable(routes.earlier, async ({ ctx, seller, params }) => ({
    offers: await listEarlierOffers(ctx, seller, params.id),
  })),
  forTable(routes.copies, async ({ ctx, seller, params }) => ({ rows: await listCopiesFor(ctx, seller, params.id) })),
  forTable(routes.holdOnPing, ({ ctx, seller, params, body }) =>
    setHeld(ctx, seller, { pingId: params.id }, body.held),
  ),
  forTable(routes.hold, ({ ctx, seller, params, body }) => setHeld(ctx, seller, { offerId: params.id }, body.held)),
  forTable(routes.setPhoto, ({ ctx, seller, params, body }) => setOfferPhoto(ctx, seller, params.id, body)),
  forTable(routes.removePhoto, ({ ctx, seller, params }) => removeOfferPhoto(ctx, seller, params.id)),
  forTable(routes.photo, async ({ ctx, seller, params, query, reply }) => {
    const webp = await readPhoto(ctx, seller, params.id, query.size);
    reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'Authorization' });
    return pictureReply(reply, webp);
  }),
  forTable(routes.muted, async ({ ctx, seller }) => ({ muted: await findMuted(ctx.db, seller.vendorId) })),
  forTable(routes.setMuted, ({ ctx, seller, params, body }) => setMuted(ctx, seller, params.id, body.muted)),
];
