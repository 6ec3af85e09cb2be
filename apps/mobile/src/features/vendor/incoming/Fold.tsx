import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '../../../components/ui';
import { categoryLabel } from '../../../lib/cardLabel';
import type { RankedPing } from '../../../store/pings/incomingSelectors';
import { PRESSED_OPACITY, space } from '../../../theme';

interface Props {
  folded: RankedPing[];
  open: boolean;
  onToggle: () => void;
}

/** The end of the list, which stands for the pings in categories that the vendor does not sell. */
export function Fold({ folded, open, onToggle }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const categories = new Set(folded.map(({ ping }) => ping.card.category));
  return (
    <Tappable
      role="button"
      aria-expanded={open}
      meaning={open}
      onPress={onToggle}
      style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text medium size="detail" tone="accent">
          {t(open ? 'fold.hide' : 'fold.show', { count: folded.length })}
        </Text>
        <Text size="fine" tone="soft">
          {[...categories].map(categoryLabel).sort().join(', ')}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
