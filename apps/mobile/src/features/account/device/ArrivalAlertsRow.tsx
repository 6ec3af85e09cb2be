import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { AskSheet, showToast, SwitchRow } from '../../../components/ui';
import { useNotificationPermission } from '../../../hooks/device';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { geofencing } from '../../../services/location/geofencing';
import { arrivalsWanted, selectArrivals } from '../../../store/arrivals';

/** The switch for geofences, which need the optional background permission. Browsers have none. */
export function ArrivalAlertsRow(): ReactElement | null {
  const { t } = useTranslation('device');
  const dispatch = useAppDispatch();
  const notifications = useNotificationPermission();
  const wanted = useAppSelector((state) => selectArrivals(state).wanted);
  const [explaining, setExplaining] = useState(false);
  if (!geofencing) return null;
  const { ask } = geofencing;

  async function turnOn(): Promise<void> {
    await notifications.ask();
    if ((await ask()) === 'granted') dispatch(arrivalsWanted(true));
    else showToast(t('arrivals.refused'), { tone: 'caution', onPress: () => void Linking.openSettings() });
  }

  return (
    <>
      <SwitchRow
        title={t('arrivals.switch')}
        // On iOS, Expo starts React Native only when a scene connects, so a fence cannot start a closed app.
        detail={t(Platform.OS === 'ios' ? 'arrivals.detailOnIos' : 'arrivals.detail')}
        value={wanted}
        onChange={(on) => (on ? setExplaining(true) : dispatch(arrivalsWanted(false)))}
      />
      <AskSheet
        visible={explaining}
        kind="primary"
        title={t('arrivals.askTitle')}
        body={t('arrivals.askBody')}
        confirmLabel={t('location.allow')}
        cancelLabel={t('location.decline')}
        onConfirm={turnOn}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
