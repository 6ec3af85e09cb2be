import { MINUTE, type IncomingPing, type Match } from '@card-show/core';
import { LRUCache } from 'lru-cache';
import type { Server, Socket } from 'socket.io';

import type { Actor } from '../lib/context';
import type { Audience, Delivery, MatchedPing, Seat } from '../lib/outbox';

export interface Visitor {
  actor: Actor;
  seat: Seat;
  /** When the seat was read from the database, by `performance.now()`. */
  seatReadAt: number;
}
export type HallServer = Server<
  Record<string, never>,
  Record<string, (payload: unknown) => void>,
  Record<string, (message: never) => void>,
  Visitor
>;
export type HallSocket = Socket<
  Record<string, never>,
  Record<string, (payload: unknown) => void>,
  Record<string, (message: never) => void>,
  Visitor
>;

function roomsOf(audience: Audience): string[] {
  if ('user' in audience) return [`user:${audience.user}`];
  if ('users' in audience) return audience.users.map((id) => `user:${id}`);
  return ['show' in audience ? `show:${audience.show}` : `vendors:${audience.vendors}`];
}

const seatRooms = (seat: Seat): string[] =>
  seat ? [...roomsOf({ show: seat.showId }), ...(seat.vendor ? roomsOf({ vendors: seat.showId }) : [])] : [];

/** This process's connections: which rooms they are in, and what reaches them. Clients never choose a room. */
export class Hall {
  /** Covers a seat that changes while a connection is still being set up. */
  private readonly recentSeats = new LRUCache<string, { seat: Seat; at: number }>({ max: 50_000, ttl: MINUTE });

  constructor(private readonly io: HallServer) {}

  admit(socket: HallSocket): void {
    const { actor, seat, seatReadAt } = socket.data;
    const recent = this.recentSeats.get(actor.id);
    void socket.join([...roomsOf({ user: actor.id }), `session:${actor.sessionId}`]);
    this.move(socket, recent && recent.at >= seatReadAt ? recent.seat : seat);
  }

  deliver(delivery: Delivery): void {
    switch (delivery.kind) {
      case 'event': {
        const rooms = delivery.to.flatMap(roomsOf);
        // To Socket.IO, no rooms means everybody.
        if (rooms.length > 0) this.io.local.to(rooms).emit(delivery.name, delivery.payload);
        return;
      }
      case 'pings':
        return this.fanOut(delivery.showId, delivery.pings);
      case 'seat':
        for (const userId of delivery.userIds) {
          this.recentSeats.set(userId, { seat: delivery.seat, at: performance.now() });
          for (const socket of this.socketsIn(`user:${userId}`)) this.move(socket, delivery.seat);
        }
        return;
      case 'disconnect':
        for (const id of delivery.sessionIds)
          for (const socket of this.socketsIn(`session:${id}`)) socket.disconnect(true);
    }
  }

  vendorIds(showId: string): string[] {
    return this.socketsIn(`vendors:${showId}`).map((socket) => socket.data.actor.id);
  }

  private socketsIn(room: string): HallSocket[] {
    const { adapter, sockets } = this.io.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
  }

  private move(socket: HallSocket, seat: Seat): void {
    for (const room of seatRooms(socket.data.seat)) void socket.leave(room);
    socket.data.seat = seat;
    void socket.join(seatRooms(seat));
  }

  /** One broadcast for the vendors with no match, and a message of their own for the rest. */
  private fanOut(showId: string, pings: MatchedPing[]): void {
    const own = new Map<string, Map<string, Match>>(pings.map(({ ping }) => [ping.collector.id, new Map()]));
    for (const { ping, matches } of pings) {
      for (const [vendorId, match] of matches) own.set(vendorId, (own.get(vendorId) ?? new Map()).set(ping.id, match));
    }
    const plain: IncomingPing[] = pings.map(({ ping }) => ({ ...ping, match: null }));
    for (const [vendorId, matches] of own) {
      const list = plain
        .filter((ping) => ping.collector.id !== vendorId)
        .map((ping) => ({ ...ping, match: matches.get(ping.id) ?? null }));
      for (const socket of list.length > 0 ? this.socketsIn(`user:${vendorId}`) : []) {
        if (socket.rooms.has(`vendors:${showId}`)) socket.emit('ping:new', list);
      }
    }
    this.io.local
      .to(`vendors:${showId}`)
      .except(roomsOf({ users: [...own.keys()] }))
      .emit('ping:new', plain);
  }
}
