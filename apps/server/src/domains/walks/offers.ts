import { cheapestFirst, copiesStillWanted, WALK_RULES, type WantOffers } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { batched } from '../../lib/batched';
import { inOverlappedBatches } from '../../lib/overlapped';
import { lockPeople } from '../auth';
import { asOffer, automaticTerms, describeVendor, findVendors, makeOffer, readCopyFacts, saveOffers } from '../pings';
import type { OfferRow } from '../pings/schema';
import { currentAttendance, requireAttendance } from '../shows';
import { findWants } from '../wants';
import { answersTo, copiesLeftToStock } from './answers';
import {
  automaticOfferId,
  findCheapestCopies,
  readAutomaticStock,
  type AutomaticStock,
  type VendorsCopy,
  type WantAtShow,
} from './automatic';
import { countPricedCards, pricedAs } from './pricedCards';
import { findStoredOffers, type StoredOffer } from './queries/answers';
import type { PricedCardsRow } from './schema';

const vendorsOf = (offers: { vendorId: string }[]): string[] => [...new Set(offers.map(({ vendorId }) => vendorId))];

const isVendorsFirst = ({ vendorId }: OfferRow, at: number, all: OfferRow[]): boolean =>
  all.findIndex((other) => other.vendorId === vendorId) === at;

/** The cards that someone who attends the show has yet to find. */
export async function findWantsAt(db: Db, showId: string, collectorId: string): Promise<WantAtShow[]> {
  const [at, wants] = await Promise.all([currentAttendance(db, collectorId), findWants(db, collectorId)]);
  const dealer = !!at?.roles.includes('vendor');
  return wants.filter(copiesStillWanted).map((want) => ({ showId, dealer, ...want }));
}

export function automaticOffer(want: WantAtShow, copy: VendorsCopy, now: string): OfferRow {
  const parties = { showId: want.showId, collectorId: want.collectorId, vendorId: copy.vendorId, pingId: null };
  return makeOffer(parties, automaticTerms(copy, copiesStillWanted(want)), now);
}

/** A photo loads only for those who have a stored offer of its copy. */
async function allowPhotos(ctx: Context, offers: OfferRow[], stored: StoredOffer[]): Promise<void> {
  const unseen = offers.filter(({ photoId }) => photoId && !stored.some(({ offer }) => offer.photoId === photoId));
  if (unseen.length === 0) return;
  await ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, ...vendorsOf(unseen));
    await saveOffers(transaction, unseen);
  });
}

async function offersFor(
  ctx: Context,
  stock: AutomaticStock,
  priced: PricedCardsRow,
  wants: WantAtShow[],
): Promise<WantOffers> {
  const { showId, collectorId, secret } = priced;
  const cards = new Set(priced.cards);
  const allowed = wants.filter((want) => cards.has(pricedAs(want)));
  const stored = await findStoredOffers(ctx.db, { showId, collectorIds: [collectorId] });
  const copies = await findCheapestCopies(ctx, stock, allowed, {
    count: WALK_RULES.offersPerWant,
    copiesFor: (want, copy) => copiesLeftToStock(stored, want, copy),
  });

  const vendorIds = vendorsOf([...copies.flat(), ...stored.map(({ offer }) => offer)]);
  const [addCopyFacts, vendors] = await Promise.all([
    readCopyFacts(ctx.db, vendorIds, stock.now),
    findVendors(ctx.db, showId, vendorIds),
  ]);
  const automatic = new Map(
    allowed.map((want, at) => [
      want,
      (copies[at] ?? []).map((copy) =>
        addCopyFacts({
          ...automaticOffer(want, copy, stock.now),
          id: automaticOfferId(secret, want.id, copy, copy.price),
        }),
      ),
    ]),
  );
  await allowPhotos(ctx, [...automatic.values()].flat(), stored);

  const booths = new Map(vendors.map((vendor) => [vendor.vendorId, describeVendor(vendor)]));
  const offers = wants.flatMap((want) =>
    [...answersTo(stored, want), ...(automatic.get(want) ?? [])]
      .sort(cheapestFirst)
      .filter(isVendorsFirst)
      .flatMap((offer) => {
        const booth = booths.get(offer.vendorId);
        const qty = Math.min(offer.qty, copiesStillWanted(want));
        return booth ? Object.assign(asOffer(offer), booth, { wantId: want.id, qty }) : [];
      }),
  );
  return { offers, pastLimit: wants.filter((want) => !automatic.has(want)).map(({ id }) => id) };
}

interface Asked {
  showId: string;
  collectorId: string;
  wants: WantAtShow[];
}

/** A crowd shares one reading of the hall and one commit. Their lists take turns, so a ping does not queue behind them. */
const findTogether = batched<Context, Asked, WantOffers>(
  { maxSize: 20, groupBy: ({ showId }) => showId },
  async (ctx, asked) => {
    const [{ showId }] = asked;
    const latest = new Map(asked.map((one) => [one.collectorId, one]));
    const [stock, counted] = await Promise.all([
      readAutomaticStock(ctx.db, showId, ctx.now()),
      countPricedCards(ctx, showId, [...latest.values()]),
    ]);
    const found = new Map<string, WantOffers>();
    await inOverlappedBatches(counted, 1, async (some) => {
      for (const priced of some)
        found.set(priced.collectorId, await offersFor(ctx, stock, priced, latest.get(priced.collectorId)?.wants ?? []));
    });
    return asked.map(({ collectorId }) => found.get(collectorId) as WantOffers);
  },
);

/** For each card still wanted: the five cheapest automatic offers that meet it, and what vendors have answered. */
export async function listWantOffers(ctx: Context, { id: collectorId }: Actor, showId: string): Promise<WantOffers> {
  const [, wants] = await Promise.all([
    requireAttendance(ctx.db, collectorId, showId),
    findWantsAt(ctx.db, showId, collectorId),
  ]);
  return wants.length > 0 ? findTogether(ctx, { showId, collectorId, wants }) : { offers: [], pastLimit: [] };
}
