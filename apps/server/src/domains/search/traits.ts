import { nameKey, type Category } from '@card-show/core';

import { groupBy } from '../../lib/lists';
import { columnValues, type CardTable, type ColumnName } from '../catalog';

/** What collectors call a printing, though packs do not say so. It is inferred from the printings beside it. */
export const TRAITS = ['', 'rookie', 'full art', 'alt art', 'alt full art', 'rainbow', 'gold', 'gold star'] as const;
type Trait = (typeof TRAITS)[number];
type TraitRule = (table: CardTable) => (row: number) => Trait;

function reader<N extends ColumnName>(table: CardTable, column: N) {
  const values = columnValues(table, column);
  return (row: number) => values[table.columns[column].codes[row] as number] as (typeof values)[number];
}

const rowsOf = ({ size }: CardTable): number[] => Array.from({ length: size }, (_, row) => row);

/** The printings of a row's name in its set that have lower numbers. */
function earlierInSet(table: CardTable): (row: number) => number[] {
  const { name, set } = table.columns;
  const numberAt = reader(table, 'number');
  const placeOf = (row: number): number => Number.parseInt(numberAt(row) ?? '', 10);
  const keyOf = (row: number): number => (name.codes[row] as number) * set.offsets.length + (set.codes[row] as number);
  const namesakes = groupBy(rowsOf(table), keyOf);
  return (row) => (namesakes.get(keyOf(row)) ?? []).filter((other) => placeOf(other) < placeOf(row));
}

const ILLUSTRATED = /illustration|character|^(?:s?ar|chr|csr)$/i;
const FULL_ART = /^(?:ultra rare|rare ultra|full art.*|sr)$/i;
const SECRET = /secret|rainbow|^hr$/i;
const GOLD = /hyper|^ur$/i;

/** A set has a Pokémon's plain card, then its full art, then its alternate art, and then a rainbow or a gold one. */
const pokemon: TraitRule = (table) => {
  const [nameAt, numberAt, sizeAt] = [reader(table, 'name'), reader(table, 'number'), reader(table, 'setSize')];
  const [rarityAt, variantsAt, earlier] = [reader(table, 'rarity'), reader(table, 'variants'), earlierInSet(table)];
  const has = (rarity: RegExp, row: number): boolean => rarity.test(rarityAt(row) ?? '');
  const isLateInSet = (row: number): boolean => Number(numberAt(row)) > 0.8 * (sizeAt(row) ?? 0);
  const isFullArt = (row: number): boolean => has(FULL_ART, row) && (earlier(row).length > 0 || isLateInSet(row));
  return (row) => {
    if (/[★☆]|(?<!team) star$/i.test(nameAt(row))) return 'gold star';
    if (has(ILLUSTRATED, row) || /^[GT]G\d/.test(numberAt(row) ?? '')) return 'alt full art';
    if (isFullArt(row)) return earlier(row).some(isFullArt) ? 'alt full art' : 'full art';
    if (has(GOLD, row)) return 'gold';
    if (!has(SECRET, row)) return '';
    const finishes = variantsAt(row).join();
    if (/gold/i.test(finishes)) return 'gold';
    if (/rainbow/i.test(finishes + rarityAt(row)) || nameAt(row).endsWith('GX')) return 'rainbow';
    return nameAt(row).endsWith('VMAX') ? 'alt full art' : '';
  };
};

/** Showcase, borderless and extended frames are numbered after the plain one. */
const mtg: TraitRule = (table) => {
  const earlier = earlierInSet(table);
  return (row) => (earlier(row).length > 0 ? 'alt art' : '');
};

/** A player's prospect cards come at most this many years before their rookie cards. */
const YEARS_A_PROSPECT = 3;

/** Checklists mark only some cards of a player's rookie year, and others only put them in a set of rookies. */
const sports: TraitRule = (table) => {
  const [rarityAt, setAt, yearAt] = [reader(table, 'rarity'), reader(table, 'set'), reader(table, 'year')];
  const players = columnValues(table, 'name').map((name) => nameKey(name.replace(/ \(.*/, '')));
  const isMarked = (row: number): boolean => /^(?:rookie|rc\b)/i.test(rarityAt(row) ?? '');
  const firstYear = (rows: number[]): number =>
    rows.reduce((first, row) => Math.min(first, yearAt(row) ?? first), Infinity);
  const rookies = new Set<number>();
  for (const cards of groupBy(rowsOf(table), (row) => players[table.columns.name.codes[row] as number]).values()) {
    const years = new Set(cards.filter(isMarked).map(yearAt));
    const amongRookies = firstYear(cards.filter((row) => /\brookies?\b/i.test(setAt(row) ?? '')));
    if (years.size === 0 && amongRookies <= firstYear(cards) + YEARS_A_PROSPECT) years.add(amongRookies);
    for (const row of cards) if (isMarked(row) || (yearAt(row) && years.has(yearAt(row)))) rookies.add(row);
  }
  return (row) => (rookies.has(row) ? 'rookie' : '');
};

const RULES: Partial<Record<Category, TraitRule>> = { pokemon, mtg, sports };

/** For each row, the place of its trait in `TRAITS`. */
export function traitCodes(table: CardTable): Uint32Array {
  const traitOf = RULES[table.category]?.(table);
  const codes = new Uint32Array(table.size);
  return traitOf ? codes.map((_, row) => TRAITS.indexOf(traitOf(row))) : codes;
}
