import { isOver } from '@card-show/core';

import type { Actor, Transaction } from '../../context/context';
import type { Db } from '../../db/database';
import { Refusal } from '../../lib/refusal';
import { findProfile } from '../auth';
import { findShow, lockShow } from './queries/shows';
import type { ShowRow } from './schema';

/** Who organizes a show. All news for its organizers goes by this list. */
export const organizersOf = (show: ShowRow): string[] => [show.organizerId, ...show.coOrganizerIds];

export const noSuchShow = (): Refusal => new Refusal('NOT_FOUND', "We couldn't find that show");

export const isOwnerOf = (show: ShowRow, actor: Actor): boolean =>
  show.organizerId === actor.id && actor.roles.includes('organizer');

function requireOrganizer(actor: Actor, show: ShowRow | undefined): ShowRow {
  if (show && (isOwnerOf(show, actor) || show.coOrganizerIds.includes(actor.id))) return show;
  if (!show || show.status === 'draft') throw noSuchShow();
  throw new Refusal('FORBIDDEN', "Only this show's organizer can do that");
}

/** The show, for its owner and co-organizers only. */
export const requireOwnShow = async (db: Db, actor: Actor, showId: string): Promise<ShowRow> =>
  requireOrganizer(actor, await findShow(db, showId));

/** The same, while other changes to the show, and entries to it, wait for this transaction. */
export const lockOwnShow = async (tx: Db, actor: Actor, showId: string): Promise<ShowRow> =>
  requireOrganizer(actor, await lockShow(tx, showId));

/** Locks the organizer's own show for a change, which a show that is over refuses. */
export async function lockShowToChange({ tx, now }: Transaction, actor: Actor, showId: string): Promise<ShowRow> {
  const show = await lockOwnShow(tx, actor, showId);
  if (isOver(show, now)) throw new Refusal('SHOW_ENDED');
  return show;
}

/** A co-organizer must not start a show in the name of someone who can no longer run one. */
export async function requireActiveOwner(db: Db, show: ShowRow): Promise<void> {
  if ((await findProfile(db, show.organizerId)).roles.includes('organizer')) return;
  throw new Refusal('FORBIDDEN', "This show's owner no longer has organizer access");
}
