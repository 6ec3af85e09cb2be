import { everythingChanged, MINUTE, type ServerEventName } from '@card-show/core';
import { LRUCache } from 'lru-cache';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { Actor } from '../context/context';
import type { Audience, Delivery, MatchedPing, RoomMembership, SomeVendors } from '../context/events';
import { OwnParts, PingList } from '../domains/pings';
import { BroadcastQueue } from './broadcastQueue';
import { ChangeNotices } from './changeNotices';
import { Journal } from './journal';
import { Marks } from './marks';
import { encodeEvent, writeEvents, type EncodedEvent } from './writeEvents';

export interface SocketData {
  actor: Actor;
  membership: RoomMembership;
  /** When the membership was read from the database, by `performance.now()`. */
  membershipReadAt: number;
}

// Events are typed where they are made, in `PendingEvents`, and commands where they are run.
type Untyped = DefaultEventsMap;
export type SocketServer = Server<Untyped, Untyped, Untyped, SocketData>;
export type ClientSocket = Socket<Untyped, Untyped, Untyped, SocketData>;

/** Connected vendors' ids, by show. */
export type Presence = Record<string, string[]>;

const UNHURRIED: ServerEventName[] = ['ping:collector', 'ping:closed', 'ping:expired', 'search:notice'];

function roomsOf(audience: Audience): string[] {
  if ('user' in audience) return [`user:${audience.user}`];
  if ('users' in audience) return audience.users.map((id) => `user:${id}`);
  if ('table' in audience) return [`user:${audience.table}`, `staff:${audience.table}`];
  if ('everyone' in audience) return ['everyone'];
  if ('tableLink' in audience) return [`table-link:${audience.tableLink}`];
  return ['show' in audience ? `show:${audience.show}` : `vendors:${audience.vendors}`];
}

function showRooms(membership: RoomMembership): string[] {
  if (!membership) return [];
  const { showId, vendor, staffOf } = membership;
  return [
    ...roomsOf({ show: showId }),
    ...(vendor ? roomsOf({ vendors: showId }) : []),
    ...(staffOf ? [`staff:${staffOf}`] : []),
  ];
}

/** Staff get their vendor's copy of each ping, and count as that vendor among those online. */
const vendorIdOf = ({ actor, membership }: SocketData): string => membership?.staffOf ?? actor.id;

/** An event, or a way to make each vendor's own copy of one. */
type OutgoingEvent = EncodedEvent | ((vendorId: string) => EncodedEvent | undefined);

function writeOwnCopies(socket: ClientSocket, queued: OutgoingEvent[]): void {
  const events: EncodedEvent[] = [];
  for (const outgoing of queued) {
    const event = typeof outgoing === 'function' ? outgoing(vendorIdOf(socket.data)) : outgoing;
    if (event) events.push(event);
  }
  writeEvents(socket, events);
}

/** This process's connections: which rooms they are in, and what reaches them. Clients never choose a room. */
export class Connections {
  private readonly broadcasts = new BroadcastQueue(writeOwnCopies);
  private readonly journal = new Journal();
  private readonly marks = new Marks<ClientSocket>(this.journal, (socket, mark) =>
    this.broadcasts.broadcast([socket], mark, { unhurried: true }),
  );
  private readonly changes = new ChangeNotices<ClientSocket>(
    (to) => this.socketsOf(to),
    (sockets, changes) =>
      this.broadcasts.broadcast(sockets, encodeEvent('data:changed', [Buffer.from(JSON.stringify({ changes }))]), {
        unhurried: true,
      }),
    ({ to, change }) => this.journal.recordChange(to.flatMap(roomsOf), change),
  );
  /** Covers a membership that changes while it is being read. */
  private readonly recentMemberships = new LRUCache<string, { membership: RoomMembership; at: number }>({
    max: 50_000,
    ttl: MINUTE,
  });

  constructor(
    private readonly io: SocketServer,
    private readonly identify: (socket: ClientSocket) => Promise<SocketData>,
  ) {}

  add(socket: ClientSocket): void {
    this.joinRooms(socket, socket.data);
    this.marks.greet(socket);
  }

  private joinRooms(socket: ClientSocket, { actor, membership, membershipReadAt }: SocketData): void {
    const recent = this.recentMemberships.get(actor.id);
    void socket.join([...roomsOf({ user: actor.id }), ...roomsOf({ everyone: true }), `session:${actor.sessionId}`]);
    this.move(socket, recent && recent.at >= membershipReadAt ? recent.membership : membership);
  }

  /** Such a connection has no account. It hears that the show's tables changed, and nothing else. */
  addTableLinkViewer(socket: ClientSocket, showId: string): void {
    void socket.join(roomsOf({ tableLink: showId }));
  }

