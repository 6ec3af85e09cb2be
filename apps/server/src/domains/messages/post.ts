import { randomUUID } from 'node:crypto';

import type { Message } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { findExpectedVendorIds } from './queries/audience';
import { insertMessage } from './queries/messages';

export type Recipients = { user: string } | { vendors: string } | { show: string };

/** `fromId` is who wrote it or whom it names, so that it goes when their account does. */
type Content = Omit<Message, 'id' | 'seq' | 'sentAt'> & { id?: string; fromId?: string };

/** Puts a message in its recipients' inboxes, and notifies those who are connected. */
export async function postMessage(
  { tx, now, events }: Transaction,
  to: Recipients,
  content: Content,
): Promise<Message> {
  const audience = 'user' in to ? 'user' : 'vendors' in to ? 'vendors' : 'everyone';
  const toId = 'user' in to ? to.user : null;
  const { id = randomUUID(), fromId = null } = content;
  const message = await insertMessage(tx, { ...content, id, fromId, audience, toId, sentAt: now });
  const isAnnouncement = audience !== 'user' && content.kind === 'organizer';
  const expected = isAnnouncement && content.showId ? await findExpectedVendorIds(tx, content.showId) : [];
  events.emit([to, { users: expected }], 'message:new', message);
  return message;
}
