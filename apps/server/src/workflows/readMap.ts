import type { Directory, ShowMap } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import type { Db } from '../db/database';
import { findBinders } from '../domains/binders';
import { findDirectory, readFloor } from '../domains/floor';
import { requireAttendance } from '../domains/shows';
import { batchedRead } from '../lib/batched';
import { findMapVendors } from './queries';

// Separate statements rather than a transaction, so that pings get their turn on the embedded database in between.
const buildMap = batchedRead(async (db: Db, showId): Promise<ShowMap> => ({
  ...(await readFloor(db, showId)),
  vendors: await findMapVendors(db, showId),
  binders: await findBinders(db, showId),
}));

export async function readShowMap({ db }: Context, actor: Actor, showId: string): Promise<ShowMap> {
  await requireAttendance(db, actor.id, showId);
  return buildMap(db, showId);
}

const buildDirectory = batchedRead(async (db: Db, showId) => ({ vendors: await findDirectory(db, showId) }));

export async function readDirectory({ db }: Context, actor: Actor, showId: string): Promise<Directory> {
  await requireAttendance(db, actor.id, showId);
  return buildDirectory(db, showId);
}
