import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emailField, emptyReply, idField, idParams, requiredText, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { splitTables } from '../rules/tableLabels';
import { TABLE_LIMITS, tableRefSchema } from './floor';

export const MAX_ROSTER_ROWS = 5000;
export const ROSTER_LIMITS = { fileBytes: 1_000_000, waiting: 1000 } as const;

export const entryStatusSchema = z.enum(['listed', 'pending', 'approved', 'denied']);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

const businessNameField = requiredText(80, 'Enter the business name');

export const rosterRowSchema = z.object({
  email: emailField,
  businessName: businessNameField,
  table: textField(TABLE_LIMITS.labelLength).nullish(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

/** One vendor as an organizer writes them down, in a form or on a line of a sheet. */
export const vendorDetailsSchema = z.object({
  email: emailField,
  businessName: businessNameField,
  tables: textField(2500)
    .refine(
      (text) => splitTables(text).length <= TABLE_LIMITS.perVendor,
      `Give at most ${TABLE_LIMITS.perVendor} tables`,
    )
    .refine(
      (text) => splitTables(text).every((label) => label.length <= TABLE_LIMITS.labelLength),
      `Use at most ${TABLE_LIMITS.labelLength} characters for a table, with commas between tables`,
    ),
});
export type VendorDetails = z.infer<typeof vendorDetailsSchema>;

/** Tables that are left out stay as they are. */
export const vendorChangesSchema = vendorDetailsSchema.partial({ tables: true });
export type VendorChanges = z.infer<typeof vendorChangesSchema>;

export function toRosterRows({ tables, ...vendor }: VendorDetails): RosterRow[] {
  const labels = splitTables(tables);
  return labels.length > 0 ? labels.map((table) => ({ ...vendor, table })) : [vendor];
}

const entrySchema = z.object({
  businessName: z.string(),
  status: entryStatusSchema,
  /** They have asked for approval and have no answer yet. */
  waiting: z.boolean(),
  tables: z.array(tableRefSchema),
});

export const rosterEntrySchema = entrySchema.extend({
  id: idField,
  email: z.string(),
  /** Null until the person with that email first tries to enter. */
  userId: idField.nullable(),
  /** They are at the show as a vendor now. */
  present: z.boolean(),
  /** The organizer has removed them from the show, which keeps them out whatever their status. */
  removed: z.boolean(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const ownEntrySchema = entrySchema.extend({ showId: idField });
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const lineNotesSchema = z.array(z.object({ line: z.number(), message: z.string() }));

export const rosterPreviewSchema = z.object({
  vendors: z.array(z.object({ email: z.string(), businessName: z.string(), table: z.string().nullish() })),
  /** Lines that are skipped. */
  errors: lineNotesSchema,
  /** Lines that share a table with another vendor, or leave a vendor without theirs. */
  warnings: lineNotesSchema,
});
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export const approvalRequestSchema = z.object({ businessName: businessNameField });

const rosterSchema = z.object({ vendors: z.array(rosterEntrySchema) });
const entryParams = idParams.extend({ entryId: idField });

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
    body: z.object({
      vendors: z.array(rosterRowSchema).max(MAX_ROSTER_ROWS, `Send at most ${MAX_ROSTER_ROWS} rows`),
      /** A vendor who is given tables here, or a `table` of null, gives up those that they had. */
      replaceTables: z.boolean().optional(),
    }),
    reply: rosterSchema,
  }),
  preview: route({
    method: 'POST',
    path: '/shows/:id/roster-previews',
    summary: 'Read a roster CSV (email, business, table) into rows to list, changing nothing',
    params: idParams,
    upload: { maxBytes: ROSTER_LIMITS.fileBytes },
    reply: rosterPreviewSchema,
  }),
  edit: route({
    method: 'PUT',
    path: '/shows/:id/roster/:entryId',
    summary: "Change a vendor's email, business name and tables",
    params: entryParams,
    body: vendorChangesSchema,
    reply: emptyReply,
  }),
  decide: route({
    method: 'PUT',
    path: '/shows/:id/roster/:entryId/status',
    summary: 'Approve or deny a vendor',
    params: entryParams,
    body: z.object({ status: entryStatusSchema.extract(['approved', 'denied']) }),
    reply: emptyReply,
  }),
  remove: route({
    method: 'DELETE',
    path: '/shows/:id/roster/:entryId',
    summary: 'Take a vendor off the list; one who has entered stays on it as denied',
    params: entryParams,
    reply: emptyReply,
  }),
  mine: route({
    method: 'GET',
    path: '/me/vendor-entries',
    summary: "The caller's vendor entries at live and upcoming shows",
    reply: z.object({ entries: z.array(ownEntrySchema) }),
  }),
  request: route({
    method: 'POST',
    path: '/shows/:id/approval-requests',
    summary: 'Ask the organizer for approval as a vendor, or correct the business name on a waiting request',
    params: idParams,
    body: approvalRequestSchema,
    reply: emptyReply,
  }),
  cancelRequest: route({
    method: 'DELETE',
    path: '/shows/:id/approval-requests',
    summary: 'Take back a request for approval that is still waiting',
    params: idParams,
    reply: emptyReply,
  }),
};

export const rosterRefusals = {
  PASSCODE_REQUIRED: [403, 'Enter the vendor passcode, or ask the organizer for approval'],
  APPROVAL_PENDING: [403, 'The organizer has your request. You get in as soon as they approve it'],
  ENTRY_DENIED: [403, 'The organizer has declined your entry as a vendor'],
  ROSTER_FULL: [409, `A show can list at most ${MAX_ROSTER_ROWS} vendors`],
  BAD_ROSTER_FILE: [400, 'Choose a CSV with the columns email, business and table'],
} as const satisfies RefusalTable;
