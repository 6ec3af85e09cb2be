import { showPhase, type ListedShow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, NavyHeader, Page, Panel, QueryView } from '../components/ui';
import { JoinAsCollector } from '../features/collector/join/JoinAsCollector';
import { LeavesOtherShow } from '../features/shared/shows/LeavesOtherShow';
import { PHASE_TONES } from '../features/shared/shows/ShowCard';
import { ShowFacts } from '../features/shared/shows/ShowFacts';
import { JoinAsVendor } from '../features/vendor/entry/JoinAsVendor';
import { useInView } from '../hooks/inView';
import { useAttendance } from '../hooks/session';
import { useShowClock, usePositionChecks } from '../hooks/shows';
import { goTo } from '../lib/navigate';
import { toProblem } from '../lib/problem';
import type { ScreenProps } from '../lib/routes';
import { useOwnEntriesQuery } from '../store/endpoints/roster';
import { useShowByCodeQuery } from '../store/endpoints/shows';

/** One show's join page, opened from the list or by the QR link on its poster. */
export function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation('shows');
  useInView('showList');
  const query = useShowByCodeQuery({ params: { code: route.params.code } });
  const problem = toProblem(query.error);
  if (problem.code === 'NO_LIVE_SHOW') {
    return (
      <Page title={t('joinShow')}>
        <EmptyView icon="help-circle-outline" title={problem.message} hint={t('joining.unknownHint')}>
          <Button label={t('joining.toShows')} onPress={() => goTo({ screen: 'ForYou' })} />
        </EmptyView>
      </Page>
    );
  }
  if (query.currentData) return <ShowPage key={query.currentData.id} show={query.currentData} />;
  return (
    <Page title={t('joinShow')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}

function ShowPage({ show }: { show: ListedShow }): ReactElement {
  const { t } = useTranslation('shows');
  const phase = showPhase(show, useShowClock());
  const attendance = useAttendance();
  const [selling, setSelling] = useState(false);
  const ownEntries = useOwnEntriesQuery(undefined, { skip: !selling });
  usePositionChecks({ repeat: false });
  const isVendorHere = attendance?.show.id === show.id && attendance.roles.includes('vendor');
  const subline = `${t(`phase.${phase}`)} · ${t('showId')} ${show.code}`;
  return (
    <Page header={<NavyHeader back headline={show.name} subline={subline} tone={PHASE_TONES[phase]} />}>
      <LeavesOtherShow showId={show.id} />
      {selling ? (
        <QueryView query={ownEntries}>{({ entries }) => <JoinAsVendor show={show} entries={entries} />}</QueryView>
      ) : (
        <>
          <JoinAsCollector show={show} />
          <Button
            kind="secondary"
            icon="storefront-outline"
            label={t(isVendorHere ? 'lobby.portal' : 'joining.imVendor')}
            onPress={() => (isVendorHere ? goTo({ screen: 'Vendor' }) : setSelling(true))}
          />
        </>
      )}
      <Panel rows>
        <ShowFacts show={show} />
      </Panel>
      {selling && (
        <Button kind="quiet" size="small" label={t('joining.imCollector')} onPress={() => setSelling(false)} />
      )}
    </Page>
  );
}
