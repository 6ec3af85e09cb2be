import { addMs, HOUR, type ListedShow } from '@card-show/core';

export const NOW = '2030-05-04T15:00:00.000Z';
export const HERE = { lat: 41.85, lng: -87.6 };

/** A show named `id` that starts in `hours`, lasts for eight, and lies `km` north of HERE. */
export function listed(
  id: string,
  { hours = -1, km = 0, ...more }: { hours?: number; km?: number } & Partial<ListedShow> = {},
): ListedShow {
  const [startsAt, endsAt] = [addMs(NOW, hours * HOUR), addMs(NOW, (hours + 8) * HOUR)];
  return {
    id,
    code: 'ACDEFG',
    name: id,
    venue: '',
    startsAt,
    endsAt,
    timeZone: 'America/Chicago',
    currency: 'USD',
    lat: HERE.lat + km / 111.2,
    lng: HERE.lng,
    radiusM: 200,
    status: 'live',
    floorPlan: null,
    passwordlessFrom: startsAt,
    passwordlessTo: endsAt,
    hasPasscode: false,
    ...more,
  };
}
