import { titleStart, type Directory, type ShowMap, type VendorPage } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import type { Db } from '../db/database';
import { findBinders } from '../domains/binders';
import { readRater, xpWithout } from '../domains/deals';
import { findDirectory, readFloor } from '../domains/floor';
import { requireAttendance } from '../domains/shows';
import { trackRecordOf } from '../domains/xp';
import { batchedRead } from '../lib/batched';
import { Refusal } from '../lib/refusal';
import { findListedVendor, findMapVendors } from './queries';

// Separate statements rather than a transaction, so that pings get their turn on the embedded database in between.
const buildMap = batchedRead(async (db: Db, showId): Promise<ShowMap> => ({
  ...(await readFloor(db, showId)),
  vendors: await findMapVendors(db, showId),
  binders: await findBinders(db, showId),
}));

/** Everyone gets the same map, but for a table whose own average would give away stars that are hidden from them. */
export async function readShowMap(ctx: Context, actor: Actor, showId: string): Promise<ShowMap> {
  const { staffOf: ownId = actor.id } = await requireAttendance(ctx.db, actor.id, showId);
  const map = await buildMap(ctx.db, showId);
  if (!map.vendors.some(({ id }) => id === ownId)) return map;
  const own = (await readRater(ctx, ownId)).vendor;
  if (own.hidden.length === 0) return map;
  const { reputation } = trackRecordOf(own);
  return {
    ...map,
    vendors: map.vendors.map((vendor) => (vendor.id === ownId ? { ...vendor, reputation } : vendor)),
  };
}

/** Its progress leaves out the XP of stars that are hidden from the reader, as far as the title allows. */
export async function readVendorPage(
  ctx: Context,
  actor: Actor,
  showId: string,
  vendorId: string,
): Promise<VendorPage> {
  const { staffOf: ownId = actor.id } = await requireAttendance(ctx.db, actor.id, showId);
  const vendor = await findListedVendor(ctx.db, showId, vendorId);
  if (!vendor) throw new Refusal('NOT_FOUND', 'That vendor is not at this show');
  const isOwn = vendor.booth.id === ownId;
  const reader = await readRater(ctx, isOwn ? ownId : actor.id);
  const person = isOwn ? reader.vendor : vendor.person;
  const hidden = isOwn
    ? reader.vendor.hidden
    : reader.collector.hidden.filter(({ raterId }) => raterId === vendor.booth.id);
  return {
    ...vendor.booth,
    ...trackRecordOf(person),
    xp: Math.max(xpWithout(person.xp, hidden), titleStart(person.xp)),
  };
}

const buildDirectory = batchedRead(async (db: Db, showId) => ({ vendors: await findDirectory(db, showId) }));

export async function readDirectory({ db }: Context, actor: Actor, showId: string): Promise<Directory> {
  await requireAttendance(db, actor.id, showId);
  return buildDirectory(db, showId);
}
