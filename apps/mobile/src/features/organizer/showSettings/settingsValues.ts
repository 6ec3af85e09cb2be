import {
  checkShowTimes,
  hasVenuePosition,
  imageSchema,
  passcodeField,
  showFields,
  type OwnShow,
  type ShowChanges,
} from '@card-show/core';
import * as z from 'zod';

import type { Form } from '../../../components/ui';
import { deviceTimeZone } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { parseCoordinates, writeCoordinates } from './coordinates';

const USUAL_RADIUS_M = 200;

const centreField = z.string().transform((text, check) => {
  const position = parseCoordinates(text);
  if (!position) check.addIssue({ code: 'custom', message: i18n.t('organizer:settings.badCentre') });
  return position ?? z.NEVER;
});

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
  .transform(({ centre, passcodeChoice, vendorPasscode, floorPlan, ...same }): ShowChanges => ({
    ...same,
    ...centre,
    vendorPasscode: { keep: undefined, replace: vendorPasscode || undefined, clear: null }[passcodeChoice],
    floorPlanId: floorPlan?.id ?? null,
  }));

export type SettingsValues = z.input<typeof settingsSchema>;
export type SettingsFormState = Form<SettingsValues, ShowChanges>;

export function settingsValues(show?: OwnShow): SettingsValues {
  return {
    name: show?.name ?? '',
    venue: show?.venue ?? '',
    currency: show?.currency ?? 'USD',
    timeZone: show?.timeZone ?? deviceTimeZone(),
    startsAt: show?.startsAt ?? '',
    endsAt: show?.endsAt ?? '',
    centre: show && hasVenuePosition(show) ? writeCoordinates(show) : '',
    radiusM: String(show?.radiusM ?? USUAL_RADIUS_M),
    passwordlessFrom: show?.passwordlessFrom ?? null,
    passwordlessTo: show?.passwordlessTo ?? null,
    passcodeChoice: show?.hasPasscode ? 'keep' : 'replace',
    vendorPasscode: '',
    floorPlan: show?.floorPlan ?? null,
  };
}
