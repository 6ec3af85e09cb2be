import type { IncomingPing } from '@card-show/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HUGE_TEXT_SCALE, showToast, Tappable, Text } from '../../../components/ui';
import { useColleagueName, useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardTitle } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { useDealsOfPingQuery, useSetSoldOnPingMutation } from '../../../store/endpoints/deals';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { colors, PRESSED_OPACITY, radii, sizes, space } from '../../../theme';
import { describeStock } from './describeDeal';
import { PricePaidSheet } from './PricePaidSheet';

/** Marks the card sold to whoever is coming. `whenSold` then takes its place, so a double tap undoes nothing. */
export function SoldTile({
  ping,
  whenSold,
}: {
  ping: IncomingPing;
  whenSold: (title: string, paid?: string) => ReactNode;
}): ReactNode {
  const { t } = useTranslation(['deals', 'staff', 'vendor']);
  const params = { id: ping.id };
  const { currentData } = useDealsOfPingQuery({ params });
  const currency = useAppSelector(selectCurrency);
  const [setSold] = useSetSoldOnPingMutation();
  const [askingPrice, setAskingPrice] = useState(false);
  async function sell(price?: number): Promise<void> {
    const deal = await setSold({ params, body: { sold: true, price } }).unwrap();
    showToast(t('sale.done'), {
      tone: 'good',
      detail: t('sale.next', { stock: describeStock(deal) }),
      onPress: () => goTo({ screen: 'Vendor', params: { tab: 'ratings' } }),
    });
  }
  const selling = useTask(sell);
  const disabled = !useOnline() || selling.busy;
  const sale = currentData?.deals[0]?.sale;
  const seller = useColleagueName(sale);
  const sold = seller ? t('staff:soldBy', { name: seller }) : t('sale.sold');
  if (sale) return whenSold(sold, sale.price === null ? undefined : formatMoney(sale.price, currency));

  const name = ping.collector.displayName;
  const coming = t('vendor:onTheWay', { name });
  const { price: asked = null, acceptedPrice: accepted = null } = ping.myAnswer ?? {};
  // With two figures in play, one tap would record a guess.
  const bothPrices =
    asked === null || accepted === null || asked === accepted
      ? undefined
      : t('sale.bothPrices', { accepted: formatMoney(accepted, currency), asked: formatMoney(asked, currency) });
  return (
    <>
      <Tappable
        role="button"
        aria-label={`${coming}. ${t('sale.markSpoken', { card: cardTitle(ping.card) })}`}
        aria-busy={selling.busy}
        disabled={disabled}
        onPress={() => (bothPrices ? setAskingPrice(true) : selling.run())}
        style={({ pressed }) => [styles.tile, (pressed || disabled) && { opacity: PRESSED_OPACITY }]}
      >
        <Text size="heading" tone="accent" centered maxFontSizeMultiplier={HUGE_TEXT_SCALE}>
          {t('sale.mark')}
        </Text>
      </Tappable>
      {askingPrice && (
        <PricePaidSheet
          suggested={Math.min(accepted ?? 0, asked ?? 0)}
          currency={currency}
          hint={bothPrices}
          onSave={sell}
          onClose={() => setAskingPrice(false)}
        />
      )}
    </>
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
