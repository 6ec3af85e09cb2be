import { askKey, copiesStillWanted, termsOf, type Ask, type WantedHere, type WantedItem } from '@card-show/core';

import type { Actor, Context, Seller } from '../../context/context';
import { batchedRead } from '../../lib/batched';
import { groupBy, inBatches } from '../../lib/lists';
import { matchVendor } from '../inventory';
import type { OfferRow } from '../pings/schema';
import { requireAttendance, staffIdOf } from '../shows';
import { findStaffOf } from '../staff';
import { findWants } from '../wants';
import { answersTo, isOnOffer, isUnderWantedHere } from './answers';
import type { WantAtShow } from './automatic';
import { findStoredOffers, type StoredOffer } from './queries/answers';
import { findCollectorsSeen, writeWantsShown } from './queries/shown';
import { findVendorsMeeting } from './vendorsMeeting';

/** Keeps each query short, since on the embedded database a ping waits for it. */
const LISTS_AT_ONCE = 20;

export function showWants(ctx: Context, { id }: Actor, on: boolean): Promise<{ on: boolean }> {
  return ctx.transact(async ({ tx, events }) => {
    await writeWantsShown(tx, id, on);
    events.changed('wantsShown', id);
    return { on };
  });
}

export interface ShownWant {
  want: WantAtShow;
  key: string;
  /** It is shown, and no vendor's answer meets it. */
  isSought: boolean;
  /** Vendors whose stock meets it. */
  metBy: string[];
  /** By vendor. They need not meet the want, so that a vendor cannot find its highest price by trying. */
  answers: Map<string, OfferRow>;
}

export function answersUnderWantedHere(stored: StoredOffer[], want: WantAtShow): Map<string, OfferRow> {
  const answers = stored.filter((one) => isUnderWantedHere(one, want) && isOnOffer(one.offer));
  return new Map(answers.map(({ offer }) => [offer.vendorId, offer]));
}

/** The same for every vendor who is waiting for it. */
const readShownWants = batchedRead(async (ctx: Context, showId): Promise<ShownWant[]> => {
  const shown: ShownWant[] = [];
  for (const some of inBatches(await findCollectorsSeen(ctx.db, showId), LISTS_AT_ONCE)) {
    const collectorIds = some.map(({ collectorId }) => collectorId);
    const stored = groupBy(await findStoredOffers(ctx.db, { showId, collectorIds }), ({ offer }) => offer.collectorId);
    const lists = await Promise.all(collectorIds.map((id) => findWants(ctx.db, id)));
    for (const [at, { collectorId, dealer, isShowing }] of some.entries()) {
      const own = stored.get(collectorId) ?? [];
      for (const row of lists[at]?.filter(copiesStillWanted) ?? []) {
        const want = { ...row, showId, dealer };
        const isSought = isShowing && answersTo(own, want).length === 0;
        shown.push({ want, key: askKey(want), isSought, metBy: [], answers: answersUnderWantedHere(own, want) });
      }
    }
  }
  const unanswered = shown.flatMap(({ want, isSought }) => (isSought ? want : []));
  const meeting = unanswered.length > 0 ? await findVendorsMeeting(ctx, showId, unanswered) : undefined;
  return shown.map((one) => ({ ...one, metBy: meeting?.get(one.want) ?? [] }));
});

/** A vendor's own price never hides a want from them, or lowering it step by step would find the highest price. */
const lacksOffer = ({ want, isSought, metBy }: ShownWant, vendorId: string): boolean =>
  isSought && metBy.every((id) => id === vendorId && want.maxPrice !== null);

/** By `askKey`, the wants that one vendor sees: others' that have no offer, and those that the vendor has answered. */
export async function findWantedFrom(
  ctx: Context,
  showId: string,
  vendorId: string,
): Promise<Map<string, [ShownWant, ...ShownWant[]]>> {
  await requireAttendance(ctx.db, vendorId, showId, 'vendor');
  const team = [vendorId, ...(await findStaffOf(ctx.db, { showId, vendorId })).map(({ id }) => id)];
  const seen = (await readShownWants(ctx, showId)).filter(
    (one) => !team.includes(one.want.collectorId) && (lacksOffer(one, vendorId) || one.answers.has(vendorId)),
  );
  return groupBy(seen, ({ key }) => key);
}

/** The most copies that any of them wants, and a lowest condition only if they agree on it. */
function commonAsk(same: [ShownWant, ...ShownWant[]]): Ask {
  const [{ want: first }] = same;
  return {
    ...termsOf(first),
    card: first.card,
    qty: same.reduce((most, { want }) => Math.max(most, copiesStillWanted(want)), 1),
    condition: same.every(({ want }) => want.condition === first.condition) ? first.condition : null,
  };
}

/** What the hall is still looking for: the vendor's own stock first, then the most wanted. */
export async function listWantedHere(
  ctx: Context,
  { vendorId }: Seller,
  showId: string,
  limit: number,
): Promise<WantedHere> {
  const wanted = [...(await findWantedFrom(ctx, showId, vendorId))];
  const matches = await matchVendor(
    ctx,
    vendorId,
    wanted.map(([, same]) => commonAsk(same)),
  );
  const peopleIn = (some: ShownWant[]): number => new Set(some.map(({ want }) => want.collectorId)).size;

  const items = wanted.map(([key, same], at): WantedItem => {
    const offer = same.find(({ answers }) => answers.has(vendorId))?.answers.get(vendorId);
    return {
      ...commonAsk(same),
      key,
      people: peopleIn(same),
      unanswered: peopleIn(same.filter(({ answers }) => !answers.has(vendorId))),
      match: matches[at] ?? null,
      answer: offer
        ? {
            price: offer.price,
            copy: offer.copy,
            itemId: offer.itemId,
            note: offer.note,
            ...staffIdOf(offer.offeredById, vendorId),
          }
        : null,
    };
  });
  items.sort(
    (a, b) =>
      Number(!a.match) - Number(!b.match) ||
      b.people - a.people ||
      (a.card.name + a.key < b.card.name + b.key ? -1 : 1),
  );
  return { items: items.slice(0, limit), total: items.length };
}
