import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, requiredText } from '../protocol/fields';
import { route } from '../protocol/route';
import { imageSchema } from './images';
import { showSchema } from './shows';

export const TABLE_LIMITS = { perShow: 5000, perVendor: 100, perRequest: 1000, perRow: 100, labelLength: 20 } as const;

export const tableRefSchema = z.object({ id: idField, label: z.string() });
export type TableRef = z.infer<typeof tableRefSchema>;

/** `x` and `y` run from 0 to 1 across and down the plan, and are null until the table is placed. */
export const tableSchema = tableRefSchema.extend({ x: z.number().nullable(), y: z.number().nullable() });
export type Table = z.infer<typeof tableSchema>;

export const floorSchema = z.object({ floorPlan: imageSchema.nullable(), tables: z.array(tableSchema) });
export type Floor = z.infer<typeof floorSchema>;

/** A business and the labels of its tables. */
export const boothSchema = z.object({ businessName: z.string(), tables: z.array(z.string()) });
export type Booth = z.infer<typeof boothSchema>;

export const tableLabelField = requiredText(TABLE_LIMITS.labelLength, 'Enter a table label');

// Four decimals are finer than a pixel of the largest plan.
const coordinate = z
  .number()
  .min(0)
  .max(1)
  .overwrite((value) => Math.round(value * 10_000) / 10_000);

const planPointSchema = z.object({ x: coordinate, y: coordinate });
export type PlanPoint = z.infer<typeof planPointSchema>;

const placementSchema = z.object({ label: tableLabelField, at: planPointSchema.nullable() });
export type Placement = z.infer<typeof placementSchema>;

export const tableLabelSchema = z.object({ label: tableLabelField });

const rowLength = `Enter 2 to ${TABLE_LIMITS.perRow}`;

export const tableRowSchema = z.object({
  label: tableLabelField.regex(/\d$/, 'End it with a number, such as A1'),
  count: z.coerce.number<string>(rowLength).int(rowLength).min(2, rowLength).max(TABLE_LIMITS.perRow, rowLength),
});

const layoutSchema = floorSchema.extend({
  /** Listed and approved vendors, whether or not they have arrived. */
  vendors: z.array(boothSchema.extend({ entryId: idField, email: z.string().nullable() })),
});
export type Layout = z.infer<typeof layoutSchema>;

const sharedTablesSchema = floorSchema.extend({
  show: showSchema.pick({ name: true, venue: true, startsAt: true, timeZone: true, status: true }),
  vendors: z.array(boothSchema),
});
export type SharedTables = z.infer<typeof sharedTablesSchema>;

const tableParams = idParams.extend({ tableId: idField });
const holderParams = tableParams.extend({ entryId: idField });
const tokenParams = z.object({ token: requiredText(64, 'That link is not valid') });
const linkReply = z.object({
  token: z.string(),
  url: z.string(),
  /** `url` as a QR code: a PNG file in base64. */
  qrPng: z.string(),
});

export const tableRoutes = {
  layout: route({
    method: 'GET',
    path: '/shows/:id/tables',
    summary: "A show's tables and who holds them, for its organizer",
    params: idParams,
    reply: layoutSchema,
  }),
  place: route({
    method: 'POST',
    path: '/shows/:id/tables',
    summary: 'Put tables on the plan by label, creating those that the show lacks',
    params: idParams,
    body: z.object({ tables: z.array(placementSchema).min(1).max(TABLE_LIMITS.perRequest) }),
    reply: z.object({ tables: z.array(tableSchema.extend({ created: z.boolean() })) }),
  }),
  rename: route({
    method: 'PATCH',
    path: '/shows/:id/tables/:tableId',
    summary: 'Rename a table',
    params: tableParams,
    body: tableLabelSchema,
    reply: emptyReply,
  }),
  remove: route({
    method: 'POST',
    path: '/shows/:id/tables/remove',
    summary: 'Delete tables',
    params: idParams,
    body: z.object({ tableIds: z.array(idField).min(1).max(TABLE_LIMITS.perRequest) }),
    reply: emptyReply,
  }),
  assign: route({
    method: 'PUT',
    path: '/shows/:id/tables/:tableId/vendors/:entryId',
    summary: 'Give a vendor a table',
    params: holderParams,
    reply: emptyReply,
  }),
  unassign: route({
    method: 'DELETE',
    path: '/shows/:id/tables/:tableId/vendors/:entryId',
    summary: 'Take a table from a vendor',
    params: holderParams,
    reply: emptyReply,
  }),
};

export const tableLinkRoutes = {
  read: route({
    method: 'GET',
    path: '/shows/:id/table-link',
    summary: "The show's table share link, for its organizer",
    params: idParams,
    reply: linkReply,
  }),
  replace: route({
    method: 'POST',
    path: '/shows/:id/table-link',
    summary: 'Replace the share link, so that the old one stops working',
    params: idParams,
    reply: linkReply,
  }),
  open: route({
    method: 'GET',
    path: '/table-links/:token',
    summary: 'Business names and tables, for anyone who has the link',
    public: true,
    params: tokenParams,
    reply: sharedTablesSchema,
  }),
  mine: route({
    method: 'GET',
    path: '/table-links/:token/mine',
    summary: "The caller's own tables at the link's show",
    params: tokenParams,
    reply: z.object({ booth: boothSchema.nullable() }),
  }),
};

export const floorRefusals = {
  NO_SUCH_TABLE: [404, 'That table no longer exists'],
  TOO_MANY_TABLES: [409, `A show can have up to ${TABLE_LIMITS.perShow} tables`],
  TOO_MANY_HELD_TABLES: [409, `A vendor can hold up to ${TABLE_LIMITS.perVendor} tables`],
  DEAD_TABLE_LINK: [404, 'This link no longer works. Ask the organizer for the new one'],
} as const satisfies RefusalTable;
