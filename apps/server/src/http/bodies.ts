import type { IncomingMessage, Server } from 'node:http';

import { SECOND } from '@card-show/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { LIMITS } from '../lib/limits';
import { Quota } from '../lib/quota';
import { Refusal } from '../lib/refusal';
import { tooLarge } from './errors';

/** A form still gets through while files have used up the server's quota. It counts as this much for its sender. */
const SMALL_BODY_BYTES = 64_000;

const hasBody = ({ headers }: IncomingMessage): boolean =>
  'transfer-encoding' in headers || Number(headers['content-length']) > 0;

/** Cuts off a request whose body has stopped arriving, or only trickles. A slow one may take as long as it needs. */
export function dropStalledBodies(server: Server): void {
  const arriving = new Map<IncomingMessage, { bytesRead: number; stalledSeconds: number }>();
  server.on('request', (request: IncomingMessage) => {
    if (hasBody(request)) arriving.set(request, { bytesRead: request.socket.bytesRead, stalledSeconds: 0 });
  });
  const timer = setInterval(() => {
    for (const [request, last] of arriving) {
      if (request.complete || request.socket.destroyed) arriving.delete(request);
      else if (request.socket.bytesRead - last.bytesRead >= LIMITS.bodyProgress.bytes)
        arriving.set(request, { bytesRead: request.socket.bytesRead, stalledSeconds: 0 });
      else if ((last.stalledSeconds += 1) >= LIMITS.bodyProgress.seconds) request.socket.destroy();
    }
  }, SECOND).unref();
  server.once('close', () => clearInterval(timer));
}

/** A body of unknown length may be as large as its route allows. A file that was sent in parts counts as a body. */
function expectedBytes(request: FastifyRequest): number {
  const { headers } = request;
  const { bodyLimit } = request.routeOptions;
  const bytes = Math.max(Number(headers['content-length'] ?? bodyLimit), Number(headers['upload-length']) || 0);
  if (bytes > bodyLimit) throw tooLarge(request);
  return bytes;
}

/** Refuses a body, before any of it is read, if its sender or the server has too much in memory. Add it after the login. */
export function limitBodiesInMemory(app: FastifyInstance): void {
  const perAccount = new Quota(LIMITS.bodyBytesPerAccount);
  const perServer = new Quota(LIMITS.bodyBytesPerServer);
  app.addHook('onRequest', async (request, reply) => {
    if (!request.actor || !(hasBody(request.raw) || 'upload-length' in request.headers) || reply.raw.closed) return;
    const bytes = Math.max(expectedBytes(request), SMALL_BODY_BYTES);
    const hold = (quota: Quota, holder: string, message: string): void => {
      const release = quota.take(holder, bytes);
      if (!release) throw new Refusal('RATE_LIMITED', message);
      // A reply that is queued behind another on its connection does not close when the connection does.
      const { socket } = request.raw;
      socket.once('close', release);
      reply.raw.once('close', () => (socket.off('close', release), release()));
      if (socket.destroyed) release();
    };
    hold(perAccount, request.actor.id, 'Your other uploads are still on their way. Try again when they finish');
    if (bytes > SMALL_BODY_BYTES) hold(perServer, 'all', 'Many files are arriving just now. Try again in a minute');
  });
}
