import type { Match, Want } from '@card-show/core';

import type { Context } from '../lib/context';

/** For each want, the matches of the vendors attending the show, by vendor. */
export async function matchShow(_ctx: Context, _showId: string, wants: Want[]): Promise<Map<string, Match>[]> {
  return wants.map(() => new Map());
}

/** For each want, this vendor's match. */
export async function matchVendor(_ctx: Context, _vendorId: string, wants: Want[]): Promise<(Match | null)[]> {
  return wants.map(() => null);
}
