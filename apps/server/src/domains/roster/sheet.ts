import {
  foldText,
  isExpectedVendor,
  MAX_ROSTER_ROWS,
  namesTable,
  splitTables,
  toRosterRows,
  vendorDetailsSchema,
  type RosterEntry,
  type RosterPreview,
  type RosterRow,
  type SheetChoice,
} from '@card-show/core';

import { problemAsValue, SheetProblem, withDetails, type RefusedSheet } from '../../lib/sheets/problem';
import { fitsLayout, readSheet } from '../../lib/sheets/readSheet';
import type { SheetRow } from '../../lib/sheets/rows';
import { chooseSheet, type SheetFile } from '../../lib/sheets/sheetFile';
import { businessKey, vendorKeyAmong } from './identity';
import { readWares } from './readWares';
import { tableWarnings, type VendorLine } from './tableWarnings';

const LAYOUT = {
  columns: {
    email: ['email', 'email address', 'vendor email', 'contact email', 'mail'],
    businessName: [
      'business',
      'business name',
      'company',
      'company name',
      'shop',
      'shop name',
      'store',
      'store name',
      'vendor',
      'vendor name',
      'dealer',
      'name',
    ],
    tables: [
      'table',
      'tables',
      'table number',
      'table numbers',
      'table no',
      'booth',
      'booths',
      'booth number',
      'booth no',
    ],
    sells: [
      'sells',
      'categories',
      'category',
      'what they sell',
      'what do you sell',
      'selling',
      'products',
      'merchandise',
      'games',
    ],
    tags: ['tags', 'specialty', 'specialties', 'speciality'],
    phone: [
      'phone',
      'phone number',
      'phone no',
      'contact phone',
      'telephone',
      'tel',
      'mobile',
      'mobile number',
      'cell',
      'cell phone',
    ],
    notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
    // Not "status": an organizer's own "approved" must not waive the passcode.
    status: ['entry status'],
  },
  required: ['businessName'],
  paragraphs: ['notes'],
  maxRows: MAX_ROSTER_ROWS,
} as const;

const COLUMN_NAMES: Record<string, string> = {
  email: 'Email',
  businessName: 'Business',
  tables: 'Table',
  phone: 'Phone',
  notes: 'Notes',
};

/** A mail program's "Ana <ana@example.com>" and a spreadsheet's "mailto:" link both hold a plain address. */
const plainAddress = (cell: string): string => cell.replace(/^[^<@]*<([^<>]*)>$/, '$1').replace(/^mailto:/i, '');

/** What the show has before the import. */
export interface ShowSoFar {
  roster: RosterEntry[];
  /** The labels of its tables that must not be split. */
  wholeLabels: string[];
}

/** Importing an old sheet again must not undo a removal or a denial. */
function whyKeptOut({ email, status, removed }: RosterEntry): string | undefined {
  if (removed) return `You removed ${email} from the show. To let them in, allow them back under Attendees`;
  return status === 'denied' ? `You denied ${email}. To let them in, approve them in the list` : undefined;
}

const toRows = ({ vendor, labels }: VendorLine): RosterRow[] => (labels ? toRosterRows(vendor, labels) : [vendor]);

type Row = SheetRow<keyof typeof LAYOUT.columns>;

/** People write "N/A" or "none" in any column, as they do for a table. */
const filled = (cell = ''): string | undefined => (namesTable(cell) ? cell : undefined);

const TOTALS = /^(?:grand |sub ?)?totals?(?: (?:vendors|tables))?[\s:\d]*$/i;

/** A total, or a line of dashes. */
const isFooter = (cells: Row['cells']): boolean =>
  TOTALS.test(cells.businessName ?? '') || !foldText(Object.values(cells).join());

