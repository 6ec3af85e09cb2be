import { oncePer, type Context } from '../lib/context';
import { Refusal } from '../lib/refusal';
import { startThread } from '../lib/threads';
import type { SheetLayout } from './readSheet';
import type { SheetRows } from './rows';
import type { SheetApi } from './sheet.worker';

const sheetThread = oncePer((ctx: Context) => {
  const thread = startThread<SheetApi>('sheet', import.meta.url);
  ctx.onClose(thread.stop);
  return thread;
});

/** Reads an uploaded CSV off the event loop, and refuses one that cannot be read. */
export async function readUpload<F extends string>(
  ctx: Context,
  bytes: Uint8Array,
  layout: SheetLayout<F>,
): Promise<SheetRows<F>> {
  const read = await sheetThread(ctx).api.read(bytes, layout);
  if ('problem' in read) throw new Refusal('UNREADABLE_FILE', read.problem);
  return read;
}
