import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import { oncePer } from '../lib/oncePer';
import { packedReply } from './packed';

const pack = oncePer(async (value: object) => {
  const json = Buffer.from(JSON.stringify(value));
  const etag = `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return { etag, json, gzipped: await promisify(gzip)(json) };
});

/** For an object that a crowd is given: it is serialized and compressed once, and a client that has it gets 304. */
export const sharedReply = async <Value extends object>(reply: FastifyReply, value: Value): Promise<Value> =>
  packedReply<Value>(reply, await pack(value));
