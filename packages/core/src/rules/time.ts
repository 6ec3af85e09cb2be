import { addMilliseconds } from 'date-fns/addMilliseconds';

/** ISO 8601 in UTC with milliseconds. Two of these compare correctly as strings. */
export type IsoTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (epochMs: number): IsoTime => new Date(epochMs).toISOString();

export const addMs = (time: IsoTime, ms: number): IsoTime => addMilliseconds(time, ms).toISOString();

/** About how long a thumb that is already on its way takes to land. The two taps of a double tap are closer still. */
export const TAP_GUARD_MS = 400;
