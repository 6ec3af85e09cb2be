import { PING_RULES } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { PendingEvents } from '../../context/events';
import { forgetAttempts, spendAttempt } from '../../db/throttle';
import { matchShow } from '../inventory';
import { findCard } from '../search';
import { requireAttendance } from '../shows';

/** Tells the vendors who stock a card that somebody is looking at it, without saying who. */
export async function noticeCardView(ctx: Context, actor: Actor, showId: string, cardId: string): Promise<void> {
  const { staffOf: ownId = actor.id } = await requireAttendance(ctx.db, actor.id, showId, 'collector');
  const card = await findCard(ctx, { userId: actor.id, showId, cardId });
  const key = `view:${showId}:${card.id}`;
  if (!(await spendAttempt(ctx, key, { limit: 1, windowMs: PING_RULES.searchNoticeGapMs }))) return;

  const [matches = []] = await matchShow(ctx, showId, [{ card }]);
  const stockists = [...matches].filter(([vendorId]) => vendorId !== ownId);
  // Nobody was told, so a stockist who arrives in a minute need not wait.
  if (stockists.length === 0) return forgetAttempts(ctx.db, [key]);

  const events = new PendingEvents();
  for (const [table, match] of stockists) events.emit({ table }, 'search:notice', { card, match, at: ctx.now() });
  ctx.publish(events.deliveries);
}
