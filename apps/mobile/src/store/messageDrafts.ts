import type { MessageAudience, Recipient } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MessageDraft {
  audience: MessageAudience;
  recipient: Recipient | null;
  body: string;
}

const BLANK: MessageDraft = { audience: 'everyone', recipient: null, body: '' };

/** An organizer's unsent message, by show, kept while they look something up on another tab. */
export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState: {} as Record<string, MessageDraft>,
  reducers: {
    draftPutAside(state, { payload: { showId, ...draft } }: PayloadAction<MessageDraft & { showId: string }>) {
      state[showId] = draft;
    },
  },
  selectors: { selectMessageDraft: (drafts, showId: string) => drafts[showId] ?? BLANK },
});

export const { draftPutAside } = messageDraftsSlice.actions;
export const { selectMessageDraft } = messageDraftsSlice.selectors;
