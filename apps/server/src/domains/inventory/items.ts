import {
  tablePrice,
  type ChangedItem,
  type CopyWords,
  type MatchedRow,
  type PriceRule,
  type StockItem,
} from '@card-show/core';

import { RULES_VERSION, type Identity } from './rules/identity';
import type { ItemRow, ListRow } from './schema';

/** How many of a list's items with one listing are `shown`: those under a badge, and some to spare for held copies. */
export const SHOWN_ALIKE = 8;

export type IdentityColumns = Pick<ItemRow, 'cardId' | 'possibleCardIds' | 'nameHash' | 'category' | 'reading'>;
type Described = Pick<ItemRow, 'listing' | 'reading' | 'cardId' | 'category' | 'cert'>;
type Priced = Pick<ItemRow, 'filePrice' | 'typedPrice'>;
export type VisibleColumns = Described & Priced & Pick<ItemRow, 'id' | 'qty' | 'location' | 'sku'>;

export interface ItemInList {
  item: ItemRow;
  list: ListRow;
}

/** Names the packs and rules that identify items now. */
export const identifiedWith = (catalog: { version: string }): string => `${catalog.version}:${RULES_VERSION}`;

export function identityColumns({ cardIds, nameHash, category, reading }: Identity): IdentityColumns {
  const isOneOfSeveral = cardIds.length > 1;
  return {
    cardId: isOneOfSeveral ? null : (cardIds[0] ?? null),
    possibleCardIds: isOneOfSeveral ? cardIds : null,
    nameHash,
    category,
    reading: reading ?? null,
  };
}

export function storedIdentity({ cardId, possibleCardIds, nameHash, category, reading }: IdentityColumns): Identity {
  return { cardIds: cardId ? [cardId] : (possibleCardIds ?? []), nameHash, category, reading: reading ?? undefined };
}

/** A price that the vendor typed stands. The file's goes through the list's rule. */
export function priceOf({ typedPrice, filePrice }: Priced, rule: PriceRule | null): number | null {
  return typedPrice ?? (filePrice === null ? null : tablePrice(filePrice, rule));
}

export function copyWordsOf({ listing, reading, cardId, category, cert }: Described): CopyWords {
  const { name, set, setCode, number, variant, rarity, condition, language, grade } =
    cardId && reading ? { ...listing, ...reading } : listing;
  // Rarity is what tells one Yu-Gi-Oh printing from the next.
  const details = [listing.category === 'yugioh' && rarity, variant, language !== 'en' && language?.toUpperCase()];
  return {
    cardId: cardId ?? undefined,
    category: category && category !== 'other' ? category : undefined,
    name,
    set: set ?? setCode?.toUpperCase() ?? null,
    number: number ?? null,
    variant: details.filter(Boolean).join(' · ') || null,
    condition: condition ?? null,
    grade: grade ?? null,
    cert: cert ?? undefined,
  };
}

export function asStockItem(item: VisibleColumns, rule: PriceRule | null): StockItem {
  return Object.assign(copyWordsOf(item), {
    id: item.id,
    qty: item.qty,
    price: priceOf(item, rule),
    filePrice: item.typedPrice === null ? (item.filePrice ?? undefined) : undefined,
    location: item.location ?? undefined,
    sku: item.sku ?? undefined,
  });
}

export function asChangedItem({ item, list }: ItemInList): ChangedItem {
  return { ...asStockItem(item, list.priceRule), listKey: list.key, rev: item.rev };
}

export function asMatchedRow(item: VisibleColumns, list: Pick<ListRow, 'name' | 'priceRule'>): MatchedRow {
  return Object.assign(copyWordsOf(item), {
    id: item.id,
    qty: item.qty,
    price: priceOf(item, list.priceRule),
    location: item.location ?? item.sku ?? list.name,
  });
}
