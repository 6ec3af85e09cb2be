import { isLiveStatus, type OfferEnding, type PingResponse, type SentPing } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { cardTitle, joinFacts } from '../../lib/cardLabel';
import { i18n } from '../../lib/i18n';
import { copyLabel, priceLabel, shareLabel, tableLabel, wishLabel } from '../../lib/pingLabel';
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

type News = {
  about: OfferEnding | 'repriced' | 'otherCopy' | 'held' | 'spokenFor' | 'have';
  response: PingResponse;
  isGone?: boolean;
};

const copyFacts = ({ copy, qty = 1 }: PingResponse, ping: SentPing): string =>
  joinFacts(copy && (ping.anyPrinting ? copyLabel(copy, ping) : wishLabel(copy)), shareLabel(qty, ping.qty));

function changeTo(old: PingResponse, ping: SentPing): News | undefined {
  const { responses, endedOffers } = ping;
  const isSame = ({ vendorId }: { vendorId: string }): boolean => vendorId === old.vendorId;
  const response = responses.find(isSame);
  if ((response ?? old).sold) return undefined;
  if (!response) return { about: endedOffers.find(isSame)?.ended ?? 'withdrawn', response: old, isGone: true };
  if (copyFacts(response, ping) !== copyFacts(old, ping)) return { about: 'otherCopy', response };
  if (response.heldUntil && !old.heldUntil) return { about: 'held', response };
  if (response.onTheWay && response.spokenFor && !old.spokenFor) return { about: 'spokenFor', response };
  return response.price === old.price ? undefined : { about: 'repriced', response };
}

/** What a collector most needs to hear: what affects a table they are walking to, then a new offer, then any other change. */
function newsSince(before: PingResponse[], ping: SentPing): News | undefined {
  const changes = before.flatMap((old) => changeTo(old, ping) ?? []);
  const response = ping.responses.find(({ vendorId }) => !before.some((old) => old.vendorId === vendorId));
  return changes.find((change) => change.response.accepted) ?? (response ? { about: 'have', response } : changes[0]);
}

const alertToChanges =
  (ping: SentPing, before: SentPing | undefined): AppThunk =>
  (dispatch, getState) => {
    const news = ping !== before && newsSince(before?.responses ?? [], ping);
    if (!news) return;
    const { about, response, isGone } = news;
    const isWalking = about !== 'have' && response.accepted && ping.status !== 'closed';
    // A ping that is long over is not news, but an unread alert about it must not stay wrong.
    if (!isWalking && !isLiveStatus((before ?? ping).status) && !selectHasNews(getState(), ping.id)) return;

    const count = ping.responses.length;
    const title = i18n.t(`pings:alerts.${about}`, { vendor: response.businessName, card: cardTitle(ping.card) });
    const price = priceLabel(response.price, selectCurrency(getState()), response.qty);
    const body = joinFacts(
      !isGone && joinFacts(price, copyFacts(response, ping), tableLabel(response.table)),
      count > (isGone ? 0 : 1) && i18n.t('pings:status.have', { count }),
    );
    dispatch(
      alertAbout(ping.id, {
        title,
        body,
        evident: !isWalking,
        quiet: about !== 'have' && about !== 'held' && !isWalking,
      }),
    );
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
