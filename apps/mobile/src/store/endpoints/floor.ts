import { binderRoutes, buylistRoutes, showMapRoutes, tableLinkRoutes, tableRoutes } from '@card-show/core';

import { api, read, write } from '../api';

const floorApi = api.injectEndpoints({
  endpoints: (build) => ({
    showMap: read(build, showMapRoutes.read, ['floor'], { offline: true }),

    layout: read(build, tableRoutes.layout, ['floor', 'roster', 'shows']),
    placeTables: write(build, tableRoutes.place, ['floor']),
    renameTable: write(build, tableRoutes.rename, ['floor', 'roster', 'binders']),
    removeTables: write(build, tableRoutes.remove, ['floor', 'roster', 'binders']),
    assignTable: write(build, tableRoutes.assign, ['roster']),
    unassignTable: write(build, tableRoutes.unassign, ['roster']),

    tableLink: read(build, tableLinkRoutes.read, ['floor']),
    replaceTableLink: write(build, tableLinkRoutes.replace, ['floor']),
    sharedTables: read(build, tableLinkRoutes.open, ['floor'], { offline: true }),
    ownBooth: read(build, tableLinkRoutes.mine, ['floor'], { offline: true }),

    binders: read(build, binderRoutes.list, ['binders']),
    addBinder: write(build, binderRoutes.add, ['binders']),
    changeBinder: write(build, binderRoutes.change, ['binders']),
    removeBinder: write(build, binderRoutes.remove, ['binders']),

    buylist: read(build, buylistRoutes.read, ['buylists'], { offline: true }),
    fillBuylistSlot: write(build, buylistRoutes.fill, ['buylists']),
    clearBuylistSlot: write(build, buylistRoutes.clear, ['buylists']),
    bringing: read(build, buylistRoutes.bringing, ['buylists'], { offline: true }),
    bringCard: write(build, buylistRoutes.bring, ['buylists']),
  }),
});

export const {
  useShowMapQuery,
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
