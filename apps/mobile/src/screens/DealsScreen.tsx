import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function DealsScreen(): ReactElement {
  return <Page title="Deals" />;
}
