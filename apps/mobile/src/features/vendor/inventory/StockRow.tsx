import type { MatchedRow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inline, Stack, Tag, Text } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { gradeLabel, joinFacts, numberLabel } from '../../../lib/cardLabel';
import { formatCount, formatMoney } from '../../../lib/format';

export function StockRow({ row }: { row: MatchedRow }): ReactElement {
  const { t } = useTranslation('inventory');
  // A file names no currency: prices are in that of whichever show the vendor attends.
  const currency = useAttendance()?.show.currency;
  const facts = joinFacts(row.set, numberLabel(row), row.variant, row.condition);
  return (
    <Inline gap="md" style={styles.row} testID="stock-row">
      <Stack gap="xs" grow>
        <Text medium>{row.name}</Text>
        {!!facts && (
          <Text size="detail" tone="soft">
            {facts}
          </Text>
        )}
        {row.grade && <Tag tone="accent" label={gradeLabel(row.grade)} />}
      </Stack>
      <Stack gap="xs" style={styles.figures}>
        {row.price !== null && <Text medium>{currency ? formatMoney(row.price, currency) : row.price.toFixed(2)}</Text>}
        <Text size="detail" tone={row.qty > 0 ? 'soft' : 'caution'}>
          {row.qty > 0 ? t('qty', { qty: formatCount(row.qty) }) : t('soldOut')}
        </Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
});
