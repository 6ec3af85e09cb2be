import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, space } from '../../../theme';

interface Props extends ViewProps {
  /** From 0 to 1. */
  share: number;
  color?: string;
  track?: string;
}

/** A bar that is partly filled. */
export function Meter({ share, color = colors.mark, track = colors.field, style, ...rest }: Props): ReactElement {
  return (
    <View {...rest} style={[styles.track, { backgroundColor: track }, style]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.sm, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
