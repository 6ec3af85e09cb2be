import { totalPrice, type Ask } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Beside, Button, Icon, Inline, Panel, Stack, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { goTo } from '../../../lib/navigate';
import { copyLabel, priceLabel, shareLabel, tableLabel } from '../../../lib/pingLabel';
import { setOutFor } from '../../../store/pings/acceptances';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { ReputationLabel } from '../../shared/reputation/ReputationLabel';
import { Acceptance, type AcceptanceProps } from './Acceptance';

interface Props extends AcceptanceProps, Pick<Ask, 'card' | 'anyPrinting' | 'qty'> {
  /** The screen's main action is to go to this vendor. */
  leading: boolean;
}

export const AnswerCard = memo(function AnswerCard({
  card,
  anyPrinting,
  qty: wanted,
  leading,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const { response, reachable, untold } = props;
  const { pingId, vendorId, businessName, price, qty = 1, table, accepted } = response;
  const copy = response.copy && copyLabel(response.copy, { card, anyPrinting });
  const total = qty > 1 && price !== null && t('ask.total', { price: priceLabel(totalPrice(price, qty), currency) });
  const share = joinFacts(shareLabel(qty, wanted), total);

  function navigate(): void {
    if (!(untold ?? accepted)) dispatch(setOutFor(response));
    goTo({ screen: 'ShowMap', params: { pingId, vendorId, ...(table && { tableId: table.id }) } });
  }

  return (
    <Panel testID="answer" gap="sm">
      <Beside
        top
        aside={
          <Text size={price === null ? 'detail' : 'title'} tone={price === null ? 'soft' : 'plain'}>
            {priceLabel(price, currency, qty)}
          </Text>
        }
      >
        <Stack gap="xs">
          <Text size="heading">{businessName}</Text>
          <ReputationLabel reputation={response.reputation} />
        </Stack>
      </Beside>
      {!!copy && <Text>{copy}</Text>}
      {!!share && <Text medium>{share}</Text>}
      <Inline spread wrap>
        <Inline gap="xs" style={styles.table}>
          <Icon name="location" tone="accent" />
          <Text medium>{tableLabel(table)}</Text>
        </Inline>
        {reachable && (
          <Button
            kind={leading ? 'primary' : 'secondary'}
            size="small"
            icon="navigate"
            label={t('answer.navigate')}
            spoken={t('answer.navigateSpoken', { vendor: businessName })}
            meaning={price ?? 'no price'}
            onPress={navigate}
          />
        )}
      </Inline>
      <Acceptance {...props} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
});
