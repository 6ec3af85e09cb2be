import {
  checkShowTimes,
  hasVenuePosition,
  imageSchema,
  passcodeField,
  showFields,
  type IsoTime,
  type OwnShow,
  type ShowFields,
} from '@card-show/core';
import * as z from 'zod';

import type { Form } from '../../../components/ui';
import { fromVenueReading, toVenueReading } from '../../../components/ui/wallClock';
import { deviceTimeZone } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { parseCoordinates, writeCoordinates } from './coordinates';

const USUAL_RADIUS_M = 200;

const centreField = z.string().transform((text, check) => {
  const position = parseCoordinates(text);
  if (!position) check.addIssue({ code: 'custom', message: i18n.t('organizer:settings.badCentre') });
  return position ?? z.NEVER;
});

type Times = Pick<ShowFields, 'startsAt' | 'endsAt' | 'passwordlessFrom' | 'passwordlessTo' | 'timeZone' | 'hours'>;

function convertTimes(show: Times, convert: (time: IsoTime, timeZone: string) => IsoTime): Times {
  const { timeZone, passwordlessFrom: from, passwordlessTo: to } = show;
  return {
    timeZone,
    startsAt: convert(show.startsAt, timeZone),
    endsAt: convert(show.endsAt, timeZone),
    passwordlessFrom: from && convert(from, timeZone),
    passwordlessTo: to && convert(to, timeZone),
    hours: show.hours?.map((day) => ({
      opensAt: convert(day.opensAt, timeZone),
      closesAt: convert(day.closesAt, timeZone),
    })),
  };
}

const NO_TIMES = { startsAt: '', endsAt: '', passwordlessFrom: null, passwordlessTo: null, hours: [] };

/** The server's rules, applied to the settings as they are typed. */
export const settingsSchema = showFields
  .omit({ lat: true, lng: true, floorPlanId: true })
  .extend({
    centre: centreField,
    radiusM: z.string().transform(Number).pipe(showFields.shape.radiusM),
    passcodeChoice: z.enum(['keep', 'replace', 'clear']),
    vendorPasscode: z
      .string()
      .trim()
      .pipe(passcodeField.or(z.literal(''))),
    floorPlan: imageSchema.nullable(),
  })
  .superRefine(checkShowTimes)
  .refine(({ passcodeChoice, vendorPasscode }) => passcodeChoice !== 'replace' || vendorPasscode !== '', {
    path: ['vendorPasscode'],
    error: () => i18n.t('organizer:settings.blankPasscode'),
  })
  .transform(({ centre, passcodeChoice, vendorPasscode, floorPlan, ...same }): ShowFields => ({
    ...same,
    ...convertTimes(same, fromVenueReading),
    ...centre,
    vendorPasscode: { keep: undefined, replace: vendorPasscode || undefined, clear: null }[passcodeChoice],
    floorPlanId: floorPlan?.id ?? null,
  }));

export type SettingsValues = z.input<typeof settingsSchema>;
export type SettingsFormState = Form<SettingsValues, ShowFields>;

export function settingsValues(show?: OwnShow): SettingsValues {
  return {
    name: show?.name ?? '',
    venue: show?.venue ?? '',
    address: show?.address ?? '',
    details: show?.details ?? '',
    currency: show?.currency ?? 'USD',
    ...(show ? convertTimes(show, toVenueReading) : { ...NO_TIMES, timeZone: deviceTimeZone() }),
    centre: show && hasVenuePosition(show) ? writeCoordinates(show) : '',
    radiusM: String(show?.radiusM ?? USUAL_RADIUS_M),
    passcodeChoice: 'keep',
    vendorPasscode: '',
    floorPlan: show?.floorPlan ?? null,
  };
}
