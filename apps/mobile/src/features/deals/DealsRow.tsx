import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, ItemRow } from '../../components/ui';
import { goTo } from '../../lib/navigate';
import { useDealStandingQuery } from '../../store/endpoints/deals';

/** The way to a person's deals, at a show or away from one, with the number that wait for a rating. */
export function DealsRow(): ReactElement {
  const { t } = useTranslation('deals');
  const { data } = useDealStandingQuery();
  const count = data ? data.collector.toRate + data.vendor.toRate : 0;
  return (
    <ItemRow
      icon="star-outline"
      title={t('screen')}
      detail={count > 0 ? t('waiting') : undefined}
      trailing={<CountBadge count={count} />}
      onPress={() => goTo({ screen: 'Deals' })}
    />
  );
}
