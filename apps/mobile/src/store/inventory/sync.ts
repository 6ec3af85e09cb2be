import { inventoryRoutes, nameKey, type IncomingPing, type StockItem } from '@card-show/core';

import { refetchAsked } from '../pings/actions';
import { saysChanged } from '../changes';
import { selectVendorShowId } from '../pings/incomingSelectors';
import { startSyncLoop, type SyncRun } from '../syncLoop';
import type { Listen } from '../types';
import { withChanges } from './selectors';
import {
  inventoryFailed,
  inventoryWanted,
  listsSaved,
  stockChanged,
  stockFetched,
  type FetchedStock,
  type ItemsAt,
} from './slices';

/** Past this many, a list's changes are worked into its stored rows, so that what each sale writes stays small. */
const MAX_CHANGES = 300;

async function fetchItems({ call }: SyncRun, list: number, since?: number): Promise<ItemsAt> {
  const { rev, items, next } = await call(inventoryRoutes.changes, { query: { list, since } });
  const pages = [items];
  for (let after = next; after;) {
    const page = await call(inventoryRoutes.changes, { query: { list, since, after } });
    pages.push(page.items);
    after = page.next;
  }
  return { rev, items: pages.flat() };
}

async function refetchInventory(run: SyncRun): Promise<void> {
  const { dispatch, getState, call } = run;
  const { inventory, stockRows } = getState();
  if (!inventory.wanted && !inventory.lists && !selectVendorShowId(getState())) return;
  const fetched: FetchedStock = { ...(await call(inventoryRoutes.current, {})), whole: {}, changed: {} };

  for (const { key, rev } of fetched.lists) {
    const [rows, held] = [stockRows.lists[key], inventory.changes[key]];
    if (!rows || held?.from !== rows.rev) {
      fetched.whole[key] = await fetchItems(run, key);
      continue;
    }
    const missed = rev > held.rev ? await fetchItems(run, key, held.rev) : { rev: held.rev, items: [] };
    const changes = [...Object.values(held.items), ...missed.items];
    if (changes.length > MAX_CHANGES) fetched.whole[key] = { rev: missed.rev, items: withChanges(rows.items, changes) };
    else fetched.changed[key] = missed;
  }
  dispatch(stockFetched(fetched));
}

function couldChangeBadge({ card, match }: IncomingPing, item: StockItem, nameStem: string): boolean {
  if (card.id === item.cardId || match?.rows.some(({ id }) => id === item.id)) return true;
  return [card.name, card.nameEn].some((name) => name && nameKey(name).includes(nameStem));
}

/** Keeps the device's copy fresh whether or not its tab is open, since it is needed most when the signal has gone. */
export function listenForInventory(listen: Listen): void {
  startSyncLoop(listen, {
    isDue: (action) => inventoryWanted.match(action) || listsSaved.match(action) || saysChanged(action, 'inventory'),
    selectScope: selectVendorShowId,
    run: refetchInventory,
    failed: inventoryFailed,
  });

  listen({
    actionCreator: stockChanged,
    effect({ payload: { item, nameStem } }, { dispatch, getState }) {
      if (!item) return;
      const { inventory, incoming } = getState();
      const missedSome = (inventory.changes[item.listKey]?.rev ?? -1) < item.rev;
      if (missedSome) dispatch(inventoryWanted());
      if (nameStem && Object.values(incoming.pings).some((ping) => couldChangeBadge(ping, item, nameStem)))
        dispatch(refetchAsked());
    },
  });
}
