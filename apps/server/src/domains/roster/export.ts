import { isExpectedVendor, joinTables, type RosterEntry } from '@card-show/core';

import { csvHeader, csvLines, type CsvColumns } from '../../lib/sheets/writeCsv';

const COLUMNS: CsvColumns<RosterEntry> = {
  Business: ({ businessName }) => businessName,
  Email: ({ email }) => email,
  Tables: ({ tables }) => joinTables(tables.map(({ label }) => label)),
  Sells: ({ sells }) => sells.join(', '),
  Phone: ({ phone }) => phone,
  Notes: ({ notes }) => notes,
  'Entry status': ({ status }) => status,
  Arrived: ({ arrived }) => (arrived ? 'yes' : 'no'),
};

/** Pending and denied vendors are left out, since importing the file would list them. */
export const rosterAsCsv = ({ vendors }: { vendors: RosterEntry[] }): string =>
  csvHeader(COLUMNS) + csvLines(COLUMNS, vendors.filter(isExpectedVendor));
