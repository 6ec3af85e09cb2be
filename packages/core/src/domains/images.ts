import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';

export const IMAGE_LIMITS = {
  bytes: 25_000_000,
  /** A "50 MP" picture has up to 50.4 million. */
  pixels: 51_000_000,
  /** For a JPEG that is not progressive, as cameras write it. */
  cameraPixels: 202_000_000,
  storedEdge: 3000,
  photoEdge: 1600,
} as const;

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
  BAD_IMAGE: [400, 'Choose an undamaged PNG, JPEG or WebP picture of at most 50 megapixels'],
} as const satisfies RefusalTable;
