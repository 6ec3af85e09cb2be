const sortKey = (label: string | undefined): string =>
  label?.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(20, '0')) ?? '\uffff';

/** A9 comes before A10, and Binder 2 before Binder 11. What has no label comes last. */
export function inLabelOrder<Item>(items: readonly Item[], labelOf: (item: Item) => string | undefined): Item[] {
  return items
    .map((item) => ({ item, key: sortKey(labelOf(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
