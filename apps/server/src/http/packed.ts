import type { FastifyReply } from 'fastify';

import type { Packed } from '../lib/sharedRead';

/** Replies with bytes that are ready, or with 304 to a client that has them. Fastify passes a buffer past the schema. */
export function packedReply<Value>(reply: FastifyReply, { etag, json, gzipped }: Packed<Value>): Value {
  const { 'if-none-match': known, 'accept-encoding': encodings = '' } = reply.request.headers;
  reply.type('application/json').headers({ etag, 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
  if (known?.includes(etag)) {
    reply.status(304);
    return Buffer.alloc(0) as Value;
  }
  const takesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(String(encodings));
  if (takesGzip) reply.header('content-encoding', 'gzip');
  return (takesGzip ? gzipped : json) as Value;
}
