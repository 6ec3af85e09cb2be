import type { IsoTime } from '@card-show/core';

import type { Audience, ChangeKind, ChangeNotice, PendingEvents } from '../../context/events';
import type { Db } from '../../db/database';
import { findUserIdsByEmail } from '../../domains/auth';
import { findAdminIds } from '../../domains/content';
import { findVendorsMuting } from '../../domains/pings';
import { findShowsSeeingWantsOf } from '../../domains/walks';
import * as find from './queries';

/** From the ids of what changed, to other ids. */
type Follow = (db: Db, ids: string[]) => string[] | Promise<string[]>;
type Hearers = (db: Db, ids: string[]) => Audience[] | Promise<Audience[]>;

interface Row {
  /** Who is sent `data:changed`. Only for the kinds that clients keep. */
  heardBy?: Hearers[];
  /** The kinds that hold a copy of it. */
  alsoChanges?: { [Kind in ChangeKind]?: Follow };
  /** It changes all day, so its hearers are told only so often: the more of them, the less often. */
  paced?: ChangeNotice['paced'];
  /** Sends the new value itself, where a crowd would otherwise fetch a long list for it. */
  send?(db: Db, ids: string[], events: PendingEvents): Promise<void>;
  /** The ids that changed with no writer, after `from` and up to `to`. */
  withTime?(db: Db, from: IsoTime, to: IsoTime): Promise<string[]>;
}

const same: Follow = (_db, ids) => ids;
const people =
  (follow: Follow): Hearers =>
  async (db, ids) => [{ users: await follow(db, ids) }];

const thePerson = people(same);
const theirTable: Hearers = (_db, ids) => ids.map((table) => ({ table }));
const itsOrganizers = people(find.organizers);
const itsAttendees: Hearers = (_db, ids) => ids.map((show) => ({ show }));
const itsVendors: Hearers = (_db, ids) => ids.map((vendors) => ({ vendors }));
const itsTableLinkViewers: Hearers = (_db, ids) => ids.map((tableLink) => ({ tableLink }));
const everyone: Hearers = () => [{ everyone: true }];

async function sendCollectorToVendors(db: Db, ids: string[], events: PendingEvents): Promise<void> {
  for (const { showId, collector } of await find.collectorsWithLivePings(db, ids))
    events.emit({ vendors: showId }, 'ping:collector', collector);
}

