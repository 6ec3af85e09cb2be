import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField, positionSchema, requiredText, textField } from '../protocol/fields';
import { tableRefSchema } from './floor';
import { showSchema } from './shows';

export const showRoleSchema = z.enum(['collector', 'vendor']);
export type ShowRole = z.infer<typeof showRoleSchema>;

/** The one show that a person is at. */
export const attendanceSchema = z.object({
  show: showSchema,
  roles: z.array(showRoleSchema),
  /** Set while they attend as a vendor. */
  booth: z.object({ businessName: z.string(), tables: z.array(tableRefSchema) }).nullable(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const showCodeField = requiredText(32, 'Enter the show ID').toUpperCase();

export const attendanceCommands = {
  'show:join': {
    payload: z.object({
      code: showCodeField,
      role: showRoleSchema,
      position: positionSchema.nullish(),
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
} as const satisfies RefusalTable;
