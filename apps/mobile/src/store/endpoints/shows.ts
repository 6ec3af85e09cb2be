import { attendeeRoutes, showRoutes } from '@card-show/core';

import { api, read, write } from '../api';

export const {
  useShowListQuery,
  useShowByCodeQuery,
  useOwnShowsQuery,
  useOwnShowQuery,
  useCreateShowMutation,
  useUpdateShowMutation,
  usePublishShowMutation,
  useEndShowMutation,
  useReopenShowMutation,
  useCopyShowMutation,
  useNameCoOrganizersMutation,
  useAttendeesQuery,
  useHeadcountQuery,
  useRemoveAttendeeMutation,
  useReadmitAttendeeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    showList: read(build, showRoutes.list, ['showList'], { offline: true }),
    showByCode: read(build, showRoutes.byCode, ['showList']),
    ownShows: read(build, showRoutes.mine, ['showSettings']),
    ownShow: read(build, showRoutes.read, ['showSettings']),
    createShow: write(build, showRoutes.create, ['showSettings']),
    updateShow: write(build, showRoutes.update, ['showSettings']),
    publishShow: write(build, showRoutes.publish, ['showSettings']),
    endShow: write(build, showRoutes.end, ['showSettings']),
    reopenShow: write(build, showRoutes.reopen, ['showSettings']),
    copyShow: write(build, showRoutes.copy, ['showSettings']),
    nameCoOrganizers: write(build, showRoutes.nameCoOrganizers, ['showSettings']),
    attendees: read(build, attendeeRoutes.list, ['attendees']),
    headcount: read(build, attendeeRoutes.count, ['attendees']),
    removeAttendee: write(build, attendeeRoutes.remove, ['attendees', 'roster']),
    readmitAttendee: write(build, attendeeRoutes.readmit, ['attendees']),
  }),
});
