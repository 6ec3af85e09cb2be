import { MINUTE, topics, type ServerEventName } from '@card-show/core';
import { LRUCache } from 'lru-cache';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { Actor } from '../context/context';
import type { Audience, Delivery, MatchedPing, RoomMembership } from '../context/outbox';
import { OwnParts, PingList } from '../domains/pings';
import { BroadcastQueue } from './broadcastQueue';
import { encodeEvent, writeEvents, type EncodedEvent } from './frames';

export interface SocketData {
  actor: Actor;
  seat: RoomMembership;
  /** When the seat was read from the database, by `performance.now()`. */
  seatReadAt: number;
}

// Events are typed where they are made, in `Outbox`, and commands where they are run.
type Untyped = DefaultEventsMap;
export type HallServer = Server<Untyped, Untyped, Untyped, SocketData>;
export type HallSocket = Socket<Untyped, Untyped, Untyped, SocketData>;

const UNHURRIED: ServerEventName[] = ['ping:closed', 'ping:expired', 'search:notice'];

function roomsOf(audience: Audience): string[] {
  if ('user' in audience) return [`user:${audience.user}`];
  if ('users' in audience) return audience.users.map((id) => `user:${id}`);
  return ['show' in audience ? `show:${audience.show}` : `vendors:${audience.vendors}`];
}

const seatRooms = (seat: RoomMembership): string[] =>
  seat ? [...roomsOf({ show: seat.showId }), ...(seat.vendor ? roomsOf({ vendors: seat.showId }) : [])] : [];

/** An event, or a way to make each person's own copy of one. */
type OutgoingEvent = EncodedEvent | ((userId: string) => EncodedEvent | undefined);

function writeParcels(socket: HallSocket, parcels: OutgoingEvent[]): void {
  const events: EncodedEvent[] = [];
  for (const parcel of parcels) {
    const event = typeof parcel === 'function' ? parcel(socket.data.actor.id) : parcel;
    if (event) events.push(event);
  }
  writeEvents(socket, events);
}

/** This process's connections: which rooms they are in, and what reaches them. Clients never choose a room. */
export class Hall {
  readonly courier = new BroadcastQueue(writeParcels);
  /** Covers a seat that changes while it is being read. */
  private readonly recentSeats = new LRUCache<string, { seat: RoomMembership; at: number }>({
    max: 50_000,
    ttl: MINUTE,
  });

  constructor(
    private readonly io: HallServer,
    private readonly identify: (socket: HallSocket) => Promise<SocketData>,
  ) {}

  admit(socket: HallSocket, { actor, seat, seatReadAt }: SocketData): void {
    const recent = this.recentSeats.get(actor.id);
    void socket.join([...roomsOf({ user: actor.id }), `session:${actor.sessionId}`]);
    this.move(socket, recent && recent.at >= seatReadAt ? recent.seat : seat);
  }

  /** After events may have been lost: checks each connection's session and seat afresh, and has it refetch. */
  async resync(): Promise<void> {
    const check = async (socket: HallSocket): Promise<void> => {
      const visitor = await this.identify(socket);
      if (!socket.connected) return;
      this.admit(socket, visitor);
      socket.emit('data:stale', { topics });
    };
    // A connection that cannot be checked is dropped, and its next handshake settles the matter.
    await Promise.all(
      [...this.io.sockets.sockets.values()].map((socket) => check(socket).catch(() => socket.conn.close())),
    );
  }

  deliver(delivery: Delivery): void {
    switch (delivery.kind) {
      case 'event': {
        const sockets = new Set<HallSocket>();
        for (const room of delivery.to.flatMap(roomsOf)) for (const socket of this.socketsIn(room)) sockets.add(socket);
        if (sockets.size === 0) return;
        const event = encodeEvent(delivery.name, [Buffer.from(JSON.stringify(delivery.payload))]);
        const unhurried = UNHURRIED.includes(delivery.name);
        // What one person is waiting for does not queue behind what is for the hall.
        if (!unhurried && delivery.to.every((audience) => 'user' in audience))
          return sockets.forEach((socket) => writeEvents(socket, [event]));
        return this.courier.broadcast(sockets, event, { unhurried });
      }
      case 'pings':
        return this.fanOut(delivery.showId, delivery.pings);
      case 'seat':
        for (const userId of delivery.userIds) {
          this.recentSeats.set(userId, { seat: delivery.seat, at: performance.now() });
          for (const socket of this.socketsIn(`user:${userId}`)) this.move(socket, delivery.seat);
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

  vendorIds(showId: string): string[] {
    return this.socketsIn(`vendors:${showId}`).map((socket) => socket.data.actor.id);
  }

  /** Connected vendors' ids, by show. */
  presence(): Record<string, string[]> {
    const presence: Record<string, string[]> = {};
    for (const { data } of this.io.sockets.sockets.values()) {
      if (data.seat?.vendor) (presence[data.seat.showId] ??= []).push(data.actor.id);
    }
    return presence;
  }

  private socketsIn(room: string): HallSocket[] {
    const { adapter, sockets } = this.io.sockets;
    const found: HallSocket[] = [];
    for (const id of adapter.rooms.get(room) ?? []) {
      const socket = sockets.get(id);
      if (socket) found.push(socket);
    }
    return found;
  }

  private move(socket: HallSocket, seat: RoomMembership): void {
    for (const room of seatRooms(socket.data.seat)) void socket.leave(room);
    socket.data.seat = seat;
    void socket.join(seatRooms(seat));
  }

  /** Vendors with no match, who are most, all get the same bytes. */
  private fanOut(showId: string, pings: MatchedPing[]): void {
    const own = new OwnParts();
    for (const { ping, matches } of pings)
      for (const [vendorId, match] of matches) own.add(vendorId, ping.id, { match });
    const list = new PingList(pings.map(({ ping }) => ping));
    const plain = encodeEvent('ping:new', list.jsonFor(''));

    this.courier.broadcast(this.socketsIn(`vendors:${showId}`), (vendorId) => {
      const parts = own.get(vendorId);
      if (!parts && !list.hasSentOne(vendorId)) return plain;
      return list.hasSentAll(vendorId) ? undefined : encodeEvent('ping:new', list.jsonFor(vendorId, parts));
    });
  }
}
