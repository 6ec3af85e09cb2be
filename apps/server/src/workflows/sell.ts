import { randomUUID } from 'node:crypto';

import { MAX_DEAL_LINES, sharePrice, totalPrice, type Deal, type DealSale } from '@card-show/core';

import type { Context, Seller, Transaction } from '../context/context';
import { only } from '../db/columns';
import type { Db } from '../db/database';
import type { Catalog } from '../domains/catalog';
import {
  addLines,
  findParty,
  linkSale,
  lockDeal,
  readDeal,
  recordOutcome,
  type DealRef,
  type FullDeal,
  type FullLine,
} from '../domains/deals';
import { findItemsAtTable, matchVendor, recordSale, undoSale, updateSalePrice } from '../domains/inventory';
import {
  acceptOffer,
  answerOpenPings,
  applyToOffers,
  awaitsVendor,
  copyOf,
  correctOffers,
  findOffers,
  freeCopy,
  makeOffer,
  saveOffers,
  stopComing,
} from '../domains/pings';
import type { OfferRow } from '../domains/pings/schema';
import { tickOffBought } from '../domains/wants';
import { Refusal } from '../lib/refusal';

type Sale = DealSale & { soldById: string };

const UNKNOWN_FACTS = { nameEn: null, setCode: null, setSize: null, rarity: null, language: null, year: null };

const offerOf = async (tx: Db, line: FullLine): Promise<OfferRow> => only(await findOffers(tx, [line.offer.id]));

/** Each line's part of the price paid. Unless the vendor says otherwise, they were paid what the collector accepted. */
function pricesPaid(lines: FullLine[], paid: DealSale['price']): (number | null)[] {
  const agreed = lines.map(({ price, offer }) => totalPrice(price ?? offer.price, offer.qty));
  return paid == null ? agreed : sharePrice(paid, agreed);
}

/** An offer made before the stock was imported names no copy. It takes one only where no other could be meant. */
async function offerToSell(tx: Db, catalog: Catalog, line: FullLine): Promise<OfferRow> {
  const offer = { ...(await offerOf(tx, line)), qty: line.offer.qty };
  if (offer.itemId) return offer;
  const [match] = await matchVendor({ db: tx, catalog }, offer.vendorId, [line]);
  const [row, another] = match?.rows ?? [];
  return row && !row.uncertain && !another ? { ...offer, ...copyOf(row, offer.qty) } : offer;
}

/** The lines that the vendor ticked, or else those that the collector is still after. */
function linesToSell(lines: FullLine[], ticked: DealSale['lines']): FullLine[] {
  if (!ticked) {
    const expected = lines.filter(({ offer }) => offer.accepted && (!offer.ended || awaitsVendor(offer)));
    return expected.length > 0 ? expected : lines;
  }
  const copies = new Map(ticked.map(({ offerId, qty }) => [offerId, qty]));
  const sold = lines.flatMap((line) => {
    const qty = copies.get(line.offer.id);
    return qty ? { ...line, offer: { ...line.offer, qty } } : [];
  });
  if (sold.length < ticked.length) throw Refusal.field('lines', 'The deal has changed. Look at its cards again');
  return sold;
}

/** Makes other stock part of a deal, at its table price. Returns the new lines. */
async function addExtras(
  transaction: Transaction,
  catalog: Catalog,
  { deal, lines }: FullDeal,
  { soldById, extras = [] }: Sale,
): Promise<FullLine[]> {
  if (extras.length === 0) return [];
  if (lines.length + extras.length > MAX_DEAL_LINES)
    throw Refusal.field('extras', `A deal has up to ${MAX_DEAL_LINES} cards`);
  const { showId, vendorId, collectorId } = deal;
  const items = await findItemsAtTable(
    transaction.tx,
    extras.map(({ itemId }) => ({ vendorId, itemId })),
  );
  const added = extras.map(({ itemId, qty }) => {
    const item = items.find(({ id }) => id === itemId);
    if (!item) throw new Refusal('OUT_OF_STOCK');
    const { cardId, name, set, number, variant, grade, price } = item;
    const unlisted = { ...UNKNOWN_FACTS, id: itemId, category: only(lines).card.category, name, set, number };
    const terms = { ...copyOf(item, qty), qty, price, offeredById: soldById };
    const offer = makeOffer({ showId, vendorId, collectorId, pingId: null }, terms, transaction.now);
    return { offer: acceptOffer(offer), asked: { card: catalog.card(cardId ?? '') ?? unlisted, qty, variant, grade } };
  });
  await addLines(transaction, deal.id, added, lines.length);
  return added.map(({ offer, asked }) => ({
    ...asked,
    offer,
    price: offer.price,
    wantId: null,
    location: null,
    sale: null,
  }));
}

/** Lowers the stock by the copies on offer, and refuses if one has sold out. Returns the lines that sold. */
async function sell(transaction: Transaction, catalog: Catalog, full: FullDeal, given: Sale): Promise<FullLine[]> {
  const { deal } = full;
  const { vendorId, showId } = deal;
  const { soldById, price } = given;
  const lines = [...linesToSell(full.lines, given.lines), ...(await addExtras(transaction, catalog, full, given))];
  if (lines.length === 0) throw Refusal.field('lines', 'Tick what sold');
  const prices = pricesPaid(lines, price);
  for (const [at, line] of lines.entries()) {
    const offer = await offerToSell(transaction.tx, catalog, line);
    const sale = { id: randomUUID(), vendorId, soldById, showId, walkUp: false, qty: offer.qty, price: prices[at] };
    await recordSale(transaction, offer.itemId ? { ...sale, itemId: offer.itemId } : { ...sale, card: line.card });
    await linkSale(transaction.tx, deal.id, offer.id, sale.id);
    await saveOffers(transaction, [{ ...freeCopy(offer), sold: true }]);
  }
  const offers = await findOffers(
    transaction.tx,
    full.lines.map(({ offer }) => offer.id),
  );
  await applyToOffers(transaction, offers, (offer) => (offer.sold ? offer : freeCopy(stopComing(offer))));
  return lines;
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
  seller: Seller,
  of: { dealId: string } | { pingId: string },
  given: DealSale,
): Promise<Deal> {
  const { sold, price } = given;
  const ref: DealRef = { ...of, vendorId: seller.vendorId };
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    const vendorId = await findParty(tx, ref, seller);
    const full = await lockDeal(tx, ref, vendorId, 'vendor');
    if (sold && full.deal.takenBack) throw new Refusal('DEAL_TAKEN_BACK');
    if (full.deal.takenBack) return readDeal(tx, full.deal.id, vendorId, now);
    let soldLines = full.lines.filter(({ sale }) => sale);

    const deniesPurchase = !sold && full.deal.collectorSays === 'sold' && !full.deal.vendorSays && !full.deal.takenBack;
    if (deniesPurchase) await recordOutcome(transaction, full, 'vendor', { outcome: 'passed' });
    if (!sold) await undo(transaction, full);
    else if (soldLines.length === 0)
      soldLines = await sell(transaction, ctx.catalog, full, { ...given, soldById: seller.id });
    else if (price != null) await correctPrice(tx, soldLines, price);

    const purchases = soldLines.map((line) => ({
      offerId: line.offer.id,
      wantId: line.wantId,
      asked: line,
      qty: sold ? line.offer.qty : 0,
    }));
    if (purchases.length > 0) await tickOffBought(transaction, full.deal.collectorId, purchases);
    events.changed('deal', full.deal.id);
    events.changed('vendorDay', vendorId);
    return readDeal(tx, full.deal.id, vendorId, now);
  });
}
