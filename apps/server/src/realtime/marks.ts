import type { ServerEventName, ServerEvents } from '@card-show/core';
import type { Socket } from 'socket.io';

import type { Journal } from './journal';
import { encodeEvent, writeEvents, type EncodedEvent } from './writeEvents';

const encode = <N extends ServerEventName>(name: N, payload: ServerEvents[N]): EncodedEvent =>
  encodeEvent(name, [Buffer.from(JSON.stringify(payload))]);

/** Socket.IO also gives each connection a room of its own. */
const roomsOf = ({ id, rooms }: Socket): string[] => [...rooms].filter((room) => room !== id);

/** Tells a connection that asks what it has missed, and keeps it supplied with a mark to ask with the next time. */
export class Marks<Client extends Socket> {
  private readonly lastSent = new Map<Client, string>();

  constructor(
    private readonly journal: Journal,
    /** It must go behind every event that is waiting for that connection. */
    private readonly enqueue: (socket: Client, event: EncodedEvent) => void,
  ) {}

  /** In the turn in which it joins its rooms, so that no event falls between. */
  greet(socket: Client): void {
    const { since } = socket.handshake.auth;
    if (typeof since !== 'string') return;
    const changes = this.journal.changesSince(since, roomsOf(socket));
    writeEvents(socket, [encode('sync:missed', { changes })]);
    this.lastSent.set(socket, changes ? since : '');
    this.renew(socket);
    socket.conn.on('heartbeat', () => this.renew(socket));
    socket.on('disconnect', () => this.lastSent.delete(socket));
  }

  renewAll(): void {
    for (const socket of this.lastSent.keys()) this.renew(socket);
  }

  /** Sends nothing to a connection that has been told nothing since its last mark. */
  private renew(socket: Client): void {
    const [last, rooms] = [this.lastSent.get(socket), roomsOf(socket)];
    if (last === undefined || this.journal.changesSince(last, rooms)?.length === 0) return;
    const mark = this.journal.markFor(rooms);
    if (!mark) return;
    this.lastSent.set(socket, mark);
    this.enqueue(socket, encode('sync:mark', { mark }));
  }
}
