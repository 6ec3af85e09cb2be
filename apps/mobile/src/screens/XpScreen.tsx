import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function XpScreen(): ReactElement {
  return <Page title="Xp" />;
}
