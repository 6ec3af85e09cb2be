import type { Deal, OutcomeWord } from '@card-show/core';

import type { Context, Seller, Transaction } from '../context/context';
import { findParty, lockDeal, readDeal, recordOutcome, sideOf, type FullDeal } from '../domains/deals';
import { tickOffBought } from '../domains/wants';
import { Refusal } from '../lib/refusal';
import { setSold } from './sell';

/** Ticks off the wants that the collector says they bought, or puts them back if they take that word back. */
async function followInWantList(transaction: Transaction, { deal, lines }: FullDeal, bought: boolean): Promise<void> {
  if (bought === (deal.collectorSays === 'sold')) return;
  const purchases = lines.map((line) => ({
    offerId: line.offer.id,
    wantId: line.wantId,
    asked: line,
    qty: bought ? line.offer.qty : 0,
  }));
  await tickOffBought(transaction, deal.collectorId, purchases);
}

/** Either side says how a deal went, and can change their word. A sale stands until the vendor undoes it. */
export async function sayOutcome(ctx: Context, seller: Seller, dealId: string, word: OutcomeWord): Promise<Deal> {
  const partyId = await findParty(ctx.db, { dealId }, seller);
  const saysSold = word.outcome === 'sold';
  const deal = await ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const full = await lockDeal(tx, { dealId }, partyId);
    const role = sideOf(full, partyId);
    if (role === 'vendor' && saysSold) return undefined;
    const hasSale = full.lines.some(({ sale }) => sale);
    if (hasSale && !saysSold) throw new Refusal('ALREADY_SOLD');

    await recordOutcome(transaction, full, role, word);
    if (role === 'collector' && !hasSale) await followInWantList(transaction, full, saysSold);
    return readDeal(tx, dealId, partyId, now);
  });
  return deal ?? setSold(ctx, seller, { dealId }, { sold: true, price: word.price });
}
