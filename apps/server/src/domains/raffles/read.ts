import type { AttendeeRaffle, ManagedRaffle } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { requireAttendance, requireOwnShow } from '../shows';
import { findEnteredRaffles, findRafflesWithEntries, findStartedRaffles } from './queries';

export const noSuchRaffle = (): Refusal => new Refusal('NOT_FOUND', "We couldn't find that raffle");

export async function listRaffles({ db }: Context, actor: Actor, showId: string): Promise<AttendeeRaffle[]> {
  await requireAttendance(db, actor.id, showId);
  const started = await findStartedRaffles(db, showId);
  const [own] = started.length > 0 ? await findEnteredRaffles(db, actor.id) : [];
  return started.map((raffle) => ({ ...raffle, entered: own?.raffleIds.includes(raffle.id) ?? false }));
}

export async function listManagedRaffles({ db }: Context, actor: Actor, showId: string): Promise<ManagedRaffle[]> {
  await requireOwnShow(db, actor, showId);
  return findRafflesWithEntries(db, showId);
}
