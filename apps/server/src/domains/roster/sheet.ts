import {
  MAX_ROSTER_ROWS,
  splitTables,
  vendorDetailsSchema,
  type RosterEntry,
  type RosterPreview,
  type RosterRow,
} from '@card-show/core';

import { problemAsValue, SheetProblem } from '../../lib/sheets/problem';
import { readSheet } from '../../lib/sheets/readSheet';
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
  },
  required: ['email', 'businessName'],
  maxRows: MAX_ROSTER_ROWS,
} as const;

const COLUMN_NAMES: Record<string, string> = { email: 'Email', businessName: 'Business', tables: 'Table' };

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

function toRows({ email, businessName, labels }: VendorLine): RosterRow[] {
  if (!labels) return [{ email, businessName }];
  return (labels.length > 0 ? labels : [null]).map((table) => ({ email, businessName, table }));
}

function readVendors(bytes: Uint8Array, { roster, wholeLabels }: ShowSoFar): RosterPreview {
  const { rows, errors } = readSheet(bytes, LAYOUT);
  const keptOut = new Map(roster.map((entry) => [entry.email, whyKeptOut(entry)]));
  const lines: VendorLine[] = [];
  const firstSeen = new Map<string, VendorLine>();
  for (const { line, cells } of rows) {
    const { email = '', businessName = '', tables = '' } = cells;
    const { data, error } = vendorDetailsSchema.safeParse({ email: plainAddress(email), businessName, tables });
    const first = data && firstSeen.get(data.email);
    const refusal = data && keptOut.get(data.email);
    const skip = (message: string): unknown => errors.push({ line, message });
    if (!data) skip(error.issues.map(({ path, message }) => `${COLUMN_NAMES[String(path[0])]}: ${message}`).join('. '));
    else if (refusal) skip(refusal);
    else if (first && first.businessName.toLowerCase() !== data.businessName.toLowerCase()) {
      skip(`Line ${first.line} has ${data.email} as "${first.businessName}". Give each business its own email`);
    } else {
      const labels = cells.tables === undefined ? undefined : splitTables(data.tables, wholeLabels);
      const vendor = { line, email: data.email, businessName: (first ?? data).businessName, labels };
      if (!first) firstSeen.set(data.email, vendor);
      lines.push(vendor);
    }
  }
  const vendors = lines.flatMap(toRows);
  if (vendors.length > MAX_ROSTER_ROWS)
    throw new SheetProblem(`This file has more than ${MAX_ROSTER_ROWS} tables. Split it in two`);
  if (vendors.length + errors.length === 0) throw new SheetProblem('This file has a header but no vendors under it');
  return { vendors, errors: errors.sort((a, b) => a.line - b.line), warnings: tableWarnings(lines, roster) };
}

export function readRosterSheet(bytes: Uint8Array, show: ShowSoFar): RosterPreview | { problem: string } {
  return problemAsValue(() => readVendors(bytes, show));
}
