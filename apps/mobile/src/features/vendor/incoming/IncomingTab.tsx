import type { IncomingPing } from '@card-show/core';
import { useDeferredValue, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceRow, EmptyView, Pill, QueryView } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { useIsOnScreen } from '../../../lib/useIsOnScreen';
import { isUnanswered, selectRankedPings } from '../../../store/pings/incomingSelectors';
import { selectSearchNotices } from '../../../store/pings/searchNotices';
import { space } from '../../../theme';
import { usePingsQuery } from '../../shared/pings/usePingsQuery';
import { EarlierOffers } from './EarlierOffers';
import { PingList, type Waiting } from './PingList';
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

const FILTERS: Record<Exclude<ViewName, 'searches'>, (ping: IncomingPing) => boolean> = {
  all: () => true,
  matches: ({ match }) => !!match,
  answered: (ping) => !isUnanswered(ping),
};

export function IncomingTab(): ReactElement {
  const { t } = useTranslation('vendor');
  const [view, setView] = useState<ViewName>('all');
  const [waiting, setWaiting] = useState<Waiting>();
  const searches = useAppSelector((state) => selectSearchNotices(state).length);

  const options = VIEWS.map((value) => {
    const label = t(`views.${value}`);
    const counted = value === 'searches' && searches > 0;
    return { value, label: counted ? t('views.counted', { label, count: searches }) : label };
  });
  const empty = <EmptyView icon={ICONS[view]} title={t(`empty.${view}.title`)} hint={t(`empty.${view}.hint`)} />;

  return (
    <View style={styles.tab}>
      {useIsOnScreen() && <WhileOnScreen />}
      <View style={styles.views}>
        <View style={styles.choices}>
          <ChoiceRow scroll hideLabel label={t('views.label')} options={options} value={view} onChange={setView} />
          {view === 'answered' && <EarlierOffers />}
        </View>
        {waiting && <WaitingPill {...waiting} />}
      </View>
      {view === 'searches' ? (
        <SearchNotices empty={empty} />
      ) : (
        <Pings key={view} fits={FILTERS[view]} empty={empty} onWaiting={setWaiting} />
      )}
    </View>
  );
}

/** It has a place of its own beside the views, where it hides no ping and moves none. */
function WaitingPill({ count, inStock, show }: Waiting): ReactElement {
  const { t } = useTranslation('vendor');
  const label = joinFacts(t('fresh', { count }), inStock > 0 && t('header.inStock', { count: inStock }));
  return (
    <View style={styles.waiting}>
      <Pill icon="arrow-up" label={label} onPress={show} />
    </View>
  );
}

interface PingsProps extends Pick<ComponentProps<typeof PingList>, 'empty' | 'onWaiting'> {
  fits: (ping: IncomingPing) => boolean;
}

function Pings({ fits, empty, onWaiting }: PingsProps): ReactElement {
  const latest = useAppSelector(selectRankedPings);
  const deferred = useDeferredValue(latest);
  // New pings are not drawn in the task that takes them in. An answer shows at once.
  const all = latest.length > deferred.length ? deferred : latest;
  const live = useMemo(() => all.map(({ ping }) => ping), [all]);
  const ranked = useMemo(() => all.filter(({ ping }) => fits(ping)), [all, fits]);
  // Not `memo`, inside which React 19.2 never updates an effect event.
  const list = useMemo(
    () => <PingList ranked={ranked} live={live} empty={empty} onWaiting={onWaiting} />,
    [ranked, live, empty, onWaiting],
  );
  return (
    <QueryView padded query={usePingsQuery('incoming', live)}>
      {() => list}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  views: { flexDirection: 'row', alignItems: 'center' },
  choices: { flex: 1, paddingVertical: space.xs, paddingHorizontal: space.gutter },
  waiting: { maxWidth: '70%', paddingLeft: space.xs, paddingRight: space.md },
});
