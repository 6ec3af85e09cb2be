import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function TableLinkScreen(): ReactElement {
  return <Page title="TableLink" />;
}
