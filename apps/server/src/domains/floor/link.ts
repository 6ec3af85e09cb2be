import { randomBytes } from 'node:crypto';

import type { Booth, SharedTables } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';
import QRCode from 'qrcode';

import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import type { Packed } from '../../lib/sharedRead';
import { vendorEntries } from '../roster/schema';
import { readEntries } from '../roster/slices';
import { shows } from '../shows/schema';
import { requireOwnShow } from '../shows/shows';
import { boothColumns, byBusinessName, isExpected } from './booths';
import { changeFloor } from './changes';
import { sharedByShow } from './revision';
import { tableLinks } from './schema';
import { readFloor } from './tables';

interface TableLink {
  token: string;
  url: string;
  qrPng: string;
}

/** Makes the show's link if it has none. Hex, because chat apps drop a dash or underscore from the end of a link. */
async function ensureToken(db: Db, showId: string): Promise<string> {
  await db
    .insert(tableLinks)
    .values({ showId, token: randomBytes(16).toString('hex') })
    .onConflictDoNothing();
  return only(await db.select().from(tableLinks).where(eq(tableLinks.showId, showId))).token;
}

async function linkOf(ctx: Context, token: string): Promise<TableLink> {
  const url = `${ctx.publicUrl()}/app/tables/${token}`;
  return { token, url, qrPng: (await QRCode.toBuffer(url, { scale: 12 })).toString('base64') };
}

export async function readTableLink(ctx: Context, actor: Actor, showId: string): Promise<TableLink> {
  await requireOwnShow(ctx.db, actor, showId);
  return linkOf(ctx, await ensureToken(ctx.db, showId));
}

export async function replaceTableLink(ctx: Context, actor: Actor, showId: string): Promise<TableLink> {
  const token = await changeFloor(ctx, actor, showId, async ({ tx }) => {
    await tx.delete(tableLinks).where(eq(tableLinks.showId, showId));
    return ensureToken(tx, showId);
  });
  return linkOf(ctx, token);
}

const findLink = sharedLookup(
  (db) =>
    db
      .select()
      .from(tableLinks)
      .where(isAnyOf(tableLinks.token, sql.placeholder('keys')))
      .prepare('table_links'),
  (row) => row.token,
);

async function linkedShowId(db: Db, token: string): Promise<string> {
  const [link] = await findLink(db, token);
  if (!link) throw new Refusal('DEAD_TABLE_LINK');
  return link.showId;
}

const sharedTables = sharedByShow(async (db, showId): Promise<SharedTables> => {
  const { name, venue, startsAt, timeZone } = only(await db.select().from(shows).where(eq(shows.id, showId)));
  const vendors = await readEntries(
    db,
    boothColumns,
    and(eq(vendorEntries.showId, showId), isExpected),
    byBusinessName,
  );
  return { show: { name, venue, startsAt, timeZone }, ...(await readFloor(db, showId)), vendors };
});

export async function openTableLink(ctx: Context, token: string): Promise<Packed<SharedTables>> {
  return sharedTables(ctx)(await linkedShowId(ctx.db, token));
}

// By email, since a vendor may look before they have ever entered the show.
const findBooth = oncePer((db: Db) =>
  db
    .select(boothColumns)
    .from(vendorEntries)
    .where(
      and(
        eq(vendorEntries.showId, sql.placeholder('showId')),
        eq(vendorEntries.email, sql.placeholder('email')),
        isExpected,
      ),
    )
    .prepare('booth_by_email'),
);

export async function readOwnBooth({ db }: Context, { email }: Actor, token: string): Promise<Booth | null> {
  const [booth] = await findBooth(db).execute({ showId: await linkedShowId(db, token), email });
  return booth ?? null;
}
