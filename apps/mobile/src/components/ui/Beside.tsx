import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '../../theme';
import { useTextScale } from './textScale';

/** Room for a long word, at the usual text size. */
const LEAST_WIDTH = 112;

interface Props {
  children: ReactNode;
  /** A price, a tag or a control. */
  aside: ReactNode;
  /** Level with the first line, rather than centred. */
  top?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Words with something at their right, which moves under them when it would squeeze them. */
export function Beside({ children, aside, top, style }: Props): ReactElement {
  const flexBasis = LEAST_WIDTH * useTextScale();
  return (
    <View style={[styles.row, top && styles.top, style]}>
      <View style={[styles.words, { flexBasis }]}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  top: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
