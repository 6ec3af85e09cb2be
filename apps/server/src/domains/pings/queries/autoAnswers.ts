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

/** A show, and the settings of those at it who have the switch on and are not away, by vendor. */
export interface SwitchedOn extends Pick<ShowRow, 'id' | 'status' | 'startsAt' | 'endsAt' | 'hours'> {
  settings: Record<string, AutoAnswer>;
}

const selectSwitchedOn = oncePer((db: Db) => {
  const { id, status, startsAt, endsAt, hours } = shows;
  const select = (isAsked: SQL, name: string): { execute(values: Record<string, unknown>): Promise<SwitchedOn[]> } =>
    db
      .select({ id, status, startsAt, endsAt, hours, settings: sql<SwitchedOn['settings']>`switched_on.settings` })
      .from(shows)
      .innerJoin(
        sql`(
          select show_id, json_object_agg(user_id, settings) as settings
          from attendances, lateral (select settings from auto_answers where vendor_id = user_id offset 0) own
          where ${and(isAsked, isVendorAttendance, not(attendances.away))} and settings ->> 'on' = 'true'
          group by show_id
        ) switched_on`,
        eq(id, sql`switched_on.show_id`),
      )
      .prepare(name);
  return {
    atShow: select(eq(attendances.showId, placeholder('showId')), 'switched_on_at_show'),
    among: select(isAnyOf(attendances.userId, placeholder('vendorIds')), 'switched_on_among'),
  };
});

export const findSwitchedOn = (db: Db, vendors: { showId: string } | { vendorIds: string[] }): Promise<SwitchedOn[]> =>
  selectSwitchedOn(db)['showId' in vendors ? 'atShow' : 'among'].execute(vendors);
