import * as z from 'zod';

import { idField } from '../protocol/fields';
import { route } from '../protocol/route';

/** How many are listed, and can be confirmed at once. */
export const MISSING_COPIES_LISTED = 500;

const missingSchema = z.object({ itemIds: z.array(idField).max(MISSING_COPIES_LISTED) });

/** A copy is missing once a deal has ended with "card was not there". It is then not offered automatically. */
export const missingCopyRoutes = {
  list: route({
    method: 'GET',
    path: '/inventory/missing',
    summary: "The caller's stock items that somebody came for and did not find, latest first",
    reply: missingSchema,
  }),
  confirm: route({
    method: 'POST',
    path: '/inventory/missing/confirm',
    summary: 'Say that these items are at the table after all. Replies with those still missing',
    body: missingSchema,
    reply: missingSchema,
  }),
};
