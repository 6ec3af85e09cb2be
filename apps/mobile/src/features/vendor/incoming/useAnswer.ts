import type { AnswerState, IncomingPing } from '@card-show/core';
import { Keyboard } from 'react-native';
import { shallowEqual, useStore } from 'react-redux';

import { showFailure } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { priceLabel } from '../../../lib/pingLabel';
import { priceText, readTypedPrice } from '../../../lib/typedPrice';
import { selectOnline } from '../../../store/connection';
import { offerSent, selectAnswering, selectPickedItemId, selectTypedPrice } from '../../../store/pings/drafts';
import { usualPrice } from '../../../store/pings/incomingSelectors';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { answerPing } from '../../../store/pings/thunks';
import type { RootState } from '../../../store/types';

type Answer = AnswerState['answer'];

type Answering = ReturnType<typeof readTypedPrice> & {
  online: boolean;
  draft: string | undefined;
  pickedId: string | undefined;
  sending: Answer | undefined;
  /** The most copies that anyone asks for. A price is for each. */
  qty: number;
  /** The price as its field holds it, and as money. */
  text: string;
  amount: string | undefined;
  /** The price that is on offer, as money. */
  offered: string | undefined;
  send(answer: Answer): void;
};

/** What Have would offer for a row, and the way to answer all of its pings. */
export function useAnswer(ping: IncomingPing, others: IncomingPing[]): Answering {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { currency, ...known } = useAppSelector(
    (state) => ({
      online: selectOnline(state),
      currency: selectCurrency(state),
      draft: selectTypedPrice(state, ping.id),
      pickedId: selectPickedItemId(state, ping.id),
      sending: selectAnswering(state, ping.id),
    }),
    shallowEqual,
  );
  const { draft, pickedId } = known;
  const text = draft ?? priceText(usualPrice(ping, pickedId));
  const read = readTypedPrice(text, currency);
  const { price } = read;
  const qty = Math.max(...[ping, ...others].map((asked) => asked.qty ?? 1));
  const money = (value?: number | null): string | undefined =>
    value == null ? undefined : priceLabel(value, currency, qty);

  function send(answer: Answer): void {
    Keyboard.dismiss();
    const stillAsking = others.filter(({ id }) => store.getState().incoming.pings[id]);
    const sent = [ping, ...stillAsking].map(async ({ id: pingId }) => {
      await dispatch(answerPing({ pingId, answer, price, pickedId }));
      if (answer === 'have') dispatch(offerSent(pingId));
    });
    Promise.all(sent).catch(showFailure);
  }

  return { ...known, ...read, text, qty, amount: money(price), offered: money(ping.myAnswer?.price), send };
}
