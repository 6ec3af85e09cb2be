import { termsOf, type AnswerState, type CommandInput } from '@card-show/core';

import { isFinal, toProblem } from '../../lib/problem';
import { priceText } from '../../lib/typedPrice';
import { sendCommand } from '../server';
import { selectAttendance, selectTeam } from '../session/slice';
import { refreshMe } from '../session/thunks';
import type { AppThunk } from '../types';
import { answerAcknowledged, endAcknowledged, refetchAsked, sendAcknowledged } from './actions';
import { answerFinished, answerStarted, offerSetAside } from './drafts';
import { chosenRow, usualPrice } from './incomingSelectors';
import { selectPingsUnderWay } from './sentSelectors';
import { sendDropped, sendInDoubt, sendStarted, type Wish } from './unconfirmed';

/** Someone who attends only as a vendor becomes a collector too. */
const joinAsCollector = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const attendance = selectAttendance(getState());
  if (!attendance || attendance.roles.includes('collector')) return;
  await dispatch(sendCommand('show:join', { code: attendance.show.code, role: 'collector' }));
  void dispatch(refreshMe());
};

/** Whether sending `wish` would tell vendors nothing that `ping` does not. */
const isAskedBy = (ping: Wish, wish: Wish): boolean =>
  JSON.stringify(termsOf(ping)) === JSON.stringify(termsOf(wish)) &&
  (!wish.note || wish.note.trim() === ping.note?.trim());

/**
 * Sends a ping once, and resolves with its id, or with that of the same ping if one is under way already.
 * Rejects if it certainly was not sent. If nobody can tell, the ping is left as `checking`, and the server is asked.
 */
export const sendPing =
  (id: string, showId: string, wish: Wish): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    await dispatch(joinAsCollector());
    const { card, note } = wish;
    const same = selectPingsUnderWay(getState(), card.id).find((ping) => isAskedBy(ping, wish));
    if (same) return same.id;

    const fields = { id, showId, ...termsOf(wish), note };
    dispatch(sendStarted({ ...fields, card }));
    try {
      const { ping } = await dispatch(sendCommand('ping:send', { ...fields, cardId: card.id }));
      dispatch(sendAcknowledged(ping));
    } catch (thrown) {
      const problem = toProblem(thrown);
      const isInDoubt = problem.kind !== 'offline' && !isFinal(problem);
      dispatch(isInDoubt ? sendInDoubt(id) : sendDropped(id));
      if (!isInDoubt) throw problem;
    }
    return id;
  };

export const closePing =
  (
    pingId: string,
    { gotIt = false, vendorId }: Omit<CommandInput<'ping:close'>, 'pingId'> = {},
  ): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { status } = await dispatch(sendCommand('ping:close', { pingId, gotIt, vendorId }));
    dispatch(endAcknowledged({ pingId, expired: status === 'expired' }));
  };

interface Answer {
  pingId: string;
  answer: AnswerState['answer'];
  /** Left out, it is the price already given, or else the one in stock. */
  price?: number | null;
  pickedId?: string;
  /** Left out, these stay as they were. */
  words?: Pick<CommandInput<'ping:answer'>, 'note' | 'condition'>;
}

/** Gives, changes or withdraws an answer, from the list, a notification or the watch. Rejects with a Problem. */
export const answerPing =
  ({ pingId, answer, price, pickedId, words }: Answer): AppThunk<Promise<AnswerState>> =>
  async (dispatch, getState) => {
    const ping = getState().incoming.pings[pingId];
    const offer = {
      ...words,
      price: price === undefined ? ping && usualPrice(ping, pickedId) : price,
      itemId: ping && chosenRow(ping, pickedId)?.id,
    };
    const before = ping?.myAnswer;
    if (answer !== 'have' && before?.answer === 'have')
      dispatch(offerSetAside({ pingId, text: priceText(before.price), itemId: before.itemId }));
    const first = selectTeam(getState()) && (before?.answer !== 'have' || before.auto);
    dispatch(answerStarted({ pingId, answer }));
    try {
      const { myAnswer } = await (answer === 'withdrawn'
        ? dispatch(sendCommand('ping:withdraw', { pingId }))
        : dispatch(sendCommand('ping:answer', { pingId, answer, first, ...(answer === 'have' && offer) })));
      dispatch(answerAcknowledged({ pingId, myAnswer }));
      return myAnswer;
    } catch (thrown) {
      // The list was out of date.
      if (toProblem(thrown).kind === 'refused') dispatch(refetchAsked());
      throw thrown;
    } finally {
      dispatch(answerFinished(pingId));
    }
  };
