import type { StockItem } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardLine, SlabLabel } from '../../../components/cards';
import { Inline, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatCount } from '../../../lib/format';
import { copyFacts, usePriceLabel } from './words';

/** `list` is said after the item's own location. */
export function StockRow({ item, list }: { item: StockItem; list?: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const priceLabel = usePriceLabel();
  const facts = joinFacts(copyFacts({ ...item, grade: null }), item.cert && t('cert', { cert: item.cert }));
  const qty = item.qty > 0 ? t('qty', { qty: formatCount(item.qty) }) : t('soldOut');
  return (
    <View testID="stock-row">
      <CardLine card={item} variant={item.variant}>
        <Inline wrap style={styles.top}>
          <Text medium style={styles.name}>
            {item.name}
          </Text>
          {item.price !== null && <Text medium>{priceLabel(item.price)}</Text>}
        </Inline>
        {!!facts && (
          <Text size="detail" tone="soft">
            {facts}
          </Text>
        )}
        <Inline wrap style={styles.last}>
          {item.grade && <SlabLabel grade={item.grade} />}
          <Text size="detail" tone={item.qty > 0 ? 'plain' : 'caution'}>
            {joinFacts(qty, item.location ?? item.sku, list)}
          </Text>
        </Inline>
      </CardLine>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', rowGap: 0 },
  last: { rowGap: 0 },
  name: { flexShrink: 1 },
});
