import { pingRoutes as routes } from '@card-show/core';

import { listIncomingPings, listSentPings, noticeCardView, readPresence, settlePing } from '../../domains/pings';
import { on, WrittenJson } from '../api';

export const pingEndpoints = [
  on(routes.list, async ({ ctx, actor, params, query }) => {
    if (query.role === 'collector') return { pings: await listSentPings(ctx, actor, params.id), now: ctx.now() };
    const list = await listIncomingPings(ctx, actor, params.id);
    return new WrittenJson(Buffer.concat([Buffer.from(`{"now":"${ctx.now()}","pings":`), ...list, Buffer.from('}')]));
  }),
  on(routes.settle, async ({ ctx, actor, params }) => ({ ping: await settlePing(ctx, actor, params.id) })),
  on(routes.presence, ({ ctx, actor, params }) => readPresence(ctx, actor, params.id)),
  on(routes.viewCard, ({ ctx, actor, params, body }) => noticeCardView(ctx, actor, params.id, body.cardId)),
];
