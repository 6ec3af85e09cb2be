import type { Actor, Context } from '../../context/context';
import { requireAttendance } from '../shows';
import { countVendors } from './queries/people';

/** How many vendors a ping would reach, and how many of them are connected. */
export async function readPresence(
  ctx: Context,
  actor: Actor,
  showId: string,
): Promise<{ vendors: number; online: number }> {
  await requireAttendance(ctx.db, actor.id, showId);
  const vendors = await countVendors(ctx.db, showId);
  return { vendors, online: Math.min(vendors, ctx.vendorsOnline(showId)) };
}
