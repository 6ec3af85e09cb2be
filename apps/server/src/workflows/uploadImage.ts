import type { StoredImage } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { requireRole } from '../domains/auth';
import { storeImage } from '../domains/images';
import { coOrganizesAnyShow } from '../domains/shows';

/** A floor plan or a sponsor's picture, which anyone can then read. */
export async function uploadImage(ctx: Context, actor: Actor, file: Buffer): Promise<StoredImage> {
  if (!(await coOrganizesAnyShow(ctx.db, actor.id))) requireRole(actor, 'organizer', 'admin');
  return storeImage(ctx, actor, file);
}
