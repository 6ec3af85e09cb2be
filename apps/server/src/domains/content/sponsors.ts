import { CONTENT_LIMITS, type Sponsor, type SponsorSettings, type StoredImage } from '@card-show/core';
import { and, desc, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';

import { requireRole } from '../auth';
import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import { describeImage, imageColumns } from '../images';
import { images } from '../images/schema';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { sharedReads, type Packed } from '../../lib/sharedRead';
import { sponsors } from './schema';

const selectSponsors = (db: Db) =>
  db
    .select({ ...getTableColumns(sponsors), image: imageColumns })
    .from(sponsors)
    .leftJoin(images, eq(images.id, sponsors.imageId))
    .orderBy(desc(sponsors.activeFrom), sponsors.title);

const findActive = oncePer((db: Db) =>
  selectSponsors(db)
    .where(and(lte(sponsors.activeFrom, sql.placeholder('now')), gt(sponsors.activeTo, sql.placeholder('now'))))
    .prepare('active_sponsors'),
);

const describe = (row: Omit<Sponsor, 'image'> & { image: Omit<StoredImage, 'url'> | null }): Sponsor => ({
  ...row,
  image: row.image && describeImage(row.image),
});

const activeLists = oncePer((ctx: Context) =>
  sharedReads(async () => ({ sponsors: (await findActive(ctx.db).execute({ now: ctx.now() })).map(describe) })),
);

export const listActiveSponsors = (ctx: Context): Promise<Packed<{ sponsors: Sponsor[] }>> =>
  activeLists(ctx)('active');

export async function listAllSponsors({ db }: Context, actor: Actor): Promise<Sponsor[]> {
  requireRole(actor, 'admin');
  return (await selectSponsors(db)).map(describe);
}

async function requirePicture(db: Db, { imageId }: SponsorSettings): Promise<void> {
  if (imageId && (await db.$count(images, eq(images.id, imageId))) === 0)
    throw Refusal.field('imageId', 'Upload the picture again');
}

export function addSponsor(ctx: Context, actor: Actor, settings: SponsorSettings): Promise<{ id: string }> {
  requireRole(actor, 'admin');
  return ctx.transact(async ({ tx }) => {
    await tx.execute(sql`lock table ${sponsors} in share row exclusive mode`);
    if ((await tx.$count(sponsors)) >= CONTENT_LIMITS.sponsors) throw new Refusal('TOO_MANY_SPONSORS');
    await requirePicture(tx, settings);
    return only(await tx.insert(sponsors).values(settings).returning());
  });
}

export async function updateSponsor(
  { db }: Context,
  actor: Actor,
  id: string,
  settings: SponsorSettings,
): Promise<void> {
  requireRole(actor, 'admin');
  await requirePicture(db, settings);
  const changed = await db.update(sponsors).set(settings).where(eq(sponsors.id, id)).returning();
  if (changed.length === 0) throw new Refusal('NOT_FOUND');
}

export async function removeSponsor({ db }: Context, actor: Actor, id: string): Promise<void> {
  requireRole(actor, 'admin');
  await db.delete(sponsors).where(eq(sponsors.id, id));
}
