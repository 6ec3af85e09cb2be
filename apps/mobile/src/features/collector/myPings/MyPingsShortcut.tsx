import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { goTo } from '../../../lib/navigate';
import { selectHasNews } from '../../../store/pings/collectorAlerts';
import { selectMyPings, selectOpenPings } from '../../../store/pings/sentSelectors';
import { selectShowId } from '../../../store/session/slice';
import type { RootState } from '../../../store/types';

export const selectHasPingsHere = (state: RootState): boolean =>
  !!selectShowId(state) && selectMyPings(state).length > 0;

const selectPingsWithNews = (state: RootState): number =>
  selectMyPings(state).filter(({ id }) => selectHasNews(state, id)).length;

/** Rides on the floating menu, so that a collector's pings are one tap from any tab. */
export function MyPingsShortcut(): ReactElement {
  const { t } = useTranslation('pings');
  const count = useAppSelector((state) => selectOpenPings(state).length);
  return (
    <Pill
      icon="radio-outline"
      label={joinFacts(t('mine.title'), count > 0 && t('mine.open', { count }))}
      count={useAppSelector(selectPingsWithNews)}
      onPress={() => goTo({ screen: 'MyPings' })}
    />
  );
}
