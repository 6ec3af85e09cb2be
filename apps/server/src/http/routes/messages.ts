import { messageRoutes as routes } from '@card-show/core';

import { listAnnouncements, listRecipients, markRead, readInbox, sendAnnouncement } from '../../domains/messages';
import { on } from '../api';

export const messageEndpoints = [
  on(routes.inbox, ({ ctx, actor, query }) => readInbox(ctx, actor, query.before)),
  on(routes.markRead, ({ ctx, actor, body }) => markRead(ctx, actor, body)),
  on(routes.send, ({ ctx, actor, params, body }) => sendAnnouncement(ctx, actor, params.id, body)),
  on(routes.sent, async ({ ctx, actor, params }) => ({ messages: await listAnnouncements(ctx, actor, params.id) })),
  on(routes.recipients, async ({ ctx, actor, params, query }) => ({
    recipients: await listRecipients(ctx, actor, params.id, query.q),
  })),
];
