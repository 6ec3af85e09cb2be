import type { AnswerState, IsoTime } from '@card-show/core';
import { and, eq, gte, sql } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { jsonRows } from '../../../db/jsonRows';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { vendorEntries } from '../../roster/schema';
import { attendsAsVendor } from '../../shows';
import { pingResponses, pings, type PingRow } from '../schema';
import { vendorColumns, type Vendor } from './people';

const { placeholder } = sql;

export interface AnswerKey {
  pingId: string;
  vendorId: string;
}

const { answer, price, accepted, rev } = pingResponses;
const answerColumns = { answer, price, accepted, rev };

const selectPingsToAnswer = oncePer((db: Db) =>
  db
    .select({ ping: pings })
    .from(users)
    .innerJoin(pings, eq(pings.collectorId, users.id))
    .where(isAnyOf(pings.id, placeholder('pingIds')))
    .orderBy(users.id, pings.id)
    .for('no key update')
    .prepare('lock_pings'),
);

export const lockPingsWithCollectors = async (tx: Db, pingIds: string[]): Promise<PingRow[]> =>
  (await selectPingsToAnswer(tx).execute({ pingIds })).map(({ ping }) => ping);

const selectAnswers = oncePer((db: Db) =>
  db
    .select({
      ...vendorColumns,
      pingId: sql<string>`asked.ping_id`,
      state: answerColumns,
      isAttending: attendsAsVendor(sql`asked.vendor_id`, sql`asked.show_id`),
    })
    .from(users)
    .innerJoin(
      sql`(
        select *, (select show_id from pings where id = ping_id)
        from unnest(${listOf('uuid', placeholder('pingIds'))}, ${listOf('uuid', placeholder('vendorIds'))})
          as pair(ping_id, vendor_id) offset 0
      ) as asked`,
      eq(users.id, sql`asked.vendor_id`),
    )
    .leftJoin(vendorEntries, and(eq(vendorEntries.userId, users.id), eq(vendorEntries.showId, sql`asked.show_id`)))
    .leftJoin(pingResponses, and(eq(pingResponses.vendorId, users.id), eq(pingResponses.pingId, sql`asked.ping_id`)))
    .prepare('find_answers'),
);

/** Each key's vendor, with their answer so far. */
export const findAnswers = (
  tx: Db,
  keys: AnswerKey[],
): Promise<(Vendor & { pingId: string; state: AnswerState | null; isAttending: boolean })[]> =>
  selectAnswers(tx).execute({
    pingIds: keys.map(({ pingId }) => pingId),
    vendorIds: keys.map(({ vendorId }) => vendorId),
  });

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
      set: {
        answer: sql`excluded.answer`,
        price: sql`excluded.price`,
        accepted: sql`excluded.accepted`,
        rev: sql`excluded.rev`,
      },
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
    .select({ vendorId: pingResponses.vendorId, pingId: pingResponses.pingId, state: answerColumns })
    .from(pingResponses)
    .where(
      and(
        isAnyOf(pingResponses.vendorId, placeholder('vendorIds')),
        gte(pingResponses.createdAt, placeholder('since')),
      ),
    )
    .prepare('recent_answers'),
);

export const findAnswersSince = (
  db: Db,
  vendorIds: string[],
  since: IsoTime,
): Promise<(AnswerKey & { state: AnswerState })[]> => selectAnswersSince(db).execute({ vendorIds, since });

type Have = Omit<AnswerState, 'answer'> & { vendorId: string };

const selectWithHaves = oncePer((db: Db) =>
  db
    .select({
      ping: pings,
      haves: sql<Have[]>`(
        select coalesce(json_agg(have order by price, "vendorId"), '[]') from (
          select vendor_id as "vendorId", price, accepted, r.rev
          from ping_responses r where r.ping_id = pings.id and r.answer = 'have') have)`,
    })
    .from(pings)
    .where(isAnyOf(pings.id, placeholder('ids')))
    .prepare('pings_with_haves'),
);

/** One statement, so that the answers and the ping's `rev` come from the same moment. */
export const findPingsWithHaves = async (db: Db, ids: string[]): Promise<{ ping: PingRow; haves: Have[] }[]> =>
  ids.length === 0 ? [] : selectWithHaves(db).execute({ ids });
