import { once } from 'node:events';
import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/**
 * Has `close` wait for running requests and no longer. Left alone, it also waits for connections that a browser has
 * opened and not used, or keeps alive after its last reply.
 */
export function closePromptly(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  const running = new Set<Promise<unknown>>();
  app.server.on('connection', (connection: Socket) => {
    connections.add(connection.once('close', () => connections.delete(connection)));
  });
  app.addHook('onRequest', (_request, reply, done) => {
    const replied: Promise<unknown> = once(reply.raw, 'close')
      .catch(() => {})
      .then(() => running.delete(replied));
    running.add(replied);
    done();
  });
  app.addHook('preClose', async () => {
    await Promise.all(running);
    app.server.on('connection', (late: Socket) => late.destroy());
    for (const connection of connections) connection.destroySoon();
  });
}
