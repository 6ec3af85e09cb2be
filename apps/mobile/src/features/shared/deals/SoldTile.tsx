import type { IncomingPing } from '@card-show/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HUGE_TEXT_SCALE, showToast, Tappable, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { cardTitle } from '../../../lib/cardLabel';
import { goTo } from '../../../lib/navigate';
import { useDealsOfPingQuery, useSetSoldMutation } from '../../../store/endpoints/deals';
import { colors, PRESSED_OPACITY, radii, sizes, space } from '../../../theme';
import { describeStock } from './describeDeal';

/** Marks the card sold to whoever is coming. `whenSold` then takes its place, so a double tap undoes nothing. */
export function SoldTile({ ping, whenSold }: { ping: IncomingPing; whenSold: ReactNode }): ReactNode {
  const { t } = useTranslation(['deals', 'vendor']);
  const params = { id: ping.id };
  const { currentData } = useDealsOfPingQuery({ params });
  const [setSold] = useSetSoldMutation();
  const selling = useTask(async () => {
    const deal = await setSold({ params, body: { sold: true } }).unwrap();
    showToast(t('sale.done'), {
      tone: 'good',
      detail: t('sale.next', { stock: describeStock(deal) }),
      onPress: () => goTo({ screen: 'Vendor', params: { tab: 'ratings' } }),
    });
  });
  const disabled = !useOnline() || selling.busy;
  if (currentData?.deals[0]?.sale) return whenSold;

  const name = ping.collector.displayName;
  const coming = t('vendor:onTheWay', { name });
  return (
    <Tappable
      role="button"
      aria-label={`${coming}. ${t('sale.markSpoken', { card: cardTitle(ping.card) })}`}
      aria-busy={selling.busy}
      disabled={disabled}
      onPress={() => selling.run()}
      style={({ pressed }) => [styles.tile, (pressed || disabled) && { opacity: PRESSED_OPACITY }]}
    >
      <Text size="heading" tone="accent" centered maxFontSizeMultiplier={HUGE_TEXT_SCALE}>
        {t('sale.mark')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.answerButton,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.mark,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
