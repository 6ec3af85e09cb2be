import { staffRoutes as routes } from '@card-show/core';

import { inviteStaff } from '../../domains/staff';
import { acceptStaffInvite, removeStaff } from '../../workflows/changeStaff';
import { on } from '../api';
import { forVendorOnly } from '../forTable';

export const staffEndpoints = [
  forVendorOnly(routes.invite, ({ ctx, actor, params }) => inviteStaff(ctx, actor.id, params.id)),
  on(routes.accept, ({ ctx, actor, body }) => acceptStaffInvite(ctx, actor, body.token)),
  on(routes.remove, ({ ctx, actor, params }) => removeStaff(ctx, actor, params.id, params.userId)),
];
