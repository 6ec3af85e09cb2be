import { addMs, DAY, HOUR, type SentPing } from '@card-show/core';

import type { Actor, Context, Job } from '../../context/context';
import { only } from '../../db/columns';
import { LIMITS } from '../../lib/limits';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { findPing } from './queries/pings';
import { countOtherAbandonedPings, deleteAbandonedPings, insertAbandonedPing } from './queries/sends';
import { readSentPings } from './sent';

/** Decides for good whether a send that timed out took place. */
export function settlePing(ctx: Context, actor: Actor, pingId: string): Promise<SentPing | null> {
  return ctx.transact(async ({ tx, now }) => {
    await lockPeople(tx, actor.id);
    const ping = await findPing(tx, pingId);
    if (ping?.collectorId === actor.id) return only(await readSentPings(tx, [pingId], now));
    if ((await countOtherAbandonedPings(tx, actor.id, pingId)) >= LIMITS.abandonedPingsPerAccount)
      throw new Refusal('RATE_LIMITED');
    await insertAbandonedPing(tx, { collectorId: actor.id, pingId, createdAt: now });
    return null;
  });
}

/** No copy of a send is still on its way after a day. */
export const forgetAbandonedPings: Job = {
  name: 'forget abandoned pings',
  everyMs: HOUR,
  run: (ctx) => deleteAbandonedPings(ctx.db, addMs(ctx.now(), -DAY)),
};
