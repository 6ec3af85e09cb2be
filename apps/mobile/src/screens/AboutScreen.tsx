import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function AboutScreen(): ReactElement {
  return <Page title="About" />;
}
