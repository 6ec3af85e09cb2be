import {
  MAX_ROSTER_ROWS,
  toRosterRows,
  vendorDetailsSchema,
  type RosterPreview,
  type RosterRow,
} from '@card-show/core';

import { problemAsValue, SheetProblem } from '../../lib/sheets/problem';
import { readSheet } from '../../lib/sheets/readSheet';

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

function readVendors(bytes: Uint8Array, denied: Set<string>): RosterPreview {
  const { rows, errors } = readSheet(bytes, LAYOUT);
  const vendors: RosterRow[] = [];
  const firstSeen = new Map<string, { line: number; businessName: string }>();
  for (const { line, cells } of rows) {
    const { email = '', businessName = '', tables = '' } = cells;
    const { data, error } = vendorDetailsSchema.safeParse({ email: plainAddress(email), businessName, tables });
    const first = data && firstSeen.get(data.email);
    const skip = (message: string): unknown => errors.push({ line, message });
    if (!data) skip(error.issues.map(({ path, message }) => `${COLUMN_NAMES[String(path[0])]}: ${message}`).join('. '));
    else if (denied.has(data.email)) skip(`You denied ${data.email}. To let them in, approve them in the list`);
    else if (first && first.businessName.toLowerCase() !== data.businessName.toLowerCase()) {
      skip(`Line ${first.line} has ${data.email} as "${first.businessName}". Give each business its own email`);
    } else {
      if (!first) firstSeen.set(data.email, { line, businessName: data.businessName });
      vendors.push(...toRosterRows({ ...data, businessName: (first ?? data).businessName }));
    }
  }
  if (vendors.length > MAX_ROSTER_ROWS)
    throw new SheetProblem(`This file has more than ${MAX_ROSTER_ROWS} tables. Split it in two`);
  if (vendors.length + errors.length === 0) throw new SheetProblem('This file has a header but no vendors under it');
  return { vendors, errors: errors.sort((a, b) => a.line - b.line) };
}

/** Importing an old sheet again must not undo a denial, so the `denied` emails come back as errors. */
export function readRosterSheet(bytes: Uint8Array, denied: string[]): RosterPreview | { problem: string } {
  return problemAsValue(() => readVendors(bytes, new Set(denied)));
}
