import { PING_RULES } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askedCard, CardTile } from '../../../components/cards';
import { Button, ItemRow, Sheet, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, wishLabel } from '../../../lib/pingLabel';
import { selectOpenPings } from '../../../store/pings/sentSelectors';
import { describeStatus } from '../../shared/pings/describeStatus';
import type { Sender } from './useSendPing';

export function OpenLimitSheet({ sender: { atLimit } }: { sender: Sender }): ReactElement | null {
  const { t } = useTranslation('pings');
  const open = useAppSelector(selectOpenPings);
  if (!atLimit) return null;
  return (
    <Sheet visible title={t('limit.title', { count: PING_RULES.maxOpen })} onClose={atLimit.giveUp}>
      <Text tone="soft">{t('limit.body')}</Text>
      <View>
        {open.map((ping) => (
          <ItemRow
            key={ping.id}
            leading={<CardTile card={askedCard(ping)} variant={ping.variant} />}
            title={cardTitle(ping.card)}
            detail={joinFacts(askDetails(ping), wishLabel(ping), describeStatus(ping).headline)}
            trailing={
              <Button
                kind="secondary"
                size="small"
                label={t('limit.swap')}
                spoken={t('limit.swapSpoken', {
                  card: joinFacts(cardTitle(ping.card), askDetails(ping), wishLabel(ping)),
                })}
                style={{ maxWidth: '50%' }}
                onPress={() => atLimit.swap(ping.id)}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
