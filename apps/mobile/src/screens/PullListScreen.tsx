import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Page, QueryView } from '../components/ui';
import { PullList } from '../features/vendor/pullList/PullList';
import { useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../lib/routes';
import { useVisitsQuery } from '../store/endpoints/offers';
import { useDealQuery } from '../store/endpoints/walks';
import { selectVendorShowId } from '../store/pings/incomingSelectors';

export function PullListScreen({ route }: ScreenProps<'PullList'>): ReactElement {
  const { t } = useTranslation(['walk', 'deals']);
  const { dealId } = route.params;
  const showId = useAppSelector(selectVendorShowId);
  const query = useDealQuery({ params: { id: dealId } });
  // The visits are kept on the device, so a sale can be made offline.
  const visits = useVisitsQuery(showId ? { params: { id: showId } } : skipToken).currentData?.deals;
  const deal = query.currentData ?? visits?.find(({ id }) => id === dealId);
  if (deal?.role === 'vendor' && !deal.sale && !deal.takenBack) return <PullList key={deal.id} deal={deal} />;
  return (
    <Page title={t('pull.title')}>
      <QueryView query={query}>
        {({ takenBack }) => <Notice tone="neutral" message={t(takenBack ? 'deals:takenBack.vendor' : 'pull.sold')} />}
      </QueryView>
    </Page>
  );
}
