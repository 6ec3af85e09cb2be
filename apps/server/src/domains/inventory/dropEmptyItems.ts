import { STOCK_RULES } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { only } from '../../db/columns';
import { countStoredItems, moveLiveItems } from './queries/items';
import { insertLists, retireLists } from './queries/lists';
import { insertUnlisted } from './queries/unlisted';
import { asUnlisted } from './recognition/unlisted';
import type { ListRow } from './schema';

/**
 * Items with no copies go at a list's next import, which one that is filled by hand never has. So once it holds too
 * many, the rest move to a new key, as in an import. Devices then fetch it whole, and keep no item that has gone.
 */
export async function dropEmptyItems({ tx, events }: Transaction, list: ListRow): Promise<ListRow> {
  const { key, ...same } = list;
  if ((await countStoredItems(tx, key)) - list.itemCount < STOCK_RULES.emptyItems.max) return list;

  await retireLists(tx, [list], 'current');
  const renewed = only(await insertLists(tx, [same]));
  const moved = await moveLiveItems(tx, key, renewed.key, STOCK_RULES.emptyItems.kept);
  await insertUnlisted(
    tx,
    renewed.key,
    moved.flatMap(({ unrecognised }) => (unrecognised && asUnlisted(unrecognised)) ?? []),
  );
  events.changed('inventory', list.vendorId);
  return renewed;
}
