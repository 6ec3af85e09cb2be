import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function MyPingsScreen(): ReactElement {
  return <Page title="MyPings" />;
}
