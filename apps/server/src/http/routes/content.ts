import { adminRoutes as admin, contentRoutes as routes } from '@card-show/core';

import {
  accessStatus,
  addSponsor,
  decideAccess,
  decideSubmission,
  listActiveSponsors,
  listAllSponsors,
  listMySubmissions,
  readReviewQueue,
  removeSponsor,
  requestAccess,
  submitShow,
  updateSponsor,
} from '../../domains/content';
import { revokeOrganizer } from '../../workflows/changeRoles';
import { on } from '../api';
import { sharedReply } from '../sharedReply';

export const contentEndpoints = [
  on(routes.sponsors, async ({ ctx, reply }) => sharedReply(reply, await listActiveSponsors(ctx))),
  on(routes.submitShow, ({ ctx, actor, body }) => submitShow(ctx, actor, body)),
  on(routes.mySubmissions, async ({ ctx, actor }) => ({ submissions: await listMySubmissions(ctx, actor) })),
  on(routes.requestAccess, ({ ctx, actor, body }) => requestAccess(ctx, actor, body.note)),
  on(routes.myAccessRequest, async ({ ctx, actor }) => ({ status: await accessStatus(ctx.db, actor.id) })),
  on(admin.queue, ({ ctx, actor }) => readReviewQueue(ctx, actor)),
  on(admin.decideSubmission, ({ ctx, actor, params, body }) => decideSubmission(ctx, actor, params.id, body)),
  on(admin.decideAccess, ({ ctx, actor, params, body }) => decideAccess(ctx, actor, params.id, body)),
  on(admin.sponsors, async ({ ctx, actor }) => ({ sponsors: await listAllSponsors(ctx, actor) })),
  on(admin.addSponsor, ({ ctx, actor, body }) => addSponsor(ctx, actor, body)),
  on(admin.updateSponsor, ({ ctx, actor, params, body }) => updateSponsor(ctx, actor, params.id, body)),
  on(admin.removeSponsor, ({ ctx, actor, params }) => removeSponsor(ctx, actor, params.id)),
  on(admin.revokeOrganizer, ({ ctx, actor, params }) => revokeOrganizer(ctx, actor, params.id)),
];
