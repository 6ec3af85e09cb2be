import { IMAGE_LIMITS } from '@card-show/core';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { Refusal } from '../../lib/refusal';

const RASTER_FORMATS = ['png', 'jpeg', 'webp'];

// Memory is bounded by one picture's: they are decoded in turn, and nothing of one is kept for the next.
const inTurn = pLimit(1);
sharp.cache(false);

/** Keeps only the pixels: upright, at most `edge` a side, and without the file's metadata. */
export async function reencode(file: Buffer, edge: number): Promise<{ webp: Buffer; width: number; height: number }> {
  try {
    // By default a mere warning fails too, and some Samsung phones write one into every JPEG.
    const picture = sharp(file, { failOn: 'error' });
    const { format, width, height, isProgressive } = await picture.metadata();
    // A camera's JPEG shrinks as it is read. The other kinds may have to be held whole.
    const mostPixels = format === 'jpeg' && !isProgressive ? IMAGE_LIMITS.cameraPixels : IMAGE_LIMITS.pixels;
    if (!RASTER_FORMATS.includes(format) || width * height > mostPixels) throw new Error('Outside the limits');

    picture.autoOrient().resize(edge, edge, { fit: 'inside', withoutEnlargement: true }).webp({ quality: 85 });
    const { data, info } = await inTurn(() => picture.toBuffer({ resolveWithObject: true }));
    return { webp: data, width: info.width, height: info.height };
  } catch {
    throw new Refusal('BAD_IMAGE');
  }
}
