import { foldText, type RosterRow } from '@card-show/core';

import { groupBy } from '../../lib/lists';

export type NamedVendor = Pick<RosterRow, 'email' | 'businessName'>;

/** Two rows or entries with the same key are one vendor. */
export type VendorKey = (vendor: NamedVendor) => string;

/** With the space, it is never an email. */
export const businessKey = ({ businessName }: NamedVendor): string => ` ${foldText(businessName) || businessName}`;

/**
 * A vendor goes by their email. One who has none goes by their business name, and is the same vendor as the one among
 * `known` who has that name and an email, if there is exactly one. Of two names for an email, the later counts.
 */
export function vendorKeyAmong(known: NamedVendor[]): VendorKey {
  const byEmail = new Map(known.filter(({ email }) => email).map((vendor) => [vendor.email, vendor]));
  const byName = groupBy([...byEmail.values()], businessKey);
  return (vendor) => {
    if (vendor.email) return vendor.email;
    const [namesake, another] = byName.get(businessKey(vendor)) ?? [];
    return (!another && namesake?.email) || businessKey(vendor);
  };
}
