import type { Actor, Context } from '../context/context';
import { ensureUsers } from '../domains/auth';
import { postMessage } from '../domains/messages';
import { isOwnerOf, lockOwnShow, updateShowRow } from '../domains/shows';
import { Refusal } from '../lib/refusal';

/** Someone who has never signed in finds the show when they do. It works on an ended show too, whose roster stays readable. */
export function nameCoOrganizers(ctx: Context, actor: Actor, showId: string, emails: string[]): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    const show = await lockOwnShow(tx, actor, showId);
    if (!isOwnerOf(show, actor)) throw new Refusal('FORBIDDEN', "Only this show's owner can change its co-organizers");
    const others = [...new Set(emails)].filter((email) => email !== actor.email);
    const coOrganizerIds = await ensureUsers(transaction, others);
    await updateShowRow(tx, showId, { coOrganizerIds });

    const added = coOrganizerIds.filter((id) => !show.coOrganizerIds.includes(id));
    const dropped = show.coOrganizerIds.filter((id) => !coOrganizerIds.includes(id));
    events.changed('showSettings', showId);
    events.changed('organizing', [...added, ...dropped]);
    const body = 'You are now a co-organizer of this show. It is in the Organizer Portal.';
    for (const user of added)
      await postMessage(transaction, { user }, { showId, kind: 'platform', title: show.name, body });
  });
}
