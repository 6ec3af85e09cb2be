import { pingRoutes as routes } from '@card-show/core';

import { noticeCardView, readPresence } from '../../pings/hall';
import { listIncomingPings, listSentPings } from '../../pings/read';
import { settlePing } from '../../pings/send';
import { on } from '../api';

export const pingEndpoints = [
  on(routes.list, async ({ ctx, actor, params, query }) => ({
    pings: await (query.role === 'vendor' ? listIncomingPings : listSentPings)(ctx, actor, params.id),
    now: ctx.now(),
  })),
  on(routes.settle, async ({ ctx, actor, params }) => ({ ping: await settlePing(ctx, actor, params.id) })),
  on(routes.presence, ({ ctx, actor, params }) => readPresence(ctx, actor, params.id)),
  on(routes.viewCard, ({ ctx, actor, params, body }) => noticeCardView(ctx, actor, params.id, body.cardId)),
];
