import { hasOrganizerPortal, type Me, type Message } from '@card-show/core';

import type { Destination } from '../../lib/routes';

/** The screen on which a person can act on a message. Some need only be read. */
export function destinationOf({ kind, showId }: Message, me: Me): Destination | undefined {
  const isThere = me.attendance?.show.id === showId;
  switch (kind) {
    case 'raffle':
      return isThere ? { screen: 'ForYou', params: { sheet: 'raffle' } } : undefined;
    case 'rating':
      return { screen: 'Deals', params: { list: 'received' } };
    case 'missing-copy':
      return { screen: 'Inventory' };
    case 'entry':
      return { screen: 'Vendor' };
    case 'review':
      return showId ? { screen: 'OrganizerShow', params: { showId, tab: 'vendors' } } : { screen: 'Admin' };
    case 'platform':
      return hasOrganizerPortal(me) ? { screen: 'Organizer' } : undefined;
    case 'organizer':
    case 'on-my-way':
      return undefined;
  }
}
