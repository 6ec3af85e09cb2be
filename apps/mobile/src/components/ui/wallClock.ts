import type { IsoTime } from '@card-show/core';
import { TZDate } from '@date-fns/tz/date';

import type { FieldWords } from './FieldFrame';

export interface DateTimeFieldProps extends FieldWords {
  value: IsoTime | null | undefined;
  onChange: (value: IsoTime | null) => void;
  /** The zone whose clock the person reads and sets. The device's when left out or unknown. */
  timeZone?: string;
  /** Offers to clear the value. */
  optional?: boolean;
}

/** `timeZone` if it names a zone. It may come from a field that is still being typed. */
export function knownZone(timeZone: string | undefined): string | undefined {
  try {
    return timeZone ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone : undefined;
  } catch {
    return undefined;
  }
}

/** What a clock in that zone reads, as "2027-01-06T09:30". */
export function toWallClock(time: IsoTime, timeZone?: string): string {
  const epochMs = Date.parse(time);
  const offsetMinutes = new TZDate(epochMs, timeZone).getTimezoneOffset();
  return new Date(epochMs - offsetMinutes * 60_000).toISOString().slice(0, 16);
}

/** The moment at which a clock in that zone has this reading, or null for an incomplete one. */
export function fromWallClock(reading: string, timeZone?: string): IsoTime | null {
  const parts = /^([1-9]\d{3})-(\d\d)-(\d\d)T(\d\d):(\d\d)/.exec(reading);
  if (!parts) return null;
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = parts.slice(1).map(Number);
  const moment = timeZone
    ? new TZDate(year, month - 1, day, hour, minute, timeZone)
    : new Date(year, month - 1, day, hour, minute);
  return new Date(moment.getTime()).toISOString();
}
