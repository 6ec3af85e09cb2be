import { isLiveStatus, type SentPing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, Page, QueryView } from '../components/ui';
import { RatingPrompts } from '../features/shared/deals/RatingPrompts';
import { Answers } from '../features/collector/pingStatus/Answers';
import { StatusActions } from '../features/collector/pingStatus/StatusActions';
import { StatusHeader } from '../features/collector/pingStatus/StatusHeader';
import { AddToWantsButton } from '../features/collector/wants/AddToWantsButton';
import { TablesThatSell } from '../features/shared/directory/TablesThatSell';
import { useAlertsSeen } from '../features/shared/pings/useAlertsSeen';
import { usePingsQuery } from '../features/shared/pings/usePingsQuery';
import { WishLines } from '../features/shared/pings/WishLines';
import { useInView } from '../hooks/inView';
import { useAttendance } from '../hooks/session';
import { useAppSelector } from '../hooks/store';
import { goTo } from '../lib/navigate';
import type { ScreenProps } from '../lib/routes';
import { pingAlertId } from '../store/pings/pingAlert';
import type { Unconfirmed } from '../store/pings/unconfirmed';
import { isConfirmed, selectMyPing } from '../store/pings/sentSelectors';

export function PingStatusScreen({ route }: ScreenProps<'PingStatus'>): ReactElement {
  const ping = useAppSelector((state) => selectMyPing(state, route.params.pingId));
  const showId = useAttendance()?.show.id;
  useInView('answeringVendors');
  useAlertsSeen('answers', pingAlertId(route.params.pingId));
  if (!ping) return <UnknownPing />;
  const actionable = ping.showId === showId && ping.status !== 'sending' && ping.status !== 'checking';
  return (
    <Page key={ping.id} header={<StatusHeader ping={ping} />} footer={actionable && <StatusActions ping={ping} />}>
      <WishLines untitled wish={ping} />
      {isConfirmed(ping) ? <Outcome ping={ping} /> : <NotConfirmed status={ping.status} />}
      {isConfirmed(ping) && ping.responses.length === 0 && (
        <TablesThatSell showId={ping.showId} category={ping.card.category} />
      )}
      {isConfirmed(ping) && ping.responses.length === 0 && <AddToWantsButton ask={ping} />}
    </Page>
  );
}

/** While the ping lives its answers come first. Afterwards, rating the deal is what is left to do. */
function Outcome({ ping }: { ping: SentPing }): ReactElement[] {
  const live = isLiveStatus(ping.status);
  const parts = [
    <Answers key="answers" ping={ping} />,
    <RatingPrompts key="ratings" pingId={ping.id} leading={!live} />,
  ];
  return live ? parts : parts.reverse();
}

function NotConfirmed({ status }: Pick<Unconfirmed, 'status'>): ReactElement | null {
  const { t } = useTranslation('pings');
  if (status === 'sending') return null;
  const icon = status === 'checking' ? 'sync-outline' : 'cloud-offline-outline';
  return <EmptyView icon={icon} title={t(`unconfirmed.${status}.title`)} hint={t(`unconfirmed.${status}.hint`)} />;
}

function UnknownPing(): ReactElement {
  const { t } = useTranslation('pings');
  return (
    <Page title={t('status.title')}>
      <QueryView query={usePingsQuery('sent', [])}>
        {() => (
          <EmptyView icon="help-circle-outline" title={t('status.missing')}>
            <Button label={t('mine.title')} onPress={() => goTo({ screen: 'MyPings' }, { replace: true })} />
          </EmptyView>
        )}
      </QueryView>
    </Page>
  );
}
