import { cardKey, categories, nameKey, type Category, type FoundCard } from '@card-show/core';

import { derivedId } from '../cardId';
import { tableBuilder } from '../cardTable';
import { buildIndex, type SearchIndex } from './searchIndex';

/** A card that a vendor stocks and the catalogue lacks. Many files do not say which game a row is from. */
export interface StockedCard {
  category: Category | null;
  name: string;
  set: string | null;
  number: string | null;
  rarity: string | null;
  language: string | null;
}

interface Listing extends StockedCard {
  id: string;
  /** How many of the inventories at the show hold it. */
  holders: number;
}

interface Segment {
  listings: Listing[];
  index: SearchIndex;
}

/** Small segments are merged up to this size, so that no vendor's arrival rebuilds a large index. */
const LARGEST_MERGE = 16_000;

/** The last digit of an id says which category the card was offered in, since the listing may have none. */
const idIn = (id: string, category: Category): string => id.slice(0, -1) + categories.indexOf(category).toString(16);

function asCard({ id, name, set, number, rarity, language }: Listing, category: Category): FoundCard {
  const unknown = { nameEn: null, setCode: null, setSize: null, year: null, variants: [] };
  return { id: idIn(id, category), category, name, set, number, rarity, language, ...unknown };
}

function segmentOf(listings: Listing[]): Segment {
  const builder = tableBuilder(categories[0]);
  for (const listing of listings) builder.add(asCard(listing, categories[0]));
  return { listings, index: buildIndex(builder.finish()) };
}

/** One show's stocked cards, kept searchable as inventories come and go. */
export class StockShelf {
  private readonly listings = new Map<string, Listing>();
  private readonly inventories = new Map<string, Listing[]>();
  private readonly segments: Segment[] = [];

  /** Drops the inventories that are not among `present`, and returns those of them that it lacks. */
  keepOnly(present: string[]): string[] {
    const kept = new Set(present);
    for (const [id, listings] of this.inventories) {
      if (kept.has(id)) continue;
      for (const listing of listings) listing.holders--;
      this.inventories.delete(id);
    }
    return [...kept].filter((id) => !this.inventories.has(id));
  }

  add(inventories: Map<string, StockedCard[]>): void {
    let fresh: Listing[] = [];
    const list = (card: StockedCard): Listing => {
      const identity = ['stocked', card.category, cardKey(card), card.rarity && nameKey(card.rarity), card.language];
      const id = idIn(derivedId(identity), categories[0]);
      const listing = this.listings.get(id) ?? { ...card, id, holders: 0 };
      if (!this.listings.has(id)) fresh.push(listing);
      this.listings.set(id, listing);
      listing.holders++;
      return listing;
    };
    for (const [id, cards] of inventories) if (!this.inventories.has(id)) this.inventories.set(id, cards.map(list));
    if (fresh.length === 0) return;

    for (let last = this.segments.at(-1); last; last = this.segments.at(-1)) {
      const size = last.listings.length;
      if (size > 2 * fresh.length || size + fresh.length > LARGEST_MERGE) break;
      fresh = last.listings.concat(fresh);
      this.segments.pop();
    }
    this.segments.push(segmentOf(fresh));
  }

  /** Indexes of what is in stock now, in one category or in all. Pass their results through `card`. */
  indexes(category: Category | undefined): SearchIndex[] {
    return this.segments.map(({ listings, index }) => ({
      ...index,
      table: { ...index.table, category: category ?? index.table.category },
      isOffered(row) {
        const listing = listings[row] as Listing;
        return listing.holders > 0 && (!category || (listing.category ?? category) === category);
      },
    }));
  }

  /** The card with this id. One that has no category is given `assumed`, or else the one in its id. */
  card(id: string, assumed?: Category): FoundCard | undefined {
    const listing = this.listings.get(idIn(id, categories[0]));
    const category = listing?.category ?? assumed ?? categories[Number.parseInt(id.slice(-1), 16)];
    return listing && category && asCard(listing, category);
  }
}
