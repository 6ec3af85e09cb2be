import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function SearchScreen(): ReactElement {
  return <Page title="Search" />;
}
