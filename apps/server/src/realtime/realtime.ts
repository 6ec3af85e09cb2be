import type { Server as HttpServer } from 'node:http';

import { SECOND } from '@card-show/core';
import { Server } from 'socket.io';

import { authenticate } from '../auth/sessions';
import type { Context } from '../lib/context';
import { asRefusal } from '../lib/failure';
import { countRequest, LIMITS } from '../lib/limits';
import type { Delivery } from '../lib/outbox';
import { readSeat } from '../shows/attendance';
import { runCommand } from './commands';
import { Hall, type HallServer, type Visitor } from './hall';

export interface Realtime {
  attach(http: HttpServer, ctx: Context): void;
  publish(deliveries: Delivery[]): void;
  vendorsOnline(showId: string): number;
  /** Lets running commands finish and be acknowledged, then drops every connection. */
  close(): Promise<void>;
}

async function identify(ctx: Context, token: unknown): Promise<Visitor> {
  const actor = await authenticate(ctx, token);
  await countRequest(ctx, 'account', actor.id);
  const seatReadAt = performance.now();
  return { actor, seatReadAt, seat: await readSeat(ctx.db, actor.id) };
}

export function createRealtime(): Realtime {
  const io: HallServer = new Server({
    serveClient: false,
    // Together, both ends notice a dead link within ten seconds.
    pingInterval: 4 * SECOND,
    pingTimeout: 6 * SECOND,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
  });
  const hall = new Hall(io);
  const running = new Set<Promise<void>>();

  function attach(http: HttpServer, ctx: Context): void {
    io.attach(http);
    io.use((socket, next) => {
      identify(ctx, socket.handshake.auth.token).then(
        (visitor) => {
          socket.data = visitor;
          next();
        },
        (error: unknown) => {
          const { body } = asRefusal(ctx.log, error, 'handshake');
          next(Object.assign(new Error(body.message), { data: body }));
        },
      );
    });
    io.on('connection', (socket) => {
      hall.admit(socket);
      socket.onAny((name: unknown, ...args: unknown[]) => {
        const acknowledge = args.findLast((arg) => typeof arg === 'function');
        const run = runCommand(ctx, socket.data.actor, name, args[0]).then((reply) => {
          running.delete(run);
          acknowledge?.(reply);
        });
        running.add(run);
      });
    });
  }

  return {
    attach,
    publish: (deliveries) => deliveries.forEach((delivery) => hall.deliver(delivery)),
    vendorsOnline: (showId) => new Set(hall.vendorIds(showId)).size,
    async close() {
      await Promise.all(running);
      io.engine.close();
    },
  };
}
