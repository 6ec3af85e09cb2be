import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, space, type Space } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  children?: ReactNode;
  title?: string;
  gap?: Space;
  /** For a panel of ItemRows and SwitchRows, which bring their own height. */
  rows?: boolean;
  /** Makes the whole panel one button, so it must hold no other control. Its words are its name. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Panel({ children, title, gap = 'md', rows, onPress, style, testID }: Props): ReactElement {
  const look = [styles.panel, rows ? styles.rows : { gap: space[gap] }, style];
  const content = (
    <>
      {title !== undefined && (
        <Text role="heading" aria-level={2} size="heading" style={rows && styles.rowsTitle}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={look}>
      {content}
    </View>
  );
}

export const Divider = (): ReactElement => <View style={styles.divider} />;

const styles = StyleSheet.create({
  panel: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  rows: { paddingVertical: space.xs },
  rowsTitle: { paddingTop: space.md, paddingBottom: space.xs },
  pressed: { backgroundColor: colors.tint },
  divider: { height: 1, backgroundColor: colors.line },
});
