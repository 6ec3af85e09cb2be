import type { InboxMessage, InboxPage, Message } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../lib/problem';
import { serverEvent } from '../actions';

/** A range of messages, by `seq`, that the person has seen. */
export interface ReadMark {
  from: number;
  through: number;
  showId?: string;
}

interface Inbox {
  /** Newest first. */
  messages: InboxMessage[];
  /** False until the first page has come. */
  loaded: boolean;
  next: number | null;
  /** Unread messages on the pages that have not been fetched. */
  olderUnread: number;
  /** Marks that the server has yet to confirm, oldest first. */
  unsentMarks: ReadMark[];
  problem: Problem | null;
}

const initialState: Inbox = { messages: [], loaded: false, next: null, olderUnread: 0, unsentMarks: [], problem: null };

const covers = ({ from, through, showId }: ReadMark, message: Message): boolean =>
  from <= message.seq && message.seq <= through && (!showId || showId === message.showId);

const countUnread = (messages: InboxMessage[]): number => messages.filter(({ read }) => !read).length;

/** Adds messages to those that are kept. Nothing that has been read becomes unread. */
function merge(state: Inbox, added: InboxMessage[], kept = state.messages): void {
  const seen = new Set([...state.messages, ...added].filter(({ read }) => read).map(({ id }) => id));
  const isRead = (message: Message): boolean =>
    seen.has(message.id) || state.unsentMarks.some((mark) => covers(mark, message));
  const byId = new Map([...kept, ...added].map((message) => [message.id, { ...message, read: isRead(message) }]));
  state.messages = [...byId.values()].sort((a, b) => b.seq - a.seq);
}

function turnPage(state: Inbox, page: InboxPage, kept: InboxMessage[]): void {
  merge(state, page.messages, kept);
  Object.assign(state, {
    loaded: true,
    problem: null,
    next: page.next,
    olderUnread: page.unread - countUnread(page.messages),
  });
}

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    /** Asks for the newest page. */
    inboxWanted(state) {
      state.problem = null;
    },
    fetchFailed(state, { payload }: PayloadAction<Problem>) {
      state.problem = payload;
    },
    /** The page replaces what was held when it was asked for, but not what has arrived since. */
    newestFetched(state, { payload: { page, heldIds } }: PayloadAction<{ page: InboxPage; heldIds: string[] }>) {
      const held = new Set(heldIds);
      const arrivedSince = state.messages.filter(({ id }) => !held.has(id));
      turnPage(state, page, arrivedSince);
    },
    olderFetched(state, { payload: { page, before } }: PayloadAction<{ page: InboxPage; before: number }>) {
      if (state.next === before) turnPage(state, page, state.messages);
    },
    messagesSeen(state, { payload: mark }: PayloadAction<ReadMark>) {
      state.unsentMarks.push(mark);
      for (const message of state.messages) message.read ||= covers(mark, message);
      if (mark.from === 0 && !mark.showId) state.olderUnread = 0;
    },
    markSent(state, { payload }: PayloadAction<ReadMark>) {
      state.unsentMarks = state.unsentMarks.filter((mark) => JSON.stringify(mark) !== JSON.stringify(payload));
    },
  },
  extraReducers: (builder) =>
    builder.addCase(serverEvent('message:new'), (state, { payload }) => merge(state, [{ ...payload, read: false }])),
  selectors: {
    selectInbox: (inbox) => inbox,
    selectUnreadMessageCount: ({ messages, olderUnread }) => countUnread(messages) + olderUnread,
    selectUnreadAtShow: ({ messages }, showId: string | undefined) =>
      countUnread(messages.filter((message) => message.showId === showId)),
  },
});

export const { inboxWanted, messagesSeen } = inboxSlice.actions;
export const { selectInbox, selectUnreadMessageCount, selectUnreadAtShow } = inboxSlice.selectors;
