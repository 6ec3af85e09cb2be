import type { Actor, Context } from '../context/context';
import { ensureUser, grantRole, requireRole, revokeRole } from '../domains/auth';
import { accessStatus, findAdminIds, revokeAccess } from '../domains/content';
import { lockUnendedShowsOf } from '../domains/shows';
import { Refusal } from '../lib/refusal';
import { endShowsOf } from './endShow';

export function revokeOrganizer(ctx: Context, actor: Actor, userId: string): Promise<void> {
  requireRole(actor, 'admin');
  if (userId === actor.id) throw new Refusal('INVALID_INPUT', "You can't take back your own access");
  return ctx.transact(async (transaction) => {
    await endShowsOf(transaction, userId);
    await revokeAccess(transaction, userId);
  });
}

/**
 * Makes this email the only admin, and an organizer. A former admin loses both roles, but stays an organizer if they
 * were granted that on request, or have a show to run: a restart must not end a show.
 */
export function appointAdmin(ctx: Context, email: string): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx } = transaction;
    const adminId = await ensureUser(transaction, email);
    for (const role of ['admin', 'organizer'] as const) await grantRole(transaction, adminId, role);
    for (const formerId of (await findAdminIds(tx)).filter((id) => id !== adminId)) {
      const hasShows = (await lockUnendedShowsOf(tx, formerId)).length > 0;
      await revokeRole(transaction, formerId, 'admin');
      if (!hasShows && (await accessStatus(tx, formerId)) !== 'approved') await revokeAccess(transaction, formerId);
    }
  });
}
