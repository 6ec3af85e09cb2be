import { copiesStillWanted, type WantOffers } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, EmptyView, NavyHeader, Page, QueryView, TabStrip } from '../components/ui';
import { Missing } from '../features/collector/walk/Missing';
import { SetOffButton } from '../features/collector/walk/SetOffButton';
import { Stops } from '../features/collector/walk/Stops';
import { useHall } from '../features/collector/walk/useHall';
import { hereLine } from '../features/collector/walk/words';
import { useAttendance } from '../hooks/session';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { goTo } from '../lib/navigate';
import { endWalk } from '../store/walk/commands';
import { sortByOffers, stopsAhead, type Hall } from '../store/walk/plan';
import { selectWalk } from '../store/walk/slice';

export function WalkScreen(): ReactElement {
  const { t } = useTranslation('walk');
  const showId = useAttendance()?.show.id;
  const { current } = useAppSelector(selectWalk);
  const query = useHall();
  const hall = query.currentData;
  if (showId && hall && (current || hall.wants.some(copiesStillWanted)))
    return <Planning showId={showId} hall={hall} />;
  return (
    <Page title={t('title')}>
      <QueryView query={query}>
        {() => (
          <EmptyView icon="walk" title={t(showId ? 'noWants' : 'notAtShow')}>
            <Button label={t('openList')} onPress={() => goTo({ screen: 'WantList' })} />
          </EmptyView>
        )}
      </QueryView>
    </Page>
  );
}

function Planning({ showId, hall }: { showId: string; hall: Hall & WantOffers }): ReactElement {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const walk = useAppSelector(selectWalk);
  const { here, notHere, missing } = useMemo(() => sortByOffers(hall), [hall]);
  const plans = useMemo(
    () => ({ cheapest: stopsAhead(walk, hall, 'cheapest'), fewestTables: stopsAhead(walk, hall, 'fewestTables') }),
    [walk, hall],
  );
  const [tab, setTab] = useState<'stops' | 'missing'>(here > 0 ? 'stops' : 'missing');
  const [ending, setEnding] = useState(false);
  const ahead = plans[walk.goal];
  const end = (): unknown => dispatch(endWalk);

  const hasBegun = !!walk.current || walk.past.length > 0;
  const action = hasBegun && (
    <Button kind="navy" size="small" label={t('end.action')} onPress={walk.current ? () => setEnding(true) : end} />
  );
  return (
    <Page
      scroll={false}
      header={<NavyHeader back compact kicker={t('title')} headline={hereLine(hall)} action={action} />}
      footer={(!!walk.current || ahead.length > 0) && <SetOffButton ahead={ahead} />}
    >
      <TabStrip
        tabs={[
          { key: 'stops', label: t('tabs.stops') },
          { key: 'missing', label: t('tabs.missing', { count: notHere }) },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'stops' ? (
        <Stops showId={showId} offers={hall.offers} plans={plans} />
      ) : (
        <Missing showId={showId} wants={missing} isPastLimit={hall.pastLimit.length > 0} />
      )}
      <AskSheet
        visible={ending}
        title={t('end.title')}
        body={t('end.body')}
        confirmLabel={t('end.action')}
        onConfirm={end}
        onClose={() => setEnding(false)}
      />
    </Page>
  );
}
