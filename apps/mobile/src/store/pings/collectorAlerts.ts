import { isLiveStatus, type PingResponse, type SentPing } from '@card-show/core';
import { isAnyOf } from '@reduxjs/toolkit';

import { cardTitle, joinFacts } from '../../lib/cardLabel';
import { i18n } from '../../lib/i18n';
import { priceLabel, tableLabel } from '../../lib/pingLabel';
import type { Problem } from '../../lib/problem';
import type { PushPayload } from '../../services/push/pushService';
import { serverEvent } from '../actions';
import { notify } from '../alerts';
import type { AppThunk, Listen } from '../types';
import { isPingSent, sentFetched } from './actions';
import { isSameAcceptance, type Acceptance, type Unconfirmed } from './outbox';
import { selectCurrency, selectSentPing, selectSentPings } from './sentSelectors';

/** Each ping has one place in the inbox, which holds its latest news. */
export const pingAlertId = (pingId: string): string => `answers:${pingId}`;

const alertAbout = (pingId: string, words: Pick<PushPayload, 'title' | 'body' | 'evident'>): AppThunk =>
  notify({
    id: pingAlertId(pingId),
    kind: 'answers',
    ...words,
    destination: { screen: 'PingStatus', params: { pingId } },
  });

export const alertUnsent = ({ id, card }: Unconfirmed): AppThunk =>
  alertAbout(id, {
    title: i18n.t('pings:alerts.unsent', { card: cardTitle(card) }),
    body: i18n.t('pings:alerts.unsentBody'),
    evident: true,
  });

export const alertAcceptanceRefused = ({ pingId }: Acceptance, { message }: Problem): AppThunk =>
  alertAbout(pingId, { title: message });

const missingFrom = (others: PingResponse[], responses: PingResponse[]): PingResponse[] =>
  responses.filter((response) => !others.some((other) => isSameAcceptance(other, response)));

const alertToChanges =
  (ping: SentPing, before: SentPing | undefined): AppThunk =>
  (dispatch, getState) => {
    // On a new device, pings that are long over are not news.
    if (!isLiveStatus((before ?? ping).status)) return;
    const card = cardTitle(ping.card);
    const [fresh] = missingFrom(before?.responses ?? [], ping.responses);
    const withdrawn = missingFrom(ping.responses, before?.responses ?? []).find(({ accepted }) => accepted);
    if (withdrawn) {
      dispatch(
        alertAbout(ping.id, { title: i18n.t('pings:alerts.withdrawn', { vendor: withdrawn.businessName, card }) }),
      );
    } else if (fresh) {
      const count = ping.responses.length;
      const body = joinFacts(
        priceLabel(fresh.price, selectCurrency(getState())),
        tableLabel(fresh.table),
        count > 1 && i18n.t('pings:status.have', { count }),
      );
      const title = i18n.t('pings:alerts.have', { vendor: fresh.businessName, card });
      dispatch(alertAbout(ping.id, { title, body, evident: true }));
    }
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
