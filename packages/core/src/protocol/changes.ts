import type { IncomingPing } from '../domains/pings';

/** The hearer's own, or their table's. They come with no id. */
export const personalKinds = [
  'account',
  'attendance',
  'xp',
  'booth',
  'team',
  'alertWords',
  'inventory',
  'autoAnswer',
  'muted',
  'missingCopies',
  'vendorDay',
  'buylist',
  'onMyWay',
  'sentPings',
  'wants',
  'wantsShown',
  'wantAnswers',
  'answeringVendors',
  'earlierOffers',
  'deals',
  'dealPartners',
  'inbox',
  'raffleEntries',
  'applications',
  'organizing',
] as const;

/** One show's. They come with its id. */
export const showKinds = [
  'show',
  'showSettings',
  'attendees',
  'roster',
  'floor',
  'map',
  'presence',
  'showStock',
  'wantOffers',
  'wantedHere',
  'incomingPings',
  'announcements',
  'raffles',
  'managedRaffles',
] as const;

/** They come with no id. A table link's holder must not learn its show's. */
const otherKinds = ['showList', 'sponsors', 'reviewQueue', 'sharedTables'] as const;

/** The kinds of data that clients keep, and fetch again when `data:changed` names them. */
export const cachedKinds = [...personalKinds, ...showKinds, ...otherKinds] as const;
export type CachedKind = (typeof cachedKinds)[number];

/** For staff, these are their vendor's. */
export const tableKinds: CachedKind[] = [
  'team',
  'alertWords',
  'inventory',
  'autoAnswer',
  'muted',
  'missingCopies',
  'buylist',
  'earlierOffers',
  'deals',
  'dealPartners',
  'wantedHere',
];

export const isShowKind = (kind: CachedKind): boolean => showKinds.some((other) => other === kind);

export interface Change {
  kind: CachedKind;
  /** Without it, all that the client keeps of this kind may have changed. */
  id?: string;
  /** A crowd has been told, so fetch at a random moment within this time. */
  spreadMs?: number;
}

export const everythingChanged: Change[] = cachedKinds.map((kind) => ({ kind }));

export interface ChangeEvents {
  'data:changed': { changes: Change[] };
  /** To all vendors, when someone with a live ping has a new name, title or average. */
  'ping:collector': IncomingPing['collector'];
}
