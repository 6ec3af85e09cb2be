import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';

export const IMAGE_LIMITS = { bytes: 10_000_000, pixels: 50_000_000, storedEdge: 3000 } as const;

/** An uploaded picture. `url` is a path on our own server. */
export const imageSchema = z.object({ id: idField, url: z.string(), width: z.number(), height: z.number() });
export type StoredImage = z.infer<typeof imageSchema>;

export const imageRoutes = {
  upload: route({
    method: 'POST',
    path: '/images',
    summary: 'Store a floor plan or a sponsor picture (organizers and admins)',
    upload: { maxBytes: IMAGE_LIMITS.bytes },
    reply: imageSchema,
  }),
  read: route({ method: 'GET', path: '/images/:id', summary: 'A stored picture', public: true, params: idParams }),
};

export const imageRefusals = {
  BAD_IMAGE: [400, 'Choose a PNG, JPEG or WebP picture of at most 50 megapixels'],
} as const satisfies RefusalTable;
