import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes } from '../../theme';
import { CountBadge, labelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import type { TextTone } from './Text';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, count, disabled }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={labelWithCount(label, count)}
      disabled={disabled}
      meaning={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, (pressed || disabled) && { opacity: PRESSED_OPACITY }]}
    >
      <Icon name={icon} size={24} tone={tone} />
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 2, right: 0 },
});
