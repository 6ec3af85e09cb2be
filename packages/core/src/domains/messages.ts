import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { clientId, emptyReply, idField, idParams, paragraphsField, textField, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';

export const MESSAGE_LIMITS = { characters: 500, perShow: 1000, page: 30, recipientsFound: 20 } as const;

/** `review` asks an admin or an organizer for a decision, and `platform` tells a person what was decided. */
export const messageKindSchema = z.enum([
  'organizer',
  'raffle',
  'on-my-way',
  'rating',
  'missing-copy',
  'entry',
  'platform',
  'review',
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageSchema = z.object({
  id: idField,
  /** Higher for later messages. Pages and read marks count by it. */
  seq: z.number(),
  showId: idField.nullable(),
  kind: messageKindSchema,
  title: z.string(),
  body: z.string(),
  sentAt: timeValue,
});
export type Message = z.infer<typeof messageSchema>;

const inboxMessageSchema = messageSchema.extend({ read: z.boolean() });
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

const inboxPageSchema = z.object({
  messages: z.array(inboxMessageSchema),
  /** Counts this page and all older ones. */
  unread: z.number(),
  /** The `before` of the next page, or null on the last. */
  next: z.number().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const messageAudienceSchema = z.enum(['everyone', 'vendors', 'user']);
export type MessageAudience = z.infer<typeof messageAudienceSchema>;

export const announcementSchema = z
  .object({
    ...clientId,
    audience: messageAudienceSchema,
    /** For the audience `user`: the id of someone at the show, or of a vendor's roster entry. */
    toId: idField.nullish(),
    body: paragraphsField(MESSAGE_LIMITS.characters).min(1, 'Write a message'),
  })
  .refine(({ audience, toId }) => audience !== 'user' || !!toId, { path: ['toId'], error: 'Choose who gets it' })
  .refine(({ audience, toId }) => audience === 'user' || !toId, {
    path: ['toId'],
    error: 'A broadcast has no single recipient',
  });
export type Announcement = z.infer<typeof announcementSchema>;

const sentMessageSchema = messageSchema.extend({ audience: messageAudienceSchema, toName: z.string().nullable() });
export type SentMessage = z.infer<typeof sentMessageSchema>;

/** Only vendors have an email here. */
const recipientSchema = z.object({ id: idField, name: z.string(), email: z.string().nullable() });
export type Recipient = z.infer<typeof recipientSchema>;

export const messageRoutes = {
  inbox: route({
    method: 'GET',
    path: '/inbox',
    summary: "The caller's messages, newest first",
    query: z.object({ before: z.coerce.number<number>().int().min(1).optional() }),
    reply: inboxPageSchema,
  }),
  markRead: route({
    method: 'POST',
    path: '/inbox/read',
    summary: "Mark the caller's messages read, over a range of `seq`, and for one show if it is named",
    body: z.object({ from: z.int().min(0).default(0), through: z.int().min(0), showId: idField.optional() }),
    reply: emptyReply,
  }),
  send: route({
    method: 'POST',
    path: '/shows/:id/messages',
    summary: 'Message everyone at a show, its vendors, or one person',
    params: idParams,
    body: announcementSchema,
    reply: z.object({ id: idField }),
  }),
  sent: route({
    method: 'GET',
    path: '/shows/:id/messages',
    summary: 'What the organizer has sent, newest first',
    params: idParams,
    reply: z.object({ messages: z.array(sentMessageSchema) }),
  }),
  recipients: route({
    method: 'GET',
    path: '/shows/:id/recipients',
    summary: 'Vendors and attendees whom the organizer can message, by name',
    params: idParams,
    query: z.object({ q: textField(80).default('') }),
    reply: z.object({ recipients: z.array(recipientSchema) }),
  }),
};

export interface MessageEvents {
  'message:new': Message;
}

export const messageRefusals = {
  TOO_MANY_MESSAGES: [409, `A show can have at most ${MESSAGE_LIMITS.perShow} organizer messages`],
} as const satisfies RefusalTable;
