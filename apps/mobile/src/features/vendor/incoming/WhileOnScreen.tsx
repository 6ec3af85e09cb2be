import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useStayAwake } from '../../../lib/useStayAwake';
import { listWatched } from '../../../store/pings/incoming';
import { space } from '../../../theme';
import { useAlertsSeen } from '../../shared/pings/useAlertsSeen';

/** Mounted while the list is in front of the vendor. Alerts need a running app, so the screen stays awake. */
export function WhileOnScreen(): ReactElement | null {
  const { t } = useTranslation('device');
  const dispatch = useAppDispatch();
  const whyNotAwake = useStayAwake();
  useAlertsSeen('pings');
  useEffect(() => {
    dispatch(listWatched(true));
    return () => void dispatch(listWatched(false));
  }, [dispatch]);
  if (!whyNotAwake) return null;
  return (
    <View style={styles.warning}>
      <Notice tone="caution" icon="moon-outline" message={t(`awake.${whyNotAwake}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ warning: { paddingTop: space.xs, paddingHorizontal: space.gutter } });
