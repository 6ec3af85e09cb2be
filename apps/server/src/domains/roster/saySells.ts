import { isExpectedVendor, isListed, type Ware } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { holdShow, noSuchShow } from '../shows';
import { findEntryByEmail, updateEntry } from './queries/entries';

/** A listed or approved vendor can say it from publication on, without entering. */
export function saySells(ctx: Context, actor: Actor, showId: string, sells: Ware[]): Promise<void> {
  return ctx.transact(async ({ tx, now, events }) => {
    const [show] = await holdShow(tx, showId);
    if (!show || !isListed(show, now)) throw noSuchShow();
    const entry = await findEntryByEmail(tx, showId, actor.email);
    if (!entry || !isExpectedVendor(entry)) throw new Refusal('FORBIDDEN', "You aren't on this show's vendor list");
    await updateEntry(tx, entry.id, { sells });
    events.changed('floor', showId);
    events.changed('booth', actor.id);
  });
}
