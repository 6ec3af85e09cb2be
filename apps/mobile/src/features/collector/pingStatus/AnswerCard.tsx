import type { PingResponse } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Beside, Button, Icon, Inline, Panel, Stack, Tag, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { priceLabel, tableLabel } from '../../../lib/pingLabel';
import { acceptOffer } from '../../../store/pings/acceptances';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { ReputationLabel } from '../../shared/reputation/ReputationLabel';

interface Props {
  response: PingResponse;
  /** The collector has set out, and the vendor has yet to be told. */
  untold: boolean;
  /** The screen's main action is to go to this vendor. */
  leading: boolean;
  /** The ping is closed, so an accepted answer is no longer a walk in progress. */
  closed: boolean;
  /** False once the collector has left the show. */
  reachable: boolean;
}

export const AnswerCard = memo(function AnswerCard({
  response,
  untold,
  leading,
  closed,
  reachable,
}: Props): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const { pingId, vendorId, businessName, price, table, accepted } = response;

  function navigate(): void {
    if (!accepted) dispatch(acceptOffer.queue({ pingId, vendorId }));
    goTo({ screen: 'ShowMap', params: { pingId, vendorId, ...(table && { tableId: table.id }) } });
  }

  return (
    <Panel testID="answer" gap="sm">
      <Beside
        top
        aside={
          <Text size={price === null ? 'detail' : 'title'} tone={price === null ? 'soft' : 'plain'}>
            {priceLabel(price, currency)}
          </Text>
        }
      >
        <Stack gap="xs">
          <Text size="heading">{businessName}</Text>
          <ReputationLabel reputation={response.reputation} />
        </Stack>
      </Beside>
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
            onPress={navigate}
          />
        )}
      </Inline>
      {accepted && (
        <Tag tone="good" icon={closed ? 'checkmark' : 'walk'} label={t(closed ? 'answer.chosen' : 'answer.told')} />
      )}
      {!accepted && untold && <Tag tone="caution" icon="time-outline" label={t('answer.untold')} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
});
