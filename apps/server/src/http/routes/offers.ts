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
import { on } from '../api';

export const offerEndpoints = [
  on(autoAnswerRoutes.read, ({ ctx, actor }) => readAutoAnswer(ctx.db, actor.id)),
  on(autoAnswerRoutes.set, ({ ctx, actor, body }) => setAutoAnswer(ctx, actor, body)),
  on(autoAnswerRoutes.setAway, ({ ctx, actor, params, body }) => setAway(ctx, actor, params.id, body.away)),
  on(routes.earlier, async ({ ctx, actor, params }) => ({ offers: await listEarlierOffers(ctx, actor, params.id) })),
  on(routes.copies, async ({ ctx, actor, params }) => ({ rows: await listCopiesFor(ctx, actor, params.id) })),
  on(routes.holdOnPing, ({ ctx, actor, params, body }) => setHeld(ctx, actor, { pingId: params.id }, body.held)),
  on(routes.hold, ({ ctx, actor, params, body }) => setHeld(ctx, actor, { offerId: params.id }, body.held)),
  on(routes.setPhoto, ({ ctx, actor, params, body }) => setOfferPhoto(ctx, actor, params.id, body)),
  on(routes.removePhoto, ({ ctx, actor, params }) => removeOfferPhoto(ctx, actor, params.id)),
  on(routes.photo, async ({ ctx, actor, params, query, reply }) => {
    const webp = await readPhoto(ctx, actor, params.id, query.size);
    reply.type('image/webp').headers({ 'cache-control': 'private, max-age=86400', vary: 'Authorization' });
    return webp;
  }),
  on(routes.muted, async ({ ctx, actor }) => ({ muted: await findMuted(ctx.db, actor.id) })),
  on(routes.setMuted, ({ ctx, actor, params, body }) => setMuted(ctx, actor, params.id, body.muted)),
];
