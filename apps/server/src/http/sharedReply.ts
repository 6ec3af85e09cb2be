import { createHash } from 'node:crypto';

import type { FastifyReply } from 'fastify';

import { oncePer } from '../lib/oncePer';
import { WrittenJson } from './api';
import { gzipOnce } from './gzip';

const serialize = oncePer((value: object) => {
  const json = Buffer.from(JSON.stringify(value));
  gzipOnce(json);
  return { json, etag: `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"` };
});

/** For an object that a crowd is given: it is serialized and compressed once, and a client that has it gets 304. */
export function sharedReply<Value extends object>(reply: FastifyReply, value: Value): WrittenJson<Value> {
  const { json, etag } = serialize(value);
  const isKnown = reply.request.headers['if-none-match']?.includes(etag);
  reply.status(isKnown ? 304 : 200).headers({ etag, 'cache-control': 'private, no-cache' });
  return new WrittenJson(isKnown ? Buffer.alloc(0) : json);
}
