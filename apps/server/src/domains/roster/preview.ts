import type { RosterPreview } from '@card-show/core';

import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { openSheetFile } from '../../lib/sheets/workbook';
import { startThread } from '../../lib/threads';
import type { readRosterSheet, ShowSoFar } from './sheet';

const reader = oncePer((ctx: Context) => {
  const thread = startThread<{ readRosterSheet: typeof readRosterSheet }>('roster', import.meta.url);
  ctx.onClose(thread.stop);
  return thread;
});

export async function readRosterFile(
  ctx: Context,
  bytes: Buffer,
  show: ShowSoFar,
  sheet?: string,
): Promise<RosterPreview> {
  const opened = await openSheetFile(bytes);
  const read = 'file' in opened ? await reader(ctx).api.readRosterSheet(opened.file, show, sheet) : opened;
  if ('problem' in read) throw new Refusal('BAD_ROSTER_FILE', read.problem, undefined, read.details);
  return read;
}
