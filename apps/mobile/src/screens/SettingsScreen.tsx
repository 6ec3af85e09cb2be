import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function SettingsScreen(): ReactElement {
  return <Page title="Settings" />;
}
