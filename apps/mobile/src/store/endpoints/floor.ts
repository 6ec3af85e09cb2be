import { binderRoutes, buylistRoutes, showMapRoutes, tableLinkRoutes, tableRoutes } from '@card-show/core';

import { api, read, write, type WhileCached } from '../api';

/** Its holder may be signed out, or at no show, so it has a connection of its own. */
const followTableLink: WhileCached<typeof tableLinkRoutes.open> = ({ params }, { connection }, refetch) =>
  connection.followTableLink(params.token, refetch);

const floorApi = api.injectEndpoints({
  endpoints: (build) => ({
    showMap: read(build, showMapRoutes.read, ['map', 'show'], { offline: true }),
    vendorPage: read(build, showMapRoutes.vendor, ['map', 'show', 'deals']),

    layout: read(build, tableRoutes.layout, ['floor', 'showSettings']),
    placeTables: write(build, tableRoutes.place, ['floor']),
    renameTable: write(build, tableRoutes.rename, ['floor', 'roster']),
    removeTables: write(build, tableRoutes.remove, ['floor', 'roster']),
    assignTable: write(build, tableRoutes.assign, ['floor', 'roster']),
    unassignTable: write(build, tableRoutes.unassign, ['floor', 'roster']),

    tableLink: read(build, tableLinkRoutes.read, ['floor']),
    replaceTableLink: write(build, tableLinkRoutes.replace, ['floor']),
    sharedTables: read(build, tableLinkRoutes.open, ['sharedTables'], { offline: true, whileCached: followTableLink }),
    ownBooth: read(build, tableLinkRoutes.mine, ['sharedTables'], { offline: true }),

    binders: read(build, binderRoutes.list, ['floor']),
    addBinder: write(build, binderRoutes.add, ['floor']),
    changeBinder: write(build, binderRoutes.change, ['floor']),
    removeBinder: write(build, binderRoutes.remove, ['floor']),

    buylist: read(build, buylistRoutes.read, ['buylist', 'onMyWay', 'attendance'], { offline: true }),
    fillBuylistSlot: write(build, buylistRoutes.fill, ['buylist']),
    clearBuylistSlot: write(build, buylistRoutes.clear, ['buylist']),
    bringing: read(build, buylistRoutes.bringing, ['onMyWay', 'map'], { offline: true }),
    bringCard: write(build, buylistRoutes.bring, ['onMyWay']),
  }),
});

export const {
  useShowMapQuery,
  useVendorPageQuery,
  useLayoutQuery,
  usePlaceTablesMutation,
  useRenameTableMutation,
  useRemoveTablesMutation,
  useAssignTableMutation,
  useUnassignTableMutation,
  useTableLinkQuery,
  useReplaceTableLinkMutation,
  useSharedTablesQuery,
  useOwnBoothQuery,
  useBindersQuery,
  useAddBinderMutation,
  useChangeBinderMutation,
  useRemoveBinderMutation,
  useBuylistQuery,
  useFillBuylistSlotMutation,
  useClearBuylistSlotMutation,
  useBringingQuery,
  useBringCardMutation,
} = floorApi;
