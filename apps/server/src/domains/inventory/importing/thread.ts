import type { Context } from '../../../context/context';
import { oncePer } from '../../../lib/oncePer';
import { logFailure } from '../../../lib/failure';
import { startThread } from '../../../lib/threads';
import type { ImportApi } from './import.worker';

/** Files are read on a thread of their own, so that no import delays a ping. */
export const importThread = oncePer((ctx: Context) => {
  // With the default room for new objects, a large file takes about a sixth longer.
  const thread = startThread<ImportApi>('import', import.meta.url, { maxYoungGenerationSizeMb: 192 });
  ctx.onClose(thread.stop);
  // Messages arrive in order, so later calls find the catalogue open.
  void thread.api.open(ctx.catalog.data);
  return thread;
});

/** Builds the thread's indexes while the server is idle, so that the first import is as quick as the rest. */
export function warmUpImports(ctx: Context): void {
  importThread(ctx)
    .api.warmUp()
    .catch((error: unknown) => logFailure(ctx.log, error, 'prepare for imports'));
}
