import { emptyReply, route } from '@card-show/core';

import { isReachable } from '../../db/health';
import { Refusal } from '../../lib/refusal';
import { on } from '../api';

// The server listens only once its catalogue is loaded, which leaves the database to check.
const health = route({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server is ready',
  public: true,
  reply: emptyReply,
});

export const healthEndpoints = [
  on(health, async ({ ctx }) => {
    if (!(await isReachable(ctx.db))) throw new Refusal('UNAVAILABLE');
  }),
];
