import type { RosterPreview } from '@card-show/core';

import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { startThread } from '../../lib/threads';
import type { readRosterSheet, ShowSoFar } from './sheet';

const reader = oncePer((ctx: Context) => {
  const thread = startThread<{ readRosterSheet: typeof readRosterSheet }>('roster', import.meta.url);
  ctx.onClose(thread.stop);
  return thread;
});

export async function readRosterFile(ctx: Context, file: Buffer, show: ShowSoFar): Promise<RosterPreview> {
  const read = await reader(ctx).api.readRosterSheet(file, show);
  if ('problem' in read) throw new Refusal('BAD_ROSTER_FILE', read.problem);
  return read;
}
