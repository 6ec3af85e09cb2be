import { readQty, RowFault } from './amounts';
import { isNo, isYes, type Cells } from './readListing';

const NOT_OWNED = /^(?:(?:sold|traded|shipped)\b.*|list|wish ?list|on wish list|wanted|on order|not in collection)$/i;
const UNSOLD = /^(?:[^\p{L}1-9]*|unsold|not\b.*|available|in stock|for sale)$/iu;

/** A date, a price, a buyer or a tick. */
const tellsOfSale = (cell = ''): boolean => isYes(cell) || !(isNo(cell) || UNSOLD.test(cell));

function isSold({ sold = '', soldOn, soldFor, qty }: Cells): boolean {
  // Beside a larger quantity, a number under Sold counts the copies that have gone.
  const someRemain = /^\d+$/.test(sold) && Number(sold) < Number(qty) && Number(qty) > 1;
  return !someRemain && [sold, soldOn, soldFor].some((cell) => tellsOfSale(cell));
}

/** TCGplayer's Add to Quantity is a change to Total Quantity, which its app leaves empty. */
function changedQty(total: string | undefined, change: string): number | RowFault {
  const [before, by] = [readQty(total || '0'), readQty(change.replace(/^[-−]/, '') || '0')];
  if (before instanceof RowFault) return before;
  return by instanceof RowFault ? by : readQty(String(Math.max(0, before + (/^[-−]/.test(change) ? -by : by))));
}

/** How many copies a row has in stock. A file that is not `counted` has no quantities, and holds one of each. */
export function stockOf(cells: Cells, counted: boolean): number | RowFault {
  const { qty, addedQty, status = '', excluded } = cells;
  if (isYes(excluded) || NOT_OWNED.test(status) || isSold(cells)) return 0;
  if (!counted) return 1;
  if (addedQty !== undefined) return changedQty(qty, addedQty);
  return qty ? readQty(qty) : new RowFault('The quantity is missing');
}
