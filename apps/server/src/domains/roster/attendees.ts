import type { attendeeRoutes, RouteReply } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { countAttending, requireOwnShow } from '../shows';
import { findAttendees, type AttendeeSearch } from './queries/attendees';
import { countWaiting } from './queries/entries';

export async function listAttendees(
  { db }: Context,
  actor: Actor,
  showId: string,
  search: AttendeeSearch,
): Promise<RouteReply<typeof attendeeRoutes.list>> {
  await requireOwnShow(db, actor, showId);
  return findAttendees(db, showId, search);
}

export async function countHeads(
  { db }: Context,
  actor: Actor,
  showId: string,
): Promise<RouteReply<typeof attendeeRoutes.count>> {
  await requireOwnShow(db, actor, showId);
  return {
    vendors: await countAttending(db, showId, 'vendor'),
    collectors: await countAttending(db, showId, 'collector'),
    waiting: await countWaiting(db, showId),
  };
}
