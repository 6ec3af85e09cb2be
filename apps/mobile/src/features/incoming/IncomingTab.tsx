import type { IncomingPing } from '@card-show/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Blank, ChoiceRow, QueryView } from '../../components/ui';
import { useAppSelector } from '../../hooks/store';
import { isUnanswered, selectIncomingPings } from '../../store/pings/incomingSelectors';
import { selectSearchNotices } from '../../store/pings/searchNotices';
import { space } from '../../theme';
import { usePingsQuery } from '../pings/usePingsQuery';
import { PingList } from './PingList';
import { SearchNotices } from './SearchNotices';
import { WhileOnScreen } from './WhileOnScreen';

const VIEWS = ['all', 'matches', 'answered', 'searches'] as const;
type ViewName = (typeof VIEWS)[number];

const ICONS = {
  all: 'radio-outline',
  matches: 'albums-outline',
  answered: 'checkmark-done',
  searches: 'eye-outline',
} as const;

const sortIntoViews = (all: IncomingPing[]): Record<Exclude<ViewName, 'searches'>, IncomingPing[]> => ({
  all,
  matches: all.filter(({ match }) => match),
  answered: all.filter((ping) => !isUnanswered(ping)),
});

export function IncomingTab(): ReactElement {
  const { t } = useTranslation('vendor');
  const [view, setView] = useState<ViewName>('all');
  const live = useAppSelector(selectIncomingPings);
  const searches = useAppSelector((state) => selectSearchNotices(state).length);
  const query = usePingsQuery('incoming', live);
  const lists = useMemo(() => sortIntoViews(live), [live]);

  const options = VIEWS.map((value) => {
    const label = t(`views.${value}`);
    return {
      value,
      label: value === 'searches' && searches > 0 ? t('views.counted', { label, count: searches }) : label,
    };
  });
  const empty = useMemo(
    () => <Blank icon={ICONS[view]} title={t(`empty.${view}.title`)} hint={t(`empty.${view}.hint`)} />,
    [t, view],
  );

  return (
    <View style={styles.tab}>
      {useIsFocused() && <WhileOnScreen />}
      <View style={styles.views}>
        <ChoiceRow scroll hideLabel label={t('views.label')} options={options} value={view} onChange={setView} />
      </View>
      {view === 'searches' ? (
        <SearchNotices empty={empty} />
      ) : (
        <QueryView padded query={query}>
          {() => <PingList key={view} listed={lists[view]} live={live} empty={empty} />}
        </QueryView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  views: { paddingTop: space.xs, paddingHorizontal: space.gutter },
});
