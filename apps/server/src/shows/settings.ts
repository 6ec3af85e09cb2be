import { randomInt } from 'node:crypto';

import { SHOW_CODE_LENGTH, type ShowSettings } from '@card-show/core';

import { requireRole } from '../auth/users';
import type { Db } from '../db/database';
import type { Actor, Context } from '../lib/context';
import { hashPasscode } from './passcode';
import { shows, type ShowRow } from './schema';

/** Without 0 O, 1 I L, 2 Z, 5 S, 8 B and U V, which look alike on a poster. */
const CODE_LETTERS = 'ACDEFGHJKMNPQRTWXY34679';

const randomCode = (): string =>
  Array.from({ length: SHOW_CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** Stores a show under a code that no other has. */
export async function insertShow(db: Db, values: Omit<typeof shows.$inferInsert, 'code'>): Promise<ShowRow> {
  const [show] = await db
    .insert(shows)
    .values({ ...values, code: randomCode() })
    .onConflictDoNothing({ target: shows.code })
    .returning();
  return show ?? insertShow(db, values);
}

export async function createShow(ctx: Context, actor: Actor, settings: ShowSettings): Promise<ShowRow> {
  requireRole(actor, 'organizer');
  const { vendorPasscode, ...values } = settings;
  const vendorPasscodeHash = vendorPasscode ? await hashPasscode(vendorPasscode) : null;
  return insertShow(ctx.db, { ...values, vendorPasscodeHash, organizerId: actor.id });
}