/** Who hears of each kind of change. A writer names only the kind and the id. */
export const WHO_HEARS: Record<ChangeKind, Row> = {
  // By a person's id.
  name: {
    alsoChanges: {
      account: same,
      muted: findVendorsMuting,
      team: find.teamsNaming,
      roster: find.showsStaffed,
      dealPartners: find.dealPartners,
      attendees: find.showsVisited,
      raffles: find.showsWhereTheyWon,
      reviewQueue: find.applicantsAndOrganizers,
    },
    send: sendCollectorToVendors,
  },
  /** Their title, or the ratings that they have received. */
  reputation: {
    alsoChanges: {
      deals: same,
      dealPartners: find.dealPartners,
      answeringVendors: find.collectorsAnswered,
      map: find.showsSellingAt,
    },
    send: sendCollectorToVendors,
  },
  account: { heardBy: [thePerson] },
  /** They joined or left a show. */
  attendance: { heardBy: [thePerson], alsoChanges: { wantedHere: findShowsSeeingWantsOf } },
  /** They were named a co-organizer, or dropped. */
  organizing: { heardBy: [thePerson], alsoChanges: { account: same } },
  xp: { heardBy: [thePerson] },
  /** A vendor's business name, tables or entry status. */
  booth: {
    heardBy: [thePerson, people(find.staffOf)],
    alsoChanges: { sentPings: find.collectorsAnswered, deals: find.dealPartners },
  },
  /** Who is on a vendor's staff, who of them is at the table, and everyone's names. */
  team: { heardBy: [theirTable] },
  alertWords: { heardBy: [theirTable] },
  inventory: { heardBy: [theirTable], alsoChanges: { showStock: find.showsSellingAt } },
  /** Their settings for automatic answers, or being away. */
  autoAnswer: { heardBy: [theirTable], alsoChanges: { wantOffers: find.showsSellingAt } },
  /** The collectors whom they have muted. */
  muted: { heardBy: [theirTable] },
  missingCopies: { heardBy: [theirTable], alsoChanges: { showStock: find.showsSellingAt } },
  /** Their sales. */
  vendorDay: { heardBy: [thePerson] },
  buylist: { heardBy: [theirTable], alsoChanges: { map: find.showsSellingAt } },
  /** The on-my-way notices that they have sent or received. */
  onMyWay: { heardBy: [theirTable] },
  wants: { heardBy: [thePerson], alsoChanges: { wantedHere: findShowsSeeingWantsOf } },
  wantsShown: { heardBy: [thePerson], alsoChanges: { wantedHere: find.showsVisited } },
  /** The offers to them that a person made, or that are accepted or held. */
  wantAnswers: { heardBy: [thePerson], alsoChanges: { wantedHere: findShowsSeeingWantsOf } },
  sentPings: { heardBy: [thePerson] },
  /** The titles and averages of those who have answered them. */
  answeringVendors: { heardBy: [thePerson] },
  /** A vendor's open offers on pings that are over. */
  earlierOffers: { heardBy: [theirTable] },
  deals: { heardBy: [theirTable] },
  /** Whether they can still rate, and so which stars, and which XP, are hidden from them. */
  rightToRate: { alsoChanges: { deals: same, xp: same }, withTime: find.ratersOutOfTime },
  /** The names, titles and averages of those they have dealt with. */
  dealPartners: { heardBy: [theirTable] },
  inbox: { heardBy: [thePerson] },
  raffleEntries: { heardBy: [thePerson], alsoChanges: { managedRaffles: find.showsVisited } },
  /** Their submitted shows, or their request for organizer access. */
  applications: { heardBy: [thePerson], alsoChanges: { reviewQueue: same } },

  // By a show's id.
  /** What people at the show see of it: its name, dates, status and so on. */
  show: {
    heardBy: [people(find.visitorsAndVendors)],
    alsoChanges: { showSettings: same, sharedTables: same, wantOffers: same },
  },
  showSettings: { heardBy: [itsOrganizers], alsoChanges: { showList: find.published, reviewQueue: find.organizers } },
  /** The date at its venue. */
  showDay: {
    alsoChanges: { xp: find.earnersFromPings, vendorDay: find.attendingVendors },
    withTime: find.showsPastMidnight,
  },
  attendees: { heardBy: [itsOrganizers], alsoChanges: { managedRaffles: same }, paced: true },
  attendingVendors: { alsoChanges: { attendees: same, roster: same, map: same, presence: same, showStock: same } },
  /** Its roster entries. Their writer names each `vendorEntry` too. */
  vendorEntries: { alsoChanges: { attendees: same, floor: same } },
  roster: { heardBy: [itsOrganizers], paced: true },
  /** Its tables, who holds them, its binders and its table link. */
  floor: { heardBy: [itsOrganizers], alsoChanges: { roster: same, map: same, sharedTables: same }, paced: true },
  map: { heardBy: [itsAttendees], alsoChanges: { wantOffers: same }, paced: true },
  sharedTables: { heardBy: [itsTableLinkViewers], paced: true },
  presence: { heardBy: [itsAttendees], paced: true },
  showStock: { heardBy: [itsAttendees, itsOrganizers], alsoChanges: { wantOffers: same }, paced: true },
  /** What its stock offers to want lists. */
  wantOffers: {
    heardBy: [itsAttendees],
    alsoChanges: { wantedHere: same },
    paced: 'slowly',
    withTime: find.showsOpeningOrClosing,
  },
  wantedHere: { heardBy: [itsVendors], paced: 'slowly' },
  incomingPings: { heardBy: [itsVendors] },
  announcements: { heardBy: [itsOrganizers] },
  /** Messages to the whole show that have been sent already. */
  broadcasts: { alsoChanges: { inbox: find.visitorsAndVendors } },
  raffles: { heardBy: [itsAttendees], alsoChanges: { managedRaffles: same } },
  /** Drafts, and the numbers of entries. */
  managedRaffles: { heardBy: [itsOrganizers], paced: true },
  showList: { heardBy: [everyone], paced: true },

  // By another id.
  /** By its email, which still tells whose it was once it is deleted. */
  vendorEntry: { alsoChanges: { booth: findUserIdsByEmail } },
  deal: { alsoChanges: { deals: find.sidesOfDeals } },
  offer: { alsoChanges: { deal: find.dealsOfOffers } },
  /** It closed or expired. The ping itself travels in its own events. */
  ping: { alsoChanges: { deal: find.dealsOfPings, earlierOffers: find.vendorsWithOffers } },
  sponsors: { heardBy: [everyone], paced: true, withTime: find.sponsorsStartingOrEnding },
  /** By the applicant. */
  reviewQueue: { heardBy: [people(findAdminIds)] },
};
