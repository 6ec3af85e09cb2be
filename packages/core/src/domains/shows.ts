import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import {
  clientId,
  codeField,
  emailField,
  emptyReply,
  idField,
  idParams,
  paragraphsField,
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
export const MAX_CO_ORGANIZERS = 20;
export const MAX_OPENING_DAYS = 31;

const openingSchema = z.object({ opensAt: timeValue, closesAt: timeValue });
/** One day's opening hours. */
export type Opening = z.infer<typeof openingSchema>;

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
  /** In order. With none, the show is open throughout. */
  hours: z.array(openingSchema).optional(),
});
export type Show = z.infer<typeof showSchema>;

/** A show with what a vendor needs to know at its door. */
export const listedShowSchema = showSchema.extend({
  passwordlessFrom: timeValue.nullable(),
  passwordlessTo: timeValue.nullable(),
  hasPasscode: z.boolean(),
  address: z.string().optional(),
  details: z.string().optional(),
});
export type ListedShow = z.infer<typeof listedShowSchema>;

export const ownShowSchema = listedShowSchema.extend({
  joinUrl: z.string(),
  /** `joinUrl` as a QR code, in a `data:` URL. */
  qrCode: z.string(),
  /** Their emails. */
  coOrganizers: z.array(z.string()),
  /** False for a co-organizer. */
  isOwner: z.boolean(),
});
export type OwnShow = z.infer<typeof ownShowSchema>;

export const showCodeField = codeField('Enter the show ID');
export const passcodeField = requiredText(64, 'Enter the passcode');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const radiusRange = `Enter ${FENCE_RADIUS_M.min} to ${FENCE_RADIUS_M.max} metres`;

export const showFields = z.object({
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
  passwordlessFrom: timeField.nullish(),
  passwordlessTo: timeField.nullish(),
  vendorPasscode: passcodeField.nullish(),
  floorPlanId: idField.nullish(),
  address: textField(200).optional(),
  details: paragraphsField(600).optional(),
  hours: z
    .array(z.object({ opensAt: timeField, closesAt: timeField }))
    .max(MAX_OPENING_DAYS, `Give hours for at most ${MAX_OPENING_DAYS} days`)
    .optional(),
});

export type ShowFields = z.infer<typeof showFields>;

type ShowTimes = Pick<ShowFields, 'startsAt' | 'endsAt' | 'passwordlessFrom' | 'passwordlessTo' | 'hours'>;

/** Opening hours must be in order, and within the show's dates. */
export function faultsInHours({
  startsAt,
  endsAt,
  hours = [],
}: ShowTimes): { path: (string | number)[]; message: string }[] {
  return hours.flatMap(({ opensAt, closesAt }, day) => {
    const fault = (field: keyof Opening, message: string) => ({ path: ['hours', day, field], message });
    if (opensAt < startsAt) return fault('opensAt', 'This is before the show starts');
    if (opensAt < (hours[day - 1]?.closesAt ?? startsAt)) return fault('opensAt', 'The day before is still open then');
    if (closesAt <= opensAt) return fault('closesAt', 'The day must close after it opens');
    return closesAt > endsAt ? fault('closesAt', 'This is after the show ends') : [];
  });
}

export function checkShowTimes(show: ShowTimes, check: z.RefinementCtx): void {
  const { startsAt, endsAt, passwordlessFrom: from, passwordlessTo: to } = show;
  const fault = (field: keyof ShowTimes, message: string): void =>
    check.addIssue({ code: 'custom', path: [field], message });
  if (endsAt <= startsAt) fault('endsAt', 'The show must end after it starts');
  if (to && !from) fault('passwordlessFrom', 'Enter when the window opens');
  if (from && !to) fault('passwordlessTo', 'Enter when the window closes');
  if (from && from >= endsAt && endsAt > startsAt)
    fault('passwordlessFrom', 'The window must open before the show ends');
  else if (from && to && to <= from) fault('passwordlessTo', 'The window must close after it opens');
  for (const issue of faultsInHours(show)) check.addIssue({ code: 'custom', ...issue });
}

