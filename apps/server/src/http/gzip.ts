import { pipeline, Readable } from 'node:stream';
import { promisify } from 'node:util';
import { createGzip, gzip as gzipWithCallback, gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';

const MIN_BYTES = 4096;
/** Up to here it takes under a millisecond, and is not worth a trip to the thread pool. */
const INLINE_BYTES = 64_000;
const COMPRESSIBLE = /text|json|xml|javascript|ttf/;
const QUICKLY = { level: 1, chunkSize: 128 * 1024 };

const gzip = promisify(gzipWithCallback);
const gzippedOnce = new WeakMap<object, Promise<Buffer>>();

/** For bytes that many replies will carry: they are compressed one time, and harder. */
export function gzipOnce(bytes: Buffer): void {
  gzippedOnce.set(bytes, gzip(bytes));
}

type Body = string | Buffer | Readable;

const isLarge = (body: unknown): body is Body =>
  body instanceof Readable || ((typeof body === 'string' || Buffer.isBuffer(body)) && body.length >= MIN_BYTES);

function compress(body: Body): Body | Promise<Buffer> {
  // An error destroys the returned stream too, where Fastify handles it.
  if (body instanceof Readable) return pipeline(body, createGzip(QUICKLY), () => {});
  const ready = typeof body === 'string' ? undefined : gzippedOnce.get(body);
  return ready ?? (body.length <= INLINE_BYTES ? gzipSync(body, { level: QUICKLY.level }) : gzip(body, QUICKLY));
}

/** Compresses every reply that gains by it. Fastify's plugin for this would compress a shared reply again for each person. */
export function gzipReplies(app: FastifyInstance): void {
  app.addHook('onSend', async ({ headers }, reply, body) => {
    if (!isLarge(body) || reply.statusCode !== 200 || reply.hasHeader('content-encoding')) return body;
    if (!COMPRESSIBLE.test(String(reply.getHeader('content-type')))) return body;
    reply.header('vary', 'accept-encoding');
    if (!negotiate(String(headers['accept-encoding'] ?? ''), ['gzip'])) return body;
    reply.header('content-encoding', 'gzip').removeHeader('content-length');
    return compress(body);
  });
}