/** The vendor on a line, or why it is skipped. */
function readLine({ line, cells }: Row, wholeLabels: string[]): VendorLine | string {
  const { businessName = '', tables = '', phone, notes } = cells;
  const email = plainAddress(filled(cells.email) ?? '');
  if (!email && isFooter(cells)) return 'This line names no vendor';
  const { data, error } = vendorDetailsSchema.safeParse({
    email,
    businessName,
    tables,
    phone: phone || undefined,
    notes: notes || undefined,
  });
  if (!data) return error.issues.map(({ path, message }) => `${COLUMN_NAMES[String(path[0])]}: ${message}`).join('. ');
  const { tables: tableText, ...details } = data;
  const { sells, unknown } = readWares([cells.sells, cells.tags].map(filled).join());
  return {
    line,
    vendor: {
      ...details,
      ...(sells.length > 0 && { sells }),
      ...(cells.status?.toLowerCase() === 'approved' && { approved: true }),
    },
    labels: cells.tables === undefined ? undefined : splitTables(tableText, wholeLabels),
    unknownWares: unknown,
  };
}

const byLine = (a: { line: number }, b: { line: number }): number => a.line - b.line;

function readVendors(text: string, { roster, wholeLabels }: ShowSoFar): Omit<RosterPreview, keyof SheetChoice> {
  const { rows, errors } = readSheet(text, LAYOUT);
  const read: VendorLine[] = [];
  for (const row of rows) {
    const result = readLine(row, wholeLabels);
    if (typeof result === 'string') errors.push({ line: row.line, message: result });
    else read.push(result);
  }
  const [inFile, expected] = [read.map(({ vendor }) => vendor), roster.filter(isExpectedVendor)];
  const keyOf = vendorKeyAmong([...expected, ...inFile]);
  const listed = new Set(expected.map(keyOf));
  const keptOut = new Map(roster.map((entry) => [entry.email, whyKeptOut(entry)]));
  const keyAmongAll = vendorKeyAmong([...roster, ...inFile]);

  const lines: VendorLine[] = [];
  const warnings: RosterPreview['warnings'] = [];
  const firstSeen = new Map<string, VendorLine>();
  for (const { line, vendor, ...rest } of read) {
    const key = keyOf(vendor);
    const refusal = keptOut.get(listed.has(key) ? key : keyAmongAll(vendor));
    const first = firstSeen.get(key) ?? { line, vendor, ...rest };
    const { businessName } = first.vendor;
    if (refusal) errors.push({ line, message: refusal });
    else if (businessKey(first.vendor) !== businessKey(vendor)) {
      errors.push({
        line,
        message: `Line ${first.line} has ${key} as "${businessName}". Give each business its own email`,
      });
    } else {
      firstSeen.set(key, first);
      lines.push({ line, vendor: { ...vendor, businessName }, ...rest });
      if (!vendor.email && key !== businessKey(vendor))
        warnings.push({ line, message: `${businessName} has no email here, and is taken to be ${key}` });
      if (rest.unknownWares.length > 0)
        warnings.push({ line, message: `No category or tag fits "${rest.unknownWares.join(', ').slice(0, 100)}"` });
    }
  }
  if (rows[0] && rows[0].cells.email === undefined)
    warnings.unshift({
      line: rows[0].line,
      message: 'This file has no "email" column. A vendor needs an email to enter',
    });

  const vendors = lines.flatMap(toRows);
  if (vendors.length > MAX_ROSTER_ROWS)
    throw new SheetProblem(`This file has more than ${MAX_ROSTER_ROWS} tables. Split it in two`);
  if (vendors.length + errors.length === 0) throw new SheetProblem('This file has a header but no vendors under it');
  return {
    vendors,
    errors: errors.sort(byLine),
    warnings: [...warnings, ...tableWarnings(lines, roster, keyOf)].sort(byLine),
  };
}

export function readRosterSheet(file: SheetFile, show: ShowSoFar, sheet?: string): RosterPreview | RefusedSheet {
  return problemAsValue(() => {
    const { text, ...choice } = chooseSheet(file, sheet, (each) => fitsLayout(each, LAYOUT));
    return { ...choice, ...withDetails(choice, () => readVendors(text, show)) };
  });
}
