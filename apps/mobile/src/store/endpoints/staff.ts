import { staffRoutes } from '@card-show/core';

import { api, write } from '../api';

const staffApi = api.injectEndpoints({
  endpoints: (build) => ({
    inviteStaff: write(build, staffRoutes.invite),
    acceptStaffInvite: write(build, staffRoutes.accept, ['booth']),
    removeStaff: write(build, staffRoutes.remove, ['team', 'booth', 'roster']),
  }),
});

export const { useAcceptStaffInviteMutation, useInviteStaffMutation, useRemoveStaffMutation } = staffApi;
