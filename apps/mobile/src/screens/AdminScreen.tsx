import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function AdminScreen(): ReactElement {
  return <Page title="Admin" />;
}
