import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function SubmitShowScreen(): ReactElement {
  return <Page title="SubmitShow" />;
}
