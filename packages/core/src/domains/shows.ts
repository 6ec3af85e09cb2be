import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import {
  emptyReply,
  idField,
  idParams,
  positionSchema,
  requiredText,
  textField,
  timeField,
  timeValue,
} from '../protocol/fields';
import { route } from '../protocol/route';
import { imageSchema } from './images';

export const SHOW_CODE_LENGTH = 6;
export const FENCE_RADIUS_M = { min: 50, max: 2000 } as const;

/** What anyone signed in may know of a published show. */
export const showSchema = z.object({
  id: idField,
  code: z.string(),
  name: z.string(),
  venue: z.string(),
  startsAt: timeValue,
  endsAt: timeValue,
  timeZone: z.string(),
  currency: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.number(),
  status: z.enum(['draft', 'live', 'ended']),
  floorPlan: imageSchema.nullable(),
});
export type Show = z.infer<typeof showSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const radiusRange = `Enter ${FENCE_RADIUS_M.min} to ${FENCE_RADIUS_M.max} metres`;

export const showSettingsSchema = z
  .object({
    name: requiredText(80, 'Enter the name of the show'),
    venue: textField(120).default(''),
    startsAt: timeField,
    endsAt: timeField,
    timeZone: textField(64).refine(isTimeZone, 'Enter a time zone such as America/Chicago'),
    currency: textField(3)
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Enter a currency code such as USD')
      .default('USD'),
    ...positionSchema.shape,
    radiusM: z.int(radiusRange).min(FENCE_RADIUS_M.min, radiusRange).max(FENCE_RADIUS_M.max, radiusRange),
    status: z.enum(['draft', 'live']).default('draft'),
    passwordlessFrom: timeField.nullish(),
    passwordlessTo: timeField.nullish(),
    vendorPasscode: requiredText(64, 'Enter a passcode').nullish(),
  })
  .refine((show) => show.endsAt > show.startsAt, { path: ['endsAt'], error: 'The show must end after it starts' });
export type ShowSettings = z.infer<typeof showSettingsSchema>;

export const showRoutes = {
  list: route({
    method: 'GET',
    path: '/shows',
    summary: 'Live and upcoming shows, by date',
    reply: z.object({ shows: z.array(showSchema) }),
  }),
  create: route({
    method: 'POST',
    path: '/shows',
    summary: 'Create a show',
    body: showSettingsSchema,
    reply: z.object({ id: idField, code: z.string() }),
  }),
  end: route({ method: 'POST', path: '/shows/:id/end', summary: 'End a show', params: idParams, reply: emptyReply }),
};

export const showRefusals = {
  SHOW_ENDED: [409, 'This show has ended'],
} as const satisfies RefusalTable;
