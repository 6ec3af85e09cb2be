import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Tag({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text size="fine" tone={tone} medium>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame keeps the pill as narrow as its words in a column, and centred in a row.
  frame: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radii.sheet,
  },
});
