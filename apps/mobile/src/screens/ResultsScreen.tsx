import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, EmptyView, Page, QueryView } from '../components/ui';
import { VendorDay } from '../features/vendor/day/VendorDay';
import { joinFacts } from '../lib/cardLabel';
import { formatDay } from '../lib/format';
import { useVendorShowsQuery } from '../store/endpoints/reports';

/** A vendor's results at any show that they have sold at. */
export function ResultsScreen(): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'day' });
  const query = useVendorShowsQuery();
  const [chosen, setChosen] = useState<string>();
  return (
    <Page title={t('screen')}>
      <QueryView query={query}>
        {({ shows }) => {
          const showId = chosen ?? shows[0]?.id;
          if (!showId) return <EmptyView icon="cash-outline" title={t('noShows')} hint={t('noShowsHint')} />;
          const options = shows.map(({ id, name, startsAt, timeZone }) => ({
            value: id,
            label: joinFacts(name, formatDay(startsAt, timeZone)),
          }));
          return (
            <>
              <ChoiceRow scroll hideLabel label={t('show')} options={options} value={showId} onChange={setChosen} />
              <VendorDay key={showId} showId={showId} />
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
