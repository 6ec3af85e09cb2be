import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Stack, TabStrip } from '../components/ui';
import { XpGuide } from '../features/account/xp/XpGuide';
import { XpHeader } from '../features/account/xp/XpHeader';
import { XpHistory } from '../features/account/xp/XpHistory';
import { useMe } from '../hooks/session';

const TABS = ['history', 'guide'] as const;

export function XpScreen(): ReactElement {
  const { t } = useTranslation('xp');
  const { xp, title } = useMe();
  const [tab, setTab] = useState<(typeof TABS)[number]>('history');
  return (
    <Page scroll={false} header={<XpHeader xp={xp} />}>
      <TabStrip tabs={TABS.map((key) => ({ key, label: t(`tabs.${key}`) }))} value={tab} onChange={setTab} />
      <Stack grow>{tab === 'history' ? <XpHistory /> : <XpGuide held={title} />}</Stack>
    </Page>
  );
}
