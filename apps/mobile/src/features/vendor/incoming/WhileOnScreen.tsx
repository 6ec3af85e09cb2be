import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useStayAwake } from '../../../lib/useStayAwake';
import { listWatched } from '../../../store/pings/incoming';
import { space, tones } from '../../../theme';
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
    <Inline style={styles.warning}>
      <Icon name="moon-outline" size={16} tone="caution" />
      <Text role="status" aria-live="polite" size="detail" tone="caution" style={styles.words}>
        {t(`awake.${whyNotAwake}`)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // A thin band, since it may stay all day and must not cost a row.
  warning: { paddingVertical: space.sm, paddingHorizontal: space.gutter, backgroundColor: tones.caution.ground },
  words: { flex: 1 },
});
