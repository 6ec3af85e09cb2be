import type { IsoTime, Sponsor, SponsorSettings, StoredImage, WithClientId } from '@card-show/core';
import { and, desc, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';

import { only } from '../../../db/columns';
import { createdEarlier } from '../../../db/createdEarlier';
import type { Db } from '../../../db/database';
import { batched } from '../../../lib/batched';
import { oncePer } from '../../../lib/oncePer';
import { describeImage, imageColumns } from '../../images';
import { images } from '../../images/schema';
import { sponsors } from '../schema';

const selectSponsors = (db: Db) =>
  db
    .select({ ...getTableColumns(sponsors), image: imageColumns })
    .from(sponsors)
    .leftJoin(images, eq(images.id, sponsors.imageId))
    .orderBy(desc(sponsors.activeFrom), sponsors.title);

const selectActive = oncePer((db: Db) =>
  selectSponsors(db)
    .where(and(lte(sponsors.activeFrom, sql.placeholder('now')), gt(sponsors.activeTo, sql.placeholder('now'))))
    .prepare('active_sponsors'),
);

const describe = (row: Omit<Sponsor, 'image'> & { image: Omit<StoredImage, 'url'> | null }): Sponsor => ({
  ...row,
  image: row.image && describeImage(row.image),
});

/** A whole hall opens For You at once, and shares one query. */
export const findActiveSponsors = batched(
  { maxSize: Infinity, restMs: (_, tookMs) => tookMs * 4 },
  async (db: Db, times: IsoTime[]) => {
    const active = { sponsors: (await selectActive(db).execute({ now: times.at(-1) })).map(describe) };
    return times.map(() => active);
  },
);

export const findAllSponsors = async (db: Db): Promise<Sponsor[]> => (await selectSponsors(db)).map(describe);

/** Nobody else can add one until the transaction ends. */
export async function lockAndCountSponsors(tx: Db): Promise<number> {
  await tx.execute(sql`lock table ${sponsors} in share row exclusive mode`);
  return tx.$count(sponsors);
}

export const imageExists = async (db: Db, imageId: string): Promise<boolean> =>
  (await db.$count(images, eq(images.id, imageId))) > 0;

export const findEarlierSponsor = (tx: Db, id?: string): Promise<{ id: string } | undefined> =>
  createdEarlier(tx, sponsors, id);

export const insertSponsor = async (tx: Db, settings: WithClientId<SponsorSettings>): Promise<{ id: string }> =>
  only(await tx.insert(sponsors).values(settings).returning({ id: sponsors.id }));

export const lockSponsor = async (tx: Db, id: string): Promise<SponsorSettings | undefined> =>
  (await tx.select().from(sponsors).where(eq(sponsors.id, id)).for('update'))[0];

export async function saveSponsor(db: Db, id: string, settings: SponsorSettings): Promise<void> {
  await db.update(sponsors).set(settings).where(eq(sponsors.id, id));
}

export async function deleteSponsor(db: Db, id: string): Promise<void> {
  await db.delete(sponsors).where(eq(sponsors.id, id));
}
