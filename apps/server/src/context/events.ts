import type { CachedKind, Change, IncomingPing, Match, ServerEventName, ServerEvents } from '@card-show/core';

/** Who gets an event. */
export type Audience =
  | { user: string }
  | { users: string[] }
  /** This vendor, and the staff who are at their table. */
  | { table: string }
  /** Everyone who attends this show. */
  | { show: string }
  /** Those who attend this show as vendors, or as their staff. */
  | { vendors: string }
  /** Those who have this show's table link open, signed in or not. */
  | { tableLink: string }
  /** Everyone who is signed in. */
  | { everyone: true };

/** What a writer can say has changed. `workflows/changes/whoHears.ts` explains each, and says who hears of it. */
export type ChangeKind =
  | CachedKind
  | 'name'
  | 'reputation'
  | 'rightToRate'
  | 'showDay'
  | 'attendingVendors'
  | 'vendorEntries'
  | 'vendorEntry'
  | 'broadcasts'
  | 'deal'
  | 'offer'
  | 'ping';

export interface Written {
  kind: ChangeKind;
  ids: string[];
}

export interface ChangeNotice {
  to: Audience[];
  change: Change;
  /** `slowly` where each hearer's fetch is costly, and shares nothing with the others'. */
  paced?: true | 'slowly';
}

/** Where a person's connections belong. */
export type RoomMembership = { showId: string; vendor: boolean; staffOf?: string } | null;

/** A ping as all vendors see it, and the matches of those who stock it. */
export interface MatchedPing {
  ping: Omit<IncomingPing, 'match'>;
  matches: [vendorId: string, match: Match][];
  /** The vendor whose table its sender works. */
  staffOf: string | null;
}

export type SomeVendors = { only: string[] } | { allBut: string[] };

/** Plain JSON, since it also travels to the other server processes. */
export type Delivery =
  | { kind: 'event'; to: Audience[]; name: ServerEventName; payload: unknown }
  /** It stays in this process, which finds its hearers and publishes `changes`. */
  | { kind: 'written'; written: Written }
  | { kind: 'changes'; notices: ChangeNotice[] }
  | { kind: 'pings'; showId: string; pings: MatchedPing[]; to?: SomeVendors }
  | { kind: 'rooms'; userIds: string[]; membership: RoomMembership }
  | { kind: 'disconnect'; sessionIds: string[] }
  /** A commit's outcome is unknown, so its events may be missing: everyone refetches. */
  | { kind: 'resync' };

/** What a transaction has to tell clients. It goes out, in order, only once the transaction commits. */
export class PendingEvents {
  readonly deliveries: Delivery[] = [];

  emit<N extends ServerEventName>(to: Audience | Audience[], name: N, payload: ServerEvents[N]): void {
    this.deliveries.push({ kind: 'event', to: [to].flat(), name, payload });
  }

  /** Says what changed. Whoever keeps a copy of it is told to fetch it again. */
  changed(kind: ChangeKind, id: string | (string | null)[]): void {
    const ids = [id].flat().filter((one) => one !== null);
    if (ids.length > 0) this.deliveries.push({ kind: 'written', written: { kind, ids } });
  }

  fanOut(showId: string, pings: MatchedPing[], to?: SomeVendors): void {
    this.deliveries.push({ kind: 'pings', showId, pings, to });
  }

  /** Moves these people's connections into a show's rooms, or out of them. */
  setRooms(userIds: string[], membership: RoomMembership): void {
    this.deliveries.push({ kind: 'rooms', userIds, membership });
    this.changed('attendance', userIds);
  }

  disconnect(sessionIds: string[]): void {
    this.deliveries.push({ kind: 'disconnect', sessionIds });
  }
}
