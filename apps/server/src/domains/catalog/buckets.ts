/** A zeroed array that worker threads receive by reference. */
export const sharedWords = (length: number): Uint32Array => new Uint32Array(new SharedArrayBuffer(length * 4));

/** Lists of numbers, packed end to end. List `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface Buckets {
  starts: Uint32Array;
  items: Uint32Array;
}

/** Puts `items[i]` in list `homes[i]`, keeping their order. */
export function fillBuckets(count: number, homes: ArrayLike<number>, items: ArrayLike<number>): Buckets {
  const starts = sharedWords(count + 1);
  const packed = sharedWords(items.length);
  for (let i = 0; i < homes.length; i++) (starts[homes[i] as number] as number)++;
  for (let list = 1; list <= count; list++) (starts[list] as number) += starts[list - 1] as number;
  for (let i = homes.length - 1; i >= 0; i--) packed[--(starts[homes[i] as number] as number)] = items[i] as number;
  return { starts, items: packed };
}

export const bucket = ({ starts, items }: Buckets, list: number): Uint32Array =>
  items.subarray(starts[list], starts[list + 1]);

/** A hash table of row numbers. A look-up may also return rows of other hashes, so callers check each one. */
export function hashRows(hashes: ArrayLike<number>, rows: ArrayLike<number>): Buckets {
  const count = rows.length + 1;
  const homes = new Uint32Array(hashes).map((hash) => hash % count);
  return fillBuckets(count, homes, rows);
}

export const rowsHashed = (table: Buckets, hash: number): Uint32Array =>
  bucket(table, hash % (table.starts.length - 1));
