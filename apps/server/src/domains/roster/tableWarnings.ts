import type { RosterEntry, RosterPreview } from '@card-show/core';

export interface VendorLine {
  line: number;
  email: string;
  businessName: string;
  /** Undefined in a file with no table column, which leaves everyone's tables as they are. */
  labels: string[] | undefined;
}

/** Where importing these lines would put two vendors at one table, or leave a vendor without the tables that they hold. */
export function tableWarnings(lines: VendorLine[], roster: RosterEntry[]): RosterPreview['warnings'] {
  const inFile = new Set(lines.map(({ email }) => email));
  const givenTables = new Set(lines.flatMap(({ email, labels }) => (labels?.length ? email : [])));
  const heldNow = new Map(roster.map(({ email, tables }) => [email, tables.map(({ label }) => label).join(', ')]));
  const holders = new Map<string, Pick<VendorLine, 'email' | 'businessName'>>();
  for (const entry of roster.filter(({ email }) => !inFile.has(email)))
    for (const { label } of entry.tables) holders.set(label.toLowerCase(), entry);

  return lines.flatMap((vendor) => {
    const { line, email, businessName, labels } = vendor;
    if (!labels) return [];
    const lost = !givenTables.has(email) && heldNow.get(email);
    if (lost) return { line, message: `${businessName} has no table in this file, and gives up ${lost}` };
    return labels.flatMap((label) => {
      const holder = holders.get(label.toLowerCase()) ?? vendor;
      holders.set(label.toLowerCase(), holder);
      if (holder.email === email) return [];
      return {
        line,
        message: `Table ${label} is already held by ${holder.businessName}. ${businessName} will share it`,
      };
    });
  });
}
