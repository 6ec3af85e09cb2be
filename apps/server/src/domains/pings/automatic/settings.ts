import { AUTO_ANSWER_OFF, type AutoAnswer, type AutoAnswerState } from '@card-show/core';

import type { Actor, Context, Seller, Transaction } from '../../../context/context';
import type { Db } from '../../../db/database';
import { lockPeople } from '../../auth';
import { requireAttendance } from '../../shows';
import { correctOffers } from '../offers/correct';
import { findAutoAnswerState, writeAutoAnswer, writeAway } from '../queries/autoAnswers';
import { answerOpenPings } from './answer';

export async function readAutoAnswer(db: Db, vendorId: string): Promise<AutoAnswerState> {
  const [found] = await findAutoAnswerState(db, vendorId);
  return { ...(found?.settings ?? AUTO_ANSWER_OFF), away: found?.away ?? false };
}

function changeSettings(
  ctx: Context,
  vendorId: string,
  change: (transaction: Transaction) => Promise<void>,
): Promise<AutoAnswerState> {
  return ctx.transact(async (transaction) => {
    await lockPeople(transaction.tx, vendorId);
    await change(transaction);
    answerOpenPings(transaction, [vendorId]);
    transaction.events.changed('autoAnswer', vendorId);
    return readAutoAnswer(transaction.tx, vendorId);
  });
}

/** The automatic offers that the new settings do not cover are withdrawn, unless they were accepted or held. */
export const setAutoAnswer = (ctx: Context, { id: vendorId }: Actor, settings: AutoAnswer): Promise<AutoAnswerState> =>
  changeSettings(ctx, vendorId, async (transaction) => {
    await writeAutoAnswer(transaction.tx, vendorId, settings);
    await correctOffers(transaction, [vendorId]);
  });

/** Away makes no new automatic offers. Those already made stand. */
export const setAway = (ctx: Context, { vendorId }: Seller, showId: string, away: boolean): Promise<AutoAnswerState> =>
  changeSettings(ctx, vendorId, async ({ tx }) => {
    await requireAttendance(tx, vendorId, showId, 'vendor');
    await writeAway(tx, vendorId, away);
  });
