import { createHash, randomUUID } from 'node:crypto';

import { cachedKinds, type CachedKind, type Change, type ServerEventName } from '@card-show/core';
import { LRUCache } from 'lru-cache';

/** What a client that misses an event has to fetch. */
const OUTDATED_BY: Record<ServerEventName, readonly CachedKind[]> = {
  'ping:new': ['incomingPings'],
  'ping:collector': ['incomingPings'],
  'ping:answered': ['incomingPings', 'vendorDay'],
  'ping:sent': ['sentPings'],
  'ping:response': ['sentPings'],
  'ping:closed': ['incomingPings', 'sentPings'],
  'ping:expired': ['incomingPings', 'sentPings'],
  'deal:new': ['deals'],
  'deal:taken-back': ['deals'],
  'stock:changed': ['inventory'],
  'message:new': ['inbox'],
  'xp:changed': ['xp'],
  'raffle:drawn': ['raffles'],
  'show:ended': ['attendance'],
  'data:changed': cachedKinds,
  'search:notice': [],
  'import:waiting': [],
  'sync:missed': [],
  'sync:mark': [],
};

/** Positions count what has been recorded. */
interface RoomRecord {
  /** Each change, with the latest position at which it was told. */
  told: Map<string, { change: Change; at: number }>;
  /** When its person last joined or left a show. */
  movedAt: number;
  lastAt: number;
}

/**
 * What this process has told each room, whether or not anyone was in it, so that a client which returns can be told what
 * it missed. A mark is a position in it, and holds only for this process and for the rooms that it was made for.
 */
export class Journal {
  private epoch = randomUUID();
  private position = 0;
  private forgottenUpTo = 0;
  private resyncs = 0;
  private readonly rooms: LRUCache<string, RoomRecord>;

  constructor(maxRooms = 30_000) {
    this.rooms = new LRUCache({
      max: maxRooms,
      dispose: ({ lastAt }) => (this.forgottenUpTo = Math.max(this.forgottenUpTo, lastAt)),
    });
  }

  recordChange(rooms: string[], change: Change): void {
    const key = change.kind + (change.id ?? '');
    for (const record of this.advance(rooms)) record.told.set(key, { change, at: this.position });
  }

  recordEvent(rooms: string[], name: ServerEventName): void {
    for (const kind of OUTDATED_BY[name]) this.recordChange(rooms, { kind });
  }

  /** They may have missed what other rooms were told, so their earlier marks hold no more. */
  recordMove(rooms: string[]): void {
    for (const record of this.advance(rooms)) record.movedAt = this.position;
  }

  /** After events were lost. No earlier mark holds, and none is made until every connection has been told to refetch. */
  async startOver(tellEveryone: () => Promise<unknown>): Promise<void> {
    this.epoch = randomUUID();
    this.resyncs += 1;
    await tellEveryone().finally(() => (this.resyncs -= 1));
  }

  markFor(rooms: string[]): string | null {
    return this.resyncs > 0 ? null : this.markAt(this.position, rooms);
  }

  /** Null if it cannot tell. */
  changesSince(mark: string, rooms: string[]): Change[] | null {
    const since = Number.parseInt(mark);
    if (mark !== this.markAt(since, rooms) || since < this.forgottenUpTo) return null;
    const changes = new Map<string, Change>();
    for (const room of rooms) {
      const record = this.rooms.peek(room);
      if (!record || record.lastAt <= since) continue;
      if (record.movedAt > since) return null;
      for (const [key, { change, at }] of record.told) if (at > since) changes.set(key, change);
    }
    return [...changes.values()];
  }

  private markAt(position: number, rooms: string[]): string {
    const madeFor = [this.epoch, position, ...rooms.toSorted()].join();
    return `${position}.${createHash('sha256').update(madeFor).digest('base64url').slice(0, 16)}`;
  }

  private advance(rooms: string[]): RoomRecord[] {
    this.position += 1;
    return rooms.map((room) => {
      let record = this.rooms.get(room);
      if (!record) this.rooms.set(room, (record = { told: new Map(), movedAt: 0, lastAt: 0 }));
      record.lastAt = this.position;
      return record;
    });
  }
}
