import { showPhase, type OwnShow } from '@card-show/core';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavyHeader, Page, QueryView, Stack, TabStrip } from '../components/ui';
import { AnnouncementsTab } from '../features/organizer/announcements/AnnouncementsTab';
import { BindersTab } from '../features/organizer/binders/BindersTab';
import { AttendeesTab } from '../features/organizer/overview/AttendeesTab';
import { OverviewTab } from '../features/organizer/overview/OverviewTab';
import { RafflesTab } from '../features/organizer/raffles/RafflesTab';
import { ReportTab } from '../features/organizer/report/ReportTab';
import { VendorsTab } from '../features/organizer/roster/VendorsTab';
import { PHASE_TONES } from '../features/shared/shows/ShowCard';
import { showDates } from '../features/shared/shows/showWords';
import { TablesTab } from '../features/organizer/tables/TablesTab';
import { useShowClock } from '../hooks/shows';
import { goTo } from '../lib/navigate';
import { isFinal, toProblem } from '../lib/problem';
import type { ScreenProps } from '../lib/routes';
import { useHeadcountQuery, useOwnShowQuery } from '../store/endpoints/shows';

/** By the screen's `tab` parameter. */
const TABS = {
  overview: OverviewTab,
  vendors: VendorsTab,
  tables: TablesTab,
  messages: AnnouncementsTab,
  raffles: RafflesTab,
  binders: BindersTab,
  attendees: AttendeesTab,
  report: ReportTab,
} satisfies Record<string, ComponentType<{ showId: string }>>;
const TAB_KEYS = Object.keys(TABS) as (keyof typeof TABS)[];

export function OrganizerShowScreen({ route: { params } }: ScreenProps<'OrganizerShow'>): ReactElement {
  const { t } = useTranslation('organizer');
  const query = useOwnShowQuery({ params: { id: params.showId } });
  // A co-organizer may be dropped while they look.
  const show = query.error && isFinal(toProblem(query.error)) ? undefined : query.currentData;
  if (!show) {
    return (
      <Page wide title={t('portal')}>
        <QueryView query={{ ...query, currentData: undefined }}>{() => null}</QueryView>
      </Page>
    );
  }
  const tab = TAB_KEYS.find((key) => key === params.tab) ?? 'overview';
  const Content = TABS[tab];
  return (
    <Page wide scroll={false} header={<Header show={show} />}>
      <Tabs showId={show.id} value={tab} />
      <Stack grow>
        <Content key={show.id} showId={show.id} />
      </Stack>
    </Page>
  );
}

function Header({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation(['organizer', 'shows']);
  const phase = showPhase(show, useShowClock());
  const subline = `${t(`shows:phase.${phase}`)} · ${showDates(show)}`;
  return (
    <NavyHeader compact back kicker={t('portal')} headline={show.name} subline={subline} tone={PHASE_TONES[phase]} />
  );
}

function Tabs({ showId, value }: { showId: string; value: keyof typeof TABS }): ReactElement {
  const { t } = useTranslation('organizer');
  const waiting = useHeadcountQuery({ params: { id: showId } }).currentData?.waiting;
  return (
    <TabStrip
      tabs={TAB_KEYS.map((key) => ({ key, label: t(`tabs.${key}`), count: key === 'vendors' ? waiting : undefined }))}
      value={value}
      onChange={(tab) => goTo({ screen: 'OrganizerShow', params: { showId, tab } })}
    />
  );
}
