import type { IncomingPing, Match, MatchedRow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Tappable, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { gradeLabel, joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { PRESSED_OPACITY, radii, sizes, space, tones } from '../../../theme';

interface Props {
  card: IncomingPing['card'];
  match: Match;
  /** Lets the vendor pick which copy's price to answer with, where the prices differ. */
  choice?: { price: number | null | undefined; onChoose(price: number | null): void };
}

/** What sets a row apart. Its name and set are worth the room only where the vendor's file words them differently. */
function describeRow({ name, set, grade, variant, condition }: MatchedRow, card: IncomingPing['card']): string {
  const facts = joinFacts(
    name !== card.name && name,
    set !== card.set && set,
    grade && gradeLabel(grade),
    variant,
    condition,
  );
  return facts || joinFacts(name, set);
}

/** The badge, and under it the vendor's own rows, so that they can see why it matched. */
export function StockLines({ card, match, choice }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const currency = useAppSelector(selectCurrency);
  const { rows } = match;
  const choosing = rows.some(({ price }) => price !== rows[0]?.price) ? choice : undefined;
  const chosen = rows.find(({ price }) => price === choosing?.price);

  function line(row: MatchedRow, at: number): ReactElement {
    const words = (
      <>
        <Text size="detail" tone="good" style={styles.facts}>
          {joinFacts(describeRow(row, card), row.qty > 1 && t('row.qty', { qty: row.qty }))}
        </Text>
        {row.price !== null && (
          <Text size="detail" tone="good" medium style={styles.price}>
            {formatMoney(row.price, currency)}
          </Text>
        )}
      </>
    );
    if (!choosing) return <Inline key={at}>{words}</Inline>;
    return (
      <Tappable
        key={at}
        role="radio"
        aria-checked={row === chosen}
        onPress={() => choosing.onChoose(row.price)}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        <Icon name={row === chosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone="good" />
        {words}
      </Tappable>
    );
  }

  return (
    <View style={styles.stock}>
      <Inline>
        <Icon name="checkmark-circle" size={18} tone="good" />
        <Text tone="good" medium>
          {t('inStock', { qty: match.qty })}
        </Text>
      </Inline>
      <View {...(choosing && { role: 'radiogroup', 'aria-label': t('row.copy') })}>{rows.map(line)}</View>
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
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  pressed: { opacity: PRESSED_OPACITY },
  facts: { flex: 1 },
  price: { flexShrink: 0 },
});
