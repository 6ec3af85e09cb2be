import { addMs, DAY, HOUR, type PingDraft, type SentPing } from '@card-show/core';
import { and, eq, lte } from 'drizzle-orm';

import { lockPeople } from '../auth';
import { findCard } from '../search';
import { matchShow } from '../inventory';
import { batcher } from '../../lib/batcher';
import type { Actor, Context, Job } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { logFailure } from '../../lib/failure';
import { Outbox } from '../../context/outbox';
import { orRefusal } from '../../lib/refusal';
import { readSentPings } from './read';
import { abandonedPings, pings } from './schema';
import { storePings, type Send, type Stored } from './store';
import { asIncoming, asSent } from './views';

/** Vendors receive one group while the next is being stored and matched. */
const MAX_GROUP = 25;

async function announce(ctx: Context, showId: string, fresh: Stored['fresh']): Promise<void> {
  const events = new Outbox();
  try {
    const matches = await matchShow(
      ctx,
      showId,
      fresh.map(({ ping }) => ping),
    );
    events.fanOut(
      showId,
      fresh.map(({ ping, collector }, at) => ({
        ping: asIncoming(ping, collector),
        matches: [...(matches[at] ?? [])],
      })),
    );
  } catch (error) {
    // The pings are committed, so vendors can still fetch them.
    logFailure(ctx.log, error, 'matching');
    events.stale({ vendors: showId }, 'pings');
  }
  for (const { ping } of fresh) events.emit({ user: ping.collectorId }, 'ping:sent', asSent(ping, [], ping.createdAt));
  ctx.publish(events.deliveries);
}

// Pings that arrive together share one commit, one match query and one message to each vendor.
const sendInGroups = oncePer((ctx: Context) =>
  batcher<Send, SentPing>(MAX_GROUP, async (sends) => {
    const { outcomes, fresh } = await ctx.transact((transaction) => storePings(transaction, sends));
    for (const showId of new Set(fresh.map(({ ping }) => ping.showId))) {
      await announce(
        ctx,
        showId,
        fresh.filter(({ ping }) => ping.showId === showId),
      );
    }
    return outcomes;
  }),
);

export async function sendPing(ctx: Context, actor: Actor, draft: PingDraft): Promise<SentPing> {
  const { showId, cardId } = draft;
  const card = await orRefusal(() => findCard(ctx, { userId: actor.id, showId, cardId }));
  return sendInGroups(ctx)({ collectorId: actor.id, draft, card });
}

/** Decides for good whether a send that timed out took place. */
export function settlePing(ctx: Context, actor: Actor, pingId: string): Promise<SentPing | null> {
  return ctx.transact(async ({ tx, now }) => {
    await lockPeople(tx, actor.id);
    const stored = await tx.$count(pings, and(eq(pings.id, pingId), eq(pings.collectorId, actor.id)));
    if (stored > 0) return (await readSentPings(tx, [pingId], now))[0] ?? null;
    await tx.insert(abandonedPings).values({ collectorId: actor.id, pingId, createdAt: now }).onConflictDoNothing();
    return null;
  });
}

/** No copy of a send is still on its way after a day. */
export const forgetAbandonedPings: Job = {
  name: 'forget abandoned pings',
  everyMs: HOUR,
  run: (ctx) => ctx.db.delete(abandonedPings).where(lte(abandonedPings.createdAt, addMs(ctx.now(), -DAY))),
};
