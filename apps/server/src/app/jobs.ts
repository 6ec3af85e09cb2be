import { MINUTE } from '@card-show/core';

import { endUnusedSessions, forgetOldCodes } from '../domains/auth';
import { forgetOldAttempts } from '../db/throttle';
import { clearOldImports, identifyStockAnew } from '../domains/inventory';
import type { Context, Job } from '../context/context';
import { logFailure } from '../lib/failure';
import {
  answerWaitingPings,
  clearPhotosOfGoneCopies,
  expireClaims,
  expirePings,
  forgetAbandonedPings,
} from '../domains/pings';
import { clearOldUploads } from '../domains/uploads';
import { noticeTimePassing } from '../workflows/changes';
import { clearUnusedImages } from '../workflows/clearImages';
import { clearPastShows } from '../workflows/clearPastShows';
import { endOverdueShows } from '../workflows/endShow';
import { matchCardsAnew } from '../workflows/matchAnew';

export const jobs: Job[] = [
  endOverdueShows,
  expirePings,
  expireClaims,
  answerWaitingPings,
  noticeTimePassing,
  forgetAbandonedPings,
  { name: 'forget old attempts', everyMs: 10 * MINUTE, run: forgetOldAttempts },
  forgetOldCodes,
  endUnusedSessions,
  clearOldImports,
  clearOldUploads,
  identifyStockAnew,
  matchCardsAnew,
  clearUnusedImages,
  clearPastShows,
  clearPhotosOfGoneCopies,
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
