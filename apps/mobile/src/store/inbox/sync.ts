import { messageRoutes, type Message } from '@card-show/core';

import { toProblem } from '../../lib/problem';
import { serverEvent, synced } from '../actions';
import { alertsRead, notify } from '../alerts';
import { callRoute } from '../server';
import { selectAttendance, selectMe } from '../session/slice';
import type { AppThunk, Listen, RootState } from '../types';
import { destinationOf } from './destination';
import { inboxSlice, messagesSeen, selectInbox, type ReadMark } from './slice';

const { fetchStarted, fetchFailed, newestFetched, olderFetched, markSent } = inboxSlice.actions;

/** Of the messages that came while the connection was down, this many interrupt. The badge counts the rest. */
const MAX_LATE_ALERTS = 2;

const alertAbout =
  (message: Message): AppThunk =>
  (dispatch, getState) => {
    const me = selectMe(getState());
    const { id, kind, title, body } = message;
    const destination = (me && destinationOf(message, me)) ?? { screen: 'Inbox' };
    dispatch(notify({ id, kind: kind === 'raffle' ? 'raffles' : 'messages', title, body, destination, inbox: false }));
  };

/** A mark that does not get through stays in the slice, for the next connection. */
const sendMark =
  (body: ReadMark): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(callRoute(messageRoutes.markRead, { body })).then(
      () => dispatch(markSent(body)),
      () => undefined,
    );

/** Fetches the newest page, or with `before` an older one. Resolves with the unread messages that were not held. */
export const fetchInbox =
  (before?: number): AppThunk<Promise<Message[]>> =>
  async (dispatch, getState) => {
    const { messages, unsentMarks } = selectInbox(getState());
    dispatch(fetchStarted());
    const asker = selectMe(getState())?.id;
    try {
      await Promise.all(unsentMarks.map((mark) => dispatch(sendMark(mark))));
      const page = await dispatch(callRoute(messageRoutes.inbox, { query: { before } }));
      if (asker && asker !== selectMe(getState())?.id) return [];
      const known = new Set(selectInbox(getState()).messages.map(({ id }) => id));
      dispatch(
        before ? olderFetched({ page, before }) : newestFetched({ page, heldIds: messages.map(({ id }) => id) }),
      );
      return page.messages.filter(({ id, read }) => !read && !known.has(id));
    } catch (thrown) {
      dispatch(fetchFailed(toProblem(thrown)));
      return [];
    }
  };

function seatOf(state: RootState): string | undefined {
  const attendance = selectAttendance(state);
  return attendance ? `${attendance.show.id} ${attendance.roles.join()}` : undefined;
}

export function listenForMessages(listen: Listen): void {
  listen({
    actionCreator: serverEvent('message:new'),
    effect: ({ payload }, { dispatch }) => dispatch(alertAbout(payload)),
  });

  listen({
    actionCreator: synced,
    async effect(_action, { dispatch, getState }) {
      const { loaded } = selectInbox(getState());
      const missed = await dispatch(fetchInbox());
      if (loaded) for (const message of missed.slice(0, MAX_LATE_ALERTS).reverse()) dispatch(alertAbout(message));
    },
  });

  // Joining a show brings its earlier announcements.
  listen({
    predicate: (_action, now, before) => selectInbox(now).loaded && !!seatOf(now) && seatOf(now) !== seatOf(before),
    effect: (_action, { dispatch }) => void dispatch(fetchInbox()),
  });

  listen({ actionCreator: messagesSeen, effect: ({ payload }, { dispatch }) => void dispatch(sendMark(payload)) });

  // A tap on a message's notification.
  listen({
    actionCreator: alertsRead,
    effect({ payload }, { dispatch, getState }) {
      const message = selectInbox(getState()).messages.find(({ id, read }) => id === payload.id && !read);
      if (message) dispatch(messagesSeen({ from: message.seq, through: message.seq }));
    },
  });
}
