import type { AutoAnswer } from '@card-show/core';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { batchedLookup } from '../../../db/lookup';
import { oncePer } from '../../../lib/oncePer';
import { users } from '../../auth/schema';
import { isVendorAttendance } from '../../shows';
import { attendances, shows, type ShowRow } from '../../shows/schema';
import { autoAnswers } from '../schema';

const { placeholder } = sql;

export const findAutoAnswerState = batchedLookup(
  (db) =>
    db
      .select({ id: users.id, settings: autoAnswers.settings, away: attendances.away })
      .from(users)
      .leftJoin(autoAnswers, eq(autoAnswers.vendorId, users.id))
      .leftJoin(attendances, and(eq(attendances.userId, users.id), isVendorAttendance))
      .where(isAnyOf(users.id, placeholder('keys')))
      .prepare('auto_answer_state'),
  (row) => row.id,
);

export async function writeAutoAnswer(tx: Db, vendorId: string, settings: AutoAnswer): Promise<void> {
  await tx
    .insert(autoAnswers)
    .values({ vendorId, settings })
    .onConflictDoUpdate({ target: autoAnswers.vendorId, set: { settings } });
}

export async function deleteAutoAnswer(tx: Db, vendorId: string): Promise<void> {
  await tx.delete(autoAnswers).where(eq(autoAnswers.vendorId, vendorId));
}

export async function writeAway(tx: Db, vendorId: string, away: boolean): Promise<void> {
  await tx
    .update(attendances)
    .set({ away })
    .where(and(eq(attendances.userId, vendorId), isVendorAttendance));
}

/** Vendors who attend one show, are not away, and have the same settings. */
export interface AlikeVendors extends Pick<ShowRow, 'status' | 'startsAt' | 'endsAt' | 'hours'> {
  showId: string;
  settings: AutoAnswer;
  vendorIds: string[];
}

const selectAlike = oncePer((db: Db) => {
  const { id: showId, status, startsAt, endsAt, hours } = shows;
  const [settings, vendorIds] = [sql<AutoAnswer>`alike.settings::json`, sql<string[]>`alike.vendor_ids`];
  const select = (isAsked: SQL, name: string): { execute(values: Record<string, unknown>): Promise<AlikeVendors[]> } =>
    db
      .select({ showId, status, startsAt, endsAt, hours, settings, vendorIds })
      .from(shows)
      .innerJoin(
        sql`(
          select show_id, settings::text, json_agg(user_id) as vendor_ids
          from attendances join auto_answers on vendor_id = user_id
          where ${and(isAsked, isVendorAttendance, not(attendances.away))}
          group by show_id, settings::text
        ) alike`,
        eq(showId, sql`alike.show_id`),
      )
      .prepare(name);
  return {
    atShow: select(eq(attendances.showId, placeholder('showId')), 'auto_answers_at_show'),
    among: select(isAnyOf(attendances.userId, placeholder('vendorIds')), 'auto_answers_among'),
  };
});

/** Most of a hall keeps the same few settings, so each is read once. */
export const findVendorsBySettings = (
  db: Db,
  vendors: { showId: string } | { vendorIds: string[] },
): Promise<AlikeVendors[]> => selectAlike(db)['showId' in vendors ? 'atShow' : 'among'].execute(vendors);
