import { reportRoutes } from '@card-show/core';

import { api, read } from '../api';

const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    vendorShows: read(build, reportRoutes.vendorShows, ['attendance', 'show'], { offline: true }),
    vendorDay: read(build, reportRoutes.day, ['vendorDay', 'xp', 'attendance', 'show'], { offline: true }),
    // Every ping in the hall changes these two, so they say when they were read, and are fetched only on request.
    lacked: read(build, reportRoutes.lacked, [], { offline: true }),
    showReport: read(build, reportRoutes.show, [], { offline: true }),
  }),
});

export const { useVendorShowsQuery, useVendorDayQuery, useLackedQuery, useShowReportQuery } = reportsApi;
