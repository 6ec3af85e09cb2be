import type { Actor, Context } from '../context/context';
import { endSessionsOf, forgetIdentityOf, lockPeople } from '../domains/auth';
import { forgetOnMyWaysOf } from '../domains/buylists';
import { forgetApplicationsOf } from '../domains/content';
import { forgetStockOf } from '../domains/inventory';
import { forgetMessagesOf } from '../domains/messages';
import { forgetPingsOf } from '../domains/pings';
import { forgetRaffleEntriesOf } from '../domains/raffles';
import { forgetEntriesOf } from '../domains/roster';
import { forgetDescribedCardsOf } from '../domains/search';
import { currentAttendance, dropCoOrganizer, forgetRemovalsOf } from '../domains/shows';
import { forgetUploadsOf } from '../domains/uploads';
import { forgetPricedCardsOf, writeWantsShown } from '../domains/walks';
import { forgetWantsOf } from '../domains/wants';
import { endStaffPlacesOf } from './changeStaff';
import { endShowsOf } from './endShow';
import { closeAttendance } from './leave';

/**
 * Erases all that identifies a person. A nameless row stays, with the pings, answers and ratings that other
 * people's deals and XP rest on. The same email can then start a new account, which inherits nothing
 * but a removal or a denial at a show that has yet to end.
 */
export function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  const { id } = actor;
  return ctx.transact(async (transaction) => {
    const { tx, events } = transaction;
    await endShowsOf(transaction, id);
    events.changed('showSettings', await dropCoOrganizer(tx, id));
    await lockPeople(tx, id);
    await endSessionsOf(transaction, id);
    await endStaffPlacesOf(transaction, id);
    const at = await currentAttendance(tx, id);
    if (at) await closeAttendance(transaction, at.showId, id);

    await forgetEntriesOf(transaction, actor);
    await forgetRemovalsOf(tx, id);
    await forgetStockOf(tx, id);
    await forgetUploadsOf(tx, id);
    await forgetMessagesOf(transaction, id);
    await forgetRaffleEntriesOf(tx, id);
    events.changed('raffleEntries', id);
    await forgetApplicationsOf(tx, id);
    events.changed('applications', id);
    await forgetDescribedCardsOf(tx, id);
    events.changed('onMyWay', await forgetOnMyWaysOf(tx, id));
    await forgetPingsOf(transaction, id);
    await forgetWantsOf(tx, id);
    await forgetPricedCardsOf(tx, id);
    await writeWantsShown(tx, id, false);
    await forgetIdentityOf(transaction, actor);
  });
}
