import type { ImportPreview } from '@card-show/core';

import type { Context } from '../../../context/context';
import type { Db } from '../../../db/database';
import { oncePer } from '../../../lib/oncePer';
import { Quota } from '../../../lib/quota';
import { Refusal } from '../../../lib/refusal';
import { identifiedWith } from '../items';
import { deleteImportsOf, insertImport } from '../queries/imports';
import { findLists } from '../queries/lists';
import type { PagedList } from './import.worker';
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

/** Reads a file, keeps what it holds for an hour, and says how it differs from the stock. */
export function previewImport(ctx: Context, vendorId: string, bytes: Uint8Array): Promise<ImportPreview> {
  return countedAsReading(ctx, vendorId, async () => {
    const { api } = importThread(ctx);
    const [read, stored] = await Promise.all([api.prepare(bytes), loadChangedLists(ctx.db, vendorId)]);
    if ('problem' in read) throw new Refusal('UNREADABLE_FILE', read.problem);

    const { summary, packed, itemCount, lists } = read;
    const id = await insertImport(ctx.db, {
      vendorId,
      itemCount,
      lists,
      items: Buffer.from(packed),
      identifiedWith: identifiedWith(ctx.catalog),
      createdAt: ctx.now(),
    });
    await deleteImportsOf(ctx.db, vendorId, { keepNewest: LIMITS.previews });
    return { id, ...summary, replaces: await api.compare(packed, stored) };
  });
}
