import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emailField, emptyReply, idField, idParams, requiredText, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { sheetChoiceSchema, sheetQuery } from './fileLayout';
import { splitTables } from '../rules/tableLabels';
import { TABLE_LIMITS, tableRefSchema } from './floor';
import { staffMemberSchema } from './staff';
import { sellsField, sellsSchema, sellsValue } from './wares';

export const MAX_ROSTER_ROWS = 5000;
export const ROSTER_LIMITS = { fileBytes: 1_000_000, waiting: 1000 } as const;

export const entryStatusSchema = z.enum(['listed', 'pending', 'approved', 'denied']);
export type EntryStatus = z.infer<typeof entryStatusSchema>;

const businessNameField = requiredText(80, 'Enter the business name');

/** What is left out stays as it is. */
const listingSchema = z.object({
  /** A vendor with none is on the map, and cannot enter. */
  email: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(emailField.nullable())
    .nullish(),
  businessName: businessNameField,
  sells: sellsField.optional(),
  /** These two are for the organizers alone. */
  phone: textField(80).optional(),
  notes: textField(1000).optional(),
});

export const rosterRowSchema = listingSchema.extend({
  table: textField(TABLE_LIMITS.labelLength).nullish(),
  approved: z.boolean().optional(),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

/** One vendor as an organizer writes them down, in a form or on a line of a sheet. */
export const vendorDetailsSchema = listingSchema.extend({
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

export const vendorChangesSchema = vendorDetailsSchema.partial();
export type VendorChanges = z.infer<typeof vendorChangesSchema>;

/** A row for each table, or one that says there is none. Only the first carries the vendor's details. */
export function toRosterRows(vendor: Omit<RosterRow, 'table'>, [first, ...more]: readonly string[]): RosterRow[] {
  const { email, businessName } = vendor;
  return [{ ...vendor, table: first ?? null }, ...more.map((table) => ({ email, businessName, table }))];
}

const entrySchema = z.object({
  businessName: z.string(),
  status: entryStatusSchema,
  /** They have asked for approval and have no answer yet. */
  waiting: z.boolean(),
  tables: z.array(tableRefSchema),
  sells: sellsValue,
});

export const rosterEntrySchema = entrySchema.extend({
  id: idField,
  email: z.string().nullable(),
  phone: z.string(),
  notes: z.string(),
  /** Marked by an organizer, or by entering. Leaving does not undo it. */
  arrived: z.boolean(),
  /** Null until the person with that email first tries to enter. */
  userId: idField.nullable(),
  /** They are at the show as a vendor now. */
  present: z.boolean(),
  /** The organizer has removed them from the show, which keeps them out whatever their status. */
  removed: z.boolean(),
  staff: z.array(staffMemberSchema).optional(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** With `asStaff`, it is the entry of the vendor whose table they work. */
export const ownEntrySchema = entrySchema.extend({ showId: idField, asStaff: z.literal(true).optional() });
export type OwnEntry = z.infer<typeof ownEntrySchema>;

const lineNotesSchema = z.array(z.object({ line: z.number(), message: z.string() }));

export const rosterPreviewSchema = sheetChoiceSchema.extend({
  vendors: z.array(rosterRowSchema.extend({ email: z.string().nullish() })),
  /** Lines that are skipped. */
  errors: lineNotesSchema,
  /** Lines that are listed, and may not do what was meant: a shared table, say. */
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
    summary: 'Read a CSV or XLSX roster into rows to list, changing nothing',
    params: idParams,
    query: sheetQuery.default({}),
    upload: { maxBytes: ROSTER_LIMITS.fileBytes },
    reply: rosterPreviewSchema,
  }),
  export: route({
    method: 'GET',
    path: '/shows/:id/roster.csv',
    summary: 'The listed and approved vendors, as a CSV that imports again',
    params: idParams,
  }),
  markArrived: route({
    method: 'PUT',
    path: '/shows/:id/roster/:entryId/arrived',
    summary: 'Mark a vendor as arrived, or not',
    params: entryParams,
    body: z.object({ arrived: z.boolean() }),
    reply: emptyReply,
  }),
  saySells: route({
    method: 'PUT',
    path: '/shows/:id/sells',
    summary: "Say what the caller's table sells",
    params: idParams,
    body: sellsSchema,
    reply: emptyReply,
  }),
  edit: route({
    method: 'PUT',
    path: '/shows/:id/roster/:entryId',
    summary: "Change a vendor's details and tables. Those left out stay as they are",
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
