import {
  ratingDeadline,
  type AnswerState,
  type Deal,
  type IsoTime,
  type ShowRole,
  type TableRef,
  type Want,
} from '@card-show/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { heldTables } from '../floor';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import { FORMER_VENDOR } from '../pings/views';
import { reputationOf } from '../xp/reputation';
import { deals } from './schema';

export const otherSide = (role: ShowRole): ShowRole => (role === 'vendor' ? 'collector' : 'vendor');

/** One related row as JSON. Unlike a join, it is looked up by key for each deal, however large the tables grow. */
const related = <Row>(select: SQL): SQL<Row> => sql<Row>`(select to_json(related) from (${select}) related)`;

const ratingBy = (role: ShowRole): SQL<{ stars: number | null; ratedAt: string | null }> =>
  related(sql`select stars, rated_at as "ratedAt" from ratings where deal_id = deals.id and role = ${role}`);

type Person = { name: string; xp: number; stars: number[] };

const dealColumns = {
  deal: deals,
  want: related<Want>(sql`select card, variant, grade from pings where id = deals.ping_id`),
  pingClosed: sql<boolean>`(select status = 'closed' from pings where id = deals.ping_id)`,
  offer: related<Pick<AnswerState, 'answer' | 'price'>>(
    sql`select answer, price from ping_responses where ping_id = deals.ping_id and vendor_id = deals.vendor_id`,
  ),
  show: related<Deal['show'] & { endsAt: string; endedAt: string | null }>(
    sql`select id, name, currency, time_zone as "timeZone", ends_at as "endsAt", ended_at as "endedAt"
      from shows where id = deals.show_id`,
  ),
  booth: related<{ name: string; tables: TableRef[] } | null>(
    sql`select business_name as name, ${heldTables} as tables
      from vendor_entries where show_id = deals.show_id and user_id = deals.vendor_id`,
  ),
  collector: related<Person>(
    sql`select display_name as name, xp, collector_stars as stars from users where id = deals.collector_id`,
  ),
  vendor: related<Omit<Person, 'name'>>(sql`select xp, vendor_stars as stars from users where id = deals.vendor_id`),
  ratingBy: { vendor: ratingBy('vendor'), collector: ratingBy('collector') },
};

const findOfPing = oncePer((db: Db) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(and(eq(deals.pingId, sql.placeholder('pingId')), eq(deals.vendorId, sql.placeholder('vendorId'))))
    .prepare('deal_of_ping'),
);

const findByIds = oncePer((db: Db) =>
  db
    .select(dealColumns)
    .from(deals)
    .where(isAnyOf(deals.id, sql.placeholder('ids')))
    .prepare('deals_by_id'),
);

/** A deal with all that either side may be shown. */
export type FullDeal = Awaited<ReturnType<ReturnType<typeof findByIds>['execute']>>[number];

export async function requireDeal(db: Db, pingId: string, vendorId: string): Promise<FullDeal> {
  const [found] = await findOfPing(db).execute({ pingId, vendorId });
  if (!found) throw new Refusal('NO_DEAL');
  return found;
}

export function asDeal(full: FullDeal, readerId: string, now: IsoTime): Deal {
  const { deal, want, offer, booth } = full;
  const { endsAt, endedAt, ...show } = full.show;
  const role = readerId === deal.vendorId ? 'vendor' : 'collector';
  const partner = role === 'vendor' ? full.collector : { ...full.vendor, name: booth?.name ?? FORMER_VENDOR };
  const { stars, ratedAt } = full.ratingBy[role];
  const until = ratingDeadline({ endsAt, endedAt }, ratedAt);
  return {
    ...want,
    pingId: deal.pingId,
    vendorId: deal.vendorId,
    role,
    partner: { name: partner.name, reputation: reputationOf(partner.xp, partner.stars) },
    show,
    table: booth?.tables[0] ?? null,
    createdAt: deal.createdAt,
    price: deal.price,
    offer: { available: offer.answer === 'have', price: offer.price },
    pingClosed: full.pingClosed,
    sale: role === 'vendor' && deal.soldAt ? { stockLowered: deal.soldRowId !== null } : null,
    given: { stars, until, open: now < until },
    receivedStars: full.ratingBy[otherSide(role)].stars,
  };
}

/** In the order of `ids`. The reader must be a side of each. */
export async function readDeals(db: Db, ids: string[], readerId: string, now: IsoTime): Promise<Deal[]> {
  if (ids.length === 0) return [];
  const found = await findByIds(db).execute({ ids });
  return found
    .sort((a, b) => ids.indexOf(a.deal.id) - ids.indexOf(b.deal.id))
    .map((full) => asDeal(full, readerId, now));
}

export const readDeal = async (db: Db, id: string, readerId: string, now: IsoTime): Promise<Deal> =>
  only(await readDeals(db, [id], readerId, now));
