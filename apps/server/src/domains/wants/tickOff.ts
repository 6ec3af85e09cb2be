import { anyPrintingKey, askKey, copiesStillWanted, MAX_ASKED_QTY, type Ask } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { changeWants } from './list';
import type { WantRow } from './schema';

export interface Purchase {
  offerId: string;
  /** The want that the offer was for. Left out, it is one that `asked` would satisfy. */
  wantId?: string | null;
  asked?: Ask;
  /** Zero takes the purchase back. */
  qty: number;
}

/** Whether a copy that was bought for `asked` is what the want is after. */
export function satisfies(asked: Ask, want: WantRow): boolean {
  const isCard = want.anyPrinting
    ? anyPrintingKey(want.card) === anyPrintingKey(asked.card)
    : want.card.id === asked.card.id && !asked.anyPrinting;
  const leastGrade = asked.grade?.value ?? asked.minGrade ?? 0;
  const isGrade = want.minGrade
    ? leastGrade >= want.minGrade
    : want.rawOrGraded ||
      askKey({ ...asked, card: want.card, anyPrinting: want.anyPrinting, variant: want.variant }) === askKey(want);
  return isCard && isGrade && (!want.variant || want.variant === asked.variant);
}

function wantFor({ offerId, wantId, asked }: Purchase, list: WantRow[]): WantRow | undefined {
  if (wantId || !asked) return list.find(({ id }) => id === wantId);
  const open = list.filter((want) => copiesStillWanted(want) > 0 && satisfies(asked, want));
  return list.find(({ bought }) => offerId in bought) ?? open.find((want) => askKey(want) === askKey(asked)) ?? open[0];
}

/** Counts bought copies toward a collector's wants. An offer counts once, however often and by whom it is reported. */
export function tickOffBought(transaction: Transaction, collectorId: string, purchases: Purchase[]): Promise<void> {
  return changeWants(transaction, collectorId, (stored) => {
    const list = structuredClone(stored);
    const changed = new Set<WantRow>();
    for (const purchase of purchases) {
      const want = wantFor(purchase, list);
      const more = purchase.qty - (want?.bought[purchase.offerId] ?? 0);
      if (!want || more === 0) continue;
      want.got = Math.min(Math.max(0, want.got + more), MAX_ASKED_QTY);
      // No want takes more purchases than this to tick off, and a client can report any number.
      const earlier = Object.entries(want.bought).slice(-MAX_ASKED_QTY);
      want.bought = { ...Object.fromEntries(earlier), [purchase.offerId]: purchase.qty };
      changed.add(want);
    }
    return [...changed];
  });
}
