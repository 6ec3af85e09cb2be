import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Page, Scroll, TabStrip } from '../components/ui';
import { OrganizersTab } from '../features/admin/OrganizersTab';
import { SubmissionQueue } from '../features/admin/queues';
import { SponsorManager } from '../features/admin/SponsorManager';
import { useMe } from '../hooks/session';
import { useReviewQueueQuery } from '../store/endpoints/content';

const TABS = { shows: SubmissionQueue, access: OrganizersTab, sponsors: SponsorManager };

export function AdminScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const isAdmin = useMe().roles.includes('admin');
  return (
    <Page title={t('title')} scroll={false}>
      {isAdmin ? <AdminTabs /> : <EmptyView icon="lock-closed-outline" title={t('notAdmin')} />}
    </Page>
  );
}

function AdminTabs(): ReactElement {
  const { t } = useTranslation('admin');
  const { data: queue } = useReviewQueueQuery();
  const [chosen, setTab] = useState<keyof typeof TABS>();
  // It opens where something waits, and then stays put.
  if (queue && !chosen) setTab(queue.submissions.length === 0 && queue.accessRequests.length > 0 ? 'access' : 'shows');
  const tab = chosen ?? 'shows';
  const Content = TABS[tab];
  return (
    <>
      <TabStrip
        value={tab}
        onChange={setTab}
        tabs={[
          { key: 'shows', label: t('tabs.shows'), count: queue?.submissions.length },
          { key: 'access', label: t('tabs.access'), count: queue?.accessRequests.length },
          { key: 'sponsors', label: t('tabs.sponsors') },
        ]}
      />
      <Scroll key={tab}>
        <Content />
      </Scroll>
    </>
  );
}
