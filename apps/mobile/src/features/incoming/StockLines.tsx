import type { Match } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Text } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { gradeLabel, joinFacts } from '../../lib/cardLabel';
import { formatMoney } from '../../lib/format';
import { selectCurrency } from '../../store/pings/sentSelectors';
import { radii, space, tones } from '../../theme';

/** The badge, and under it the vendor's own rows, so that they can see why it matched. */
export function StockLines({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('vendor');
  const currency = useAppSelector(selectCurrency);
  return (
    <View style={styles.stock}>
      <Inline gap="xs">
        <Icon name="checkmark-circle" size={18} tone="good" />
        <Text tone="good" medium>
          {t('inStock', { qty: match.qty })}
        </Text>
      </Inline>
      {match.rows.map(({ name, set, grade, variant, condition, qty, price }, at) => (
        <Inline key={at} spread style={styles.row}>
          <Text size="detail" tone="good">
            {joinFacts(name, set, grade && gradeLabel(grade), variant, condition, qty > 1 && t('row.qty', { qty }))}
          </Text>
          <Text size="detail" tone="good" medium style={styles.price}>
            {price === null ? '' : formatMoney(price, currency)}
          </Text>
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stock: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: tones.good.ground,
  },
  row: { alignItems: 'flex-start' },
  price: { flexShrink: 0 },
});
