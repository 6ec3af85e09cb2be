import { isLiveStatus, type SentPing } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, NavyHeader, type Figure } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useAttendance, useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { formatCount, formatMoney } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { usePresenceQuery } from '../../../store/endpoints/pings';
import { fittingOffers } from '../../../store/pings/order';
import { isConfirmed, selectCurrency, type MyPing } from '../../../store/pings/sentSelectors';
import { Countdown } from '../../shared/pings/Countdown';
import { describeStatus } from '../../shared/pings/describeStatus';

/** The vendors at the show, apart from the collector's own table. */
function useOtherVendors(ping: MyPing): { vendors: number; online: number } | undefined {
  const attendance = useAttendance();
  const online = useOnline();
  const wanted = online && isConfirmed(ping) && isLiveStatus(ping.status) && attendance?.show.id === ping.showId;
  useInView('presence');
  const { currentData } = usePresenceQuery(wanted ? { params: { id: ping.showId } } : skipToken);
  const others = (count: number): number => Math.max(0, count - Number(attendance?.roles.includes('vendor')));
  return currentData && { vendors: others(currentData.vendors), online: others(currentData.online) };
}

export function StatusHeader({ ping }: { ping: MyPing }): ReactElement {
  const { t } = useTranslation('pings');
  const currency = useAppSelector(selectCurrency);
  const words = describeStatus(ping, useOtherVendors(ping));

  function figuresOf(sent: SentPing): Figure[] {
    const { status, expiresAt, responses, notCount } = sent;
    if (!isLiveStatus(status) && responses.length + notCount === 0) return [];
    const best = fittingOffers(sent)[0]?.price;
    return [
      ...(isLiveStatus(status) ? [{ label: t('status.timeLeft'), value: <Countdown until={expiresAt} /> }] : []),
      { label: t('status.bestPrice'), value: best == null ? t('status.none') : formatMoney(best, currency) },
      { label: t('status.not'), value: formatCount(notCount) },
    ];
  }

  return (
    <NavyHeader
      back
      {...words}
      kicker={cardTitle(ping.card)}
      figures={isConfirmed(ping) ? figuresOf(ping) : []}
      action={
        <IconButton icon="list" tone="white" label={t('mine.title')} onPress={() => goTo({ screen: 'MyPings' })} />
      }
    />
  );
}
