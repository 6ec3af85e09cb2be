import { cardKey, categories, nameKey, type Category, type FoundCard } from '@card-show/core';

import type { UnlistedCard } from '../inventory/listing';
import { derivedId } from '../catalog/cardId';
import { tableBuilder } from '../catalog/cardTable';
import { openIndex, type SearchIndex } from './searchIndex';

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
const LARGEST_MERGE = 20_000;
/** The most distinct cards that one show offers, which take about 150 MB. */
const MAX_OFFERS = 250_000;

/** The last digit of an id says which category the card was offered in, since the offer may have none. */
const idIn = (id: string, category: Category): string => id.slice(0, -1) + categories.indexOf(category).toString(16);

function asCard({ id, name, set, number, rarity, language }: Offer, category: Category): FoundCard {
  const unknown = { nameEn: null, setCode: null, setSize: null, year: null, variants: [] };
  return { id: idIn(id, category), category, name, set, number, rarity, language, ...unknown };
}

function segmentOf(offers: Offer[]): Segment {
  const builder = tableBuilder(offers[0]?.category ?? categories[0]);
  for (const offer of offers) builder.add(asCard(offer, categories[0]));
  const isOffered = (row: number): boolean => (offers[row] as Offer).holders > 0;
  return { offers, index: { ...openIndex(builder.finish()), isOffered } };
}

/** Adds a segment, taking in the last ones while they are about its size, which keeps their number logarithmic. */
function extend(segments: Segment[], added: Offer[]): void {
  let offers = added;
  for (let last = segments.at(-1); last; last = segments.at(-1)) {
    const size = last.offers.length;
    if (size > 2 * offers.length || size + offers.length > LARGEST_MERGE) break;
    offers = last.offers.concat(offers);
    segments.pop();
  }
  segments.push(segmentOf(offers));
}

/** One show's stocked cards, kept searchable as inventories come and go. */
export class StockIndex {
  private readonly offers = new Map<string, Offer>();
  private readonly inventories = new Map<string, Offer[]>();
  private readonly segments = new Map<Category | null, Segment[]>();

  constructor(private readonly capacity = MAX_OFFERS) {}

  /** Drops the inventories that are not among `present`, and returns those of them that it lacks. */
  keepOnly(present: string[]): string[] {
    const kept = new Set(present);
    const gone = [...this.inventories].filter(([id]) => !kept.has(id));
    for (const [id, offers] of gone) {
      for (const offer of offers) offer.holders--;
      this.inventories.delete(id);
    }
    if (gone.length > 0) this.sweep();
    return [...kept].filter((id) => !this.inventories.has(id));
  }

  add(inventories: Map<string, UnlistedCard[]>): void {
    const fresh: Offer[] = [];
    const hold = (card: UnlistedCard): Offer[] => {
      const identity = ['stocked', card.category, cardKey(card), card.rarity && nameKey(card.rarity), card.language];
      const id = idIn(derivedId(identity), categories[0]);
      let offer = this.offers.get(id);
      if (!offer) {
        if (this.offers.size >= this.capacity) return [];
        const { category, name, set, number, rarity, language } = card;
        offer = { id, holders: 0, category, name, set, number, rarity, language };
        this.offers.set(id, offer);
        fresh.push(offer);
      }
      offer.holders++;
      return [offer];
    };
    for (const [id, cards] of inventories) if (!this.inventories.has(id)) this.inventories.set(id, cards.flatMap(hold));
    this.index(fresh);
  }

  private index(offers: Offer[]): void {
    for (const category of new Set(offers.map((offer) => offer.category))) {
      const segments = this.segments.get(category) ?? [];
      this.segments.set(category, segments);
      extend(
        segments,
        offers.filter((offer) => offer.category === category),
      );
    }
  }

  /** Cards that nobody holds any more are only hidden, until they take up a fifth of the room. */
  private sweep(): void {
    const unheld = [...this.offers.values()].filter(({ holders }) => holders === 0);
    if (unheld.length * 5 < this.capacity) return;
    for (const { id } of unheld) this.offers.delete(id);
    this.segments.clear();
    this.index([...this.offers.values()]);
  }

  /** Indexes of what is in stock now, in one category or in all. Pass their results through `card`. */
  indexes(category: Category | undefined): SearchIndex[] {
    const groups = category ? [category, null] : [...this.segments.keys()];
    return groups
      .flatMap((group) => this.segments.get(group) ?? [])
      .map(({ index }) => (category ? { ...index, table: { ...index.table, category } } : index));
  }

  /** The card with this id. One that has no category is given `assumed`, or else the one in its id. */
  card(id: string, assumed?: Category): FoundCard | undefined {
    const offer = this.offers.get(idIn(id, categories[0]));
    const category = offer?.category ?? assumed ?? categories[Number.parseInt(id.slice(-1), 16)];
    return offer && category && asCard(offer, category);
  }
}
