import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function ShowSettingsScreen(): ReactElement {
  return <Page title="ShowSettings" />;
}
