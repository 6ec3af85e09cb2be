import type { IsoTime } from '@card-show/core';

// Building a formatter is slow on Hermes, and lists format hundreds of values.
const moneyFormats = new Map<string, Intl.NumberFormat>();
const timeFormats = new Map<string, Intl.DateTimeFormat>();

function cached<T>(cache: Map<string, T>, key: string, make: () => T): T {
  const value = cache.get(key) ?? make();
  cache.set(key, value);
  return value;
}

/** "$40" for a whole amount, "$39.50" otherwise. */
export function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount) ? 0 : 2;
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  return cached(moneyFormats, `${currency}${digits}`, () => new Intl.NumberFormat(undefined, options)).format(amount);
}

const counts = new Intl.NumberFormat();
export const formatCount = (count: number): string => counts.format(count);

export const deviceTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const DAY_PARTS = { weekday: 'short', month: 'short', day: 'numeric' } as const;
const CLOCK_PARTS = { hour: 'numeric', minute: '2-digit' } as const;

const timeFormatter =
  (name: string, parts: Intl.DateTimeFormatOptions) =>
  (time: IsoTime, timeZone?: string): string =>
    cached(timeFormats, `${name}${timeZone}`, () => new Intl.DateTimeFormat(undefined, { ...parts, timeZone })).format(
      new Date(time),
    );

const formatYear = timeFormatter('year', { year: 'numeric' });

/** Adds the year to a date that is not in this one. */
function dateFormatter(name: string, parts: Intl.DateTimeFormatOptions): typeof formatYear {
  const [short, full] = [timeFormatter(name, parts), timeFormatter(`${name}, year`, { ...parts, year: 'numeric' })];
  return (time, timeZone) => {
    const isThisYear = formatYear(time, timeZone) === formatYear(new Date().toISOString());
    return (isThisYear ? short : full)(time, timeZone);
  };
}

/** A show's schedule is given in the show's zone. When something happened is left to the device's. */
export const formatDay = dateFormatter('day', DAY_PARTS);
export const formatClock = timeFormatter('clock', CLOCK_PARTS);
export const formatDayAndTime = dateFormatter('both', { ...DAY_PARTS, ...CLOCK_PARTS });

/** "14:05", never below "0:00". */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
