import { randomUUID } from 'node:crypto';

import {
  askKey,
  copiesStillWanted,
  MAX_ASKED_QTY,
  termsOf,
  WANT_RULES,
  type AskTerms,
  type Card,
  type Want,
  type WantDraft,
} from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { groupBy } from '../../lib/lists';
import { Refusal } from '../../lib/refusal';
import { changeWants, findCardsFor, readWants } from './list';
import type { WantRow } from './schema';

type Added = AskTerms & Pick<WantRow, 'card' | 'maxPrice'>;

/** A deck and its sideboard may name one card twice. */
function sumRepeats(added: Added[]): Added[] {
  const groups = groupBy(added, (want) => [askKey(want), want.condition, want.maxPrice].join());
  return [...groups.values()].map((same) => {
    const total = same.reduce((sum, { qty }) => sum + qty, 0);
    return { ...same[0], qty: Math.min(total, MAX_ASKED_QTY) };
  });
}

/** It keeps the limits that were set for it. If it was ticked off, it is wanted afresh. */
function addedAgain(listed: WantRow, added: Added): WantRow {
  return {
    ...listed,
    qty: added.qty,
    condition: added.condition ?? listed.condition,
    maxPrice: added.maxPrice ?? listed.maxPrice,
    got: copiesStillWanted(listed) > 0 && listed.got < added.qty ? listed.got : 0,
  };
}

function requireRoom(listed: number, fresh: number): void {
  if (listed + fresh <= WANT_RULES.maxCards) return;
  throw new Refusal(
    'TOO_MANY_WANTS',
    `A want list holds up to ${WANT_RULES.maxCards} cards. Yours has ${listed}, and this would add ${fresh}. Remove some first`,
  );
}

/** Adds all of them or none. A repeat changes nothing, so pasting a list again does not double it. */
export async function addWants(ctx: Context, actor: Actor, drafts: WantDraft[]): Promise<Want[]> {
  const cardIds = drafts.map(({ cardId }) => cardId);
  const cards = await findCardsFor(ctx, actor, cardIds);
  const added = sumRepeats(
    drafts.map((draft, at) => ({ ...termsOf(draft), card: cards[at] as Card, maxPrice: draft.maxPrice ?? null })),
  );

  function addTo(list: WantRow[]): WantRow[] {
    const listedByAsk = groupBy(list, askKey);
    const firstPosition = (list.at(-1)?.position ?? 0) + 1;
    const again: WantRow[] = [];
    const fresh: WantRow[] = [];
    for (const want of added) {
      const listed = listedByAsk.get(askKey(want))?.shift();
      const position = firstPosition + fresh.length;
      if (listed) again.push(addedAgain(listed, want));
      else fresh.push({ ...want, id: randomUUID(), collectorId: actor.id, position, got: 0, bought: {} });
    }
    requireRoom(list.length, fresh.length);
    return [...again, ...fresh];
  }
  await ctx.transact((transaction) => changeWants(transaction, actor.id, addTo));
  return readWants(ctx, actor);
}
