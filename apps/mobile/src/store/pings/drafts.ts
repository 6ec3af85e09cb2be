import type { AnswerState, AskTerms } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { incomingFetched, isPingEnded } from './actions';
import { ANY_COPY, type Wish } from './unconfirmed';

const MAX_OPEN_TEXTS = 10;

interface OpenText {
  field: string;
  text: string;
}

/** Work in progress. It lives here because rows are recycled and screens are left. */
interface Drafts {
  /** What the vendor has typed, by ping. */
  prices: Record<string, string>;
  /** The stock item that they have picked, by ping. */
  itemIds: Record<string, string>;
  /** The answers that are on their way, by ping. */
  answering: Record<string, AnswerState['answer']>;
  /** The last ping that was composed and not sent. */
  wish: Wish | null;
  /** What the search that led to it asked for. */
  asked?: Partial<AskTerms>;
  /** The notes in forms that are open, newest first. A form that is closed takes its own away. */
  openTexts: OpenText[];
}

function dropAnswerDraft(state: Drafts, pingId: string): void {
  for (const byPing of [state.prices, state.itemIds]) Reflect.deleteProperty(byPing, pingId);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { prices: {}, itemIds: {}, answering: {}, wish: null, openTexts: [] } as Drafts,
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
    /** The copy's own price takes the place of what was typed. */
    copyPicked(state, { payload: { pingId, itemId } }: PayloadAction<{ pingId: string; itemId: string }>) {
      dropAnswerDraft(state, pingId);
      state.itemIds[pingId] = itemId;
    },
    offerSent: (state, { payload: pingId }: PayloadAction<string>) => dropAnswerDraft(state, pingId),
    /** An offer that is withdrawn becomes a draft again. */
    offerSetAside(state, { payload }: PayloadAction<{ pingId: string; text: string; itemId?: string | null }>) {
      if (state.itemIds[payload.pingId]) return;
      state.prices[payload.pingId] ??= payload.text;
      if (payload.itemId) state.itemIds[payload.pingId] = payload.itemId;
    },
    textKept(state, { payload }: PayloadAction<OpenText>) {
      const others = state.openTexts.filter(({ field }) => field !== payload.field);
      state.openTexts = payload.text ? [payload, ...others].slice(0, MAX_OPEN_TEXTS) : others;
    },
    wishDrafted(state, { payload }: PayloadAction<Wish | null>) {
      state.wish = payload;
    },
    /** A search that asks for something new replaces an unsent wish's choices. Its note is kept. */
    copyAsked(state, { payload: { card, asked } }: PayloadAction<{ card: Wish['card']; asked: Partial<AskTerms> }>) {
      const unsent = state.wish?.card.id === card.id ? state.wish : null;
      if (!unsent || JSON.stringify(asked) !== JSON.stringify(state.asked))
        state.wish = { ...ANY_COPY, ...unsent, ...asked, card };
      state.asked = asked;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(incomingFetched, (state, { payload }) => {
        // A price that was meant for a copy that has gone must not pass to the next one.
        for (const { id, match } of payload.pings) {
          const pickedId = state.itemIds[id];
          if (pickedId && !match?.rows.some((row) => row.id === pickedId)) dropAnswerDraft(state, id);
        }
      })
      .addMatcher(isPingEnded, (state, { payload }) => dropAnswerDraft(state, payload.pingId)),
  selectors: {
    selectTypedPrice: ({ prices }, pingId: string) => prices[pingId],
    selectPickedItemId: ({ itemIds }, pingId: string) => itemIds[pingId],
    selectAnswering: ({ answering }, pingId: string) => answering[pingId],
    selectOpenText: ({ openTexts }, name: string) => openTexts.find(({ field }) => field === name)?.text,
    selectDraftWish: ({ wish }, cardId: string) => (wish?.card.id === cardId ? wish : null),
  },
});

export const {
  priceTyped,
  copyPicked,
  offerSent,
  offerSetAside,
  answerStarted,
  answerFinished,
  wishDrafted,
  copyAsked,
  textKept,
} = draftsSlice.actions;
export const { selectTypedPrice, selectPickedItemId, selectAnswering, selectDraftWish, selectOpenText } =
  draftsSlice.selectors;
