import type { RosterPreview } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { startThread } from '../../lib/threads';
import { requireOwnShow } from '../shows';
import { findDeniedEmails } from './queries/entries';
import type { readRosterSheet } from './sheet';

const reader = oncePer((ctx: Context) => {
  const thread = startThread<{ readRosterSheet: typeof readRosterSheet }>('roster', import.meta.url);
  ctx.onClose(thread.stop);
  return thread;
});

export async function previewRoster(ctx: Context, actor: Actor, showId: string, file: Buffer): Promise<RosterPreview> {
  await requireOwnShow(ctx.db, actor, showId);
  const read = await reader(ctx).api.readRosterSheet(file, await findDeniedEmails(ctx.db, showId));
  if ('problem' in read) throw new Refusal('BAD_ROSTER_FILE', read.problem);
  return read;
}
