import type { Transaction } from '../../context/context';
import { deleteAutoAnswer } from './queries/autoAnswers';
import { deleteMutesOf, findVendorsMuting } from './queries/mutes';
import { eraseOfferWordsOf } from './queries/offers';
import { deletePhotosOf } from './queries/photos';
import { erasePingNotesOf } from './queries/pings';

/** For an account that is being deleted. Its pings and offers stay, without its words, since other people's deals rest on them. */
export async function forgetPingsOf({ tx, events }: Transaction, userId: string): Promise<void> {
  events.changed('muted', await findVendorsMuting(tx, [userId]));
  for (const forget of [erasePingNotesOf, eraseOfferWordsOf, deletePhotosOf, deleteMutesOf, deleteAutoAnswer])
    await forget(tx, userId);
}
