import {
  CONTENT_LIMITS,
  sponsorSettingsSchema,
  type Sponsor,
  type SponsorSettings,
  type WithClientId,
} from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal, requireValid } from '../../lib/refusal';
import { requireRole } from '../auth';
import {
  deleteSponsor,
  findActiveSponsors,
  findAllSponsors,
  findEarlierSponsor,
  imageExists,
  insertSponsor,
  lockAndCountSponsors,
  lockSponsor,
  saveSponsor,
} from './queries/sponsors';

export const listActiveSponsors = (ctx: Context): Promise<{ sponsors: Sponsor[] }> =>
  findActiveSponsors(ctx.db, ctx.now());

export async function listAllSponsors({ db }: Context, actor: Actor): Promise<Sponsor[]> {
  requireRole(actor, 'admin');
  return findAllSponsors(db);
}

async function requirePicture(db: Db, { imageId }: SponsorSettings): Promise<void> {
  if (imageId && !(await imageExists(db, imageId))) throw Refusal.field('imageId', 'Upload the picture again');
}

export function addSponsor(
  ctx: Context,
  actor: Actor,
  settings: WithClientId<SponsorSettings>,
): Promise<{ id: string }> {
  requireRole(actor, 'admin');
  return ctx.transact(async ({ tx, events }) => {
    const earlier = await findEarlierSponsor(tx, settings.id);
    if (earlier) return earlier;
    if ((await lockAndCountSponsors(tx)) >= CONTENT_LIMITS.sponsors) throw new Refusal('TOO_MANY_SPONSORS');
    await requirePicture(tx, settings);
    const sponsor = await insertSponsor(tx, settings);
    events.changed('sponsors', sponsor.id);
    return sponsor;
  });
}

export function updateSponsor(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: Partial<SponsorSettings>,
): Promise<void> {
  requireRole(actor, 'admin');
  return ctx.transact(async ({ tx, events }) => {
    const before = await lockSponsor(tx, id);
    if (!before) throw new Refusal('NOT_FOUND');
    const settings = requireValid(sponsorSettingsSchema, { ...before, ...changes });
    await requirePicture(tx, settings);
    await saveSponsor(tx, id, settings);
    events.changed('sponsors', id);
  });
}

export function removeSponsor(ctx: Context, actor: Actor, id: string): Promise<void> {
  requireRole(actor, 'admin');
  return ctx.transact(async ({ tx, events }) => {
    await deleteSponsor(tx, id);
    events.changed('sponsors', id);
  });
}
