import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emailField, idParams, requiredText, textField } from '../protocol/fields';
import { route } from '../protocol/route';

export const MAX_ROSTER_ROWS = 5000;

export const entryStatusSchema = z.enum(['listed', 'pending', 'approved', 'denied']);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

export const rosterRowSchema = z.object({
  email: emailField,
  businessName: requiredText(80, 'Enter the business name'),
  table: textField(20).nullish(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const rosterSchema = z.object({
  vendors: z.array(z.object({ email: z.string(), businessName: z.string(), status: entryStatusSchema })),
});

export const rosterRoutes = {
  read: route({
    method: 'GET',
    path: '/shows/:id/roster',
    summary: "A show's vendors, for its organizer",
    params: idParams,
    reply: rosterSchema,
  }),
  add: route({
    method: 'POST',
    path: '/shows/:id/roster',
    summary: 'List vendors, creating their tables by label',
    params: idParams,
    body: z.object({ vendors: z.array(rosterRowSchema).max(MAX_ROSTER_ROWS) }),
    reply: rosterSchema,
  }),
};

export const rosterRefusals = {
  PASSCODE_REQUIRED: [403, 'Enter the vendor passcode, or ask the organizer for approval'],
  APPROVAL_PENDING: [403, 'The organizer has your request. You get in as soon as they approve it'],
  ENTRY_DENIED: [403, 'The organizer has declined your entry as a vendor'],
} as const satisfies RefusalTable;
