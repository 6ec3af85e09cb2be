import { showRoutes as routes } from '@card-show/core';

import {
  createShow,
  listOwnShows,
  listShows,
  publishShow,
  readOwnShow,
  renderPoster,
  updateShow,
} from '../../domains/shows';
import { copyShow } from '../../workflows/copyShow';
import { endShow, reopenShow } from '../../workflows/endShow';
import { readShowByCode } from '../../workflows/findShowByCode';
import { nameCoOrganizers } from '../../workflows/nameCoOrganizers';
import { on } from '../api';
import { sharedReply } from '../sharedReply';

export const showEndpoints = [
  on(routes.list, async ({ ctx, reply }) => sharedReply(reply, await listShows(ctx))),
  on(routes.byCode, ({ ctx, actor, params }) => readShowByCode(ctx, actor, params.code)),
  on(routes.mine, async ({ ctx, actor }) => ({ shows: await listOwnShows(ctx, actor) })),
  on(routes.create, ({ ctx, actor, body }) => createShow(ctx, actor, body)),
  on(routes.read, ({ ctx, actor, params }) => readOwnShow(ctx, actor, params.id)),
  on(routes.update, ({ ctx, actor, params, body }) => updateShow(ctx, actor, params.id, body)),
  on(routes.publish, ({ ctx, actor, params }) => publishShow(ctx, actor, params.id)),
  on(routes.poster, async ({ ctx, params, reply }) => {
    const page = await renderPoster(ctx, params.id);
    reply.type('text/html; charset=utf-8');
    return page;
  }),
  on(routes.end, ({ ctx, actor, params }) => endShow(ctx, actor, params.id)),
  on(routes.reopen, ({ ctx, actor, params }) => reopenShow(ctx, actor, params.id)),
  on(routes.copy, ({ ctx, actor, params, body }) => copyShow(ctx, actor, params.id, body)),
  on(routes.nameCoOrganizers, ({ ctx, actor, params, body }) => nameCoOrganizers(ctx, actor, params.id, body.emails)),
];
