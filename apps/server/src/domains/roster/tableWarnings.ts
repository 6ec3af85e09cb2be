import type { RosterEntry, RosterPreview, RosterRow } from '@card-show/core';

import type { NamedVendor, VendorKey } from './identity';

export interface VendorLine {
  line: number;
  vendor: Omit<RosterRow, 'table'>;
  /** Undefined in a file with no table column, which leaves everyone's tables as they are. */
  labels: string[] | undefined;
  /** What the line says that they sell, beyond the categories and tags. */
  unknownWares: string[];
}

/** Where importing these lines would put two vendors at one table, or leave a vendor without the tables that they hold. */
export function tableWarnings(lines: VendorLine[], roster: RosterEntry[], keyOf: VendorKey): RosterPreview['warnings'] {
  const inFile = new Set(lines.map(({ vendor }) => keyOf(vendor)));
  const givenTables = new Set(lines.flatMap(({ vendor, labels }) => (labels?.length ? keyOf(vendor) : [])));
  const heldNow = new Map(roster.map((entry) => [keyOf(entry), entry.tables.map(({ label }) => label).join(', ')]));
  const holders = new Map<string, NamedVendor>();
  for (const entry of roster.filter((other) => !inFile.has(keyOf(other))))
    for (const { label } of entry.tables) holders.set(label.toLowerCase(), entry);

  return lines.flatMap(({ line, vendor, labels }) => {
    if (!labels) return [];
    const key = keyOf(vendor);
    const lost = !givenTables.has(key) && heldNow.get(key);
    if (lost) return { line, message: `${vendor.businessName} has no table in this file, and gives up ${lost}` };
    return labels.flatMap((label) => {
      const holder = holders.get(label.toLowerCase()) ?? vendor;
      holders.set(label.toLowerCase(), holder);
      if (keyOf(holder) === key) return [];
      return {
        line,
        message: `Table ${label} is already held by ${holder.businessName}. ${vendor.businessName} will share it`,
      };
    });
  });
}
