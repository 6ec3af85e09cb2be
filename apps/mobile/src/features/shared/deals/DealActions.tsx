import { isLiveStatus, type Deal } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Inline, Stack, Tag, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { cardTitle } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { useSetSoldMutation } from '../../../store/endpoints/deals';
import { selectSentPing } from '../../../store/pings/sentSelectors';
import { space } from '../../../theme';
import { GotItButton } from '../pings/GotItButton';
import { describeStock } from './describeDeal';
import { OutcomeLine } from './OutcomeLine';
import { PricePaidSheet } from './PricePaidSheet';
import { RateButton } from './RateButton';
import { useRatingWindow } from './useRatingWindow';

/** Sold and its undo for the vendor, "I got it" for the collector, and the way to the stars for both. */
export function DealActions({ deal, onRate }: { deal: Deal; onRate: (deal: Deal) => void }): ReactElement {
  const { t } = useTranslation('deals');
  const { id, role, sale, show } = deal;
  const pingId = deal.pingId ?? undefined;
  const [editingPrice, setEditingPrice] = useState(false);
  const offline = !useOnline();
  const { open, words } = useRatingWindow(deal);
  const pingLives = useAppSelector((state) => isLiveStatus(selectSentPing(state, pingId)?.status ?? 'closed'));
  const [setSold] = useSetSoldMutation();
  const selling = useTask((sold: boolean) => setSold({ params: { id }, body: { sold } }).unwrap());

  const names = { card: cardTitle(deal.card) };
  const isSoldOut = deal.lines.every(({ offer }) => offer.ended === 'soldOut');
  const canSell = role === 'vendor' && !sale && !deal.takenBack && !isSoldOut;
  const paid = sale?.price ?? null;
  const quick = { kind: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Stack gap="sm">
      {!sale && <OutcomeLine deal={deal} />}
      {sale && (
        <Inline spread>
          <Stack grow gap="xs">
            <Tag
              tone="good"
              icon="checkmark"
              label={paid === null ? t('sale.sold') : t('sale.soldFor', { price: formatMoney(paid, show.currency) })}
            />
            <Text size="fine" tone="soft">
              {describeStock(deal)}
            </Text>
          </Stack>
          <Button
            size="small"
            kind="quiet"
            label={t('sale.undo')}
            spoken={t('sale.undoSpoken', names)}
            busy={selling.busy}
            disabled={offline}
            onPress={() => selling.run(false)}
          />
        </Inline>
      )}
      {(canSell || sale || pingLives || open) && (
        <Inline wrap>
          {canSell && (
            <Button
              {...quick}
              disabled={offline}
              label={t('sale.mark')}
              spoken={t('sale.markSpoken', names)}
              busy={selling.busy}
              onPress={() => (pingId ? selling.run(true) : goTo({ screen: 'PullList', params: { dealId: id } }))}
            />
          )}
          {sale && (
            <Button
              {...quick}
              label={t('sale.editPrice')}
              spoken={t('sale.editPriceSpoken', names)}
              onPress={() => setEditingPrice(true)}
            />
          )}
          {pingLives && pingId && (deal.outcome?.kind ?? 'sold') === 'sold' && (
            <GotItButton {...quick} pingId={pingId} vendorId={deal.vendorId} />
          )}
          {open && (
            <RateButton
              kind={deal.given.stars ? 'secondary' : 'primary'}
              style={styles.button}
              deal={deal}
              onRate={onRate}
            />
          )}
        </Inline>
      )}
      {!!words && (
        <Text size="fine" tone="soft">
          {words}
        </Text>
      )}
      {editingPrice && (
        <PricePaidSheet
          suggested={paid}
          currency={show.currency}
          onSave={(price) => setSold({ params: { id }, body: { sold: true, price } }).unwrap()}
          onClose={() => setEditingPrice(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.sm } });
