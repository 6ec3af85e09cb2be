import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, ItemRow } from '../../../components/ui';
import { goTo } from '../../../lib/navigate';
import { useDealsToRate } from './useDealsToRate';

/** The way to a person's deals, at a show or away from one, with the number that wait for a rating. */
export function DealsRow(): ReactElement {
  const { t } = useTranslation('deals');
  const count = useDealsToRate();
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
