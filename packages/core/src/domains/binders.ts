import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { clientId, emptyReply, idField, idParams, requiredText } from '../protocol/fields';
import { route } from '../protocol/route';
import { tableLabelField } from './floor';

export const MAX_BINDERS = 500;

/** `table` is a label, and null once that table has been deleted. */
export const binderSchema = z.object({
  id: idField,
  title: z.string(),
  region: z.string(),
  table: z.string().nullable(),
});
export type Binder = z.infer<typeof binderSchema>;

export const binderDraftSchema = z.object({
  title: requiredText(80, 'Enter a title'),
  region: requiredText(40, 'Enter a region'),
  table: tableLabelField,
});
export type BinderDraft = z.infer<typeof binderDraftSchema>;

const binderParams = idParams.extend({ binderId: idField });

export const binderRoutes = {
  list: route({
    method: 'GET',
    path: '/shows/:id/binders',
    summary: "A show's binders, for its organizer",
    params: idParams,
    reply: z.object({ binders: z.array(binderSchema) }),
  }),
  add: route({
    method: 'POST',
    path: '/shows/:id/binders',
    summary: 'Add a binder at a table',
    params: idParams,
    body: binderDraftSchema.safeExtend(clientId),
    reply: z.object({ id: idField }),
  }),
  change: route({
    method: 'PUT',
    path: '/shows/:id/binders/:binderId',
    summary: 'Change a binder. Fields left out stay as they are',
    params: binderParams,
    body: binderDraftSchema.partial(),
    reply: emptyReply,
  }),
  remove: route({
    method: 'DELETE',
    path: '/shows/:id/binders/:binderId',
    summary: 'Delete a binder',
    params: binderParams,
    reply: emptyReply,
  }),
};

export const binderRefusals = {
  TOO_MANY_BINDERS: [409, `A show can have up to ${MAX_BINDERS} binders`],
} as const satisfies RefusalTable;
