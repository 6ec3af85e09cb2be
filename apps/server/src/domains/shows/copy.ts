import { toIso, type IsoTime, type ShowCopy } from '@card-show/core';
import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { NewShow, ShowRow } from './schema';

/** The opening hours and the passwordless window move to the new days by the venue's clock, where they fit them. */
export function settingsForCopy(show: ShowRow, copy: ShowCopy): NewShow {
  const { organizerId, venue, address, details, timeZone, currency, lat, lng, radiusM, floorPlanId } = show;
  const same = { organizerId, venue, address, details, timeZone, currency, lat, lng, radiusM, floorPlanId };
  const atVenue = { in: tz(timeZone) };
  const days = differenceInCalendarDays(copy.startsAt, show.startsAt, atVenue);
  const moved = (time: IsoTime): IsoTime => toIso(addDays(time, days, atVenue).getTime());

  const hours = show.hours.map(({ opensAt, closesAt }) => ({ opensAt: moved(opensAt), closesAt: moved(closesAt) }));
  const [from, to] = [show.passwordlessFrom, show.passwordlessTo].map((time) => time && moved(time));
  return {
    ...same,
    ...copy,
    status: 'draft',
    ...(moved(show.startsAt) === copy.startsAt && moved(show.endsAt) === copy.endsAt && { hours }),
    ...(from && from < copy.endsAt && { passwordlessFrom: from, passwordlessTo: to }),
  };
}
