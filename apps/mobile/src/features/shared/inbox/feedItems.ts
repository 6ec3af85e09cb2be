import type { InboxMessage, IsoTime, Me, MessageKind } from '@card-show/core';

import type { IconName } from '../../../components/ui';
import type { Destination } from '../../../lib/routes';
import type { AlertKind } from '../../../services/push/pushService';
import type { Alert } from '../../../store/alerts';
import { destinationOf } from '../../../store/inbox/destination';

/** One line of the inbox: a message from the server, or an alert that this device raised. */
export interface FeedItem {
  id: string;
  icon: IconName;
  title: string;
  body?: string;
  at: IsoTime;
  read: boolean;
  destination?: Destination;
}

const ICONS: Record<MessageKind | AlertKind, IconName> = {
  organizer: 'megaphone-outline',
  raffle: 'ticket-outline',
  'on-my-way': 'walk-outline',
  rating: 'star-outline',
  'missing-copy': 'help-circle-outline',
  entry: 'storefront-outline',
  platform: 'information-circle-outline',
  review: 'clipboard-outline',
  pings: 'radio-outline',
  answers: 'checkmark-circle-outline',
  deals: 'star-outline',
  searches: 'search-outline',
  messages: 'mail-outline',
  raffles: 'ticket-outline',
};

/** Newest first. */
export function feedOf(messages: InboxMessage[], alerts: Alert[], me: Me): FeedItem[] {
  const items = [
    ...messages.map((message) => ({ ...message, at: message.sentAt, destination: destinationOf(message, me) })),
    ...alerts,
  ];
  return items.map((item) => ({ ...item, icon: ICONS[item.kind] })).sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
