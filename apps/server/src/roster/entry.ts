import { isInsideFence, type CommandPayload } from '@card-show/core';

import { only } from '../db/columns';
import type { Actor, Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { isPasscode } from '../shows/passcode';
import type { ShowRow } from '../shows/schema';
import { vendorEntries } from './schema';

/** Returns if the person may enter as a vendor, and refuses with the reason if not. */
export async function admitVendor(
  ctx: Context,
  actor: Actor,
  show: ShowRow,
  { position, passcode, businessName }: CommandPayload<'show:join'>,
): Promise<void> {
  const { status } = only(
    await ctx.db
      .insert(vendorEntries)
      .values({
        showId: show.id,
        email: actor.email,
        userId: actor.id,
        businessName: businessName || 'Unnamed vendor',
        status: 'pending',
      })
      .onConflictDoUpdate({ target: [vendorEntries.showId, vendorEntries.email], set: { userId: actor.id } })
      .returning(),
  );
  if (status === 'approved') return;
  if (status === 'denied') throw new Refusal('ENTRY_DENIED');
  if (status === 'pending') throw new Refusal('APPROVAL_PENDING');

  const now = ctx.now();
  const { passwordlessFrom: from, passwordlessTo: to, vendorPasscodeHash: hash } = show;
  if (from && to && from <= now && now <= to && position && isInsideFence(position, show)) return;
  if (passcode && hash && (await isPasscode(passcode, hash))) return;
  throw new Refusal('PASSCODE_REQUIRED');
}
