import { HOUR, type Card, type DescribedCard, type FoundCard } from '@card-show/core';

import { spendAttempt } from '../../db/throttle';
import type { Actor, Context } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { requireShowAccess } from './access';
import { derivedId } from '../catalog';
import { insertDescribedCard } from './queries';

export const DESCRIBE_ALLOWANCE = { limit: 200, windowMs: HOUR };

export const describedId = (userId: string, card: Pick<Card, 'category' | 'name' | 'set' | 'number'>): string =>
  derivedId(['described', userId, card.category, card.name, card.set, card.number]);

/** Describing the same card twice gives the same id, so a repeated request adds nothing. */
export async function describeCard(ctx: Context, actor: Actor, description: DescribedCard): Promise<FoundCard> {
  if (description.showId) await requireShowAccess(ctx, actor, description.showId);
  if (!(await spendAttempt(ctx, `describe:${actor.id}`, DESCRIBE_ALLOWANCE))) throw new Refusal('TOO_MANY_DESCRIBED');

  const { category, name } = description;
  const set = description.set || null;
  const number = description.number || null;
  const id = describedId(actor.id, { category, name, set, number });
  const unstated = { nameEn: null, setCode: null, setSize: null, rarity: null, language: null, year: null };
  const card = { ...unstated, id, category, name, set, number };
  await insertDescribedCard(ctx.db, actor.id, card);
  return { ...card, variants: [] };
}
