import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Two stacks: side by side on a wide page, and one under the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, minWidth: 0, gap: space.lg },
});
