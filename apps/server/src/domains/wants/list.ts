import type { Card, Want } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { lockPeople } from '../auth';
import { findCard } from '../search';
import { currentAttendance } from '../shows';
import { findWants, writeWants } from './queries';
import type { WantRow } from './schema';

export async function readWants({ db, catalog }: Context, actor: Actor): Promise<Want[]> {
  return (await findWants(db, actor.id)).map(({ collectorId, position, bought, card, ...want }) => ({
    ...want,
    cardId: card.id,
    card: { ...card, variants: catalog.card(card.id)?.variants ?? [] },
  }));
}

/** Stores the rows that `change` returns, which is given the list as it stands. */
export async function changeWants(
  { tx, events }: Transaction,
  collectorId: string,
  change: (list: WantRow[]) => WantRow[],
): Promise<void> {
  await lockPeople(tx, collectorId);
  const changed = change(await findWants(tx, collectorId));
  if (changed.length === 0) return;
  await writeWants(tx, changed);
  events.changed('wants', collectorId);
}

/** The catalogue's cards, those that the person described, and those in stock at the show that they attend. */
export async function findCardsFor(ctx: Context, { id: userId }: Actor, cardIds: string[]): Promise<Card[]> {
  const showId = (await currentAttendance(ctx.db, userId))?.showId;
  const cards: Card[] = [];
  for (const cardId of cardIds) cards.push(await findCard(ctx, { userId, showId, cardId }));
  return cards;
}
