import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useTextScale, type Figure } from '../../../components/ui';
import { space } from '../../../theme';

/** Three figures to a row, or fewer in large text. */
export function Counts({ figures }: { figures: Figure[] }): ReactElement {
  const minWidth = 70 * useTextScale();
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={[styles.cell, { minWidth }]}>
          <Text size="title">{value}</Text>
          <Text size="fine" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.lg },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
