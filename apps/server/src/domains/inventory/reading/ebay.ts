import type { SheetRow } from '../../../lib/sheets/rows';
import { gradeIn, withoutGrade } from '../rules/grades';
import { imitationWords } from '../rules/imitations';
import { readSportsTitle } from '../rules/sports/titles';
import { PARALLEL_WORDS, tellingWords } from '../rules/sports/words';
import { isLot } from '../rules/titleWords';
import type { Field } from './formats';

type Row = SheetRow<Field>;
type Cells = Row['cells'];

/** Among cards, this condition means graded. */
const GRADED_CONDITION = '2750';

/** "Near mint or better - (ID: 400010)", or only that code. */
const withoutCode = (cell = ''): string => cell.replace(/ [-–] \(ID: \d+\)$|^\d{4,}$/, '');

const titleOf = ({ label, name }: Cells): string => label ?? name ?? '';

function isVariationOf({ cells }: Row, { cells: listing }: Row): boolean {
  if (!cells.listingVariation) return false;
  const listsAll = !listing.listingVariation || listing.listingVariation.includes(';');
  return !titleOf(cells) || (listsAll && !!cells.listingNumber && cells.listingNumber === listing.listingNumber);
}

/** A listing with variations has a row of its own, which counts their copies a second time. */
function withoutParents(rows: Row[]): Row[] {
  const kept: Row[] = [];
  let listing: Row | undefined;
  for (const row of rows) {
    if (!listing || !isVariationOf(row, listing)) {
      kept.push((listing = row));
      continue;
    }
    if (kept.at(-1) === listing) kept.pop();
    const own = Object.entries(row.cells).filter(([, cell]) => cell);
    kept.push({ line: row.line, cells: { ...listing.cells, ...Object.fromEntries(own) } });
  }
  return kept;
}

/** Sellers often name the parallel in the title alone. */
function parallelIn(title: string, player: string): string | undefined {
  if (!title.split(' ').some((word) => tellingWords(word).some((each) => PARALLEL_WORDS.has(each)))) return undefined;
  const slab = gradeIn(title);
  const isPlayer = (name: string): boolean => name.toLowerCase() === player.toLowerCase();
  const [reading] = readSportsTitle(slab ? withoutGrade(title, slab.words) : title, isPlayer);
  return reading?.variant;
}

/** The item's specifics where it has them. They are filled in for lots too, which only the title gives away. */
function cardOf(cells: Cells): Cells {
  const choice = cells.listingVariation?.replace(/(?:^|\|)[^=|]*=/g, ' ') ?? '';
  const title = `${titleOf(cells)}${choice}`.trim();
  const { name, set, variant, insert } = cells;
  const edition = /reprint/i.test(cells.edition ?? '') ? 'Reprint' : '';
  if (title && (!name || !set || choice || isLot(title)))
    return { name: title, set: '', insert: '', number: '', edition };
  return {
    variant: variant || insert ? variant : parallelIn(title, name ?? ''),
    edition: edition || imitationWords(title.replace(name ?? '', '')).join(' '),
  };
}

function conditionOf({ slabbed: stated = '', condition, gradeCompany, grade }: Cells): Cells {
  const isGraded = /^(?:graded|yes)$/i.test(stated) || (stated.startsWith(GRADED_CONDITION) && grade !== undefined);
  return {
    slabbed: isGraded ? 'yes' : '',
    condition: withoutCode(condition) || (/graded|^(?:yes|no)$/i.test(stated) ? '' : withoutCode(stated)),
    gradeCompany: withoutCode(gradeCompany),
    grade: withoutCode(grade),
  };
}

export function tidyEbayRows(rows: Row[]): Row[] {
  return withoutParents(rows).map(({ line, cells }) => {
    // An auction's price is a bid.
    const price = /auction|chinese/i.test(cells.listingFormat ?? '') ? cells.buyNowPrice : cells.price;
    return { line, cells: Object.assign(cells, cardOf(cells), conditionOf(cells), { price }) };
  });
}
