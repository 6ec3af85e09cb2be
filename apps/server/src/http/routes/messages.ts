import { messageRoutes as routes } from '@card-show/core';

import { announce, findRecipients, listSent, markRead, readInbox } from '../../domains/messages';
import { on } from '../api';

export const messageEndpoints = [
  on(routes.inbox, ({ ctx, actor, query }) => readInbox(ctx, actor, query.before)),
  on(routes.markRead, ({ ctx, actor, body }) => markRead(ctx, actor, body)),
  on(routes.send, ({ ctx, actor, params, body }) => announce(ctx, actor, params.id, body)),
  on(routes.sent, async ({ ctx, actor, params }) => ({ messages: await listSent(ctx, actor, params.id) })),
  on(routes.recipients, async ({ ctx, actor, params, query }) => ({
    recipients: await findRecipients(ctx, actor, params.id, query.q),
  })),
];
