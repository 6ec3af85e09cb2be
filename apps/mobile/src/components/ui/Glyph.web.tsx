import codes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface Props extends TextProps {
  name: keyof typeof codes;
  size: number;
  color: string;
}

/** The page brings a font of only the icons that the source names. The library's component would fetch them all. */
export function Glyph({ name, size, color, ...rest }: Props): ReactElement {
  return (
    <Text {...rest} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(codes[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });
