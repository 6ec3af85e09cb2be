import { ratingDeadline, type Deal, type ShowRole } from '@card-show/core';
import { and, eq, sql } from 'drizzle-orm';

import { users } from '../auth/schema';
import { lockPeople } from '../auth';
import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Context, Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { pings } from '../pings/schema';
import { settleRating } from '../xp/awards';
import { ratings } from './schema';
import { otherSide, readDeal, requireDeal, type FullDeal } from './views';

const { placeholder } = sql;

const statements = oncePer((db: Db) => {
  const rate = (name: string, more = {}) =>
    db
      .update(ratings)
      .set({ stars: sql`${placeholder('stars')}`, rev: sql`${ratings.rev} + 1`, ...more })
      .where(and(eq(ratings.dealId, placeholder('id')), eq(ratings.role, placeholder('role'))))
      .returning({ rev: ratings.rev, ratedId: ratings.ratedId })
      .prepare(name);
  const setTally = (role: ShowRole) =>
    db
      .update(users)
      .set({ [`${role}Stars`]: sql`${placeholder('tally')}` })
      .where(eq(users.id, placeholder('ratedId')))
      .prepare(`set_${role}_tally`);
  return {
    collectorOf: db
      .select({ collectorId: pings.collectorId })
      .from(pings)
      .where(eq(pings.id, placeholder('pingId')))
      .prepare('collector_of_ping'),
    give: rate('give_rating', { ratedAt: sql`${placeholder('now')}`, place: sql`default` }),
    change: rate('change_rating'),
    tally: { vendor: setTally('vendor'), collector: setTally('collector') },
  };
});

/** The rater's side, with both people locked. A stranger is refused before learning whether there is a deal. */
async function takeSide(tx: Db, raterId: string, pingId: string, vendorId: string): Promise<ShowRole> {
  const [ping] = await statements(tx).collectorOf.execute({ pingId });
  if (!ping) throw new Refusal('NO_DEAL');
  if (raterId !== vendorId && raterId !== ping.collectorId) throw new Refusal('NOT_YOUR_DEAL');
  if (vendorId === ping.collectorId) throw new Refusal('SELF_DEAL');
  await lockPeople(tx, vendorId, ping.collectorId);
  return raterId === vendorId ? 'vendor' : 'collector';
}

/** Stores the stars, and moves the rated person's tally and the vendor's XP with them. */
async function storeStars(transaction: Transaction, full: FullDeal, role: ShowRole, stars: number): Promise<void> {
  const { tx, now, events } = transaction;
  const { id, vendorId, collectorId, showId } = full.deal;
  const before = full.ratingBy[role].stars;
  const write = statements(tx)[before === null ? 'give' : 'change'];
  const { rev, ratedId } = only(await write.execute({ id, role, stars, now }));

  const rated = otherSide(role);
  const tally = full[rated].stars.map((count, at) => count + Number(at + 1 === stars) - Number(at + 1 === before));
  await statements(tx).tally[rated].execute({ tally, ratedId });

  const cause = { userId: vendorId, showId, source: `${id}:${role}:${rev}`, cardName: full.want.card.name };
  await settleRating(transaction, cause, { before, after: stars });
  events.stale({ users: [vendorId, collectorId] }, 'deals');
}

/** Gives or changes one side's rating of the other. Repeating the stars that stand changes nothing, even when late. */
export function rateDeal(ctx: Context, actor: Actor, pingId: string, vendorId: string, stars: number): Promise<Deal> {
  return ctx.transact(async (transaction) => {
    const role = await takeSide(transaction.tx, actor.id, pingId, vendorId);
    const full = await requireDeal(transaction.tx, pingId, vendorId);
    const { stars: before, ratedAt } = full.ratingBy[role];
    if (stars !== before) {
      if (transaction.now >= ratingDeadline(full.show, ratedAt))
        throw new Refusal(ratedAt ? 'RATING_LOCKED' : 'RATING_CLOSED');
      await storeStars(transaction, full, role, stars);
    }
    return readDeal(transaction.tx, full.deal.id, actor.id, transaction.now);
  });
}
