import { addMs, DAY, MAX_OPENING_DAYS, type IsoTime, type Opening } from '@card-show/core';

/** Each day from the hour at which the show starts to the hour at which it ends. All are readings of the venue's clock. */
export function suggestHours(startsAt: IsoTime, endsAt: IsoTime): Opening[] {
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  if (!(length > 0)) return [];
  return Array.from({ length: Math.min(MAX_OPENING_DAYS, Math.ceil(length / DAY)) }, (_, day) => {
    const opensAt = addMs(startsAt, day * DAY);
    return { opensAt, closesAt: addMs(opensAt, length % DAY || DAY) };
  });
}
