import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '../../../components/ui';
import { useIsStaff, useMe } from '../../../hooks/session';
import { goTo } from '../../../lib/navigate';

/** The way to a vendor's results, which outlast the show. */
export function ResultsRow(): ReactElement | null {
  const { t } = useTranslation('reports');
  const isStaff = useIsStaff();
  if (!useMe().roles.includes('vendor') || isStaff) return null;
  return <ItemRow icon="cash-outline" title={t('day.screen')} onPress={() => goTo({ screen: 'Results' })} />;
}
