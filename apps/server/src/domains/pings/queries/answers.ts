import type { AnswerState, IsoTime } from '@card-show/core';
import { and, eq, gte, sql } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { vendorEntries } from '../../roster/schema';
import { attendsAsVendor, vendorWorkedFor } from '../../shows';
import { offers, pingResponses, pings, type OfferRow, type PingRow } from '../schema';
import { shownOffer, type ShownOffer } from './offers';
import { vendorColumns, type Vendor } from './people';

const { placeholder } = sql;

export interface AnswerKey {
  pingId: string;
  vendorId: string;
}

/** Once a vendor has said "have", the answer keeps its offer, ended or not. */
export interface StoredAnswer<Offer = OfferRow> extends Pick<AnswerState, 'answer' | 'rev'> {
  offer: Offer | null;
  staffId?: string | null;
}

const answerColumns = {
  answer: pingResponses.answer,
  rev: pingResponses.rev,
  staffId: pingResponses.staffId,
  offer: offers,
};
const isOfferOfAnswer = and(eq(offers.pingId, pingResponses.pingId), eq(offers.vendorId, pingResponses.vendorId));

const asLists = (keys: AnswerKey[]): { pingIds: string[]; vendorIds: string[] } => ({
  pingIds: keys.map(({ pingId }) => pingId),
  vendorIds: keys.map(({ vendorId }) => vendorId),
});

const selectBothSides = oncePer((db: Db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      sql`${users.id} = any(${listOf('uuid', placeholder('vendorIds'))}
        || array(select collector_id from pings where ${isAnyOf(pings.id, placeholder('pingIds'))}))`,
    )
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_both_sides'),
);

/** `lockPeople` for these vendors and the pings' collectors. */
export async function lockBothSides(tx: Db, keys: AnswerKey[]): Promise<void> {
  await selectBothSides(tx).execute(asLists(keys));
}

const selectPings = oncePer((db: Db) =>
  db
    .select()
    .from(pings)
    .where(isAnyOf(pings.id, placeholder('pingIds')))
    .orderBy(pings.id)
    .for('no key update')
    .prepare('lock_pings'),
);

export const lockPings = (tx: Db, keys: AnswerKey[]): Promise<PingRow[]> => selectPings(tx).execute(asLists(keys));

const selectAnswers = oncePer((db: Db) =>
  db
    .select({
      ...vendorColumns,
      ...answerColumns,
      pingId: sql<string>`asked.ping_id`,
      isAttending: attendsAsVendor(sql`asked.vendor_id`, sql`asked.show_id`),
      senderStaffOf: vendorWorkedFor(sql`asked.collector_id`, sql`asked.show_id`),
    })
    .from(users)
    .innerJoin(
      sql`(
        select *, (select show_id from pings where id = ping_id), (select collector_id from pings where id = ping_id)
        from unnest(${listOf('uuid', placeholder('pingIds'))}, ${listOf('uuid', placeholder('vendorIds'))})
          as pair(ping_id, vendor_id) offset 0
      ) as asked`,
      eq(users.id, sql`asked.vendor_id`),
    )
    .leftJoin(vendorEntries, and(eq(vendorEntries.userId, users.id), eq(vendorEntries.showId, sql`asked.show_id`)))
    .leftJoin(pingResponses, and(eq(pingResponses.vendorId, users.id), eq(pingResponses.pingId, sql`asked.ping_id`)))
    .leftJoin(offers, isOfferOfAnswer)
    .prepare('find_answers'),
);

/** All null until the vendor answers. */
export type AnswerSoFar = { [Field in keyof StoredAnswer]: StoredAnswer[Field] | null };

export const findAnswers = (
  tx: Db,
  keys: AnswerKey[],
): Promise<(Vendor & AnswerSoFar & { pingId: string; isAttending: boolean; senderStaffOf: string | null })[]> =>
  selectAnswers(tx).execute(asLists(keys));

const upsertAnswers = oncePer((db: Db) => {
  const totals = db.$with('totals', {}).as(sql`
    update pings set status = next.status, not_count = next."notCount", first_have_at = next."firstHaveAt", rev = next.rev
    from json_to_recordset(${placeholder('pings')}::json) as next(id uuid, status text, "notCount" int, "firstHaveAt" timestamptz, rev int)
    where pings.id = next.id and ${isAnyOf(pings.id, placeholder('pingIds'))}`);
  return db
    .with(totals)
    .insert(pingResponses)
    .select(jsonRows(pingResponses, placeholder('answers')))
    .onConflictDoUpdate({
      target: [pingResponses.pingId, pingResponses.vendorId],
      set: { answer: sql`excluded.answer`, rev: sql`excluded.rev`, staffId: sql`excluded.staff_id` },
    })
    .prepare('write_answers');
});

/** Stores answers together with their pings' new totals. */
export async function writeAnswers(
  tx: Db,
  answers: (typeof pingResponses.$inferInsert)[],
  answeredPings: PingRow[],
): Promise<void> {
  await upsertAnswers(tx).execute({
    pingIds: answeredPings.map(({ id }) => id),
    pings: JSON.stringify(answeredPings, ['id', 'status', 'notCount', 'firstHaveAt', 'rev']),
    answers: JSON.stringify(answers),
  });
}

const selectAnswersSince = oncePer((db: Db) =>
  db
    .select({ ...answerColumns, vendorId: pingResponses.vendorId, pingId: pingResponses.pingId })
    .from(pingResponses)
    .leftJoin(offers, isOfferOfAnswer)
    .where(
      and(
        isAnyOf(pingResponses.vendorId, placeholder('vendorIds')),
        gte(pingResponses.createdAt, placeholder('since')),
      ),
    )
    .prepare('recent_answers'),
);

export const findAnswersSince = (db: Db, vendorIds: string[], since: IsoTime): Promise<(AnswerKey & StoredAnswer)[]> =>
  selectAnswersSince(db).execute({ vendorIds, since });

type AnswerWithOffer = StoredAnswer<ShownOffer> & { vendorId: string };

const selectWithOffers = oncePer((db: Db) => {
  const answers = sql`
    select offers.vendor_id as "vendorId", answer, ping_responses.rev, ${shownOffer} as offer
    from offers join ping_responses on ${isOfferOfAnswer}
    where offers.ping_id = pings.id order by offers.price, offers.vendor_id`;
  return db
    .select({ ping: pings, answers: sql<AnswerWithOffer[]>`to_json(array(select found from (${answers}) found))` })
    .from(pings)
    .where(isAnyOf(pings.id, placeholder('ids')))
    .prepare('pings_with_offers');
});

/** Offers come cheapest first. It is one statement, so that they and the ping's `rev` come from the same moment. */
export const findPingsWithOffers = async (
  db: Db,
  ids: string[],
): Promise<{ ping: PingRow; answers: AnswerWithOffer[] }[]> =>
  ids.length === 0 ? [] : selectWithOffers(db).execute({ ids });
