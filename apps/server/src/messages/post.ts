import type { Message } from '@card-show/core';

import { only } from '../db/columns';
import type { Work } from '../lib/context';
import { expectedVendorIds } from './audience';
import { messages } from './schema';

export type Recipients = { user: string } | { vendors: string } | { show: string };

/** `fromId` is who wrote it or whom it names, so that it goes when their account does. */
type Content = Omit<Message, 'id' | 'seq' | 'sentAt'> & { id?: string; fromId?: string };

const { id, seq, showId, kind, title, body, sentAt } = messages;
export const messageColumns = { id, seq, showId, kind, title, body, sentAt };

/** Puts a message in its recipients' inboxes, and notifies those who are connected. */
export async function postMessage({ tx, now, events }: Work, to: Recipients, content: Content): Promise<Message> {
  const audience = 'user' in to ? 'user' : 'vendors' in to ? 'vendors' : 'everyone';
  const message = only(
    await tx
      .insert(messages)
      .values({ ...content, audience, toId: 'user' in to ? to.user : null, sentAt: now })
      .returning(messageColumns),
  );
  const isAnnouncement = audience !== 'user' && content.kind === 'organizer';
  const expected = isAnnouncement && content.showId ? await expectedVendorIds(tx, content.showId) : [];
  events.emit([to, { users: expected }], 'message:new', message);
  return message;
}
