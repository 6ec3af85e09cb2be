import { stockText, stockTextFilter, type StockItem } from '@card-show/core';

import type { HeldList } from '../../../store/inventory/selectors';

type Searched = Pick<HeldList, 'stored' | 'items'>;

export interface ItemInList<List = HeldList> {
  item: StockItem;
  list: List;
}

/** Folding 20,000 rows is the slow part, so it is done once and kept with the rows. No change alters an item's words. */
const texts = new WeakMap<readonly StockItem[], string[]>();

const ROWS_PER_TURN = 1000;

/** The folded text of each row, after folding at most `more` of those that have none yet. */
function textsOf(rows: readonly StockItem[], more = Infinity): string[] {
  const known = texts.get(rows) ?? [];
  texts.set(rows, known);
  for (const row of rows.slice(known.length, known.length + more)) known.push(stockText(row));
  return known;
}

/** Folds the rows in short turns, so that the first letter typed need not wait. Returns a function that stops it. */
export function prepareSearch(lists: Searched[]): () => void {
  let timer = setTimeout(function turn() {
    const next = lists.find(({ stored }) => textsOf(stored, 0).length < stored.length);
    if (!next) return;
    textsOf(next.stored, ROWS_PER_TURN);
    timer = setTimeout(turn);
  });
  return () => clearTimeout(timer);
}

/** The items in stock that have every word typed. Those in `kept` stay though sold out, so that no row slips away. */
export function findInStock<List extends Searched>(
  lists: List[],
  query: string,
  kept?: ReadonlySet<string>,
): ItemInList<List>[] {
  const hasWords = query.trim() ? stockTextFilter(query) : undefined;
  return lists.flatMap((list) => {
    const known = hasWords ? textsOf(list.stored) : [];
    return list.items
      .filter((item, at) => (item.qty > 0 || kept?.has(item.id)) && (hasWords?.(known[at] ?? stockText(item)) ?? true))
      .map((item) => ({ item, list }));
  });
}
