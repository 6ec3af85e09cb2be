import type { MapVendor, WantedCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AskLine, CardLine } from '../../../components/cards';
import { Button, Inline, showToast, Tag, Text } from '../../../components/ui';
import { useOwnVendorId, useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import { useBringCardMutation, useBringingQuery } from '../../../store/endpoints/floor';

interface Props {
  showId: string;
  vendor: MapVendor;
  card: WantedCard;
}

/** One card of a most-wanted list. Key it by vendor and card, since a recycled row would keep its spinner. */
export function WantedRow({ showId, vendor, card }: Props): ReactElement {
  const { t } = useTranslation('floor');
  const isOwn = useOwnVendorId() === vendor.id;
  const online = useOnline();
  const params = { id: showId };
  const { currentData } = useBringingQuery({ params });
  const [bringCard, { isSuccess }] = useBringCardMutation();
  const name = vendor.businessName;
  const { run, busy } = useTask(async () => {
    await bringCard({ params, body: { vendorId: vendor.id, cardId: card.id } }).unwrap();
    showToast(t('wanted.toldToast', { name }), { tone: 'good' });
  });
  const told =
    isSuccess || currentData?.bringing.some(({ vendorId, cardId }) => vendorId === vendor.id && cardId === card.id);

  return (
    <Inline wrap>
      <View style={styles.words}>
        <CardLine card={card} variant={card.variant}>
          <Text medium>{cardTitle(card)}</Text>
          <Text size="detail" tone="soft">
            {cardDetails(card)}
          </Text>
          <AskLine ask={card} />
        </CardLine>
      </View>
      {told ? (
        <Tag tone="good" icon="checkmark" label={t('wanted.told')} />
      ) : (
        !isOwn && (
          <Button
            kind="secondary"
            size="small"
            label={t('wanted.bring')}
            spoken={t('wanted.bringSpoken', { card: card.name, name })}
            busy={busy}
            disabled={!online}
            onPress={run}
          />
        )
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
