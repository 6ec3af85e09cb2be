import { addMs, HOUR, MAX_PARTS, MINUTE, PART_BYTES } from '@card-show/core';

import type { Context, Job } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { countPartsOf, deleteOtherUploads, deletePartsUpTo, findParts, insertPart } from './queries';
import type { PartRow, UploadKey } from './schema';

/** The embedded database is one connection, so a ping waits for whichever of these are being read. */
const PARTS_PER_READ = 8;

/** A repeat changes nothing. Someone who has more parts than the largest file takes loses their other files. */
export async function storePart(ctx: Context, part: Omit<PartRow, 'createdAt'>): Promise<void> {
  await insertPart(ctx.db, { ...part, createdAt: ctx.now() });
  if ((await countPartsOf(ctx.db, part.userId)) > MAX_PARTS) await deleteOtherUploads(ctx.db, part);
}

/** The parts stay, so that the file can be read again, as with another sheet or other columns. */
export async function joinParts(ctx: Context, key: UploadKey, length: number): Promise<Buffer> {
  const count = Math.ceil(length / PART_BYTES);
  const parts: Buffer[] = [];
  for (let first = 0; first < count; first += PARTS_PER_READ) {
    const some = await findParts(ctx.db, key, first, Math.min(first + PARTS_PER_READ, count) - 1);
    parts.push(...some.map(({ bytes }) => bytes));
  }
  const file = Buffer.concat(parts);
  if (file.length !== length) throw new Refusal('UPLOAD_INCOMPLETE');
  return file;
}

export const clearOldUploads: Job = {
  name: 'clear old uploads',
  everyMs: MINUTE,
  run: (ctx) => deletePartsUpTo(ctx.db, addMs(ctx.now(), -HOUR)),
};
