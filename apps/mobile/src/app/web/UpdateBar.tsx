import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Inline, Text } from '../../components/ui';
import { useKeyboardOpen } from '../../lib/useKeyboardOpen';
import { colors, space } from '../../theme';

interface Props {
  ready: Promise<void>;
  onUpdate: () => unknown;
}

/** The page never reloads by itself, which could end an upload. The next start has the new release in any case. */
export function UpdateBar({ ready, onUpdate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const [isReady, setReady] = useState(false);
  useEffect(() => void ready.then(() => setReady(true)), [ready]);
  if (!isReady || keyboardOpen) return null;
  return (
    <Inline spread role="status" style={[styles.bar, { paddingBottom: insets.bottom + space.xs }]}>
      <Text size="detail" tone="white">
        {t('update.ready')}
      </Text>
      <Button size="small" label={t('update.take')} onPress={onUpdate} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.sm, paddingHorizontal: space.gutter, backgroundColor: colors.navy },
});
