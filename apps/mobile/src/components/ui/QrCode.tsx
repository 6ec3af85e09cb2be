import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** `source` is the `data:` URL that the server sends with a link. */
export function QrCode({ source, label }: { source: string; label: string }): ReactElement {
  return <Image source={source} accessibilityLabel={label} style={styles.code} />;
}

const styles = StyleSheet.create({ code: { width: 180, height: 180, alignSelf: 'center' } });
