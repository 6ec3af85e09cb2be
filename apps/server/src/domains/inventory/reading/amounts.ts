import { amountReadings, IMPORT_RULES, priceField } from '@card-show/core';

/** Why one row cannot be imported. Not an `Error`, since a file may hold 200,000 of them and stacks are slow. */
export class RowFault {
  constructor(readonly message: string) {}
}

export const quoted = (cell: string): string => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`;

/** A year or a cert that a spreadsheet or a script has dressed as an amount: "1994.0", "12,345,678". */
export function plainDigits(cell = ''): string | undefined {
  const digits = /^(\d+|\d{1,3}([,. ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/.exec(cell.normalize('NFKC'))?.[1];
  return digits?.replace(/\D/g, '') ?? (cell || undefined);
}

export function readQty(cell: string): number | RowFault {
  const [, whole, thousands] =
    /^[x×+]?\s*(?:(\d+)(?:[.,]0{1,2}|[.,]0{4,})?|([1-9]\d?[, '’]\d{3}))\s*[x×]?$/i.exec(cell.normalize('NFKC')) ?? [];
  const qty = Number(whole ?? thousands?.replace(/\D/, ''));
  return qty <= IMPORT_RULES.maxQty
    ? qty
    : new RowFault(`Quantity ${quoted(cell)} is not a whole number from 0 to ${IMPORT_RULES.maxQty}`);
}

export type DecimalMark = 'dot' | 'comma' | undefined;

/** The decimal mark that a file's clear prices agree on. With none, a comma-separated file uses the dot. */
export function decimalMarkOf(cells: Iterable<string>, separator: string): DecimalMark {
  const marks = new Set<DecimalMark>();
  for (const cell of new Set(cells)) {
    const { dot, comma } = amountReadings(cell);
    if ((dot === undefined) !== (comma === undefined)) marks.add(dot === undefined ? 'comma' : 'dot');
  }
  if (marks.size === 0 && separator === ',') return 'dot';
  return marks.size === 1 ? [...marks][0] : undefined;
}

const ON_REQUEST =
  /\b(?:offers?|ask|obo|poa|tbd|tba|call|[ie]nquire|negotiable|trade|market|comps?|varies|dm)\b|^\?+$/i;

/** Exports write 0 where no price was set, so that is no price. Nor is "Make offer". */
export function readPrice(cell: string, mark: DecimalMark): number | undefined | RowFault {
  if (!cell || /^\p{Sc}\s*-$/u.test(cell) || (ON_REQUEST.test(cell) && !/\d/.test(cell))) return undefined;
  const { dot, comma } = amountReadings(cell);
  if (dot !== undefined && comma !== undefined && dot !== comma && !mark) {
    return new RowFault(`Price ${quoted(cell)} could mean ${dot} or ${comma}. Write it with two decimals`);
  }
  const { data } = priceField.safeParse(mark === 'comma' ? (comma ?? dot) : (dot ?? comma));
  if (data === undefined)
    return new RowFault(`Price ${quoted(cell)} is not an amount. Write one like 4.50, or leave it empty`);
  return data || undefined;
}

/** Programs that hold a column as decimals write card 138 as 138.0. */
export const readCardNumber = (cell: string | undefined): string | undefined =>
  cell?.replace(/^#\s*/, '').replace(/^(\d+)\.0$/, '$1');
