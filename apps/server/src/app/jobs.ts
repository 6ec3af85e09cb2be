import { forgetOldCodes } from '../auth/emailedCodes';
import { forgetOldAttempts } from '../db/throttle';
import { clearUnusedImages } from '../images/clearing';
import { clearOldImports } from '../inventory/clearing';
import type { Context, Job } from '../lib/context';
import { logFailure } from '../lib/failure';
import { expirePings } from '../pings/close';
import { forgetAbandonedPings } from '../pings/send';
import { endOverdueShows } from '../shows/end';

export const jobs: Job[] = [
  endOverdueShows,
  expirePings,
  forgetAbandonedPings,
  forgetOldAttempts,
  forgetOldCodes,
  clearOldImports,
  clearUnusedImages,
];

/** Repeats a job, never overlapping itself. Returns a stop that waits for a run in progress. */
export function repeatJob(ctx: Context, job: Job): () => Promise<void> {
  let run: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    run ??= job
      .run(ctx)
      .catch((error: unknown) => logFailure(ctx.log, error, job.name))
      .finally(() => (run = undefined));
  }, job.everyMs);
  return async () => {
    clearInterval(timer);
    await run;
  };
}
