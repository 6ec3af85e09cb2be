import { createSelector } from '@reduxjs/toolkit';

import { describeBooth } from '../../features/vendor/header/describeBooth';
import { cardTitle, joinFacts } from '../../lib/cardLabel';
import { i18n } from '../../lib/i18n';
import { askDetails, badgeLabel, priceLabel, wishLabel } from '../../lib/pingLabel';
import type { Watch, WatchMessage } from '../../services/watch/messages';
import type { StartedStore } from '../../store/createStore';
import { selectOnline } from '../../store/connection';
import { selectClockAhead } from '../../store/pings/clock';
import { selectRankedPings, selectWaitingPings, usualPrice } from '../../store/pings/incomingSelectors';
import { selectAlertsPaused } from '../../store/pings/preferences';
import { selectAttendance } from '../../store/session/slice';
import { answerFromOutside, wakeUp } from './answerFromOutside';
import { follow } from './follow';

/** The head of the list. It keeps a message far below WatchConnectivity's size limit. */
const MAX_PINGS = 25;

const selectSnapshot = createSelector(
  [selectRankedPings, selectWaitingPings, selectAlertsPaused, selectAttendance, selectOnline, selectClockAhead],
  (pings, waiting, paused, attendance, online, clockAhead): WatchMessage<'WatchSnapshot'> => {
    if (!attendance?.booth) return { headline: i18n.t('device:watchAway'), canAnswer: false, pings: [] };
    const { tables } = attendance.booth;
    return {
      headline: describeBooth({ online, fetched: true, tables, toAnswer: 0, inStock: 0, paused: false }).headline,
      canAnswer: online,
      pings: pings.slice(0, MAX_PINGS).map(({ ping, word }) => {
        const price = usualPrice(ping);
        return {
          id: ping.id,
          title: cardTitle(ping.card),
          detail: joinFacts(word && i18n.t('vendor:row.word', { word }), wishLabel(ping), askDetails(ping), ping.note),
          badge: ping.match && badgeLabel(ping.match),
          price: price === null ? null : priceLabel(price, attendance.show.currency, ping.qty),
          answer: ping.myAnswer?.answer === 'withdrawn' ? null : ping.myAnswer?.answer,
          alerts: !paused && waiting.includes(ping),
          expiresAt: Date.parse(ping.expiresAt) - clockAhead,
        };
      }),
    };
  },
);

/** Keeps the watch's list the same as the phone's, and passes its answers on. */
export function connectWatch(app: StartedStore, watch: Watch): void {
  follow(app, selectSnapshot, watch.publish);
  watch.onRequest(async ({ pingId, answer }) => {
    const failure = pingId && answer ? await answerFromOutside(app, pingId, answer) : void (await wakeUp(app));
    return { failure, snapshot: selectSnapshot(app.store.getState()) };
  });
}
