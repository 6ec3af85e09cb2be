import type { Title } from '@card-show/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/ui';
import { colors, radii, sizes } from '../../../theme';

export const TITLE_ICONS: Record<Title, IconName> = {
  Rookie: 'leaf',
  Regular: 'ribbon',
  Grinder: 'flame',
  Veteran: 'shield-checkmark',
  Legend: 'trophy',
};

export function Medal({ title }: { title: Title }): ReactElement {
  return (
    <View style={styles.disc}>
      <Icon name={TITLE_ICONS[title]} size={26} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
});
