import { randomUUID } from 'node:crypto';

import { sharePrice, totalPrice, type Deal, type DealSale } from '@card-show/core';

import type { Actor, Context, Transaction } from '../context/context';
import { only } from '../db/columns';
import type { Db } from '../db/database';
import type { Catalog } from '../domains/catalog';
import { linkSale, lockDeal, readDeal, type DealRef, type FullDeal, type FullLine } from '../domains/deals';
import { matchVendor, recordSale, undoSale, updateSalePrice } from '../domains/inventory';
import {
  answerOpenPings,
  applyToOffers,
  copyOf,
  correctOffers,
  findOffers,
  freeCopy,
  saveOffers,
} from '../domains/pings';
import type { OfferRow } from '../domains/pings/schema';
import { tickOffBought } from '../domains/wants';
import { Refusal } from '../lib/refusal';

const offerOf = async (tx: Db, line: FullLine): Promise<OfferRow> => only(await findOffers(tx, [line.offer.id]));

/** Each line's part of the price paid. Unless the vendor says otherwise, they were paid what the collector accepted. */
function pricesPaid(lines: FullLine[], paid: DealSale['price']): (number | null)[] {
  const agreed = lines.map(({ price, offer }) => totalPrice(price ?? offer.price, offer.qty));
  return paid == null ? agreed : sharePrice(paid, agreed);
}

/** An offer made before the stock was imported names no copy. It takes one only where no other could be meant. */
async function offerToSell(tx: Db, catalog: Catalog, line: FullLine): Promise<OfferRow> {
  const offer = await offerOf(tx, line);
  if (offer.itemId) return offer;
  const [match] = await matchVendor({ db: tx, catalog }, offer.vendorId, [line]);
  const [row, another] = match?.rows ?? [];
  return row && !row.uncertain && !another ? { ...offer, ...copyOf(row, offer.qty) } : offer;
}

/** Lowers the stock by the copies on offer, and refuses if one has sold out. */
async function sell(
  transaction: Transaction,
  catalog: Catalog,
  { deal, lines }: FullDeal,
  { soldById, price }: Pick<DealSale, 'price'> & { soldById: string },
): Promise<void> {
  const { vendorId, showId } = deal;
  const prices = pricesPaid(lines, price);
  for (const [at, line] of lines.entries()) {
    const offer = await offerToSell(transaction.tx, catalog, line);
    const sale = { id: randomUUID(), vendorId, soldById, showId, walkUp: false, qty: offer.qty, price: prices[at] };
    await recordSale(transaction, offer.itemId ? { ...sale, itemId: offer.itemId } : { ...sale, card: line.card });
    await linkSale(transaction.tx, deal.id, offer.id, sale.id);
    await saveOffers(transaction, [{ ...freeCopy(offer), sold: true }]);
  }
}

async function correctPrice(tx: Db, soldLines: FullLine[], paid: number): Promise<void> {
  const prices = pricesPaid(soldLines, paid);
  for (const [at, { sale }] of soldLines.entries()) if (sale) await updateSalePrice(tx, sale.id, prices[at] ?? null);
}

/** "Not sold" undoes a sale. Where there was none, it answers the buyer's "I got it", and frees the copy. */
async function undo(transaction: Transaction, { deal, lines }: FullDeal): Promise<void> {
  for (const line of lines) {
    if (!line.sale) continue;
    await undoSale(transaction, deal.vendorId, line.sale.id);
    await linkSale(transaction.tx, deal.id, line.offer.id, null);
  }
  const offers = await findOffers(
    transaction.tx,
    lines.map(({ offer }) => offer.id),
  );
  await applyToOffers(transaction, offers, (offer) => ({ ...freeCopy(offer), sold: false }));
  // The vendor may have left since the sale.
  await correctOffers(transaction, [deal.vendorId]);
  answerOpenPings(transaction, [deal.vendorId]);
}

/** Marks the vendor's deal as sold, corrects the price paid, or undoes the sale. Stock moves once, however often it is asked. */
export function setSold(
  ctx: Context,
  actor: Actor,
  of: { dealId: string } | { pingId: string },
  { sold, price }: DealSale,
): Promise<Deal> {
  const vendorId = actor.id;
  const ref: DealRef = { ...of, vendorId };
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    const full = await lockDeal(tx, ref, vendorId, 'vendor');
    if (sold && full.deal.takenBack) throw new Refusal('DEAL_TAKEN_BACK');
    const soldLines = full.lines.filter(({ sale }) => sale);

    if (!sold) await undo(transaction, full);
    else if (soldLines.length === 0) await sell(transaction, ctx.catalog, full, { soldById: actor.id, price });
    else if (price != null) await correctPrice(tx, soldLines, price);

    const purchases = full.lines.map((line) => ({
      offerId: line.offer.id,
      asked: line,
      qty: sold ? line.offer.qty : 0,
    }));
    if (sold || soldLines.length > 0) await tickOffBought(transaction, full.deal.collectorId, purchases);
    events.changed('deal', full.deal.id);
    return readDeal(tx, full.deal.id, vendorId, now);
  });
}
