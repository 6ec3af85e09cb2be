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
  useAttendeesQuery,
  useHeadcountQuery,
  useRemoveAttendeeMutation,
  useReadmitAttendeeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    showList: read(build, showRoutes.list, ['shows'], { offline: true, catchUp: 'inView' }),
    showByCode: read(build, showRoutes.byCode, ['shows']),
    ownShows: read(build, showRoutes.mine, ['shows']),
    ownShow: read(build, showRoutes.read, ['shows']),
    createShow: write(build, showRoutes.create, ['shows']),
    updateShow: write(build, showRoutes.update, ['shows', 'floor']),
    publishShow: write(build, showRoutes.publish, ['shows']),
    endShow: write(build, showRoutes.end, ['shows']),
    attendees: read(build, attendeeRoutes.list, ['attendees']),
    headcount: read(build, attendeeRoutes.count, ['attendees']),
    removeAttendee: write(build, attendeeRoutes.remove, ['attendees', 'roster']),
    readmitAttendee: write(build, attendeeRoutes.readmit, ['attendees']),
  }),
});
