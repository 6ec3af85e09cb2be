import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Inline, Tappable, Text } from '../../../components/ui';
import { goTo } from '../../../lib/navigate';
import { PRESSED_OPACITY, sizes, space } from '../../../theme';

/** A vendor's name, and what stands under it, as the way to their page. */
export function VendorLink({
  vendorId,
  name,
  children,
}: {
  vendorId: string;
  name: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('xp');
  return (
    <Tappable
      role="button"
      accessibilityHint={t('vendorPage.open')}
      meaning={vendorId}
      onPress={() => goTo({ screen: 'VendorPage', params: { vendorId } })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Inline gap="xs">
        <Text size="heading" style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </Inline>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', gap: space.xs, minHeight: sizes.touch },
  name: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
