import { oncePer, type Context } from '../../lib/context';
import { startThread } from '../../lib/threads';
import type { ImportApi } from './import.worker';

/** Files are read on a thread of their own, started by the first one, so that no import delays a ping. */
export const importThread = oncePer((ctx: Context) => {
  const thread = startThread<ImportApi>('import', import.meta.url);
  ctx.onClose(thread.stop);
  // Messages arrive in order, so later calls find the catalogue open.
  void thread.api.open(ctx.catalog.data);
  return thread;
});
