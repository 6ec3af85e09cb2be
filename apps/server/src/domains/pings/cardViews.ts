import { PING_RULES } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { PendingEvents } from '../../context/events';
import { spendAttempt } from '../../db/throttle';
import { matchShow } from '../inventory';
import { findCard } from '../search';
import { requireAttendance } from '../shows';

/** Tells the vendors who stock a card that somebody is looking at it, without saying who. */
export async function noticeCardView(ctx: Context, actor: Actor, showId: string, cardId: string): Promise<void> {
  const { staffOf: ownId = actor.id } = await requireAttendance(ctx.db, actor.id, showId, 'collector');
  const card = await findCard(ctx, { userId: actor.id, showId, cardId });
  const [matches = []] = await matchShow(ctx, showId, [{ card }]);
  const stockists = [...matches].filter(([vendorId]) => vendorId !== ownId);
  const once = { limit: 1, windowMs: PING_RULES.searchNoticeGapMs };
  if (stockists.length === 0 || !(await spendAttempt(ctx, `view:${showId}:${card.id}`, once))) return;

  const events = new PendingEvents();
  for (const [table, match] of stockists) events.emit({ table }, 'search:notice', { card, match, at: ctx.now() });
  ctx.publish(events.deliveries);
}
