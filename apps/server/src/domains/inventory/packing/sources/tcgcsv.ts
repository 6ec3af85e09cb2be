import { IMPORT_RULES, type Category } from '@card-show/core';

import { SheetProblem, type LineError } from '../../../../lib/sheets/problem';
import { fitsLayout, readSheet } from '../../../../lib/sheets/readSheet';
import { RowFault } from '../../reading/amounts';
import { readListing } from '../../reading/readListing';
import { SEALED } from '../../recognition/shelfIndex';
import { SKIPPED, type Intake } from '../entry';

/** By TCGplayer's `categoryId`. */
const GAMES = new Map<string | undefined, { category: Category; language?: string }>([
  ['1', { category: 'mtg' }],
  ['2', { category: 'yugioh' }],
  ['3', { category: 'pokemon' }],
  ['27', { category: 'dragon-ball' }],
  ['68', { category: 'one-piece' }],
  ['71', { category: 'lorcana' }],
  ['80', { category: 'dragon-ball' }],
  ['85', { category: 'pokemon', language: 'jp' }],
  ['89', { category: 'riftbound' }],
]);

const GROUPS = {
  columns: { id: ['groupId'], name: ['name'], code: ['abbreviation'], date: ['publishedOn'] },
  required: ['id', 'name', 'code'],
  maxRows: IMPORT_RULES.maxRows,
} as const;

const PRODUCTS = {
  columns: {
    id: ['productId'],
    groupId: ['groupId'],
    categoryId: ['categoryId'],
    name: ['name'],
    number: ['extNumber'],
    rarity: ['extRarity'],
    variant: ['subTypeName'],
  },
  required: ['id', 'groupId', 'categoryId'],
  maxRows: IMPORT_RULES.maxRows,
} as const;

/** TCGplayer calls a set a group. */
export interface Group {
  id: string;
  set: string;
  setCode: string | undefined;
  year: string | undefined;
}

export const holdsGroups = (text: string): boolean => fitsLayout(text, GROUPS);
export const holdsProducts = (text: string): boolean => fitsLayout(text, PRODUCTS);

export function readGroups(text: string): Group[] {
  const rows = readSheet(text, GROUPS).rows.map(({ cells }) => cells);
  return rows.map(({ id = '', name = '', code, date = '' }) => ({
    id,
    set: name,
    // Dozens of unlike sets are "PR".
    setCode: code && rows.filter((row) => row.code === code).length === 1 ? code : undefined,
    // A set with no release date bears the moment at which the file was made.
    year: /T(?!00:00:00)/.test(date) ? undefined : /\d{4}/.exec(date)?.[0],
  }));
}

export function readProducts(text: string, groups: Map<string, Group>, intake: Intake): LineError[] {
  const { rows, errors } = readSheet(text, PRODUCTS);
  for (const { line, cells } of rows) {
    const { groupId = '', categoryId, name = '', number, rarity, variant } = cells;
    const [game, group] = [GAMES.get(categoryId), groups.get(groupId)];
    const listing = readListing({ name, number, rarity }, {});
    if (listing instanceof RowFault) errors.push({ line, message: listing.message });
    else if (!game) intake.skip(SKIPPED.otherGame, name);
    else if (rarity === 'Code Card' || name.startsWith('Code Card')) intake.skip(SKIPPED.digital, name);
    else if (!group) {
      throw new SheetProblem(
        `No file names its set, group ${groupId}. Put TCGCSV's newest Groups.csv for category ${categoryId} beside it`,
      );
    } else {
      intake.add('TCGCSV', {
        ...listing,
        language: listing.language ?? 'en',
        plain: true,
        ...game,
        set: group.set,
        setCode: group.setCode,
        year: group.year,
        rarity: number || rarity ? listing.rarity : SEALED,
        variants: variant ? [variant] : [],
      });
    }
  }
  return errors;
}
