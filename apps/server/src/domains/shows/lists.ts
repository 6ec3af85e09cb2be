import type { ListedShow } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { batchedRead } from '../../lib/batched';
import { findListedShows, findShowsOrganizedBy } from './queries/shows';

// A whole hall asks for the list at once: when the doors open, when the Wi-Fi returns, and when the show ends.
const readList = batchedRead(async (ctx: Context) => ({ shows: await findListedShows(ctx.db, ctx.now()) }));

export const listShows = (ctx: Context): Promise<{ shows: ListedShow[] }> => readList(ctx, 'listed');

export const listOwnShows = ({ db }: Context, actor: Actor): Promise<ListedShow[]> =>
  findShowsOrganizedBy(db, actor.id, { withOwn: actor.roles.includes('organizer') });
