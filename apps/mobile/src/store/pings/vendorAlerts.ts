import { automaticPrice, SECOND, type AnswerState, type IncomingPing } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { cardTitle, joinFacts } from '../../lib/cardLabel';
import { i18n } from '../../lib/i18n';
import { askDetails, badgeLabel, copyLabel, priceLabel, wishLabel } from '../../lib/pingLabel';
import type { Destination } from '../../lib/routes';
import type { PushPayload } from '../../services/push/pushService';
import { serverEvent } from '../actions';
import { notify } from '../alerts';
import { selectAutoAnswer } from '../autoAnswer/slice';
import { selectDevice } from '../device';
import type { Listen, RootState } from '../types';
import { incomingFetched, isPingAnswered } from './actions';
import { selectWordFinder } from './alertWords';
import { isOnTheWay, selectWaitingPings } from './incomingSelectors';
import { selectCurrency } from './sentSelectors';

const INCOMING_LIST: Destination = { screen: 'Vendor', params: { tab: 'incoming' } };

/** Pings this close together are one burst. One that never lets up still alerts at intervals. */
export const BURST = { gapMs: 0.4 * SECOND, longestMs: 5 * SECOND } as const;

/** `first` leads the list, so it is a match if any is, or else names an alert `word` if any does. */
function burstAlert(first: IncomingPing, pings: IncomingPing[], word: string | undefined): PushPayload {
  const card = cardTitle(first.card);
  const named = word && i18n.t('vendor:row.word', { word });
  // A match or an alert word keeps its own place in the inbox. Other pings take one another's.
  const alert = {
    id: first.match || word ? `pings:${first.id}` : 'pings',
    kind: 'pings',
    evident: true,
    destination: INCOMING_LIST,
  } as const;
  if (pings.length === 1) {
    const reason = first.match ? badgeLabel(first.match) : named;
    const title = i18n.t('vendor:alerts.one', { name: first.collector.displayName, card });
    return { ...alert, title, body: joinFacts(reason, wishLabel(first), askDetails(first)), pingId: first.id };
  }
  const matches = pings.filter(({ match }) => match).length;
  return {
    ...alert,
    title: i18n.t('vendor:alerts.several', { count: pings.length }),
    body: joinFacts(
      matches > 0 ? i18n.t('vendor:alerts.matches', { count: matches }) : named,
      i18n.t('vendor:alerts.including', { card }),
    ),
  };
}

const isArrival = isAnyOf(serverEvent('ping:new'), incomingFetched);

/** An automatic answer follows its ping. One that has not come by then will not, as when the copy is held. */
export const AUTOMATIC_ANSWER_WAIT_MS = 3 * SECOND;

function expectsAutomaticAnswer(state: RootState, { match, dealer }: IncomingPing): boolean {
  const settings = selectAutoAnswer(state);
  return (
    !!settings && !settings.away && !!match?.rows.some((row) => automaticPrice(settings, row, dealer) !== undefined)
  );
}

function listenForBursts(listen: Listen): void {
  listen({
    matcher: isArrival,
    async effect(_action, { dispatch, getState, getOriginalState, take, delay, unsubscribe, subscribe }) {
      const known = getOriginalState().incoming.pings;
      if (Object.keys(getState().incoming.pings).every((id) => known[id])) return;
      unsubscribe();
      const deadline = Date.now() + BURST.longestMs;
      // Android runs no timers in the background, so there the alert cannot wait for the burst to end.
      while (selectDevice(getState()).inFront && (await take(isArrival, BURST.gapMs)) && Date.now() < deadline);
      subscribe();

      function alertTo(ids: string[]): void {
        const pings = selectWaitingPings(getState()).filter(({ id }) => ids.includes(id));
        if (pings[0]) dispatch(notify(burstAlert(pings[0], pings, selectWordFinder(getState())(pings[0]))));
      }
      const fresh = selectWaitingPings(getState()).filter(({ id }) => !known[id]);
      const leftToStock = fresh.filter((ping) => expectsAutomaticAnswer(getState(), ping)).map(({ id }) => id);
      alertTo(fresh.map(({ id }) => id).filter((id) => !leftToStock.includes(id)));
      if (leftToStock.length === 0) return;
      await delay(AUTOMATIC_ANSWER_WAIT_MS);
      alertTo(leftToStock);
    },
  });
}

interface Visit extends Pick<IncomingPing, 'id' | 'card' | 'anyPrinting' | 'variant' | 'grade'> {
  myAnswer?: Pick<AnswerState, 'copy' | 'qty' | 'acceptedPrice' | 'location'>;
}

/** Who, for which copy, at what price, and where it is. A visit has one place in the inbox, so "not coming" replaces "on the way". */
function visitAlert(state: RootState, visit: Visit, name: string, isComing: boolean): PushPayload {
  const { copy, qty, acceptedPrice, location } = visit.myAnswer ?? {};
  const title = i18n.t(isComing ? 'vendor:onTheWay' : 'vendor:notComing', { name });
  const price = acceptedPrice != null && priceLabel(acceptedPrice, selectCurrency(state), qty);
  const body = joinFacts(cardTitle(visit.card), copy ? copyLabel(copy, visit) : wishLabel(visit), price, location);
  return { id: `on-the-way:${visit.id}`, kind: 'deals', title, body, destination: INCOMING_LIST };
}

function listenForVisits(listen: Listen): void {
  listen({
    matcher: isAnyOf(isPingAnswered, incomingFetched),
    effect(_action, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState().incoming.pings;
      for (const ping of Object.values(getState().incoming.pings)) {
        if (isOnTheWay(ping) === isOnTheWay(before[ping.id]) || ping.myAnswer?.sold) continue;
        const alert = visitAlert(getState(), ping, ping.collector.displayName, isOnTheWay(ping));
        // Where the offer has ended, that was the vendor's own doing.
        dispatch(notify({ ...alert, quiet: ping.myAnswer?.answer !== 'have' }));
      }
    },
  });
  // Navigate still works after a ping has left the list.
  for (const actionCreator of [serverEvent('deal:new'), serverEvent('deal:taken-back')])
    listen({
      actionCreator,
      effect({ payload: deal }, { dispatch, getState }) {
        const id = deal.pingId ?? deal.id;
        if (getState().incoming.pings[id]) return;
        const [line] = deal.lines;
        const visit = { ...deal, id, myAnswer: line && { ...line.offer, location: line.location } };
        const alert = visitAlert(getState(), visit, deal.partner.name, !deal.takenBack);
        const more = deal.lines.length > 1 && i18n.t('walk:pull.more', { count: deal.lines.length - 1 });
        dispatch(notify({ ...alert, body: joinFacts(alert.body, more) }));
      },
    });
}

export function listenForVendorAlerts(listen: Listen): void {
  listenForBursts(listen);
  listenForVisits(listen);
  listen({
    actionCreator: serverEvent('search:notice'),
    effect({ payload: { card, match } }, { dispatch }) {
      const title = i18n.t('vendor:alerts.searched', { card: cardTitle(card) });
      const body = badgeLabel(match);
      dispatch(notify({ id: 'searches', kind: 'searches', quiet: true, title, body, destination: INCOMING_LIST }));
    },
  });
}
