import type { ListedShow, Show, StoredImage } from '@card-show/core';

import { describeImage } from '../images';
import type { ShowRow } from './schema';

export interface ShowWithPlan {
  show: ShowRow;
  floorPlan: Omit<StoredImage, 'url'> | null;
}

export function describeShow({ show, floorPlan }: ShowWithPlan): Show {
  const { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status } = show;
  const known = { id, code, name, venue, startsAt, endsAt, timeZone, currency, lat, lng, radiusM, status };
  return { ...known, hours: show.hours, floorPlan: floorPlan && describeImage(floorPlan) };
}

export function describeListedShow(row: ShowWithPlan): ListedShow {
  const { passwordlessFrom, passwordlessTo, vendorPasscodeHash, address, details } = row.show;
  return {
    ...describeShow(row),
    passwordlessFrom,
    passwordlessTo,
    address,
    details,
    hasPasscode: vendorPasscodeHash !== null,
  };
}
