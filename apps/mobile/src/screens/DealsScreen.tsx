import { dealListSchema, showRoleSchema, type ShowRole } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Stack, TabStrip } from '../components/ui';
import { DealList } from '../features/shared/deals/DealList';
import { useIsStaff, useMe } from '../hooks/session';
import type { ScreenProps } from '../lib/routes';
import { useDealStandingQuery } from '../store/endpoints/deals';

export function DealsScreen({ route }: ScreenProps<'Deals'>): ReactElement {
  const { t } = useTranslation('deals');
  const isStaff = useIsStaff();
  const sells = useMe().roles.includes('vendor') || isStaff;
  const { data: standing } = useDealStandingQuery();
  const waitsOnlyAsCollector = standing?.vendor.toRate === 0 && standing.collector.toRate > 0;
  const [role, setRole] = useState<ShowRole>(sells && !waitsOnlyAsCollector ? 'vendor' : 'collector');
  const tabs = showRoleSchema.options.map((key) => ({ key, label: t(`roles.${key}`), count: standing?.[key].due }));
  const list = dealListSchema.safeParse(route.params?.list).data;
  return (
    <Page title={t('screen')} scroll={false}>
      {sells && <TabStrip tabs={tabs} value={role} onChange={setRole} />}
      <Stack grow>
        <DealList key={`${role} ${list}`} role={role} first={list} />
      </Stack>
    </Page>
  );
}
