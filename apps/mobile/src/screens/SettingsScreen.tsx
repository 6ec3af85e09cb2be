import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../components/ui';
import { AccountRows } from '../features/account/settings/AccountRows';
import { AlertSwitches } from '../features/account/settings/AlertSwitches';
import { Permissions } from '../features/account/settings/Permissions';
import { Profile } from '../features/account/settings/Profile';
import { Shortcuts } from '../features/account/settings/Shortcuts';
import { XpSummary } from '../features/account/xp/XpSummary';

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
