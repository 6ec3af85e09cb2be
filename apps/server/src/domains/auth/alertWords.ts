import { ALERT_WORD_RULES, foldText, type AlertWordsChange } from '@card-show/core';

import type { Context, Seller } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { lockAlertWords, setAlertWords } from './queries/users';

/** A change and not a whole list, so that two devices keep each other's words. A repeat changes nothing. */
export function changeAlertWords(
  ctx: Context,
  { vendorId }: Seller,
  { add = [], remove = [] }: AlertWordsChange,
): Promise<void> {
  return ctx.transact(async ({ tx, events }) => {
    const kept = await lockAlertWords(tx, vendorId);
    const words = new Map([...kept, ...add].map((word) => [foldText(word), word]));
    for (const word of remove) words.delete(foldText(word));
    if (words.size > ALERT_WORD_RULES.maxWords) throw new Refusal('TOO_MANY_ALERT_WORDS');
    await setAlertWords(tx, vendorId, [...words.values()]);
    events.changed('alertWords', vendorId);
  });
}
