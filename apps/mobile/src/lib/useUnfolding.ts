import { useState } from 'react';

/** A page that holds hundreds of rows is slow to scroll, however gradually they were drawn. */
export const ROWS_PER_UNFOLD = 50;

interface Unfolding {
  /** How many rows to show. */
  limit: number;
  /** Whether `unfold` would show all that are left. */
  isLast: boolean;
  unfold(): void;
}

/** For a list of `total` rows that shows `atFirst` of them, and more at each tap. */
export function useUnfolding(total: number, atFirst: number): Unfolding {
  const [limit, setLimit] = useState(atFirst);
  const next = limit + ROWS_PER_UNFOLD;
  return { limit, isLast: total <= next, unfold: () => setLimit(next) };
}
