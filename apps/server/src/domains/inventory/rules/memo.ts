/**
 * Remembers results, and starts afresh when full: a hall's stock repeats the same few thousand names, sets and finishes.
 * An import asks millions of times, which is too often for keeping an order of use.
 */
export function memo<T extends object | string>(compute: (text: string) => T, max = 20_000): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= max) known.clear();
      known.set(text, (value = compute(text)));
    }
    return value;
  };
}
