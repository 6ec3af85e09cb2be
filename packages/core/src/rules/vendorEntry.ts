import type { EntryStatus } from '../domains/roster';
import type { Fix } from '../protocol/fields';
import { placeFix, type Fence } from './fence';
import { isPasswordless, type ShowHours } from './showPhase';
import type { IsoTime } from './time';

export type PasscodeReason = 'outsideWindow' | 'outsideFence' | 'noPosition' | 'roughPosition';

export type EntryVerdict =
  | { outcome: 'enters' | 'needsApproval' | 'refused' }
  /** An approval does as well as the passcode. */
  | { outcome: 'needsPasscode'; why: PasscodeReason };

/** The organizer expects this vendor, whether or not they have arrived. */
export const isExpectedVendor = ({ status }: { status: EntryStatus }): boolean =>
  status === 'listed' || status === 'approved';

interface EntryAttempt {
  /** Undefined for an email that is not on the roster. */
  status: EntryStatus | undefined;
  show: ShowHours & Fence;
  position: Fix | null | undefined;
  now: IsoTime;
}

/** Who gets in as a vendor, once the show is open to vendors. The server enforces it, and the app offers what it allows. */
export function judgeVendorEntry({ status, show, position, now }: EntryAttempt): EntryVerdict {
  if (status === 'denied') return { outcome: 'refused' };
  if (status === 'approved') return { outcome: 'enters' };
  if (status !== 'listed') return { outcome: 'needsApproval' };
  if (!isPasswordless(show, now)) return { outcome: 'needsPasscode', why: 'outsideWindow' };
  if (!position) return { outcome: 'needsPasscode', why: 'noPosition' };
  const place = placeFix(position, show);
  if (place === 'inside') return { outcome: 'enters' };
  return { outcome: 'needsPasscode', why: place === 'outside' ? 'outsideFence' : 'roughPosition' };
}
