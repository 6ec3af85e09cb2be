import { isLiveStatus, type PingResponse, type SentPing } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { cardTitle, joinFacts } from '../../lib/cardLabel';
import { i18n } from '../../lib/i18n';
import { priceLabel, tableLabel } from '../../lib/pingLabel';
import { serverEvent } from '../actions';
import { notify, selectAlerts } from '../alerts';
import type { AppThunk, Listen, RootState } from '../types';
import { isPingSent, sentFetched } from './actions';
import { pingAlert, pingAlertId, type AlertWords } from './pingAlert';
import { selectCurrency, selectSentPing, selectSentPings } from './sentSelectors';
import type { Unconfirmed } from './unconfirmed';

export const selectHasNews = (state: RootState, pingId: string): boolean =>
  selectAlerts(state).some(({ id, read }) => !read && id === pingAlertId(pingId));

const alertAbout = (pingId: string, words: AlertWords): AppThunk => notify(pingAlert(pingId, words));

export const alertUnsent = ({ id, card }: Unconfirmed): AppThunk =>
  alertAbout(id, {
    title: i18n.t('pings:alerts.unsent', { card: cardTitle(card) }),
    body: i18n.t('pings:alerts.unsentBody'),
    evident: true,
  });

type News = { about: 'withdrawn' | 'repriced' | 'have'; response: PingResponse };

/** What a collector most needs to hear: first what affects a table they are walking to, then a new "have". */
function newsBetween(before: PingResponse[], now: PingResponse[]): News | undefined {
  const sameVendor = (responses: PingResponse[], { vendorId }: PingResponse): PingResponse | undefined =>
    responses.find((other) => other.vendorId === vendorId);
  for (const old of before.filter(({ accepted }) => accepted)) {
    const response = sameVendor(now, old);
    if (!response) return { about: 'withdrawn', response: old };
    if (response.price !== old.price) return { about: 'repriced', response };
  }
  const response = now.find((answer) => !sameVendor(before, answer));
  return response && { about: 'have', response };
}

const alertToChanges =
  (ping: SentPing, before: SentPing | undefined): AppThunk =>
  (dispatch, getState) => {
    // On a new device, pings that are long over are not news.
    if (ping === before || !isLiveStatus((before ?? ping).status)) return;
    const news = newsBetween(before?.responses ?? [], ping.responses);
    if (!news) return;
    const { about, response } = news;
    const count = ping.responses.length;
    const title = i18n.t(`pings:alerts.${about}`, { vendor: response.businessName, card: cardTitle(ping.card) });
    const body = joinFacts(
      about !== 'withdrawn' &&
        joinFacts(priceLabel(response.price, selectCurrency(getState())), tableLabel(response.table)),
      (count > 1 || (count > 0 && about === 'withdrawn')) && i18n.t('pings:status.have', { count }),
    );
    dispatch(alertAbout(ping.id, { title, body, evident: about === 'have' }));
  };

/** Compares states rather than reading events, so that an answer missed offline alerts too, and a repeat does not. */
export function listenForAnswers(listen: Listen): void {
  listen({
    matcher: isAnyOf(serverEvent('ping:response'), sentFetched, isPingSent),
    effect(_action, { dispatch, getState, getOriginalState }) {
      const before = getOriginalState();
      for (const ping of selectSentPings(getState())) dispatch(alertToChanges(ping, selectSentPing(before, ping.id)));
    },
  });
}
