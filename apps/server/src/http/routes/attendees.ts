import { attendeeRoutes as routes } from '@card-show/core';

import { countHeads, listAttendees } from '../../domains/roster';
import { readmitAttendee, removeAttendee } from '../../workflows/removeAttendee';
import { on } from '../api';

export const attendeeEndpoints = [
  on(routes.list, ({ ctx, actor, params, query }) => listAttendees(ctx, actor, params.id, query)),
  on(routes.count, ({ ctx, actor, params }) => countHeads(ctx, actor, params.id)),
  on(routes.remove, ({ ctx, actor, params }) => removeAttendee(ctx, actor, params.id, params.userId)),
  on(routes.readmit, ({ ctx, actor, params }) => readmitAttendee(ctx, actor, params.id, params.userId)),
];
