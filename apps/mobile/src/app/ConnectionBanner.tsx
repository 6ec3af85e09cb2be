import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { selectReconnecting } from '../store/connection';
import { space, tones } from '../theme';

/** "Reconnecting…" above every screen. While it shows, it takes over the room for the status bar. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const down = useAppSelector(selectReconnecting);
  return (
    <>
      {down && (
        <View
          testID="link-banner"
          role="alert"
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + space.xs }]}
        >
          <Icon name="cloud-offline-outline" size={16} tone="caution" />
          <Text size="detail" tone="caution" medium>
            {t('reconnecting')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={down ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.xs,
    backgroundColor: tones.caution.ground,
  },
});
