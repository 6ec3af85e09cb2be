import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { AccountRows } from '../features/settings/AccountRows';
import { AlertSwitches } from '../features/settings/AlertSwitches';
import { Permissions } from '../features/settings/Permissions';
import { Profile } from '../features/settings/Profile';
import { Shortcuts } from '../features/settings/Shortcuts';
import { XpSummary } from '../features/xp/XpSummary';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Page title={t('title')}>
      <Profile />
      <XpSummary />
      <Shortcuts />
      <AlertSwitches />
      <Permissions />
      <AccountRows />
    </Page>
  );
}
