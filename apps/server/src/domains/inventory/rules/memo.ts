import { LRUCache } from 'lru-cache';

/** Remembers recent results: a hall's stock repeats the same few thousand names, sets and finishes. */
export function memo<T extends object | string>(compute: (text: string) => T, max = 20_000): (text: string) => T {
  const cache = new LRUCache<string, T>({ max });
  return (text) => {
    let value = cache.get(text);
    if (value === undefined) cache.set(text, (value = compute(text)));
    return value;
  };
}
