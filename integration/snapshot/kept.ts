import {
  autoAnswerRoutes,
  inventoryRoutes,
  messageRoutes,
  offerRoutes,
  pingRoutes,
  type ShowRole,
  type StockItem,
} from '@card-show/core';

import { selectInbox } from '../../apps/mobile/src/store/inbox/slice';
import { priced, selectStock } from '../../apps/mobile/src/store/inventory/selectors';
import { selectIncomingPings } from '../../apps/mobile/src/store/pings/incomingSelectors';
import { selectSentPings } from '../../apps/mobile/src/store/pings/sentSelectors';
import type { RootState } from '../../apps/mobile/src/store/types';
import type { ApiClient } from '../../apps/server/src/testing';
import type { Who } from '../access/rules';
import type { World } from '../world';

const COLLECTORS: Who[] = ['collector', 'otherCollector'];
const VENDORS: Who[] = ['vendor', 'otherVendor', 'staff'];
const TABLE: Who[] = ['vendor', 'staff'];
/** The two sides of the world's deal. */
const TRADERS: Who[] = ['collector', ...TABLE];
/** The stranger comes and goes. */
const VISITORS: Who[] = [...TRADERS, 'stranger'];
const ORGANIZERS: Who[] = ['organizer', 'coOrganizer'];
const SIGNED_IN: Who[] = [...COLLECTORS, ...VENDORS, 'formerStaff', 'stranger', ...ORGANIZERS, 'admin'];
export const WATCHERS: Who[] = [...SIGNED_IN, 'signedOut'];

const keptBy = (roles: Who[], inputs: (w: World) => unknown[] = () => [undefined]) => ({ roles, inputs });
const ofShow = (w: World) => [{ params: { id: w.showId } }];
const ofLink = ({ token }: World) => [{ params: { token } }];
const ofShowWith =
  (...queries: object[]) =>
  (w: World) =>
    queries.map((query) => ({ params: { id: w.showId }, query }));

/** Every query in the app's cache, by its endpoint's name: who keeps it, and with which arguments. */
export const QUERIES: Record<string, ReturnType<typeof keptBy>> = {
  me: keptBy(SIGNED_IN),
  xpStatus: keptBy(VISITORS),
  xpHistory: keptBy(TRADERS, () => [{}]),
  wants: keptBy(['collector']),
  showList: keptBy(['collector', 'stranger']),
  showByCode: keptBy(['stranger'], ({ code }) => [{ params: { code } }]),
  sponsors: keptBy(['collector', 'stranger']),
  catalogCredits: keptBy(['stranger']),
  mySubmissions: keptBy(['stranger']),
  myAccessRequest: keptBy(['stranger']),
  sharedTables: keptBy(['signedOut', 'vendor'], ofLink),
  ownBooth: keptBy(['vendor'], ofLink),
  ownEntries: keptBy([...VENDORS, 'stranger']),

  showMap: keptBy(VISITORS, ofShow),
  presence: keptBy(['collector'], ofShow),
  searchCards: keptBy(['collector'], ({ showId }) => [{ showId, q: 'charizard base set 4', category: 'pokemon' }]),
  wantOffers: keptBy(['collector'], ofShow),
  wantsShown: keptBy(['collector']),
  wantedHere: keptBy(VENDORS, ofShowWith({})),
  deal: keptBy(TRADERS, (w) => [{ params: { id: w.dealId } }]),
  raffles: keptBy(VISITORS, ofShow),
  visits: keptBy(TABLE, ofShow),
  earlierOffers: keptBy(TABLE, ofShow),
  buylist: keptBy(VENDORS, ofShow),
  bringing: keptBy(COLLECTORS, ofShow),
  vendorPage: keptBy(VISITORS, ({ showId: id, vendorId }) => [{ params: { id, vendorId } }]),
  missingCopies: keptBy(TABLE),
  vendorShows: keptBy(['vendor', 'stranger']),
  vendorDay: keptBy(VENDORS, ofShowWith({})),
  lacked: keptBy([]),
  showReport: keptBy([]),
  dealStanding: keptBy(TRADERS),
  dealsOfPing: keptBy(TRADERS, (w) => [{ params: { id: w.pingId } }]),
  dealList: keptBy(TRADERS, () =>
    ['collector', 'vendor'].flatMap((role) => ['all', 'toRate'].map((list) => ({ role, list }))),
  ),

  ownShows: keptBy([...ORGANIZERS, 'stranger']),
  ownShow: keptBy(ORGANIZERS, ofShow),
  attendees: keptBy(ORGANIZERS, ofShowWith({ group: 'everyone' }, { group: 'removed' })),
  headcount: keptBy(ORGANIZERS, ofShow),
  roster: keptBy(ORGANIZERS, ofShow),
  layout: keptBy(ORGANIZERS, ofShow),
  tableLink: keptBy(ORGANIZERS, ofShow),
  binders: keptBy(ORGANIZERS, ofShow),
  sentMessages: keptBy(ORGANIZERS, ofShow),
  recipients: keptBy(ORGANIZERS, ofShowWith({ q: '' })),
  managedRaffles: keptBy(ORGANIZERS, ofShow),

  reviewQueue: keptBy(['admin']),
  allSponsors: keptBy(['admin']),
};

