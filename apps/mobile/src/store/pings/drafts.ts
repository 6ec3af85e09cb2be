import type { AnswerState } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isPingEnded } from './actions';
import { ANY_COPY, type Wish } from './unconfirmed';

/** What a search's words ask of a card. */
export type AskedCopy = Pick<Wish, 'variant' | 'grade' | 'condition'>;

/** Work in progress. It lives here because rows are recycled and screens are left. */
interface Drafts {
  /** What the vendor has typed, by ping. */
  prices: Record<string, string>;
  /** The answers that are on their way, by ping. */
  answering: Record<string, AnswerState['answer']>;
  /** The last ping that was composed and not sent. */
  wish: Wish | null;
  /** What the search that led to it asked for. */
  asked?: AskedCopy;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { prices: {}, answering: {}, wish: null } as Drafts,
  reducers: {
    priceTyped(state, { payload: { pingId, text } }: PayloadAction<{ pingId: string; text: string }>) {
      state.prices[pingId] = text;
    },
    answerStarted(state, { payload }: PayloadAction<{ pingId: string; answer: AnswerState['answer'] }>) {
      state.answering[payload.pingId] = payload.answer;
    },
    answerFinished(state, { payload: pingId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.answering, pingId);
    },
    priceDropped(state, { payload: pingId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.prices, pingId);
    },
    wishDrafted(state, { payload }: PayloadAction<Wish | null>) {
      state.wish = payload;
    },
    /** A search that asks for something new replaces an unsent wish's choices. Its note is kept. */
    copyAsked(state, { payload: { card, asked } }: PayloadAction<{ card: Wish['card']; asked: AskedCopy }>) {
      const unsent = state.wish?.card.id === card.id ? state.wish : null;
      if (!unsent || JSON.stringify(asked) !== JSON.stringify(state.asked))
        state.wish = { ...ANY_COPY, ...unsent, ...asked, card };
      state.asked = asked;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isPingEnded, (state, { payload }) => void Reflect.deleteProperty(state.prices, payload.pingId)),
  selectors: {
    selectTypedPrice: ({ prices }, pingId: string) => prices[pingId],
    selectAnswering: ({ answering }, pingId: string) => answering[pingId],
    selectDraftWish: ({ wish }, cardId: string) => (wish?.card.id === cardId ? wish : null),
  },
});

export const { priceTyped, priceDropped, answerStarted, answerFinished, wishDrafted, copyAsked } = draftsSlice.actions;
export const { selectTypedPrice, selectAnswering, selectDraftWish } = draftsSlice.selectors;
