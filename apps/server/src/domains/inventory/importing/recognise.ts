import { numberKey, type Category, type FoundCard } from '@card-show/core';

import { hashRows, rowsHashed } from '../../catalog/buckets';
import { cardAt, cell, columnValues, type CardTable } from '../../catalog/cardTable';
import { catalogLookups, type CatalogData } from '../../catalog/lookups';
import { oncePer } from '../../../lib/oncePer';
import type { Listing, UnlistedCard } from '../listing';
import { identityOf, isPrinting, nameOf, numberOf, setsOf, setTextOf, type Identity } from '../rules/identity';
import { languagesAgree } from '../rules/languages';
import { hashName, parseName } from '../rules/names';
import { indexSets } from '../rules/sets';
import { targetOf } from '../rules/target';

/** Finds a row's few possible printings without building a card for each of a name's hundreds. */
const indexOf = oncePer((table: CardTable) => {
  const hashes: number[] = [];
  const rows: number[] = [];
  for (const column of ['name', 'nameEn'] as const) {
    const stems = columnValues(table, column).map((name) => (name === null ? null : hashName(parseName(name)) >>> 0));
    table.columns[column].codes.forEach((code, row) => {
      const stem = stems[code];
      if (stem == null) return;
      hashes.push(stem);
      rows.push(row);
    });
  }
  const byStem = hashRows(
    hashes,
    hashes.map((_, entry) => entry),
  );
  const [stemOf, rowOf] = [Uint32Array.from(hashes), Uint32Array.from(rows)];
  const numbers: string[] = [];
  return {
    named(stem: string): number[] {
      const hash = hashName({ stem }) >>> 0;
      const found: number[] = [];
      for (const entry of rowsHashed(byStem, hash)) if (stemOf[entry] === hash) found.push(rowOf[entry] as number);
      return found;
    },
    numberAt: (row: number): string =>
      (numbers[table.columns.number.codes[row] as number] ??= numberKey(cell(table, 'number', row))),
  };
});

/** Cards with no English name, by language, set and number. */
const untranslatedOf = oncePer((table: CardTable) => {
  const [languages, englishNames] = [columnValues(table, 'language'), columnValues(table, 'nameEn')];
  const rows = new Map<string, number>();
  for (let row = 0; row < table.size; row++) {
    const language = languages[table.columns.language.codes[row] as number];
    if (language === 'en' || englishNames[table.columns.nameEn.codes[row] as number] !== null) continue;
    rows.set([language, cell(table, 'set', row), indexOf(table).numberAt(row)].join('|'), row);
  }
  return rows;
});

interface Recognition {
  /** The catalogue's printing, possibly in another language than the row's. */
  card: FoundCard | undefined;
  /** A collector can find this very card in the catalogue. */
  listed: boolean;
}

export interface Identification {
  identity: Identity;
  /** The catalogue holds it, if only in another language. */
  recognised: boolean;
  /** What search should offer, where a collector could not find this very card in the catalogue. */
  unlisted: UnlistedCard | undefined;
}

function asUnlisted(listing: Listing): UnlistedCard | undefined {
  const { category = null, name, setCode = null, number = null, rarity = null, language = null } = listing;
  if (category === 'other') return undefined;
  return { category, name, set: setTextOf(listing, listing.category) ?? setCode, number, rarity, language };
}

export interface Recogniser {
  identify(listing: Listing): Identification;
  recognise(listing: Listing): Recognition;
  /** A marketplace lists a Japanese trainer under an English name that the catalogue lacks. Set and number find it. */
  nativeName(listing: Listing): string | undefined;
  /** Builds the indexes now, rather than during the first import. */
  prepare(): void;
}

export function recogniser(data: CatalogData): Recogniser {
  const catalog = catalogLookups(data);
  const tablesFor = ({ category }: Listing): CardTable[] =>
    data.shelves.map(({ table }) => table).filter((table) => (category ?? table.category) === table.category);
  const setsIn = (category: Category) => () => catalog.sets(category);

  return {
    identify(listing) {
      const found = this.recognise(listing);
      const { card, listed } = found.card ? found : this.recognise({ ...listing, knownAs: this.nativeName(listing) });
      const identity = card
        ? identityOf(card, listed)
        : { cardIds: [], nameHash: hashName(nameOf(listing)), category: listing.category ?? null };
      return { identity, recognised: !!card, unlisted: listed ? undefined : asUnlisted(listing) };
    },
    recognise(listing) {
      const [{ stem }, number] = [nameOf(listing), numberOf(listing)];
      const candidates = tablesFor(listing).flatMap((table) => {
        const { named, numberAt } = indexOf(table);
        return named(stem)
          .filter((row) => !number || (numberAt(row) || number) === number)
          .map((row) => {
            let card: FoundCard | undefined;
            return () => (card ??= cardAt(table, row));
          });
      });
      const kin = (): FoundCard[] => candidates.map((candidate) => candidate());
      let card: FoundCard | undefined;
      for (const candidate of candidates) {
        const printing = candidate();
        const around = { listed: true, variants: printing.variants, sets: setsIn(printing.category), kin };
        if (!isPrinting(listing, targetOf(printing, around))) continue;
        if (languagesAgree(listing.language, printing.language)) return { card: printing, listed: true };
        card ??= printing;
      }
      return { card, listed: false };
    },
    nativeName(listing) {
      const [table] = listing.category === 'pokemon' ? tablesFor(listing) : [];
      if (!table || !listing.plain || !listing.number || listing.language === 'en') return undefined;
      const rows = (setsOf(listing, table.category, setsIn(table.category))?.named ?? []).map(({ name }) =>
        untranslatedOf(table).get([listing.language, name, numberOf(listing)].join('|')),
      );
      const [row, other] = rows.filter((found) => found !== undefined);
      return row === undefined || other !== undefined ? undefined : cell(table, 'name', row);
    },
    prepare() {
      for (const { table } of data.shelves) indexOf(table);
      indexSets(catalog);
    },
  };
}
