import { cardKey, categories, nameKey, type Category, type FoundCard } from '@card-show/core';

import type { UnlistedCard } from '../inventory';
import { derivedId, tableBuilder } from '../catalog';
import { indexData, openIndex, type SearchIndex } from './searchIndex';

interface StockedCard extends Omit<UnlistedCard, 'shownAs'> {
  id: string;
  key: string | undefined;
  /** How many parts of the show's stock hold it. */
  holders: number;
}

interface Segment {
  cards: StockedCard[];
  index: SearchIndex;
}

/** Small segments are merged up to this size, so that no vendor's arrival rebuilds a large index. */
const LARGEST_MERGE = 20_000;
/** The most distinct cards of one show, which take about 150 MB. */
const MAX_CARDS = 250_000;

/** The last digit of an id says which category the card was found in, since the stock may have none. */
const idIn = (id: string, category: Category): string => id.slice(0, -1) + categories.indexOf(category).toString(16);

function asCard({ id, name, set, number, rarity, language }: StockedCard, category: Category): FoundCard {
  const unknown = { nameEn: null, setCode: null, setSize: null, year: null, variants: [] };
  return { id: idIn(id, category), category, name, set, number, rarity, language, ...unknown };
}

function segmentOf(cards: StockedCard[]): Segment {
  const builder = tableBuilder(cards[0]?.category ?? categories[0]);
  for (const stocked of cards) builder.add(asCard(stocked, categories[0]));
  const isStocked = (row: number): boolean => (cards[row] as StockedCard).holders > 0;
  const table = builder.finish();
  return { cards, index: { ...openIndex(table, indexData(table, { isStock: true })), isStocked } };
}

/** Adds a segment, taking in the last ones while they are about its size, which keeps their number logarithmic. */
function extend(segments: Segment[], added: StockedCard[]): void {
  let cards = added;
  for (let last = segments.at(-1); last; last = segments.at(-1)) {
    const size = last.cards.length;
    if (size > 2 * cards.length || size + cards.length > LARGEST_MERGE) break;
    cards = last.cards.concat(cards);
    segments.pop();
  }
  segments.push(segmentOf(cards));
}

/** One show's stocked cards, kept searchable as the parts of vendors' lists come and go. */
export class StockIndex {
  private readonly cards = new Map<string, StockedCard>();
  /** By `shownAs.key`. Each spelling is searched by its own words, and keeps its own id. */
  private readonly spellings = new Map<string, StockedCard[]>();
  private readonly parts = new Map<string, StockedCard[]>();
  private readonly segments = new Map<Category | null, Segment[]>();

  constructor(private readonly capacity = MAX_CARDS) {}

  /** Drops the parts that are not among `present`, and returns those of them that it lacks. */
  keepOnly(present: string[]): string[] {
    const kept = new Set(present);
    const gone = [...this.parts].filter(([id]) => !kept.has(id));
    for (const [id, cards] of gone) {
      for (const stocked of cards) stocked.holders--;
      this.parts.delete(id);
    }
    if (gone.length > 0) this.sweep();
    return [...kept].filter((id) => !this.parts.has(id));
  }

  add(parts: Map<string, UnlistedCard[]>): void {
    const fresh: StockedCard[] = [];
    const hold = (card: UnlistedCard): StockedCard[] => {
      const identity = ['stocked', card.category, cardKey(card), card.rarity && nameKey(card.rarity), card.language];
      const id = idIn(derivedId(identity), categories[0]);
      let stocked = this.cards.get(id);
      if (!stocked) {
        if (this.cards.size >= this.capacity) return [];
        const { category, name, set, number, rarity, language, key } = { ...card, ...card.shownAs };
        stocked = { id, holders: 0, category: key ? 'sports' : category, name, set, number, rarity, language, key };
        this.cards.set(id, stocked);
        fresh.push(stocked);
      }
      stocked.holders++;
      return [stocked];
    };
    for (const [id, cards] of parts) if (!this.parts.has(id)) this.parts.set(id, cards.flatMap(hold));
    this.index(fresh);
  }

  private index(cards: StockedCard[]): void {
    for (const stocked of cards)
      if (stocked.key) this.spellings.set(stocked.key, [...(this.spellings.get(stocked.key) ?? []), stocked]);
    for (const category of new Set(cards.map((stocked) => stocked.category))) {
      const segments = this.segments.get(category) ?? [];
      this.segments.set(category, segments);
      extend(
        segments,
        cards.filter((stocked) => stocked.category === category),
      );
    }
  }

  /** Cards that nobody holds any more are only hidden, until they take up a fifth of the room. */
  private sweep(): void {
    const unheld = [...this.cards.values()].filter(({ holders }) => holders === 0);
    if (unheld.length * 5 < this.capacity) return;
    for (const { id } of unheld) this.cards.delete(id);
    this.segments.clear();
    this.spellings.clear();
    this.index([...this.cards.values()]);
  }

  /** Indexes of what is in stock now, in one category or in all. Pass their results through `card`. */
  indexes(category: Category | undefined): SearchIndex[] {
    const groups = category ? [category, null] : [...this.segments.keys()];
    return groups
      .flatMap((group) => this.segments.get(group) ?? [])
      .map(({ index }) => (category ? { ...index, table: { ...index.table, category } } : index));
  }

  /** The id of the spelling that stands for this card in results: the fullest one in stock. */
  shownId(id: string): string {
    const spellings = this.spellings.get(this.cards.get(idIn(id, categories[0]))?.key ?? '') ?? [];
    const fuller = (a: StockedCard, b: StockedCard): number =>
      (b.set ?? '').length - (a.set ?? '').length || (a.id < b.id ? -1 : 1);
    return spellings.filter(({ holders }) => holders > 0).sort(fuller)[0]?.id ?? id;
  }

  /** The card with this id. One that has no category is given `assumed`, or else the one in its id. */
  card(id: string, assumed?: Category): FoundCard | undefined {
    const stocked = this.cards.get(idIn(id, categories[0]));
    const category = stocked?.category ?? assumed ?? categories[Number.parseInt(id.slice(-1), 16)];
    return stocked && category && asCard(stocked, category);
  }
}
