import type { Category, FoundCard } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_SEARCHES = 10;
const MAX_CARDS = 10;

export interface RecentSearch {
  text: string;
  /** Null for every category. */
  category: Category | null;
}

interface SearchHistory {
  /** Newest first, as are the cards. */
  searches: RecentSearch[];
  cards: FoundCard[];
}

const initialState: SearchHistory = { searches: [], cards: [] };

export const searchHistorySlice = createSlice({
  name: 'searchHistory',
  initialState,
  reducers: {
    searchMade(state, { payload }: PayloadAction<RecentSearch>) {
      const others = state.searches.filter(({ text }) => text.toLowerCase() !== payload.text.toLowerCase());
      if (payload.text) state.searches = [payload, ...others].slice(0, MAX_SEARCHES);
    },
    cardOpened(state, { payload }: PayloadAction<FoundCard>) {
      state.cards = [payload, ...state.cards.filter(({ id }) => id !== payload.id)].slice(0, MAX_CARDS);
    },
    searchHistoryCleared: () => initialState,
  },
  selectors: { selectRecentSearches: ({ searches }) => searches, selectRecentCards: ({ cards }) => cards },
});

export const { searchMade, cardOpened, searchHistoryCleared } = searchHistorySlice.actions;
export const { selectRecentSearches, selectRecentCards } = searchHistorySlice.selectors;
