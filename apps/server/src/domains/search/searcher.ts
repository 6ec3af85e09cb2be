import { categories, HOUR, type CardPage, type CardSearch, type Category, type FoundCard } from '@card-show/core';
import { LRUCache } from 'lru-cache';

import type { UnlistedCard } from '../inventory';
import type { CacheSlot, CardTable } from '../catalog';
import type { IdentifiedCard } from './chooseCard';
import { glossariesOf, type GlossaryEntry } from './glossary';
import { identify, type CardLookup } from './identify';
import { loadIndex } from './indexCache';
import { rank } from './rank';
import type { SearchIndex } from './searchIndex';
import { StockIndex } from './stockIndex';

/** All that runs on the search thread. A show's stock here is a cache of the database. */
export class Searcher {
  private readonly catalogue = new Map<Category, SearchIndex>();
  private readonly shows = new LRUCache<string, StockIndex>({
    max: 200,
    ttl: 6 * HOUR,
    updateAgeOnGet: true,
    ttlAutopurge: true,
  });

  private glossaries = glossariesOf([]);

  learn(entries: GlossaryEntry[]): void {
    this.glossaries = glossariesOf(entries);
  }

  async addTable(table: CardTable, cache: CacheSlot): Promise<void> {
    this.catalogue.set(table.category, await loadIndex(table, cache));
  }

  /** Forgets the show's other parts of stock, and returns those of these that `addStock` has yet to be given. */
  keepStock(showId: string, partIds: string[]): string[] {
    const stock = this.shows.get(showId) ?? new StockIndex();
    this.shows.set(showId, stock);
    return stock.keepOnly(partIds);
  }

  addStock(showId: string, parts: Map<string, UnlistedCard[]>): void {
    this.shows.get(showId)?.add(parts);
  }

  stockedCard(showId: string, cardId: string): FoundCard | undefined {
    return this.shows.get(showId)?.card(cardId);
  }

  private indexesOf(category: Category | null | undefined): SearchIndex[] {
    return (category ? [category] : categories).flatMap((searched) => this.catalogue.get(searched) ?? []);
  }

  identify(lookup: CardLookup): IdentifiedCard | null {
    return identify(this.indexesOf(lookup.category), this.glossaries, lookup);
  }

  search({ showId, category, q, page }: CardSearch): CardPage {
    const stock = showId ? this.shows.get(showId) : undefined;
    const indexes = [...this.indexesOf(category), ...(stock?.indexes(category) ?? [])];
    const { cards, more, approximate } = rank(indexes, this.glossaries, q, page);
    // A stocked card with no category takes the one searched, or that of the catalogue's best result.
    const assumed = category ?? cards.find(({ id }) => !stock?.card(id))?.category ?? categories[0];
    const shown = cards.map((card) => stock?.card(stock.shownId(card.id), assumed) ?? card);
    return {
      cards: [...new Map(shown.map((card) => [card.id, card])).values()],
      nextPage: more ? page + 1 : null,
      approximate,
    };
  }
}
