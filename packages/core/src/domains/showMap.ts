import * as z from 'zod';

import { idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';
import { binderSchema } from './binders';
import { wantedCardSchema } from './buylists';
import { boothSchema, floorSchema } from './floor';
import { sellsValue } from './wares';
import { reputationSchema, trackRecordSchema } from './xp';

const mapVendorSchema = boothSchema.extend({
  /** Their user id, or their roster entry's while they are absent. */
  id: idField,
  /** They are on the roster but not in the show, so they get no pings. Their reputation and buylist are left out. */
  absent: z.boolean().optional(),
  sells: sellsValue.optional(),
  reputation: reputationSchema.nullable(),
  /** Their buylist, without its empty slots. */
  wanted: z.array(wantedCardSchema),
});
export type MapVendor = z.infer<typeof mapVendorSchema>;

const showMapSchema = floorSchema.extend({ vendors: z.array(mapVendorSchema), binders: z.array(binderSchema) });
export type ShowMap = z.infer<typeof showMapSchema>;

const directorySchema = z.object({
  vendors: z.array(boothSchema.extend({ sells: sellsValue, answering: z.boolean() })),
});
export type Directory = z.infer<typeof directorySchema>;

const vendorPageSchema = mapVendorSchema.extend({ ...trackRecordSchema.shape, xp: z.number() });
export type VendorPage = z.infer<typeof vendorPageSchema>;

export const showMapRoutes = {
  read: route({
    method: 'GET',
    path: '/shows/:id/map',
    summary: 'Tables, vendors, most-wanted lists and binders, for anyone at the show. Takes If-None-Match',
    params: idParams,
    reply: showMapSchema,
  }),
  directory: route({
    method: 'GET',
    path: '/shows/:id/vendors',
    summary: 'Every listed and approved vendor, and whether they answer pings, for anyone at the show',
    params: idParams,
    reply: directorySchema,
  }),
  vendor: route({
    method: 'GET',
    path: '/shows/:id/vendors/:vendorId',
    summary: "A vendor's title, ratings, tables and most-wanted cards, for anyone at the show",
    params: idParams.extend({ vendorId: idField }),
    reply: vendorPageSchema,
  }),
};
