import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function JoinScreen(): ReactElement {
  return <Page title="Join" />;
}
