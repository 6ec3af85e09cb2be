import type { IncomingPing, Match, ServerEventName, ServerEvents, Topic } from '@card-show/core';

/** Who gets an event. `show` is everyone attending it, and `vendors` those who attend it as vendors. */
export type Audience = { user: string } | { users: string[] } | { show: string } | { vendors: string };

/** Where a person's connections belong. */
export type RoomMembership = { showId: string; vendor: boolean } | null;

/** A ping as all vendors see it, and the matches of those who stock it. */
export interface MatchedPing {
  ping: Omit<IncomingPing, 'match'>;
  matches: [vendorId: string, match: Match][];
}

/** Plain JSON, since it also travels to the other server processes. */
export type Delivery =
  | { kind: 'event'; to: Audience[]; name: ServerEventName; payload: unknown }
  | { kind: 'pings'; showId: string; pings: MatchedPing[] }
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

  /** Tells clients to refetch what they hold of these topics. */
  stale(to: Audience | Audience[], ...topics: Topic[]): void {
    this.emit(to, 'data:stale', { topics });
  }

  fanOut(showId: string, pings: MatchedPing[]): void {
    this.deliveries.push({ kind: 'pings', showId, pings });
  }

  /** @deprecated Use `setRooms`. */
  seat(userIds: string[], membership: RoomMembership): void {
    this.setRooms(userIds, membership);
  }

  /** Moves these people's connections into a show's rooms, or out of them. */
  setRooms(userIds: string[], membership: RoomMembership): void {
    this.deliveries.push({ kind: 'rooms', userIds, membership });
    this.stale({ users: userIds }, 'me');
  }

  disconnect(sessionIds: string[]): void {
    this.deliveries.push({ kind: 'disconnect', sessionIds });
  }
}
