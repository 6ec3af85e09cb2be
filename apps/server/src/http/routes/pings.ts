import { pingRoutes as routes } from '@card-show/core';

import { listIncomingPings, listSentPings, noticeCardView, readPresence, settlePing } from '../../domains/pings';
import { on, WrittenJson } from '../api';
import { forTable } from '../forTable';

export const pingEndpoints = [
  forTable(routes.list, async ({ ctx, seller, params, query }) => {
    if (query.role === 'collector') return { pings: await listSentPings(ctx, seller, params.id), now: ctx.now() };
    const list = await listIncomingPings(ctx, seller, params.id);
    return new WrittenJson(Buffer.concat([Buffer.from(`{"now":"${ctx.now()}","pings":`), ...list, Buffer.from('}')]));
  }),
  on(routes.settle, async ({ ctx, actor, params }) => ({ ping: await settlePing(ctx, actor, params.id) })),
  on(routes.presence, ({ ctx, actor, params }) => readPresence(ctx, actor, params.id)),
  on(routes.viewCard, ({ ctx, actor, params, body }) => noticeCardView(ctx, actor, params.id, body.cardId)),
];
