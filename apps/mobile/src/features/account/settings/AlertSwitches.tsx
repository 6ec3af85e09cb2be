import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, SwitchRow, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { alertKinds } from '../../../services/push/pushService';
import { alertKindToggled, selectSilencedKinds } from '../../../store/alerts';
import { ArrivalAlertsRow } from '../device/ArrivalAlertsRow';

export function AlertSwitches(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'alerts' });
  const dispatch = useAppDispatch();
  const silenced = useAppSelector(selectSilencedKinds);
  return (
    <Panel rows title={t('title')}>
      <Text size="detail" tone="soft">
        {t('hint')}
      </Text>
      {alertKinds.map((kind) => (
        <SwitchRow
          key={kind}
          title={t(kind)}
          value={!silenced.includes(kind)}
          onChange={(on) => dispatch(alertKindToggled({ kind, on }))}
        />
      ))}
      <ArrivalAlertsRow />
    </Panel>
  );
}
