import { cardsToFind } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel } from '../../../components/ui';
import { useWants } from '../../../hooks/useWants';
import { goTo } from '../../../lib/navigate';

/** The way to the want list from For You. */
export function WantListRow(): ReactElement {
  const { t } = useTranslation('wants');
  const count = cardsToFind(useWants().currentData ?? []);
  return (
    <Panel rows>
      <ItemRow
        icon="list-outline"
        title={t('title')}
        detail={count ? t('toFind', { count }) : t('invitation')}
        onPress={() => goTo({ screen: 'WantList' })}
      />
    </Panel>
  );
}
