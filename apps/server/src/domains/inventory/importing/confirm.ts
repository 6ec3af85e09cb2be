import { addMs, IMPORT_RULES, MAIN_LIST, STOCK_RULES, type ImportChoice } from '@card-show/core';
import pLimit from 'p-limit';

import type { Context, Transaction } from '../../../context/context';
import { oncePer } from '../../../lib/oncePer';
import { Refusal } from '../../../lib/refusal';
import { lockPeople } from '../../auth';
import { countItems } from '../editItem';
import { findPicks } from '../queries/choices';
import { deleteImport, findImport } from '../queries/imports';
import { findLists, findSpareLists, insertLists, retireLists, updateList } from '../queries/lists';
import { markRestocked } from '../queries/sales';
import type { ImportRow, ListRow } from '../schema';
import type { PagedList } from './import.worker';
import type { ImportPlan } from './plan';
import { loadList, stageList } from './stage';
import { importThread } from './thread';

const TRIES = 3;
/** How many of one account's replaced items may wait to be cleared away. */
const MAX_SPARE_ITEMS = 2 * STOCK_RULES.maxItems;

/** Large files take turns at being written, so that the first is not done as late as the last. Small ones pass them. */
const SMALL_FILE_ITEMS = 1_000;
const largeFiles = oncePer(() => pLimit(2));

interface Confirmation extends ImportChoice {
  vendorId: string;
  importId: string;
}

async function requireImport({ db, now }: Context, { vendorId, importId }: Confirmation): Promise<ImportRow> {
  const found = await findImport(db, vendorId, importId);
  if (!found || addMs(found.createdAt, IMPORT_RULES.previewMs) <= now()) throw new Refusal('NO_SUCH_IMPORT');
  if (found.itemCount === 0) throw new Refusal('NOTHING_TO_IMPORT');
  if (countItems(await findSpareLists(db, vendorId)) >= MAX_SPARE_ITEMS) throw new Refusal('IMPORTS_BUSY');
  return found;
}

/**
 * Opens the lists that the file goes into. One that replaces its namesake keeps that list's settings. The app's own
 * export brings its settings to a new list, and to every list where it replaces everything.
 */
async function openLists(
  ctx: Context,
  file: ImportRow,
  listName: string | undefined,
  current: ListRow[],
  replaced: ListRow[],
): Promise<[ListRow, ...ListRow[]]> {
  const soleList = file.lists.length === 1 ? file.lists[0] : undefined;
  const targets = !listName && file.lists.length > 0 ? file.lists : [{ ...soleList, name: listName ?? MAIN_LIST }];
  if (current.length - replaced.length + targets.length > STOCK_RULES.maxLists) throw new Refusal('TOO_MANY_LISTS');
  if (countItems(current) - countItems(replaced) + file.itemCount > STOCK_RULES.maxItems)
    throw new Refusal('TOO_MANY_ITEMS');

  const { id: importId, vendorId, identifiedWith } = file;
  const lists = targets.map(({ name, ...own }) => {
    const namesake = replaced.find((list) => list.name === name);
    const { atShow = namesake?.atShow, priceRule = namesake?.priceRule } = listName && namesake ? namesake : own;
    const settings = { atShow, priceRule };
    return { vendorId, name, status: 'staging' as const, ...settings, identifiedWith, importId, createdAt: ctx.now() };
  });
  return (await insertLists(ctx.db, lists)) as [ListRow, ...ListRow[]];
}

async function stageImport(
  ctx: Context,
  file: ImportRow,
  lists: [ListRow, ...ListRow[]],
  replaced: ListRow[],
  keepSold = false,
): Promise<ImportPlan> {
  const stored: PagedList[] = [];
  for (const list of replaced) stored.push(await loadList(ctx.db, list));
  const picks = await findPicks(ctx.db, file.vendorId);
  const plan = await importThread(ctx).api.plan(file.items, lists, stored, keepSold, picks);
  for (const list of plan.lists) await stageList(ctx.db, list);
  return plan;
}

/** False, with nothing replaced, if the stock changed while the file's items were being written beside it. */
async function tryImport(
  ctx: Context,
  confirmation: Confirmation,
  alongside: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  const { vendorId, importId, list: listName, keepSold } = confirmation;
  const current = await findLists(ctx.db, vendorId);
  if (current.some((list) => list.importId === importId)) return true;
  const file = await requireImport(ctx, confirmation);
  const replaced = current.filter(({ name }) => name === (listName ?? name));
  const staged = await openLists(ctx, file, listName, current, replaced);
  try {
    const stage = (): Promise<ImportPlan> => stageImport(ctx, file, staged, replaced, keepSold);
    const { restocked } = await (file.itemCount > SMALL_FILE_ITEMS ? largeFiles(ctx)(stage) : stage());
    return await ctx.transact(async (transaction) => {
      const { tx } = transaction;
      await lockPeople(tx, vendorId);
      if (JSON.stringify(await findLists(tx, vendorId)) !== JSON.stringify(current)) return false;
      if (!(await deleteImport(tx, importId))) throw new Refusal('NO_SUCH_IMPORT');
      await retireLists(tx, replaced, 'current');
      for (const { key } of staged) await updateList(tx, key, { status: 'current' });
      await markRestocked(tx, vendorId, restocked);
      transaction.events.changed('inventory', vendorId);
      await alongside(transaction);
      return true;
    });
  } finally {
    await retireLists(ctx.db, staged, 'staging');
  }
}

/**
 * Replaces all of a vendor's lists with a previewed file, or adds or replaces one. `alongside` runs in the transaction
 * that does so. Confirming twice is harmless, so a phone that missed the reply can ask again.
 */
export async function confirmImport(
  ctx: Context,
  confirmation: Confirmation,
  alongside: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  for (let tries = 0; tries < TRIES; tries += 1) if (await tryImport(ctx, confirmation, alongside)) return;
  throw new Refusal('STOCK_CHANGED');
}