// An ending says nothing of its `rev`.
const comparablePings = (pings: { id: string }[]) =>
  pings.toSorted((a, b) => a.id.localeCompare(b.id)).map((ping) => ({ ...ping, rev: undefined }));

const freshPings = (role: ShowRole) => (client: ApiClient, w: World) =>
  client.call(pingRoutes.list, { params: { id: w.showId }, query: { role } }).then(
    ({ pings }) => comparablePings(pings),
    (error) => (error.code === 'NOT_ATTENDING' ? [] : Promise.reject(error)),
  );

const inStock = (items: readonly StockItem[]) =>
  Object.fromEntries(items.flatMap((item) => (item.qty > 0 ? [[item.id, item]] : [])));

const keptStock = (state: RootState) => ({
  lists: state.inventory.lists,
  recentSales: state.inventory.recentSales,
  items: selectStock(state)?.map((list) => inStock(list.items.map((item) => priced(item, list)))),
});

async function freshStock(client: ApiClient) {
  const { lists, recentSales } = await client.call(inventoryRoutes.current);
  const whole = await Promise.all(
    lists.map(({ key }) => client.call(inventoryRoutes.changes, { query: { list: key } })),
  );
  return {
    lists: lists.map((list) => ({ ...list, rev: undefined })),
    recentSales,
    items: whole.map(({ items }) => inStock(items)),
  };
}

interface Slice {
  roles: Who[];
  kept(state: RootState): unknown;
  fresh(client: ApiClient, world: World): Promise<unknown>;
}

/** Every slice that has its own sync loop. */
export const SLICES: Record<string, Slice> = {
  sentPings: {
    roles: COLLECTORS,
    kept: (state) => comparablePings(selectSentPings(state)),
    fresh: freshPings('collector'),
  },
  incomingPings: {
    roles: [...VENDORS, 'formerStaff'],
    kept: (state) => comparablePings(selectIncomingPings(state)),
    fresh: freshPings('vendor'),
  },
  inbox: {
    roles: SIGNED_IN,
    kept: (state) => selectInbox(state).messages,
    fresh: async (client) => (await client.call(messageRoutes.inbox, { query: {} })).messages,
  },
  autoAnswer: {
    roles: TABLE,
    kept: (state) => state.autoAnswer.settings,
    fresh: (client) => client.call(autoAnswerRoutes.read),
  },
  muted: {
    roles: TABLE,
    kept: (state) => state.pingPreferences.muted,
    fresh: async (client) => (await client.call(offerRoutes.muted)).muted,
  },
  stock: { roles: VENDORS, kept: keptStock, fresh: freshStock },
};

/** The GET routes of which no phone here keeps a copy, and why. */
export const NOT_KEPT: Record<string, string> = {
  'GET /health': 'for operators',
  'GET /auth/code-requests/:id': 'asked again and again, before there is a socket',
  'GET /images/:id': 'an image never changes',
  'GET /photos/:id': 'a photo never changes',
  'GET /pings/:id/copies': 'fetched for one choice',
  'GET /inventory/export': 'a file to save',
  'GET /inventory/items': 'for other clients',
  'GET /shows/:id/roster.csv': 'a file to save',
  'GET /shows/:id/vendors': 'for other clients',
  'GET /shows/:id/lacked': 'it says when it was read, and has Refresh',
  'GET /shows/:id/report': 'it says when it was read, and has Refresh',
  'GET /shows/:id/sales.csv': 'a file to save',
  'GET /shows/:id/poster': 'a page to print',
};
