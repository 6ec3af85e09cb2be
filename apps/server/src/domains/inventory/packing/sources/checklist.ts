import { IMPORT_RULES, nameKey, numberKey } from '@card-show/core';

import { groupBy } from '../../../../lib/lists';
import type { LineError } from '../../../../lib/sheets/problem';
import { fitsLayout, readSheet } from '../../../../lib/sheets/readSheet';
import { plainDigits, RowFault } from '../../reading/amounts';
import { readListing } from '../../reading/readListing';
import { partWords } from '../../rules/sports/products';
import { PARALLEL_WORDS } from '../../rules/sports/words';
import { SKIPPED, type Intake } from '../entry';

const CHECKLIST = {
  columns: {
    sport: ['sport'],
    year: ['year', 'season'],
    brand: ['brand', 'manufacturer'],
    program: ['program', 'product'],
    part: ['card set', 'subset'],
    name: ['athlete', 'player', 'subject'],
    number: ['card number', 'number'],
    printRun: ['sequence', 'print run'],
  },
  required: ['year', 'program', 'part', 'name'],
  maxRows: IMPORT_RULES.maxRows,
} as const;

interface Row {
  product: string;
  /** The insert and the parallel together: "Atomic Initials Gold". */
  part: string;
  name: string;
  number: string | undefined;
  printRun: string | undefined;
}

export const holdsChecklist = (text: string): boolean => fitsLayout(text, CHECKLIST);

const beginsAsParallel = (text: string): boolean => PARALLEL_WORDS.has(partWords(text)[0] ?? '');

/** Where a part's insert ends is told by the other parts that have the same player at the same number. */
function splitPart(part: string, siblings: string[]): [insert: string, parallel: string] {
  const words = part.split(' ');
  const splits = words.map((_, at): [string, string] => [
    words.slice(0, at + 1).join(' '),
    words.slice(at + 1).join(' '),
  ]);
  const hasOtherParallel = (insert: string): boolean =>
    siblings.some(
      (other) => other !== part && other.startsWith(`${insert} `) && beginsAsParallel(other.slice(insert.length)),
    );
  const isBase = (text: string): boolean => /^base(?: set)?$/i.test(text);
  if (siblings.some(isBase) && beginsAsParallel(part) && partWords(part).every((word) => PARALLEL_WORDS.has(word)))
    return ['', part];
  return (
    splits.find(([insert, rest]) => rest && siblings.includes(insert)) ??
    splits.find(([insert, rest]) => beginsAsParallel(rest) && (isBase(insert) || hasOtherParallel(insert))) ?? [
      part,
      '',
    ]
  );
}

const withoutBase = (text: string): string => text.replace(/^(?:base(?: set)?\b)?[\s-]*/i, '');

/** A card of several players takes a row for each. */
function joinPlayers(rows: Row[]): Row[] {
  const cards = groupBy(rows, ({ product, part, number, name }) => [product, part, number ?? name].join('|'));
  return Array.from(cards.values(), (same) => ({
    ...same[0],
    name: [...new Set(same.map(({ name }) => name))].sort().join('/'),
  }));
}

export function readChecklist(text: string, intake: Intake): LineError[] {
  const sheet = readSheet(text, CHECKLIST);
  const rows: Row[] = [];
  for (const { line, cells } of sheet.rows) {
    const { brand = '', program = '', part = '', sport } = cells;
    const listing = readListing({ name: cells.name, number: cells.number, year: cells.year }, {});
    if (listing instanceof RowFault) sheet.errors.push({ line, message: listing.message });
    else if (!listing.year || !program) intake.skip(SKIPPED.noSet, `line ${line}`);
    else {
      const title = program.replace(/\s*\([\d/-]+\)$/, '');
      const maker = !title.toLowerCase().includes(brand.toLowerCase()) && brand;
      const product = [listing.year, maker, title, sport].filter(Boolean).join(' ');
      rows.push({ product, part, name: listing.name, number: listing.number, printRun: plainDigits(cells.printRun) });
    }
  }

  for (const same of groupBy(joinPlayers(rows), (row) =>
    [row.product, numberKey(row.number), nameKey(row.name)].join('|'),
  ).values()) {
    const siblings = same.map(({ part }) => part);
    for (const { product, part, name, number, printRun } of same) {
      const [insert, parallel] = splitPart(part, siblings).map(withoutBase);
      intake.add('checklist', {
        category: 'sports',
        name,
        set: insert ? `${product} - ${insert}` : product,
        number,
        year: product.slice(0, 4),
        language: 'en',
        variants: [(parallel || 'Base') + (Number(printRun) ? ` /${printRun}` : '')],
      });
    }
  }
  return sheet.errors;
}
