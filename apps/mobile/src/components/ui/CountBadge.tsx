import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { i18n } from '../../lib/i18n/basics';
import { colors, radii, space } from '../../theme';
import { Text } from './Text';

/** The spoken label of a control that wears a badge. */
export const labelWithCount = (label: string, count = 0): string =>
  count > 0 ? i18n.t('withCount', { label, count }) : label;

/** Draws nothing at zero. Screen readers get the count from the control's label. */
export function CountBadge({
  count = 0,
  style,
}: {
  count?: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text size="fine" tone="white" medium maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
