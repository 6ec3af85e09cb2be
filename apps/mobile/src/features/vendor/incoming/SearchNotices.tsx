import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { List, Panel, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { formatClock } from '../../../lib/format';
import { ANY_COPY } from '../../../store/pings/unconfirmed';
import { selectSearchNotices } from '../../../store/pings/searchNotices';
import { useAlertsSeen } from '../../shared/pings/useAlertsSeen';
import { WishLines } from '../../shared/pings/WishLines';
import { StockLines } from './StockLines';

/** Stocked cards that collectors have looked at. They are anonymous, and there is nothing to answer. */
export function SearchNotices({ empty }: { empty: ReactElement }): ReactElement {
  const { t } = useTranslation('vendor');
  useAlertsSeen('searches');
  return (
    <List
      data={useAppSelector(selectSearchNotices)}
      keyExtractor={({ card }) => card.id}
      ListEmptyComponent={empty}
      renderItem={({ item: { card, match, at } }) => (
        <Panel testID="search-notice" gap="sm">
          <WishLines wish={{ ...ANY_COPY, card }} />
          <StockLines card={card} match={match} />
          <Text size="fine" tone="soft">
            {t('searches.lookedAt', { time: formatClock(at) })}
          </Text>
        </Panel>
      )}
    />
  );
}
