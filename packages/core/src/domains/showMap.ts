import * as z from 'zod';

import { idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';
import { binderSchema } from './binders';
import { wantedCardSchema } from './buylists';
import { boothSchema, floorSchema } from './floor';
import { reputationSchema } from './xp';

const mapVendorSchema = boothSchema.extend({
  id: idField,
  reputation: reputationSchema,
  /** Their buylist, without its empty slots. */
  wanted: z.array(wantedCardSchema),
});
export type MapVendor = z.infer<typeof mapVendorSchema>;

const showMapSchema = floorSchema.extend({ vendors: z.array(mapVendorSchema), binders: z.array(binderSchema) });
export type ShowMap = z.infer<typeof showMapSchema>;

export const showMapRoutes = {
  read: route({
    method: 'GET',
    path: '/shows/:id/map',
    summary: 'Tables, attending vendors, most-wanted lists and binders, for anyone at the show. Takes If-None-Match',
    params: idParams,
    reply: showMapSchema,
  }),
};
