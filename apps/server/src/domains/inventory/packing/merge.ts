import type { Category, FoundCard } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { catalogLookups, shelve, tableBuilder } from '../../catalog';
import { recogniser } from '../recognition/recogniser';
import { SEALED } from '../recognition/shelfIndex';
import { readName } from '../rules/names';
import { SKIPPED, type Entry, type Intake, type SourceKind } from './entry';
import type { CategoryPacks } from './packFolder';
import {
  canBe,
  isRenamed,
  mayBeFiledAs,
  placeKey,
  placeSet,
  printingKey,
  setsHolding,
  type PlacedSet,
  type Printing,
} from './samePrinting';
import { asPackLine, variantKey, variantsOf } from './wording';

export interface MergeCount {
  cards: number;
  sealed: number;
  /** Entries that the packs held already. */
  known: number;
  /** Variants that those gained. */
  variants: number;
}

const ONE_CARD_A_NUMBER: Category[] = ['pokemon', 'one-piece', 'lorcana', 'yugioh', 'dragon-ball', 'riftbound'];

/** Adds what the packs lack of one source's entries, under the packs' own names for the sets. */
export function mergeEntries(
  packs: CategoryPacks,
  kind: SourceKind,
  entries: Entry[],
  { count, skip }: { count: MergeCount; skip: Intake['skip'] },
): void {
  const { category, cards } = packs;
  const builder = tableBuilder(category);
  cards.forEach(builder.add);
  const data = { version: '', shelves: [shelve(builder.finish())] };
  const [catalog, lookups] = [recogniser(data), catalogLookups(data)];

  const placed = [
    ...groupBy(entries, (entry) => [entry.language, entry.set, entry.setCode, entry.year].join('|')).values(),
  ].flatMap((ofSet) => {
    const set = placeSet(ofSet[0], lookups.sets(category));
    const otherSets = setsHolding(set.name, lookups.sets(category));
    return ofSet.map((entry) => ({ entry, set, otherSets, line: asPackLine(entry, set) }));
  });
  const printings = groupBy(placed, ({ line }) => printingKey(category, line));
  const held = groupBy(cards, (card) => printingKey(category, card));
  // What one source lists apart is never one card.
  const taken = new Set([...printings.keys()].flatMap((key) => held.get(key) ?? []));

  const byPlace = groupBy(ONE_CARD_A_NUMBER.includes(category) || kind === 'Scryfall' ? cards : [], placeKey);

  function recognise(entry: Entry, set: PlacedSet, line: Printing): FoundCard[] {
    if (entry.rarity === SEALED) return [];
    const named = catalog.identify(entry).identity.cardIds.flatMap((id) => packs.card(id) ?? []);
    const renamed = byPlace.get(placeKey(line))?.filter((card) => !taken.has(card) && isRenamed(line, card)) ?? [];
    const found = (named.length > 0 ? named : renamed).filter(
      (card) => canBe(entry, set, card) && (kind === 'export' || !entry.number || !taken.has(card)),
    );
    if (found[0] && entry.number) taken.add(found[0]);
    return found;
  }

  function addVariants(card: FoundCard, rows: typeof placed): number {
    const before = card.variants.length;
    const keys = new Set(card.variants.map((variant) => variantKey(category, variant)));
    for (const variant of rows.flatMap(({ entry }) => variantsOf(entry, card)))
      if (keys.size < keys.add(variantKey(category, variant)).size) packs.addVariant(card, variant);
    return card.variants.length - before;
  }

  const isUnplaced = (line: Printing): boolean =>
    category === 'mtg' &&
    kind !== 'Scryfall' &&
    lookups.printings(readName(line.name).key).some((card) => mayBeFiledAs(line, card));

  for (const [key, rows] of printings) {
    const [{ entry, set, otherSets, line }] = rows;
    const elsewhere = otherSets.map((name) => held.get(printingKey(category, { ...line, set: name }))).find(Boolean);
    const [card, ...others] = held.get(key) ?? elsewhere ?? recognise(entry, set, line);
    try {
      if (card) {
        count.known += 1;
        // A seller may list one finish of several, which must not pass for the only one.
        const isPartial = kind === 'export' && card.variants.length === 0;
        if (others.length === 0 && !isPartial) count.variants += addVariants(card, rows);
      } else if (isUnplaced(line)) {
        skip(SKIPPED.unplaced, `${entry.name}, ${entry.set}`);
      } else {
        addVariants(packs.add(line), rows);
        count[entry.rarity === SEALED ? 'sealed' : 'cards'] += 1;
      }
    } catch (fault) {
      skip(SKIPPED.unreadable, `${entry.name.slice(0, 60)}: ${(fault as Error).message}`);
    }
  }
}
