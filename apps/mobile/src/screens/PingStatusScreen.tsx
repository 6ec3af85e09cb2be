import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Blank, Button, Page, QueryView } from '../components/ui';
import { RatingPrompts } from '../features/deals/RatingPrompts';
import { Answers } from '../features/pingStatus/Answers';
import { StatusActions } from '../features/pingStatus/StatusActions';
import { StatusHeader } from '../features/pingStatus/StatusHeader';
import { useAlertsSeen } from '../features/pings/useAlertsSeen';
import { usePingsQuery } from '../features/pings/usePingsQuery';
import { WishLines } from '../features/pings/WishLines';
import { useAttendance } from '../hooks/session';
import { useAppSelector } from '../hooks/store';
import { goTo } from '../lib/navigate';
import type { ScreenProps } from '../lib/routes';
import { pingAlertId } from '../store/pings/collectorAlerts';
import { isConfirmed, selectMyPing } from '../store/pings/sentSelectors';

export function PingStatusScreen({ route }: ScreenProps<'PingStatus'>): ReactElement {
  const ping = useAppSelector((state) => selectMyPing(state, route.params.pingId));
  const showId = useAttendance()?.show.id;
  useAlertsSeen('answers', pingAlertId(route.params.pingId));
  if (!ping) return <UnknownPing />;
  const actionable = ping.showId === showId && ping.status !== 'sending' && ping.status !== 'checking';
  return (
    <Page key={ping.id} header={<StatusHeader ping={ping} />} footer={actionable && <StatusActions ping={ping} />}>
      <WishLines untitled wish={ping} />
      {isConfirmed(ping) && <Answers ping={ping} />}
      {isConfirmed(ping) && <RatingPrompts pingId={ping.id} />}
    </Page>
  );
}

function UnknownPing(): ReactElement {
  const { t } = useTranslation('pings');
  return (
    <Page title={t('status.title')}>
      <QueryView query={usePingsQuery('sent', [])}>
        {() => (
          <Blank icon="help-circle-outline" title={t('status.missing')}>
            <Button label={t('mine.title')} onPress={() => goTo({ screen: 'MyPings' }, { replace: true })} />
          </Blank>
        )}
      </QueryView>
    </Page>
  );
}
