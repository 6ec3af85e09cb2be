import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField } from '../protocol/fields';
import { route } from '../protocol/route';
import { IMAGE_LIMITS } from './images';

/** Large files travel in parts of this size. One takes 2.6 s at 200 kbit/s, so a heartbeat behind it is still in time. */
export const PART_BYTES = 64_000;

/** Enough for the largest file that any route takes. */
export const MAX_PARTS = Math.ceil(IMAGE_LIMITS.bytes / PART_BYTES);

/** With these, and no body, a route that takes a file takes one that was sent in parts. */
export const uploadHeaders = z.object({ 'upload-id': idField, 'upload-length': z.coerce.number().int().min(1) });

export const uploadRoutes = {
  putPart: route({
    method: 'PUT',
    path: '/uploads/:id/:part',
    summary:
      'Keep one part of a file, counted from 0, for an hour. Then call a route that takes a file with no body, ' +
      'and the headers Upload-Id and Upload-Length',
    params: z.object({ id: idField, part: z.coerce.number<number>().int().min(0).lt(MAX_PARTS) }),
    upload: { maxBytes: PART_BYTES },
    reply: emptyReply,
  }),
};

export const uploadRefusals = {
  UPLOAD_INCOMPLETE: [409, 'Some of that file is missing. Send it again'],
} as const satisfies RefusalTable;
