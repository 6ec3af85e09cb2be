import type { ListedShow } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import { findEntryByEmail } from '../domains/roster';
import { describeListedShow, hasAttended, tryShowCode, type ShowWithPlan } from '../domains/shows';
import { Refusal } from '../lib/refusal';

/** Someone who has been at a show, or is on its roster, is not guessing its code. */
const knowsShow = async ({ db }: Context, actor: Actor, showId: string): Promise<boolean> =>
  (await hasAttended(db, actor.id, showId)) || !!(await findEntryByEmail(db, showId, actor.email));

/** The live or upcoming show with this code. */
export async function requireShowWithCode(ctx: Context, actor: Actor, code: string): Promise<ShowWithPlan> {
  const { found, allowed } = await tryShowCode(ctx, { userId: actor.id, code });
  if (!allowed && !(found && (await knowsShow(ctx, actor, found.show.id)))) {
    throw new Refusal('RATE_LIMITED', 'Too many wrong codes. Try again in 10 minutes');
  }
  if (!found) throw new Refusal('NO_LIVE_SHOW');
  return found;
}

export const readShowByCode = async (ctx: Context, actor: Actor, code: string): Promise<ListedShow> =>
  describeListedShow(await requireShowWithCode(ctx, actor, code));
