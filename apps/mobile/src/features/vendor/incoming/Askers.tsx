import type { IncomingPing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tappable, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { wishLabel } from '../../../lib/pingLabel';
import { PRESSED_OPACITY, sizes } from '../../../theme';

const WISHES_SHOWN = 3;

/** How many are in a group, and the way to answer them one by one. */
export function Askers({ count, onSplit }: { count: number; onSplit: () => void }): ReactElement {
  const { t } = useTranslation('vendor');
  return (
    <Tappable role="button" onPress={onSplit} style={({ pressed }) => [styles.askers, pressed && styles.pressed]}>
      <Text medium>{t('row.asking', { count })}</Text>
      <Text size="detail" tone="accent" medium>
        {t('row.split')}
      </Text>
    </Tappable>
  );
}

/** What the people in a group ask beyond what they all do. */
export function OwnWishes({ pings, shared }: { pings: IncomingPing[]; shared: IncomingPing }): ReactElement | null {
  const { t } = useTranslation(['vendor', 'pings']);
  const lines = pings.flatMap(({ collector, condition, qty, note }) => {
    const own = { condition: shared.condition ? null : condition, qty: shared.qty ? undefined : qty };
    const wish = joinFacts(wishLabel(own), note && !shared.note && t('pings:quote', { note }));
    return wish ? `${collector.displayName}: ${wish}` : [];
  });
  if (lines.length === 0) return null;
  const more = lines.length > WISHES_SHOWN ? [t('row.moreWishes', { count: lines.length - WISHES_SHOWN })] : [];
  return <Text size="detail">{[...lines.slice(0, WISHES_SHOWN), ...more].join('\n')}</Text>;
}

const styles = StyleSheet.create({
  askers: { minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
