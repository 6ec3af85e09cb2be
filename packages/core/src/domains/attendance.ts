import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, fixSchema, idField, idParams, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { tableRefSchema } from './floor';
import { showCodeField, showSchema } from './shows';
import { teamSchema } from './staff';
import { sellsValue } from './wares';

export const showRoleSchema = z.enum(['collector', 'vendor']);
export type ShowRole = z.infer<typeof showRoleSchema>;

/** The one show that a person is at. */
export const attendanceSchema = z.object({
  show: showSchema,
  roles: z.array(showRoleSchema),
  /** Set while they attend as a vendor. Staff do so too, and the booth is their vendor's. */
  booth: z
    .object({ businessName: z.string(), tables: z.array(tableRefSchema), sells: sellsValue.optional() })
    .nullable(),
  /** Set where their table has staff, or had. */
  team: teamSchema.optional(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const ATTENDEES_PER_PAGE = 50;

export const attendeeGroupSchema = z.enum(['everyone', 'vendor', 'collector', 'removed']);
export type AttendeeGroup = z.infer<typeof attendeeGroupSchema>;

export const attendeeSchema = z.object({
  userId: idField,
  displayName: z.string(),
  roles: z.array(z.enum([...showRoleSchema.options, 'staff'])),
  /** Set for someone who attends as a vendor, or as a vendor's staff. */
  businessName: z.string().nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

const attendeeParams = idParams.extend({ userId: idField });

export const attendeeRoutes = {
  list: route({
    method: 'GET',
    path: '/shows/:id/attendees',
    summary: 'One page of the people at a show, by name, for its organizer',
    params: idParams,
    query: z.object({
      group: attendeeGroupSchema.default('everyone'),
      q: textField(80).default(''),
      page: z.coerce.number<number>().int().min(1).max(10_000).default(1),
    }),
    reply: z.object({ attendees: z.array(attendeeSchema), total: z.number() }),
  }),
  count: route({
    method: 'GET',
    path: '/shows/:id/headcount',
    summary: 'How many are at a show and how many wait for approval, for its organizer',
    params: idParams,
    reply: z.object({ vendors: z.number(), collectors: z.number(), waiting: z.number() }),
  }),
  remove: route({
    method: 'PUT',
    path: '/shows/:id/removals/:userId',
    summary: 'Take someone out of a show, and keep them out',
    params: attendeeParams,
    reply: emptyReply,
  }),
  readmit: route({
    method: 'DELETE',
    path: '/shows/:id/removals/:userId',
    summary: 'Let someone who was removed join again as a collector',
    params: attendeeParams,
    reply: emptyReply,
  }),
};

export const attendanceCommands = {
  'show:join': {
    payload: z.object({
      code: showCodeField,
      role: showRoleSchema,
      position: fixSchema.nullish(),
      passcode: textField(64).nullish(),
      businessName: textField(80).nullish(),
    }),
    reply: z.object({ showId: idField }),
  },
  'show:leave': { payload: z.object({ showId: idField }), reply: emptyReply },
} satisfies CommandTable;

export interface AttendanceEvents {
  'show:ended': { showId: string };
}

export const attendanceRefusals = {
  NO_LIVE_SHOW: [404, 'No live show with that code'],
  NOT_ATTENDING: [403, 'Join the show first'],
  REMOVED_FROM_SHOW: [403, 'The organizer has removed you from this show'],
} as const satisfies RefusalTable;
