import type { IncomingPing, Match, MatchedRow } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Tappable, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { copyLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { PRESSED_OPACITY, radii, sizes, space, tones } from '../../../theme';

export interface CopyChoice {
  itemId: string | undefined;
  locked: boolean;
  onPick(itemId: string): void;
}

interface Props {
  card: IncomingPing['card'];
  match: Match;
  asked?: Pick<IncomingPing, 'anyPrinting' | 'qty'>;
  /** Lets the vendor pick which copy to offer, where there are several. */
  choice?: CopyChoice;
  /** In place of the line that counts the copies that are not shown. */
  renderMore?(count: number): ReactNode;
}

/** The badge, and under it the vendor's own rows, so that they can see why it matched. */
export function StockLines({ card, match, asked, choice, renderMore }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const currency = useAppSelector(selectCurrency);
  const { rows } = match;
  const choosing = rows.length > 1 ? choice : undefined;
  const unlisted = rows.reduce((left, { qty }) => left - qty, match.qty);
  const uncertain = rows[0]?.uncertain;
  const tone = uncertain ? 'caution' : 'good';

  function line(row: MatchedRow): ReactElement {
    const rowTone = row.uncertain ? 'caution' : 'good';
    const words = (
      <>
        <Text size="detail" tone={rowTone} style={styles.facts}>
          {joinFacts(
            row.uncertain && !uncertain && t('checkVariant'),
            copyLabel(row, { ...asked, card }) || joinFacts(row.name, row.set),
            row.qty > 1 && t('row.qty', { qty: row.qty }),
            row.location,
          )}
        </Text>
        {row.price !== null && (
          <Text size="detail" tone={rowTone} medium style={styles.price}>
            {formatMoney(row.price, currency)}
          </Text>
        )}
      </>
    );
    if (!choosing) return <Inline key={row.id}>{words}</Inline>;
    const isChosen = row.id === choosing.itemId;
    return (
      <Tappable
        key={row.id}
        role="radio"
        aria-checked={isChosen}
        disabled={choosing.locked}
        onPress={() => isChosen || choosing.onPick(row.id)}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone={rowTone} />
        {words}
      </Tappable>
    );
  }

  return (
    <View style={[styles.stock, { backgroundColor: tones[tone].ground }]}>
      <Inline>
        <Icon name={uncertain ? 'help-circle' : 'checkmark-circle'} size={18} tone={tone} />
        <Text tone={tone} medium>
          {t('inStock', { qty: match.qty })}
          {uncertain && `\n${t('checkVariant')}`}
        </Text>
      </Inline>
      <View {...(choosing && { role: 'radiogroup', 'aria-label': t('row.copy') })}>{rows.map(line)}</View>
      {unlisted > 0 && renderMore?.(unlisted)}
      {unlisted > 0 && !renderMore && (
        <Text size="fine" tone={tone}>
          {t('row.moreCopies', { count: unlisted })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stock: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.touch },
  pressed: { opacity: PRESSED_OPACITY },
  facts: { flex: 1 },
  price: { flexShrink: 0 },
});
