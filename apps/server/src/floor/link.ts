import { randomBytes } from 'node:crypto';

import type { Booth, SharedTables } from '@card-show/core';
import { and, eq } from 'drizzle-orm';
import QRCode from 'qrcode';

import { only } from '../db/columns';
import type { Db } from '../db/database';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import type { Packed } from '../lib/sharedRead';
import { vendorEntries } from '../roster/schema';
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

async function linkedShowId(db: Db, token: string): Promise<string> {
  const [link] = await db.select().from(tableLinks).where(eq(tableLinks.token, token));
  if (!link) throw new Refusal('DEAD_TABLE_LINK');
  return link.showId;
}

const sharedTables = sharedByShow(async (db, showId): Promise<SharedTables> => {
  const { name, venue, startsAt, timeZone } = only(await db.select().from(shows).where(eq(shows.id, showId)));
  const vendors = await db
    .select(boothColumns)
    .from(vendorEntries)
    .where(and(eq(vendorEntries.showId, showId), isExpected))
    .orderBy(...byBusinessName);
  return { show: { name, venue, startsAt, timeZone }, ...(await readFloor(db, showId)), vendors };
});

export async function openTableLink(ctx: Context, token: string): Promise<Packed<SharedTables>> {
  return sharedTables(ctx)(await linkedShowId(ctx.db, token));
}

/** By email, since a vendor may look before they have ever entered the show. */
export async function readOwnBooth({ db }: Context, actor: Actor, token: string): Promise<Booth | null> {
  const showId = await linkedShowId(db, token);
  const [booth] = await db
    .select(boothColumns)
    .from(vendorEntries)
    .where(and(eq(vendorEntries.showId, showId), eq(vendorEntries.email, actor.email), isExpected));
  return booth ?? null;
}
