import { SECOND } from '@card-show/core';

import type { Context, Job } from '../../context/context';
import { PendingEvents, type ChangeKind } from '../../context/events';
import { oncePer } from '../../lib/oncePer';
import { WHO_HEARS } from './whoHears';

// What came before the process started needs no telling: each client fetches afresh when it connects.
const progressOf = oncePer((ctx: Context) => ({ checkedUpTo: ctx.now() }));

export const noticeTimePassing: Job = {
  name: 'notice what time has changed',
  everyMs: 2 * SECOND,
  async run(ctx) {
    const progress = progressOf(ctx);
    const now = ctx.now();
    const events = new PendingEvents();
    for (const [kind, { withTime }] of Object.entries(WHO_HEARS))
      if (withTime) events.changed(kind as ChangeKind, await withTime(ctx.db, progress.checkedUpTo, now));
    progress.checkedUpTo = now;
    ctx.publish(events.deliveries);
  },
};
