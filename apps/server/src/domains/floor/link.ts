import { randomBytes } from 'node:crypto';

import type { Booth, SharedTables } from '@card-show/core';
import { LRUCache } from 'lru-cache';
import QRCode from 'qrcode';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { batchedRead } from '../../lib/batched';
import { Refusal } from '../../lib/refusal';
import { findShow, requireOwnShow } from '../shows';
import type { ShowRow } from '../shows/schema';
import { changeFloor } from './changes';
import { findBoothByEmail, findExpectedBooths } from './queries/booths';
import { deleteLink, ensureLink, findLinks } from './queries/links';
import { readFloor } from './tables';

interface TableLink {
  token: string;
  url: string;
  qrPng: string;
}

/** Hex, because chat apps drop a dash or underscore from the end of a link. */
const randomToken = (): string => randomBytes(16).toString('hex');

/** Drawing one takes about 100 ms, and an open link sheet asks again after each change to the floor. */
const qrCodes = new LRUCache<string, Promise<Buffer>>({
  max: 100,
  memoMethod: (url) => QRCode.toBuffer(url, { scale: 12 }),
});

async function linkOf(ctx: Context, token: string): Promise<TableLink> {
  const url = `${ctx.publicUrl()}/app/tables/${token}`;
  return { token, url, qrPng: (await qrCodes.memo(url)).toString('base64') };
}

export async function readTableLink(ctx: Context, actor: Actor, showId: string): Promise<TableLink> {
  await requireOwnShow(ctx.db, actor, showId);
  return linkOf(ctx, await ensureLink(ctx.db, showId, randomToken()));
}

export async function replaceTableLink(ctx: Context, actor: Actor, showId: string): Promise<TableLink> {
  const token = await changeFloor(ctx, actor, showId, async ({ tx }) => {
    await deleteLink(tx, showId);
    return ensureLink(tx, showId, randomToken());
  });
  return linkOf(ctx, token);
}

export async function requireLinkedShow(db: Db, token: string): Promise<ShowRow> {
  const [link] = await findLinks(db, token);
  const show = link && (await findShow(db, link.showId));
  if (!show) throw new Refusal('DEAD_TABLE_LINK');
  if (show.status === 'draft') throw new Refusal('DEAD_TABLE_LINK', 'This link works once the show is published');
  return show;
}

/** Every vendor opens the link when it is shared. */
export const openTableLink = batchedRead(async ({ db }: Context, token): Promise<SharedTables> => {
  const { id, name, venue, startsAt, timeZone, status } = await requireLinkedShow(db, token);
  const vendors = await findExpectedBooths(db, id);
  return { show: { name, venue, startsAt, timeZone, status }, ...(await readFloor(db, id)), vendors };
});

export async function readOwnBooth({ db }: Context, actor: Actor, token: string): Promise<Booth | null> {
  const show = await requireLinkedShow(db, token);
  return findBoothByEmail(db, show.id, actor.email);
}
