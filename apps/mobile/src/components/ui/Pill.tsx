import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, space } from '../../theme';
import { CountBadge, labelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  count?: number;
}

/** A button that floats over content. */
export function Pill({ icon, label, onPress, count }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={labelWithCount(label, count)}
      onPress={onPress}
      style={({ pressed }) => [styles.pill, pressed && styles.pressed]}
    >
      <Icon name={icon} size={18} tone="white" />
      <Text size="detail" tone="white" medium numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    height: sizes.touch,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
  pressed: { backgroundColor: colors.accent },
});
