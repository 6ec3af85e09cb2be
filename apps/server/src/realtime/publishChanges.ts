import type { Context } from '../context/context';
import type { Written } from '../context/events';
import { batched } from '../lib/batched';
import { logFailure } from '../lib/failure';
import { deliveriesFor } from '../workflows/changes';

/**
 * Looks up who hears of committed changes, and tells them. No command waits for it. In a busy hall many commands share
 * one round of lookups, which rests for nine times as long as it took.
 */
export const publishChanges = batched(
  { maxSize: Infinity, restMs: (_, tookMs) => tookMs * 9 },
  async (ctx: Context, written: Written[]) => {
    try {
      ctx.publish(await deliveriesFor(ctx.db, written));
    } catch (error) {
      logFailure(ctx.log, error, 'telling of changes');
      ctx.publish([{ kind: 'resync' }]);
    }
    return written.map(() => undefined);
  },
);
