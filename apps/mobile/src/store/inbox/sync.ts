import { messageRoutes, type Message, type MessageKind } from '@card-show/core';

import { toProblem } from '../../lib/problem';
import type { AlertKind } from '../../services/push/pushService';
import { serverEvent, synced } from '../actions';
import { alertsRead, notify } from '../alerts';
import { saysChanged } from '../changes';
import { callRoute } from '../server';
import { selectAttendance, selectMe } from '../session/slice';
import { startSyncLoop, type SyncRun } from '../syncLoop';
import type { AppThunk, Listen, RootState } from '../types';
import { destinationOf } from './destination';
import { inboxSlice, inboxWanted, messagesSeen, selectInbox, type ReadMark } from './slice';

const { fetchFailed, newestFetched, olderFetched, markSent } = inboxSlice.actions;

/** Of the messages that came while the connection was down, this many interrupt. The badge counts the rest. */
const MAX_LATE_ALERTS = 2;

/** The switch in Settings that each goes by, where that is not the one for messages. */
const ALERT_KINDS: { [Kind in MessageKind]?: AlertKind } = {
  raffle: 'raffles',
  rating: 'deals',
  'missing-copy': 'deals',
};

const alertAbout =
  (message: Message): AppThunk =>
  (dispatch, getState) => {
    const me = selectMe(getState());
    const { id, kind, title, body } = message;
    const destination = (me && destinationOf(message, me)) ?? { screen: 'Inbox' };
    dispatch(notify({ id, kind: ALERT_KINDS[kind] ?? 'messages', title, body, destination, inbox: false }));
  };

/** A mark that does not get through stays in the slice, for the next connection. */
const sendMark =
  (body: ReadMark): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(callRoute(messageRoutes.markRead, { body })).then(
      () => dispatch(markSent(body)),
      () => undefined,
    );

async function refetchNewest({ dispatch, getState, pause, call, cause }: SyncRun): Promise<void> {
  const { messages, unsentMarks, loaded } = selectInbox(getState());
  await pause(Promise.all(unsentMarks.map((mark) => dispatch(sendMark(mark)))));
  const page = await call(messageRoutes.inbox, { query: {} });
  const known = new Set(selectInbox(getState()).messages.map(({ id }) => id));
  dispatch(newestFetched({ page, heldIds: messages.map(({ id }) => id) }));
  if (!loaded || !synced.match(cause)) return;
  const missed = page.messages.filter(({ id, read }) => !read && !known.has(id));
  for (const message of missed.slice(0, MAX_LATE_ALERTS).reverse()) dispatch(alertAbout(message));
}

export const fetchOlder =
  (before: number): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(callRoute(messageRoutes.inbox, { query: { before } })).then(
      (page) => dispatch(olderFetched({ page, before })),
      (thrown) => dispatch(fetchFailed(toProblem(thrown))),
    );

/** Joining a show brings its earlier announcements. */
function selectShowAndRoles(state: RootState): string | undefined {
  const attendance = selectAttendance(state);
  return attendance ? `${attendance.show.id} ${attendance.roles.join()}` : undefined;
}

export function listenForMessages(listen: Listen): void {
  listen({
    actionCreator: serverEvent('message:new'),
    effect: ({ payload }, { dispatch }) => dispatch(alertAbout(payload)),
  });

  startSyncLoop(listen, {
    isDue: (action, state) =>
      (synced.match(action) && selectInbox(state).unsentMarks.length > 0) ||
      inboxWanted.match(action) ||
      saysChanged(action, 'inbox', 'booth'),
    selectScope: selectShowAndRoles,
    run: refetchNewest,
    failed: fetchFailed,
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
