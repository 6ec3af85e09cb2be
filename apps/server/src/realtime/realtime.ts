import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { SECOND, tableLinkRoutes } from '@card-show/core';
import type { PoolConfig } from 'pg';
import { Server } from 'socket.io';

import { authenticate } from '../domains/auth';
import type { Context } from '../context/context';
import { requireLinkedShow } from '../domains/floor';
import { asRefusal } from '../lib/failure';
import { countRequest, LIMITS } from '../lib/limits';
import type { Delivery, Written } from '../context/events';
import { Refusal } from '../lib/refusal';
import { readRoomMembership } from '../domains/shows';
import { joinCluster } from './cluster';
import { runCommand } from './commands';
import { Connections, type SocketServer, type ClientSocket, type SocketData } from './connections';
import { publishChanges } from './publishChanges';
import { countSocket, countTableLinkViewer } from './socketLimit';

export interface Realtime {
  publish(deliveries: Delivery[]): void;
  vendorsOnline(showId: string): number;
  broadcastWritten(): Promise<void>;
  /** Resolves once every broadcast so far is written. */
  flushBroadcasts(): Promise<void>;
  /** Lets running commands finish and be acknowledged, then drops every connection. */
  drain(): Promise<void>;
  close(): Promise<void>;
}

async function showOfTableLink(ctx: Context, token: unknown): Promise<string> {
  const parsed = tableLinkRoutes.open.params.safeParse({ token });
  if (!parsed.success) throw new Refusal('DEAD_TABLE_LINK');
  return (await requireLinkedShow(ctx.db, parsed.data.token)).id;
}

/** With `postgres`, events also reach the connections of every other process on that database. */
export async function startRealtime(
  http: HttpServer,
  ctx: Context,
  postgres: PoolConfig | undefined,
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
  let lastChange: Promise<void> | undefined;
  let isDraining = false;

  async function identify(socket: ClientSocket): Promise<SocketData> {
    const actor = await authenticate(ctx, socket.handshake.auth.token);
    await countRequest(ctx, actor.id);
    const membershipReadAt = performance.now();
    return { actor, membershipReadAt, membership: await readRoomMembership(ctx.db, actor.id) };
  }

  function changed(written: Written): void {
    lastChange = publishChanges(ctx, written);
  }

  function presenceChanged(showIds: string[]): void {
    if (!isDraining && showIds.length > 0) changed({ kind: 'presence', ids: showIds });
  }

  async function flush(): Promise<void> {
    cluster?.flush();
    await lastChange;
    await connections.flush();
  }

  const cluster = postgres ? joinCluster(io, connections, postgres, ctx.log, presenceChanged) : undefined;

  /** In a cluster it is said later, once the other processes have the new count. */
  function cameOrWent({ data: { membership } }: ClientSocket): void {
    if (!membership?.vendor) return;
    if (cluster) cluster.noteCameOrWent(membership.showId);
    else presenceChanged([membership.showId]);
  }

  io.use(async (socket, next) => {
    try {
      if (isDraining) throw new Refusal('UNAVAILABLE');
      const { tableLink } = socket.handshake.auth;
      if (tableLink === undefined) {
        socket.data = await identify(socket);
        countSocket(socket);
      } else {
        const showId = await showOfTableLink(ctx, tableLink);
        countTableLinkViewer(socket, showId);
        connections.addTableLinkViewer(socket, showId);
      }
      next();
    } catch (error) {
      const { body } = asRefusal(ctx.log, error, 'handshake');
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on('connection', (socket) => {
    if (socket.handshake.auth.tableLink !== undefined) return;
    connections.add(socket);
    cameOrWent(socket);
    socket.on('disconnect', () => cameOrWent(socket));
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
    publish(published) {
      for (const delivery of published) if (delivery.kind === 'written') changed(delivery.written);
      const deliveries = published.filter(({ kind }) => kind !== 'written');
      if (deliveries.length === 0) return;
      cluster?.publish(deliveries);
      for (const delivery of deliveries) connections.deliver(delivery);
    },
    vendorsOnline: (showId) => new Set([...connections.vendorIds(showId), ...(cluster?.vendorIds(showId) ?? [])]).size,
    broadcastWritten: () => connections.broadcastWritten(),
    flushBroadcasts: flush,
    async drain() {
      isDraining = true;
      await Promise.all(running);
      await flush();
      await nextTurn();
      io.engine.close();
    },
    async close() {
      await lastChange;
      await cluster?.close();
    },
  };
}
