import { emptyReply, route } from '@card-show/core';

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
    const fault = await ctx.findDatabaseFault();
    if (fault) throw new Refusal('UNAVAILABLE', fault);
  }),
];