export const showTimesSchema = z.custom<ShowTimes>().superRefine(checkShowTimes);

/** What is left out stays as it is. Null clears the window, the passcode or the floor plan. */
export const showChangesSchema = showFields
  .extend({ venue: showFields.shape.venue.unwrap(), currency: showFields.shape.currency.unwrap() })
  .partial();
export type ShowChanges = z.infer<typeof showChangesSchema>;

/** A window with one end given runs from the show's start, or to its end. */
function completeWindow<Times extends ShowTimes>(show: Times): Times {
  const { passwordlessFrom: from, passwordlessTo: to } = show;
  return from || to ? { ...show, passwordlessFrom: from ?? show.startsAt, passwordlessTo: to ?? show.endsAt } : show;
}

export const showSettingsSchema = showFields
  .extend({ status: z.enum(['draft', 'live']).default('draft') })
  .overwrite(completeWindow)
  .superRefine(checkShowTimes);
export type ShowSettings = z.infer<typeof showSettingsSchema>;

export const showCopySchema = showFields.pick({ name: true, startsAt: true, endsAt: true }).superRefine(checkShowTimes);
export type ShowCopy = z.infer<typeof showCopySchema>;

const newShowReply = z.object({ id: idField, code: z.string() });
const showListSchema = z.object({ shows: z.array(listedShowSchema) });

export const showRoutes = {
  list: route({ method: 'GET', path: '/shows', summary: 'Live and upcoming shows, by date', reply: showListSchema }),
  byCode: route({
    method: 'GET',
    path: '/show-codes/:code',
    summary: 'The live or upcoming show with this code',
    params: z.object({ code: showCodeField }),
    reply: listedShowSchema,
  }),
  mine: route({
    method: 'GET',
    path: '/me/shows',
    summary: 'The shows that the caller organizes, latest first',
    reply: showListSchema,
  }),
  create: route({
    method: 'POST',
    path: '/shows',
    summary: 'Create a show',
    body: showSettingsSchema.safeExtend(clientId),
    reply: newShowReply,
  }),
  copy: route({
    method: 'POST',
    path: '/shows/:id/copies',
    summary: "Make a draft with this show's venue, plan, tables, roster and binders",
    params: idParams,
    body: showCopySchema.safeExtend(clientId),
    reply: newShowReply,
  }),
  nameCoOrganizers: route({
    method: 'PUT',
    path: '/shows/:id/organizers',
    summary: "Replace the list of a show's co-organizers",
    params: idParams,
    body: z.object({
      emails: z.array(emailField).max(MAX_CO_ORGANIZERS, `Name at most ${MAX_CO_ORGANIZERS} co-organizers`),
    }),
    reply: emptyReply,
  }),
  read: route({
    method: 'GET',
    path: '/shows/:id',
    summary: "A show's settings and join link, for its organizer",
    params: idParams,
    reply: ownShowSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/shows/:id',
    summary: "Change a show's settings. Those left out stay as they are",
    params: idParams,
    body: showChangesSchema,
    reply: emptyReply,
  }),
  publish: route({
    method: 'POST',
    path: '/shows/:id/publish',
    summary: 'Publish a draft',
    params: idParams,
    reply: emptyReply,
  }),
  poster: route({
    method: 'GET',
    path: '/shows/:id/poster',
    summary: "A page to print, with a published show's code and QR link",
    public: true,
    params: idParams,
  }),
  end: route({ method: 'POST', path: '/shows/:id/end', summary: 'End a show', params: idParams, reply: emptyReply }),
  reopen: route({
    method: 'POST',
    path: '/shows/:id/reopen',
    summary: 'Reopen an ended show, until its own end time',
    params: idParams,
    reply: emptyReply,
  }),
};

export const showRefusals = {
  SHOW_ENDED: [409, 'This show has ended'],
  SHOW_NOT_READY: [409, 'Finish the show settings first'],
} as const satisfies RefusalTable;
