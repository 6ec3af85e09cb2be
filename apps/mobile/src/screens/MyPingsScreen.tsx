import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, List, Page, QueryView } from '../components/ui';
import { MyPingRow } from '../features/collector/myPings/MyPingRow';
import { usePingsQuery } from '../features/shared/pings/usePingsQuery';
import { useAppSelector } from '../hooks/store';
import { goTo } from '../lib/navigate';
import { selectMyPings } from '../store/pings/sentSelectors';

export function MyPingsScreen(): ReactElement {
  const { t } = useTranslation('pings');
  const query = usePingsQuery('sent', useAppSelector(selectMyPings));
  const empty = (
    <EmptyView icon="radio-outline" title={t('mine.empty')} hint={t('mine.emptyHint')}>
      <Button label={t('mine.search')} onPress={() => goTo({ screen: 'Search' })} />
    </EmptyView>
  );
  return (
    <Page title={t('mine.title')} scroll={false}>
      <QueryView padded query={query} isEmpty={(pings) => pings.length === 0} empty={empty}>
        {(pings) => (
          <List data={pings} keyExtractor={({ id }) => id} renderItem={({ item }) => <MyPingRow ping={item} />} />
        )}
      </QueryView>
    </Page>
  );
}
