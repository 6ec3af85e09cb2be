import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, timeValue } from '../protocol/fields';

export const messageKindSchema = z.enum(['organizer', 'raffle', 'on-my-way', 'entry', 'platform']);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageSchema = z.object({
  id: idField,
  showId: idField.nullable(),
  kind: messageKindSchema,
  title: z.string(),
  body: z.string(),
  sentAt: timeValue,
});
export type Message = z.infer<typeof messageSchema>;

export interface MessageEvents {
  'message:new': Message;
}

export const messageRefusals = {} as const satisfies RefusalTable;
