import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { currentAttendance, requireOwnShow } from '../shows';

/** What a show's vendors stock is for the people at that show, and its organizer. */
export async function requireShowAccess(ctx: Context, actor: Actor, showId: string): Promise<void> {
  if ((await currentAttendance(ctx.db, actor.id))?.showId === showId) return;
  await requireOwnShow(ctx.db, actor, showId).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal('NOT_ATTENDING') : error;
  });
}
