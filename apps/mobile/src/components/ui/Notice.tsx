import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'time-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  /** Nothing is drawn without one. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A sentence on a tinted ground: a failed save, a wait, a hint. */
export function Notice({ message, tone = 'bad', icon = TONE_ICONS[tone], children }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} tone={tone} />
      <Stack gap="sm" grow>
        <Text role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite" size="detail" tone={tone}>
          {message}
        </Text>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.control },
});
