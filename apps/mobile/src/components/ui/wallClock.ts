import { addMs, MINUTE, type IsoTime } from '@card-show/core';
import { TZDate } from '@date-fns/tz/date';

import type { FieldWords } from './FieldFrame';

export interface DateTimeFieldProps extends FieldWords {
  value: IsoTime | null | undefined;
  onChange: (value: IsoTime | null) => void;
  /** The zone whose clock the person reads and sets. The device's when left out. */
  timeZone?: string;
  /** Offers to clear the value. */
  optional?: boolean;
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

/**
 * A form holds a time at a venue as what the venue's clock reads, written as a time in this zone.
 * The hours that were typed then stay as they are when the venue's zone is corrected.
 */
export const READING_ZONE = 'UTC';

const pastTheMinute = (time: IsoTime): number => Date.parse(time) % MINUTE;

export const toVenueReading = (time: IsoTime, timeZone: string): IsoTime =>
  addMs(`${toWallClock(time, timeZone)}:00.000Z`, pastTheMinute(time));

export const fromVenueReading = (reading: IsoTime, timeZone: string): IsoTime =>
  addMs(fromWallClock(reading, timeZone) ?? reading, pastTheMinute(reading));
