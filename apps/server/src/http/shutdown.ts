import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@card-show/core';
import type { FastifyInstance } from 'fastify';

/** How long a client may still take to send its body or read its reply. */
const GRACE_MS = 2 * SECOND;
const CHECK_EVERY_MS = 10;

const waitsForClient = ({ complete, socket }: IncomingMessage): boolean => !complete || socket.writableLength > 0;

/**
 * Has `close` wait for the server's own work and no longer. Left alone, it also waits for slow clients, and for
 * connections that a browser has opened and not used, or keeps alive after its last reply.
 */
export function closePromptly(app: FastifyInstance): void {
  const unanswered = new Map<Socket, Set<IncomingMessage>>();
  app.server.on('connection', (connection: Socket) => {
    unanswered.set(connection, new Set());
    connection.once('close', () => unanswered.delete(connection));
  });
  app.server.on('request', (request, reply) => {
    const requests = unanswered.get(request.socket)?.add(request);
    reply.once('close', () => requests?.delete(request));
  });
  const running = (): IncomingMessage[] => [...unanswered.values()].flatMap((requests) => [...requests]);

  app.addHook('preClose', async () => {
    for (const deadline = performance.now() + GRACE_MS; running().length > 0; await sleep(CHECK_EVERY_MS)) {
      if (performance.now() > deadline) for (const { socket } of running().filter(waitsForClient)) socket.destroy();
    }
    app.server.on('connection', (late: Socket) => late.destroy());
    for (const connection of unanswered.keys()) {
      connection.destroySoon();
      setTimeout(() => connection.destroy(), GRACE_MS).unref();
    }
  });
}
