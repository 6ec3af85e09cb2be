import { cardKey, categories, nameKey, type Category, type FoundCard } from '@card-show/core';

import type { UnlistedCard } from '../../inventory/listing';
import { derivedId } from '../cardId';
import { tableBuilder } from '../cardTable';
import { buildIndex, type SearchIndex } from './searchIndex';

interface Offer extends UnlistedCard {
  id: string;
  /** How many of the inventories at the show hold it. */
  holders: number;
}

interface Segment {
  offers: Offer[];
  index: SearchIndex;
}

/** Small segments are merged up to this size, so that no vendor's arrival rebuilds a large index. */
const LARGEST_MERGE = 16_000;

/** The last digit of an id says which category the card was offered in, since the offer may have none. */
const idIn = (id: string, category: Category): string => id.slice(0, -1) + categories.indexOf(category).toString(16);

function asCard({ id, name, set, number, rarity, language }: Offer, category: Category): FoundCard {
  const unknown = { nameEn: null, setCode: null, setSize: null, year: null, variants: [] };
  return { id: idIn(id, category), category, name, set, number, rarity, language, ...unknown };
}

function segmentOf(offers: Offer[]): Segment {
  const builder = tableBuilder(categories[0]);
  for (const offer of offers) builder.add(asCard(offer, categories[0]));
  return { offers, index: buildIndex(builder.finish()) };
}

/** One show's stocked cards, kept searchable as inventories come and go. */
export class StockShelf {
  private readonly offers = new Map<string, Offer>();
  private readonly inventories = new Map<string, Offer[]>();
  private readonly segments: Segment[] = [];

  /** Drops the inventories that are not among `present`, and returns those of them that it lacks. */
  keepOnly(present: string[]): string[] {
    const kept = new Set(present);
    for (const [id, offers] of this.inventories) {
      if (kept.has(id)) continue;
      for (const offer of offers) offer.holders--;
      this.inventories.delete(id);
    }
    return [...kept].filter((id) => !this.inventories.has(id));
  }

  add(inventories: Map<string, UnlistedCard[]>): void {
    let fresh: Offer[] = [];
    const list = (card: UnlistedCard): Offer => {
      const identity = ['stocked', card.category, cardKey(card), card.rarity && nameKey(card.rarity), card.language];
      const id = idIn(derivedId(identity), categories[0]);
      const offer = this.offers.get(id) ?? { ...card, id, holders: 0 };
      if (!this.offers.has(id)) fresh.push(offer);
      this.offers.set(id, offer);
      offer.holders++;
      return offer;
    };
    for (const [id, cards] of inventories) if (!this.inventories.has(id)) this.inventories.set(id, cards.map(list));
    if (fresh.length === 0) return;

    for (let last = this.segments.at(-1); last; last = this.segments.at(-1)) {
      const size = last.offers.length;
      if (size > 2 * fresh.length || size + fresh.length > LARGEST_MERGE) break;
      fresh = last.offers.concat(fresh);
      this.segments.pop();
    }
    this.segments.push(segmentOf(fresh));
  }

  /** Indexes of what is in stock now, in one category or in all. Pass their results through `card`. */
  indexes(category: Category | undefined): SearchIndex[] {
    return this.segments.map(({ offers, index }) => ({
      ...index,
      table: { ...index.table, category: category ?? index.table.category },
      isOffered(row) {
        const offer = offers[row] as Offer;
        return offer.holders > 0 && (!category || (offer.category ?? category) === category);
      },
    }));
  }

  /** The card with this id. One that has no category is given `assumed`, or else the one in its id. */
  card(id: string, assumed?: Category): FoundCard | undefined {
    const offer = this.offers.get(idIn(id, categories[0]));
    const category = offer?.category ?? assumed ?? categories[Number.parseInt(id.slice(-1), 16)];
    return offer && category && asCard(offer, category);
  }
}
