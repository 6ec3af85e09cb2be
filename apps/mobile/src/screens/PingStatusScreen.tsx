import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function PingStatusScreen(): ReactElement {
  return <Page title="PingStatus" />;
}
