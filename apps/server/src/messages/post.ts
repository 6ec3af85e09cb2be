import type { Message } from '@card-show/core';

import { only } from '../db/columns';
import type { Work } from '../lib/context';
import { messages } from './schema';

export type Recipients = { user: string } | { vendors: string } | { show: string };

/** Puts a message in its recipients' inboxes, and notifies those who are connected. */
export async function postMessage(
  { tx, now, events }: Work,
  to: Recipients,
  content: Omit<Message, 'id' | 'sentAt'> & { fromId?: string },
): Promise<Message> {
  const audience = 'user' in to ? 'user' : 'vendors' in to ? 'vendors' : 'everyone';
  const { id, showId, kind, title, body, sentAt } = only(
    await tx
      .insert(messages)
      .values({ ...content, audience, toId: 'user' in to ? to.user : null, sentAt: now })
      .returning(),
  );
  const message = { id, showId, kind, title, body, sentAt };
  events.emit(to, 'message:new', message);
  return message;
}