  /** After events may have been lost: checks each connection's session and rooms afresh, and has it refetch. */
  async resync(): Promise<void> {
    const check = async (socket: ClientSocket): Promise<void> => {
      const data = await this.identify(socket);
      if (!socket.connected) return;
      this.joinRooms(socket, data);
      socket.emit('data:changed', { changes: everythingChanged });
    };
    // A connection that cannot be checked is dropped, and its next handshake decides.
    await this.journal.startOver(() =>
      Promise.all(
        [...this.io.sockets.sockets.values()].map((socket) => check(socket).catch(() => socket.conn.close())),
      ),
    );
  }

  deliver(delivery: Delivery): void {
    switch (delivery.kind) {
      case 'event': {
        this.journal.recordEvent(delivery.to.flatMap(roomsOf), delivery.name);
        const sockets = this.socketsOf(delivery.to);
        if (sockets.size === 0) return;
        const event = encodeEvent(delivery.name, [Buffer.from(JSON.stringify(delivery.payload))]);
        const unhurried = UNHURRIED.includes(delivery.name);
        // What one person is waiting for does not queue behind what is for a crowd.
        if (!unhurried && delivery.to.every((audience) => 'user' in audience))
          return sockets.forEach((socket) => writeEvents(socket, [event]));
        return this.broadcasts.broadcast(sockets, event, { unhurried });
      }
      case 'changes':
        return this.changes.tell(delivery.notices);
      case 'pings':
        this.journal.recordEvent(roomsOf({ vendors: delivery.showId }), 'ping:new');
        return this.fanOut(delivery.showId, delivery.pings, delivery.to);
      case 'rooms':
        this.journal.recordMove(roomsOf({ users: delivery.userIds }));
        for (const userId of delivery.userIds) {
          this.recentMemberships.set(userId, { membership: delivery.membership, at: performance.now() });
          for (const socket of this.socketsIn(`user:${userId}`)) this.move(socket, delivery.membership);
        }
        return;
      case 'resync':
        return void this.resync();
      case 'disconnect':
        for (const id of delivery.sessionIds) {
          for (const socket of this.socketsIn(`session:${id}`)) socket.disconnect(true);
        }
    }
  }

  /** Resolves once every broadcast so far is written. */
  flush(): Promise<void> {
    this.changes.flush();
    this.marks.renewAll();
    return this.broadcasts.flush();
  }

  broadcastWritten(): Promise<void> {
    return this.broadcasts.written();
  }

  vendorIds(showId: string): string[] {
    return this.socketsIn(`vendors:${showId}`).map(({ data }) => vendorIdOf(data));
  }

  presence(): Presence {
    const presence: Presence = {};
    for (const { data } of this.io.sockets.sockets.values()) {
      if (data.membership?.vendor) (presence[data.membership.showId] ??= []).push(vendorIdOf(data));
    }
    return presence;
  }

  private socketsOf(to: Audience[]): Set<ClientSocket> {
    return new Set(to.flatMap(roomsOf).flatMap((room) => this.socketsIn(room)));
  }

  private socketsIn(room: string): ClientSocket[] {
    const { adapter, sockets } = this.io.sockets;
    const found: ClientSocket[] = [];
    for (const id of adapter.rooms.get(room) ?? []) {
      const socket = sockets.get(id);
      if (socket) found.push(socket);
    }
    return found;
  }

  private move(socket: ClientSocket, membership: RoomMembership): void {
    for (const room of showRooms(socket.data.membership)) void socket.leave(room);
    socket.data.membership = membership;
    void socket.join(showRooms(membership));
  }

  /** Vendors with no match, who are most, all get the same bytes. */
  private fanOut(showId: string, pings: MatchedPing[], to: SomeVendors = { allBut: [] }): void {
    const own = new OwnParts();
    for (const { ping, matches } of pings)
      for (const [vendorId, match] of matches) own.add(vendorId, ping.id, { match });
    const list = new PingList(pings);
    const plain = encodeEvent('ping:new', list.jsonFor(''));

    const named = new Set('only' in to ? to.only : to.allBut);
    const sockets = this.socketsIn(`vendors:${showId}`).filter(
      ({ data }) => named.has(vendorIdOf(data)) === 'only' in to,
    );
    this.broadcasts.broadcast(sockets, (vendorId) => {
      const parts = own.get(vendorId);
      if (!parts && !list.hasSentOne(vendorId)) return plain;
      return list.hasSentAll(vendorId) ? undefined : encodeEvent('ping:new', list.jsonFor(vendorId, parts));
    });
  }
}
