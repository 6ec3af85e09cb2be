import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { SECOND } from '@card-show/core';
import { Server } from 'socket.io';

import { authenticate } from '../domains/auth';
import type { Context } from '../context/context';
import { asRefusal } from '../lib/failure';
import { countRequest, LIMITS } from '../lib/limits';
import type { Delivery } from '../context/events';
import { Refusal } from '../lib/refusal';
import { readRoomMembership } from '../domains/shows';
import { joinCluster } from './cluster';
import { runCommand } from './commands';
import { Connections, type SocketServer, type ClientSocket, type SocketData } from './connections';

export interface Realtime {
  publish(deliveries: Delivery[]): void;
  vendorsOnline(showId: string): number;
  /** Resolves once every broadcast so far is written. */
  flushBroadcasts(): Promise<void>;
  /** Lets running commands finish and be acknowledged, then drops every connection. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

/** With `databaseUrl`, events also reach the connections of every other process on that database. */
export async function startRealtime(
  http: HttpServer,
  ctx: Context,
  databaseUrl: string | undefined,
): Promise<Realtime> {
  const io: SocketServer = new Server(http, {
    serveClient: false,
    // Together, both ends notice a dead link within ten seconds.
    pingInterval: 4 * SECOND,
    pingTimeout: 6 * SECOND,
    maxHttpBufferSize: LIMITS.socketFrameBytes,
  });
  const connections = new Connections(io, identify);
  const running = new Set<Promise<void>>();
  let isDraining = false;

  async function identify(socket: ClientSocket): Promise<SocketData> {
    const actor = await authenticate(ctx, socket.handshake.auth.token);
    await countRequest(ctx, 'account', actor.id);
    const membershipReadAt = performance.now();
    return { actor, membershipReadAt, membership: await readRoomMembership(ctx.db, actor.id) };
  }

  const cluster = databaseUrl ? joinCluster(io, connections, databaseUrl, ctx.log) : undefined;

  io.use(async (socket, next) => {
    try {
      if (isDraining) throw new Refusal('UNAVAILABLE');
      socket.data = await identify(socket);
      next();
    } catch (error) {
      const { body } = asRefusal(ctx.log, error, 'handshake');
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', (socket) => {
    connections.joinRooms(socket, socket.data);
    socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = args.findLast((arg) => typeof arg === 'function');
      if (isDraining) return acknowledge?.({ ok: false, ...new Refusal('UNAVAILABLE').body });
      const run = runCommand(ctx, socket.data.actor, name, args[0]).then((reply) => {
        running.delete(run);
        acknowledge?.(reply);
      });
      running.add(run);
    });
  });

  await cluster?.ready;
  return {
    publish(deliveries) {
      if (deliveries.length === 0) return;
      cluster?.publish(deliveries);
      for (const delivery of deliveries) connections.deliver(delivery);
    },
    vendorsOnline: (showId) => new Set([...connections.vendorIds(showId), ...(cluster?.vendorIds(showId) ?? [])]).size,
    flushBroadcasts: () => connections.flush(),
    async drain() {
      isDraining = true;
      await Promise.all(running);
      await connections.flush();
      await nextTurn();
      io.engine.close();
    },
    close: async () => cluster?.close(),
  };
}
