import type { Db } from '../../../db/database';
import { inBatches } from '../../../lib/lists';
import { chooseShown, itemPages, stageItems } from '../queries/items';
import { updateList } from '../queries/lists';
import { insertUnlisted } from '../queries/unlisted';
import type { ListRow } from '../schema';
import type { PagedList } from './import.worker';
import type { ListPlan } from './plan';

const CROWDED_AT_ONCE = 20;

export async function loadList(db: Db, list: ListRow): Promise<PagedList> {
  const pages: string[] = [];
  for await (const page of itemPages(db, list.key)) pages.push(page);
  return { list, pages };
}

/** Writes a new list's items, in many short statements. A list whose `rev` is 0 is just as its file had it. */
export async function stageList(
  db: Db,
  { key, itemCount, hasHistory, batches, crowdedIds, unlisted }: ListPlan,
): Promise<void> {
  await updateList(db, key, { itemCount, rev: Number(hasHistory) });
  for (const batch of batches) await stageItems(db, batch);
  for (const ids of inBatches(crowdedIds, CROWDED_AT_ONCE)) await chooseShown(db, key, ids);
  await insertUnlisted(db, key, unlisted);
}
