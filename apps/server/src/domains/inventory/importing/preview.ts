import type { ImportPreview, UploadChoices } from '@card-show/core';

import type { Context } from '../../../context/context';
import { PendingEvents } from '../../../context/events';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { Quota } from '../../../lib/quota';
import { Refusal } from '../../../lib/refusal';
import type { RefusedSheet } from '../../../lib/sheets/problem';
import { sizeOf } from '../../../lib/sheets/sheetFile';
import { openSheetFile } from '../../../lib/sheets/workbook';
import { SmallestFirst } from '../../../lib/smallestFirst';
import { identifiedWith } from '../items';
import { findColumnChoices, findPicks, saveColumnChoice } from '../queries/choices';
import { deleteImportsOf, insertImport } from '../queries/imports';
import { findLists } from '../queries/lists';
import type { PagedList } from './import.worker';
import type { PreparedImport } from './prepare';
import { loadList } from './stage';
import { importThread } from './thread';

/** What one account can hold: files being read, and previews to choose from. */
const LIMITS = { reading: 4, previews: 4 };

/** This guards one process's memory, so each process keeps its own count. */
const filesBeingRead = oncePer(() => new Quota(LIMITS.reading));

async function countedAsReading<T>(ctx: Context, vendorId: string, read: () => Promise<T>): Promise<T> {
  const giveBack = filesBeingRead(ctx).take(vendorId);
  if (!giveBack) throw new Refusal('IMPORTS_BUSY');
  return read().finally(giveBack);
}

/** A list that is just as its file had it has no sale or typed price to warn of, so its items are not read. */
async function loadChangedLists(db: Db, vendorId: string): Promise<PagedList[]> {
  const loaded: PagedList[] = [];
  for (const list of await findLists(db, vendorId))
    loaded.push(list.rev > 0 ? await loadList(db, list) : { list, pages: [] });
  return loaded;
}

const readingLine = oncePer(() => new SmallestFirst());

const refusalOf = ({ problem, details }: RefusedSheet): Refusal =>
  new Refusal('UNREADABLE_FILE', problem, undefined, details);

async function readInTurn(
  ctx: Context,
  vendorId: string,
  bytes: Buffer,
  { uploadId, ...choices }: UploadChoices,
): Promise<PreparedImport & Pick<ImportPreview, 'replaces'>> {
  function onPlace(ahead: number): void {
    const events = new PendingEvents();
    events.emit({ user: vendorId }, 'import:waiting', { uploadId, ahead });
    ctx.publish(events.deliveries);
  }
  const opened = await openSheetFile(bytes, onPlace);
  if ('problem' in opened) throw refusalOf(opened);
  const [remembered, picks] = [await findColumnChoices(ctx.db, vendorId), await findPicks(ctx.db, vendorId)];
  const stored = await loadChangedLists(ctx.db, vendorId);

  return readingLine(ctx).run({ bytes: sizeOf(opened.file), onPlace }, async () => {
    const { api } = importThread(ctx);
    const read = await api.prepare(opened.file, { ...choices, remembered }, picks);
    if ('problem' in read) throw refusalOf(read);
    return { ...read, replaces: await api.compare(read.packed, stored) };
  });
}

/** Reads a file, keeps what it holds for an hour, and says how it differs from the stock. */
export function previewImport(
  ctx: Context,
  vendorId: string,
  bytes: Buffer,
  choices: UploadChoices = {},
): Promise<ImportPreview> {
  return countedAsReading(ctx, vendorId, async () => {
    const { summary, replaces, headerId, packed, itemCount, lists } = await readInTurn(ctx, vendorId, bytes, choices);
    if (choices.columns && summary.layout.hasHeader)
      await saveColumnChoice(ctx.db, { vendorId, headerId, uses: choices.columns, chosenAt: ctx.now() });
    const id = await insertImport(ctx.db, {
      vendorId,
      itemCount,
      lists,
      items: Buffer.from(packed),
      identifiedWith: identifiedWith(ctx.catalog),
      createdAt: ctx.now(),
    });
    await deleteImportsOf(ctx.db, vendorId, { keepNewest: LIMITS.previews });
    return { id, ...summary, replaces };
  });
}
