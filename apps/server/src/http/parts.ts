import { uploadHeaders } from '@card-show/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Context } from '../context/context';
import { joinParts } from '../domains/uploads';
import { Refusal } from '../lib/refusal';

/** A request's body, or the file that it says was sent in parts. `limitBodiesInMemory` holds both to the route's limit. */
export async function fileOf(ctx: Context, { actor, headers, body }: FastifyRequest): Promise<unknown> {
  if (!actor || !('upload-id' in headers)) return body ?? Buffer.alloc(0);
  const { data, error } = uploadHeaders.safeParse(headers);
  if (error) throw Refusal.invalid(error.issues);
  return joinParts(ctx, { userId: actor.id, uploadId: data['upload-id'] }, data['upload-length']);
}

/** Answers `Range: bytes=first-last`. HTTP lets a server ignore any range, and the other forms get the whole picture. */
export function pictureReply(reply: FastifyReply, webp: Buffer): Buffer {
  reply.type('image/webp');
  const asked = /^bytes=(\d+)-(\d+)$/.exec(reply.request.headers.range ?? '');
  if (!asked) return webp;
  const [first, last] = [Number(asked[1]), Math.min(Number(asked[2]), webp.length - 1)];
  if (first > last || last - first + 1 === webp.length) return webp;
  // A browser caches parts only if they have an ETag. The picture at one address never changes.
  reply.status(206).headers({ 'content-range': `bytes ${first}-${last}/${webp.length}`, etag: `"${webp.length}"` });
  return webp.subarray(first, last + 1);
}
