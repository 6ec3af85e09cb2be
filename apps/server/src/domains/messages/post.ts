import { randomUUID } from 'node:crypto';

import type { Message } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { expectedVendorIds } from './audience';
import { messages } from './schema';

export type Recipients = { user: string } | { vendors: string } | { show: string };

/** `fromId` is who wrote it or whom it names, so that it goes when their account does. */
type Content = Omit<Message, 'id' | 'seq' | 'sentAt'> & { id?: string; fromId?: string };

const { id, seq, showId, kind, title, body, sentAt } = messages;
export const messageColumns = { id, seq, showId, kind, title, body, sentAt };

const { placeholder } = sql;

const addMessage = oncePer((db: Db) =>
  db
    .insert(messages)
    .values({
      id: placeholder('id'),
      showId: placeholder('showId'),
      fromId: placeholder('fromId'),
      audience: placeholder('audience'),
      toId: placeholder('toId'),
      kind: placeholder('kind'),
      title: placeholder('title'),
      body: placeholder('body'),
      sentAt: placeholder('now'),
    })
    .returning(messageColumns)
    .prepare('add_message'),
);

/** Puts a message in its recipients' inboxes, and notifies those who are connected. */
export async function postMessage(
  { tx, now, events }: Transaction,
  to: Recipients,
  content: Content,
): Promise<Message> {
  const audience = 'user' in to ? 'user' : 'vendors' in to ? 'vendors' : 'everyone';
  const toId = 'user' in to ? to.user : null;
  const { id = randomUUID(), fromId = null } = content;
  const message = only(await addMessage(tx).execute({ ...content, id, fromId, audience, toId, now }));
  const isAnnouncement = audience !== 'user' && content.kind === 'organizer';
  const expected = isAnnouncement && content.showId ? await expectedVendorIds(tx, content.showId) : [];
  events.emit([to, { users: expected }], 'message:new', message);
  return message;
}
