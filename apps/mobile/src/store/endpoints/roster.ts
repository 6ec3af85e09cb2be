import { rosterRoutes } from '@card-show/core';

import { api, read, write } from '../api';

const ROSTER_TOPICS = ['roster', 'attendees', 'floor'] as const;

export const {
  useRosterQuery,
  useListVendorsMutation,
  usePreviewRosterMutation,
  useEditVendorMutation,
  useDecideEntryMutation,
  useRemoveVendorMutation,
  useMarkArrivedMutation,
  useSaySellsMutation,
  useOwnEntriesQuery,
  useRequestApprovalMutation,
  useCancelRequestMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    roster: read(build, rosterRoutes.read, ['roster']),
    listVendors: write(build, rosterRoutes.add, ROSTER_TOPICS),
    previewRoster: write(build, rosterRoutes.preview),
    editVendor: write(build, rosterRoutes.edit, ROSTER_TOPICS),
    decideEntry: write(build, rosterRoutes.decide, ROSTER_TOPICS),
    removeVendor: write(build, rosterRoutes.remove, ROSTER_TOPICS),
    markArrived: write(build, rosterRoutes.markArrived, ['roster']),
    saySells: write(build, rosterRoutes.saySells, ['booth', 'map']),
    ownEntries: read(build, rosterRoutes.mine, ['booth', 'show']),
    cancelRequest: write(build, rosterRoutes.cancelRequest, ['booth']),
    requestApproval: write(build, rosterRoutes.request, ['booth']),
  }),
});
