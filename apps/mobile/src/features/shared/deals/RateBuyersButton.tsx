import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { goTo } from '../../../lib/navigate';
import { useDealStandingQuery } from '../../../store/endpoints/deals';

/** Drawn once `from` buyers wait for the vendor's rating. */
export function RateBuyersButton({ from = 1 }: { from?: number }): ReactElement | null {
  const { t } = useTranslation('deals');
  const count = useDealStandingQuery().data?.vendor.due ?? 0;
  if (count < from) return null;
  return (
    <Button
      kind="tinted"
      icon="star"
      label={t('buyers.open', { count })}
      meaning="open"
      onPress={() => goTo({ screen: 'RateBuyers' })}
    />
  );
}
